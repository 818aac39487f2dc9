import { Refusal } from '../api/errors';
import { distanceM, METRES_PER_DEGREE, wrapDegrees, type LinePoint } from '../geo/point';
import { hasLength, lineOf, routeOf, type UnsavedRoute } from '../gpx/import';
import { thinTrip } from '../gpx/thin';
import { measureLine } from '../route/grade';
import type { Swatch } from '../route/swatches';
import type { TrackPoint, Trip } from '../schemas/trip';

const segmentStarts = (points: readonly TrackPoint[]): number[] =>
  points.flatMap(({ afterGap }, index) => (afterGap || index === 0 ? index : []));

/** The unbroken stretches of a track. */
export const trackSegments = (points: readonly TrackPoint[]): TrackPoint[][] =>
  segmentStarts(points).map((start, i, starts) => points.slice(start, starts[i + 1]));

/** A track's heights over the distance ridden: the track laid straight, with its gaps closed. */
export function trackProfile(points: readonly TrackPoint[]): LinePoint[] {
  let riddenM = 0;
  return points.map((point, i) => {
    if (i > 0 && !point.afterGap) riddenM += distanceM(points[i - 1], point);
    return [0, wrapDegrees(riddenM / METRES_PER_DEGREE), point.ele];
  });
}

/** The height gained while recording, without what was gained across a gap. */
export const trackAscentM = (points: readonly TrackPoint[]): number =>
  trackSegments(points).reduce((sum, segment) => sum + measureLine(lineOf(segment)).ascentM, 0);

/** A route along a trip's track, without the repeated points of its stops. */
export function tripAsRoute(trip: Trip, color: Swatch): UnsavedRoute {
  const points = thinTrip(trip).points.filter(
    (point, i, all) => i === 0 || hasLength([all[i - 1], point]),
  );
  if (points.length < 2) throw new Refusal('invalid_input', 'This trip is too short for a route');
  return routeOf(
    { points, segmentStarts: new Set(segmentStarts(points)), routePoints: [], ownWaypoints: [] },
    { name: trip.name, color },
  );
}
