import { authApi } from '@dustline/core/api/auth';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import { authController } from '../controllers/auth.controller';
import { route } from './route';

const perAddress = ({ body }: { body: { email: string } }): string => body.email;

export const authRoutes = [
  route(authApi.requestCode, authController.requestCode, {
    limits: [
      {
        limit: 5,
        windowMs: 10 * MINUTE_MS,
        per: perAddress,
        message: 'Too many codes were sent to this address. Use the last one, or wait 10 minutes.',
      },
      {
        limit: 30,
        windowMs: DAY_MS,
        per: perAddress,
        message: 'Too many codes were sent to this address today. Try again tomorrow.',
      },
      { limit: 2000, windowMs: 10 * MINUTE_MS, per: 'network' },
    ],
  }),
  route(authApi.verifyCode, authController.verifyCode, {
    limits: [
      { limit: 600, windowMs: MINUTE_MS, per: perAddress },
      { limit: 3000, windowMs: MINUTE_MS, per: 'network' },
    ],
  }),
  route(authApi.signOut, authController.signOut),
  route(authApi.me, authController.me),
  route(authApi.updateMe, authController.updateMe),
];
