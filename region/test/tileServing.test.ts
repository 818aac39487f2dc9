import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { styleVersion } from '../src/tiles/serve/styleVersion';
import { openTileCache } from '../src/tiles/serve/tileCache';
import { WATER } from '../src/tiles/style/shapeStyles';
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

test('a change of colour is a change of style version', () => {
  const before = styleVersion();
  const recoloured = jest.replaceProperty(WATER, 'bright', '#0000FF');
  expect(styleVersion()).not.toBe(before);
  recoloured.restore();
  expect(styleVersion()).toBe(before);
});
