import type { TileKey } from '@dustline/core/offline/packShape';
import { createQueue } from '@dustline/core/queue';
import { MEGABYTE } from '@dustline/core/text/bytes';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { BaseMap } from '../places/map.service';
import type { Position } from '../position/position.service';
import { inSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import type { BlockFiles } from './blockFiles.service';
import type { Disk } from './disk.service';
import type { PackList } from './packList.service';
import type { TileFile, TileFiles } from './tileFiles.service';

export const CACHE_CAP_BYTES = 500 * MEGABYTE;
/** The map writes without asking, so a sweep leaves room for what comes before the next. */
const HEADROOM_BYTES = 50 * MEGABYTE;
const FIRST_SWEEP_MS = 10 * SECOND_MS;
const SWEEP_MS = 3 * MINUTE_MS;
const ROOM_CHECK_MS = 20 * SECOND_MS;
/** After a rebuild, this many of the last used tiles are renewed. The rest wait to be seen. */
const LATEST_TILES = 300;

export interface TileNeeds extends Basics {
  map: BaseMap;
  disk: Disk;
  packList: PackList;
  blockFiles: BlockFiles;
  tileFiles: TileFiles;
}

const totalSize = (tiles: TileFile[]): number => tiles.reduce((sum, { size }) => sum + size, 0);
const keysOf = (tiles: TileFile[]): TileKey[] => tiles.map(({ key }) => key);

export type TileCache = ReturnType<typeof createTileCache>;

export function createTileCache(needs: TileNeeds & { position: Position }) {
  const { runtime, net, phoneStorage, map, disk, packList, blockFiles, tileFiles } = needs;
  const storedLastSweep = phoneStorage.document<{ at: number; version?: string }>('tile-sweep', {
    medium: 'key',
  });
  const withTilesAtRest = createQueue();
  const isRiding = (): boolean => needs.position.store.getState().riding;
  let tended: { at: number; map?: object } = { at: runtime.now() - SWEEP_MS + FIRST_SWEEP_MS };
  /** How much more the cache may take, as of when the disk had so much to spare. */
  let left: { bytes: number; spareBytes?: number } = { bytes: HEADROOM_BYTES };

  async function viewedAmong(tiles: TileFile[]): Promise<TileFile[]> {
    const isPinned = await packList.pinnedTiles();
    return tiles.filter(({ key }) => !isPinned(key));
  }

  /** Gives the tiles as it found them. */
  async function evict(): Promise<TileFile[]> {
    const tiles = await tileFiles.list();
    const viewed = await viewedAmong(tiles);
    let room = Math.min(
      CACHE_CAP_BYTES - HEADROOM_BYTES,
      totalSize(viewed) + (await disk.spareBytes()) - (isRiding() ? HEADROOM_BYTES : 0),
    );
    const oldest = viewed.filter(({ size }) => (room -= size) < 0);
    await tileFiles.remove(keysOf(oldest));
    left = {
      bytes: CACHE_CAP_BYTES - totalSize(viewed) + totalSize(oldest),
      spareBytes: await disk.spareBytes(),
    };
    return tiles;
  }

  /** Listing every tile heats the phone, so in mid-ride it waits until the disk has lost enough room. */
  async function holdCap(): Promise<void> {
    const spareBytes = await disk.spareBytes();
    const taken = Math.max(0, (left.spareBytes ?? spareBytes) - spareBytes);
    const hasRunShort = spareBytes < 0 && spareBytes + taken >= 0;
    left = { bytes: left.bytes - taken, spareBytes };
    if (hasRunShort || left.bytes < HEADROOM_BYTES / 2) await evict();
  }

  /** Reads the tiles that were used since the last sweep. iOS stores error pages as tiles. */
  async function findFaulty(
    tiles: TileFile[],
    version: string | undefined,
  ): Promise<Record<'junk' | 'stale', TileKey[]>> {
    const last = await storedLastSweep.load();
    const since = last && last.at <= runtime.now() ? last.at : 0;
    const unseen = last?.version === version ? 0 : LATEST_TILES;
    // A new pack's tiles were all read as it finished.
    const isPinned = await packList.pinnedTiles();
    const suspects = tiles.filter(({ key, usedAt }, rank) =>
      usedAt >= since ? rank < LATEST_TILES || !isPinned(key) : rank < unseen,
    );
    const junk: TileKey[] = [];
    const stale: TileKey[] = [];
    await inSlices(runtime, keysOf(suspects), async (key) => {
      const tile = await tileFiles.inspect(key);
      if (!tile.version) junk.push(key);
      else if (tile.version !== version) stale.push(key);
    });
    return { junk, stale };
  }

  /** Holds the cap, purges junk, and reopens any pack that lost a tile. Gives the stale tiles. */
  async function sweep(version: string | undefined, signal: AbortSignal): Promise<TileKey[]> {
    const at = runtime.now();
    const packs = packList.packs().filter(({ complete }) => complete);
    const tiles = await withTilesAtRest(evict);
    // This takes the longest, and Storage must not wait for it.
    const { junk, stale } = await findFaulty(tiles, version);
    await withTilesAtRest(async () => {
      const held = new Set(keysOf(tiles));
      await inSlices(runtime, junk, async (key) => {
        if (!(await tileFiles.inspect(key)).version) held.delete(key);
      });
      await tileFiles.remove(junk.filter((key) => !held.has(key)));
      await inSlices(runtime, packs, async (pack) => {
        if (signal.aborted || (await packList.tilesOf(pack)).every((key) => held.has(key))) return;
        await packList.changePack(pack.id, { complete: false });
      });
    });
    await storedLastSweep.save({ at, version });
    return stale;
  }

  /** A stale tile is never removed, only written over, so a rider with no signal still has it. */
  async function tend(signal: AbortSignal): Promise<void> {
    tended = { at: runtime.now(), map: map.store.getState() };
    const version = map.store.getState().region?.version;
    const stale = await sweep(version, signal);
    // One that is not renewed now is found again when the map next shows it.
    if (version && net.isOnline()) await tileFiles.download(stale, version, signal).catch(() => {});
  }

  const tending = createJob(runtime, tend, {
    isWanted: (now) =>
      !isRiding() && map.store.getState() !== tended.map && Math.abs(now - tended.at) >= SWEEP_MS,
  });
  createJob(runtime, () => withTilesAtRest(holdCap), {
    isWanted: isRiding,
    restMs: () => ROOM_CHECK_MS,
  });

  return {
    /** Whatever removes tiles, or vouches that they are there, is queued here. */
    withTilesAtRest,
    /** In bytes, with what packs share counted once. */
    usage: () =>
      withTilesAtRest(async () => {
        const tiles = await tileFiles.list();
        const own = await packList.tilesIn(packList.packs());
        const blocks = new Map(blockFiles.stored().map(({ roads, bytes }) => [roads, bytes]));
        const packed = totalSize(tiles.filter(({ key }) => own.has(key)));
        return {
          viewed: totalSize(await viewedAmong(tiles)),
          packs: [...blocks.values()].reduce((sum, bytes) => sum + bytes, packed),
        };
      }),
    /** Removes every tile that is in nobody's pack. */
    clearViewedTiles: () =>
      withTilesAtRest(async () => {
        await disk.discardDraft();
        await tileFiles.remove(keysOf(await viewedAmong(await tileFiles.list())));
      }),
    /** Runs by itself soon after the start, and then while the map is in use. In mid-ride only the cap is held. */
    tendTiles: tending.run,
  };
}
