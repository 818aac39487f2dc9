import { bearingDeg, distanceM, wrapDegrees } from '../geo/point';
import type { Cue } from '../schemas/guide';
import type { PassFinder } from './passes';
import { keepsLeft } from './trafficSide';

// Roads flare where they meet a roundabout, so their direction is read a little way from it.
const FLARE_M = 15;
const SIGHT_M = 45;
const LANE_M = 3;
const SAME_RING_M = 5;

export interface Turn extends Cue {
  /** The way round a roundabout or a U-turn. */
  clockwise?: boolean;
  /** Where a roundabout's exit leads, seen from its entry: -180…180, positive to the right. */
  exitDeg?: number;
}

/** A waypoint on a roundabout leaves each leg with a part of it. */
function wholeRoundabouts(cues: readonly Cue[]): Cue[] {
  const whole: Cue[] = [];
  for (const cue of cues) {
    const { atM = 0, aroundM = 0, exitsPassed } = whole.at(-1) ?? {};
    const goesOn = cue.turn === 'roundabout' && cue.atM - atM - aroundM < SAME_RING_M;
    if (exitsPassed === undefined || !goesOn) {
      whole.push(cue);
      continue;
    }
    whole[whole.length - 1] = {
      ...cue,
      atM,
      aroundM: aroundM + (cue.aroundM ?? 0),
      exit: cue.exit && exitsPassed + cue.exit,
      exitsPassed: cue.exitsPassed === undefined ? undefined : exitsPassed + cue.exitsPassed,
    };
  }
  return whole;
}

function roundaboutShape(finder: PassFinder, { atM, aroundM, exit }: Cue): Partial<Turn> {
  const clockwise = keepsLeft(finder.pointAt(atM));
  const outM = atM + (aroundM ?? Infinity);
  if (!exit || atM <= FLARE_M || outM + FLARE_M >= finder.lengthM) return { clockwise };
  const inDeg = bearingDeg(finder.pointAt(atM - SIGHT_M), finder.pointAt(atM - FLARE_M));
  const outDeg = bearingDeg(finder.pointAt(outM + FLARE_M), finder.pointAt(outM + SIGHT_M));
  return { clockwise, exitDeg: wrapDegrees(outDeg - inDeg) };
}

/** The line shows the side, unless it comes back on itself: then the turn is across the traffic. */
function uTurnShape(finder: PassFinder, { atM }: Cue): Partial<Turn> {
  const [before, apex, after] = [-FLARE_M, 0, FLARE_M].map((byM) => finder.pointAt(atM + byM));
  if (atM < FLARE_M || distanceM(before, after) < LANE_M) return { clockwise: keepsLeft(apex) };
  return { clockwise: wrapDegrees(bearingDeg(apex, after) - bearingDeg(before, apex)) > 0 };
}

/** The turns of a line, each with what its arrow needs. */
export const turnSigns = (cues: readonly Cue[], finder: PassFinder): (Turn & { kind: 'turn' })[] =>
  wholeRoundabouts(cues).map((cue) => ({
    ...cue,
    kind: 'turn',
    ...(cue.turn === 'roundabout' && roundaboutShape(finder, cue)),
    ...(cue.turn === 'u-turn' && uTurnShape(finder, cue)),
  }));
