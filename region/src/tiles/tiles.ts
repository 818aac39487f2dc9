import { closeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stampTile } from '@dustline/core/map/tileStamp';
import type { RegionInfo } from '@dustline/core/schemas/region';
import { HEIGHTS, PIXELS } from '../raster/cellKinds';
import { buildImagery } from '../raster/imagery';
import { openRasterStore } from '../raster/rasterStore';
import type { RegionOptions, RegionSources } from '../sources';
import { buildFeatures } from './build/buildFeatures';
import type { TileRequest } from './draw/layers';
import { loadFeatureTable } from './featureTable';
import { LABEL_ZOOMS, labelsPath, SHAPE_ZOOMS, shapesPath, type MapData } from './packFiles';
import { openTileCache } from './serve/tileCache';
import { startTilePainter, TILE_THREADS } from './serve/tilePainter';
import { createWorkQueue, type IsWanted } from './serve/workQueue';

/** Raise this when the same pack would be drawn differently, so that cached tiles are left behind. */
const STYLE_REVISION = 2;
const MAX_WAITING_TILES = 1000;
const DEFAULT_CACHE_MB = 1024;

export interface TileOptions extends RegionOptions {
  tileCacheDir?: string;
  tileCacheMb?: number;
}

export interface Tiles {
  /** A tile as a JPEG. It is not drawn if, when its turn comes, nobody still wants it. */
  image(request: TileRequest, isWanted?: IsWanted): Promise<Buffer>;
  close(): Promise<void>;
}

export async function buildTiles(
  { osm, imageryFiles }: Pick<RegionSources, 'osm' | 'imageryFiles'>,
  packDir: string,
): Promise<void> {
  await buildImagery(imageryFiles, packDir);
  await buildFeatures(osm, packDir);
}

export async function openTiles(
  packDir: string,
  { version, bounds }: Pick<RegionInfo, 'version' | 'bounds'>,
  options: TileOptions,
): Promise<Tiles> {
  const { tileCacheDir = join(tmpdir(), 'dustline-tiles'), tileCacheMb = DEFAULT_CACHE_MB } =
    options;
  const data: MapData = {
    bounds,
    shapes: await Promise.all(
      SHAPE_ZOOMS.map((zoom) => loadFeatureTable(shapesPath(packDir, zoom))),
    ),
    labels: await Promise.all(
      LABEL_ZOOMS.map((zoom) => loadFeatureTable(labelsPath(packDir, zoom))),
    ),
    terrain: openRasterStore(packDir, HEIGHTS),
    imagery: openRasterStore(packDir, PIXELS),
  };
  const cache = await openTileCache(tileCacheDir, tileCacheMb * 2 ** 20);
  const painter = startTilePainter(data, options);
  // Twice the threads, so that they draw on while other tiles are encoded and stored.
  const enqueue = createWorkQueue<Buffer>(2 * TILE_THREADS, MAX_WAITING_TILES);

  return {
    async image(request, isWanted = () => true) {
      const { layer, z, x, y } = request;
      const key = `${version}-${STYLE_REVISION}-${layer}-${z}-${x}-${y}`;
      const paintAndKeep = async (): Promise<Buffer> => {
        const image = Buffer.from(stampTile(await painter.paint(request), version));
        await cache.write(key, image);
        return image;
      };
      return (await cache.read(key)) ?? enqueue(key, paintAndKeep, isWanted);
    },
    async close() {
      await painter.close();
      closeSync(data.terrain.file);
      closeSync(data.imagery.file);
    },
  };
}
