import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_TILE_ZOOM, type Coverage } from '@dustline/core/schemas/region';
import { readColumns } from '../columnFile';
import { HEIGHTS, PIXELS } from '../raster/cellKinds';
import { openRasterStore, type RasterStore } from '../raster/rasterStore';

/** Shapes are generalised once for each run of zooms. These are the runs' closest zooms. */
export const SHAPE_ZOOMS = [4, 7, 9, 11, 12, 13, MAX_TILE_ZOOM];

/** Labels are placed afresh for every zoom. The world beyond the region is the same at all. */
export type TableName = `${'shapes' | 'labels'}-${number}` | 'world';

/** For each table that holds anything, a Flatbush of its chunks, and where each begins and ends. */
export type ChunkIndex = Record<`${string}.tree`, Uint8Array> &
  Record<`${string}.spans`, Float64Array>;

export const featurePaths = (packDir: string): { chunks: string; index: string } => ({
  chunks: join(packDir, 'features.bin'),
  index: join(packDir, 'features.index'),
});

/** All that tiles are drawn from. Any thread can read it, even after the pack is replaced. */
export interface MapData {
  coverage: Coverage;
  features: { file: number; index: ChunkIndex };
  terrain: RasterStore;
  imagery: RasterStore;
}

export async function openMapData(packDir: string, coverage: Coverage): Promise<MapData> {
  const paths = featurePaths(packDir);
  return {
    coverage,
    features: { index: await readColumns(paths.index), file: openSync(paths.chunks, 'r') },
    terrain: openRasterStore(packDir, HEIGHTS),
    imagery: openRasterStore(packDir, PIXELS),
  };
}

export function closeMapData({ features, terrain, imagery }: MapData): void {
  for (const { file } of [features, terrain, imagery]) closeSync(file);
}
