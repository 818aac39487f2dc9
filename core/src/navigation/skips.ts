import type { LatLon } from '../geo/point';
import { oppositePasses, ownPass, SAME_PLACE_M, type LeftAt } from './ownPass';
import type { PassFinder } from './passes';

/** A rider is told when guidance passes over this much of the line. */
export const LONG_SKIP_M = 1000;
const UNDOABLE_M = 5000;
// A wrong turn may lead onto another pass, so only riding this far along it shows intent.
const OTHER_PASS_M = 500;
const TURNED_HOME_M = { least: 250, most: 1500 };

export interface Progress {
  /** How far along the line the rider is, or was before leaving it. */
  progressM: number;
  /** How far a rider who is losing ground had come. */
  turnedBackAtM?: number;
  /** The long part that was last passed over, for as long as the rider may want it back. */
  skip?: { fromM: number; toM: number; told?: boolean };
}

export const leftAtOf = ({ progressM, skip }: Progress): LeftAt =>
  skip ? [progressM, skip.fromM] : [progressM];

/** The skip, unless a rider at `atM` has taken it back or left it far behind. */
export const skipInForce = ({ skip }: Progress, atM: number): Progress['skip'] =>
  skip && atM > (skip.fromM + skip.toM) / 2 && atM < skip.toM + UNDOABLE_M ? skip : undefined;

/** The skip that moving the rider to `atM` would be. What they rode and turned back on is not missed. */
export function skipTo({ progressM, turnedBackAtM = 0 }: Progress, atM: number): Progress['skip'] {
  const fromM = Math.max(progressM, turnedBackAtM);
  return atM - fromM >= LONG_SKIP_M ? { fromM, toM: atM } : undefined;
}

/** How far another pass must be ridden: further beside one's own, as in a one-way system. */
export const otherPassProofM = (finder: PassFinder, progress: Progress, at: LatLon): number =>
  ownPass(finder, leftAtOf(progress), at).offsetM < OTHER_PASS_M
    ? TURNED_HOME_M.most
    : OTHER_PASS_M;

/**
 * Where a rider who is going the wrong way means to be. Turning round after a skip takes it back
 * at once. Turning for home takes longer to believe, the more that it leaves out.
 */
export function intendedM(finder: PassFinder, progress: Progress, atM: number): number | undefined {
  const { skip, turnedBackAtM = atM } = progress;
  const opposite = oppositePasses(finder, atM);
  const earlier = skip && opposite.findLast((pass) => pass.atM < (skip.fromM + skip.toM) / 2);
  if (earlier) return earlier.atM;
  const later = opposite.find((pass) => pass.atM > atM + SAME_PLACE_M);
  if (!later) return undefined;
  const lostM = turnedBackAtM - atM;
  const missedM = later.atM - turnedBackAtM - lostM;
  const { least, most } = TURNED_HOME_M;
  return lostM >= Math.min(most, Math.max(least, missedM)) ? later.atM : undefined;
}
