import type { Fix } from '../geo/fix';
import { distanceM } from '../geo/point';
import { isUsable } from './navigator';
import type { TrackPoint } from '../schemas/trip';

const STEP_M = 20;
const GAP_M = 300;

export interface TrackMark extends TrackPoint {
  /** The trip meter's reading. */
  riddenM: number;
}

/** The mark that a fix adds to a track, if it lies further on than its own error could explain. */
export function nextMark(last: TrackMark | undefined, fix: Fix): TrackMark | undefined {
  const stepM = last ? distanceM(last, fix) : 0;
  if (!isUsable(fix) || (last && stepM < Math.max(STEP_M, 2 * fix.accuracyM))) return undefined;
  const { lat, lon, ele, t, accuracyM } = fix;
  const riddenM = last?.riddenM ?? 0;
  return {
    lat,
    lon,
    ele,
    t,
    accuracyM,
    ...(stepM > GAP_M ? { riddenM, afterGap: true } : { riddenM: riddenM + stepM }),
  };
}
