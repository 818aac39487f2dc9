import type { Fix } from '../geo/fix';
import { distanceM, interpolate, projectOnSegment, toLinePoint } from '../geo/point';
import { secondsBetween } from '../time';

export type Rejection = 'no-position' | 'inaccurate' | 'out-of-order' | 'too-fast' | 'spike';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 300 / 3.6;
const SPIKE_M = 25;
const ON_FOOT_MPS = 2.5;
const USUAL_ACCELERATION_MPS2 = 3;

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

export type Spot = Pick<Fix, 'lat' | 'lon' | 'ele'>;

export function partWay(a: Spot, b: Spot, fraction: number): Spot {
  const [lat, lon, ele] = interpolate([a.lat, a.lon, a.ele], [b.lat, b.lon, b.ele], fraction);
  return { lat, lon, ele: ele ?? b.ele ?? a.ele };
}

/** How far a rider can turn or brake out of line, and a fix err, over two steps. */
const leewayM = (firstS: number, secondS: number): number =>
  SPIKE_M + (USUAL_ACCELERATION_MPS2 * firstS * secondS) / 2;

export function isSpike(earlier: Fix, before: Fix, fix: Fix, after: Fix): boolean {
  if (!isReachable(before, fix) || !isReachable(fix, after)) return true;
  const [firstS, secondS] = [secondsBetween(before, fix), secondsBetween(fix, after)];
  // Sparse fixes leave a bike time for any swerve, but not someone who is parked or walking.
  const paceMps = Math.max(speedKmhBetween(earlier, before), speedKmhBetween(before, after)) / 3.6;
  const reachM = paceMps < ON_FOOT_MPS ? SPIKE_M + paceMps * (firstS + secondS) : Infinity;
  const { offsetM } = projectOnSegment(fix, toLinePoint(before), toLinePoint(after));
  return offsetM > Math.min(reachM, leewayM(firstS, secondS));
}

/** The first or last fix has neighbours on one side only, so it is judged by their pace. */
export function isSpikeAtEnd(end: Fix, near: Fix, far: Fix): boolean {
  const stepS = secondsBetween(end, near);
  const expectedM = (distanceM(near, far) / secondsBetween(near, far)) * stepS;
  return distanceM(end, near) > expectedM + leewayM(stepS, secondsBetween(end, far));
}
