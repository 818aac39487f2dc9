import { countInSteps, finish, type Steps } from '../steps';
import { METRES_PER_DEGREE, RADIANS, wrapDegrees, type LinePoint } from './point';

// Douglas–Peucker is quadratic on a line that keeps doubling back, so it runs on short runs.
const RUN_POINTS = 512;

/**
 * The point between two others that is farthest from their chord, if beyond `toleranceM`. A phone
 * interprets this loop a million times for one route, so it allocates nothing and makes no calls.
 */
function farthestBetween(
  line: readonly LinePoint[],
  unwrappedLons: Float64Array,
  first: number,
  last: number,
  toleranceM: number,
): number | undefined {
  const startLat = line[first][0];
  const startLon = unwrappedLons[first];
  const lonScale = Math.cos(Math.min(Math.abs(startLat), Math.abs(line[last][0])) * RADIANS);
  const chordX = (unwrappedLons[last] - startLon) * lonScale;
  const chordY = line[last][0] - startLat;
  const chordSquared = chordX * chordX + chordY * chordY || 1;
  let farthest: number | undefined;
  let farthestSquared = (toleranceM / METRES_PER_DEGREE) ** 2;
  for (let i = first + 1; i < last; i++) {
    const x = (unwrappedLons[i] - startLon) * lonScale;
    const y = line[i][0] - startLat;
    const along = (x * chordX + y * chordY) / chordSquared;
    const fraction = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - chordX * fraction;
    const offY = y - chordY * fraction;
    const offSquared = offX * offX + offY * offY;
    if (offSquared > farthestSquared) {
      farthest = i;
      farthestSquared = offSquared;
    }
  }
  return farthest;
}

/** Drops the points that lie within `toleranceM` of the line that remains. */
export function* simplifyLineInSteps(
  line: readonly LinePoint[],
  toleranceM: number,
): Steps<LinePoint[]> {
  const unwrappedLons = new Float64Array(line.length);
  const kept = line.slice(0, 1);
  const keepUpTo = (first: number, last: number): void => {
    const farthest =
      last - first > 1 && farthestBetween(line, unwrappedLons, first, last, toleranceM);
    if (!farthest) {
      kept.push(line[last]);
      return;
    }
    keepUpTo(first, farthest);
    keepUpTo(farthest, last);
  };
  const keepRun = (run: number): void => {
    const first = run * RUN_POINTS;
    const last = Math.min(first + RUN_POINTS, line.length - 1);
    for (let i = first + 1; i <= last; i++)
      unwrappedLons[i] = unwrappedLons[i - 1] + wrapDegrees(line[i][1] - line[i - 1][1]);
    keepUpTo(first, last);
  };
  yield* countInSteps(Math.ceil((line.length - 1) / RUN_POINTS), keepRun, 1);
  return kept;
}

export const simplifyLine = (line: readonly LinePoint[], toleranceM: number): LinePoint[] =>
  finish(simplifyLineInSteps(line, toleranceM));
