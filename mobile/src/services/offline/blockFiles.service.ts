import { strFromU8 } from 'fflate';
import { Refusal } from '@dustline/core/api/errors';
import { MAX_HELD_DIGESTS, packApi } from '@dustline/core/api/packs';
import type { Cell } from '@dustline/core/map/cells';
import { memoize } from '@dustline/core/memoize';
import type { HeldRoads } from '@dustline/core/offline/nearBlocks';
import { cellsOf } from '@dustline/core/offline/packShape';
import { readGraph, type Extract } from '@dustline/core/routing/graph';
import type { Poi } from '@dustline/core/schemas/place';
import { indexWords, type SearchEntry } from '@dustline/core/search/terms';
import { MINUTE_MS } from '@dustline/core/time';
import type { HeldBlock, Pack } from '../../stores/packStore';
import type { Basics } from '../basics';
import type { Disk } from './disk.service';
import { blocksOf, packFolder, type PackList } from './packList.service';

/** Files here are named by their content, so packs share them and an update keeps the unchanged. */
const SHARED = 'packs/blocks';
const BLOCK_TIMEOUT_MS = 10 * MINUTE_MS;

/** A block on the phone, or the whole corridor of a pack from the first release. */
export interface StoredBlock extends HeldRoads {
  pack: Pack;
  /** Absent for a corridor, as are the heights. */
  block?: number;
  roads: string;
  heights?: string;
  places: string;
}

export const notWhole = (): Refusal =>
  new Refusal('unavailable', 'Part of the pack did not arrive whole.');

export const CORRIDOR_KINDS = ['fuel', 'food'];

const filesOf = (
  pack: Pack,
  block: number,
  digest: string,
): Record<'roads' | 'heights' | 'places', string> => ({
  roads: `${SHARED}/${digest}.roads`,
  heights: `${SHARED}/${digest}.heights`,
  places: `${packFolder(pack)}/${block}`,
});

const storedIn = memoize((packs: Pack[]): StoredBlock[] => [
  ...packs.flatMap((pack) =>
    blocksOf(pack.shape).flatMap(([block, cells]) => {
      const held = pack.blocks[block];
      return held
        ? { pack, block, cells, bytes: held.bytes, ...filesOf(pack, block, held.digest) }
        : [];
    }),
  ),
  ...packs
    .filter(({ hasCorridor }) => hasCorridor)
    .map((pack) => ({
      pack,
      cells: [...cellsOf(pack.shape)],
      // The size of its roads was not noted, but they were about this share.
      bytes: pack.bytes / 10,
      roads: `${packFolder(pack)}/graph`,
      places: packFolder(pack),
    })),
]);

const cellsIn = memoize((blocks: StoredBlock[]) => new Set(blocks.flatMap(({ cells }) => cells)));

export type BlockFiles = ReturnType<typeof createBlockFiles>;

export function createBlockFiles({
  phone,
  net,
  storage,
  disk,
  packList,
}: Basics & { disk: Disk; packList: PackList }) {
  /** Those of the newest pack first. */
  const stored = (): StoredBlock[] => storedIn(packList.packs());

  async function read(name: string): Promise<ArrayBufferLike | undefined> {
    const bytes = await phone.files.readBytes(storage.pathOf(name));
    return bytes && new Uint8Array(bytes).buffer;
  }

  /** Each gives nothing if its file is missing or damaged. */
  async function readRoads({ roads }: Pick<StoredBlock, 'roads'>): Promise<Extract | undefined> {
    const buffer = await read(roads);
    try {
      return buffer && readGraph(buffer);
    } catch {
      // Once it is gone, it is fetched again.
      await storage.erase(roads);
      return undefined;
    }
  }

  /** Those whose files are gone or cut short, as far as can be told without reading them. */
  async function findLost(): Promise<StoredBlock[]> {
    const blocks = stored();
    const sizes = new Map<string | undefined, number>();
    for (const folder of [SHARED, ...packList.packs().map(packFolder)]) {
      for (const { name, size } of await phone.files.list(storage.pathOf(folder)))
        sizes.set(`${folder}/${name}`, size);
    }
    return blocks.filter(({ roads, heights, places, bytes }) =>
      heights
        ? Number(sizes.get(roads)) + Number(sizes.get(heights)) !== bytes || !sizes.has(places)
        : !sizes.has(roads),
    );
  }

  return {
    stored,
    holds: (cell: Cell) => cellsIn(stored()).has(cell),
    async download(
      pack: Pack,
      [block, cells]: [number, Cell[]],
      signal: AbortSignal,
    ): Promise<Omit<HeldBlock, 'regionVersion'>> {
      const options = { signal, timeoutMs: BLOCK_TIMEOUT_MS };
      const lost = (await findLost()).map(({ roads }) => roads);
      const held = stored()
        .filter((other) => other.block === block && !lost.includes(other.roads))
        .flatMap((other) => other.pack.blocks[block]?.digest ?? [])
        .slice(0, MAX_HELD_DIGESTS);
      const places = await net.api(packApi.places, { body: { cells } }, options);
      const [name, roads, heights] = await net.api(
        packApi.roads,
        { body: { cells, held } },
        options,
      );
      const digest = name && strFromU8(name);
      if (!heights && !held.includes(digest)) throw notWhole();

      const files = filesOf(pack, block, digest);
      if (heights) {
        await disk.writeWhole(storage.pathOf(files.roads), roads);
        await disk.writeWhole(storage.pathOf(files.heights), heights);
      }
      await storage.document(files.places).save(places);
      const [graph, ground] = [await readRoads(files), await read(files.heights)];
      if (!graph || !ground || !(await storage.document(files.places).load())) throw notWhole();
      return { digest, bytes: graph.pointLat.buffer.byteLength + ground.byteLength };
    },
    readRoads,
    readHeights: async ({ heights }: StoredBlock) => (heights ? read(heights) : undefined),
    async readPlaces({ block, places }: StoredBlock): Promise<SearchEntry[] | undefined> {
      if (block !== undefined) return storage.document<SearchEntry[]>(places).load();
      const lists = await Promise.all(
        CORRIDOR_KINDS.map((kind) =>
          storage.document<{ pois: Poi[] }[]>(`${places}/${kind}`).load(),
        ),
      );
      return lists
        .flatMap((areas) => areas ?? [])
        .flatMap(({ pois }) =>
          pois.map((poi) => ({ ...poi, words: indexWords([poi.name ?? '']) })),
        );
    },
    findLost,
    /** Removes the shared files that no pack needs, but for one that is on its way out. */
    async removeUnused(leaving?: Pack): Promise<void> {
      if (packList.isDamaged()) return;
      const staying = stored().filter(({ pack }) => pack.id !== leaving?.id);
      const used = new Set(staying.flatMap(({ roads, heights }) => [roads, heights]));
      for (const name of await storage.list(SHARED)) {
        if (!used.has(`${SHARED}/${name}`)) await storage.erase(`${SHARED}/${name}`);
      }
    },
    async removeCorridor(pack: Pack): Promise<void> {
      for (const name of ['graph', ...CORRIDOR_KINDS])
        await storage.erase(`${packFolder(pack)}/${name}`);
    },
  };
}
