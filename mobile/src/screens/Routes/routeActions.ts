import type { Route } from '@dustline/core/schemas/route';
import type { Session } from '../../hooks/useSession';

async function restore(session: Session, route: Route, wasOnMap: boolean): Promise<void> {
  await session.library.saveItem(route);
  if (wasOnMap && !session.activeRoute.getActiveRoute())
    await session.activeRoute.setActiveRoute(route);
}

export async function deleteWithUndo(
  session: Session,
  { id, name }: Pick<Route, 'id' | 'name'>,
): Promise<void> {
  const route = await session.routes.loadRoute(id);
  const wasOnMap = session.activeRoute.getActiveRoute()?.id === id;
  await session.library.deleteItem(id);
  const text = `Deleted “${name}”`;
  if (route)
    session.notices.offerUndo(text, () =>
      restore(session, route, wasOnMap).catch(session.notices.showFailure),
    );
  else session.notices.showNotice(text);
}
