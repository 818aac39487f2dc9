import type { Fix } from '../geo/fix';
import { distanceM } from '../geo/point';
import type { TrackPoint } from '../schemas/trip';
import { secondsBetween } from '../time';
import { speedKmhBetween } from './filters';
import type { FixSink } from './outliers';

const KEEP_AFTER_M = 10;
const KEEP_AFTER_S = 5;
export const MOVING_TIME_KMH = 3;
const SPEED_BASELINE_S = 5;
// A top speed must be the median of this long. One mistimed fix taints a whole baseline.
const HELD_FOR_S = { reported: 2, derived: 2 * SPEED_BASELINE_S };

/** Drops the oldest entries, for as long as the rest still span `spanS`. */
function keepLast(entries: { t: number }[], spanS: number): void {
  while (entries.length > 2 && secondsBetween(entries[1], entries[entries.length - 1]) >= spanS)
    entries.shift();
}

interface Pace {
  t: number;
  speedKmh: number;
  /** Since the pace before. */
  seconds: number;
}

/** The highest speed that was matched for over half of the time, and more than once. */
function heldKmh(paces: Pace[]): number {
  let neededS = paces.reduce((sum, { seconds }) => sum + seconds, 0) / 2;
  const held = [...paces]
    .sort((a, b) => b.speedKmh - a.speedKmh)
    .find(({ seconds }, i) => (neededS -= seconds) < 0 && i > 0);
  return (held ?? paces[0]).speedKmh;
}

/** Keeps the points of a track from clean fixes, and sums its figures. */
export class TrackLog implements FixSink {
  points: TrackPoint[] = [];
  distanceM = 0;
  movingTimeS = 0;
  maxSpeedKmh = 0;
  /** The latest speed, and the time of the fix that gave it. */
  pace = { t: 0, speedKmh: 0 };
  private stretchStart = this.pace;
  private baseline: Fix[] = [];
  private paces: Pace[] = [];

  add(fix: Fix): void {
    const last = this.points.at(-1);
    if (!last) this.points.push(fix);
    else if (this.baseline.length === 0) this.points.push({ ...fix, afterGap: true });
    else if (distanceM(last, fix) >= KEEP_AFTER_M || secondsBetween(last, fix) >= KEEP_AFTER_S)
      this.keep(last, fix);
    this.gaugeSpeed(fix);
  }

  endStretch(): void {
    const [last, end] = [this.points.at(-1), this.baseline.at(-1)];
    if (last && end && end.t > last.t) this.keep(last, end);
    this.baseline = [];
    this.paces = [];
  }

  private keep(last: TrackPoint, fix: Fix): void {
    this.points.push(fix);
    this.distanceM += distanceM(last, fix);
    if (speedKmhBetween(last, fix) >= MOVING_TIME_KMH)
      this.movingTimeS += secondsBetween(last, fix);
  }

  private gaugeSpeed(fix: Fix): void {
    if (this.baseline.push(fix) === 1) {
      this.stretchStart = this.pace = { t: fix.t, speedKmh: 0 };
      return;
    }
    keepLast(this.baseline, SPEED_BASELINE_S);
    const seconds = secondsBetween(this.pace, fix);
    // Android reports an unknown speed as zero.
    this.pace = { t: fix.t, speedKmh: fix.speedKmh || speedKmhBetween(this.baseline[0], fix) };
    this.paces.push({ ...this.pace, seconds });
    const heldForS = fix.speedKmh ? HELD_FOR_S.reported : HELD_FOR_S.derived;
    keepLast(this.paces, heldForS);
    if (secondsBetween(this.stretchStart, fix) < heldForS) return;
    if (this.paces.some(({ speedKmh }) => speedKmh > this.maxSpeedKmh))
      this.maxSpeedKmh = Math.max(this.maxSpeedKmh, heldKmh(this.paces));
  }
}
