import { createHash } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import { writeAt } from '../building/scratch';
import { boundsOfPlacement, placeRasterFiles, type Cells, type RasterFile } from './raster';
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
  type StoredRaster,
} from './rasterStore';

/** As tall as the tiles of a cloud-optimised GeoTIFF, so that each is decoded once. */
const BAND_ROWS = 1024;
/** Tiles of one set share no more than their edges. */
const SHARED_EDGE_CELLS = 2;

/** One file to copy into its place in a store, which holds the coarser ones beneath it already. */
export interface RasterCopy {
  path: string;
  levels: StoredLevel[];
  store: RasterStore;
}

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

/** Writes a file's cells and its overviews, and gives its digest. */
export async function copyRaster<C extends Cells>(
  kind: RasterKind<C>,
  { placement, readRows }: RasterFile<C>,
  { levels, store }: RasterCopy,
): Promise<string> {
  async function writeLevel(
    { width, height, firstBlock }: StoredLevel,
    rowsOf: (top: number, bottom: number) => C | Promise<C>,
  ): Promise<void> {
    for (let top = 0, at = firstBlock * BLOCK_BYTES; top < height; top += BAND_ROWS) {
      const blocks = intoBlocks(await rowsOf(top, Math.min(height, top + BAND_ROWS)), width, kind);
      writeAt(store.file, blocks, at);
      at += blocks.length;
    }
  }

  const hash = createHash('sha1').update(JSON.stringify(placement));
  await writeLevel(levels[0], async (top, bottom) => {
    const rows = await readRows(top, bottom);
    hash.update(rows);
    return rows;
  });
  for (let level = 1; level < levels.length; level++) {
    const at = levelReader(store.file, kind)(levels[level - 1]);
    const { width } = levels[level];
    await writeLevel(levels[level], (top, bottom) => {
      const rows = kind.createCells(width * (bottom - top));
      for (let y = top * 2, i = 0; y < bottom * 2; y += 2) {
        for (let x = 0; x < width * 2; x += 2)
          rows[i++] = kind.merge(at(x, y), at(x + 1, y), at(x, y + 1), at(x + 1, y + 1));
      }
      return rows;
    });
  }
  return hash.digest('hex');
}

function overlap({ bounds: a, placement }: StoredRaster, { bounds: b }: StoredRaster): boolean {
  const across = (Math.min(a.east, b.east) - Math.max(a.west, b.west)) / (a.east - a.west);
  const down = (Math.min(a.north, b.north) - Math.max(a.south, b.south)) / (a.north - a.south);
  return Math.min(across * placement.width, down * placement.height) > SHARED_EDGE_CELLS;
}

/**
 * Lays files out in a store, and has `copyAll` fill it in. Each keeps its own grid, so nothing is
 * resampled twice. Files are copied side by side, but only after the coarser ones beneath them.
 */
export async function writeRasterStore<C extends Cells>(
  { paths, packDir }: { paths: string[]; packDir: string },
  kind: RasterKind<C>,
  openFile: (path: string) => Promise<RasterFile<C>>,
  copyAll: (copies: RasterCopy[], shareOfAll: number) => Promise<string[]>,
): Promise<void> {
  let blockCount = 0;
  const files = (await placeRasterFiles(paths, openFile)).map(({ path, placement }) => {
    const levels: StoredLevel[] = [];
    for (let shrink = 1, side = Infinity; side > BLOCK_SIDE; shrink *= 2) {
      const [width, height] = [placement.width, placement.height].map((n) => Math.ceil(n / shrink));
      levels.push({ width, height, firstBlock: blockCount });
      blockCount += blocksAlong(width) * blocksAlong(height);
      side = Math.max(width, height);
    }
    return {
      path,
      raster: { placement, bounds: boundsOfPlacement(placement), levels, digest: '' },
    };
  });
  const copied = (): StoredRaster[] =>
    files.flatMap(({ raster }) => (raster.digest ? raster : [])).reverse();

  const storeFiles = storePaths(packDir, kind);
  const output = await open(storeFiles.cells, 'w+');
  try {
    for (let waiting = files; waiting.length > 0;) {
      const ready = waiting.filter(({ raster }, i, all) =>
        all.slice(0, i).every((coarser) => !overlap(coarser.raster, raster)),
      );
      const store = { file: output.fd, rasters: copied() };
      const copies = ready.map(({ path, raster }) => ({ path, levels: raster.levels, store }));
      const digests = await copyAll(copies, ready.length / files.length);
      ready.forEach(({ raster }, i) => (raster.digest = digests[i]));
      waiting = waiting.filter(({ raster }) => !raster.digest);
    }
    await writeFile(storeFiles.index, JSON.stringify(copied()));
  } finally {
    await output.close();
  }
}
