import type { Fix } from '../geo/fix';
import { distanceM, type LatLon } from '../geo/point';
import type { Course } from './course';
import { AT_REST, trackMotion, type Motion } from './motion';
import {
  isOnLine,
  isUsable,
  navigate,
  NAVIGATOR_START,
  withCallsForgotten,
  type NavigatorEvent,
  type NavigatorState,
} from './navigator';
import { ON_LINE_M } from './placement';

export const REACHED_M = 30;
const RIDDEN_OFF_M = 150;

export interface Following {
  course: Course;
  state: NavigatorState;
}

export interface Destination extends LatLon {
  name: string;
  purpose: 'start' | 'way-back' | 'fuel' | 'tarmac' | 'place';
}

export interface Detour {
  to: Destination;
  /** Without one, the rider is given a bearing and a distance. */
  way?: Following;
  /** Once the way has been ridden to its end: how far beyond it the destination lies. */
  shortfallM?: number;
}

/** A route, a detour, or a detour that has the rider's attention while the route waits. */
export interface Journey {
  route?: Following;
  detour?: Detour;
  fix?: Fix;
  motion: Motion;
  arrived: boolean;
}

export type JourneyEvent = NavigatorEvent | { kind: 'detour-done'; to: Destination };

interface JourneyStep {
  journey: Journey;
  events: JourneyEvent[];
}

export const NEW_JOURNEY: Journey = { motion: AT_REST, arrived: false };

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

/** Whether a detour should be routed afresh from where the rider is. */
export function needsWay({ way, shortfallM }: Detour): boolean {
  if (!way) return shortfallM === undefined;
  const { status, origin, fix } = way.state;
  if (status !== 'approaching') return status !== 'on-route';
  return !!origin && !!fix && distanceM(origin, fix) > RIDDEN_OFF_M;
}

function step(line: Following | undefined, fix: Fix): [Following | undefined, NavigatorEvent[]] {
  if (!line) return [undefined, []];
  const { state, events } = navigate(line.course, line.state, fix);
  return [{ ...line, state }, events];
}

/** During a detour the route keeps its place, but makes no calls and cannot finish. */
function stepInSilence(route: Following | undefined, fix: Fix): Following | undefined {
  const [moved] = step(route, fix);
  if (!moved || moved.state.status === 'arrived') return route;
  return { ...moved, state: withCallsForgotten(moved.state) };
}

function advanceDetour(journey: Journey, detour: Detour, fix: Fix): JourneyStep {
  const { to } = detour;
  const [way, events] = step(detour.way, fix);
  const wayEnded = way?.state.status === 'arrived';
  const awayM = distanceM(fix, to);
  const isThere = awayM <= (wayEnded ? ON_LINE_M : REACHED_M);
  // The way to a route's start often runs along the route itself, which is not yet being ridden.
  const route =
    to.purpose === 'start' && !isThere ? journey.route : stepInSilence(journey.route, fix);
  const isDone = to.purpose === 'way-back' ? !!route && isOnLine(route.state) : isThere;

  if (isDone) {
    return route
      ? { journey: { ...journey, route, detour: undefined }, events: [{ kind: 'detour-done', to }] }
      : { journey: { ...journey, arrived: true }, events: [{ kind: 'arrived' }] };
  }
  if (wayEnded)
    return { journey: { ...journey, route, detour: { to, shortfallM: awayM } }, events: [] };
  const hasRiddenOff = awayM > (detour.shortfallM ?? Infinity) + RIDDEN_OFF_M;
  return {
    journey: { ...journey, route, detour: hasRiddenOff ? { to } : { ...detour, way } },
    events,
  };
}

export function advance(before: Journey, fix: Fix): JourneyStep {
  if (before.arrived || !isUsable(fix)) return { journey: before, events: [] };
  const journey = { ...before, fix, motion: trackMotion(before.motion, fix) };
  if (journey.detour) return advanceDetour(journey, journey.detour, fix);
  const [route, events] = step(journey.route, fix);
  return { journey: { ...journey, route, arrived: route?.state.status === 'arrived' }, events };
}
