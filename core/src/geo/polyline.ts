import { decode, encode } from '@googlemaps/polyline-codec';
import type { Steps } from '../steps';
import type { LinePoint } from './point';

const POINTS_AT_ONCE = 2000;

/** A line as an encoded polyline of precision 5, without its heights. */
export const encodeLine = (line: readonly LinePoint[]): string =>
  encode(line.map(([lat, lon]) => [lat, lon]));

export function* encodeLineInSteps(line: readonly LinePoint[]): Steps<string> {
  let polyline = encodeLine(line.slice(0, 1));
  for (let last = 0; last < line.length - 1; last += POINTS_AT_ONCE) {
    yield;
    // Each point is written as its step from the one before.
    const run = encodeLine(line.slice(last, last + POINTS_AT_ONCE + 1));
    polyline += run.slice(encodeLine([line[last]]).length);
  }
  return polyline;
}

export const decodeLine = (polyline: string): LinePoint[] => decode(polyline);
