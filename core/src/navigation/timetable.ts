import { segmentAt } from '../geo/line';
import type { SurfaceSpan } from '../schemas/guide';

// For ground that the map says nothing about: a mixed day's average.
const UNKNOWN_GROUND_MPS = 40 / 3.6;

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
    seconds.push(seconds[last] + (durationS || stepM / UNKNOWN_GROUND_MPS));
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
