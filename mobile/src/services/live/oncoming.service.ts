import type { LivePosition } from '@dustline/core/api/positionBatch';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { distanceM } from '@dustline/core/geo/point';
import {
  logOncoming,
  ONCOMING_RANGE_M,
  oncomingDistanceM,
  type OncomingLog,
} from '@dustline/core/live/oncoming';
import { presenceOf } from '@dustline/core/live/presence';
import { memberOf } from '@dustline/core/live/scopes';
import { extendTrail, MOVING_KMH, type Trail } from '@dustline/core/live/trail';
import { memoize } from '@dustline/core/memoize';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import { raiseAlert } from '../../stores/alertStore';
import { useMapStore } from '../../stores/mapStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { createErrand, type Errand } from '../errand.service';
import type { Feature } from '../pulse.service';
import { createNearbyRoads, type NearbyRoads } from './nearbyRoads.service';
import { ownSighting, ownTrail } from './ownPosition.service';
import { loadSharedRoute } from './sharedRoutes.service';

const SHOWN_MS = 10 * SECOND_MS;
/** The roads are sent for while another rider is still this far off. */
const NEAR_M = 2 * ONCOMING_RANGE_M;
/** After this, a warning that may be false is better than a late one. */
const ROADS_PATIENCE_MS = 2 * SECOND_MS;

const trails = new Map<string, Trail>();
const indexOfRoute = memoize((route: Route) => new LineIndex(route.geometry));
const unjudged = new Map<string, LivePosition>();
let nearbyRoads: NearbyRoads | undefined;
let lacksRoadsSince: number | undefined;
let log: OncomingLog = {};
let eventRoute: { routeId: string; route: Route } | undefined;
let routeLoading: Errand | undefined;
let stopWatching: (() => void) | undefined;

async function loadEventRoute(signal: AbortSignal): Promise<void> {
  const event = activeScopes().find((scope) => scope.type === 'event');
  if (event?.routeId === eventRoute?.routeId) return;
  eventRoute = undefined;
  if (!event?.routeId) return;
  const route = await loadSharedRoute(event.id, event.routeId, signal);
  if (!signal.aborted) eventRoute = { routeId: event.routeId, route };
}

function riddenRoute(): LineIndex | undefined {
  const route = eventRoute?.route ?? useMapStore.getState().activeRoute;
  return route && indexOfRoute(route);
}

function warn(riderIds: string[], detail: string): void {
  const now = Date.now();
  const logged = logOncoming(log, riderIds, now);
  log = logged.log;
  if (!logged.warn || !currentRider().warnOncoming) return;
  const title = riderIds.length > 1 ? 'Oncoming riders' : 'Oncoming rider';
  raiseAlert({
    kind: 'oncoming',
    title,
    detail,
    speech: `Caution, ${title.toLowerCase()}`,
    expiresAt: now + SHOWN_MS,
  });
}

/** The server says no more than that someone is coming, and keeps the pause for each stranger. */
export const warnOfStranger = (): void => warn([`stranger ${Date.now()}`], 'Keep to your side');

function judgePositions(): void {
  const me = ownSighting();
  if (!me || unjudged.size === 0) return;
  const now = Date.now();
  const roads = nearbyRoads?.at(me, now);
  lacksRoadsSince = roads ? undefined : (lacksRoadsSince ?? now);
  if (lacksRoadsSince && Math.abs(now - lacksRoadsSince) < ROADS_PATIENCE_MS) return;
  const known = { route: riddenRoute(), roads };
  const oncoming = [...unjudged.values()].flatMap((position) => {
    const awayM = oncomingDistanceM(ownTrail(), trails.get(position.userId) ?? [], now, known);
    return awayM === null ? [] : { position, awayM };
  });
  unjudged.clear();
  const [nearest] = oncoming.sort((a, b) => a.awayM - b.awayM);
  if (!nearest) return;
  const { scopeId, userId } = nearest.position;
  const name = memberOf(useRidersStore.getState().scopes[scopeId], userId)?.displayName;
  warn(
    oncoming.map(({ position }) => position.userId),
    `${name ?? 'A rider'}, ${formatDistance(nearest.awayM, currentRider().units)}`,
  );
}

export function watchForOncoming(arrived: readonly LivePosition[]): void {
  const { id: riderId, warnOncoming } = currentRider();
  const me = ownSighting();
  for (const position of arrived) {
    const { userId, lat, lon, headingDeg, speedKmh, ts } = position;
    const before = trails.get(userId) ?? [];
    // A mate who is in two of the rider's scopes arrives once in each.
    if (userId === riderId || Math.abs(ts - (before.at(-1)?.t ?? 0)) < SECOND_MS / 2) continue;
    trails.set(userId, extendTrail(before, { lat, lon, t: ts, headingDeg, speedKmh }));
    const isNear = me && speedKmh >= MOVING_KMH && distanceM(me, position) <= NEAR_M;
    if (warnOncoming && isNear) unjudged.set(userId, position);
  }
  judgePositions();
}

export const oncomingFeature: Feature = {
  open() {
    routeLoading = createErrand(loadEventRoute);
    nearbyRoads = createNearbyRoads(judgePositions);
    stopWatching = useRidersStore.subscribe(() => void routeLoading?.run());
  },
  close() {
    stopWatching?.();
    routeLoading?.stop();
    nearbyRoads?.stop();
    trails.clear();
    unjudged.clear();
    lacksRoadsSince = undefined;
    log = {};
    eventRoute = undefined;
  },
  tick(now) {
    routeLoading?.tick(now);
    judgePositions();
    for (const [userId, trail] of trails) {
      if (presenceOf(trail[trail.length - 1].t, now) === 'hidden') trails.delete(userId);
    }
  },
};
