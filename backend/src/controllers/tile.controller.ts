import type { RequestHandler } from 'express';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { tilePathSchema } from '@dustline/core/api/tiles';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';

const CACHE_VERSIONED = 'public, max-age=2592000, immutable';
const CACHE_UNVERSIONED = 'public, max-age=3600';

export const sendTile =
  ({ region, logger }: ServerContext): RequestHandler =>
  async (request, response) => {
    const tile = parseOrRefuse(tilePathSchema, request.params);
    const isWanted = (): boolean => !request.socket.destroyed;
    try {
      const image = await region.tiles.image(tile, isWanted);
      response.writeHead(200, {
        'Content-Type': 'image/jpeg',
        'Content-Length': image.length,
        'Cache-Control':
          request.query.v === region.info.version ? CACHE_VERSIONED : CACHE_UNVERSIONED,
        'Access-Control-Allow-Origin': '*',
        'X-Content-Type-Options': 'nosniff',
      });
      response.end(image);
    } catch (error) {
      if (isWanted()) logger.warn('tile dropped', loggable(error));
      // iOS would store an error's body as the tile, and never ask again.
      response.destroy();
    }
  };
