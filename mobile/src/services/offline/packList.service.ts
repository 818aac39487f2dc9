import type { StoreApi } from 'zustand';
import { decodeLine } from '@dustline/core/geo/polyline';
import { memoize } from '@dustline/core/memoize';
import { packTiles, type TileKey } from '@dustline/core/offline/packTiles';
import { createQueue } from '@dustline/core/queue';
import { createPackStore, type Pack, type PackState } from '../../stores/packStore';
import type { Basics } from '../basics';
import { inSlices } from '../runtime/inSlices';

const LIST = 'packs/list';

export interface PackList {
  store: StoreApi<PackState>;
  packs(): Pack[];
  changePacks(change: (packs: Pack[]) => Pack[]): Promise<void>;
  changePack(id: string, patch: Partial<Pack>): Promise<void>;
  /** Tells whether a pack of any rider on this phone, signed in or not, may need a tile. */
  pinnedTiles(): Promise<(key: TileKey) => boolean>;
}

export const packFolder = ({ id }: Pack): string => `packs/${id}`;
export const packCentreline = memoize((pack: Pack) => decodeLine(pack.polyline));
export const tilesOf = (pack: Pack): TileKey[] => packTiles(packCentreline(pack), pack.layers);

export function createPackList({ runtime, storage, phoneStorage }: Basics): PackList {
  const store = createPackStore();
  const kind = { merge: (older: Pack[], newer: Pack[]) => [...newer, ...older] };
  const stored = storage.document(LIST, kind);
  const enqueue = createQueue();
  const packs = (): Pack[] => store.getState().packs;

  const changePacks: PackList['changePacks'] = (change) =>
    enqueue(async () => {
      const changed = change(packs());
      await (changed.length > 0 ? stored.save(changed) : stored.remove());
      store.setState({ packs: changed });
    });

  runtime.add({ open: async () => store.setState({ packs: (await stored.load()) ?? [] }) });

  return {
    store,
    packs,
    changePacks,
    changePack: (id, patch) =>
      changePacks((all) => all.map((pack) => (pack.id === id ? { ...pack, ...patch } : pack))),
    async pinnedTiles() {
      const pinned = new Set<TileKey>();
      let isUnknown = stored.isDamaged();
      for (const riderId of isUnknown ? [] : await phoneStorage.riderIds()) {
        const list = phoneStorage.ofRider(riderId).document(LIST, kind);
        await inSlices(runtime, (await list.load()) ?? [], async (pack) => {
          for (const key of tilesOf(pack)) pinned.add(key);
        });
        isUnknown ||= list.isDamaged();
      }
      return (key) => isUnknown || pinned.has(key);
    },
  };
}
