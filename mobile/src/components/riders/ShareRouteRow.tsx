import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import type { Group } from '@dustline/core/schemas/scope';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useActiveScopes } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';
import { Skeleton } from '../kit/States';
import { countRiders } from './wording';

function ShareRouteDialog({ route, close }: { route: Route; close: () => void }): ReactElement {
  const { shareRoute } = useSession().scopeCalls;
  const { showNotice } = useApp().notices;
  const groups = useActiveScopes().filter((scope) => scope.type === 'group');
  const share = useAction(async ({ id, name }: Group) => {
    await shareRoute(id, route);
    showNotice(`Shared with ${name}.`, { tone: 'success' });
    close();
  });
  const message =
    groups.length > 0
      ? 'Its members get a copy to navigate and save.'
      : 'Create or join a group first, in the Riders tab.';
  return (
    <Dialog title="Share with a group" message={message} busy={share.busy}>
      {share.busy ? (
        <Skeleton rows={1} />
      ) : (
        groups.map((group) => (
          <ListRow
            key={group.id}
            bare
            icon="people"
            title={group.name}
            detail={countRiders(group.members.length)}
            onPress={() => share.run(group)}
          />
        ))
      )}
      {share.error && <Banner tone="error" text={share.error} />}
      <Button tone="secondary" label="Close" onPress={close} />
    </Dialog>
  );
}

export function ShareRouteRow({ route }: { route: Route }): ReactElement {
  const { showDialog } = useApp().dialogs;
  const onPress = (): Promise<unknown> =>
    showDialog((close) => <ShareRouteDialog route={route} close={close} />);
  return <ListRow bare icon="people" title="Share with a group" onPress={onPress} />;
}
