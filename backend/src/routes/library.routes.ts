import { libraryApi } from '@dustline/core/api/library';
import { libraryController } from '../controllers/library.controller';
import { route } from './route';

export const libraryRoutes = [
  route(libraryApi.changes, libraryController.changes, { perMinute: 1200 }),
  route(libraryApi.offer, libraryController.offer, { perMinute: 3000 }),
  route(libraryApi.piece, libraryController.piece, { perMinute: 6000 }),
];
