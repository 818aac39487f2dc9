import { memoize } from '../memoize';
import { haversineM, interpolate, type LinePoint } from './point';

/** The distance from the start of a line to each of its points. */
export function cumulativeM(line: readonly LinePoint[]): Float64Array {
  const distances = new Float64Array(line.length);
  for (let i = 1; i < line.length; i++) {
    distances[i] =
      distances[i - 1] + haversineM(line[i - 1][0], line[i - 1][1], line[i][0], line[i][1]);
  }
  return distances;
}

/** The same for a line that no longer changes, which its chart, maps and guidance then share. */
export const distancesAlong = memoize(cumulativeM);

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

export function evenlySpaced(line: readonly LinePoint[], count: number): LinePoint[] {
  const distances = cumulativeM(line);
  const stepM = distances[line.length - 1] / (count - 1);
  return Array.from({ length: count }, (_, i) => {
    const [lat, lon] = pointAt(line, distances, i * stepM);
    return [lat, lon];
  });
}
