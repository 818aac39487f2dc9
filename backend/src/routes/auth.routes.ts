import { authApi, TOO_MANY_CODES } from '@dustline/core/api/auth';
import { ERROR_STATUS } from '@dustline/core/api/errors';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import type { Caller } from '@dustline/region/fairQueue';
import type { ServerContext } from '../config/context';
import { authController } from '../controllers/auth.controller';
import { ensureLongCode, isCodeUsedUp } from '../services/signIn.service';
import { route } from './route';

type Asking = { body: { email: string }; caller: Caller };

const mailedCodes = {
  // Counted for each network, or a stranger could use up the allowance of the address's owner.
  per: ({ body, caller }: Asking): string => `${body.email} ${caller.network}`,
  // Retrying through an outage must not leave a rider locked out when it is over.
  freeStatuses: [ERROR_STATUS.unavailable],
  message: TOO_MANY_CODES,
  excuse: (context: ServerContext, { body }: Asking): Promise<boolean> =>
    ensureLongCode(context, body.email).then(() => false),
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
        // Someone on the owner's network may have used up the last. The day's limits bound guesses.
        excuse: async (context, call) =>
          (await isCodeUsedUp(context, call.body.email)) || mailedCodes.excuse(context, call),
      },
      {
        ...mailedCodes,
        limit: 20,
        windowMs: DAY_MS,
      },
      // Bounds the mail, and the guesses, that many networks together can cause.
      {
        ...mailedCodes,
        per: ({ body }) => body.email,
        limit: 80,
        windowMs: DAY_MS,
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
