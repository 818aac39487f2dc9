import { placeApi } from '@dustline/core/api/places';
import { placeController } from '../controllers/place.controller';
import { route } from './route';

export const placeRoutes = [
  route(placeApi.nearby, placeController.nearby),
  // A long route is asked about in many pieces.
  route(placeApi.corridor, placeController.corridor, { perMinute: 1200 }),
  route(placeApi.overnights, placeController.overnights),
  route(placeApi.search, placeController.search),
];
