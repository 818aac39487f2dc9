import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { regionInfoSchema, type RegionInfo } from '@dustline/core/schemas/region';
import { openRoads, type Roads } from './roads/roads';
import type { RegionOptions } from './sources';
import { openTerrain } from './terrain/terrain';
import { openTiles, type Tiles } from './tiles/tiles';

export interface Region {
  info: RegionInfo;
  roads: Roads;
  tiles: Tiles;
  close(): Promise<void>;
}

export async function openRegion(packDir: string, options: RegionOptions = {}): Promise<Region> {
  const info = regionInfoSchema.parse(
    JSON.parse(await readFile(join(packDir, 'manifest.json'), 'utf8')),
  );
  const { heightAt } = await openTerrain(packDir);
  const roads = await openRoads(packDir, heightAt, options);
  const tiles = await openTiles(packDir, info, options);
  return {
    info,
    roads,
    tiles,
    async close() {
      await Promise.all([roads.close(), tiles.close()]);
    },
  };
}
