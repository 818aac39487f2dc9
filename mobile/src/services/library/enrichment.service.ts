import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import { plannedLineOf, planOf } from '@dustline/core/planner/plannedLine';
import { legsOf } from '@dustline/core/planner/plan';
import { memoize } from '@dustline/core/memoize';
import { correctHeights } from '@dustline/core/route/heights';
import { heightsDue, withoutAddedPoints } from '@dustline/core/route/ownHeights';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import { useLibraryStore, type ListedRoute } from '../../stores/libraryStore';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { api } from '../api.service';
import { findShape } from '../planner/legShapes.service';
import { loadRoute, saveEnrichedRoute } from './library.service';
import type { Feature } from '../pulse.service';

const RETRY_MS = 30 * SECOND_MS;

/** Gives heights to the Straight and Manual legs that were drawn with no signal. */
export async function fillDrawnLegs(route: Route): Promise<void> {
  const { plan, shapes } = planOf(route);
  let found = false;
  for (const leg of legsOf(plan, shapes)) {
    if (leg.settled || !useNetworkStore.getState().online) continue;
    const shape = await findShape(leg);
    shapes[leg.key] = shape;
    found ||= shape.geometry.length > 2 && shape.geometry[1][2] !== undefined;
  }
  if (found) await saveEnrichedRoute({ ...route, ...plannedLineOf(plan, shapes) });
}

export async function matchedToMap(
  route: Route,
  options?: Parameters<typeof api>[2],
): Promise<Route> {
  const body = { geometry: withoutAddedPoints(route).geometry };
  return correctHeights(route, await api(routingApi.match, { body }, options));
}

/** A route that was saved before heights were cleaned gets that first, as it needs no signal. */
export const withCleanHeights = (route: Route): Route =>
  heightsDue(route) === 'cleaning' ? correctHeights(route) : route;

const waiting = memoize((routes: ListedRoute[]) => ({
  uncleaned: routes.filter((route) => (route.heightsDue ?? 'cleaning') === 'cleaning'),
  unmatched: routes.filter((route) => !route.hasGuide || route.heightsDue === 'map'),
}));
const retryAt = new Map<string, number>();
const versionOf = (route: ListedRoute): string => route.id + route.updatedAt + route.heightsDue;
let matching = false;

/** Gives imported and recorded lines their turns, surfaces and true heights, one at a time. */
export const enrichmentFeature: Feature = {
  close: () => retryAt.clear(),
  async tick(now) {
    if (matching) return;
    const { uncleaned, unmatched } = waiting(useLibraryStore.getState().routes);
    const isDue = (route: ListedRoute): boolean => (retryAt.get(versionOf(route)) ?? 0) <= now;
    const canAsk = useNetworkStore.getState().online && !useSessionStore.getState().expired;
    const toClean = uncleaned.find(isDue);
    const due = toClean ?? (canAsk ? unmatched.find(isDue) : undefined);
    if (!due) return;
    const version = versionOf(due);
    matching = true;
    retryAt.set(version, now + HOUR_MS);
    try {
      const route = await loadRoute(due.id);
      if (route)
        await saveEnrichedRoute(toClean ? withCleanHeights(route) : await matchedToMap(route));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'unavailable' || error.code === 'rate_limited')
        retryAt.set(version, now + RETRY_MS);
    } finally {
      matching = false;
    }
  },
};
