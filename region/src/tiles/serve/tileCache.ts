import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';

const SUFFIX = '.tile';
const DISK_BLOCK_BYTES = 4096;

export interface TileCache {
  read(key: string): Promise<Buffer | undefined>;
  write(key: string, image: Buffer): Promise<void>;
}

const nothing = (): undefined => undefined;

/** Keeps the most recently used tiles on disk. If the disk fails, tiles are simply drawn again. */
export async function openTileCache(dir: string, maxBytes: number): Promise<TileCache> {
  const pathOf = (key: string): string => join(dir, key + SUFFIX);
  const remove = (key: string): Promise<void> => rm(pathOf(key)).catch(nothing);
  const sizes = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: (bytes) => (Math.floor(bytes / DISK_BLOCK_BYTES) + 1) * DISK_BLOCK_BYTES,
    dispose: (_bytes, key, reason) => reason === 'evict' && remove(key),
  });

  // Tiles of an earlier region are taken on too, so that they are the first to make room.
  const found: { key: string; size: number; mtimeMs: number }[] = [];
  for (const name of await readdir(dir).catch(() => [])) {
    const file = name.endsWith(SUFFIX) && (await stat(join(dir, name)).catch(nothing));
    if (file)
      found.push({ key: name.slice(0, -SUFFIX.length), size: file.size, mtimeMs: file.mtimeMs });
  }
  for (const { key, size } of found.sort((a, b) => a.mtimeMs - b.mtimeMs)) sizes.set(key, size);

  return {
    async read(key) {
      return sizes.get(key) ? readFile(pathOf(key)).catch(nothing) : undefined;
    },
    async write(key, image) {
      const unfinished = randomUUID();
      try {
        // Which tiles were asked for hints at where riders are, so other users may not list them.
        await mkdir(dir, { recursive: true, mode: 0o700 });
        await writeFile(pathOf(unfinished), image);
        await rename(pathOf(unfinished), pathOf(key));
        sizes.set(key, image.length);
      } catch {
        await remove(unfinished);
      }
    },
  };
}
