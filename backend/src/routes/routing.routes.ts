import { routingApi } from '@dustline/core/api/routing';
import { routingController } from '../controllers/routing.controller';
import { route } from './route';

export const routingRoutes = [
  // Reversing a long route, or changing its profile, asks for all its legs at once.
  route(routingApi.leg, routingController.leg, { perMinute: 3000, mapOnly: true }),
  route(routingApi.elevation, routingController.elevation, { perMinute: 1200 }),
  route(routingApi.loops, routingController.loops, { largeAnswer: true }),
  route(routingApi.tarmac, routingController.tarmac, { mapOnly: true }),
  route(routingApi.nearest, routingController.nearest, { mapOnly: true }),
  route(routingApi.turnOffs, routingController.turnOffs),
  route(routingApi.match, routingController.match, { perMinute: 120 }),
  route(routingApi.graph, routingController.graph, { perMinute: 20, largeAnswer: true }),
  route(routingApi.graphSize, routingController.graphSize, { perMinute: 60 }),
];
