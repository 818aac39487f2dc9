import type { Fix } from '../geo/fix';
import { distanceM, interpolate } from '../geo/point';
import { secondsBetween, speedKmhBetween, strayM } from './filters';
import type { FixSink } from './screen';

const MIN_RADIUS_M = 4;
const RADIUS_PER_JITTER = 3.5;
// A rider faster than twice this, about 3 km/h, outruns the growing radius.
const RADIUS_GROWTH_MPS = 0.4;
const PARKED_RADIUS_M = 30;
const JITTER_MEMORY_FIXES = 40;
const STANDING_DRIFT_KMH = 1.5;
const SHORTEST_STAND_S = 5;
const LONGEST_HOLD_S = 60;

/** Fixes that lie too close together to tell movement from jitter. */
interface Huddle {
  first: Fix;
  /** Their mean, in place and time. */
  centre: Fix;
  count: number;
  /** Where the rider is taken to stand, once they have stayed for long. */
  spot?: Fix;
}

function blend(a: Fix, b: Fix, fraction: number): Fix {
  const [lat, lon, ele] = interpolate([a.lat, a.lon, a.ele], [b.lat, b.lon, b.ele], fraction);
  const t = a.t + (b.t - a.t) * fraction;
  return { lat, lon, ele: ele ?? b.ele ?? a.ele, t, accuracyM: b.accuracyM };
}

const meanOf = (fixes: Fix[]): Fix => fixes.reduce((mean, fix, i) => blend(mean, fix, 1 / (i + 1)));

function isStanding(fixes: Fix[]): boolean {
  const half = fixes.length >> 1;
  if (!half || secondsBetween(fixes[0], fixes[fixes.length - 1]) < SHORTEST_STAND_S) return false;
  const driftKmh = speedKmhBetween(meanOf(fixes.slice(0, half)), meanOf(fixes.slice(half)));
  return driftKmh < STANDING_DRIFT_KMH;
}

/**
 * Takes the jitter out of fixes by moving each onto the line through the centres of their huddles.
 * At speed each fix is a huddle of its own and stays where it is; a parked hour is a single huddle.
 */
export class FixSteadier implements FixSink {
  private lastTwo: Fix[] = [];
  private jitterM?: number;
  private huddle?: Huddle;
  /** The end of the steady line so far, and the fixes that come after it. */
  private lineEnd?: Fix;
  private waiting: Fix[] = [];

  constructor(private readonly next: FixSink) {}

  add(fix: Fix): void {
    this.gaugeJitter(fix);
    if (this.huddle && !this.belongs(fix, this.huddle)) this.close(this.huddle);
    this.waiting.push(fix);
    if (!this.lineEnd) this.extendLine(fix);
    const huddle = (this.huddle ??= { first: fix, centre: fix, count: 0 });
    huddle.centre = blend(huddle.centre, fix, 1 / ++huddle.count);
    if (secondsBetween(huddle.first, fix) >= LONGEST_HOLD_S) this.stand(huddle);
  }

  endStretch(): void {
    const last = this.waiting.at(-1);
    if (this.huddle && last) {
      const { huddle } = this;
      this.close(huddle);
      this.extendLine({ ...(huddle.spot ?? last), t: last.t });
    }
    this.huddle = this.lineEnd = undefined;
    this.lastTwo = [];
    this.next.endStretch();
  }

  private gaugeJitter(fix: Fix): void {
    const [before, middle] = this.lastTwo;
    this.jitterM ??= fix.accuracyM;
    if (middle) {
      // Between sparse fixes, a bend in the road would pass for jitter.
      const sampleM = Math.min(strayM(before, middle, fix), 3 * fix.accuracyM);
      this.jitterM += (sampleM - this.jitterM) / JITTER_MEMORY_FIXES;
    }
    this.lastTwo = [...this.lastTwo.slice(-1), fix];
  }

  private get jitterRadiusM(): number {
    return MIN_RADIUS_M + RADIUS_PER_JITTER * (this.jitterM ?? 0);
  }

  /** The radius grows with time, since fixes also wander slowly. */
  private belongs(fix: Fix, { first, centre }: Huddle): boolean {
    const grownM = this.jitterRadiusM + RADIUS_GROWTH_MPS * secondsBetween(first, fix);
    return distanceM(centre, fix) <= Math.min(grownM, PARKED_RADIUS_M + fix.accuracyM);
  }

  private close(huddle: Huddle): void {
    if (huddle.spot || isStanding(this.waiting.slice(-huddle.count))) this.stand(huddle);
    else this.extendLine(huddle.centre);
    this.huddle = undefined;
  }

  private stand(huddle: Huddle): void {
    if (!huddle.spot) this.extendLine({ ...huddle.centre, t: huddle.first.t });
    huddle.spot ??= huddle.centre;
    // Fixes since the last one near the centre may be the rider setting off, so they wait.
    const latest = this.lastTwo[this.lastTwo.length - 1];
    const lastStill = this.waiting.findLast(
      (fix) =>
        distanceM(huddle.centre, fix) <= this.jitterRadiusM / 2 ||
        secondsBetween(fix, latest) >= LONGEST_HOLD_S,
    );
    if (lastStill) this.extendLine({ ...huddle.spot, t: lastStill.t });
  }

  private extendLine(to: Fix): void {
    const from = this.lineEnd ?? to;
    while (this.waiting.length > 0 && this.waiting[0].t <= to.t) {
      const [fix] = this.waiting.splice(0, 1);
      const { lat, lon, ele } =
        fix.t < to.t ? blend(from, to, (fix.t - from.t) / (to.t - from.t)) : to;
      this.next.add({ ...fix, lat, lon, ele });
    }
    this.lineEnd = to;
  }
}
