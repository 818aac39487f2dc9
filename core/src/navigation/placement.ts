import { distanceM, interpolate, toLatLon, toLinePoint, type LatLon } from '../geo/point';
import { SECOND_MS } from '../time';
import type { Pass, PassFinder } from './passes';

export const ON_LINE_M = 50;
/** Within this of a line's first point, a rider who has not set off is at its start. */
export const START_ZONE_M = 150;

const GPS_NOISE_M = 20;
const LEASH_M = 30;
const TOP_SPEED_MPS = 55;
const MAX_GUESSES = 8;

// Costs are in the manner of negative log likelihoods: a guess that costs 3 more is far less likely.
const LATER_PASS_COST = 0.6;
const STRAY_SIGHTING_COST = 3;

export interface Sighting extends LatLon {
  /** Epoch milliseconds. */
  t: number;
}

interface Guess {
  atM: number;
  cost: number;
  /** The last sighting that this guess explains. */
  seen: Sighting;
}

/** Where on a line a rider is, and the rival explanations still in the running. Plain JSON. */
export interface Placement {
  /** Likeliest first. Empty until the rider has been seen on the line. */
  guesses: Guess[];
  /** Trails the rider on a leash, so that real travel moves it and GPS jitter does not. */
  anchor?: LatLon;
  /** How far from the line the last sighting was; absent beyond `ON_LINE_M`. */
  offsetM?: number;
}

export const UNPLACED: Placement = { guesses: [] };

/** A rider who is known to be at this place. */
export const placedAt = (atM: number, seen: Sighting): Placement => ({
  guesses: [{ atM, cost: 0, seen }],
});

/** How far along the line the rider is, or was when last seen on it. */
export const placeOf = ({ guesses }: Placement): number | undefined => guesses[0]?.atM;

/** How unlikely it is that the rider went from a guess to a place, having truly moved `movedM`. */
function stepCost(guess: Guess, toM: number, seen: Sighting, movedM: number): number {
  const seconds = Math.max(1, Math.abs(seen.t - guess.seen.t) / SECOND_MS);
  const directM = Math.min(distanceM(guess.seen, seen), seconds * TOP_SPEED_MPS);
  const unexplainedM = Math.max(0, Math.abs(toM - guess.atM) - directM - GPS_NOISE_M / 2);
  // Between sightings that lie far apart, a road has room to wind.
  const windingM = 30 + directM * 0.75 + Math.min(movedM, 15) * Math.min(seconds, 60);
  const backM = Math.min(75, Math.max(0, guess.atM - toM));
  return 3 * Math.log1p(unexplainedM / windingM) + Math.min(backM, movedM) / 25 + backM / 100;
}

export const isLoop = ({ line }: PassFinder): boolean =>
  distanceM(toLatLon(line[0]), toLatLon(line[line.length - 1])) <= START_ZONE_M;

/** A loop's finish lies beside its start, and must not tempt a rider who has yet to set off. */
function withoutFinish(finder: PassFinder, passes: Pass[], lastM: number, seen: LatLon): Pass[] {
  const reachM = Math.min(2 * START_ZONE_M, finder.lengthM / 3);
  const isSettingOff =
    lastM <= reachM && isLoop(finder) && distanceM(seen, finder.pointAt(0)) <= START_ZONE_M;
  if (!isSettingOff) return passes;
  const early = passes.filter(({ atM }) => atM <= lastM + reachM);
  return early.length > 0 ? early : [{ atM: lastM, offsetM: ON_LINE_M }];
}

/**
 * Takes in one more sighting, a second or an hour after the last. Nearness alone cannot tell the
 * passes of a line apart, so each is scored by the whole ride that would lead to it (Viterbi).
 */
export function locate(finder: PassFinder, before: Placement, sighting: Sighting): Placement {
  const seen = { lat: sighting.lat, lon: sighting.lon, t: sighting.t };
  const nearby = finder.near(seen, ON_LINE_M);
  if (nearby.length === 0) return { guesses: before.guesses, anchor: before.anchor };

  const { anchor = seen, guesses: earlier } = before;
  const leashM = distanceM(anchor, seen);
  const movedM = Math.max(0, leashM - LEASH_M);
  // An hour parked nearer to the wrong hairpin is no evidence, so nearness counts by the metre.
  const weight = earlier.length === 0 ? 1 : Math.min(1, movedM / 15);

  const guesses = withoutFinish(finder, nearby, placeOf(before) ?? 0, seen).map(
    ({ atM, offsetM }, i): Guess => {
      const arrivalCost =
        earlier.length === 0
          ? Math.sign(i) * LATER_PASS_COST
          : Math.min(...earlier.map((guess) => guess.cost + stepCost(guess, atM, seen, movedM)));
      return { atM, seen, cost: arrivalCost + (weight * (offsetM / GPS_NOISE_M) ** 2) / 2 };
    },
  );
  if (earlier.length > 0) {
    // The sighting may be a stray one, with the rider still about where they were.
    const unseenS = Math.abs(seen.t - earlier[0].seen.t) / SECOND_MS;
    guesses.push({ ...earlier[0], cost: STRAY_SIGHTING_COST + unseenS / 2 });
  }
  guesses.sort((a, b) => a.cost - b.cost);

  return {
    guesses: guesses
      .slice(0, MAX_GUESSES)
      .map((guess) => ({ ...guess, cost: guess.cost - guesses[0].cost })),
    anchor: toLatLon(interpolate(toLinePoint(anchor), toLinePoint(seen), movedM / (leashM || 1))),
    offsetM: nearby.reduce((least, { offsetM }) => Math.min(least, offsetM), ON_LINE_M),
  };
}
