import { packApi } from '@dustline/core/api/packs';
import { packController } from '../controllers/pack.controller';
import { route } from './route';

export const packRoutes = [
  route(packApi.tiles, packController.tiles, { perMinute: 1200, largeAnswer: true }),
  route(packApi.roads, packController.roads, { largeAnswer: true }),
  route(packApi.places, packController.places, { largeAnswer: true }),
  route(packApi.size, packController.size, { perMinute: 60 }),
];
