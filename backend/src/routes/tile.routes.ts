import { dropTile, sendTile } from '../controllers/tile.controller';
import { holdSlot } from '../middleware/admission';
import type { RouteMount } from './route';

const tileRoute: RouteMount = (router, context) =>
  router
    .get(
      '/tiles/:layer/:z/:x/:y',
      holdSlot(() => context.queues.tileCalls),
      sendTile(context),
    )
    .use('/tiles', dropTile(context));

export const tileRoutes = [tileRoute];
