import { cumulativeM } from '../geo/line';
import type { LinePoint } from '../geo/point';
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

/** Reads heights at ever later places along a line; NaN where the height is unknown. */
function heightReader(
  line: readonly LinePoint[],
  distances: Float64Array,
): (atM: number) => number {
  let index = 0;
  return (atM) => {
    while (index < line.length - 2 && distances[index + 1] <= atM) index++;
    const from = line[index][2] ?? NaN;
    const to = line[index + 1][2] ?? NaN;
    const spanM = distances[index + 1] - distances[index];
    return spanM === 0 ? to : from + ((to - from) * (atM - distances[index])) / spanM;
  };
}

function* forEachWindow(
  line: readonly LinePoint[],
  distances: Float64Array,
  visit: (fromM: number, toM: number, gradePct: number) => void,
): Steps<void> {
  const lastStartM = distances[line.length - 1] - WINDOW_M;
  const tail = heightReader(line, distances);
  const head = heightReader(line, distances);
  let segment = 0;
  for (let fromM = 0, count = 0; fromM <= lastStartM; fromM += STEP_M) {
    if (count++ % WINDOWS_AT_ONCE === 0) yield;
    while (distances[segment + 1] <= fromM) segment++;
    const gradePct = ((head(fromM + WINDOW_M) - tail(fromM)) / WINDOW_M) * 100;
    // Windows inside one long segment all have its grade, so they are visited as one.
    const alikeM = Math.max(0, distances[segment + 1] - WINDOW_M - fromM);
    if (!Number.isNaN(gradePct)) visit(fromM, fromM + alikeM + WINDOW_M, gradePct);
    fromM += alikeM;
  }
}

/** The stretches whose grade, over sliding 100 m windows, reaches the threshold up or down. */
export function steepStretches(
  line: readonly LinePoint[],
  thresholdPct: number,
  distances: Float64Array = cumulativeM(line),
): SteepStretch[] {
  const stretches: SteepStretch[] = [];
  const windows = forEachWindow(line, distances, (fromM, toM, gradePct) => {
    if (Math.abs(gradePct) < thresholdPct - 1e-6) return;
    const last = stretches.at(-1);
    if (last && fromM <= last.toM && Math.sign(last.gradePct) === Math.sign(gradePct)) {
      last.toM = toM;
      if (Math.abs(gradePct) > Math.abs(last.gradePct)) last.gradePct = gradePct;
    } else {
      stretches.push({ fromM, toM, gradePct });
    }
  });
  finish(windows);
  return stretches;
}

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
  const distances = cumulativeM(line);
  let maxGradePct = 0;
  yield* forEachWindow(line, distances, (_fromM, _toM, gradePct) => {
    maxGradePct = Math.max(maxGradePct, Math.abs(gradePct));
  });
  return {
    distanceM: distances[line.length - 1] ?? 0,
    ascentM: ascentOf(line),
    maxGradePct,
    hasElevation: line.some((point, i) => point[2] !== undefined && line[i + 1]?.[2] !== undefined),
  };
}

export const measureLine = (line: readonly LinePoint[]): LineFigures =>
  finish(measureLineInSteps(line));
