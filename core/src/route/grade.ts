import { distancesAlong } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { memoize } from '../memoize';
import { finish, type Steps } from '../steps';

const WINDOW_M = 100;
const STEP_M = 10;
const WINDOWS_AT_ONCE = 3000;
// A rise smaller than this is height noise rather than a climb.
const ASCENT_NOISE_M = 4;
/** As a fraction. No rider's warning threshold is this low. */
export const GENTLE_GRADE = 0.07;

export interface SteepStretch {
  fromM: number;
  toM: number;
  /** The steepest window's grade; negative for a descent. */
  gradePct: number;
}

export interface LineFigures {
  distanceM: number;
  ascentM: number;
  maxGradePct: number;
  hasElevation: boolean;
}

/**
 * Visits the windows that are at least so steep, and gives the steepest grade of all. A phone
 * interprets this loop a hundred times for each kilometre, so it makes no other call.
 */
function* forEachWindow(
  line: readonly LinePoint[],
  leastPct = Infinity,
  visit?: (fromM: number, toM: number, gradePct: number) => void,
): Steps<number> {
  const distances = yield* distancesAlong.inSteps(line);
  const last = line.length - 1;
  const lastStartM = distances[last] - WINDOW_M;
  // NaN where the height is unknown.
  const heights = new Float64Array(line.length);
  for (let i = 0; i <= last; i++) heights[i] = line[i][2] ?? NaN;
  let steepestPct = 0;
  // The segments that hold the window's two ends.
  let tail = 0;
  let head = 0;
  for (let fromM = 0, count = 0; fromM <= lastStartM; fromM += STEP_M) {
    if (count++ % WINDOWS_AT_ONCE === 0) yield;
    const toM = fromM + WINDOW_M;
    while (distances[tail + 1] <= fromM) tail++;
    while (head + 1 < last && distances[head + 1] <= toM) head++;
    const tailShare = (fromM - distances[tail]) / (distances[tail + 1] - distances[tail]);
    // A line may end on a point that it repeats.
    const headSpanM = distances[head + 1] - distances[head];
    const headShare = headSpanM === 0 ? 1 : (toM - distances[head]) / headSpanM;
    const riseM =
      heights[head] +
      (heights[head + 1] - heights[head]) * headShare -
      (heights[tail] + (heights[tail + 1] - heights[tail]) * tailShare);
    const gradePct = riseM * (100 / WINDOW_M);
    const sizePct = gradePct < 0 ? -gradePct : gradePct;
    if (sizePct > steepestPct) steepestPct = sizePct;
    // Windows inside one long segment all have its grade, so they are visited as one.
    const alikeM = head === tail ? Math.max(0, distances[tail + 1] - WINDOW_M - fromM) : 0;
    if (sizePct >= leastPct) visit?.(fromM, fromM + alikeM + WINDOW_M, gradePct);
    fromM += alikeM;
  }
  return steepestPct;
}

const stretchesByThreshold = memoize<readonly LinePoint[], Map<number, SteepStretch[]>>(
  () => new Map(),
);

/** The stretches whose grade, over sliding 100 m windows, reaches the threshold up or down. */
export function* steepStretchesInSteps(
  line: readonly LinePoint[],
  thresholdPct: number,
): Steps<readonly SteepStretch[]> {
  const known = stretchesByThreshold(line).get(thresholdPct);
  if (known) return known;
  const stretches: SteepStretch[] = [];
  yield* forEachWindow(line, thresholdPct - 1e-6, (fromM, toM, gradePct) => {
    const last = stretches.at(-1);
    if (last && fromM <= last.toM && last.gradePct * gradePct > 0) {
      last.toM = toM;
      if (Math.abs(gradePct) > Math.abs(last.gradePct)) last.gradePct = gradePct;
    } else {
      stretches.push({ fromM, toM, gradePct });
    }
  });
  stretchesByThreshold(line).set(thresholdPct, stretches);
  return stretches;
}

export const steepStretches = (
  line: readonly LinePoint[],
  thresholdPct: number,
): readonly SteepStretch[] => finish(steepStretchesInSteps(line, thresholdPct));

export function ascentOf(line: readonly LinePoint[]): number {
  let ascentM = 0;
  let level: number | undefined;
  let climbing = false;
  for (const point of line) {
    const ele = point[2];
    if (ele === undefined) continue;
    level ??= ele;
    if (ele - level > (climbing ? 0 : ASCENT_NOISE_M)) {
      ascentM += ele - level;
      level = ele;
      climbing = true;
    } else if (level - ele > (climbing ? ASCENT_NOISE_M : 0)) {
      level = ele;
      climbing = false;
    }
  }
  return ascentM;
}

export const hasHeights = (line: readonly LinePoint[]): boolean =>
  line.some((point, i) => point[2] !== undefined && line[i + 1]?.[2] !== undefined);

export function* measureLineInSteps(line: readonly LinePoint[]): Steps<LineFigures> {
  const maxGradePct = yield* forEachWindow(line);
  return {
    distanceM: distancesAlong(line)[line.length - 1] ?? 0,
    ascentM: ascentOf(line),
    maxGradePct,
    hasElevation: hasHeights(line),
  };
}

export const measureLine = (line: readonly LinePoint[]): LineFigures =>
  finish(measureLineInSteps(line));
