import { accountApi } from '@dustline/core/api/account';
import { MINUTE_MS } from '@dustline/core/time';
import { accountController } from '../controllers/account.controller';
import { route } from './route';

export const accountRoutes = [
  route(accountApi.exportData, accountController.exportData, { perMinute: 20, largeAnswer: true }),
  route(accountApi.remove, accountController.remove),
  route(accountApi.exists, accountController.exists, {
    limits: [{ limit: 600, windowMs: MINUTE_MS, per: 'network' }],
  }),
];
