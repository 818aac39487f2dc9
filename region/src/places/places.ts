import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OsmData } from '../sources';
import { findPlaces, type RegionPlace } from './findPlaces';

const PLACES_FILE = 'places.json';

export const buildPlaces = (osm: OsmData, packDir: string): Promise<void> =>
  writeFile(join(packDir, PLACES_FILE), JSON.stringify(findPlaces(osm)));

export const readPlaces = async (packDir: string): Promise<RegionPlace[]> =>
  JSON.parse(await readFile(join(packDir, PLACES_FILE), 'utf8'));
