import { packApi } from '@dustline/core/api/packs';
import { readStamp, stampTile, type TileStamp } from '@dustline/core/map/tileStamp';
import type { TileKey } from '@dustline/core/offline/packShape';
import { MINUTE_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import { inSlices } from '../runtime/inSlices';
import { notWhole } from './blockFiles.service';
import type { Disk } from './disk.service';

/** About a megabyte, which is little to lose when the signal drops. */
const BUNDLE_TILES = 32;
const BUNDLE_TIMEOUT_MS = 3 * MINUTE_MS;
const BUNDLES_AT_ONCE = 2;

export interface TileFile {
  key: TileKey;
  size: number;
  /** The map touches each file that it reads. */
  usedAt: number;
}

/** The map reads one folder a layer, so viewed tiles and those of every pack lie together. */
export const tilePath = (...parts: string[]): string => ['tiles', ...parts].join('/');

export type TileFiles = ReturnType<typeof createTileFiles>;

export function createTileFiles({ phone, runtime, net, disk }: Basics & { disk: Disk }) {
  const { files, network } = phone;

  async function downloadBundle(
    keys: TileKey[],
    version: string,
    signal: AbortSignal,
  ): Promise<void> {
    const tiles: { key: TileKey; digest?: string }[] = [];
    await inSlices(runtime, keys, async (key) =>
      tiles.push({ key, digest: (await tileFiles.inspect(key)).digest }),
    );
    const sent = await net.api(
      packApi.tiles,
      { body: { version, tiles } },
      { signal, timeoutMs: BUNDLE_TIMEOUT_MS },
    );
    await inSlices(runtime, keys.entries(), async ([i, key]) => {
      const unchanged = sent[i]?.length === 0 && (await files.readBytes(tilePath(key)));
      const tile = unchanged ? stampTile(unchanged, version) : sent[i];
      if (!tile || readStamp(tile)?.version !== version) throw notWhole();
      await disk.writeWhole(tilePath(key), tile);
    });
  }

  const tileFiles = {
    tileUrl: (key: TileKey, version: string | undefined) =>
      `${network.serverUrl}/tiles/${key}${version ? `?v=${version}` : ''}`,
    /** Every tile on the phone, the last used first. */
    async list(): Promise<TileFile[]> {
      const tiles: TileFile[] = [];
      const folders: string[][] = [[]];
      await inSlices(runtime, folders, async (folder) => {
        for (const entry of await files.list(tilePath(...folder))) {
          const parts = [...folder, entry.name];
          if (entry.isFolder) folders.push(parts);
          else tiles.push({ key: parts.join('/'), size: entry.size, usedAt: entry.modifiedAt });
        }
      });
      return tiles.sort((a, b) => b.usedAt - a.usedAt);
    },
    /** A stored tile has no version if it is missing, cut short or not a tile at all. */
    async inspect(key: TileKey): Promise<Partial<TileStamp> & { size: number }> {
      const bytes = await files.readBytes(tilePath(key));
      return { ...(bytes && readStamp(bytes)), size: bytes?.length ?? 0 };
    },
    async remove(keys: TileKey[]): Promise<void> {
      await inSlices(runtime, keys, (key) => files.remove(tilePath(key)));
      // Even an empty folder's name tells a longitude, and it slows every sweep.
      const columns = new Set(keys.map((key) => tilePath(...key.split('/').slice(0, -1))));
      await inSlices(runtime, columns, async (column) => {
        if ((await files.list(column)).length === 0) await files.remove(column);
      });
    },
    /**
     * Brings tiles up to a version, fetching those that differ. After a failure, those under way
     * finish.
     */
    async download(
      keys: TileKey[],
      version: string,
      signal: AbortSignal,
      onStored?: (count: number) => void,
    ): Promise<void> {
      const failures: unknown[] = [];
      let taken = 0;
      let stored = 0;
      async function work(): Promise<void> {
        while (taken < keys.length && failures.length === 0) {
          const bundle = keys.slice(taken, (taken += BUNDLE_TILES));
          await downloadBundle(bundle, version, signal);
          onStored?.((stored += bundle.length));
        }
      }
      await Promise.all(
        Array.from({ length: BUNDLES_AT_ONCE }, () =>
          work().catch((error) => failures.push(error)),
        ),
      );
      if (failures.length > 0) throw failures[0];
    },
  };
  return tileFiles;
}
