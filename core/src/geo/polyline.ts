import { decode, encode } from '@googlemaps/polyline-codec';
import type { LinePoint } from './point';

/** A line as an encoded polyline of precision 5, without its heights. */
export const encodeLine = (line: readonly LinePoint[]): string =>
  encode(line.map(([lat, lon]) => [lat, lon]));

export const decodeLine = (polyline: string): LinePoint[] => decode(polyline);
