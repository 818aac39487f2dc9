import { distanceM, type LatLon, type LinePoint } from '../geo/point';
import { indexBeyond, type Course } from './course';
import type { Bypass, RoutePlace } from './destination';
import { BACK_ON_LINE_M, type Following } from './navigator';
import { ownPass, SAME_ROAD_M } from './ownPass';
import { PassFinder, type Pass } from './passes';
import { leftAtOf } from './skips';

// A way back runs on along the route for this far, so that it holds the turn onto it.
const LEAD_IN_M = 150;
const STEP_M = 25;
const LAST_TURN_M = 200;
// Enough to prefer the outward side of a divided road.
const NEWCOMER_LOYALTY_M = 300;

/** Beyond this, too little of a route is left to be worth joining. */
export const lastJoinM = ({ lengthM }: PassFinder): number => lengthM - Math.min(lengthM / 4, 2000);

function firstJoin(finder: PassFinder, from: LatLon, onlyAtStart = false): Pass {
  const start = { atM: 0, offsetM: distanceM(from, finder.pointAt(0)) };
  if (onlyAtStart) return start;
  const nearest = ownPass(finder, [0], from, NEWCOMER_LOYALTY_M);
  if (nearest.atM <= lastJoinM(finder)) return nearest;
  return finder
    .near(from, Math.min(start.offsetM, 2 * nearest.offsetM))
    .filter(({ atM }) => atM <= lastJoinM(finder))
    .reduce((best, pass) => (pass.offsetM < best.offsetM ? pass : best), start);
}

/** Where a rider who is away from a line should meet it. */
export const joinPlace = (
  { course: { finder }, state }: Following,
  from: LatLon,
  purpose: 'way-back' | 'return' = 'way-back',
): Pass =>
  state.status === 'approaching'
    ? firstJoin(finder, from, state.joinsAtStart)
    : ownPass(finder, leftAtOf(state), from, purpose === 'return' ? Infinity : undefined);

/** A little further on: clear of any roundabout, but not past a waypoint or a turn for home. */
function ledInM({ finder, signs }: Course, joinM: number): number {
  let atM = joinM + LEAD_IN_M;
  const turn = signs.turn[indexBeyond(signs.turn, atM + STEP_M) - 1];
  if (turn?.turn === 'roundabout')
    atM = Math.max(atM, turn.atM + (turn.aroundM ?? LEAD_IN_M) + STEP_M);
  atM = Math.min(atM, signs.waypoint.at(indexBeyond(signs.waypoint, joinM))?.atM ?? finder.lengthM);
  const hasDoubledBack = (): boolean =>
    finder
      .near(finder.pointAt(atM), SAME_ROAD_M)
      .some((pass) => pass.atM > joinM - 2 * LEAD_IN_M && pass.atM < atM - STEP_M);
  while (atM > joinM && hasDoubledBack()) atM -= STEP_M;
  return Math.max(joinM, atM);
}

export function wayBackAt(
  course: Course,
  joinM: number,
  purpose: RoutePlace['purpose'],
): RoutePlace {
  const atM = ledInM(course, joinM);
  return { ...course.finder.pointAt(atM), atM, name: 'the route', purpose };
}

export function bypassTo(
  { finder }: Course,
  { purpose, beyondM }: Pick<Bypass, 'purpose' | 'beyondM'>,
  aimM: number,
): Bypass {
  const atM = Math.min(aimM, finder.lengthM);
  return { ...finder.pointAt(atM), atM, name: 'the route', purpose, beyondM };
}

/** If a way ends by riding against the route, the place where it met the route serves better. */
export function forwardJoin(
  { course, state }: Following,
  to: RoutePlace | Bypass,
  geometry: readonly LinePoint[],
): RoutePlace | Bypass | undefined {
  const { finder } = course;
  const way = new PassFinder(geometry);
  const sharedM = (direction: number): number => {
    const isShared = (backM: number): boolean =>
      backM <= way.lengthM &&
      distanceM(way.pointAt(way.lengthM - backM), finder.pointAt(to.atM - direction * backM)) <=
        BACK_ON_LINE_M;
    let backM = 0;
    while (isShared(backM + STEP_M)) backM += STEP_M;
    return backM;
  };
  const againstM = sharedM(-1);
  const limitM = state.status === 'approaching' ? lastJoinM(finder) : finder.lengthM;
  // The only way round may come in by a loop's own finish, and then there is no more to ride.
  if (againstM <= sharedM(1) || (to.atM + againstM >= limitM && !('beyondM' in to)))
    return undefined;
  const atM = Math.min(finder.lengthM, ledInM(course, to.atM + againstM));
  return { ...to, ...finder.pointAt(atM), atM };
}

/** The rider's place on the route, once the way has made its last turn and runs along it. */
export function mergedAtM(
  route: Course,
  { course, state }: Following,
  to: RoutePlace | Bypass,
  at: LatLon,
): number | undefined {
  const { turn: turns } = course.signs;
  const turn = turns.at(indexBeyond(turns, state.progressM));
  if (turn && turn.atM - state.progressM < LAST_TURN_M) return undefined;
  const atM = to.atM - (course.finder.lengthM - state.progressM);
  return atM >= 0 && distanceM(route.finder.pointAt(atM), at) <= BACK_ON_LINE_M ? atM : undefined;
}
