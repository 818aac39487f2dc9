import type { Fix } from '@dustline/core/geo/fix';
import { fixAgeMs, isReportDue, trustedFix, type SentReport } from '@dustline/core/live/presence';
import { memberOf } from '@dustline/core/live/scopes';
import { hasStoodTooLong } from '@dustline/core/live/standstill';
import { extendTrail, MOVING_KMH, type Sighting, type Trail } from '@dustline/core/live/trail';
import { AT_REST, trackMotion } from '@dustline/core/navigation/motion';
import { SECOND_MS } from '@dustline/core/time';
import { useLocationStore } from '../../stores/locationStore';
import { currentRider } from '../../stores/sessionStore';
import { sharedScopes, useSharingStore } from '../../stores/sharingStore';
import { createSetbackMeter } from '../../utils/setbackMeter';
import type { Feature } from '../pulse.service';
import { sendOnLink, toServerTime } from './link.service';

const clockSetbackMs = createSetbackMeter();
let motion = AT_REST;
let trail: Trail = [];
let last: (SentReport & { audience: string }) | undefined;

export function ownTrail(): Trail {
  const backMs = clockSetbackMs();
  if (backMs > 0) trail = trail.map((sighting) => ({ ...sighting, t: sighting.t - backMs }));
  return trail;
}

export const ownSighting = (): Sighting | undefined => ownTrail().at(-1);

function sight(reading: Fix): void {
  const now = Date.now();
  const fix = trustedFix(reading, ownSighting(), now);
  if (!fix) return;
  motion = trackMotion(motion, fix);
  const { speedKmh, headingDeg = null } = motion;
  trail = extendTrail(trail, {
    lat: fix.lat,
    lon: fix.lon,
    t: now - fixAgeMs(fix, now, toServerTime(now)),
    headingDeg: speedKmh >= MOVING_KMH ? headingDeg : null,
    speedKmh,
  });
}

function report(now: number): void {
  const { id: riderId, communityVisible } = currentRider();
  const { standstill } = useSharingStore.getState();
  const community = communityVisible && !(standstill && hasStoodTooLong(standstill, now));
  // The server drops a position until it has heard of the switch, so that is when one is due.
  const scopeIds = sharedScopes().flatMap((scope) =>
    memberOf(scope, riderId)?.sharing ? scope.id : [],
  );
  const audience = `${scopeIds} ${community}`;
  if (audience !== last?.audience) last = undefined;
  const sighting = ownSighting();
  if (!sighting || (scopeIds.length === 0 && !community) || !isReportDue(sighting, last, now))
    return;
  const { lat, lon, headingDeg, speedKmh, t } = sighting;
  const ages = { fixAgoS: (now - t) / SECOND_MS, sentAt: toServerTime(now) };
  if (
    sendOnLink({ type: 'position', lat, lon, headingDeg, speedKmh, ...ages, scopeIds, community })
  ) {
    last = { sighting, sentAt: now, audience };
  }
}

/** The last report may have gone down with the old socket. */
export function reportAgain(): void {
  last = undefined;
}

let stopWatching: (() => void) | undefined;

export const ownPositionFeature: Feature = {
  open() {
    stopWatching = useLocationStore.subscribe(({ fix }, before) => {
      if (fix && fix !== before.fix) sight(fix);
    });
  },
  close() {
    stopWatching?.();
    motion = AT_REST;
    trail = [];
    last = undefined;
  },
  tick: report,
};
