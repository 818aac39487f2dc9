import { createHash } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import { boundsOfPlacement, type Cells, type RasterFile } from './raster';
import {
  BLOCK_BYTES,
  BLOCK_SIDE,
  blockOf,
  blocksAlong,
  levelReader,
  placeInBlock,
  storePaths,
  type RasterKind,
  type RasterStore,
  type StoredLevel,
} from './rasterStore';

/** As tall as the tiles of a cloud-optimised GeoTIFF, so that each is decoded once. */
const BAND_ROWS = 1024;

function intoBlocks(rows: Cells, width: number, kind: RasterKind<Cells>): Uint8Array {
  const height = rows.length / width;
  const across = blocksAlong(width);
  const blocks = kind.createCells(across * blocksAlong(height) * BLOCK_SIDE ** 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += BLOCK_SIDE) {
      const run = rows.subarray(y * width + x, y * width + Math.min(width, x + BLOCK_SIDE));
      blocks.set(run, blockOf(x, y, across) * BLOCK_SIDE ** 2 + placeInBlock(x, y));
    }
  }
  return new Uint8Array(blocks.buffer);
}

/**
 * Copies files, given coarsest first, into the pack with their overviews. Each keeps its own grid,
 * so nothing is resampled twice. `mend` can repair a file from the coarser ones already written.
 */
export async function writeRasterStore<C extends Cells>(
  packDir: string,
  kind: RasterKind<C>,
  files: RasterFile<C>[],
  onProgress: (fraction: number) => void,
  mend: (file: RasterFile<C>, coarser: RasterStore) => RasterFile<C> = (file) => file,
): Promise<void> {
  const paths = storePaths(packDir, kind);
  const output = await open(paths.cells, 'w+');
  const store: RasterStore = { file: output.fd, rasters: [] };
  let blockCount = 0;

  async function writeLevel(
    width: number,
    height: number,
    readRows: (top: number, bottom: number) => C | Promise<C>,
  ): Promise<StoredLevel> {
    const firstBlock = blockCount;
    for (let top = 0; top < height; top += BAND_ROWS) {
      const rows = await readRows(top, Math.min(height, top + BAND_ROWS));
      const blocks = intoBlocks(rows, width, kind);
      await output.appendFile(blocks);
      blockCount += blocks.length / BLOCK_BYTES;
    }
    return { width, height, firstBlock };
  }

  function writeOverview(finer: StoredLevel): Promise<StoredLevel> {
    const at = levelReader(store.file, kind)(finer);
    const width = Math.ceil(finer.width / 2);
    return writeLevel(width, Math.ceil(finer.height / 2), (top, bottom) => {
      const rows = kind.createCells(width * (bottom - top));
      for (let y = top * 2, i = 0; y < bottom * 2; y += 2) {
        for (let x = 0; x < width * 2; x += 2)
          rows[i++] = kind.merge(at(x, y), at(x + 1, y), at(x, y + 1), at(x + 1, y + 1));
      }
      return rows;
    });
  }

  try {
    for (const file of files) {
      const { placement, readRows } = mend(file, store);
      const hash = createHash('sha1').update(JSON.stringify(placement));
      let level = await writeLevel(placement.width, placement.height, async (top, bottom) => {
        const rows = await readRows(top, bottom);
        hash.update(rows);
        return rows;
      });
      const levels = [level];
      while (Math.max(level.width, level.height) > BLOCK_SIDE) {
        level = await writeOverview(level);
        levels.push(level);
      }
      const bounds = boundsOfPlacement(placement);
      store.rasters.unshift({ placement, bounds, levels, digest: hash.digest('hex') });
      onProgress(store.rasters.length / files.length);
    }
    await writeFile(paths.index, JSON.stringify(store.rasters));
  } finally {
    await output.close();
  }
}
