import { isHazard } from '../landmarks/kinds';
import { memoize } from '../memoize';
import { distinctStops } from '../route/corridor';
import { MARKED_REACH_M } from '../route/markedPois';
import type { Landmark } from '../schemas/route';
import { mapInSteps, type Steps } from '../steps';
import type { PassFinder } from './passes';

/** A waypoint is often set from memory or on a coarse map, and so lies this far from its track. */
export const BESIDE_M = 150;
/** A pass that is this much further from a hazard than another is the next bend of a hairpin. */
const SAME_WAY_M = 25;
const HAZARD_LENGTH_M = 50;

export interface LandmarkDetails {
  landmark: Landmark;
  offsetM: number;
}

type LandmarkSign = LandmarkDetails & { kind: 'landmark'; atM: number };
type HazardSign = LandmarkDetails & { kind: 'hazard'; atM: number; lengthM: number };

type PlaceSign = LandmarkSign | HazardSign;

function signsOf(finder: PassFinder, landmark: Landmark): PlaceSign[] {
  const leastM = finder.offsetWithin(landmark, MARKED_REACH_M);
  if (leastM === undefined) return [];
  const passes = finder
    .near(landmark, leastM + SAME_WAY_M)
    .filter(({ atM }, i, all) => i === 0 || atM - all[i - 1].atM > 2 * (leastM + SAME_WAY_M));
  return leastM <= BESIDE_M && isHazard(landmark)
    ? passes.map((pass) => ({ kind: 'hazard', ...pass, landmark, lengthM: HAZARD_LENGTH_M }))
    : distinctStops(passes, ({ offsetM }) => offsetM).map((pass) => ({
        kind: 'landmark',
        ...pass,
        landmark,
      }));
}

/** Marking a spot in mid-ride must not place a trail's thousands of others again. */
const signsAlong = memoize((finder: PassFinder) =>
  memoize((landmark: Landmark) => signsOf(finder, landmark)),
);

/** A sign for each time that a line goes by a marked place. */
export function* landmarkSigns(
  finder: PassFinder,
  landmarks: readonly Landmark[],
): Steps<{ hazard: HazardSign[]; landmark: LandmarkSign[] }> {
  const signs = (yield* mapInSteps(landmarks, signsAlong(finder), 10))
    .flat()
    .sort((a, b) => a.atM - b.atM);
  return {
    hazard: signs.filter((sign) => sign.kind === 'hazard'),
    landmark: signs.filter((sign) => sign.kind === 'landmark'),
  };
}
