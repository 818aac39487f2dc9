import { useState, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import type { Group } from '@dustline/core/schemas/scope';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useActiveScopes } from '../../hooks/useScopes';
import { useSession, type Session } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { Skeleton } from '../kit/States';
import { countRiders } from './wording';

type Send = (groupId: string, onProgress: (fraction: number) => void) => Promise<unknown>;

function ShareDialog({ send, close }: { send: Send; close: () => void }): ReactElement {
  const [progress, setProgress] = useState<number>();
  const { showNotice } = useApp().notices;
  const groups = useActiveScopes().filter((scope) => scope.type === 'group');
  const share = useAction(async ({ id, name }: Group) => {
    await send(id, setProgress);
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
        progress === undefined ? (
          <Skeleton rows={1} />
        ) : (
          <ProgressBar label="Sharing" fraction={progress} />
        )
      ) : (
        groups.map((group) => (
          <ListRow
            key={group.id}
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

export const askToShare = (session: Session, send: Send): Promise<unknown> =>
  session.dialogs.showDialog((close) => <ShareDialog send={send} close={close} />);

export function ShareRouteRow({ route }: { route: Route }): ReactElement {
  const session = useSession();
  const onPress = (): Promise<unknown> =>
    askToShare(session, (id) =>
      session.scopeCalls.shareRoute(id, session.landmarks.withLandmarks(route)),
    );
  return <ListRow icon="people" title="Share with a group" onPress={onPress} />;
}
