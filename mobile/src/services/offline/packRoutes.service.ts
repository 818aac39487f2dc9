import { successorOf } from '@dustline/core/live/sharedRoutes';
import { hasCentreline } from '@dustline/core/offline/centreline';
import type { Route } from '@dustline/core/schemas/route';
import { useLibraryStore } from '../../stores/libraryStore';
import { usePackStore, type Pack } from '../../stores/packStore';
import { useRidersStore } from '../../stores/ridersStore';
import { loadRoute } from '../library/library.service';
import { readKeptRoute } from '../live/sharedRoutes.service';
import { changePack, packCentreline } from './packList.service';

export const labelOf = ({ id, name, color, updatedAt }: Route): Pack['route'] => ({
  id,
  name,
  color,
  updatedAt,
});

function eventNews({ route, eventId }: Pack): Partial<Pack> | undefined {
  for (const scope of Object.values(useRidersStore.getState().scopes)) {
    if (scope.type !== 'event' || !scope.routeId) continue;
    if (!eventId && scope.routeId === route.id) return { eventId: scope.id };
    if (eventId === scope.id && scope.routeId !== route.id) {
      return { route: { ...route, id: scope.routeId }, routeChanged: true };
    }
  }
  return undefined;
}

/** The rider's own route after an edit, or a group's once its new copy is on the phone. */
async function laterRoute({ id, updatedAt }: Pack['route']): Promise<Route | undefined> {
  const next = successorOf(id, useRidersStore.getState());
  if (next) return readKeptRoute(next.route.id);
  const listed = useLibraryStore.getState().routes.find((route) => route.id === id);
  return listed && listed.updatedAt !== updatedAt ? loadRoute(id) : undefined;
}

async function routeNews(pack: Pack): Promise<Partial<Pack> | undefined> {
  const route = await laterRoute(pack.route);
  if (!route) return undefined;
  const routeChanged = !hasCentreline(route.geometry, packCentreline(pack));
  return { route: labelOf(route), routeChanged };
}

/** Keeps each pack's name in step with its route, and notes when the line has left the pack's. */
export async function followRoutes(): Promise<void> {
  for (const pack of usePackStore.getState().packs) {
    const news = eventNews(pack) ?? (await routeNews(pack));
    if (news) await changePack(pack.id, news);
  }
}
