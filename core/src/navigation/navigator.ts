import type { Fix } from '../geo/fix';
import { distanceM, projectOnSegment, toLinePoint, type LatLon } from '../geo/point';
import { secondsBetween } from '../time';
import { dueCalls, type Call, type Called } from './calls';
import type { Course } from './course';
import { canReach } from './guess';
import { AT_REST, isMoving, trackMotion, type Motion } from './motion';
import { isSameStretch, ownPasses } from './ownPass';
import {
  isLoop,
  locate,
  ON_LINE_M,
  placedAt,
  placeOf,
  RIVAL_REACH_M,
  START_ZONE_M,
  UNPLACED,
  type Placement,
} from './placement';
import {
  intendedM,
  leftAtOf,
  LONG_SKIP_M,
  otherPassProofM,
  skipInForce,
  skipTo,
  type Progress,
} from './skips';
import { PLANNED_PACE, trackPace, type Pace } from './timetable';

// Leaving takes 50 m and coming back takes 30, each for several fixes, so that nothing flaps.
export const BACK_ON_LINE_M = 30;
const CONVINCING_FIXES = 3;
const PARKED_FIXES = 8;
const WRONG_WAY_M = 120;
const ARRIVAL_M = 30;
const AT_TURN_M = 5;
const STOPPED_MPS = 0.5;
// Progress that outruns the rider's own movement by this much was a leap, and was not ridden.
const LEAP_M = 150;
// After this long with no fix, the rider may have ridden any part of the line.
const LONG_UNSEEN_S = 60;

export type NavigatorEvent =
  Call | { kind: 'off-route' | 'back-on-route' | 'wrong-way' | 'arrived' };

/** Plain JSON, so that it can be stored and a ride taken up again on the right pass. */
export interface NavigatorState extends Progress {
  /** `approaching` lasts until the rider first reaches the line. */
  status: 'approaching' | 'on-route' | 'wrong-way' | 'off-route' | 'arrived';
  /** The last fix that was good enough to use. */
  fix?: Fix;
  motion: Motion;
  placement: Placement;
  called: Called;
  /** Fixes in a row that lay off the line. */
  strayFixes: number;
  /** A return to the line that has yet to convince. */
  rejoining?: { placement: Placement; fromM: number; fixes: number };
  /** Ground lately lost by riding against the line. */
  backwardM: number;
  riddenM: number;
  joinedAtM: number;
  pace: Pace;
  origin?: LatLon;
  /** Passing close to a later part of the line is not reaching it. */
  joinsAtStart?: boolean;
}

/** A course, and a rider's place on it. */
export interface Following {
  course: Course;
  state: NavigatorState;
}

interface NavigatorStep {
  state: NavigatorState;
  events: NavigatorEvent[];
}

export const NAVIGATOR_START: NavigatorState = {
  status: 'approaching',
  progressM: 0,
  motion: AT_REST,
  placement: UNPLACED,
  called: {},
  strayFixes: 0,
  backwardM: 0,
  riddenM: 0,
  joinedAtM: 0,
  pace: PLANNED_PACE,
};

/** A fix that is vaguer than the off-route limit can prove nothing. */
export const isUsable = (fix: Fix): boolean => fix.accuracyM <= ON_LINE_M;

export const isOnLine = ({ status }: NavigatorState): boolean =>
  status !== 'approaching' && status !== 'off-route';

/** For a rider who may not have heard, or may not remember, what was called. */
export const withCallsForgotten = (state: NavigatorState): NavigatorState => ({
  ...state,
  called: {},
});

/** A latecomer's first fixes may have been put on the wrong pass. */
const hasOwnPass = ({ status, riddenM, joinedAtM }: NavigatorState): boolean =>
  status !== 'approaching' && (riddenM >= LEAP_M || joinedAtM <= START_ZONE_M);

const outrunsRider = (stepM: number, last: Fix, fix: Fix): boolean =>
  Math.abs(stepM) > LEAP_M + (canReach(last, fix) ? 2 * distanceM(last, fix) : 0);

/** Holds the rider's place while they are led elsewhere. */
export const suspended = (state: NavigatorState): NavigatorState =>
  state.status === 'approaching'
    ? state
    : { ...state, status: 'off-route', rejoining: undefined, called: {} };

/** Takes the line up at a known place. */
export const resumeAt = (state: NavigatorState, atM: number, fix: Fix): NavigatorState => ({
  ...state,
  status: 'on-route',
  placement: placedAt(atM, fix),
  progressM: atM,
  fix,
  // What lies ahead is called afresh, but not the hill that the rider is still on.
  called: Object.fromEntries(Object.entries(state.called).filter(([, signM]) => signM <= atM)),
  joinedAtM: state.status === 'approaching' ? atM : state.joinedAtM,
  skip: (hasOwnPass(state) && skipTo(state, atM)) || skipInForce(state, atM),
  rejoining: undefined,
  strayFixes: 0,
  backwardM: 0,
  turnedBackAtM: undefined,
});

function approach({ finder }: Course, state: NavigatorState, fix: Fix): NavigatorState {
  if (state.joinsAtStart)
    return distanceM(fix, finder.pointAt(0)) <= BACK_ON_LINE_M ? resumeAt(state, 0, fix) : state;
  const placement = locate(finder, state.placement, fix);
  const atM = placeOf(placement);
  if (atM === undefined || placement.offsetM === undefined) return state;
  return { ...resumeAt(state, atM, fix), placement };
}

function rejoin({ finder }: Course, state: NavigatorState, fix: Fix): NavigatorState {
  const own = hasOwnPass(state) ? ownPasses(finder, leftAtOf(state), fix) : undefined;
  const isOtherPass = own?.length === 0;
  const before = state.rejoining?.placement ?? state.placement;
  const placement = locate(finder, before, fix, isOtherPass ? undefined : own);
  const atM = placeOf(placement);
  if (atM === undefined || (placement.offsetM ?? Infinity) > BACK_ON_LINE_M) {
    return { ...state, rejoining: undefined };
  }
  const isUnbroken = !outrunsRider(atM - (placeOf(before) ?? atM), state.fix ?? fix, fix);
  const { fromM, fixes } = (isUnbroken && state.rejoining) || { fromM: atM, fixes: 0 };
  // A rider who only cuts across some other part of the route has not rejoined it.
  const isFollowing =
    Math.abs(atM - fromM) >= BACK_ON_LINE_M || Math.abs(atM - state.progressM) <= LEAP_M;
  const isConvincing = isOtherPass
    ? atM > state.progressM && atM - fromM >= otherPassProofM(finder, state, fix)
    : fixes + 1 >= (isFollowing ? CONVINCING_FIXES : PARKED_FIXES);
  return isConvincing && placement.strays === 0
    ? { ...resumeAt(state, atM, fix), placement }
    : { ...state, rejoining: { placement, fromM, fixes: fixes + 1 } };
}

function follow({ finder, timetable }: Course, state: NavigatorState, fix: Fix): NavigatorState {
  const last = state.fix ?? fix;
  const wasUnseen = secondsBetween(last, fix) > LONG_UNSEEN_S && distanceM(last, fix) > LEAP_M;
  // Another pass may fit a few fixes better, as round a roundabout, so it is not even considered.
  const nearby = finder.near(fix, RIVAL_REACH_M);
  const own = nearby.filter((pass) => isSameStretch(finder, state.progressM, pass));
  const isFree = !hasOwnPass(state) || (wasUnseen && own.length === 0);
  const placement = locate(finder, state.placement, fix, isFree ? nearby : own);
  const atM = placeOf(placement);
  if (atM === undefined || placement.offsetM === undefined) {
    const strayFixes = state.strayFixes + 1;
    const status = strayFixes < CONVINCING_FIXES ? state.status : 'off-route';
    return { ...state, strayFixes, status };
  }
  const stepM = atM - state.progressM;
  const isLeap = outrunsRider(stepM, last, fix);
  // No single fix, however wild, is enough to call the wrong way.
  const lostM = Math.min(-stepM, WRONG_WAY_M / CONVINCING_FIXES);
  const startsAfresh = isLeap || atM < BACK_ON_LINE_M;
  const backwardM = startsAfresh ? 0 : Math.min(WRONG_WAY_M, Math.max(0, state.backwardM + lostM));
  const isWrongWay = backwardM >= (state.status === 'wrong-way' ? WRONG_WAY_M / 2 : WRONG_WAY_M);
  const turnedM = isWrongWay ? intendedM(finder, state, atM) : undefined;
  if (turnedM !== undefined) return resumeAt(state, turnedM, fix);
  return {
    ...state,
    status: isWrongWay ? 'wrong-way' : 'on-route',
    placement,
    progressM: atM,
    called: isWrongWay || (isLeap && stepM < 0) ? {} : state.called,
    strayFixes: 0,
    backwardM,
    turnedBackAtM: backwardM > 0 ? (state.turnedBackAtM ?? state.progressM) : undefined,
    skip: skipInForce(state, atM),
    joinedAtM: isLeap && state.riddenM < LEAP_M ? atM : state.joinedAtM,
    riddenM: Math.max(0, state.riddenM + (isLeap ? 0 : stepM)),
    pace:
      isLeap || isWrongWay || !isMoving(state.motion)
        ? state.pace
        : trackPace(timetable, state.pace, state.progressM, atM, fix.t - last.t),
  };
}

/** A rider may also pull up a little short, come by another road, or ride past between fixes. */
function isAtFinish({ finder, signs }: Course, state: NavigatorState, fix: Fix): boolean {
  const { status, strayFixes, placement, fix: last = fix } = state;
  const leftM = finder.lengthM - state.progressM;
  const hasStopped = placement.guesses[0]?.speedMps < STOPPED_MPS;
  // A turn in the last few metres is still to be shown.
  const rollingM = Math.min(ARRIVAL_M, finder.lengthM - (signs.turn.at(-1)?.atM ?? 0) + AT_TURN_M);
  if (strayFixes === 0)
    return status === 'on-route' && leftM <= (hasStopped ? ON_LINE_M : rollingM);
  const finish = finder.pointAt(finder.lengthM);
  const hasPassed =
    (status === 'off-route' || leftM <= LEAP_M + distanceM(last, fix)) &&
    canReach(last, fix) &&
    projectOnSegment(finish, toLinePoint(last), toLinePoint(fix)).offsetM <= ARRIVAL_M;
  if (!hasPassed) return false;
  // A route may come close to its finish in mid-ride, where a wrong turn must not end it.
  return (
    leftM < LONG_SKIP_M || distanceM(finder.pointAt(state.progressM), finish) > LONG_SKIP_M / 2
  );
}

/** Being at the finish is not enough to arrive: on a loop, that is also where the day begins. */
function settleFinish(course: Course, state: NavigatorState, fix: Fix): NavigatorState {
  if (!isAtFinish(course, state, fix)) return state;
  const { finder } = course;
  const { lengthM } = finder;
  const neededM = Math.max((lengthM - state.joinedAtM) / 3, Math.min(lengthM / 10, 5000));
  const cameFromElsewhere =
    !isLoop(finder) &&
    lengthM - state.joinedAtM > LEAP_M &&
    distanceM(state.origin ?? fix, finder.pointAt(lengthM)) > START_ZONE_M;
  if (state.riddenM >= neededM || cameFromElsewhere) {
    return { ...state, status: 'arrived', progressM: lengthM };
  }
  return isLoop(finder) ? { ...resumeAt(state, 0, fix), riddenM: 0, joinedAtM: 0 } : state;
}

function statusEvents(
  { warnings }: Course,
  from: NavigatorState['status'],
  to: NavigatorState['status'],
): NavigatorEvent[] {
  if (to === from || to === 'approaching') return [];
  if (to === 'arrived') return [{ kind: to }];
  if (!warnings.warnOffRoute || from === 'approaching') return [];
  return [{ kind: to === 'on-route' ? 'back-on-route' : to }];
}

const STEP_BY_STATUS = {
  approaching: approach,
  'on-route': follow,
  'wrong-way': follow,
  'off-route': rejoin,
  arrived: (_course: Course, state: NavigatorState) => state,
};

/** A state and a fix give a new state, and what the rider should be told. */
export function navigate(course: Course, before: NavigatorState, fix: Fix): NavigatorStep {
  if (!isUsable(fix)) return { state: before, events: [] };

  const state: NavigatorState = {
    ...settleFinish(course, STEP_BY_STATUS[before.status](course, before, fix), fix),
    fix,
    motion: trackMotion(before.motion, fix),
    origin: before.origin ?? fix,
  };
  const events = statusEvents(course, before.status, state.status);
  if (state.status === 'on-route' && state.strayFixes === 0) {
    const due = dueCalls(course, state.called, state.progressM, state.motion.speedKmh);
    state.called = due.called;
    events.push(...due.calls);
  }
  return { state, events };
}
