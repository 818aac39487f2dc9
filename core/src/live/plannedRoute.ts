import { encodeLineInSteps } from '../geo/polyline';
import { simplifyLineInSteps } from '../geo/simplify';
import { memoizeSteps } from '../memoize';
import type { Route } from '../schemas/route';
import { MAX_PLANNED_LINE_LENGTH, type PlannedRoute } from '../schemas/watch';
import type { Steps } from '../steps';

const TOLERANCE_M = 10;

export const plannedRouteOf = memoizeSteps(function* (route: Route): Steps<PlannedRoute> {
  const { name, color, distanceM, geometry } = route;
  for (let line = geometry, toleranceM = TOLERANCE_M; ; toleranceM *= 2) {
    line = yield* simplifyLineInSteps(line, toleranceM);
    const polyline = yield* encodeLineInSteps(line);
    if (polyline.length <= MAX_PLANNED_LINE_LENGTH) return { name, color, distanceM, polyline };
  }
});
