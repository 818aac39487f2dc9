import { packApi } from '@dustline/core/api/packs';
import { routingApi } from '@dustline/core/api/routing';
import { statusApi } from '@dustline/core/api/status';
import { cellAt } from '@dustline/core/map/cells';
import { tileAt } from '@dustline/core/map/mercator';
import { readStamp } from '@dustline/core/map/tileStamp';
import { readHeights } from '@dustline/core/offline/cellHeights';
import { readGraph } from '@dustline/core/routing/graph';
import { mapLayerSchema } from '@dustline/core/schemas/region';
import { spots } from '@dustline/dev/region/practiceSpots';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { styleVersion } from '@dustline/region/tiles/serve/styleVersion';
import { testServer } from './support/server';

const JPEG_OF_512_PX = /^ffd8.*?ffc[02]00110802000200/;

const server = testServer();
const get = (path) => fetch(`${server.url}/tiles/${path}`);
const over = (place, zoom) => Object.values(tileAt(place, zoom)).join('/');

describe('GET /tiles', () => {
  it.each(mapLayerSchema.options)(
    'gives anyone a %s image for any valid address',
    async (layer) => {
      const addresses = [
        '0/0/0',
        '22/4194303/4194303',
        '9/0/0',
        over(spots.vallpols, 14),
        over(spots.pass, 22),
      ];
      for (const address of addresses) {
        const response = await get(`${layer}/${address}`);
        expect(response.status).toBe(200);
        expect(Object.fromEntries(response.headers)).toMatchObject({
          'content-type': 'image/jpeg',
          'access-control-allow-origin': '*',
        });
        expect(Buffer.from(await response.arrayBuffer()).toString('hex')).toMatch(JPEG_OF_512_PX);
      }
    },
  );

  it('lets a tile be kept for good only under the running region’s version', async () => {
    const caching = async (version) =>
      (await get(`street/0/0/0?v=${version}`)).headers.get('cache-control');
    expect(await caching(server.context.region.info.version)).toContain('immutable');
    expect(await caching('older')).toBe('no-store');
  });

  it('names the style in the version by which phones tell a stale tile', async () => {
    const { version } = await (await server.signUp('Ana')).call(statusApi.region);
    const tile = await (await get('street/0/0/0')).arrayBuffer();
    expect(version).toContain(styleVersion());
    expect(readStamp(new Uint8Array(tile))?.version).toBe(version);
  });

  it.each([
    'roads/1/0/0',
    'street/23/0/0',
    'street/2/4/0',
    'street/2/0/-1',
    'street/1.5/0/0',
    'street/1/0/x',
  ])('refuses %s', async (path) => {
    const response = await get(path);
    expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_input']);
  });

  it('drops the connection when drawing fails, so that no phone keeps an error as a tile', async () => {
    jest.spyOn(server.context.region.tiles, 'image').mockRejectedValueOnce(new Error('broken'));
    await expect(get('street/0/0/0')).rejects.toThrow('fetch failed');
    expect((await get('street/0/0/0')).status).toBe(200);
  });
});

describe('what a pack is made from', () => {
  let rider: TestRider;
  beforeAll(async () => {
    rider = await server.signUp('Marta');
  });
  const keys = [`topo/${over(spots.vallpols, 14)}`, 'street/0/0/0'];
  const town = cellAt(spots.vallpols);
  const bundleOf = (tiles, version = server.context.region.info.version) =>
    rider.call(packApi.tiles, { body: { version, tiles } });

  test('a bundle has the tiles that are served one by one, less those that the phone holds', async () => {
    const singles = await Promise.all(
      keys.map(async (key) => new Uint8Array(await (await get(key)).arrayBuffer())),
    );
    expect(await bundleOf(keys.map((key) => ({ key })))).toEqual(singles);
    const held = [
      { key: keys[0], digest: readStamp(singles[0])!.digest },
      { key: keys[1], digest: 'older' },
    ];
    expect(await bundleOf(held)).toEqual([new Uint8Array(), singles[1]]);
    await expect(bundleOf(held, 'older')).rejects.toMatchObject({ code: 'conflict' });
  });

  test('roads and heights come compressed, at about the size promised, and only once', async () => {
    const body = { cells: [town] };
    const [digest, roads, heights] = await rider.call(packApi.roads, { body });
    expect(readGraph(roads.slice().buffer).edgeClass.length).toBeGreaterThan(10);
    const { lat, lon } = spots.vallpols;
    const { geometry } = await rider.call(routingApi.elevation, {
      body: {
        geometry: [
          [lat, lon],
          [lat, lon],
        ],
      },
    });
    expect(readHeights([heights.slice().buffer])(lat, lon)).toBeCloseTo(geometry[0][2]!, 0);

    const { cellBytes } = await rider.call(packApi.size, { body: { ...body, tiles: [] } });
    expect(cellBytes / (roads.length + heights.length)).toBeCloseTo(1, 0);
    const held = [Buffer.from(digest).toString()];
    expect(await rider.call(packApi.roads, { body: { ...body, held } })).toEqual([digest]);
    const plain = apiClient(server.url, rider.token, { 'accept-encoding': 'identity' });
    expect(await plain(packApi.roads, { body })).toEqual([digest, roads, heights]);
  });

  test('places are those of the cells alone, with their words for search', async () => {
    const places = await rider.call(packApi.places, { body: { cells: [town] } });
    expect(new Set(places.map(cellAt))).toEqual(new Set([town]));
    expect(places.find(({ name }) => name === 'Vallpols')?.words).toEqual([
      'vallpols',
      'vallpols.',
    ]);
    expect(await rider.call(packApi.places, { body: { cells: [0] } })).toEqual([]);
  });

  test('too many tiles, a tile that cannot be, and cells of two blocks are refused', async () => {
    for (const ask of [
      () => bundleOf(Array(65).fill({ key: keys[1] })),
      () => bundleOf([{ key: 'street/2/4/0' }]),
      () => rider.call(packApi.roads, { body: { cells: [town, 0] } }),
    ]) {
      await expect(ask()).rejects.toMatchObject({ code: 'invalid_input' });
    }
  });
});
