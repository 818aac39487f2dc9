import { createNoise2D } from 'simplex-noise';
import { METRES_PER_DEGREE, RADIANS, type LatLon } from '@dustline/core/geo/point';

/** Metres east and north of the region's centre. */
export type Xy = readonly [x: number, y: number, ...rest: number[]];
/** The same, with a height. */
export type Xyz = readonly [x: number, y: number, height: number];

const CENTRE = { lat: 42.55, lon: 1.55 };
export const HALF_WIDTH_M = 10_500;
export const HALF_HEIGHT_M = 7500;
/** The spacing of the points of a curve. */
export const STEP_M = 15;

const toOsmPrecision = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

export const locate = ([x, y]: Xy): LatLon => ({
  lat: toOsmPrecision(CENTRE.lat + y / METRES_PER_DEGREE),
  lon: toOsmPrecision(CENTRE.lon + x / METRES_PER_DEGREE / Math.cos(CENTRE.lat * RADIANS)),
});

export const gapM = (a: Xy, b: Xy): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const mix = (a: number, b: number, share: number): number => a + (b - a) * share;

/** Rises smoothly from 0 at `low` to 1 at `high`. */
export function ramp(value: number, low: number, high: number): number {
  const share = Math.max(0, Math.min(1, (value - low) / (high - low)));
  return share * share * (3 - 2 * share);
}

let seed = 1;
const simplex = createNoise2D(() => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647);

/** Smooth noise in -1…1 with features about `sizeM` across, the same on every run. */
export const noise = (x: number, y: number, sizeM: number): number =>
  simplex(x / sizeM + sizeM, y / sizeM);

/** A Catmull-Rom curve through the given points, which wanders up to `wanderM` between them. */
export function curveThrough(points: readonly Xy[], wanderM = 0): Xy[] {
  const pieces = points.slice(1).flatMap((end, i) => {
    const [before, start, after] = [points[i - 1] ?? points[i], points[i], points[i + 2] ?? end];
    const spanM = gapM(start, end);
    const count = Math.ceil(spanM / STEP_M);
    return Array.from({ length: count }, (_, step): Xy => {
      const t = step / count;
      const [x, y] = [0, 1].map((axis) => {
        const leaving = (end[axis] - before[axis]) / gapM(before, end);
        const arriving = (after[axis] - start[axis]) / gapM(start, after);
        const bow = spanM * t * (1 - t) * (leaving * (1 - t) - arriving * t);
        return mix(start[axis], end[axis], ramp(t, 0, 1)) + bow;
      });
      const swayM = Math.min(wanderM, spanM / 10) * Math.sin(Math.PI * t) ** 2;
      return [x + swayM * noise(x, y, 430), y + swayM * noise(x, y, 470)];
    });
  });
  return [...pieces, points[points.length - 1]];
}

/** The point `leftM` to the left of a line's point, and `aheadM` in front of it. */
export function beside(line: readonly Xy[], index: number, leftM: number, aheadM = 0): Xy {
  const [from, to] = [line[index - 1] ?? line[index], line[index + 1] ?? line[index]];
  const [east, north] = [0, 1].map((axis) => (to[axis] - from[axis]) / gapM(from, to));
  const [x, y] = line[index];
  return [x + east * aheadM - north * leftM, y + north * aheadM + east * leftM];
}

/** A closed, anticlockwise ring that starts due east of its centre. */
export function ringAround(
  [x, y]: Xy,
  corners: number,
  radiusM: (east: number, north: number) => number,
): Xy[] {
  return Array.from({ length: corners + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % corners)) / corners;
    const [east, north] = [Math.cos(angle), Math.sin(angle)];
    const reachM = radiusM(east, north);
    return [x + reachM * east, y + reachM * north];
  });
}
