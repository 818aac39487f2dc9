import type { LinePoint } from '../geo/point';
import { finish, mapInSteps, type Steps } from '../steps';
import { GENTLE_GRADE } from './grade';
import {
  gradeBeside,
  gradeBetween,
  LEAST_JUMP_M,
  median,
  READINGS_AT_ONCE,
  STEP_MENDS,
  withoutExcursions,
  withoutSettling,
  type Reading,
} from './heightFaults';

/** A height for each point of a line, or NaN where it is unknown. */
export type Heights = Float64Array;

// From the Dead Sea's shore to above the highest track. Beyond lie placeholders such as 9999.
const LOWEST_M = -500;
const HIGHEST_M = 7000;
/** A real 0 m is reached gently, or from heights near it. */
const SHORE = { nearM: 6, farM: 30, grade: 0.3 };
/** Points closer together than this are read as one. */
export const READING_M = 18;
const NOISE_READINGS = 20;
/** Less scatter than this is left alone, and more is the lie of the land between sparse points. */
const NOISE_M = { least: 0.6, most: 6 };
/** Noisy heights are smoothed until their grades scatter by about this much. */
const GRADE_NOISE = 0.013;
const WIDEST_SMOOTHING_M = 90;
const FINE_DETAIL_M = 1.5;
const LONGEST_HOLE_M = 1000;

export function heightsOf(line: readonly LinePoint[]): Heights {
  return new Float64Array(line.map((point) => point[2] ?? NaN));
}

/** The points whose height is a measurement. Many devices write 0 for "unknown". */
function measuredPoints(distances: Float64Array, heights: Heights): number[] {
  const points: number[] = [];
  for (let i = 0; i < heights.length; i++)
    if (heights[i] > LOWEST_M && heights[i] < HIGHEST_M) points.push(i);
  const isSudden = (zero: number, beside: number | undefined): boolean => {
    if (beside === undefined) return false;
    const gentleM = SHORE.grade * Math.abs(distances[beside] - distances[zero]);
    return Math.abs(heights[beside]) > Math.min(SHORE.farM, Math.max(SHORE.nearM, gentleM));
  };
  let runEnd = 0;
  let isReal = true;
  return points.filter((point, i) => {
    if (heights[point] !== 0) return true;
    if (i < runEnd) return isReal;
    for (runEnd = i; heights[points[runEnd]] === 0;) runEnd++;
    isReal =
      runEnd - i < points.length &&
      !isSudden(point, points[i - 1]) &&
      !isSudden(points[runEnd - 1], points[runEnd]);
    return isReal;
  });
}

/** Points that lie too close to show a grade, as at a stop, become one reading: their median. */
function* readingsOf(distances: Float64Array, heights: Heights): Steps<Reading[]> {
  const points = measuredPoints(distances, heights);
  const readings: Reading[] = [];
  for (let start = 0, end = 1; start < points.length; start = end++) {
    if (readings.length % READINGS_AT_ONCE === 0) yield;
    const first = points[start];
    while (distances[points[end]] - distances[first] < READING_M) end++;
    const last = points[end - 1];
    let atM = (distances[first] + distances[last]) / 2;
    let heightM = (heights[first] + heights[last]) / 2;
    if (end - start > 2) {
      const group = points.slice(start, end);
      atM = median(group.map((point) => distances[point]));
      heightM = median(group.map((point) => heights[point]));
    } else if (Math.abs(heights[last] - heights[first]) > 2 * LEAST_JUMP_M) {
      // Half-way up a step would make a pitch of it.
      [atM, heightM] = [distances[first], heights[first]];
    }
    const before = points[start - 1];
    const holeM = first - before > 2 ? distances[first] - distances[before] : 0;
    readings.push({ atM, heightM, first, last, holeM, noiseM: 0, shiftM: 0, afterLoss: false });
  }
  return readings;
}

function heightBetween(a: Reading, b: Reading, atM: number): number {
  return a === b
    ? a.heightM
    : a.heightM + ((b.heightM - a.heightM) * (atM - a.atM)) / (b.atM - a.atM);
}

/** Part by part, since one line may come from many devices. */
function* gaugeNoise(readings: Reading[]): Steps<void> {
  const strays = yield* mapInSteps(readings.slice(1, -1), ({ atM, heightM }, i) =>
    Math.abs(heightM - heightBetween(readings[i], readings[i + 2], atM)),
  );
  if (strays.length < NOISE_READINGS / 2) return;
  for (let start = 0; start < readings.length; start += NOISE_READINGS) {
    if (start % READINGS_AT_ONCE < NOISE_READINGS) yield;
    const around = strays.slice(Math.max(0, start - NOISE_READINGS), start + 2 * NOISE_READINGS);
    // The median stray of pure noise is 0.83 of its standard deviation.
    const noiseM = Math.min(NOISE_M.most, median(around) / 0.83);
    for (const reading of readings.slice(start, start + NOISE_READINGS)) reading.noiseM = noiseM;
  }
}

/** Fits a straight line through a reading's neighbours, which leaves a steady grade as it is. */
function smoothed(reading: Reading, index: number, readings: Reading[]): Reading {
  const { atM, noiseM } = reading;
  if (noiseM < NOISE_M.least) return reading;
  // Under a bell curve of width w, grades scatter by noise × √(spacing / 7w³).
  const widthM = Math.min(
    WIDEST_SMOOTHING_M,
    Math.cbrt(((noiseM / GRADE_NOISE) ** 2 * READING_M) / 7),
  );
  let i = index;
  while (i > 0 && !readings[i].afterLoss && atM - readings[i - 1].atM < 3 * widthM) i--;
  let [total, x, y, xx, xy] = [0, 0, 0, 0, 0];
  do {
    const offsetM = readings[i].atM - atM;
    const weight = Math.exp(-((offsetM / widthM) ** 2) / 2);
    total += weight;
    x += weight * offsetM;
    y += weight * readings[i].heightM;
    xx += weight * offsetM * offsetM;
    xy += weight * offsetM * readings[i].heightM;
    i++;
  } while (i < readings.length && !readings[i].afterLoss && readings[i].atM - atM < 3 * widthM);
  return xx === 0 ? reading : { ...reading, heightM: (y * xx - x * xy) / (total * xx - x * x) };
}

/** A hole is not bridged by a steep grade that nothing beside it bears out. */
function canBridge(readings: Reading[], index: number): boolean {
  if (readings[index + 1].holeM === 0) return true;
  const beside = [gradeBeside(readings, index, -1), gradeBeside(readings, index + 1, 1)];
  const steepest = GENTLE_GRADE + Math.max(...beside.map((grade) => Math.abs(grade) || 0));
  return (
    readings[index + 1].holeM <= LONGEST_HOLE_M &&
    Math.abs(gradeBetween(readings[index], readings[index + 1])) <= steepest
  );
}

/**
 * A line's heights without placeholders, wild points, steps and noise, judged with no map. Sound
 * heights come back as they were. Short holes are bridged, unless the caller can fill them better.
 */
export function* cleanHeightsInSteps(
  distances: Float64Array,
  heights: Heights,
  canFill: (point: number, holeM: number) => boolean = () => false,
): Steps<Heights> {
  const cleaned = new Float64Array(heights.length).fill(NaN);
  const found = yield* readingsOf(distances, heights);
  if (found.length === 0) return cleaned;
  yield* gaugeNoise(found);
  let sound = found;
  // Many faults together pass for noise, and hide the smaller ones among them.
  for (const mend of [withoutExcursions, withoutExcursions, withoutSettling, ...STEP_MENDS]) {
    const mended = yield* mend(sound);
    if (mended.length < sound.length) yield* gaugeNoise(mended);
    sound = mended;
  }
  const readings = yield* mapInSteps(sound, (reading, index) => smoothed(reading, index, sound));
  yield* mapInSteps(readings, (reading, index) => {
    const { first, last, atM, noiseM, shiftM } = reading;
    const next = readings[index + 1];
    const before = index > 0 && !reading.afterLoss ? readings[index - 1] : undefined;
    const after = next?.afterLoss ? undefined : next;
    for (let i = first; i <= last; i++) {
      const neighbour = (distances[i] < atM ? (before ?? after) : (after ?? before)) ?? reading;
      const evenM = heightBetween(reading, neighbour, distances[i]);
      const ownM = heights[i] + shiftM;
      cleaned[i] = noiseM < NOISE_M.least && Math.abs(ownM - evenM) < FINE_DETAIL_M ? ownM : evenM;
    }
    if (!after || canFill(last + 1, after.holeM) || !canBridge(readings, index)) return;
    for (let i = last + 1; i < after.first; i++)
      cleaned[i] = heightBetween(reading, after, distances[i]);
  });
  return cleaned;
}

export const cleanHeights = (...given: Parameters<typeof cleanHeightsInSteps>): Heights =>
  finish(cleanHeightsInSteps(...given));
