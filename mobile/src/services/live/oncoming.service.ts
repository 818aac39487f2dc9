import type { LivePosition } from '@dustline/core/api/positionBatch';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { logOncoming, oncomingDistanceM, type OncomingLog } from '@dustline/core/live/oncoming';
import { presenceOf } from '@dustline/core/live/presence';
import { memberOf } from '@dustline/core/live/scopes';
import { extendTrail, type Trail } from '@dustline/core/live/trail';
import { remembered } from '@dustline/core/remembered';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import { raiseAlert } from '../../stores/alertStore';
import { useMapStore } from '../../stores/mapStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { createErrand, type Errand } from '../errand.service';
import type { Feature } from '../pulse.service';
import { ownTrail } from './ownPosition.service';
import { loadSharedRoute } from './sharedRoutes.service';

const SHOWN_MS = 10 * SECOND_MS;

const trails = new Map<string, Trail>();
const indexOfRoute = remembered((route: Route) => new LineIndex(route.geometry));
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

export function watchForOncoming(arrived: readonly LivePosition[]): void {
  const { id: riderId, units } = currentRider();
  const oncoming: { position: LivePosition; awayM: number }[] = [];
  for (const position of arrived) {
    const { userId, lat, lon, headingDeg, speedKmh, ts } = position;
    const before = trails.get(userId) ?? [];
    // A mate who is in two of the rider's scopes arrives once in each.
    if (userId === riderId || Math.abs(ts - (before.at(-1)?.t ?? 0)) < SECOND_MS / 2) continue;
    const trail = extendTrail(before, { lat, lon, t: ts, headingDeg, speedKmh });
    trails.set(userId, trail);
    const awayM = oncomingDistanceM(ownTrail(), trail, Date.now(), riddenRoute());
    if (awayM !== null) oncoming.push({ position, awayM });
  }
  const [nearest] = oncoming.sort((a, b) => a.awayM - b.awayM);
  if (!nearest) return;
  const { scopeId, userId } = nearest.position;
  const name = memberOf(useRidersStore.getState().scopes[scopeId], userId)?.displayName;
  warn(
    oncoming.map(({ position }) => position.userId),
    `${name ?? 'A rider'}, ${formatDistance(nearest.awayM, units)}`,
  );
}

export const oncomingFeature: Feature = {
  open() {
    routeLoading = createErrand(loadEventRoute);
    stopWatching = useRidersStore.subscribe(() => void routeLoading?.run());
  },
  close() {
    stopWatching?.();
    routeLoading?.stop();
    trails.clear();
    log = {};
    eventRoute = undefined;
  },
  tick(now) {
    routeLoading?.tick(now);
    for (const [userId, trail] of trails) {
      if (presenceOf(trail[trail.length - 1].t, now) === 'hidden') trails.delete(userId);
    }
  },
};
