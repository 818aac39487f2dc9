import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { RegionOptions } from '../../sources';
import type { TileRequest } from '../draw/layers';
import type { MapData } from '../packFiles';

/** One core is left for the server's own thread, which carries SOS alerts. */
export const TILE_THREADS = Math.max(1, Math.min(8, availableParallelism() - 1));

export interface TilePainter {
  paint(request: TileRequest): Promise<Buffer>;
  close(): Promise<void>;
}

export function startTilePainter(data: MapData, { workerExecArgv }: RegionOptions): TilePainter {
  function startPool(): Piscina<TileRequest, Uint8Array> {
    const started = new Piscina<TileRequest, Uint8Array>({
      filename: require.resolve('./tile.worker'),
      execArgv: workerExecArgv,
      workerData: data,
      minThreads: 0,
      maxThreads: TILE_THREADS,
      idleTimeout: Infinity,
      // Canvases are freed from the event loop, which a thread that waits on atomics never turns.
      atomics: 'disabled',
    });
    // A thread that fails outside a task would otherwise end the server, or leave tiles waiting.
    return started.on('error', () => {
      if (pool !== started) return;
      pool = startPool();
      void started.destroy();
    });
  }
  let pool = startPool();

  return {
    // Shaded relief makes a PNG several times larger. Whole chroma keeps thin coloured lines sharp.
    paint: async (request) =>
      sharp(await pool.run(request), {
        raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 },
      })
        .removeAlpha()
        .jpeg({ quality: 84, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    close: () => pool.destroy(),
  };
}
