import { distanceM, type LatLon } from '../geo/point';
import { secondsBetween } from '../time';

const TOP_SPEED_MPS = 55;
const ACCELERATION_MPS2 = 5;
// A GPS that froze in a tunnel catches up by this much at once.
const CATCH_UP_M = 150;
// After this long unseen, a rider's last speed says nothing of where they are.
const LONGEST_RECKONING_S = 60;
// One step in a direction proves no more than this many metres of it would.
const TELLING_STEP_M = 75;

/** In the manner of negative log likelihoods, and fitted to simulated noisy rides. */
export const COST = {
  clearLead: 1,
  laterPass: 1.5,
  abruptMove: 2.5,
  straySighting: 3,
  uTurn: 5,
  farFetched: 8,
  leap: 3,
  perMetreLost: 1 / 15,
  perMetreWrongWay: 1 / 70,
};

export interface TimedPoint extends LatLon {
  /** Epoch milliseconds. */
  t: number;
}

/** One reading of a sighting, and how unlikely it is. */
export interface PossiblePlace {
  atM: number;
  /** 1 along the line, -1 against it. */
  direction: number;
  cost: number;
  seen: TimedPoint;
}

/** A candidate, with the likeliest ride that leads to it. */
export interface Guess extends PossiblePlace {
  speedMps: number;
  /** How far the rider has slipped back against their direction. */
  lostM: number;
}

/** How good the GPS has lately been. */
export interface Noise {
  /** The mean distance of sightings from the line. */
  scatterM: number;
  /** The mean change in that distance from one sighting to the next. */
  jitterM: number;
}

type Move = Pick<Guess, 'atM' | 'speedMps' | 'cost'>;

const reachM = (seconds: number): number => CATCH_UP_M + TOP_SPEED_MPS * seconds;

export const canReach = (a: TimedPoint, b: TimedPoint): boolean =>
  distanceM(a, b) <= reachM(secondsBetween(a, b));

/** The rider kept about their speed, so jitter can be smoothed out (an alpha-beta filter). */
function steadyMove(from: Guess, to: PossiblePlace, seconds: number, noise: Noise): Move {
  const speedMps = to.direction === from.direction ? from.speedMps : 0;
  const missM = to.atM - from.atM - to.direction * speedMps * seconds;
  const spreadM = 20 + 4 * noise.scatterM + 1.5 * seconds * Math.sqrt(seconds);
  const trust = 1 - Math.exp((-3 * seconds) / noise.jitterM);
  const gainedMps = ((trust ** 2 / (2 - trust)) * missM * to.direction) / seconds;
  return {
    atM: to.atM - (1 - trust) * missM,
    speedMps: Math.max(0, speedMps + gainedMps),
    cost: seconds > LONGEST_RECKONING_S ? Infinity : (missM / spreadM) ** 2,
  };
}

/** The rider stopped, set off or was out of sight, and only the ground between sightings counts. */
function abruptMove(from: Guess, { atM }: PossiblePlace, seconds: number, movedM: number): Move {
  const unexplainedM = Math.max(0, Math.abs(atM - from.atM) - movedM - 10);
  // Between sightings that lie far apart a road has room to wind, though not over a lunch break.
  const bendsM = seconds > LONGEST_RECKONING_S ? 0 : Math.min(movedM, 10) * seconds;
  const windingM = Math.min(Math.max(10, movedM * 0.75 - 20) + bendsM, 10 * seconds ** 2);
  const cost = COST.abruptMove + COST.leap * Math.log1p(unexplainedM / windingM);
  return {
    atM,
    speedMps: Math.min(movedM / seconds, from.speedMps + ACCELERATION_MPS2 * seconds),
    cost,
  };
}

/** Lost ground that noise could explain is refunded once regained, so jitter adds up to nothing. */
function afterMove(from: Guess, to: PossiblePlace, move: Move, noise: Noise): Guess {
  const { direction, seen } = to;
  const turned = direction !== from.direction;
  const gainedM = (move.atM - from.atM) * direction - (turned ? 0 : from.lostM);
  const lostM = Math.max(0, -gainedM);
  const directionCost =
    COST.perMetreLost * Math.min(TELLING_STEP_M, lostM - from.lostM) +
    (turned ? COST.uTurn : 0) +
    (direction < 0 && gainedM > 0 ? COST.perMetreWrongWay * Math.min(TELLING_STEP_M, gainedM) : 0);
  return {
    atM: move.atM,
    direction,
    cost: from.cost + to.cost + move.cost + directionCost,
    seen,
    speedMps: move.speedMps,
    lostM: Math.min(10 * noise.scatterM, lostM),
  };
}

/** What each candidate becomes as a sequel to one guess. `travelling` runs from 0 for parked to 1. */
export function sequelsOf(
  from: Guess,
  candidates: PossiblePlace[],
  noise: Noise,
  travelling: number,
): Guess[] {
  const [{ seen }] = candidates;
  const seconds = Math.max(1, secondsBetween(from.seen, seen));
  const movedM = travelling * Math.min(distanceM(from.seen, seen), reachM(seconds));
  return candidates.map((to) => {
    const steady = steadyMove(from, to, seconds, noise);
    const abrupt = abruptMove(from, to, seconds, movedM);
    return afterMove(from, to, steady.cost < abrupt.cost ? steady : abrupt, noise);
  });
}
