import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { useSession, type Session } from '../../hooks/useSession';
import type { RouteForm } from '../../services/library/gpx.service';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';

const chooseForm = (session: Session): Promise<RouteForm | undefined> =>
  session.dialogs.showDialog((close) => (
    <Dialog title="Export GPX">
      <ListRow
        icon="git-branch"
        title="As a route"
        detail="Keeps its waypoints and leg modes"
        onPress={() => close('rte')}
      />
      <ListRow
        icon="analytics"
        title="As a track"
        detail="The exact line, for any app or GPS unit"
        onPress={() => close('trk')}
      />
      <ListRow
        icon="navigate"
        title="For a Garmin"
        detail="The exact track, and a route that a zūmo can take"
        onPress={() => close('garmin')}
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
  return <ListRow icon="share-outline" title="Export GPX" onPress={onPress} />;
}
