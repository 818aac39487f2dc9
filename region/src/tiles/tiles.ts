import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { centreOf } from '@dustline/core/geo/bounds';
import { tileAt } from '@dustline/core/map/mercator';
import { readStamp, stampTile } from '@dustline/core/map/tileStamp';
import type { RegionInfo } from '@dustline/core/schemas/region';
import { FairQueue, type Caller } from '../fairQueue';
import type { RegionOptions } from '../sources';
import type { TileRequest } from './draw/content';
import { closeMapData, openMapData } from './packFiles';
import { styleVersion } from './serve/styleVersion';
import { openTileCache } from './serve/tileCache';
import { startTilePainter, TILE_THREADS } from './serve/tilePainter';

const MAX_WAITING_TILES = 4000;
const DEFAULT_CACHE_MB = 1024;
const WARM_UP_ZOOM = 12;

export interface TileOptions extends RegionOptions {
  tileCacheDir?: string;
  tileCacheMb?: number;
}

export interface Tiles {
  /** Of the pack and the style together. Each tile is stamped with it. */
  version: string;
  /** A tile as a JPEG. It is not drawn if all who asked for it go before its turn comes. */
  image(request: TileRequest, caller?: Caller): Promise<Buffer>;
  /** The digest that the tile is stamped with, which needs no drawing. */
  digest(request: TileRequest, caller?: Caller): Promise<string>;
  /** Has each thread draw a tile that is thrown away, since its first takes many times as long. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

export async function openTiles(
  packDir: string,
  { version: packVersion, bounds, coverage }: Pick<RegionInfo, 'version' | 'bounds' | 'coverage'>,
  options: TileOptions,
): Promise<Tiles> {
  const { tileCacheDir = join(tmpdir(), 'dustline-tiles'), tileCacheMb = DEFAULT_CACHE_MB } =
    options;
  const data = await openMapData(packDir, coverage);
  const cache = await openTileCache(tileCacheDir, tileCacheMb * 2 ** 20);
  const painter = startTilePainter(data, options);
  // A slot is held while its tile is encoded too, or that would take the core that is left free.
  const queue = new FairQueue({
    slots: TILE_THREADS,
    maxWaiting: MAX_WAITING_TILES,
    isBrief: true,
  });
  const version = `${packVersion}-${styleVersion()}`;
  const keyOf = ({ layer, z, x, y }: TileRequest): string => `${version}-${layer}-${z}-${x}-${y}`;

  return {
    version,
    async image(request, caller) {
      const key = keyOf(request);
      const paintAndKeep = async (): Promise<Buffer> => {
        const { jpeg, digest } = await painter.paint(request);
        const image = Buffer.from(stampTile(jpeg, version, digest));
        await cache.write(key, image);
        return image;
      };
      return (await cache.read(key)) ?? queue.runOnce(caller, key, paintAndKeep);
    },
    async digest(request, caller) {
      const cached = await cache.read(keyOf(request));
      return (
        (cached && readStamp(cached)?.digest) ?? queue.run(caller, () => painter.digest(request))
      );
    },
    async warmUp() {
      const middle = tileAt(centreOf(bounds), WARM_UP_ZOOM);
      await Promise.allSettled(
        Array.from({ length: TILE_THREADS }, () => painter.paint({ layer: 'topo', ...middle })),
      );
    },
    async close() {
      await painter.close();
      closeMapData(data);
    },
  };
}
