import type { TileKey } from '@dustline/core/offline/packTiles';
import { MEGABYTE } from '@dustline/core/text/bytes';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useMapStore } from '../../stores/mapStore';
import { useNetworkStore } from '../../stores/networkStore';
import { usePackStore, type Pack } from '../../stores/packStore';
import { inSlices } from '../../utils/inSlices';
import { createSerialQueue } from '../../utils/serialQueue';
import { storedValue } from '../storage.service';
import { discardDraft, spareBytes } from './disk.service';
import { changePack, pinnedTiles, tilesOf } from './packList.service';
import {
  downloadTiles,
  inspectTile,
  listTiles,
  removeTiles,
  type TileFile,
} from './tileFiles.service';

export const CACHE_CAP_BYTES = 500 * MEGABYTE;
/** The map writes without asking, so a sweep leaves room for what comes before the next. */
const HEADROOM_BYTES = 50 * MEGABYTE;
const FIRST_SWEEP_MS = 10 * SECOND_MS;
const SWEEP_MS = 3 * MINUTE_MS;
/** After a rebuild, this many of the last used tiles are renewed. The rest wait to be seen. */
const RENEWED_UNSEEN = 300;

const storedLastSweep = storedValue<{ at: number; version?: string }>('tile-sweep');

/** Whatever removes tiles, or vouches that they are there, takes its turn here. */
export const withTilesAtRest = createSerialQueue();

async function viewedAmong(tiles: TileFile[]): Promise<TileFile[]> {
  const pinned = await pinnedTiles();
  return tiles.filter(({ key }) => !pinned.has(key));
}

const totalSize = (tiles: TileFile[]): number => tiles.reduce((sum, { size }) => sum + size, 0);
const keysOf = (tiles: TileFile[]): TileKey[] => tiles.map(({ key }) => key);

export const viewedBytes = (): Promise<number> =>
  withTilesAtRest(async () => totalSize(await viewedAmong(await listTiles())));

/** Removes every tile that is in nobody's pack. */
export const clearViewedTiles = (): Promise<void> =>
  withTilesAtRest(async () => {
    await discardDraft();
    await removeTiles(keysOf(await viewedAmong(await listTiles())));
  });

async function evict(tiles: TileFile[]): Promise<void> {
  const viewed = await viewedAmong(tiles);
  let room = Math.min(CACHE_CAP_BYTES - HEADROOM_BYTES, totalSize(viewed) + (await spareBytes()));
  await removeTiles(keysOf(viewed.filter(({ size }) => (room -= size) < 0)));
}

/** Reads the tiles that were used since the last sweep. iOS stores error pages as tiles. */
async function findFaulty(
  tiles: TileFile[],
  version: string | undefined,
): Promise<Record<'junk' | 'stale', TileKey[]>> {
  const last = await storedLastSweep.load();
  const since = last && last.at <= Date.now() ? last.at : 0;
  const unseen = last?.version === version ? 0 : RENEWED_UNSEEN;
  const suspects = tiles.filter(({ usedAt }, rank) => usedAt >= since || rank < unseen);
  const junk: TileKey[] = [];
  const stale: TileKey[] = [];
  await inSlices(keysOf(suspects), async (key) => {
    const tile = await inspectTile(key);
    if (!tile.version) junk.push(key);
    else if (tile.version !== version) stale.push(key);
  });
  return { junk, stale };
}

/** Holds the cap, purges junk, and reopens any pack that lost a tile. Gives the stale tiles. */
async function sweep(version: string | undefined, signal: AbortSignal): Promise<TileKey[]> {
  const at = Date.now();
  const packs = usePackStore.getState().packs.filter(({ complete }) => complete);
  const tiles = await listTiles();
  await evict(tiles);
  const { junk, stale } = await findFaulty(tiles, version);
  await removeTiles(junk);

  const held = new Set(keysOf(tiles));
  for (const key of junk) held.delete(key);
  const isWhole = (pack: Pack): boolean => tilesOf(pack).every((key) => held.has(key));
  await inSlices(packs, async (pack) => {
    if (!signal.aborted && !isWhole(pack)) await changePack(pack.id, { complete: false });
  });
  await storedLastSweep.save({ at, version });
  return stale;
}

/** A stale tile is never removed, only written over, so a rider with no signal still has it. */
export async function tendTiles(signal: AbortSignal): Promise<void> {
  const version = useMapStore.getState().region?.version;
  const stale = await withTilesAtRest(() => sweep(version, signal));
  if (!version || !useNetworkStore.getState().online) return;
  // One that is not renewed now is found again when the map next shows it.
  await downloadTiles(stale, version, signal).catch(() => {});
}

/** Gives a tick that tends the tiles soon after the start, and then while the map is in use. */
export function createTileKeeper(signal: AbortSignal): (now: number) => void {
  let tendedAt = Date.now() - SWEEP_MS + FIRST_SWEEP_MS;
  let tendedMap: unknown;
  let busy = false;
  return (now) => {
    const map = useMapStore.getState();
    if (busy || map === tendedMap || Math.abs(now - tendedAt) < SWEEP_MS) return;
    [busy, tendedMap, tendedAt] = [true, map, now];
    void tendTiles(signal)
      .catch(phone().reportError)
      .finally(() => (busy = false));
  };
}
