import type { Fix } from '../geo/fix';
import type { Trip } from '../schemas/trip';
import { SECOND_MS, secondsBetween } from '../time';
import { TrackLog } from './log';
import { OutlierFilter } from './outliers';
import { FixSmoother } from './smooth';
import { StopFinder } from './stops';

export type RecorderState = 'recording' | 'paused' | 'stopped';

/** What happens to a recording. `at` is the phone's clock, which may differ from a fix's time. */
export type RecorderEvent = { fix: Fix } | { state: RecorderState; at: number };

const STALE_FIX_MS = 10 * SECOND_MS;
const STALE_PACE_S = 5;

/** A recording as the sum of its events: the same events always give the same trip. */
export class Recorder {
  readonly track = new TrackLog();
  readonly stops = new StopFinder(this.track);
  readonly smoother = new FixSmoother(this.stops);
  readonly outliers = new OutlierFilter(this.smoother);
  state: RecorderState = 'recording';
  /** The latest fix since the start or the last resume. */
  lastFix?: Fix;
  private changedAt: number;
  private earlierMs = 0;
  private fixSpanMs = 0;
  private awaitsFirstFix = true;

  constructor(
    readonly id: string,
    readonly startedAt: number,
  ) {
    this.changedAt = startedAt;
  }

  apply(event: RecorderEvent): void {
    if ('state' in event) this.change(event.state, event.at);
    else if (this.state === 'recording') this.addFix(event.fix);
  }

  /** The time spent recording, without pauses. */
  elapsedS(now: number): number {
    return (this.earlierMs + this.stintMs(now)) / SECOND_MS;
  }

  /** By the phone's clock, the last moment at which the recording is known to have run. */
  get activeUntil(): number {
    return this.changedAt + this.fixSpanMs;
  }

  get speedKmh(): number {
    const { lastFix, track } = this;
    if (!lastFix) return 0;
    // A pace goes stale while fixes are held back to see whether the rider moves on.
    const share = Math.min(1, STALE_PACE_S / secondsBetween(track.pace, lastFix));
    return lastFix.speedKmh ?? track.pace.speedKmh * share;
  }

  toTrip(): Omit<Trip, 'ownerId' | 'name' | 'updatedAt'> {
    const { points, distanceM, movingTimeS, maxSpeedKmh } = this.track;
    return {
      kind: 'trip',
      id: this.id,
      state: this.state,
      startedAt: new Date(this.startedAt).toISOString(),
      endedAt: new Date(Math.max(this.activeUntil, this.startedAt + this.earlierMs)).toISOString(),
      points,
      distanceM,
      movingTimeS,
      maxSpeedKmh,
    };
  }

  private stintMs(now: number): number {
    return this.state === 'recording' ? Math.max(now - this.changedAt, this.fixSpanMs) : 0;
  }

  private change(state: RecorderState, at: number): void {
    const stintMs = this.stintMs(at);
    this.outliers.endStretch();
    this.earlierMs += stintMs;
    // A trip that is stopped the morning after its pause ended at the pause.
    this.changedAt = state === 'recording' ? at : this.changedAt + stintMs;
    this.state = state;
    this.fixSpanMs = 0;
    this.lastFix = undefined;
    this.awaitsFirstFix = true;
  }

  private addFix(fix: Fix): void {
    // A phone begins with the last position that it knew, from wherever that was.
    const isStale = this.awaitsFirstFix && fix.t < this.changedAt - STALE_FIX_MS;
    this.awaitsFirstFix = false;
    if (isStale) return;
    this.fixSpanMs += Math.max(0, fix.t - (this.lastFix ?? fix).t);
    this.lastFix = fix;
    this.outliers.add(fix);
  }
}
