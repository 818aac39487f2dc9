import type { Route } from '@dustline/core/schemas/route';
import type { Session } from '../../hooks/useSession';
import type { Restore } from '../../services/library/library.service';

/** Runs a deletion and offers Undo, which also puts back the route that it took off the map. */
export async function withUndo(
  { activeRoute, library, notices }: Session,
  what: string,
  deletion: () => Promise<Restore>,
): Promise<void> {
  const shown = activeRoute.getActiveRoute();
  const restore = await deletion();
  const takenOff = shown && library.wasDeleted(shown.id) && shown;
  const undo = async (): Promise<void> => {
    await restore();
    if (takenOff && !activeRoute.getActiveRoute()) await activeRoute.setActiveRoute(takenOff.id);
  };
  notices.offerUndo(`Deleted ${what}`, () => undo().catch(notices.showFailure));
}

export const deleteWithUndo = (
  session: Session,
  { id, name }: Pick<Route, 'id' | 'name'>,
): Promise<void> => withUndo(session, `“${name}”`, () => session.library.deleteRestorably(id));
