import { sosApi } from '@dustline/core/api/sos';
import { sosController } from '../controllers/sos.controller';
import { route } from './route';

export const sosRoutes = [
  route(sosApi.raise, sosController.raise),
  route(sosApi.open, sosController.open),
  route(sosApi.received, sosController.received),
  route(sosApi.ack, sosController.ack),
  route(sosApi.resolve, sosController.resolve),
];
