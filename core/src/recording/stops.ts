import type { Fix } from '../geo/fix';
import { distanceM } from '../geo/point';
import { secondsBetween } from '../time';
import { partWay, type Spot } from './filters';
import { MOVING_TIME_KMH } from './log';
import type { FixSink } from './outliers';

// A stop begins with so little ground covered in so long: about 2 km/h.
const STILL_M = 8;
const STILL_S = 15;
// It ends beyond where a parked GPS wanders, which is farther if the GPS itself reports no speed.
const WANDER_M = { usual: 20, reportedStill: 55 };
const LONGEST_HOLD_S = 60;
const REPORTS_TO_TRUST = 3;

interface Stop {
  /** Where the track stands. */
  spot: Fix;
  /** The mean of the stop's fixes, which is where the rider really is. */
  centre: Spot;
  count: number;
}

const reportTravel = (fixes: Fix[]): boolean =>
  fixes.slice(-REPORTS_TO_TRUST).every(({ speedKmh = 0 }) => speedKmh >= MOVING_TIME_KMH);

/** Pins the fixes of a stop to one spot, so that a wandering GPS adds no distance. */
export class StopFinder implements FixSink {
  private held: Fix[] = [];
  private stop?: Stop;

  constructor(private readonly next: FixSink) {}

  add(fix: Fix): void {
    this.held.push(fix);
    if (this.stop) this.watchForDeparture(this.stop, fix);
    else this.watchForStop(fix);
  }

  endStretch(): void {
    const { stop } = this;
    const last = this.held.at(-1);
    if (stop && last && distanceM(stop.centre, last) > 2 * STILL_M) this.depart(stop, last);
    this.release(this.held.length);
    this.stop = undefined;
    this.next.endStretch();
  }

  private watchForStop(fix: Fix): void {
    // Sparse fixes are allowed more ground, up to twice as much.
    const isLeftBehind = (earlier: Fix): boolean =>
      distanceM(earlier, fix) >
      STILL_M * Math.min(2, Math.max(1, secondsBetween(earlier, fix) / STILL_S));
    this.release(this.held.findLastIndex(isLeftBehind) + 1);
    if (reportTravel(this.held)) return this.release(this.held.length);
    if (secondsBetween(this.held[0], fix) < STILL_S) return;
    this.release(this.held.length >> 1);
    this.stop = { spot: this.held[0], centre: this.held[0], count: this.held.length };
  }

  private watchForDeparture(stop: Stop, fix: Fix): void {
    const { speedKmh = Infinity, accuracyM } = fix;
    const wanderM =
      accuracyM + (speedKmh < MOVING_TIME_KMH ? WANDER_M.reportedStill : WANDER_M.usual);
    if (distanceM(stop.centre, fix) > (reportTravel(this.held) ? STILL_M : wanderM))
      return this.depart(stop, fix);
    // The latest fixes may be the rider setting off, so they wait.
    while (secondsBetween(this.held[0], fix) > LONGEST_HOLD_S) this.release(1);
    stop.centre = partWay(stop.centre, fix, 1 / ++stop.count);
  }

  /** Lays the held fixes along the straight way out of the stop, never stepping back. */
  private depart({ spot }: Stop, exit: Fix): void {
    const exitM = distanceM(spot, exit) || 1;
    const shares = this.held.map((fix) => Math.max(0, 1 - distanceM(fix, exit) / exitM));
    this.held = this.held.map((fix, i) => ({
      ...fix,
      ...partWay(spot, exit, Math.min(...shares.slice(i))),
    }));
    this.stop = undefined;
    this.release(this.held.length);
  }

  private release(count: number): void {
    for (const fix of this.held.splice(0, count)) {
      const { lat, lon, ele } = this.stop?.spot ?? fix;
      this.next.add({ ...fix, lat, lon, ele });
    }
  }
}
