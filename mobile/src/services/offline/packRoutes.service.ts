import { successorOf } from '@dustline/core/live/sharedRoutes';
import { hasCentreline } from '@dustline/core/offline/centreline';
import type { Route } from '@dustline/core/schemas/route';
import type { Pack } from '../../stores/packStore';
import type { ScopeState } from '../../stores/scopeStore';
import type { Library } from '../library/library.service';
import type { Routes } from '../library/routes.service';
import { packCentreline, type PackList } from './packList.service';

export interface RouteNeeds {
  packList: PackList;
  library: Library;
  routes: Routes;
  scopeState(): ScopeState;
}

export function labelOf({ id, name, color, updatedAt }: Route): Pack['route'] {
  return { id, name, color, updatedAt };
}

function eventPatch({ route, eventId }: Pack, { scopes }: ScopeState): Partial<Pack> | undefined {
  for (const scope of Object.values(scopes)) {
    if (scope.type !== 'event' || !scope.routeId) continue;
    if (!eventId && scope.routeId === route.id) return { eventId: scope.id };
    if (eventId === scope.id && scope.routeId !== route.id) {
      return { route: { ...route, id: scope.routeId }, routeChanged: true };
    }
  }
  return undefined;
}

/** Keeps each pack's name in step with its route, and notes when the line has left the pack's. */
export async function followRoutes({
  packList,
  library,
  routes,
  scopeState,
}: RouteNeeds): Promise<void> {
  /** For the rider's own route after an edit, or a group's once its new copy is on the phone. */
  async function routePatch(pack: Pack): Promise<Partial<Pack> | undefined> {
    const { id, updatedAt } = pack.route;
    const edited = library.store
      .getState()
      .routes.find((own) => own.id === id && own.updatedAt !== updatedAt);
    const later = successorOf(id, scopeState())?.route ?? edited;
    const route = later && (await routes.loadRoute(later.id));
    return (
      route && {
        route: labelOf(route),
        routeChanged: !hasCentreline(route.geometry, packCentreline(pack)),
      }
    );
  }

  for (const pack of packList.packs()) {
    const patch = eventPatch(pack, scopeState()) ?? (await routePatch(pack));
    if (patch) await packList.changePack(pack.id, patch);
  }
}
