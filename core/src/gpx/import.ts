import { lineOf } from '../geo/point';
import { correctHeightsInSteps } from '../route/heights';
import type { Route } from '../schemas/route';
import { finish, type Steps } from '../steps';
import type { GpxPoint } from './points';
import type { GpxLine } from './read';
import { waypointsOf } from './waypoints';

/** A route before it joins a rider's library. */
export type UnsavedRoute = Omit<Route, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

type Heading = Pick<Route, 'name' | 'color'>;

export const leavesFirstPoint = (points: readonly GpxPoint[]): boolean =>
  points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon);

export function* routeInSteps(line: GpxLine, { name, color }: Heading): Steps<UnsavedRoute> {
  const route = {
    kind: 'route' as const,
    name,
    color,
    profile: line.profile ?? 'offroad',
    waypoints: yield* waypointsOf(line),
    geometry: lineOf(line.points),
    landmarks: [],
  };
  yield;
  return yield* correctHeightsInSteps(route);
}

export const routeOf = (line: GpxLine, heading: Heading): UnsavedRoute =>
  finish(routeInSteps(line, heading));
