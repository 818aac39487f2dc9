import { distanceM, interpolate, toLatLon, toLinePoint, type LatLon } from '../geo/point';
import { SECOND_MS } from '../time';
import type { Pass, PassFinder } from './passes';

export const ON_LINE_M = 50;
/** Within this of a loop's first point, a rider who has not set off is at its start. */
export const START_ZONE_M = 150;

const TOP_SPEED_MPS = 55;
const MAX_GUESSES = 12;
const WAKE_S = 20;
const SCATTER_M = { first: 3.5, least: 1, most: 5.5, memory: 60 };

// Costs are in the manner of negative log likelihoods, and were fitted to simulated noisy rides.
const COST = {
  laterPass: 1.5,
  straySighting: 3,
  uTurn: 5,
  leap: 3,
  perMetreReversing: 1 / 15,
  perMetreWrongWay: 1 / 60,
};

export interface Sighting extends LatLon {
  /** Epoch milliseconds. */
  t: number;
}

interface Guess {
  atM: number;
  /** 1 along the line, -1 against it. */
  direction: number;
  cost: number;
  /** The last sighting that this guess explains. */
  seen: Sighting;
}

/** Where on a line a rider is, and the rival explanations still in the running. Plain JSON. */
export interface Placement {
  /** Likeliest first. Empty until the rider has been seen on the line. */
  guesses: Guess[];
  /** The mean of the latest positions. Travel leaves it behind, and GPS jitter does not. */
  wake?: LatLon;
  /** The mean distance of sightings from the line, as a measure of how good the GPS is. */
  scatterM: number;
  /** How far from the line the last sighting was; absent beyond `ON_LINE_M`. */
  offsetM?: number;
}

export const UNPLACED: Placement = { guesses: [], scatterM: SCATTER_M.first };

/** A rider who is known to be at this place. */
export const placedAt = (atM: number, seen: Sighting): Placement => ({
  ...UNPLACED,
  guesses: [{ atM, direction: 1, cost: 0, seen }],
});

/** How far along the line the rider is, or was when last seen on it. */
export const placeOf = ({ guesses }: Placement): number | undefined => guesses[0]?.atM;

export const isLoop = ({ line }: PassFinder): boolean =>
  distanceM(toLatLon(line[0]), toLatLon(line[line.length - 1])) <= START_ZONE_M;

const secondsBetween = (a: Sighting, b: Sighting): number => Math.abs(b.t - a.t) / SECOND_MS;

/** How unlikely one guess is to follow another. `travelling` runs from 0 for parked to 1. */
function stepCost(from: Guess, to: Guess, travelling: number): number {
  const seconds = Math.max(1, secondsBetween(from.seen, to.seen));
  const directM = Math.min(distanceM(from.seen, to.seen), seconds * TOP_SPEED_MPS);
  const movedM = Math.min(75, directM * travelling);
  const unexplainedM = Math.max(0, Math.abs(to.atM - from.atM) - directM - 10);
  // Between sightings that lie far apart a road has room to wind, though not over a lunch break.
  const windingM = 30 + directM * 0.75 + (seconds > 60 ? 0 : Math.min(movedM, 10) * seconds);
  const reversingM = Math.min(75, Math.max(0, (from.atM - to.atM) * to.direction));
  return (
    COST.leap * Math.log1p(unexplainedM / windingM) +
    COST.perMetreReversing * reversingM * Math.max(0.15, travelling) +
    (to.direction === from.direction ? 0 : COST.uTurn) +
    (to.direction > 0 ? 0 : COST.perMetreWrongWay * movedM)
  );
}

/** A loop's finish lies beside its start, and must not tempt a rider who has yet to set off. */
function withoutFinish(finder: PassFinder, passes: Pass[], lastM: number, seen: LatLon): Pass[] {
  const reachM = Math.min(2 * START_ZONE_M, finder.lengthM / 3);
  const zoneM = isLoop(finder) ? START_ZONE_M : ON_LINE_M;
  if (lastM > reachM || distanceM(seen, finder.pointAt(0)) > zoneM) return passes;
  const early = passes.filter(({ atM }) => atM <= lastM + reachM);
  if (early.length > 0) return early;
  return passes.map((pass) =>
    finder.lengthM - pass.atM > reachM ? pass : { ...pass, atM: lastM },
  );
}

/**
 * Takes in one more sighting, a second or an hour after the last. Nearness alone cannot tell the
 * passes of a line apart, so each is scored by the whole ride that would lead to it (Viterbi).
 */
export function locate(finder: PassFinder, before: Placement, sighting: Sighting): Placement {
  const seen = { lat: sighting.lat, lon: sighting.lon, t: sighting.t };
  const nearby = finder.near(seen, ON_LINE_M);
  if (nearby.length === 0) return { ...before, offsetM: undefined };

  const { wake = seen, guesses: earlier, scatterM } = before;
  const best = earlier.at(0);
  const unseenS = secondsBetween(best?.seen ?? seen, seen);
  const jitterM = 5 * Math.min(SCATTER_M.most, Math.max(SCATTER_M.least, scatterM));
  const travelling = Math.min(1, Math.max(0, distanceM(wake, seen) / jitterM - 1));
  // An hour parked nearer to the wrong hairpin is no evidence, so nearness counts by the metre.
  const nearnessWeight = best ? Math.min(2, (travelling * distanceM(best.seen, seen)) / 60) : 2;

  const passes = withoutFinish(finder, nearby, best?.atM ?? 0, seen);
  const nearestM = passes.reduce((least, pass) => Math.min(least, pass.offsetM), ON_LINE_M);
  const guesses = passes.flatMap(({ atM, offsetM }, i) =>
    [1, -1].map((direction) => {
      const cost = (nearnessWeight * (offsetM ** 2 - nearestM ** 2)) / (2 * (7 + jitterM / 2) ** 2);
      const guess = { atM, direction, seen, cost };
      guess.cost += best
        ? Math.min(...earlier.map((from) => from.cost + stepCost(from, guess, travelling)))
        : (i === 0 ? 0 : COST.laterPass) + (direction > 0 ? 0 : COST.uTurn);
      return guess;
    }),
  );
  // The sighting may be a stray one, with the rider still about where they were.
  if (best) guesses.push({ ...best, cost: COST.straySighting + unseenS / 2 });
  guesses.sort((a, b) => a.cost - b.cost);

  const catchUp = 1 - Math.exp(-unseenS / WAKE_S);
  return {
    guesses: guesses
      .slice(0, MAX_GUESSES)
      .map((guess) => ({ ...guess, cost: guess.cost - guesses[0].cost })),
    wake: toLatLon(interpolate(toLinePoint(wake), toLinePoint(seen), catchUp)),
    scatterM: scatterM + (nearestM - scatterM) / SCATTER_M.memory,
    offsetM: nearestM,
  };
}
