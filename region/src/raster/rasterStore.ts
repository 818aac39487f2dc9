import { openSync, readFileSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import type { Bounds } from '@dustline/core/geo/bounds';
import { cellProjection, type CellProjection, type Cells, type Placement } from './raster';

const BLOCK_BITS = 6;
export const BLOCK_SIDE = 1 << BLOCK_BITS;
export const BLOCK_BYTES = BLOCK_SIDE * BLOCK_SIDE * 4;
/** 16 MB for each thread. The system's file cache holds the rest, once for them all. */
const CACHED_BLOCKS = 1024;

/** What a store holds: heights or pixels. */
export interface RasterKind<C extends Cells> {
  name: string;
  createCells(length: number): C;
  /** One cell of an overview from the four below it. */
  merge(a: number, b: number, c: number, d: number): number;
}

export interface StoredLevel {
  width: number;
  height: number;
  firstBlock: number;
}

export interface StoredRaster {
  placement: Placement;
  bounds: Bounds;
  /** Of its cells and where they lie. */
  digest: string;
  /** The cells, then overviews of half the size each. */
  levels: StoredLevel[];
}

/** An open file of square blocks. Any thread can read it, even after the pack is replaced. */
export interface RasterStore {
  file: number;
  /** Finest first. */
  rasters: StoredRaster[];
}

/** Reads a cell; past the edge it reads the nearest one. */
export type CellAt = (column: number, row: number) => number;

export interface Raster extends CellProjection, Omit<StoredRaster, 'levels'> {
  levels: CellAt[];
}

export const storePaths = (
  packDir: string,
  { name }: RasterKind<Cells>,
): { cells: string; index: string } => ({
  cells: join(packDir, `${name}.bin`),
  index: join(packDir, `${name}.json`),
});

export function openRasterStore(packDir: string, kind: RasterKind<Cells>): RasterStore {
  const paths = storePaths(packDir, kind);
  return {
    rasters: JSON.parse(readFileSync(paths.index, 'utf8')),
    file: openSync(paths.cells, 'r'),
  };
}

export const blocksAlong = (cells: number): number => Math.ceil(cells / BLOCK_SIDE);

export const blockOf = (column: number, row: number, blocksAcross: number): number =>
  (row >> BLOCK_BITS) * blocksAcross + (column >> BLOCK_BITS);

export const placeInBlock = (column: number, row: number): number =>
  ((row & (BLOCK_SIDE - 1)) << BLOCK_BITS) | (column & (BLOCK_SIDE - 1));

export function levelReader(file: number, kind: RasterKind<Cells>): (level: StoredLevel) => CellAt {
  const blocks = new LRUCache<number, Cells>({
    max: CACHED_BLOCKS,
    memoMethod(block) {
      const cells = kind.createCells(BLOCK_SIDE * BLOCK_SIDE);
      readSync(file, cells, 0, BLOCK_BYTES, block * BLOCK_BYTES);
      return cells;
    },
  });
  let lastBlock = -1;
  let lastCells: Cells;
  return ({ width, height, firstBlock }) => {
    const across = blocksAlong(width);
    return (column, row) => {
      const x = column < 0 ? 0 : column < width ? column : width - 1;
      const y = row < 0 ? 0 : row < height ? row : height - 1;
      const block = firstBlock + blockOf(x, y, across);
      if (block !== lastBlock) {
        lastCells = blocks.memo(block);
        lastBlock = block;
      }
      return lastCells[placeInBlock(x, y)];
    };
  };
}

export function readRasters({ file, rasters }: RasterStore, kind: RasterKind<Cells>): Raster[] {
  const readLevel = levelReader(file, kind);
  return rasters.map((raster) => ({
    ...raster,
    ...cellProjection(raster.placement),
    levels: raster.levels.map(readLevel),
  }));
}
