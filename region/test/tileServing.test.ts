import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { openTileCache } from '../src/tiles/serve/tileCache';
import { createWorkQueue } from '../src/tiles/serve/workQueue';
import { scratchFolder } from './support/rasters';

const { newDir, write } = scratchFolder();
const IMAGE = Buffer.alloc(30_000, 1);

describe('the tile cache', () => {
  it('drops the least recently used tile at its limit, counting those of an earlier run', async () => {
    const dir = newDir();
    const earlier = await openTileCache(dir, 100_000);
    for (const key of ['a', 'b', 'c']) await earlier.write(key, IMAGE);
    const cache = await openTileCache(dir, 100_000);
    expect(await cache.read('a')).toEqual(IMAGE);
    await cache.write('d', IMAGE);
    while (readdirSync(dir).length > 3) await setTimeout(5);
    expect(readdirSync(dir)).toEqual(['a.tile', 'c.tile', 'd.tile']);
  });

  it('carries on when its folder is swept away or cannot be made', async () => {
    const dir = newDir();
    const cache = await openTileCache(dir, 100_000);
    await cache.write('a', IMAGE);
    rmSync(dir, { recursive: true });
    expect(await cache.read('a')).toBeUndefined();
    await cache.write('a', IMAGE);
    expect(await cache.read('a')).toEqual(IMAGE);

    const homeless = await openTileCache(join(write('file', ''), 'tiles'), 100_000);
    await homeless.write('a', IMAGE);
    expect(await homeless.read('a')).toBeUndefined();
  });
});

describe('the work queue', () => {
  const [stays, left] = [() => true, () => false];

  it('does a job once for all who ask, even if the first of them has left', async () => {
    const enqueue = createWorkQueue(1, 10);
    const work = jest.fn(async () => 'tile');
    const results = [
      enqueue('busy', () => setTimeout(1, 'busy'), stays),
      enqueue('a', work, left),
      enqueue('a', work, stays),
    ];
    expect(await Promise.all(results)).toEqual(['busy', 'tile', 'tile']);
    expect(work).toHaveBeenCalledTimes(1);
  });

  it('skips abandoned jobs, refuses past its limit, and recovers from both and from a failure', async () => {
    const enqueue = createWorkQueue(1, 1);
    const work = jest.fn(async () => 'tile');
    const outcomes = await Promise.allSettled([
      enqueue('failing', () => Promise.reject(new Error('broken')), stays),
      enqueue('abandoned', work, left),
      enqueue('too many', work, stays),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
    expect(work).not.toHaveBeenCalled();
    expect(await enqueue('failing', work, stays)).toBe('tile');
  });
});
