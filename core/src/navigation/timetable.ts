import { segmentAt } from '../geo/line';
import { UNKNOWN_GROUND_KMH } from '../route/guide';
import type { SurfaceSpan } from '../schemas/guide';
import { SECOND_MS } from '../time';

const LONGEST_STEP_MS = 15 * SECOND_MS;

/** The estimated riding time from the start of a line to places along it. */
export interface Timetable {
  atM: number[];
  seconds: number[];
}

export function buildTimetable(spans: readonly SurfaceSpan[], lengthM: number): Timetable {
  const atM = [0];
  const seconds = [0];
  const extend = (toM: number, durationS?: number): void => {
    const last = atM.length - 1;
    const stepM = Math.max(0, toM - atM[last]);
    atM.push(atM[last] + stepM);
    seconds.push(seconds[last] + (durationS || stepM / (UNKNOWN_GROUND_KMH / 3.6)));
  };
  for (const { fromM, toM, durationS } of spans) {
    extend(fromM);
    extend(toM, durationS);
  }
  extend(lengthM);
  return { atM, seconds };
}

export function secondsLeft({ atM, seconds }: Timetable, fromM: number): number {
  const i = segmentAt(atM, fromM);
  const fraction = Math.min(1, (fromM - atM[i]) / (atM[i + 1] - atM[i] || 1));
  return seconds[seconds.length - 1] - seconds[i] - (seconds[i + 1] - seconds[i]) * fraction;
}

/** The time that the rider has taken while moving, against what the timetable allowed. */
export interface Pace {
  riddenS: number;
  plannedS: number;
}

/** A quarter of an hour on time, so that the first few bends do not swing the estimate. */
export const PLANNED_PACE: Pace = { riddenS: 900, plannedS: 900 };

export function trackPace(
  timetable: Timetable,
  pace: Pace,
  fromM: number,
  toM: number,
  tookMs: number,
): Pace {
  if (tookMs <= 0 || tookMs > LONGEST_STEP_MS) return pace;
  const plannedS = secondsLeft(timetable, fromM) - secondsLeft(timetable, toM);
  return {
    riddenS: pace.riddenS + tookMs / SECOND_MS,
    plannedS: Math.max(PLANNED_PACE.plannedS, pace.plannedS + plannedS),
  };
}
