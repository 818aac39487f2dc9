import type { Leg } from '../api/routing';
import type { LatLon } from '../geo/point';
import { DIRT_SURFACES, surfaceReport } from '../route/guide';
import { tidyOptions, type Avoidable } from '../schemas/routeOptions';
import type { Steps } from '../steps';
import { newStop, type NamedPoint } from './edits';
import { legsOf, type Plan } from './plan';
import { plannedLineInSteps, type PlannedLine } from './plannedLine';

export const WAY_PROFILE = 'offroad';
const MORE_DIRT_M = 300;

/** A way from the rider to a place. */
export interface WayTo {
  style: 'quick' | 'dirt';
  line: PlannedLine;
  durationS: number;
  /** Mapped as unpaved. */
  dirtM: number;
  /** On tracks and lanes whose surface the map does not give. */
  unratedM: number;
}

export function* wayTo(
  from: LatLon,
  to: NamedPoint,
  style: WayTo['style'],
  leg: Leg,
  avoid?: Avoidable[],
): Steps<WayTo> {
  const plan: Plan = {
    profile: WAY_PROFILE,
    options: tidyOptions({ avoid }),
    stops: [from, to].map((end) => newStop(end, 'smart')),
  };
  const line = yield* plannedLineInSteps(plan, { [legsOf(plan, {})[0].key]: leg });
  const { shares } = surfaceReport(leg.guide, leg.distanceM);
  const lengthOn = (surfaces: readonly string[]): number =>
    shares.reduce(
      (sum, { surface, lengthM }) => sum + (surfaces.includes(surface) ? lengthM : 0),
      0,
    );
  return {
    style,
    line,
    durationS: leg.durationS,
    dirtM: lengthOn(DIRT_SURFACES),
    unratedM: lengthOn(['unrated']),
  };
}

/** The dirt way is on offer only where it leaves the tarmac for longer than the quick way does. */
export const distinctWays = (quick: WayTo, dirt: WayTo): WayTo[] =>
  dirt.dirtM + dirt.unratedM >= quick.dirtM + quick.unratedM + MORE_DIRT_M
    ? [quick, dirt]
    : [quick];
