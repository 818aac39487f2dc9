import { isHazard } from '../landmarks/kinds';
import { distinctStops } from '../route/corridor';
import { MARKED_REACH_M } from '../route/markedPois';
import type { Landmark } from '../schemas/route';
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

function nearestPasses(passes: Pass[]): Pass[] {
  const leastM = Math.min(...passes.map(({ offsetM }) => offsetM));
  return passes
    .filter(({ offsetM }) => offsetM <= leastM + SAME_WAY_M)
    .filter(({ atM }, i, all) => i === 0 || atM - all[i - 1].atM > 2 * (leastM + SAME_WAY_M));
}

/** A sign for each time that a line goes by a marked place. */
export function landmarkSigns(
  finder: PassFinder,
  landmarks: readonly Landmark[],
): { hazard: HazardSign[]; landmark: LandmarkSign[] } {
  const hazards: HazardSign[] = [];
  const others: LandmarkSign[] = [];
  for (const landmark of landmarks) {
    const beside = finder.near(landmark, BESIDE_M);
    if (beside.length > 0 && isHazard(landmark)) {
      for (const pass of nearestPasses(beside))
        hazards.push({ kind: 'hazard', ...pass, landmark, lengthM: HAZARD_LENGTH_M });
      continue;
    }
    const passes = beside.length > 0 ? beside : finder.near(landmark, MARKED_REACH_M);
    for (const pass of distinctStops(nearestPasses(passes), ({ offsetM }) => offsetM))
      others.push({ kind: 'landmark', ...pass, landmark });
  }
  const byPlace = (a: Pass, b: Pass): number => a.atM - b.atM;
  return { hazard: hazards.sort(byPlace), landmark: others.sort(byPlace) };
}
