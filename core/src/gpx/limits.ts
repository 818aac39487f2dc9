import { Refusal } from '../api/errors';
import { MAX_FILE_POINTS } from '../schemas/common';
import { MAX_LANDMARKS } from '../schemas/route';

const MEBIBYTE = 1024 * 1024;

/** The most that is imported in one go. A larger file is imported in parts. */
export const GPX_LIMITS = { bytes: 10 * MEBIBYTE, points: MAX_FILE_POINTS };

const FILE_LIMITS = {
  bytes: { most: 50 * MEBIBYTE, excess: 'is larger than 50 MB' },
  unpackedBytes: { most: 50 * MEBIBYTE, excess: 'unpacks to more than 50 MB' },
  points: { most: 500_000, excess: 'has more than 500,000 points' },
  waypoints: { most: MAX_LANDMARKS, excess: 'has more than 5,000 waypoints' },
  tracks: { most: 1000, excess: 'has more than 1,000 tracks' },
  entries: { most: 5000, excess: 'holds more than 5,000 files' },
  elementLength: { most: GPX_LIMITS.bytes, excess: 'has a single item of more than 10 MB' },
};

export function checkGpxLimit(limit: keyof typeof FILE_LIMITS, count: number): void {
  const { most, excess } = FILE_LIMITS[limit];
  if (count > most)
    throw new Refusal('too_large', `This file ${excess}, which is the most that Dustline imports.`);
}

export type FileFormat = 'GPX' | 'KML' | 'zip';

/** The cause goes on a second line. */
export const notValid = (format: FileFormat, cause?: string): Refusal =>
  new Refusal('invalid_input', `Not a valid ${format} file${cause ? `\n${cause}` : ''}`);

export const CUT_OFF = 'The file is cut off. Download it again.';
