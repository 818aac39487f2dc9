import { sendTile } from '../controllers/tile.controller';
import type { RouteMount } from './route';

export const tileRoutes: RouteMount[] = [
  (router, context) => router.get('/tiles/:layer/:z/:x/:y', sendTile(context)),
];
