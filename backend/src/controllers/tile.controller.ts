import type { ErrorRequestHandler, RequestHandler } from 'express';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { tilePathSchema } from '@dustline/core/api/tiles';
import type { Caller } from '@dustline/region/fairQueue';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import { toRefusal } from '../middleware/errorHandler';

function cacheControl(askedVersion: unknown, version: string): string {
  if (askedVersion === version) return 'public, max-age=2592000, immutable';
  // While servers are being replaced, an old tile must not be kept under the new version.
  return askedVersion ? 'no-store' : 'public, max-age=3600';
}

export const sendTile =
  ({ region, paced }: ServerContext): RequestHandler =>
  async (request, response) => {
    const tile = parseOrRefuse(tilePathSchema, request.params);
    const caller: Caller = response.locals.caller;
    const image = await region.tiles.image(tile, caller);
    response.writeHead(200, {
      'Content-Type': 'image/jpeg',
      'Content-Length': image.length,
      'Cache-Control': cacheControl(request.query.v, region.info.version),
      'Access-Control-Allow-Origin': '*',
      'X-Content-Type-Options': 'nosniff',
    });
    await paced(() => void response.end(image), caller);
  };

/** iOS would store an error's body as the tile, and never ask again. */
export const dropTile =
  ({ logger }: ServerContext): ErrorRequestHandler =>
  (error, _request, response, next) => {
    const { code } = toRefusal(error);
    if (code === 'invalid_input') return next(error);
    if (code !== 'rate_limited' && !response.closed) logger.warn('tile dropped', loggable(error));
    response.destroy();
  };
