import type { LinePoint } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { packTiles, type TileKey } from '@dustline/core/offline/packTiles';
import { usePackStore, type Pack } from '../../stores/packStore';
import { inSlices } from '../../utils/inSlices';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedDocument, storedRiderIds, type Stored } from '../storage.service';

const storedPacks = (riderId?: string): Stored<Pack[]> =>
  storedDocument(riderPath('packs/list', riderId));

const inTurn = createSerialQueue();
const centrelines = new WeakMap<Pack, LinePoint[]>();

export const packFolder = ({ id }: Pack): string => riderPath(`packs/${id}`);

export function packCentreline(pack: Pack): LinePoint[] {
  const centreline = centrelines.get(pack) ?? decodeLine(pack.polyline);
  centrelines.set(pack, centreline);
  return centreline;
}

export const tilesOf = (pack: Pack): TileKey[] => packTiles(packCentreline(pack), pack.layers);

export const openPackList = (): Promise<void> =>
  inTurn(async () => usePackStore.setState({ packs: (await storedPacks().load()) ?? [] }));

export const closePackList = (): Promise<void> =>
  inTurn(async () => usePackStore.setState(usePackStore.getInitialState(), true));

export const changePacks = (change: (packs: Pack[]) => Pack[]): Promise<void> =>
  inTurn(async () => {
    const stored = storedPacks();
    const packs = change((await stored.load()) ?? []);
    await (packs.length > 0 ? stored.save(packs) : stored.remove());
    usePackStore.setState({ packs });
  });

export const changePack = (id: string, changes: Partial<Pack>): Promise<void> =>
  changePacks((packs) => packs.map((pack) => (pack.id === id ? { ...pack, ...changes } : pack)));

/** The tiles that a pack of any rider on this phone needs, whether signed in or not. */
export async function pinnedTiles(): Promise<Set<TileKey>> {
  const pinned = new Set<TileKey>();
  for (const riderId of await storedRiderIds()) {
    await inSlices((await storedPacks(riderId).load()) ?? [], async (pack) => {
      for (const key of tilesOf(pack)) pinned.add(key);
    });
  }
  return pinned;
}
