import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import { covers } from '@dustline/core/geo/coverage';
import { toLatLon, type LinePoint } from '@dustline/core/geo/point';
import { packTiles, type TileKey } from '@dustline/core/offline/packTiles';
import { centrelineOf } from '@dustline/core/offline/centreline';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { TileNeeds } from './tileCache.service';
import type { TileFiles } from './tileFiles.service';

const SAMPLE_TILES = 12;

export interface PackEstimate {
  bytes: Record<MapLayer | 'roads', number>;
  /** Part of the route lies beyond the region, so no pack can have a map of it. */
  leavesMap: boolean;
}

/** A desert's tiles are a fraction of a city's, so a few of the real ones are weighed. */
async function estimateTiles(files: TileFiles, keys: TileKey[], version: string): Promise<number> {
  const share = keys.length / SAMPLE_TILES;
  const samples = await Promise.all(
    Array.from({ length: SAMPLE_TILES }, (_, i) =>
      files.fetch(keys[Math.floor((i + 0.5) * share)], version),
    ),
  );
  return samples.reduce((sum, { length }) => sum + length * share, 0);
}

export async function estimatePack(
  { net, map, tileFiles }: TileNeeds,
  line: readonly LinePoint[],
): Promise<PackEstimate> {
  const centreline = centrelineOf(line);
  await net.requireServer();
  const { version, coverage } = await map.refreshRegion();
  const mapped = centreline.filter((point) => covers(coverage, toLatLon(point)));
  if (mapped.length === 0) {
    throw new Refusal(
      'outside_region',
      'Dustline’s map does not reach this route. Its line can still be followed with no signal.',
    );
  }
  const weigh = (layer: MapLayer): Promise<number> =>
    estimateTiles(tileFiles, packTiles(centreline, [layer]), version);
  const [graph, street, topo, satellite] = await Promise.all([
    net.api(routingApi.graphSize, { body: { geometry: centreline } }),
    weigh('street'),
    weigh('topo'),
    weigh('satellite'),
  ]);
  return {
    bytes: { roads: graph.bytes, street, topo, satellite },
    leavesMap: mapped.length < centreline.length,
  };
}
