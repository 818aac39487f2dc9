import { encodeLine } from '../geo/polyline';
import { simplifyLine } from '../geo/simplify';
import type { Route } from '../schemas/route';
import { MAX_PLANNED_LINE_LENGTH, type PlannedRoute } from '../schemas/watch';

const TOLERANCE_M = 10;

export function plannedRouteOf({ name, color, distanceM, geometry }: Route): PlannedRoute {
  for (let line = geometry, toleranceM = TOLERANCE_M; ; toleranceM *= 2) {
    line = simplifyLine(line, toleranceM);
    const polyline = encodeLine(line);
    if (polyline.length <= MAX_PLANNED_LINE_LENGTH) return { name, color, distanceM, polyline };
  }
}
