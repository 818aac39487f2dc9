import type { Fix } from '../geo/fix';
import { distanceM, type LatLon } from '../geo/point';
import type { Course } from './course';
import { AT_REST, trackMotion, type Motion } from './motion';
import {
  isOnLine,
  isUsable,
  navigate,
  NAVIGATOR_START,
  type NavigatorEvent,
  type NavigatorState,
} from './navigator';
import { ON_LINE_M, START_ZONE_M } from './placement';

export const REACHED_M = 30;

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
  /** The way has been ridden to its end, and the destination lies beyond it. */
  pastLastWay?: boolean;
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

/** The line that the rider is being guided along now. */
export const leadingLine = ({ route, detour }: Journey): Following | undefined =>
  detour ? detour.way : route;

/** Whether a detour should be routed afresh from where the rider is. */
export function needsWay({ way, pastLastWay }: Detour): boolean {
  if (!way) return !pastLastWay;
  const { status, origin, fix } = way.state;
  if (status !== 'approaching') return status !== 'on-route';
  return !!origin && !!fix && distanceM(origin, fix) > START_ZONE_M;
}

function step(line: Following | undefined, fix: Fix): [Following | undefined, NavigatorEvent[]] {
  if (!line) return [undefined, []];
  const { state, events } = navigate(line.course, line.state, fix);
  return [{ ...line, state }, events];
}

/** The route keeps its place in silence, though not on the way to its start, and cannot finish. */
function waitingRoute({ route, detour }: Journey, fix: Fix): Following | undefined {
  if (detour?.to.purpose === 'start') return route;
  const [moved] = step(route, fix);
  return moved?.state.status === 'arrived' ? route : moved;
}

function advanceDetour(journey: Journey, detour: Detour, fix: Fix): JourneyStep {
  const { to } = detour;
  const route = waitingRoute(journey, fix);
  const [way, events] = step(detour.way, fix);
  const wayEnded = way?.state.status === 'arrived';
  const isBack = to.purpose === 'way-back' && !!route && isOnLine(route.state);

  if (isBack || distanceM(fix, to) <= REACHED_M + (wayEnded ? ON_LINE_M : 0)) {
    return route
      ? { journey: { ...journey, route, detour: undefined }, events: [{ kind: 'detour-done', to }] }
      : { journey: { ...journey, arrived: true }, events: [{ kind: 'arrived' }] };
  }
  return wayEnded
    ? { journey: { ...journey, route, detour: { to, pastLastWay: true } }, events: [] }
    : { journey: { ...journey, route, detour: { ...detour, way } }, events };
}

export function advance(before: Journey, fix: Fix): JourneyStep {
  if (before.arrived || !isUsable(fix)) return { journey: before, events: [] };
  const journey = { ...before, fix, motion: trackMotion(before.motion, fix) };
  if (journey.detour) return advanceDetour(journey, journey.detour, fix);
  const [route, events] = step(journey.route, fix);
  return { journey: { ...journey, route, arrived: route?.state.status === 'arrived' }, events };
}
