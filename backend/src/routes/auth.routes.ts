import { authApi } from '@dustline/core/api/auth';
import { ERROR_STATUS } from '@dustline/core/api/errors';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import type { Caller } from '@dustline/region/fairQueue';
import { authController } from '../controllers/auth.controller';
import { route } from './route';

type Asking = { body: { email: string }; caller: Caller };

const mailedCodes = {
  // Counted for each network, or a stranger could use up the allowance of the address's owner.
  per: ({ body, caller }: Asking): string => `${body.email} ${caller.network}`,
  // Retrying through an outage must not leave a rider locked out when it is over.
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
        limit: 20,
        windowMs: DAY_MS,
        message: 'Too many codes were asked for from this network today. Try on another one.',
      },
      // Bounds the mail, and the guesses, that many networks together can cause.
      {
        ...mailedCodes,
        per: ({ body }) => body.email,
        limit: 80,
        windowMs: DAY_MS,
        message: 'Too many codes were sent to this address today. Try again tomorrow.',
      },
    ],
  }),
  route(authApi.verifyCode, authController.verifyCode, {
    limits: [{ limit: 3000, windowMs: MINUTE_MS, per: 'network' }],
  }),
  route(authApi.signOut, authController.signOut),
  route(authApi.me, authController.me),
  route(authApi.updateMe, authController.updateMe),
];
