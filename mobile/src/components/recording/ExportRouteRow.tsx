import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { useSession, type Session } from '../../hooks/useSession';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';

const chooseForm = (session: Session): Promise<'rte' | 'trk' | undefined> =>
  session.dialogs.showDialog((close) => (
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
  const session = useSession();
  const onPress = (): Promise<void> =>
    chooseForm(session)
      .then((form) => form && session.gpx.exportRoute(route, form))
      .catch(session.notices.showFailure);
  return <ListRow bare icon="share-outline" title="Export GPX" onPress={onPress} />;
}
