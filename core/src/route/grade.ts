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

/** NaN where the height is unknown. */
function heightOn(line: readonly LinePoint[], distances: Float64Array, i: number, atM: number) {
  const from = line[i][2] ?? NaN;
  const to = line[i + 1][2] ?? NaN;
  const startM = distances[i];
  const spanM = distances[i + 1] - startM;
  return spanM === 0 ? to : from + ((to - from) * (atM - startM)) / spanM;
}

function* forEachWindow(
  line: readonly LinePoint[],
  leastPct: number,
  visit: (fromM: number, toM: number, gradePct: number) => void,
): Steps<void> {
  const distances = distancesAlong(line);
  const last = line.length - 1;
  const lastStartM = distances[last] - WINDOW_M;
  // The segments that hold the window's two ends.
  let tail = 0;
  let head = 0;
  for (let fromM = 0, count = 0; fromM <= lastStartM; fromM += STEP_M) {
    if (count++ % WINDOWS_AT_ONCE === 0) yield;
    const toM = fromM + WINDOW_M;
    while (distances[tail + 1] <= fromM) tail++;
    while (head + 1 < last && distances[head + 1] <= toM) head++;
    const riseM = heightOn(line, distances, head, toM) - heightOn(line, distances, tail, fromM);
    const gradePct = (riseM / WINDOW_M) * 100;
    // Windows inside one long segment all have its grade, so they are visited as one.
    const alikeM = head === tail ? Math.max(0, distances[tail + 1] - WINDOW_M - fromM) : 0;
    if (Math.abs(gradePct) >= leastPct) visit(fromM, fromM + alikeM + WINDOW_M, gradePct);
    fromM += alikeM;
  }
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
    if (last && fromM <= last.toM && Math.sign(last.gradePct) === Math.sign(gradePct)) {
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

function ascentOf(line: readonly LinePoint[]): number {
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

export function* measureLineInSteps(line: readonly LinePoint[]): Steps<LineFigures> {
  let maxGradePct = 0;
  yield* forEachWindow(line, 0, (_fromM, _toM, gradePct) => {
    maxGradePct = Math.max(maxGradePct, Math.abs(gradePct));
  });
  return {
    distanceM: distancesAlong(line)[line.length - 1] ?? 0,
    ascentM: ascentOf(line),
    maxGradePct,
    hasElevation: line.some((point, i) => point[2] !== undefined && line[i + 1]?.[2] !== undefined),
  };
}

export const measureLine = (line: readonly LinePoint[]): LineFigures =>
  finish(measureLineInSteps(line));
