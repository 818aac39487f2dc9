import type { Fix } from '../geo/fix';
import { distanceM } from '../geo/point';
import { MINUTE_MS } from '../time';
import { isReachable, isSpike, isSpikeAtEnd, rejectionOf, type Rejection } from './filters';

/** One stage of the chain that fixes pass through. */
export interface FixSink {
  add(fix: Fix): void;
  /** Ends an unbroken stretch, and passes on whatever was held back. */
  endStretch(): void;
}

export const LONGEST_BRIDGE_MS = 10 * MINUTE_MS;
const FIXES_TO_TRUST_A_JUMP = 10;
const LEADS_ON_M = 50;

/** Drops wild fixes, and breaks the track where GPS was lost for long. It holds the latest back. */
export class OutlierFilter implements FixSink {
  readonly rejections: Partial<Record<Rejection, number>> = {};
  private passed: Fix[] = [];
  private held: Fix[] = [];
  /** Fixes that agree with each other but not with the track. */
  private rivals: Fix[] = [];

  constructor(private readonly next: FixSink) {}

  add(fix: Fix): void {
    const unusable = rejectionOf(fix);
    if (unusable) return this.reject(unusable);
    const latest = this.held.at(-1);
    // As long a step backwards means that the clock was set back.
    if (latest && Math.abs(fix.t - latest.t) > LONGEST_BRIDGE_MS) this.endStretch();
    else if (latest && fix.t <= latest.t) return this.doubt(fix, 'out-of-order');
    const doubt = rejectionOf(fix, this.passed.at(-1));
    if (doubt) return this.doubt(fix, doubt);
    this.rivals = [];
    this.held.push(fix);
    this.judgeHeld();
  }

  endStretch(): void {
    for (const fix of this.held) {
      const near = this.passed.at(-1);
      const far = this.passed.at(-2);
      this.settle(fix, !!near && (far ? isSpikeAtEnd(fix, near, far) : !isReachable(near, fix)));
    }
    this.passed = [];
    this.held = [];
    this.rivals = [];
    this.next.endStretch();
  }

  private judgeHeld(): void {
    if (this.held.length === 3) {
      const [first, second, third] = this.held;
      this.settle(first, isSpikeAtEnd(first, second, third));
      this.held.shift();
    }
    const before = this.passed.at(-1);
    if (!before) return;
    const [fix, after] = this.held;
    this.settle(fix, isSpike(this.passed[0], before, fix, after));
    this.held.shift();
  }

  private settle(fix: Fix, wild: boolean): void {
    if (wild) return this.reject('spike');
    this.passed = [...this.passed.slice(-1), fix];
    this.next.add(fix);
  }

  /** If fixes keep coming from elsewhere, the track goes on there. */
  private doubt(fix: Fix, reason: Rejection): void {
    this.reject(reason);
    const rivals = rejectionOf(fix, this.rivals.at(-1)) ? [fix] : [...this.rivals, fix];
    this.rivals = rivals;
    if (rivals.length < FIXES_TO_TRUST_A_JUMP) return;
    // A batch that comes late or twice leads up to the track's end, and not on from it.
    const end = this.held[this.held.length - 1];
    if (
      reason === 'out-of-order' &&
      distanceM(end, fix) <= LEADS_ON_M + 3 * distanceM(end, rivals[0])
    )
      return;
    this.endStretch();
    for (const rival of rivals) this.add(rival);
  }

  private reject(reason: Rejection): void {
    this.rejections[reason] = (this.rejections[reason] ?? 0) + 1;
  }
}
