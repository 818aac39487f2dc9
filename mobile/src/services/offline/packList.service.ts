import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { cellAt, cellsByBlock } from '@dustline/core/map/cells';
import { memoize } from '@dustline/core/memoize';
import { cellsAlong } from '@dustline/core/offline/nearBlocks';
import {
  cellsOf,
  tileKeysOf,
  type PackShape,
  type TileKey,
} from '@dustline/core/offline/packShape';
import { createQueue } from '@dustline/core/queue';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import { createPackStore, type Pack } from '../../stores/packStore';
import type { Basics } from '../basics';
import { finishInSlices, inSlices } from '../runtime/inSlices';

const LIST = 'packs/list';

interface FirstPack extends Pick<
  Pack,
  'id' | 'layers' | 'bytes' | 'regionVersion' | 'complete' | 'routeChanged'
> {
  route: Pick<Route, 'id' | 'name' | 'color' | 'updatedAt'>;
  eventId?: string;
  polyline: string;
}

const fromFirstFormat = ({
  route: { updatedAt, ...route },
  eventId,
  polyline,
  ...pack
}: FirstPack): Pack => ({
  ...pack,
  subject: eventId ? { ...route, kind: 'event', id: eventId } : { ...route, kind: 'route' },
  shape: { polylines: [polyline], closeUp: true },
  routes: pack.routeChanged ? [] : [{ id: route.id, updatedAt }],
  wifiOnly: false,
  blocks: {},
  hasCorridor: !!pack.regionVersion,
});

const LIST_KIND = {
  migrations: [(packs: FirstPack[]) => packs.map(fromFirstFormat)],
  merge: (older: Pack[], newer: Pack[]) => [...newer, ...older],
};

export const packFolder = ({ id }: Pack): string => `packs/${id}`;
export const blocksOf = memoize((shape: PackShape) => [...cellsByBlock(cellsOf(shape))]);

/** The cells of the finished packs. */
export const coveredCells = memoize(
  (packs: Pack[]) =>
    new Set(packs.flatMap(({ complete, shape }) => (complete ? [...cellsOf(shape)] : []))),
);

export const packsWith = (packs: Pack[], layer: MapLayer): Pack[] =>
  packs.filter(({ layers }) => layers.includes(layer));

export function coversLine(packs: Pack[], line: readonly LinePoint[]): boolean {
  const covered = coveredCells(packs);
  return covered.size > 0 && cellsAlong(line).every((cell) => covered.has(cell));
}

/** Whether finished packs cover a point, but none of them has the closest zooms. */
export function lacksCloseUp(packs: Pack[], point: LatLon): boolean {
  const here = packs.filter(({ complete, shape }) => complete && cellsOf(shape).has(cellAt(point)));
  return here.length > 0 && !here.some(({ shape }) => shape.closeUp);
}

export type PackList = ReturnType<typeof createPackList>;

export function createPackList({ runtime, storage, phoneStorage }: Basics) {
  const store = createPackStore();
  const stored = storage.document(LIST, LIST_KIND);
  const enqueue = createQueue();
  const packs = (): Pack[] => store.getState().packs;

  const tilesOf = ({ shape, layers }: Pick<Pack, 'shape' | 'layers'>): Promise<TileKey[]> =>
    finishInSlices(runtime, tileKeysOf(shape, layers));

  async function tilesIn(some: Pack[]): Promise<Set<TileKey>> {
    const tiles = new Set<TileKey>();
    await inSlices(runtime, some, async (pack) => {
      for (const key of await tilesOf(pack)) tiles.add(key);
    });
    return tiles;
  }

  const changePacks = (change: (packs: Pack[]) => Pack[]): Promise<void> =>
    enqueue(async () => {
      const changed = change(packs());
      await (changed.length > 0 ? stored.save(changed) : stored.remove());
      store.setState({ packs: changed });
    });

  runtime.add({ open: async () => store.setState({ packs: (await stored.load()) ?? [] }) });

  return {
    store,
    packs,
    tilesOf,
    tilesIn,
    changePacks,
    changePack: (id: string, patch: Partial<Pack>) =>
      changePacks((all) => all.map((pack) => (pack.id === id ? { ...pack, ...patch } : pack))),
    /** There may be packs that the list does not show. */
    isDamaged: stored.isDamaged,
    /** Tells whether a pack of any rider on this phone, signed in or not, may need a tile. */
    async pinnedTiles(): Promise<(key: TileKey) => boolean> {
      const all: Pack[] = [];
      let isUnknown = stored.isDamaged();
      for (const riderId of isUnknown ? [] : await phoneStorage.riderIds()) {
        const list = phoneStorage.ofRider(riderId).document(LIST, LIST_KIND);
        all.push(...((await list.load()) ?? []));
        isUnknown ||= list.isDamaged();
      }
      const pinned = await tilesIn(all);
      return (key) => isUnknown || pinned.has(key);
    },
  };
}
