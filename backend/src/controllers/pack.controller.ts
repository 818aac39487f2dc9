import type { packApi } from '@dustline/core/api/packs';
import { GzippedBundle } from '../bulk/gzippedBundle';
import { JsonText } from '../bulk/jsonText';
import { changedTiles, placesInCells, weighSamples } from '../services/pack.service';
import type { Controllers } from './controller';

export const packController: Controllers<typeof packApi> = {
  tiles: (context, { body }) => changedTiles(context, body.version, body.tiles),
  async roads({ region, caller }, { body: { cells, held } }) {
    const { digest, gzipped } = await region.roads.block(cells, caller);
    return held.includes(digest) ? [Buffer.from(digest)] : new GzippedBundle(gzipped);
  },
  places: async (context, { body }) => new JsonText(await placesInCells(context, body.cells)),
  size: (context, { body }) => weighSamples(context, body.tiles, body.cells),
};
