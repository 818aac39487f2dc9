import { memoizeSteps } from '../memoize';
import type { Steps } from '../steps';
import { haversineM, interpolate, type LinePoint } from './point';

const POINTS_AT_ONCE = 4000;

function measureRun(
  line: readonly LinePoint[],
  distances: Float64Array,
  first: number,
  end: number,
): void {
  for (let i = first; i < end; i++) {
    distances[i] =
      distances[i - 1] + haversineM(line[i - 1][0], line[i - 1][1], line[i][0], line[i][1]);
  }
}

/** The distance from the start of a line to each of its points. */
export function cumulativeM(line: readonly LinePoint[]): Float64Array {
  const distances = new Float64Array(line.length);
  measureRun(line, distances, 1, line.length);
  return distances;
}

/** The same for a line that no longer changes, which its chart, maps and guidance then share. */
export const distancesAlong = memoizeSteps(function* (
  line: readonly LinePoint[],
): Steps<Float64Array> {
  const distances = new Float64Array(line.length);
  for (let first = 1; first < line.length; first += POINTS_AT_ONCE, yield)
    measureRun(line, distances, first, Math.min(first + POINTS_AT_ONCE, line.length));
  return distances;
});

export const lengthM = (line: readonly LinePoint[]): number =>
  cumulativeM(line)[line.length - 1] ?? 0;

/** The index of the segment that holds the place `atM`, clamped to the line. */
export function segmentAt(distances: ArrayLike<number>, atM: number): number {
  let low = 0;
  let high = distances.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distances[middle] <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointAt(
  line: readonly LinePoint[],
  distances: ArrayLike<number>,
  atM: number,
): LinePoint {
  const index = segmentAt(distances, atM);
  if (atM <= distances[index] || line.length < 2) return line[index];
  if (atM >= distances[index + 1]) return line[index + 1];
  const fraction = (atM - distances[index]) / (distances[index + 1] - distances[index]);
  return interpolate(line[index], line[index + 1], fraction);
}

/** The part of a line between two places on it. */
export function sliceLine(
  line: readonly LinePoint[],
  distances: ArrayLike<number>,
  fromM: number,
  toM: number,
): LinePoint[] {
  const last = segmentAt(distances, toM);
  return [
    pointAt(line, distances, fromM),
    ...line.slice(segmentAt(distances, fromM) + 1, distances[last] < toM ? last + 1 : last),
    pointAt(line, distances, toM),
  ];
}

export function evenlySpaced(
  line: readonly LinePoint[],
  count: number,
  distances = cumulativeM(line),
): LinePoint[] {
  const stepM = distances[line.length - 1] / (count - 1);
  return Array.from({ length: count }, (_, i) => {
    const [lat, lon] = pointAt(line, distances, i * stepM);
    return [lat, lon];
  });
}
