import type { Fix } from '../geo/fix';
import { distanceM, type LatLon } from '../geo/point';
import { trackBlocks, type Block } from './blocks';
import type { Course } from './course';
import {
  hasOutrun,
  isBypass,
  isWayBack,
  type Bypass,
  type Destination,
  type RoutePlace,
} from './destination';
import { AT_REST, isMoving, trackMotion, type Motion } from './motion';
import {
  BACK_ON_LINE_M,
  isOnLine,
  isUsable,
  navigate,
  NAVIGATOR_START,
  resumeAt,
  suspended,
  withCallsForgotten,
  type Following,
  type NavigatorEvent,
} from './navigator';
import { ON_LINE_M } from './placement';
import { LONG_SKIP_M } from './skips';
import { joinPlace, lastJoinM, mergedAtM, wayBackAt } from './wayBack';

export const REACHED_M = 30;
export const RIDDEN_OFF_M = 150;

export interface Detour {
  to: Destination;
  /** Without one, the rider is given a bearing and a distance. */
  way?: Following;
  /** Where the destination was when the way was found. */
  routedTo?: LatLon;
  /** Once the way has been ridden to its end: how far beyond it the destination lies. */
  shortfallM?: number;
}

/** A route, a detour, or a detour that has the rider's attention while the route waits. */
export interface Journey {
  route?: Following;
  detour?: Detour;
  /** The detours that this one interrupted. The last is taken up next. */
  waiting: Destination[];
  blocks: Block[];
  fix?: Fix;
  motion: Motion;
  arrived: boolean;
}

export type JourneyEvent =
  NavigatorEvent | { kind: 'detour-done'; to: Destination } | { kind: 'skipped'; lengthM: number };

interface JourneyStep {
  journey: Journey;
  events: JourneyEvent[];
}

export const NEW_JOURNEY: Journey = { waiting: [], blocks: [], motion: AT_REST, arrived: false };

export const beginFollowing = (course: Course): Following => ({ course, state: NAVIGATOR_START });

/** Keeps the rider's place on a changed course, if the change has left that place where it was. */
export function carryOver(before: Following, course: Course): Following {
  const { progressM } = before.state;
  const movedM = distanceM(
    before.course.finder.pointAt(progressM),
    course.finder.pointAt(progressM),
  );
  return movedM <= REACHED_M ? { ...before, course } : beginFollowing(course);
}

/** The line that the rider is being guided along now. */
export const leadingLine = ({ route, detour }: Journey): Following | undefined =>
  detour ? detour.way : route;

/**
 * Hands over to the detour that was interrupted, or else to the route: where the rider stands if
 * that is on their own pass, and otherwise by a way back, if `leadsBack`.
 */
export function afterDetour(journey: Journey, leadsBack: boolean): Journey {
  const { route, waiting, fix } = journey;
  const next = waiting.at(-1);
  if (next) return { ...journey, detour: { to: next }, waiting: waiting.slice(0, -1) };
  const over = { ...journey, detour: undefined };
  if (!route || !fix || route.state.status !== 'off-route') return over;
  const { atM, offsetM } = joinPlace(route, fix, 'return');
  if (offsetM <= BACK_ON_LINE_M)
    return { ...over, route: { ...route, state: resumeAt(route.state, atM, fix) } };
  return leadsBack ? { ...over, detour: { to: wayBackAt(route.course, atM, 'return') } } : over;
}

function step(line: Following | undefined, fix: Fix): [Following | undefined, NavigatorEvent[]] {
  if (!line) return [undefined, []];
  const { state, events } = navigate(line.course, line.state, fix);
  return [{ ...line, state }, events];
}

/** A detour may run along the route, which then moves on in silence. Nothing else moves it. */
function keepPlace(route: Following, fix: Fix): Following {
  const { course, state: before } = route;
  if (before.status === 'approaching') return route;
  const { state } = navigate(course, before, fix);
  const stepM = state.progressM - before.progressM;
  const isOnward =
    (state.status === 'on-route' || state.status === 'off-route') &&
    stepM >= (isOnLine(before) ? -ON_LINE_M : 0) &&
    stepM < LONG_SKIP_M + (isOnLine(before) ? distanceM(before.fix ?? fix, fix) : 0);
  return { course, state: isOnward ? withCallsForgotten(state) : { ...suspended(before), fix } };
}

/** The route, if a rider on a way back has now joined it: by that way, or by one of their own. */
function rejoined(
  route: Following,
  to: RoutePlace | Bypass,
  way: Following | undefined,
  fix: Fix,
): Following {
  const { course, state: before } = route;
  if (way?.state.status === 'on-route') {
    const atM = mergedAtM(course, way, to, fix);
    return atM === undefined ? route : { course, state: resumeAt(before, atM, fix) };
  }
  const { state } = navigate(course, before, fix);
  const isTooLate = before.status === 'approaching' && state.progressM > lastJoinM(course.finder);
  return isTooLate || state.status === 'arrived'
    ? route
    : { course, state: withCallsForgotten(state) };
}

/** What a bypass leaves out was given up on purpose, so it is no skip, and counts as ridden. */
function bypassed(
  route: Following,
  { to, way }: Detour & { to: Bypass },
  fix: Fix,
  isThere: boolean,
): Following {
  const { course, state: before } = route;
  const { state } = isThere
    ? { state: resumeAt(before, to.atM - distanceM(fix, to), fix) }
    : rejoined(route, to, way, fix);
  if (!isOnLine(state)) return { course, state };
  if (state.progressM <= to.beyondM && !isThere)
    return { course, state: { ...suspended(before), fix } };
  const riddenM = before.riddenM + state.progressM - before.progressM;
  return { course, state: { ...state, riddenM, skip: undefined } };
}

function routeDuring(route: Following, { to, way }: Detour, fix: Fix, isThere: boolean): Following {
  if (!('atM' in to)) return keepPlace(route, fix);
  if (isBypass(to)) return bypassed(route, { to, way }, fix, isThere);
  if (!isThere) return isWayBack(to) ? rejoined(route, to, way, fix) : route;
  const before = to.purpose === 'start' ? NAVIGATOR_START : route.state;
  return { ...route, state: resumeAt(before, Math.max(0, to.atM - distanceM(fix, to)), fix) };
}

/** Riding past on the hairpin below, or with a turn still to make, is not being there. */
function hasReached({ to, way }: Detour, fix: Fix, motion: Motion): boolean {
  if (way?.state.status === 'arrived') return distanceM(fix, to) <= ON_LINE_M;
  if (distanceM(fix, to) > REACHED_M) return false;
  if (way?.state.status !== 'on-route' || !isMoving(motion)) return true;
  const { finder, signs } = way.course;
  const { progressM } = way.state;
  return finder.lengthM - progressM <= RIDDEN_OFF_M && (signs.turn.at(-1)?.atM ?? 0) <= progressM;
}

function advanceDetour(before: Journey, detour: Detour, fix: Fix): JourneyStep {
  const { to, routedTo } = detour;
  const [way, events] = step(detour.way, fix);
  const isThere = hasReached({ to, way }, fix, before.motion);
  // The way to a route's start often runs along the route itself, which is not yet being ridden.
  const isHeld = before.waiting.some((next) => 'atM' in next);
  const route =
    before.route && !isHeld ? routeDuring(before.route, { to, way }, fix, isThere) : before.route;
  const journey = { ...before, route };

  if (isThere || ((isWayBack(to) || isBypass(to)) && route && isOnLine(route.state))) {
    // Tarmac is an escape, so it does not lead straight back.
    return route || journey.waiting.length > 0
      ? {
          journey: afterDetour(journey, to.purpose !== 'tarmac'),
          events: [{ kind: 'detour-done', to }],
        }
      : { journey: { ...journey, arrived: true }, events: [{ kind: 'arrived' }] };
  }
  const awayM = distanceM(fix, to);
  if (way?.state.status === 'arrived') {
    const hasMoved = routedTo && hasOutrun(to, routedTo);
    return {
      journey: { ...journey, detour: hasMoved ? { to } : { to, routedTo, shortfallM: awayM } },
      events: [],
    };
  }
  const hasRiddenOff = awayM > (detour.shortfallM ?? Infinity) + RIDDEN_OFF_M;
  return { journey: { ...journey, detour: hasRiddenOff ? { to } : { ...detour, way } }, events };
}

function advanceRoute(journey: Journey, fix: Fix): JourneyStep {
  const [route, events] = step(journey.route, fix);
  return { journey: { ...journey, route, arrived: route?.state.status === 'arrived' }, events };
}

/** A journey and a fix give a new journey, and what the rider should be told. */
export function advance(before: Journey, fix: Fix): JourneyStep {
  if (before.arrived || !isUsable(fix)) return { journey: before, events: [] };
  const motion = trackMotion(before.motion, fix);
  const moved = { ...before, fix, motion, blocks: trackBlocks(before.blocks, fix) };
  const next = moved.detour ? advanceDetour(moved, moved.detour, fix) : advanceRoute(moved, fix);
  const { route } = next.journey;
  const skip = route?.state.skip;
  if (!skip || skip.told) return next;
  const state = { ...route.state, skip: { ...skip, told: true } };
  return {
    journey: { ...next.journey, route: { ...route, state } },
    events: [...next.events, { kind: 'skipped', lengthM: skip.toM - skip.fromM }],
  };
}
