import { Refusal } from '@dustline/core/api/errors';
import { packApi } from '@dustline/core/api/packs';
import { centreOf } from '@dustline/core/geo/bounds';
import { covers } from '@dustline/core/geo/coverage';
import { toLatLon } from '@dustline/core/geo/point';
import { BLOCK_SIDE, cellBounds } from '@dustline/core/map/cells';
import {
  cellsInSteps,
  centrelinesOf,
  type PackShape,
  type TileKey,
} from '@dustline/core/offline/packShape';
import { mapLayerSchema, type MapLayer } from '@dustline/core/schemas/region';
import { mapInSteps } from '@dustline/core/steps';
import { MINUTE_MS } from '@dustline/core/time';
import { finishInSlices } from '../runtime/inSlices';
import type { TileNeeds } from './tileCache.service';

/** A desert's tiles are a fraction of a city's, so the server weighs a few of the real ones. */
const SAMPLE_TILES = 20;

interface PackEstimate {
  bytes: Record<MapLayer | 'roads', number>;
  /** How much of each layer finished packs have put on the phone already. */
  heldBytes: Record<MapLayer, number>;
  /** Part of it lies beyond the region, so no pack can have a map of that. */
  leavesMap: boolean;
}

const spreadOver = <Item>(items: Item[], count: number): Item[] =>
  Array.from({ length: count }, (_, i) => items[Math.floor(((i + 0.5) * items.length) / count)]);

export async function estimatePack(
  { runtime, net, map, packList }: TileNeeds,
  shape: PackShape,
): Promise<PackEstimate> {
  const cells = [...(await finishInSlices(runtime, cellsInSteps(shape)))];
  await net.requireServer();
  const { coverage } = await map.refreshRegion();
  const isMapped = await finishInSlices(
    runtime,
    'box' in shape
      ? mapInSteps(cells, (cell) => covers(coverage, centreOf(cellBounds(cell))))
      : mapInSteps(centrelinesOf(shape.polylines).flat(), (at) => covers(coverage, toLatLon(at))),
  );
  if (!isMapped.includes(true)) {
    throw new Refusal(
      'outside_region',
      'box' in shape
        ? 'Dustline’s map does not reach this area. Move the box onto the detailed map.'
        : 'Dustline’s map does not reach this route. Its line can still be followed with no signal.',
    );
  }

  const keys: TileKey[][] = [];
  for (const layer of mapLayerSchema.options)
    keys.push(await packList.tilesOf({ shape, layers: [layer] }));
  const body = {
    tiles: keys.flatMap((ofLayer) => spreadOver(ofLayer, SAMPLE_TILES)),
    cells: spreadOver(cells, Math.min(cells.length, BLOCK_SIDE ** 2)),
  };
  const { tileBytes, cellBytes } = await net.api(packApi.size, { body }, { timeoutMs: MINUTE_MS });
  const held = await packList.tilesIn(packList.packs().filter(({ complete }) => complete));
  const heldBytes = { street: 0, topo: 0, satellite: 0 };
  const bytes = { ...heldBytes, roads: (cellBytes * cells.length) / body.cells.length };
  mapLayerSchema.options.forEach((layer, i) => {
    const samples = tileBytes.slice(i * SAMPLE_TILES, (i + 1) * SAMPLE_TILES);
    const mean = samples.reduce((sum, size) => sum + size) / SAMPLE_TILES;
    bytes[layer] = mean * keys[i].length;
    heldBytes[layer] = mean * keys[i].filter((key) => held.has(key)).length;
  });
  return { bytes, heldBytes, leavesMap: isMapped.includes(false) };
}
