import { statSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Workplace } from '../building/task';
import { readCells, type MapPart } from '../osm/sortedMap';
import { findPlaces, type RegionPlace } from './findPlaces';

/** Each line is a list of places. */
const PLACES_FILE = 'places.jsonl';
const PLACES_IN_LINE = 400;

function* linesOf(places: RegionPlace[]): Generator<string> {
  for (let first = 0; first < places.length; first += PLACES_IN_LINE)
    yield `${JSON.stringify(places.slice(first, first + PLACES_IN_LINE))}\n`;
}

export const writePlaces = (
  { scratch }: Workplace,
  { part, packDir }: { part: MapPart; packDir: string },
): Promise<void> =>
  writeFile(join(packDir, PLACES_FILE), linesOf(findPlaces(readCells(scratch, part))));

export const placeBytesOf = (packDir: string): number => statSync(join(packDir, PLACES_FILE)).size;

/** A pack's places, so few at a time that the server's own thread can take them in passing. */
export async function* readPlaces(packDir: string): AsyncGenerator<RegionPlace[]> {
  const file = await open(join(packDir, PLACES_FILE));
  try {
    for await (const line of file.readLines()) yield JSON.parse(line);
  } finally {
    await file.close();
  }
}
