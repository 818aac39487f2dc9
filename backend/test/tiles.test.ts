import { statusApi } from '@dustline/core/api/status';
import { tileAt } from '@dustline/core/map/mercator';
import { tileVersion } from '@dustline/core/map/tileStamp';
import { mapLayerSchema } from '@dustline/core/schemas/region';
import { spots } from '@dustline/dev/region/practiceSpots';
import { styleVersion } from '@dustline/region/tiles/serve/styleVersion';
import { testServer } from './support/server';

const JPEG_OF_512_PX = /^ffd8.*?ffc000110802000200/;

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
    expect(tileVersion(new Uint8Array(tile))).toBe(version);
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
