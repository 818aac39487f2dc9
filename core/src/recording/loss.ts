import { distanceM } from '../geo/point';
import type { TrackPoint } from '../schemas/trip';
import { secondsBetween } from '../time';

/** With no fix for longer and farther than this, the way that was ridden is not known. */
export const LOSS = { seconds: 60, metres: 200 };

/** The step to such a point counts as ridden, but its straight line is only a guess. */
export function followsLoss(points: readonly TrackPoint[], index: number): boolean {
  const before = points[index - 1];
  const point = points[index];
  return (
    index > 0 &&
    !point.afterGap &&
    secondsBetween(before, point) > LOSS.seconds &&
    distanceM(before, point) > LOSS.metres
  );
}
