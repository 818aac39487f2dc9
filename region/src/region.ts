import type { RegionInfo } from '@dustline/core/schemas/region';
import { readRegionInfo } from './manifest';
import type { RegionPlace } from './places/findPlaces';
import { placeBytesOf, readPlaces } from './places/places';
import { openRoads, type Roads } from './roads/roads';
import { openTerrain } from './terrain/terrain';
import { openTiles, type TileOptions, type Tiles } from './tiles/tiles';

export interface Region {
  info: RegionInfo;
  roads: Roads;
  tiles: Tiles;
  placeBytes: number;
  readPlaces(): AsyncIterable<RegionPlace[]>;
  close(): Promise<void>;
}

export async function openRegion(packDir: string, options: TileOptions = {}): Promise<Region> {
  const info = await readRegionInfo(packDir);
  const terrain = await openTerrain(packDir);
  const roads = await openRoads(packDir, terrain.heightAt, options);
  const tiles = await openTiles(packDir, info, options);
  return {
    // Phones renew their tiles when this changes, so it covers the style as well as the pack.
    info: { ...info, version: tiles.version },
    roads,
    tiles,
    placeBytes: placeBytesOf(packDir),
    readPlaces: () => readPlaces(packDir),
    async close() {
      await Promise.all([roads.close(), tiles.close()]);
      terrain.close();
    },
  };
}
