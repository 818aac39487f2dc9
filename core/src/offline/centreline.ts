import { Refusal } from '../api/errors';
import { distancesAlong, evenlySpaced } from '../geo/line';
import { haversineM, type LinePoint } from '../geo/point';

const STEP_M = 200;
const SAME_LINE_M = 30;
const MAX_LENGTH_M = 3_000_000;

/** All that a ride pack knows of its route: a point about every 200 m, with no heights. */
export function centrelineOf(line: readonly LinePoint[]): LinePoint[] {
  const distances = distancesAlong(line);
  const totalM = distances.at(-1) ?? 0;
  if (totalM > MAX_LENGTH_M) {
    throw new Refusal('too_large', 'This route is too long for one pack. Split it into parts.');
  }
  return evenlySpaced(line, Math.floor(totalM / STEP_M) + 2, distances);
}

/** Whether a line still runs where it did when the centreline was taken from it. */
export const hasCentreline = (
  line: readonly LinePoint[],
  centreline: readonly LinePoint[],
): boolean =>
  evenlySpaced(line, centreline.length, distancesAlong(line)).every(
    ([lat, lon], i) => haversineM(lat, lon, centreline[i][0], centreline[i][1]) <= SAME_LINE_M,
  );
