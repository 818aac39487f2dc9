import { boundsAround } from '@dustline/core/geo/bounds';
import { toLinePoint, type LinePoint } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { blockOf, cellAt } from '@dustline/core/map/cells';
import { blocksNear } from '@dustline/core/offline/nearBlocks';
import { cellsOf, isTooLarge } from '@dustline/core/offline/packShape';
import { findTurnOffs } from '@dustline/core/routing/turnOffs';
import { OVERNIGHT_M, overnightSchema } from '@dustline/core/schemas/overnight';
import { MAX_DETOUR_M, type Poi } from '@dustline/core/schemas/place';
import { findInLists } from '@dustline/core/search/listIndex';
import { searchIndex } from '@dustline/core/search/placeSearch';
import type { SearchEntry } from '@dustline/core/search/terms';
import type { Basics } from '../basics';
import type { OfflinePlaces } from '../places/turnOffs.service';
import { finishInSlices, inSlices } from '../runtime/inSlices';
import { CORRIDOR_KINDS, type BlockFiles, type StoredBlock } from './blockFiles.service';
import type { PackList } from './packList.service';
import type { PackRoads } from './packRoads.service';

/** About 40 MB of memory. Past this, the farthest blocks are left out. */
const MAX_LOADED_PLACES = 150_000;

export function createPackPlaces({
  runtime,
  packList,
  blockFiles,
  packRoads,
}: Basics & { packList: PackList; blockFiles: BlockFiles; packRoads: PackRoads }): OfflinePlaces {
  /** What the last look-up read, since the next is mostly about the same ground. */
  let loaded = new Map<StoredBlock, SearchEntry[]>();

  async function listsNear(line: readonly LinePoint[], reachM: number): Promise<SearchEntry[][]> {
    const lists = new Map<StoredBlock, SearchEntry[]>();
    let count = 0;
    await inSlices(runtime, blocksNear(blockFiles.stored(), line, reachM), async (block) => {
      if (count > MAX_LOADED_PLACES) return;
      const list = loaded.get(block) ?? (await blockFiles.readPlaces(block)) ?? [];
      lists.set(block, list);
      count += list.length;
    });
    loaded = lists;
    return [...lists.values()];
  }

  return {
    pois: async (kind, line, reachM) =>
      (await listsNear(line, reachM))
        .flatMap((list) => list.filter((entry) => entry.kind === kind))
        .map(({ words: _words, ele: _ele, ...poi }) => poi as Poi),
    overnights: async (line) =>
      (await listsNear(line, OVERNIGHT_M)).flat().flatMap(({ lat, lon, name, kind: its }) => {
        const kind = overnightSchema.shape.kind.options.find((one) => one === its);
        return kind ? { lat, lon, name, kind } : [];
      }),
    holds(kind, centre, radiusM) {
      const box = boundsAround(centre, radiusM);
      if (!blockFiles.holds(cellAt(centre)) || isTooLarge(box)) return false;
      return [...cellsOf({ box, closeUp: false })].every((cell) =>
        packList
          .packs()
          .some(
            ({ shape, blocks, hasCorridor }) =>
              cellsOf(shape).has(cell) &&
              (blocks[blockOf(cell)] || (hasCorridor && CORRIDOR_KINDS.includes(kind))),
          ),
      );
    },
    hasPlaces: () => blockFiles.stored().length > 0,
    async search(text, near) {
      const lists = await listsNear(near ? [toLinePoint(near)] : [], Infinity);
      return searchIndex(
        (terms, around) => finishInSlices(runtime, findInLists(lists, terms, around)),
        text,
        near,
      );
    },
    async turnOffs(question) {
      const places = question.places.filter((place) => packRoads.reaches([place]));
      const polyline = decodeLine(question.polyline);
      if (places.length === 0) return question.places.map(() => undefined);
      const request = { ...question, polyline, places };
      const found = await packRoads
        .near(polyline, MAX_DETOUR_M)
        .then((roads) => roads && finishInSlices(runtime, findTurnOffs(roads.graph, request)))
        .catch(() => undefined);
      return question.places.map((place) => found?.[places.indexOf(place)]);
    },
  };
}
