import type { Fix } from '../geo/fix';
import { distanceM, type LatLon } from '../geo/point';
import { MINUTE_MS } from '../time';

// Farther than a stroll round a fuel station.
const RIDING_OFF_M = 150;
const CONFIRMING_FIXES = 3;
const REPEAT_MS = 5 * MINUTE_MS;

export interface PauseWatch {
  from: LatLon;
  fixesAway: number;
  remindedT: number;
}

/** Notices a rider who rides on with the recording paused. */
export function watchPause(
  watch: PauseWatch | undefined,
  fix: Fix,
): { watch: PauseWatch; remind: boolean } {
  if (!watch) return { watch: { from: fix, fixesAway: 0, remindedT: -Infinity }, remind: false };
  const fixesAway = distanceM(watch.from, fix) > RIDING_OFF_M ? watch.fixesAway + 1 : 0;
  return fixesAway >= CONFIRMING_FIXES && fix.t - watch.remindedT >= REPEAT_MS
    ? { watch: { from: fix, fixesAway: 0, remindedT: fix.t }, remind: true }
    : { watch: { ...watch, fixesAway }, remind: false };
}
