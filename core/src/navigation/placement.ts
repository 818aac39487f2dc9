import { distanceM, interpolate, toLatLon, toLinePoint, type LatLon } from '../geo/point';
import { secondsBetween } from '../time';
import {
  canReach,
  COST,
  sequelsOf,
  type PossiblePlace,
  type Guess,
  type Noise,
  type TimedPoint,
} from './guess';
import type { Pass, PassFinder } from './passes';

export const ON_LINE_M = 50;
/** Within this of a loop's first point, a rider who has not set off is at its start. */
export const START_ZONE_M = 150;

// Among hairpins, a fix can fall on one pass and beyond `ON_LINE_M` of the true one.
export const RIVAL_REACH_M = 75;
// Beyond this, it is more likely the line that is out than the GPS.
const MOST_SCATTER_M = 10;
const MAX_GUESSES = 12;
const WAKE_S = 20;
const STIR_M = 15;
const PARKED_S = 45;
const NOISE_MEMORY_FIXES = 20;

/** Where on a line a rider is, and the rival explanations still in the running. Plain JSON. */
export interface Placement extends Noise {
  /** Likeliest first. Empty until the rider has been seen on the line. */
  guesses: Guess[];
  /** The mean of the latest positions. Travel leaves it behind, and GPS jitter does not. */
  wake?: LatLon;
  /** Where and when the wake was last seen to move. */
  stirred?: TimedPoint;
  /** Sightings in a row that were put down as wild. */
  strays: number;
  /** How far from the line the last sighting was; absent beyond `ON_LINE_M`. */
  offsetM?: number;
}

export const UNPLACED: Placement = { guesses: [], scatterM: 3, jitterM: 0, strays: 0 };

/** A rider who is known to be at this place. */
export const placedAt = (atM: number, seen: TimedPoint): Placement => ({
  ...UNPLACED,
  guesses: [{ atM, direction: 1, cost: 0, seen, speedMps: 0, lostM: 0 }],
});

/** How far along the line the rider is, or was when last seen on it. */
export const placeOf = ({ guesses }: Placement): number | undefined => guesses[0]?.atM;

export const isLoop = ({ line }: PassFinder): boolean =>
  distanceM(toLatLon(line[0]), toLatLon(line[line.length - 1])) <= START_ZONE_M;

const leastBy = <Item>(items: Item[], measure: (item: Item) => number): Item =>
  items.reduce((least, item) => (measure(item) < measure(least) ? item : least));

const cheapest = (guesses: Guess[]): Guess => leastBy(guesses, ({ cost }) => cost);
const clamp = (value: number, most: number): number => Math.min(most, Math.max(0, value));
const runningMean = (mean: number, sample: number): number =>
  mean + (sample - mean) / NOISE_MEMORY_FIXES;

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

/** Each pass in each direction, costed by its nearness alone. */
function candidatesOf(
  passes: Pass[],
  seen: TimedPoint,
  scatterM: number,
  weight: number,
): PossiblePlace[] {
  const nearestM = leastBy(passes, ({ offsetM }) => offsetM).offsetM;
  return passes.flatMap(({ atM, offsetM }) => {
    const cost = (weight * (offsetM ** 2 - nearestM ** 2)) / (2 * (2 + 3 * scatterM) ** 2);
    return [1, -1].map((direction) => ({ atM, direction, cost, seen }));
  });
}

function firstGuesses(passes: Pass[], seen: TimedPoint): Guess[] {
  return candidatesOf(passes, seen, UNPLACED.scatterM, 1).map((guess) => ({
    ...guess,
    lostM: 0,
    speedMps: 0,
    cost:
      guess.cost +
      (guess.atM === passes[0].atM ? 0 : COST.laterPass) +
      (guess.direction > 0 ? 0 : COST.uTurn),
  }));
}

function nextGuesses(before: Placement, passes: Pass[], seen: TimedPoint): Guess[] {
  const { guesses, wake = seen, stirred = seen, scatterM, jitterM } = before;
  const travelling = clamp(distanceM(wake, seen) / (5 + 4 * scatterM) - 1, 1);
  // Nearness counts by the metre, and for less if the GPS is steadily out to one side.
  const tellingM = 60 / (1 + 2 * clamp(jitterM / (1 + scatterM), 1));
  const weight = clamp((travelling * distanceM(guesses[0].seen, seen)) / tellingM, 1);
  const candidates = candidatesOf(passes, seen, scatterM, weight);
  const sequels = guesses.map((from) => sequelsOf(from, candidates, before, travelling));
  const next = candidates.map((_, i) => cheapest(sequels.map((options) => options[i])));
  if (travelling === 1 || secondsBetween(stirred, seen) <= PARKED_S) return next;
  // Over a long stop, jitter alone would in the end carry some far-fetched rival into the lead.
  const limit = cheapest(next).cost + COST.farFetched;
  return next.filter(({ cost }) => cost < limit).map((guess) => ({ ...guess, direction: 1 }));
}

/** Likeliest first, except that a rival needs a clear lead, so that progress does not flicker. */
function ranked(guesses: Guess[], last: Guess, seen: TimedPoint): Guess[] {
  const dueM = last.atM + last.direction * last.speedMps * secondsBetween(last.seen, seen);
  const score = (guess: Guess): number =>
    guess.cost +
    (guess.seen === seen && Math.abs(guess.atM - dueM) < ON_LINE_M ? 0 : COST.clearLead);
  return guesses.sort((a, b) => score(a) - score(b));
}

/** The sighting may be a stray one, with the rider still about where they were. */
function strayGuess({ guesses: [best], strays }: Placement, seen: TimedPoint): Guess {
  const doubt = canReach(best.seen, seen) ? secondsBetween(best.seen, seen) / 2 : 0;
  return { ...best, cost: COST.straySighting * (1 + strays) + doubt };
}

/**
 * Takes in one more sighting, a second or an hour after the last. Nearness alone cannot tell the
 * passes of a line apart, so each is scored by the whole ride that would lead to it (Viterbi).
 */
export function locate(
  finder: PassFinder,
  before: Placement,
  sighting: TimedPoint,
  nearby = finder.near(sighting, RIVAL_REACH_M),
): Placement {
  const seen = { lat: sighting.lat, lon: sighting.lon, t: sighting.t };
  const nearestM = Math.min(...nearby.map(({ offsetM }) => offsetM));
  if (nearestM > ON_LINE_M) return { ...before, offsetM: undefined };

  const last = before.guesses.at(0);
  const passes = withoutFinish(finder, nearby, last?.atM ?? 0, seen);
  const guesses = last
    ? ranked([...nextGuesses(before, passes, seen), strayGuess(before, seen)], last, seen)
    : firstGuesses(passes, seen).sort((a, b) => a.cost - b.cost);
  const [best] = guesses;

  const catchUp = 1 - Math.exp(-secondsBetween(last?.seen ?? seen, seen) / WAKE_S);
  const wake = toLatLon(interpolate(toLinePoint(before.wake ?? seen), toLinePoint(seen), catchUp));
  const { stirred } = before;
  return {
    guesses: guesses.slice(0, MAX_GUESSES).map((guess) => ({
      ...guess,
      atM: clamp(guess.atM, finder.lengthM),
      cost: guess.cost - best.cost,
    })),
    wake,
    stirred: stirred && distanceM(stirred, wake) < STIR_M ? stirred : { ...wake, t: seen.t },
    scatterM: runningMean(before.scatterM, Math.min(MOST_SCATTER_M, nearestM)),
    jitterM: runningMean(before.jitterM, Math.abs(nearestM - (before.offsetM ?? nearestM))),
    strays: best.seen === seen ? 0 : before.strays + 1,
    offsetM: nearestM,
  };
}
