import { isPassing } from '../api/errors';
import type { Leg } from '../api/routing';
import { distanceM, type LatLon } from '../geo/point';
import { ROLL_ON_M } from './blocks';
import type { Course } from './course';
import {
  hasOutrun,
  isBypass,
  isWayBack,
  servesSameEnd,
  type Bypass,
  type Destination,
  type Person,
  type RoutePlace,
} from './destination';
import { afterDetour, beginFollowing, NEW_JOURNEY, RIDDEN_OFF_M, type Journey } from './journey';
import { BACK_ON_LINE_M, resumeAt, suspended, type Following } from './navigator';
import { oppositePasses } from './ownPass';
import { ON_LINE_M } from './placement';
import { bypassTo, forwardJoin, joinPlace, wayBackAt } from './wayBack';

const MOST_JOINS_TRIED = 3;
const FURTHER_TRIES_M = [5000, 15_000];

/** Every place that the rider is still to be led to, the present one last. */
export const destinationsOf = ({ waiting, detour, arrived }: Journey): Destination[] =>
  detour && !arrived ? [...waiting, detour.to] : [];

/** The nearest tarmac and the way back depend on where the rider is, so they are not kept. */
const canWait = (to: Destination): boolean => to.purpose !== 'tarmac' && !isWayBack(to);

/** A stop interrupts the detour in hand. Making for the route gives up all others. */
export function beginDetour(journey: Journey | undefined, to: Destination): Journey {
  if (!journey || journey.arrived) return { ...NEW_JOURNEY, detour: { to } };
  const { route } = journey;
  if (route && 'atM' in to) {
    const state = suspended(route.state);
    return { ...journey, route: { ...route, state }, detour: { to }, waiting: [] };
  }
  const waiting = destinationsOf(journey).filter(
    (earlier) => canWait(earlier) && !servesSameEnd(earlier, to),
  );
  return { ...journey, detour: { to }, waiting };
}

/** Whether there is anything to go on with after the present detour. */
export const hasSequel = ({ route, waiting, detour, arrived }: Journey): boolean =>
  !!detour && !arrived && (!!route || waiting.length > 0);

/** To give up a way round while still at the block is to say that it is none. */
export function cancelDetour(journey: Journey): Journey {
  if (!hasSequel(journey)) return journey;
  const isWayRound = journey.detour?.to.purpose === 'way-round';
  const blocks = journey.blocks.filter(({ isAtHand }) => !(isAtHand && isWayRound));
  return afterDetour({ ...journey, blocks }, false);
}

/** The route begins afresh once the rider is there. */
export function headForStart(journey: Journey): Journey {
  if (!journey.route) return journey;
  const { course } = journey.route;
  return beginDetour(
    journey.arrived ? { ...NEW_JOURNEY, route: beginFollowing(course) } : journey,
    { ...course.finder.pointAt(0), atM: 0, name: 'the start', purpose: 'start' },
  );
}

export function headForRoute(journey: Journey, from: LatLon): Journey {
  const { route, arrived } = journey;
  if (!route || arrived) return journey;
  return beginDetour(journey, wayBackAt(route.course, joinPlace(route, from).atM, 'way-back'));
}

/** Takes back the latest skip, and leads to where it began. */
export function headForSkipped(journey: Journey): Journey {
  const { route, arrived } = journey;
  if (!route?.state.skip || arrived) return journey;
  const atM = route.state.skip.fromM;
  return beginDetour(
    { ...journey, route: { ...route, state: { ...route.state, progressM: atM, skip: undefined } } },
    { ...route.course.finder.pointAt(atM), atM, name: 'the skipped part', purpose: 'skipped' },
  );
}

/** The old way is followed until a new one is found. */
export function movePerson(journey: Journey, person: Person): Journey {
  const moved = (to: Destination): Destination => (servesSameEnd(to, person) ? person : to);
  const { detour, waiting } = journey;
  return {
    ...journey,
    detour: detour && { ...detour, to: moved(detour.to) },
    waiting: waiting.map(moved),
  };
}

/** Gives nothing if the journey had no other end. */
export function dropPerson(journey: Journey, person: Person): Journey | undefined {
  if (journey.detour && servesSameEnd(journey.detour.to, person))
    return hasSequel(journey) ? afterDetour(journey, true) : undefined;
  return { ...journey, waiting: journey.waiting.filter((to) => !servesSameEnd(to, person)) };
}

/** Whether the detour should be routed afresh from where the rider is. */
export function needsWay({ detour, arrived, fix }: Journey): boolean {
  if (!detour || arrived) return false;
  const { to, way, routedTo, shortfallM } = detour;
  if (routedTo && hasOutrun(to, routedTo, fix)) return true;
  return way ? hasLeft(way, fix) : shortfallM === undefined;
}

/** Whether the rider has left a way that began where they stood. */
export function hasLeft(
  { state: { status, origin } }: Following,
  fix: LatLon | undefined,
): boolean {
  if (status !== 'approaching') return status !== 'on-route';
  return !!origin && !!fix && distanceM(origin, fix) > RIDDEN_OFF_M;
}

/** Where a bypass may end, in order: one place can be cut off, or lie up a dead end. */
function bypassEnds(course: Course, to: Bypass): Bypass[] {
  const { finder } = course;
  const waysHomeM = oppositePasses(finder, to.beyondM - 2 * ROLL_ON_M).map(({ atM }) => atM);
  const furtherM = [...FURTHER_TRIES_M.map((byM) => to.atM + byM), ...waysHomeM]
    .filter((atM) => atM > to.beyondM - ROLL_ON_M && atM < finder.lengthM)
    .sort((a, b) => a - b);
  return [...new Set([to.atM, ...furtherM, finder.lengthM])].map((atM) =>
    bypassTo(course, to, atM),
  );
}

async function firstReached<End extends LatLon>(
  [to, ...others]: End[],
  legTo: (to: LatLon) => Promise<Leg>,
): Promise<{ to: End; leg: Leg }> {
  try {
    return { to, leg: await legTo(to) };
  } catch (error) {
    if (others.length === 0 || isPassing(error)) throw error;
    return firstReached(others, legTo);
  }
}

/** Routes a detour with `legTo`. A way back is aimed anew, to meet the route going its way. */
export async function findWay(
  { route }: Journey,
  destination: Destination,
  from: LatLon,
  legTo: (to: LatLon) => Promise<Leg>,
): Promise<{ to: Destination; leg: Leg }> {
  if (!route || !(isWayBack(destination) || isBypass(destination)))
    return { to: destination, leg: await legTo(destination) };
  const { course } = route;
  const ends = isBypass(destination)
    ? bypassEnds(course, destination)
    : [wayBackAt(course, joinPlace(route, from, destination.purpose).atM, destination.purpose)];
  let { to, leg } = await firstReached<RoutePlace | Bypass>(ends, legTo);
  for (let tried = 1; tried < MOST_JOINS_TRIED; tried++) {
    const onward = forwardJoin(route, to, leg.geometry);
    const onwardLeg = onward && (await legTo(onward).catch(() => undefined));
    if (!onward || !onwardLeg) break;
    [to, leg] = [onward, onwardLeg];
  }
  return { to, leg };
}

/**
 * A way round may pass close by, beside the blocked road or beyond the block. A rider who was placed
 * there would be guided on into the block.
 */
function setOut({ blocks, fix }: Journey, course: Course, askedFrom?: LatLon): Following {
  const way = beginFollowing(course);
  if (
    blocks.length > 0 &&
    askedFrom &&
    distanceM(askedFrom, course.finder.pointAt(0)) > BACK_ON_LINE_M
  )
    return { course, state: { ...way.state, joinsAtStart: true } };
  if (!fix || !blocks.some(({ isAtHand }) => isAtHand)) return way;
  const state = resumeAt(way.state, 0, fix);
  return {
    course,
    state: distanceM(fix, course.finder.pointAt(0)) > ON_LINE_M ? suspended(state) : state,
  };
}

/** Gives the detour its way, which was found to `to`. A person may have moved on since. */
export function withWay(
  journey: Journey,
  to: Destination,
  way: Course,
  askedFrom: LatLon | undefined = journey.fix,
): Journey {
  const latest = journey.detour && 'id' in to ? journey.detour.to : to;
  const routedTo = { lat: to.lat, lon: to.lon };
  return { ...journey, detour: { to: latest, routedTo, way: setOut(journey, way, askedFrom) } };
}
