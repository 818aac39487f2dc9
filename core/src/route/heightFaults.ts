/*
 * The faults of a device's or a terrain model's heights, told from real pitches by their shape:
 * a pitch goes on for several points and stays up, where a fault is sudden or comes back.
 * Grades here are fractions, not percentages.
 */

import { countInSteps, type Steps } from '../steps';

/** A reading that stands for the points `first` to `last` of a line. */
export interface Reading {
  atM: number;
  heightM: number;
  first: number;
  last: number;
  /** How far it lies from the last height, where several points in between have none. */
  holeM: number;
  /** How far the readings around it scatter. */
  noiseM: number;
  /** What was added to close the steps between it and the line's longest unbroken part. */
  shiftM: number;
  /** The way here climbed or fell unseen, at a grade that nobody knows. */
  afterLoss: boolean;
}

/** Readings between which the height changes far faster than it does around them. */
interface Jump {
  from: number;
  to: number;
  /** The change beyond what the grade around it explains. */
  excessM: number;
}

type Mouth = Pick<Jump, 'from' | 'to'>;

export const READINGS_AT_ONCE = 1000;
const SHARP = 0.22;
const UNRIDEABLE = 0.56;
const SHEER = 2;
/** No way climbs so steeply between just two points, or only to come straight down again. */
const UNLIKELY = 0.42;
const STEEPEST_TREND = 0.15;
const TREND_READINGS = 6;
export const LEAST_JUMP_M = 6;
const LEAST_JUMP_NOISES = 5;
const SETTLED = 0.07;
const SETTLING = { strideM: 55, leastEasing: 0.004, longestM: 1000 };
const SHORT_STEP = { lengthM: 50, grade: 0.3 };
/** How long the heights may stay away: on a bump, on a cliff's top, and over a tunnel. */
const AWAY_M = { bump: 160, cliff: 400, tunnel: 5000 };
/** Nobody rides straight up so high a flank and down the other side. */
const MOUNTAIN = { heightM: 150, grade: 0.32 };
const LEAST_DRIFT_M = 15;
const STEEPEST_TUNNEL = 0.11;
const LEAST_MISFIT = 0.02;
const GRADE_REACH_M = 120;
/** A step may be a barometer being put right, so what closes it fades, too slowly to show. */
const SHIFT_FADE = 0.001;

export const median = (values: number[]): number =>
  new Float64Array(values).sort()[values.length >> 1];

const within = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

export const gradeBetween = (a: Reading, b: Reading): number =>
  (b.heightM - a.heightM) / (b.atM - a.atM || 0.01);

/** The grade from a reading to one side of it; NaN at the line's end. */
export function gradeBeside(readings: Reading[], index: number, side: number): number {
  let far = index + side;
  if (!readings[far]) return NaN;
  while (readings[far + side] && Math.abs(readings[far].atM - readings[index].atM) < GRADE_REACH_M)
    far += side;
  return gradeBetween(readings[index], readings[far]);
}

function trendAt(readings: Reading[], index: number): number {
  const grades = [0];
  const end = Math.min(readings.length - 2, index + TREND_READINGS);
  for (let i = Math.max(0, index - TREND_READINGS); i <= end; i++) {
    const grade = gradeBetween(readings[i], readings[i + 1]);
    if (i !== index && Math.abs(grade) < UNLIKELY) grades.push(grade);
  }
  return median(grades);
}

function* findJumps(readings: Reading[], leastGrade: number, trend = trendAt): Steps<Jump[]> {
  const jumps: Jump[] = [];
  for (let i = 0; i < readings.length - 1; i++) {
    if (i % READINGS_AT_ONCE === 0) yield;
    const grade = gradeBetween(readings[i], readings[i + 1]);
    if (Math.abs(grade) < leastGrade - STEEPEST_TREND) continue;
    const excess = grade - trend(readings, i);
    if (Math.abs(excess) < leastGrade || excess * grade < 0) continue;
    const excessM = excess * (readings[i + 1].atM - readings[i].atM || 0.01);
    const last = jumps.at(-1);
    if (last?.to === i && last.excessM * excessM > 0) {
      last.to++;
      last.excessM += excessM;
    } else jumps.push({ from: i, to: i + 1, excessM });
  }
  return jumps.filter(
    ({ from, excessM }) =>
      Math.abs(excessM) > Math.max(LEAST_JUMP_M, LEAST_JUMP_NOISES * readings[from].noiseM),
  );
}

const steepnessOf = (readings: Reading[], { from, to }: Jump): number =>
  Math.abs(gradeBetween(readings[from], readings[to]));

function reachOf(readings: Reading[], jump: Jump): number {
  const steepness = steepnessOf(readings, jump);
  const isMountain = steepness > MOUNTAIN.grade && Math.abs(jump.excessM) > MOUNTAIN.heightM;
  if (jump.to - jump.from > 2 && (isMountain || steepness > UNLIKELY)) return AWAY_M.tunnel;
  return steepness > UNLIKELY ? AWAY_M.cliff : AWAY_M.bump;
}

/** The jump that brings the heights back from where jump `first` took them, if one does. */
function findReturn(readings: Reading[], jumps: Jump[], first: number): number | undefined {
  const start = readings[jumps[first].from];
  let [awayM, furthestM, reachM, flanksM] = [0, 0, 0, 0];
  for (let i = first; i < jumps.length; i++) {
    const { from, to, excessM } = jumps[i];
    const isOnePoint = to - jumps[first].from <= 2;
    const spanM = readings[to].atM - start.atM;
    if (spanM > AWAY_M.tunnel && !isOnePoint) break;
    reachM = Math.max(reachM, reachOf(readings, jumps[i]));
    flanksM += readings[to].atM - readings[from].atM;
    awayM += excessM;
    furthestM = Math.max(furthestM, Math.abs(awayM));
    if (Math.abs(awayM) > furthestM / 3) continue;
    if (isOnePoint) return reachM > AWAY_M.bump || spanM <= 2 * reachM ? i : undefined;
    const isTunnel =
      flanksM > spanM / 2 && Math.abs(gradeBetween(start, readings[to])) < STEEPEST_TUNNEL;
    return spanM <= reachM && (spanM <= AWAY_M.cliff || isTunnel) ? i : undefined;
  }
  return undefined;
}

/** The reading at which a flank has levelled out, to one side of it. */
function footOf(readings: Reading[], flank: Jump, side: number, grade: number): number {
  let foot = side < 0 ? flank.from : flank.to;
  for (let left = flank.to - flank.from; left > 0 && readings[foot + side]; left--) {
    const excess = gradeBetween(readings[foot], readings[foot + side]) - grade;
    if (excess * Math.sign(flank.excessM) < SETTLED) break;
    foot += side;
  }
  return foot;
}

/** Drops wild points, a cliff's height taken beside the road, and the mountain over a tunnel. */
export function* withoutExcursions(readings: Reading[]): Steps<Reading[]> {
  let kept = readings;
  for (const leastGrade of [SHEER, SHARP, UNRIDEABLE]) {
    // On a long flank the trend would be the flank itself.
    const jumps = yield* findJumps(kept, leastGrade, () => 0);
    if (jumps.length === 0) continue;
    const dropped = new Uint8Array(kept.length);
    for (let i = 0; i < jumps.length; i++) {
      const back = findReturn(kept, jumps, i);
      if (back === undefined) continue;
      const across = gradeBetween(kept[jumps[i].from], kept[jumps[back].to]);
      dropped.fill(1, footOf(kept, jumps[i], -1, across) + 1, footOf(kept, jumps[back], 1, across));
      i = back;
    }
    kept = kept.filter((_, i) => !dropped[i]);
  }
  return kept;
}

/**
 * Drops first heights that close in on the true ones ever more slowly. A real pitch keeps its grade
 * and then ends, and a valley's side eases evenly.
 */
export function* withoutSettling(readings: Reading[]): Steps<Reading[]> {
  yield;
  const strides: { from: number; grade: number }[] = [];
  let side = 0;
  for (let from = 0, to = 1; to < readings.length; to++) {
    if (readings[to].atM - readings[from].atM < SETTLING.strideM) continue;
    const grade = gradeBetween(readings[from], readings[to]);
    side ||= Math.sign(grade);
    if (side * grade > (strides.at(-1)?.grade ?? Infinity) - SETTLING.leastEasing) break;
    strides.push({ from, grade: side * grade });
    from = to;
  }
  const easings = strides.slice(1).map(({ grade }, i) => strides[i].grade - grade);
  const settled = strides.find(({ grade }) => grade < SETTLED);
  const isSettling =
    settled &&
    easings.length > 2 &&
    strides[0].grade > STEEPEST_TREND &&
    readings[settled.from].atM - readings[0].atM < SETTLING.longestM &&
    easings[0] > 0.8 * Math.max(...easings) &&
    easings[easings.length - 1] < easings[0] / 2;
  return isSettling ? readings.slice(settled.from) : readings;
}

function isStep(readings: Reading[], jump: Jump): boolean {
  const { from, to } = jump;
  const isShort = readings[to].atM - readings[from].atM <= SHORT_STEP.lengthM;
  if (readings[to].afterLoss) return false;
  const grade = gradeBetween(readings[from], readings[to]);
  const carriesOn = (a?: Reading, b?: Reading): boolean =>
    !!a && !!b && gradeBetween(a, b) / grade > 0.6;
  if (
    to - from > 1 ||
    carriesOn(readings[from - 1], readings[from]) ||
    carriesOn(readings[to], readings[to + 1])
  )
    return Math.abs(grade) > UNRIDEABLE;
  return (
    Math.abs(grade) > (isShort ? SHORT_STEP.grade : UNLIKELY) ||
    findFreeze(readings, jump, 0) !== undefined
  );
}

/** A step with its tail, over which a device closes in on its new height ever more slowly. */
function withTail(readings: Reading[], { from, to, excessM }: Jump, limit: number): Jump {
  const trend = within(trendAt(readings, Math.min(to + TREND_READINGS, limit)), SETTLED / 2);
  for (let before = Infinity; to < limit; to++) {
    const excess = (gradeBetween(readings[to], readings[to + 1]) - trend) * Math.sign(excessM);
    if (excess < SETTLED || excess > 0.97 * before) break;
    excessM += Math.sign(excessM) * excess * (readings[to + 1].atM - readings[to].atM);
    before = excess;
  }
  return { from, to, excessM };
}

/**
 * How much better an even way through a tunnel would fit the grades outside its mouths than the
 * heights inside it do. Each mouth is a jump, or a single reading.
 */
function evenGain(readings: Reading[], entry: Mouth, exit: Mouth): number {
  const [start, end] = [readings[entry.from], readings[exit.to]];
  const even = gradeBetween(start, end);
  if (Math.abs(even) > STEEPEST_TUNNEL || end.atM - start.atM > AWAY_M.tunnel) return 0;
  const [before, after] = [
    gradeBeside(readings, entry.from, -1),
    gradeBeside(readings, exit.to, 1),
  ];
  const misfit = (first: number, last: number): number =>
    Math.abs(before - first) + Math.abs(after - last);
  const asRead = misfit(gradeBeside(readings, entry.to, 1), gradeBeside(readings, exit.from, -1));
  const gain = asRead - 1.5 * misfit(even, even) - LEAST_MISFIT;
  const riseOf = ({ from, to }: Mouth): number =>
    Math.abs(readings[to].heightM - readings[from].heightM);
  const jumpM = Math.max(riseOf(entry), riseOf(exit));
  if (!(gain > 0) || jumpM < LEAST_DRIFT_M) return 0;
  // What strays further than the jumps put right is a real hill.
  const isExplained = ({ atM, heightM }: Reading): boolean =>
    Math.abs(heightM - start.heightM - even * (atM - start.atM)) < 1.3 * jumpM;
  return readings.slice(entry.to, exit.to).every(isExplained) ? gain : 0;
}

/** Where, to one side of a step, the heights began the drift that the step only puts right. */
function findDrift(
  readings: Reading[],
  step: Jump,
  side: number,
  limit: number,
): number | undefined {
  const [inner, outer] = side < 0 ? [step.from, step.to] : [step.to, step.from];
  const kink = gradeBeside(readings, outer, -side) - gradeBeside(readings, inner, side);
  let [best, bestGain]: [number | undefined, number] = [undefined, 0];
  for (let i = inner + 2 * side; (limit - i) * side > 0; i += side) {
    const lengthM = Math.abs(readings[i].atM - readings[outer].atM);
    if (lengthM > AWAY_M.tunnel) break;
    if (!((kink * lengthM) / step.excessM > 0.5)) continue;
    const mouth = { from: i, to: i };
    const gain = side < 0 ? evenGain(readings, mouth, step) : evenGain(readings, step, mouth);
    if (gain > bestGain) [best, bestGain] = [i, gain];
  }
  return best;
}

/** Where a device that lost its fix on a slope began to repeat its last height. */
function findFreeze(readings: Reading[], step: Jump, limit: number): number | undefined {
  const { from, to, excessM } = step;
  let start = from;
  while (start > limit && Math.abs(readings[start - 1].heightM - readings[from].heightM) < 0.5)
    start--;
  const slopes = [gradeBeside(readings, start, -1), gradeBeside(readings, to, 1)];
  const isFrozen =
    start > limit && from - start > 2 && readings[from].atM - readings[start].atM > GRADE_REACH_M;
  return isFrozen && slopes.every((grade) => grade * Math.sign(excessM) > LEAST_MISFIT)
    ? start
    : undefined;
}

/** Moves the parts between steps up or down to meet the longest one. */
function* closeSteps(readings: Reading[], steps: Jump[]): Steps<void> {
  const starts = [0, ...steps.map(({ to }) => to)];
  const ends = [...steps.map(({ from }) => from), readings.length - 1];
  const lengths = starts.map((start, i) => readings[ends[i]].atM - readings[start].atM);
  const longest = lengths.reduce((best, lengthM, i) => (lengthM > lengths[best] ? i : best), 0);
  for (const side of [-1, 1]) {
    let shiftM = 0;
    for (let part = longest + side; part >= 0 && part < starts.length; part += side) {
      shiftM -= side * steps[side > 0 ? part - 1 : part].excessM;
      const [near, far] = side > 0 ? [starts[part], ends[part]] : [ends[part], starts[part]];
      for (let i = near; i !== far + side; i += side) {
        if (i % READINGS_AT_ONCE === 0) yield;
        shiftM -= within(shiftM, SHIFT_FADE * Math.abs(readings[i].atM - readings[i - side].atM));
        readings[i].heightM += shiftM;
        readings[i].shiftM += shiftM;
      }
    }
  }
}

function* mendSteps(readings: Reading[], leastGrade: number): Steps<Reading[]> {
  const last = readings.length - 1;
  const steps = (yield* findJumps(readings, leastGrade))
    .filter((jump) => isStep(readings, jump))
    .map((step, i, all) =>
      steepnessOf(readings, step) > UNRIDEABLE
        ? withTail(readings, step, all[i + 1]?.from ?? last)
        : step,
    );
  const dropped = new Uint8Array(readings.length);
  const joins: Jump[] = [];
  let mended = 0;
  const mendStep = (i: number): void => {
    const step = steps[i];
    if (step.to <= mended) return;
    const next = steps[i + 1];
    const drift = findDrift(readings, step, -1, mended);
    const start = drift ?? findFreeze(readings, step, mended);
    let end: number | undefined;
    if (start !== undefined) readings[step.to].afterLoss ||= drift === undefined;
    else if (next && evenGain(readings, step, next) > 0) end = next.to;
    else end = findDrift(readings, step, 1, next?.from ?? last);
    if ((start ?? end) === undefined) joins.push(step);
    mended = end ?? step.to;
    dropped.fill(1, (start ?? step.from) + 1, mended);
  };
  yield* countInSteps(steps.length, mendStep, 10);
  yield* closeSteps(readings, joins);
  return readings.filter((_, i) => !dropped[i]);
}

/** In turn, these mend the steps where two devices were joined, or where one found its height again. */
export const STEP_MENDS = [UNRIDEABLE, SHARP].map(
  (leastGrade) => (readings: Reading[]) => mendSteps(readings, leastGrade),
);
