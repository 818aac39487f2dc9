import type { Fix } from '@dustline/core/geo/fix';
import { cumulativeM, pointAt, segmentAt } from '@dustline/core/geo/line';
import { bearingDeg, toLatLon, type LinePoint } from '@dustline/core/geo/point';

export type UntimedFix = Omit<Fix, 't'>;

export interface RideOptions {
  speedKmh: number;
  fromM?: number;
  toM?: number;
}

/** What a good GPS would report each second along a line. */
export function* rideFixes(
  line: readonly LinePoint[],
  { speedKmh, fromM = 0, toM = Infinity }: RideOptions,
): Generator<UntimedFix> {
  const distances = cumulativeM(line);
  const endM = Math.min(toM, distances[line.length - 1]);
  for (let atM = fromM; ; atM = Math.min(endM, atM + speedKmh / 3.6)) {
    const [lat, lon, ele] = pointAt(line, distances, atM);
    const segment = segmentAt(distances, atM);
    const headingDeg = bearingDeg(toLatLon(line[segment]), toLatLon(line[segment + 1]));
    yield { lat, lon, ele, headingDeg, speedKmh, accuracyM: 5 };
    if (atM >= endM) return;
  }
}
