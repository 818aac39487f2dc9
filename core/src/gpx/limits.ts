import { Refusal } from '../api/errors';
import { MAX_FILE_POINTS } from '../schemas/common';
import { MAX_LANDMARKS } from '../schemas/route';

export const GPX_LIMITS = {
  bytes: 10 * 1024 * 1024,
  points: MAX_FILE_POINTS,
  waypoints: MAX_LANDMARKS,
  routes: 1000,
};

const EXCESS: Record<keyof typeof GPX_LIMITS, string> = {
  bytes: 'is larger than 10 MB',
  points: 'has more than 50,000 points',
  waypoints: 'has more than 5,000 waypoints',
  routes: 'has more than 1,000 tracks',
};

export function checkGpxLimit(limit: keyof typeof GPX_LIMITS, count: number): void {
  if (count > GPX_LIMITS[limit])
    throw new Refusal('too_large', `This file ${EXCESS[limit]}. Split it and import the parts.`);
}

/** The cause goes on a second line. */
export const notGpx = (cause?: string): Refusal =>
  new Refusal('invalid_input', `Not a valid GPX file${cause ? `\n${cause}` : ''}`);
