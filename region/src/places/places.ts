import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Workplace } from '../building/task';
import { readCells, type MapPart } from '../osm/sortedMap';
import { findPlaces, type RegionPlace } from './findPlaces';

/** Each line is a list of places. */
const PLACES_FILE = 'places.jsonl';
const PLACES_IN_LINE = 2000;

function* linesOf(places: RegionPlace[]): Generator<string> {
  for (let first = 0; first < places.length; first += PLACES_IN_LINE)
    yield `${JSON.stringify(places.slice(first, first + PLACES_IN_LINE))}\n`;
}

export const writePlaces = (
  { scratch }: Workplace,
  { part, packDir }: { part: MapPart; packDir: string },
): Promise<void> =>
  writeFile(join(packDir, PLACES_FILE), linesOf(findPlaces(readCells(scratch, part))));

export async function readPlaces(packDir: string): Promise<RegionPlace[]> {
  const input = createReadStream(join(packDir, PLACES_FILE));
  const lines: RegionPlace[][] = [];
  for await (const line of createInterface({ input })) lines.push(JSON.parse(line));
  return lines.flat();
}
