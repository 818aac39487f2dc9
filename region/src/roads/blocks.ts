import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { writeBundle } from '@dustline/core/api/bundle';
import { centreOf } from '@dustline/core/geo/bounds';
import { cellBounds, type Cell } from '@dustline/core/map/cells';
import { CELL_HEIGHT_BYTES, writeHeights } from '@dustline/core/offline/cellHeights';
import { extractCells, roughBytesIn } from '@dustline/core/routing/extract';
import type { Graph } from '@dustline/core/routing/graph';
import type { HeightAt } from '../sources';

export interface Block {
  /** The same for as long as its roads and heights are, whatever else changes in the region. */
  digest: string;
  /** A bundle of the digest, the roads and the heights. */
  gzipped: Uint8Array;
}

export type BlockTasks = {
  block(cells: Cell[]): Block;
  blockBytes(cells: Cell[]): number;
};

/** Cuts out the roads and heights that phones keep in their packs. */
export const blockTasks = (graph: Graph, heightAt: HeightAt): BlockTasks => ({
  block(cells) {
    const [roads, heights] = [
      new Uint8Array(extractCells(graph, cells)),
      writeHeights(cells, heightAt),
    ];
    const digest = createHash('sha1').update(roads).update(heights).digest('hex').slice(0, 16);
    return { digest, gzipped: gzipSync(writeBundle([Buffer.from(digest), roads, heights])) };
  },
  blockBytes: (cells) =>
    cells.map(cellBounds).reduce((sum, bounds) => {
      const { lat, lon } = centreOf(bounds);
      return (
        sum +
        roughBytesIn(graph, bounds) +
        (heightAt(lat, lon) === undefined ? 0 : CELL_HEIGHT_BYTES)
      );
    }, 0),
});
