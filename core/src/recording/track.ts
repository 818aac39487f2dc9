import { Refusal } from '../api/errors';
import { hasLength, routeOf, type UnsavedRoute } from '../gpx/import';
import { thinTrip } from '../gpx/thin';
import type { Swatch } from '../route/swatches';
import type { TrackPoint, Trip } from '../schemas/trip';

const segmentStarts = (points: readonly TrackPoint[]): number[] =>
  points.flatMap(({ afterGap }, index) => (afterGap || index === 0 ? index : []));

/** The unbroken stretches of a track. */
export const trackSegments = (points: readonly TrackPoint[]): TrackPoint[][] =>
  segmentStarts(points).map((start, i, starts) => points.slice(start, starts[i + 1]));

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
