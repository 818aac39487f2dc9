import { sosApi } from '@dustline/core/api/sos';
import { sosController } from '../controllers/sos.controller';
import { route, type RouteMount } from './route';

const urgent = { urgent: true };

// Even its session is looked up on the connections that are kept for alerts.
const raiseRoute: RouteMount = (router, context) =>
  route(sosApi.raise, sosController.raise, urgent)(router, { ...context, db: context.sosDb });

export const sosRoutes = [
  raiseRoute,
  route(sosApi.open, sosController.open),
  route(sosApi.received, sosController.received),
  route(sosApi.ack, sosController.ack, urgent),
  route(sosApi.resolve, sosController.resolve, urgent),
];
