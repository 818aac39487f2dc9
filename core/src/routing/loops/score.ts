import { RADIANS } from '../../geo/point';
import { SUM, SUM_COUNT, type LoopNetwork } from './network';

/** A loop is as asked if it is this near to the length, and repeats less than this share. */
export const TOLERANCE = 0.049;

/** Another loop is worth offering if no more of it than this is on offer already. */
export const MOST_SHARED = 0.78;

/** What each flaw adds to a score. For scale, all tarmac in place of all dirt adds about 1. */
const PENALTY = {
  /** For the logarithm of what a metre costs. */
  cost: 1.3,
  lengthError: 1.5,
  beyondTolerance: 3,
  missedLength: 0.7,
  repeatedShare: 4,
  repeats: 0.7,
  /** For a loop with no inside, against a circle. */
  thinness: 0.8,
  oppositeHeading: 2.5,
  /** For the very loop that is already on offer. */
  sameRoads: 1.1,
  nothingNew: 1.5,
};

/** A ring shorter than this is only a place to turn round. */
const SMALLEST_RING = { metres: 4000, share: 0.15 };
/** A ring off to the side must be this many times as long as the road that leads to it. */
const RING_PER_STEM = 3;

export interface Wanted {
  /** In metres or seconds. */
  measure: number;
  headingDeg?: number;
}

export const lengthError = (sums: Float64Array, wanted: Wanted): number =>
  Math.abs(sums[SUM.measure] / wanted.measure - 1);

/** Lower is better. */
export type Scorer = (sums: Float64Array) => number;

export function scorerFor({ measure: wanted, headingDeg }: Wanted): Scorer {
  const { measure, lengthM, cost, sweptM2, eastM2, northM2, repeatedM, sharedM } = SUM;
  const { abs, log, sqrt, PI } = Math;
  const [east, north] = [Math.sin, Math.cos].map((part) => part((headingDeg ?? 0) * RADIANS));
  return (sums) => {
    const length = sums[lengthM];
    const error = abs(sums[measure] / wanted - 1);
    const repeated = sums[repeatedM] / length;
    const shared = sums[sharedM] / length;
    let score =
      PENALTY.cost * log(sums[cost] / length) +
      PENALTY.lengthError * error +
      PENALTY.repeatedShare * repeated +
      PENALTY.thinness * (1 - sqrt(2 * PI * abs(sums[sweptM2])) / length) +
      PENALTY.sameRoads * shared * shared;
    if (error > TOLERANCE) score += PENALTY.missedLength + PENALTY.beyondTolerance * error;
    if (repeated > TOLERANCE) score += PENALTY.repeats;
    if (shared > MOST_SHARED) score += PENALTY.nothingNew;
    if (headingDeg === undefined) return score;
    const offset = sqrt(sums[eastM2] ** 2 + sums[northM2] ** 2) || 1;
    const alignment = (sums[eastM2] * east + sums[northM2] * north) / offset;
    return score + (PENALTY.oppositeHeading * (1 - alignment)) / 2;
  };
}

export interface Tally {
  sums: Float64Array;
  /** The places among its links of a ride out to nowhere and back, or round a block. */
  spur?: { first: number; end: number };
}

/** Adds up some links exactly, counting a road as repeated from its second pass. */
export function tallier(network: LoopNetwork): (links: number[]) => Tally {
  const { linkFork, linkRoad, linkSums, linkTwin } = network;
  const { lengthM, repeatedM } = SUM;
  const width = SUM_COUNT;
  const [roadSeen, forkSeen, forkPlace] = [0, 1, 2].map(() => new Int32Array(linkRoad.length));
  const [forkAtM, forkRepeatedM] = [0, 1].map(() => new Float64Array(linkRoad.length));
  let visit = 0;
  return (links) => {
    const sums = new Float64Array(width);
    const rings: { first: number; end: number; ringM: number; isPoor: boolean }[] = [];
    let [repeated, place] = [0, 0];
    visit++;
    for (const link of links) {
      for (let i = 0; i < width; i++) sums[i] += linkSums[link * width + i];
      if (roadSeen[linkRoad[link]] === visit || roadSeen[linkTwin[link]] === visit)
        repeated += linkSums[link * width + lengthM];
      roadSeen[linkRoad[link]] = visit;
      const fork = linkFork[link];
      place++;
      if (forkSeen[fork] === visit) {
        const stemM = repeated - forkRepeatedM[fork];
        const ringM = sums[lengthM] - forkAtM[fork] - 2 * stemM;
        const isPoor = ringM < RING_PER_STEM * stemM;
        if (isPoor || ringM < SMALLEST_RING.metres)
          rings.push({ first: forkPlace[fork], end: place, ringM, isPoor });
      }
      forkSeen[fork] = visit;
      forkPlace[fork] = place;
      forkAtM[fork] = sums[lengthM];
      forkRepeatedM[fork] = repeated;
    }
    sums[repeatedM] = repeated;
    // The main ring may lie at the end of a long valley.
    const mainRingM = 0.6 * (sums[lengthM] - 2 * repeated);
    const leastM = Math.min(SMALLEST_RING.metres, SMALLEST_RING.share * sums[lengthM]);
    return {
      sums,
      spur: rings.findLast(({ ringM, isPoor }) => ringM < leastM || (isPoor && ringM < mainRingM)),
    };
  };
}
