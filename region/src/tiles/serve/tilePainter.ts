import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { RegionOptions } from '../../sources';
import { startThreads } from '../../threads';
import type { TileRequest } from '../draw/content';
import type { MapData } from '../packFiles';
import type { TileTasks } from './tile.worker';

/** One core is left for the server's own thread, which carries SOS alerts. */
export const TILE_THREADS = Math.max(1, Math.min(8, availableParallelism() - 1));

/** Shaded relief makes a PNG several times larger. This table keeps lettering crisp in few bytes. */
const JPEG = { quality: 70, chromaSubsampling: '4:2:0', quantisationTable: 3 };
/** Flat colour is soon drawn and hides a coarser coding, so there is time and room to make it small. */
const PLAIN = { quality: 62, mozjpeg: true };
const RAW = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;

export interface TilePainter {
  paint(request: TileRequest): Promise<{ jpeg: Buffer; digest: string }>;
  digest(request: TileRequest): Promise<string>;
  close(): Promise<void>;
}

export function startTilePainter(data: MapData, options: RegionOptions): TilePainter {
  const threads = startThreads<TileTasks>(
    { filename: require.resolve('./tile.worker'), workerData: data, maxThreads: TILE_THREADS },
    options,
  );
  return {
    async paint(request) {
      const { pixels, digest, isPlain } = await threads.for().run('draw', request);
      const coding = { ...JPEG, ...(isPlain && PLAIN), optimiseCoding: isPlain };
      return {
        jpeg: await sharp(pixels, { raw: RAW }).removeAlpha().jpeg(coding).toBuffer(),
        digest,
      };
    },
    digest: (request) => threads.for().run('digest', request),
    close: threads.close,
  };
}
