import { authApi } from '@dustline/core/api/auth';
import { ERROR_STATUS } from '@dustline/core/api/errors';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import { authController } from '../controllers/auth.controller';
import { route } from './route';

const perAddress = ({ body }: { body: { email: string } }): string => body.email;

// Retrying through an outage must not leave a rider locked out when it is over.
const mailedCodes = {
  per: perAddress,
  freeStatuses: [ERROR_STATUS.unavailable],
};

// A network's limit is checked first, since it bounds the number of addresses that are counted.
export const authRoutes = [
  route(authApi.requestCode, authController.requestCode, {
    limits: [
      { limit: 2000, windowMs: 10 * MINUTE_MS, per: 'network' },
      {
        ...mailedCodes,
        limit: 5,
        windowMs: 10 * MINUTE_MS,
        message: 'Too many codes were sent to this address. Use the last one, or wait 10 minutes.',
      },
      {
        ...mailedCodes,
        limit: 30,
        windowMs: DAY_MS,
        message: 'Too many codes were sent to this address today. Try again tomorrow.',
      },
    ],
  }),
  route(authApi.verifyCode, authController.verifyCode, {
    limits: [
      { limit: 3000, windowMs: MINUTE_MS, per: 'network' },
      { limit: 600, windowMs: MINUTE_MS, per: perAddress },
    ],
  }),
  route(authApi.signOut, authController.signOut),
  route(authApi.me, authController.me),
  route(authApi.updateMe, authController.updateMe),
];
