import { bearingDeg, distanceM, type LatLon } from '../geo/point';
import { compassPoint } from '../navigation/phrases';
import type { Units } from '../schemas/user';
import { MINUTE_MS } from '../time';
import { formatDistance, formatDuration } from './units';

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
export const formatCoordinates = ({ lat, lon }: LatLon): [lat: string, lon: string] => [
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`,
  `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`,
];
