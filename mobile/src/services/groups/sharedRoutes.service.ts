import { scopesApi } from '@dustline/core/api/scopes';
import { routeCopies, successorOf } from '@dustline/core/live/sharedRoutes';
import { presentDay } from '@dustline/core/rally/days';
import { mayMatchBetter, offMapOf } from '@dustline/core/route/offMap';
import { heightsDue } from '@dustline/core/route/ownHeights';
import type { Route } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import { matchedToMap, withCleanHeights } from '../library/mapMatching.service';
import type { Routes } from '../library/routes.service';
import type { BaseMap } from '../places/map.service';
import { createJob } from '../runtime/job.service';
import type { RiderScopes } from './scopes.service';

const MATCH_TIMEOUT_MS = 5 * SECOND_MS;

export type SharedRoutes = ReturnType<typeof createSharedRoutes>;

/** Brings the routes of groups and events into the repository, and holds those of live events. */
export function createSharedRoutes(
  needs: Basics & { scopes: RiderScopes; routes: Routes; map: BaseMap },
) {
  const { runtime, net, scopes, routes, map } = needs;
  const copies = (): ReturnType<typeof routeCopies> => routeCopies(scopes.store.getState().scopes);
  const nextIdOf = (id: string): string | undefined =>
    successorOf(id, scopes.store.getState())?.route.id;

  async function keep(route: Route): Promise<Route> {
    await routes.putCopy(route);
    return (await routes.loadRoute(route.id)) ?? route;
  }

  async function fetchCopy(params: { id: string; routeId: string }): Promise<Route> {
    const route = await net.onlineApi(scopesApi.route, { params });
    return keep(withCleanHeights({ ...route, kind: 'route' }));
  }

  /**
   * A shared route never changes, so it is fetched once and then opens with no signal. One that was
   * shared before its heights were corrected has them corrected here.
   */
  async function loadSharedRoute(id: string, routeId: string): Promise<Route> {
    const route = (await routes.loadRoute(routeId)) ?? (await fetchCopy({ id, routeId }));
    const { region } = map.store.getState();
    const isDue =
      heightsDue(route) !== 'nothing' || (region && mayMatchBetter(offMapOf(route), region));
    if (!isDue || !net.isOnline()) return route;
    return matchedToMap(needs, route, { timeoutMs: MATCH_TIMEOUT_MS }).then(keep, () => route);
  }

  const fetching = createJob(runtime, async (signal) => {
    const kept = await routes.copyIds();
    const failures: unknown[] = [];
    for (const { scope, route } of copies()) {
      const isOver = scope.type === 'event' && scope.state === 'ended';
      if (signal.aborted || isOver || kept.includes(route.id)) continue;
      await loadSharedRoute(scope.id, route.id).catch((error) => failures.push(error));
    }
    await routes.removeUnwanted();
    if (failures.length > 0) throw failures[0];
  });

  function holdLiveRoutes(): Promise<void> {
    const ids = scopes
      .active()
      .flatMap((scope) => (scope.type === 'event' ? presentDay(scope).options : []))
      .flatMap(({ route }) => route?.id ?? []);
    return routes.holdRoutes('live events', ids);
  }

  routes.keepCopies((id, kept) => {
    if (copies().some(({ route }) => route.id === id)) return true;
    // A copy that was replaced stays until the new one is on the phone.
    const nextId = nextIdOf(id);
    return !!nextId && !kept.includes(nextId);
  });
  runtime.add({ load: holdLiveRoutes });
  scopes.onChanged(holdLiveRoutes);
  scopes.onChanged(fetching.run);

  return {
    loadSharedRoute,
    /** What the phone still has of a route whose new copy has yet to arrive. */
    async readEarlierCopy(routeId: string): Promise<Route | undefined> {
      const earlierId = (await routes.copyIds()).find((id) => nextIdOf(id) === routeId);
      return earlierId ? routes.loadRoute(earlierId) : undefined;
    },
    /** Says whether the phone now has them all. One failure holds up no other. */
    fetchSharedRoutes: fetching.run,
  };
}
