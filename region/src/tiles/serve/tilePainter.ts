import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { RegionOptions } from '../../sources';
import { startThreads } from '../../threads';
import type { tileDrawer, TileRequest } from '../draw/layers';
import type { MapData } from '../packFiles';

/** One core is left for the server's own thread, which carries SOS alerts. */
export const TILE_THREADS = Math.max(1, Math.min(8, availableParallelism() - 1));

export interface TilePainter {
  paint(request: TileRequest): Promise<Buffer>;
  close(): Promise<void>;
}

export function startTilePainter(data: MapData, options: RegionOptions): TilePainter {
  const threads = startThreads<{ draw: ReturnType<typeof tileDrawer> }>(
    { filename: require.resolve('./tile.worker'), workerData: data, maxThreads: TILE_THREADS },
    options,
  );
  return {
    // Shaded relief makes a PNG several times larger. Whole chroma keeps thin coloured lines sharp.
    paint: async (request) =>
      sharp(await threads.for().run('draw', request), {
        raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 },
      })
        .removeAlpha()
        .jpeg({ quality: 84, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    close: threads.close,
  };
}
