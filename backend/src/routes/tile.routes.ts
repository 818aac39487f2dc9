import { sendTile } from '../controllers/tile.controller';
import type { RouteMount } from './route';

const tileRoute: RouteMount = (router, context) =>
  router.get('/tiles/:layer/:z/:x/:y', sendTile(context));

export const tileRoutes = [tileRoute];
