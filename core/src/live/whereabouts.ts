import type { LivePosition } from '../api/positionBatch';
import { bearingDeg, distanceM, type LatLon } from '../geo/point';
import { presenceOf } from './presence';
import { MOVING_KMH } from './trail';
import { compassPoint } from '../navigation/phrases';
import type { Units } from '../schemas/user';
import { MINUTE_MS, SECOND_MS } from '../time';
import { formatDistance, formatDuration, formatSpeed } from '../text/units';

const ON_THE_SPOT_M = 15;

/** Such as "1.2 km north-east". */
export function formatWayTo(from: LatLon, to: LatLon, units: Units): string {
  const awayM = distanceM(from, to);
  if (awayM < ON_THE_SPOT_M) return 'right here';
  return `${formatDistance(awayM, units)} ${compassPoint(bearingDeg(from, to))}`;
}

export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  return minutes < 1 ? 'just now' : `${formatDuration(minutes * 60)} ago`;
}

/** With hemispheres for signs, since a minus is easily lost when read out over a bad line. */
export const formatHemispheres = ({ lat, lon }: LatLon): [lat: string, lon: string] => [
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`,
  `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`,
];

export function formatActivity(
  { ts, stillSince, speedKmh }: LivePosition,
  units: Units,
  now: number,
): string {
  if (presenceOf(ts, now) !== 'live') return `Last seen ${formatAge(now - ts)}`;
  if (speedKmh >= MOVING_KMH) return `Riding at ${formatSpeed(speedKmh, units)}`;
  const stillMs = ts - stillSince;
  return stillMs < MINUTE_MS ? 'Stopped' : `Stopped for ${formatDuration(stillMs / SECOND_MS)}`;
}
