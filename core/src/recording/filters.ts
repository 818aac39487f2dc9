import type { Fix } from '../geo/fix';
import { distanceM, projectOnSegment, toLinePoint } from '../geo/point';
import { SECOND_MS } from '../time';

export type Rejection = 'no-position' | 'inaccurate' | 'out-of-order' | 'too-fast' | 'spike';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 300 / 3.6;
const SPIKE_M = 25;
const USUAL_ACCELERATION_MPS2 = 3;

export const secondsBetween = (a: { t: number }, b: { t: number }): number =>
  Math.abs(b.t - a.t) / SECOND_MS;

export const speedKmhBetween = (a: Fix, b: Fix): number =>
  a.t === b.t ? 0 : (distanceM(a, b) / secondsBetween(a, b)) * 3.6;

const isOnEarth = ({ lat, lon }: Fix): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

export const isReachable = (from: Fix, to: Fix): boolean =>
  distanceM(from, to) - from.accuracyM - to.accuracyM <= MAX_SPEED_MPS * secondsBetween(from, to);

const FILTERS: [Rejection, (fix: Fix, before?: Fix) => boolean][] = [
  ['no-position', (fix) => !isOnEarth(fix)],
  ['inaccurate', ({ accuracyM }) => !(accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M)],
  ['out-of-order', (fix, before) => !(fix.t > (before?.t ?? -1))],
  ['too-fast', (fix, before) => !!before && !isReachable(before, fix)],
];

/** Why a fix is of no use, by itself or after a good one. */
export const rejectionOf = (fix: Fix, before?: Fix): Rejection | undefined =>
  FILTERS.find(([, rejects]) => rejects(fix, before))?.[0];

/** How far a fix lies from the way between its neighbours. */
export const strayM = (before: Fix, fix: Fix, after: Fix): number =>
  projectOnSegment(fix, toLinePoint(before), toLinePoint(after)).offsetM;

/** How far a rider can turn or brake out of line, and a fix err, over two steps. */
const leewayM = (firstS: number, secondS: number): number =>
  SPIKE_M + (USUAL_ACCELERATION_MPS2 * firstS * secondS) / 2;

export const isSpike = (before: Fix, fix: Fix, after: Fix): boolean =>
  !isReachable(before, fix) ||
  !isReachable(fix, after) ||
  strayM(before, fix, after) > leewayM(secondsBetween(before, fix), secondsBetween(fix, after));

/** The first or last fix has neighbours on one side only, so it is judged by their pace. */
export function isSpikeAtEnd(end: Fix, near: Fix, far: Fix): boolean {
  const stepS = secondsBetween(end, near);
  const expectedM = (distanceM(near, far) / secondsBetween(near, far)) * stepS;
  return distanceM(end, near) > expectedM + leewayM(stepS, secondsBetween(end, far));
}
