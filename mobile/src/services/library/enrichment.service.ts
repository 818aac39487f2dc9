import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import { courseOf, planOf } from '@dustline/core/planner/course';
import { legsOf } from '@dustline/core/planner/plan';
import { remembered } from '@dustline/core/remembered';
import { measureLine } from '@dustline/core/route/grade';
import { fillHeights } from '@dustline/core/route/heights';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import { useLibraryStore, type RouteSummary } from '../../stores/libraryStore';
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
  if (found) await saveEnrichedRoute({ ...route, ...courseOf(plan, shapes) });
}

async function matchToMap(id: string): Promise<void> {
  const route = await loadRoute(id);
  if (!route) return;
  const { guide, heights } = await api(routingApi.match, { body: { geometry: route.geometry } });
  const geometry = fillHeights(route.geometry, heights);
  await saveEnrichedRoute({ ...route, guide, geometry, ...measureLine(geometry) });
}

const unmatched = remembered((routes: RouteSummary[]) =>
  routes.filter(({ hasGuide }) => !hasGuide),
);
const retryAt = new Map<string, number>();
let matching = false;

/** Gives imported and recorded lines their turns, surfaces and missing heights, one at a time. */
export const enrichmentFeature: Feature = {
  close: () => retryAt.clear(),
  async tick(now) {
    if (matching || !useNetworkStore.getState().online || useSessionStore.getState().expired)
      return;
    const due = unmatched(useLibraryStore.getState().routes).find(
      ({ id, updatedAt }) => (retryAt.get(id + updatedAt) ?? 0) <= now,
    );
    if (!due) return;
    const version = due.id + due.updatedAt;
    matching = true;
    retryAt.set(version, now + HOUR_MS);
    try {
      await matchToMap(due.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'unavailable' || error.code === 'rate_limited')
        retryAt.set(version, now + RETRY_MS);
    } finally {
      matching = false;
    }
  },
};
