import { lineOf, type LinePoint } from '../geo/point';
import { simplifyLine } from '../geo/simplify';
import { LOSS } from '../recording/loss';
import type { Route } from '../schemas/route';
import type { Trip } from '../schemas/trip';
import { secondsBetween } from '../time';
import { GPX_LIMITS } from './limits';

const FINEST_TOLERANCE_M = 0.25;
const COARSEST_TOLERANCE_M = 1000;

/** The indices that keep a line's shape best within the import limit. `corners` always stay. */
function keptIndices(line: readonly LinePoint[], corners: number[]): number[] {
  // Copied, because a route may hold one point object twice.
  const points = line.map((point): LinePoint => [point[0], point[1]]);
  const parts = corners.slice(1).map((end, i) => points.slice(corners[i], end + 1));
  for (let toleranceM = FINEST_TOLERANCE_M; ; toleranceM *= 2) {
    const kept = new Set(parts.flatMap((part) => simplifyLine(part, toleranceM)));
    if (kept.size <= GPX_LIMITS.points || toleranceM > COARSEST_TOLERANCE_M)
      return points.flatMap((point, index) => (kept.has(point) ? index : []));
  }
}

/** The route itself, unless it has more points than a GPX import takes. */
export function thinRoute(route: Route): Route {
  const { geometry, waypoints } = route;
  if (geometry.length <= GPX_LIMITS.points) return route;
  const corners = waypoints.map(({ index }) => index);
  const kept = keptIndices(geometry, corners);
  return {
    ...route,
    geometry: kept.map((index) => geometry[index]),
    waypoints: waypoints.map((waypoint) => ({ ...waypoint, index: kept.indexOf(waypoint.index) })),
  };
}

/** The trip itself, unless it has more points than a GPX import takes. */
export function thinTrip(trip: Trip): Trip {
  const { points } = trip;
  if (points.length <= GPX_LIMITS.points) return trip;
  const corners = [0];
  points.forEach((point, index) => {
    // A long straight keeps enough points not to read as a loss of GPS.
    const isDue = secondsBetween(points[corners[corners.length - 1]], point) > LOSS.seconds;
    if (index > 0 && (point.afterGap || isDue)) corners.push(index - 1, index);
  });
  const kept = keptIndices(lineOf(points), [...corners, points.length - 1]);
  return { ...trip, points: kept.map((index) => points[index]) };
}
