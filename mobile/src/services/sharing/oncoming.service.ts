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
import { extendTrail, MOVING_KMH, type Sightings } from '@dustline/core/live/trail';
import { memoize } from '@dustline/core/memoize';
import { presentOption } from '@dustline/core/rally/days';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import type { LivePositions } from '../groups/livePositions.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { ActiveRoute } from '../library/activeRoute.service';
import type { Routes } from '../library/routes.service';
import type { PackRoads } from '../offline/packRoads.service';
import { createNearbyRoads } from './nearbyRoads.service';

const SHOWN_MS = 10 * SECOND_MS;
/** The roads are sent for while another rider is still this far off. */
const NEAR_M = 2 * ONCOMING_RANGE_M;
/** After this, a warning that may be false is better than a late one. */
const ROADS_PATIENCE_MS = 2 * SECOND_MS;

interface OncomingNeeds extends LiveNeeds {
  live: LivePositions;
  routes: Routes;
  activeRoute: ActiveRoute;
  packRoads: PackRoads;
}

const indexOfRoute = memoize((route: Route) => new LineIndex(route.geometry));

export function runOncomingWatch(needs: OncomingNeeds): void {
  const { runtime, rider, link, alerts, scopes, live, routes, activeRoute } = needs;
  const { ownSighting, ownTrail } = needs.position;
  const trails = new Map<string, Sightings>();
  const unjudged = new Map<string, LivePosition>();
  const roadsAt = createNearbyRoads(needs, judgePositions);
  let lacksRoadsSince: number | undefined;
  let log: OncomingLog = {};

  function riddenRoute(): LineIndex | undefined {
    const event = scopes.active().find((scope) => scope.type === 'event');
    const route =
      routes.heldRoute(event && presentOption(event, rider().id).route?.id) ??
      activeRoute.getActiveRoute();
    return route && indexOfRoute(route);
  }

  function warn(riderIds: string[], detail: string): void {
    const logged = logOncoming(log, riderIds, runtime.now());
    log = logged.log;
    if (!logged.warn || !rider().warnOncoming) return;
    const title = riderIds.length > 1 ? 'Oncoming riders' : 'Oncoming rider';
    const speech = `Caution, ${title.toLowerCase()}`;
    alerts.raise({ kind: 'oncoming', title, detail, speech }, SHOWN_MS);
  }

  function judgePositions(): void {
    const me = ownSighting();
    if (!me || unjudged.size === 0) return;
    const now = runtime.now();
    const roads = roadsAt(me);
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
    const name = memberOf(scopes.store.getState().scopes[scopeId], userId)?.displayName;
    warn(
      oncoming.map(({ position }) => position.userId),
      `${name ?? 'A rider'}, ${formatDistance(nearest.awayM, rider().units)}`,
    );
  }

  function watchForOncoming(arrived: readonly LivePosition[]): void {
    const { id: riderId, warnOncoming } = rider();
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

  live.onPositions(watchForOncoming);
  // The server says no more than that someone is coming, and keeps the pause for each stranger.
  link.on('oncoming', () => warn([runtime.newId()], 'Keep to your side'));
  runtime.add({
    tick(now) {
      judgePositions();
      for (const [userId, trail] of trails) {
        if (presenceOf(trail[trail.length - 1].t, now) === 'hidden') trails.delete(userId);
      }
    },
  });
}
