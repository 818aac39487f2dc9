import type { ReactElement } from 'react';
import { routeNameSchema } from '@dustline/core/schemas/route';
import { formatCount } from '@dustline/core/text/count';
import { useAction } from '../../hooks/useAction';
import { useFeature, useSession, type Session } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ListRow } from '../kit/ListRow';
import { ask } from '../kit/prompts';

/** Gives the new collection's id, unless the rider cancels. */
export async function askForNewCollection(
  session: Session,
  routeIds: string[],
): Promise<string | undefined> {
  let id: string | undefined;
  await ask(session, {
    title: 'New collection',
    confirmLabel: 'Create',
    field: { label: 'Collection name', schema: routeNameSchema },
    onConfirm: async (name) => (id = await session.collections.createCollection(name, routeIds)),
  });
  return id;
}

interface MoveDialogProps {
  routeIds: string[];
  close: (moved?: boolean) => void;
}

function MoveDialog({ routeIds, close }: MoveDialogProps): ReactElement {
  const session = useSession();
  const collections = useFeature('library', (state) => state.collections);
  const move = useAction(async (to?: { id: string; name: string }) => {
    await session.collections.moveRoutes(routeIds, to?.id);
    session.notices.showNotice(to ? `Moved to “${to.name}”.` : 'Moved out.', { tone: 'success' });
    close(true);
  });
  const isCollected = collections.some((one) => routeIds.some((id) => one.routeIds.includes(id)));
  return (
    <Dialog title={`Move ${formatCount(routeIds.length, 'route')}`} busy={move.busy}>
      {move.error && <Banner tone="error" text={move.error} />}
      <ListRow
        icon="add"
        title="New collection"
        onPress={async () => (await askForNewCollection(session, routeIds)) && close(true)}
      />
      {isCollected && (
        <ListRow icon="exit" title="Out of the collection" onPress={() => move.run()} />
      )}
      {collections
        .filter((one) => !routeIds.every((id) => one.routeIds.includes(id)))
        .map((one) => (
          <ListRow key={one.id} icon="albums" title={one.name} onPress={() => move.run(one)} />
        ))}
      <Button tone="secondary" label="Cancel" onPress={close} />
    </Dialog>
  );
}

/** Says whether the routes were moved. */
export const askToMove = async (session: Session, routeIds: string[]): Promise<boolean> =>
  !!(await session.dialogs.showDialog<boolean>((close) => (
    <MoveDialog routeIds={routeIds} close={close} />
  )));
