import { Refusal } from '@dustline/core/api/errors';
import { lengthM } from '@dustline/core/geo/line';
import { toLinePoint, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { cellAt } from '@dustline/core/map/cells';
import { readHeights } from '@dustline/core/offline/cellHeights';
import { blocksNear, cellsAlong, roadsToLoad } from '@dustline/core/offline/nearBlocks';
import { createQueue } from '@dustline/core/queue';
import type { Extract, Graph } from '@dustline/core/routing/graph';
import { joinGraphs } from '@dustline/core/routing/join';
import { drapeLine, matchWithHeights, type HeightAt } from '@dustline/core/routing/lineHeights';
import { Router } from '@dustline/core/routing/router';
import { MINUTE_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { OfflineMatching } from '../library/mapMatching.service';
import type { OfflineRoads } from '../routing/routing.service';
import { finishInSlices } from '../runtime/inSlices';
import type { BlockFiles } from './blockFiles.service';
import type { PackList } from './packList.service';

/** A way is sought this far to either side of the straight line, and if need be much further. */
const REACH = { leastM: 10_000, shareOfSpan: 0.5, widestM: 200_000 };
const AROUND_RIDER_M = 2000;
const KEPT_IDLE_MS = 10 * MINUTE_MS;

interface Roads {
  files: string[];
  graph: Graph;
}

export interface PackRoads extends OfflineRoads, OfflineMatching {
  /** The roads of all packs near a line, as one graph. Only the last that was needed stays in memory. */
  near(line: readonly LinePoint[], reachM: number): Promise<Roads | undefined>;
  graphAt(point: LatLon): Promise<Graph | undefined>;
}

export function createPackRoads({
  runtime,
  packList,
  blockFiles,
}: Basics & { packList: PackList; blockFiles: BlockFiles }): PackRoads {
  const enqueue = createQueue();
  const reaches: PackRoads['reaches'] = (points) => points.map(cellAt).every(blockFiles.holds);
  let loaded: Roads | undefined;
  let usedAt = 0;

  const near: PackRoads['near'] = (line, reachM) =>
    enqueue(async () => {
      const blocks = roadsToLoad(blockFiles.stored(), line, reachM);
      usedAt = runtime.now();
      if (blocks.length === 0) return undefined;
      if (blocks.every(({ roads }) => loaded?.files.includes(roads))) return loaded;

      loaded = undefined;
      const parts = new Map<string, Extract>();
      for (const block of blocks) {
        const part = await blockFiles.readRoads(block);
        if (part) parts.set(block.roads, part);
        else await runtime.attempt(() => packList.changePack(block.pack.id, { complete: false }));
      }
      if (parts.size === 0) return undefined;
      const graph = await finishInSlices(runtime, joinGraphs([...parts.values()]));
      return (loaded = { files: [...parts.keys()], graph });
    });

  async function groundAlong(line: LinePoint[]): Promise<HeightAt> {
    const blocks = await Promise.all(
      blocksNear(blockFiles.stored(), line, 0).map(blockFiles.readHeights),
    );
    return readHeights(blocks.flatMap((heights) => heights ?? []));
  }

  packList.store.subscribe(({ packs }, before) => {
    if (packs.length < before.packs.length) loaded = undefined;
  });
  runtime.add({
    tick(now) {
      if (Math.abs(now - usedAt) > KEPT_IDLE_MS) loaded = undefined;
    },
  });

  return {
    near,
    reaches,
    graphAt: async (point) =>
      reaches([point]) ? (await near([toLinePoint(point)], AROUND_RIDER_M))?.graph : undefined,
    async route(points, find, { reachM = 0, signal }) {
      // Searches take turns, so each has a router of its own.
      const search = ({ graph }: Roads) =>
        finishInSlices(runtime, find(new Router(graph, { covers: () => true })), () => {
          if (signal?.aborted) throw new Refusal('unavailable', 'The search was called off.');
        });
      const line = points.map(toLinePoint);
      let searched: Roads | undefined;
      for (const widthM of [
        Math.max(reachM, REACH.leastM, REACH.shareOfSpan * lengthM(line)),
        REACH.widestM,
      ]) {
        const roads = await near(line, widthM);
        try {
          if (roads && roads !== searched) return await search(roads);
        } catch (error) {
          if (!(error instanceof Refusal && error.code === 'no_path')) throw error;
        }
        searched = roads;
      }
      throw new Refusal('no_path', 'You are offline, and your packs hold no way there.');
    },
    drape: async (line) =>
      cellsAlong(line).every(blockFiles.holds)
        ? drapeLine(line, true, await groundAlong(line))
        : undefined,
    hasRoads: () => blockFiles.stored().length > 0,
    async match(line) {
      const roads = cellsAlong(line).some(blockFiles.holds) ? await near(line, 0) : undefined;
      if (!roads) return undefined;
      return finishInSlices(runtime, matchWithHeights(roads.graph, line, await groundAlong(line)));
    },
  };
}
