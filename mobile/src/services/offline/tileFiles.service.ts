import { tileVersion } from '@dustline/core/map/tileStamp';
import type { TileKey } from '@dustline/core/offline/packTiles';
import { SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import { Unreachable } from '../net/server.service';
import { inSlices } from '../runtime/inSlices';
import type { Disk } from './disk.service';

const TILE_TIMEOUT_MS = 30 * SECOND_MS;
const TILES_AT_ONCE = 5;

export interface TileFile {
  key: TileKey;
  size: number;
  /** The map touches each file that it reads. */
  usedAt: number;
}

export interface TileFiles {
  tileUrl(key: TileKey, version: string | undefined): string;
  /** Every tile on the phone, the last used first. */
  list(): Promise<TileFile[]>;
  /** A stored tile has no version if it is missing, cut short or not a tile at all. */
  inspect(key: TileKey): Promise<{ version?: string; size: number }>;
  remove(keys: TileKey[]): Promise<void>;
  fetch(key: TileKey, version: string, signal?: AbortSignal): Promise<Uint8Array>;
  /** Puts each tile in place of what was there. After a failure it lets those under way finish. */
  download(
    keys: TileKey[],
    version: string,
    signal: AbortSignal,
    onStored?: (count: number) => void,
  ): Promise<void>;
}

/** The map reads one folder a layer, so viewed tiles and those of every pack lie together. */
export const tilePath = (...parts: string[]): string => ['tiles', ...parts].join('/');

export function createTileFiles({ phone, runtime, net, disk }: Basics & { disk: Disk }): TileFiles {
  const { files, network } = phone;
  const tileFiles: TileFiles = {
    tileUrl: (key, version) => `${network.serverUrl}/tiles/${key}${version ? `?v=${version}` : ''}`,
    async list() {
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
    async inspect(key) {
      const bytes = await files.readBytes(tilePath(key));
      return { version: bytes && tileVersion(bytes), size: bytes?.length ?? 0 };
    },
    async remove(keys) {
      await inSlices(runtime, keys, (key) => files.remove(tilePath(key)));
      // Even an empty folder's name tells a longitude, and it slows every sweep.
      const columns = new Set(keys.map((key) => tilePath(...key.split('/').slice(0, -1))));
      await inSlices(runtime, columns, async (column) => {
        if ((await files.list(column)).length === 0) await files.remove(column);
      });
    },
    async fetch(key, version, signal) {
      const { token } = net.store.getState();
      const response = await net.http
        .get<ArrayBuffer>(tileFiles.tileUrl(key, version), {
          // Tiles are public, but a token gets the rider a share of their own on a crowded network.
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          responseType: 'arraybuffer',
          timeout: TILE_TIMEOUT_MS,
          signal,
        })
        .catch(() => undefined);
      const bytes = response && new Uint8Array(response.data);
      if (!bytes || tileVersion(bytes) !== version) throw new Unreachable();
      return bytes;
    },
    async download(keys, version, signal, onStored) {
      const failures: unknown[] = [];
      let taken = 0;
      let stored = 0;
      async function work(): Promise<void> {
        while (taken < keys.length && failures.length === 0) {
          const key = keys[taken++];
          const attempt = (): Promise<Uint8Array> => tileFiles.fetch(key, version, signal);
          await disk.writeWhole(tilePath(key), await attempt().catch(attempt));
          onStored?.(++stored);
        }
      }
      await Promise.all(
        Array.from({ length: TILES_AT_ONCE }, () => work().catch((error) => failures.push(error))),
      );
      if (failures.length > 0) throw failures[0];
    },
  };
  return tileFiles;
}
