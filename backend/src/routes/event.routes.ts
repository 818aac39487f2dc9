import { eventsApi } from '@dustline/core/api/events';
import { eventController } from '../controllers/event.controller';
import { route } from './route';
import { codeGuessLimits, foundingLimit } from './scope.routes';

export const eventRoutes = [
  route(eventsApi.upcoming, eventController.upcoming),
  route(eventsApi.read, eventController.read),
  route(eventsApi.join, eventController.join),
  route(eventsApi.joinByCode, eventController.joinByCode, { limits: codeGuessLimits }),
  route(eventsApi.create, eventController.create, { perMinute: 60, limits: [foundingLimit] }),
  route(eventsApi.edit, eventController.edit, { perMinute: 60 }),
  route(eventsApi.setState, eventController.setState),
  route(eventsApi.setRole, eventController.setRole),
  route(eventsApi.replaceCode, eventController.replaceCode, { perMinute: 60 }),
  route(eventsApi.setEntries, eventController.setEntries, { perMinute: 60 }),
  route(eventsApi.cancel, eventController.cancel),
];
