import type { LivePosition } from '../api/positionBatch';
import type { Fix } from '../geo/fix';
import { distanceM, type LatLon } from '../geo/point';
import { HOUR_MS } from '../time';
import { presenceOf } from './presence';
import type { Sighting } from './trail';

export const STANDSTILL_HOURS = 6;
// A house and its garden, with the wandering of a GPS indoors.
const SPOT_RADIUS_M = 200;
const ELSEWHERE_M = 1000;
const RIDING_KMH = 10;
const LONGEST_BREAK_MS = HOUR_MS;

/** Since when the rider has stayed at one spot. Time with no fix at all counts as staying. */
export interface Standstill {
  since: number;
  spot?: LatLon;
}

export function trackStandstill(before: Standstill, fix: Fix, now: number): Standstill {
  if (before.spot && distanceM(before.spot, fix) <= SPOT_RADIUS_M + fix.accuracyM) return before;
  return { since: before.spot ? now : before.since, spot: { lat: fix.lat, lon: fix.lon } };
}

export const hasStoodTooLong = ({ since }: Standstill, now: number): boolean =>
  Math.abs(now - since) >= STANDSTILL_HOURS * HOUR_MS;

export const isRiding = (latest: Sighting | undefined, now: number): boolean =>
  !!latest && latest.speedKmh >= RIDING_KMH && presenceOf(latest.t, now) === 'live';

/** Whether the server has the rider on the move somewhere else, and so with another phone. */
export const isOutElsewhere = ({ spot }: Standstill, seen: LivePosition, now: number): boolean =>
  !hasStoodTooLong({ since: seen.stillSince }, now) &&
  (!spot || distanceM(spot, seen) > ELSEWHERE_M);

export const isRideOver = ({ since }: Standstill, now: number): boolean =>
  Math.abs(now - since) >= LONGEST_BREAK_MS;
