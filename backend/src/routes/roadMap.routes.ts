import { roadMapApi } from '@dustline/core/api/roadMap';
import { roadMapController } from '../controllers/roadMap.controller';
import { route } from './route';

export const roadMapRoutes = [route(roadMapApi.near, roadMapController.near, { perMinute: 30 })];
