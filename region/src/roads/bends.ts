import { METRES_PER_DEGREE, RADIANS, wrapDegrees } from '@dustline/core/geo/point';

/** A curve that is wider than this is ridden upright. */
const MAX_RADIUS_M = 350;
const MIN_BEND_DEG = 30;
/** A way that turns this much at a single point goes round the corner of a field or a house. */
const CORNER_DEG = 70;

/** Counts the curves to one side or the other, in latitudes and longitudes that come in turn. */
export function countBends(coordinates: Float64Array): number {
  const lonScale = Math.cos(coordinates[0] * RADIANS);
  let [count, turnedDeg, points, headingBefore, lengthBeforeM] = [0, 0, 0, 0, 0];
  for (let i = 2; i <= coordinates.length; i += 2) {
    const north = coordinates[i] - coordinates[i - 2];
    const east = (coordinates[i + 1] - coordinates[i - 1]) * lonScale;
    const lengthM = Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
    const heading = Math.atan2(east, north) / RADIANS;
    const turnDeg = i > 2 && i < coordinates.length ? wrapDegrees(heading - headingBefore) : 0;
    const isCurved = Math.abs(turnDeg) * RADIANS * MAX_RADIUS_M > (lengthM + lengthBeforeM) / 2;
    if (!isCurved || turnDeg * turnedDeg < 0) {
      const sizeDeg = Math.abs(turnedDeg);
      if (sizeDeg >= MIN_BEND_DEG && (points > 1 || sizeDeg < CORNER_DEG)) count++;
      turnedDeg = points = 0;
    }
    if (isCurved) {
      turnedDeg += turnDeg;
      points++;
    }
    headingBefore = heading;
    lengthBeforeM = lengthM;
  }
  return count;
}
