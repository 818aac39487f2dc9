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
const RAW = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } as const;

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
  // Shared and used again: new memory for each tile would keep the main thread collecting garbage.
  const spareBuffers: SharedArrayBuffer[] = [];
  return {
    async paint(request) {
      const rgb = spareBuffers.pop() ?? new SharedArrayBuffer(TILE_SIZE_PX ** 2 * RAW.channels);
      const { digest, isPlain } = await threads.for().run('draw', request, rgb);
      const jpeg = await sharp(new Uint8Array(rgb), { raw: RAW })
        .jpeg({ ...JPEG, ...(isPlain && PLAIN), optimiseCoding: isPlain })
        .toBuffer();
      spareBuffers.push(rgb);
      return { jpeg, digest };
    },
    digest: (request) => threads.for().run('digest', request),
    close: threads.close,
  };
}
