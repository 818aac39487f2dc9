import { bearingDeg, distanceM, wrapDegrees, type LatLon } from '../geo/point';
import { isHazard } from '../landmarks/kinds';
import type { Landmark } from '../schemas/route';
import { finish } from '../steps';
import { leadsM, type Call } from './calls';
import { landmarkSigns } from './landmarkSigns';
import { isMoving, type Motion } from './motion';
import type { Following } from './navigator';

/** Wide, because the road to it may bend. */
const AHEAD_DEG = 60;
/** Beyond the longest lead of a call. */
export const HAZARD_REACH_M = 1000;

/** The hazards to call away from a route: along a detour's `way`, or else as the crow flies. */
export function hazardsAhead(
  landmarks: readonly Landmark[],
  at: LatLon & { motion: Motion },
  way?: Following,
): (Call & { kind: 'hazard' })[] {
  const near = landmarks.filter((one) => distanceM(at, one) <= HAZARD_REACH_M && isHazard(one));
  const { speedKmh, headingDeg } = at.motion;
  const isInFront = (landmark: Landmark): boolean =>
    isMoving(at.motion) &&
    headingDeg !== undefined &&
    Math.abs(wrapDegrees(bearingDeg(at, landmark) - headingDeg)) <= AHEAD_DEG;
  const calls =
    way?.state.status === 'on-route'
      ? finish(landmarkSigns(way.course.finder, near)).hazard.map((sign) => ({
          ...sign,
          inM: sign.atM - way.state.progressM,
        }))
      : near.filter(isInFront).map((landmark) => {
          const inM = distanceM(at, landmark);
          return { kind: 'hazard' as const, landmark, atM: inM, inM, offsetM: 0, lengthM: 0 };
        });
  return calls.filter(({ inM }) => inM > 0 && inM <= leadsM(speedKmh).hazard);
}
