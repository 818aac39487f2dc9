import { statusApi } from '@dustline/core/api/status';
import { statusController } from '../controllers/status.controller';
import { route } from './route';

export const statusRoutes = [
  route(statusApi.health, statusController.health),
  route(statusApi.alive, statusController.alive),
  route(statusApi.region, statusController.region),
];
