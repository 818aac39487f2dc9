import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { exportRoute } from '../../services/library/gpx.service';
import { showDialog } from '../../stores/dialogStore';
import { showFailure } from '../../utils/errors';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';

const chooseForm = (): Promise<'rte' | 'trk' | undefined> =>
  showDialog((close) => (
    <Dialog title="Export GPX">
      <ListRow
        bare
        icon="git-branch"
        title="As a route"
        detail="Keeps its waypoints and leg modes"
        onPress={() => close('rte')}
      />
      <ListRow
        bare
        icon="analytics"
        title="As a track"
        detail="For GPS units, which recalculate a route"
        onPress={() => close('trk')}
      />
      <Button tone="secondary" label="Cancel" onPress={() => close()} />
    </Dialog>
  ));

export function ExportRouteRow({ route }: { route: Route }): ReactElement {
  const onPress = (): Promise<void> =>
    chooseForm()
      .then((form) => form && exportRoute(route, form))
      .catch(showFailure);
  return <ListRow bare icon="share-outline" title="Export GPX" onPress={onPress} />;
}
