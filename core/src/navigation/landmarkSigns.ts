import { isHazard } from '../landmarks/kinds';
import { distinctStops } from '../route/corridor';
import { MARKED_REACH_M } from '../route/markedPois';
import type { Landmark } from '../schemas/route';
import type { Steps } from '../steps';
import type { Pass, PassFinder } from './passes';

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

/** A sign for each time that a line goes by a marked place. */
export function* landmarkSigns(
  finder: PassFinder,
  landmarks: readonly Landmark[],
): Steps<{ hazard: HazardSign[]; landmark: LandmarkSign[] }> {
  const hazards: HazardSign[] = [];
  const others: LandmarkSign[] = [];
  for (const landmark of landmarks) {
    yield;
    const leastM = finder.offsetWithin(landmark, MARKED_REACH_M);
    if (leastM === undefined) continue;
    const passes = finder
      .near(landmark, leastM + SAME_WAY_M)
      .filter(({ atM }, i, all) => i === 0 || atM - all[i - 1].atM > 2 * (leastM + SAME_WAY_M));
    if (leastM <= BESIDE_M && isHazard(landmark)) {
      for (const pass of passes)
        hazards.push({ kind: 'hazard', ...pass, landmark, lengthM: HAZARD_LENGTH_M });
    } else {
      for (const pass of distinctStops(passes, ({ offsetM }) => offsetM))
        others.push({ kind: 'landmark', ...pass, landmark });
    }
  }
  const byPlace = (a: Pass, b: Pass): number => a.atM - b.atM;
  return { hazard: hazards.sort(byPlace), landmark: others.sort(byPlace) };
}
