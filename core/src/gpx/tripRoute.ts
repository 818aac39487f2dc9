import { Refusal } from '../api/errors';
import { segmentStarts } from '../recording/track';
import type { Swatch } from '../schemas/swatch';
import type { Trip } from '../schemas/trip';
import { leavesFirstPoint, routeOf, type UnsavedRoute } from './import';
import { thinTrip } from './thin';

/** A route along a trip's track, without the repeated points of its stops. */
export function tripAsRoute(trip: Trip, color: Swatch): UnsavedRoute {
  const points = thinTrip(trip).points.filter(
    (point, i, all) => i === 0 || leavesFirstPoint([all[i - 1], point]),
  );
  if (points.length < 2) throw new Refusal('invalid_input', 'This trip is too short for a route');
  return routeOf(
    { points, segmentStarts: new Set(segmentStarts(points)), routePoints: [], ownWaypoints: [] },
    { name: trip.name, color },
  );
}
