import type { Fix } from '../geo/fix';
import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { secondsBetween } from '../time';
import { partWay, type Spot } from './filters';
import type { FixSink } from './outliers';

const MAX_NEIGHBOURS = 20;
const MAX_REACH_S = 20;
// Jitter adds under 1% to a step that is this many times its size.
const STEP_PER_JITTER = 15;
// A GPS that jitters at all also wanders, at up to a walking pace.
const WANDER = { fromJitterM: 0.3, metres: 12, mps: 1.4 };
const LEAST_JITTER_M = 0.05;

/** Where a fix would lie had the rider gone straight and evenly between its neighbours. */
const expectedPlace = (before: Fix, { t }: Fix, after: Fix): Spot =>
  partWay(before, after, (t - before.t) / (after.t - before.t));

/** Jitter throws two fixes in a row to opposite sides. A bend or braking throws both the same way. */
function zigzagM([a, b, c, d]: Fix[]): number {
  const [nearB, nearC] = [expectedPlace(a, b, c), expectedPlace(b, c, d)];
  const opposition = -Math.cos((bearingDeg(nearB, b) - bearingDeg(nearC, c)) * RADIANS);
  return Math.sqrt((distanceM(nearB, b) * distanceM(nearC, c) * Math.max(0, opposition)) / 2);
}

/** The middle fix, moved to a mean in which the fixes nearest to it count most. */
function weightedMean(fixes: Fix[]): Fix {
  const half = fixes.length >> 1;
  const middle = fixes[half];
  let { lat, lon, ele } = middle;
  fixes.forEach((fix, i) => {
    const share = (half + 1 - Math.abs(i - half)) / (half + 1) ** 2;
    lat += share * (fix.lat - middle.lat);
    lon += share * wrapDegrees(fix.lon - middle.lon);
    if (ele !== undefined && fix.ele !== undefined) ele += share * (fix.ele - (middle.ele ?? 0));
  });
  return { ...middle, lat, lon: wrapDegrees(lon), ele };
}

/**
 * Averages each fix with as many neighbours as its jitter calls for: none at riding speed or with a
 * clean GPS, and many at a walk. It holds a fix back until the later ones have come.
 */
export class FixSmoother implements FixSink {
  private fixes: Fix[] = [];
  private heldCount = 0;
  /** The neighbours to each side that the oldest held fix is so far known to blur into. */
  private reach = 0;
  private jitterM = 0;
  private jitterSamples = 0;

  constructor(private readonly next: FixSink) {}

  add(fix: Fix): void {
    if (this.fixes.push(fix) > 2 * MAX_NEIGHBOURS + 2) this.fixes.shift();
    this.heldCount++;
    this.gaugeJitter(fix);
    this.release(false);
  }

  endStretch(): void {
    this.release(true);
    this.fixes = [];
    this.next.endStretch();
  }

  /** A running median, which starts from the stated accuracy and moves less as it learns. */
  private gaugeJitter({ accuracyM }: Fix): void {
    this.jitterM ||= accuracyM;
    if (this.fixes.length < 4) return;
    const step = 1 + Math.max(0.03, 2 / (8 + this.jitterSamples++));
    const nudgedM = this.jitterM * (zigzagM(this.fixes.slice(-4)) > this.jitterM ? step : 1 / step);
    this.jitterM = Math.min(2 * accuracyM, Math.max(LEAST_JITTER_M, nudgedM));
  }

  private release(isEnd: boolean): void {
    for (; this.heldCount > 0; this.heldCount--) {
      const index = this.fixes.length - this.heldCount;
      while (this.reach < MAX_NEIGHBOURS && this.blursInto(index, this.reach + 1)) this.reach++;
      if (this.reach === this.heldCount - 1 && !isEnd) return;
      this.next.add(weightedMean(this.fixes.slice(index - this.reach, index + this.reach + 1)));
      this.reach = 0;
    }
  }

  /** Whether the fixes this many places to each side lie too close to tell travel from jitter. */
  private blursInto(index: number, places: number): boolean {
    const { fixes, jitterM } = this;
    return [fixes[index - places], fixes[index + places]].every((neighbour?: Fix) => {
      if (!neighbour) return false;
      const seconds = secondsBetween(fixes[index], neighbour);
      const wanderM =
        Math.min(1, jitterM / WANDER.fromJitterM) * (WANDER.metres + WANDER.mps * seconds);
      const blurM = Math.max(
        wanderM + 2 * jitterM,
        (STEP_PER_JITTER * jitterM) / Math.cbrt(places),
      );
      return seconds <= MAX_REACH_S && distanceM(fixes[index], neighbour) < blurM;
    });
  }
}
