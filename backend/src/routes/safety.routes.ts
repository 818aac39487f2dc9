import { ERROR_STATUS } from '@dustline/core/api/errors';
import { safetyApi } from '@dustline/core/api/safety';
import { DAY_MS } from '@dustline/core/time';
import { safetyController } from '../controllers/safety.controller';
import { route } from './route';

export const safetyRoutes = [
  route(safetyApi.status, safetyController.status),
  route(safetyApi.saveContact, safetyController.saveContact, {
    // Bounds how many strangers one account can have mailed.
    limits: [
      {
        limit: 20,
        windowMs: DAY_MS,
        per: ({ userId }) => userId,
        freeStatuses: [ERROR_STATUS.conflict, ERROR_STATUS.unavailable],
        message: 'You have changed your contacts too often today. Try again tomorrow.',
      },
    ],
  }),
  route(safetyApi.askContactAgain, safetyController.askContactAgain),
  route(safetyApi.removeContact, safetyController.removeContact),
  route(safetyApi.setBackBy, safetyController.setBackBy, { urgent: true, perMinute: 30 }),
  route(safetyApi.checkIn, safetyController.checkIn, { urgent: true, perMinute: 30 }),
];
