import { closeSync } from 'node:fs';
import { contains } from '@dustline/core/geo/bounds';
import type { Builder, Task } from '../building/task';
import { between, HEIGHTS } from '../raster/cellKinds';
import { openRasterStore, readRasters, type CellAt, type RasterStore } from '../raster/rasterStore';
import { copyRaster, writeRasterStore, type RasterCopy } from '../raster/writeRasterStore';
import { readNamed } from '../readSources';
import type { HeightAt } from '../sources';
import { openHeightFile } from './heightFiles';
import { withVoidsFilled } from './voids';

export interface Terrain {
  heightAt: HeightAt;
  close(): void;
}

function bilinearHeight(at: CellAt, column: number, row: number): number {
  const x = Math.floor(column - 0.5);
  const y = Math.floor(row - 0.5);
  const across = column - 0.5 - x;
  const upper = between(at(x, y), at(x + 1, y), across);
  const lower = between(at(x, y + 1), at(x + 1, y + 1), across);
  return between(upper, lower, row - 0.5 - y);
}

function heightReader(store: RasterStore): HeightAt {
  const rasters = readRasters(store, HEIGHTS);
  return (lat, lon) => {
    const point = { lat, lon };
    for (const raster of rasters) {
      if (!contains(raster.bounds, point)) continue;
      const [column, row] = raster.toCell(lat, lon);
      const { width, height } = raster.placement;
      if (column < 0 || row < 0 || column > width || row > height) continue;
      const heightM = bilinearHeight(raster.levels[0], column, row);
      if (!Number.isNaN(heightM)) return heightM;
    }
    return undefined;
  };
}

export const copyTerrain: Task<RasterCopy, string> = (_, copy) =>
  readNamed(copy.path, async (path) =>
    copyRaster(
      HEIGHTS,
      withVoidsFilled(await openHeightFile(path), heightReader(copy.store)),
      copy,
    ),
  );

export const buildTerrain = (
  { run }: Pick<Builder, 'run'>,
  files: { paths: string[]; packDir: string },
): Promise<void> =>
  writeRasterStore(files, HEIGHTS, openHeightFile, (...batch) =>
    run('terrain', copyTerrain, ...batch),
  );

export async function openTerrain(packDir: string): Promise<Terrain> {
  const store = openRasterStore(packDir, HEIGHTS);
  return { heightAt: heightReader(store), close: () => closeSync(store.file) };
}
