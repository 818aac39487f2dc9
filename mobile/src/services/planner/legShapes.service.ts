import type { StoreApi } from 'zustand';
import { legsOf, type LegShape, type PlannedLeg } from '@dustline/core/planner/plan';
import { plannedLineOf, planOf } from '@dustline/core/planner/plannedLine';
import type { Route } from '@dustline/core/schemas/route';
import type { PlannerState } from '../../stores/plannerStore';
import { explainError, remedyFor } from '../../utils/errors';
import type { Basics } from '../basics';
import type { Library } from '../library/library.service';
import type { Routing } from '../routing/routing.service';

const LEGS_AT_ONCE = 4;

export interface PlannerNeeds extends Basics {
  library: Library;
  routing: Routing;
}

export type LegFinder = ReturnType<typeof createLegFinder>;

export function createLegFinder(
  { runtime, net, library, routing }: PlannerNeeds,
  store: StoreApi<PlannerState>,
) {
  const underWay = new Map<string, Promise<void>>();

  /** A leg that cannot be found stays straight, and one whose heights cannot be had goes without. */
  async function findShape(leg: PlannedLeg): Promise<LegShape> {
    const { mode, from, to, profile, options, shape } = leg;
    if (mode !== 'smart') {
      return routing.findHeights(shape.geometry).then(
        (geometry) => ({ geometry }),
        () => shape,
      );
    }
    return routing.findLeg({ ...options, from, to, profile }).then(
      ({ geometry, guide }) => ({ geometry, guide }),
      (error) => ({
        geometry: shape.geometry,
        dashed: 'failed',
        failure: explainError(error, runtime),
        // With no signal only a ride pack was searched, and the server may know more.
        noWay: (remedyFor(error) === 'none' && net.hasServer()) || undefined,
      }),
    );
  }

  /** Finds the shapes that the draft lacks, and resolves when it lacks none. */
  async function settleLegs(): Promise<void> {
    for (;;) {
      const { plan, shapes } = store.getState();
      const unsettled = legsOf(plan, shapes).filter(({ settled }) => !settled);
      if (unsettled.length === 0 || runtime.signal.aborted) return;
      await Promise.all(
        unsettled.slice(0, LEGS_AT_ONCE).map((leg) => underWay.get(leg.key) ?? settle(leg)),
      );
    }
  }

  function settle(leg: PlannedLeg): Promise<void> {
    const settled = findShape(leg).then((shape) => {
      underWay.delete(leg.key);
      if (runtime.signal.aborted) return;
      store.setState(({ shapes }) => ({ shapes: { [leg.key]: shape, ...shapes } }));
    });
    underWay.set(leg.key, settled);
    return settled;
  }

  function retryFailedLegs(): Promise<void> {
    store.setState(({ shapes }) => ({
      changed: true,
      shapes: Object.fromEntries(
        Object.entries(shapes).filter(([, shape]) => shape?.dashed !== 'failed'),
      ),
    }));
    return settleLegs();
  }

  /** Gives heights to a saved route's Straight and Manual legs that were drawn with no signal. */
  async function fillDrawnLegs(route: Route): Promise<void> {
    const { plan, shapes } = planOf(route);
    let found = false;
    for (const leg of legsOf(plan, shapes)) {
      if (leg.settled || !net.isOnline()) continue;
      const shape = await findShape(leg);
      shapes[leg.key] = shape;
      found ||= shape.geometry.length > 2 && shape.geometry[1][2] !== undefined;
    }
    if (found) await library.saveMatched({ ...route, ...plannedLineOf(plan, shapes) });
  }

  return { findShape, settleLegs, retryFailedLegs, fillDrawnLegs };
}
