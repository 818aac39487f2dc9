import { routingApi } from '@dustline/core/api/routing';
import { legsOf, type LegShape, type PlannedLeg } from '@dustline/core/planner/plan';
import { SECOND_MS } from '@dustline/core/time';
import { useNetworkStore } from '../../stores/networkStore';
import { usePlannerStore } from '../../stores/plannerStore';
import { useSessionStore } from '../../stores/sessionStore';
import { explainError, remedyFor } from '../../utils/errors';
import { api } from '../api.service';
import { findLeg } from '../routing.service';

const LEGS_AT_ONCE = 4;
const HEIGHTS_TIMEOUT_MS = 5 * SECOND_MS;

const underWay = new Map<string, Promise<void>>();

const hasServer = (): boolean =>
  useNetworkStore.getState().online && !useSessionStore.getState().expired;

/** A leg that cannot be found stays straight, and one whose heights cannot be had goes without. */
export async function findShape({ mode, from, to, profile, shape }: PlannedLeg): Promise<LegShape> {
  if (mode !== 'smart') {
    const body = { geometry: shape.geometry, densify: true };
    return api(routingApi.elevation, { body }, { timeoutMs: HEIGHTS_TIMEOUT_MS }).catch(
      () => shape,
    );
  }
  return findLeg({ from, to, profile }).then(
    ({ geometry, guide }) => ({ geometry, guide }),
    (error) => ({
      geometry: shape.geometry,
      dashed: 'failed',
      failure: explainError(error),
      // With no signal only a ride pack was searched, and the server may know more.
      noWay: (remedyFor(error) === 'none' && hasServer()) || undefined,
    }),
  );
}

/** Finds the shapes that the draft lacks, and resolves when it lacks none. */
export async function settleLegs(): Promise<void> {
  for (;;) {
    const { plan, shapes } = usePlannerStore.getState();
    const unsettled = legsOf(plan, shapes).filter(({ settled }) => !settled);
    if (unsettled.length === 0) return;
    await Promise.all(
      unsettled.slice(0, LEGS_AT_ONCE).map((leg) => underWay.get(leg.key) ?? settle(leg)),
    );
  }
}

function settle(leg: PlannedLeg): Promise<void> {
  const settled = findShape(leg).then((shape) => {
    underWay.delete(leg.key);
    usePlannerStore.setState(({ shapes }) => ({ shapes: { [leg.key]: shape, ...shapes } }));
  });
  underWay.set(leg.key, settled);
  return settled;
}

export function retryFailedLegs(): Promise<void> {
  usePlannerStore.setState(({ shapes }) => ({
    changed: true,
    shapes: Object.fromEntries(
      Object.entries(shapes).filter(([, shape]) => shape?.dashed !== 'failed'),
    ),
  }));
  return settleLegs();
}
