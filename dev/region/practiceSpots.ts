import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { LANDMARKS } from './practice/landmarks';
import { locate, type Xy } from './practice/plane';
import { indexAt, JUNCTIONS, PAVED_CLIMB, ROADS, TRACK_PITCH, type Road } from './practice/roads';
import { centreOfTown, cornersOf, TOWNS } from './practice/towns';

const locateEach = <Name extends string, T>(
  things: Record<Name, T>,
  positionOf: (thing: T) => Xy,
): Record<Name, LatLon> =>
  Object.fromEntries(
    Object.entries<T>(things).map(([name, thing]) => [name, locate(positionOf(thing))]),
  ) as Record<Name, LatLon>;

const along = (road: Road, atM: number): LatLon => locate(road.points[indexAt(road, atM)]);
const oneWay = [...cornersOf(TOWNS.vallpols, 1).values()].map(locate);

/** Named places of the practice region. `practice/roads.ts` tells which way joins which. */
export const spots = {
  ...locateEach(JUNCTIONS, (junction: Xy) => junction),
  ...locateEach(LANDMARKS, ({ at }: { at: Xy }) => at),
  ...locateEach(TOWNS, centreOfTown),
  climbStart: along(ROADS.climb, PAVED_CLIMB.fromM),
  climbEnd: along(ROADS.climb, PAVED_CLIMB.toM),
  pitchStart: along(ROADS.grade3, TRACK_PITCH.fromM),
  pitchEnd: along(ROADS.grade3, TRACK_PITCH.toM),
  oneWayStart: oneWay[0],
  oneWayEnd: oneWay[oneWay.length - 1],
  /** Inside the region, and 3 km from any way. */
  wilderness: locate([5500, -5600]),
  outside: locate([60_000, 0]),
};

/** The line of some roads that follow on from each other, with their true heights. */
export const practiceLine = (...names: (keyof typeof ROADS)[]): LinePoint[] =>
  names
    .flatMap((name, i) => ROADS[name].points.slice(i === 0 ? 0 : 1))
    .map((point) => [locate(point).lat, locate(point).lon, point[2]]);
