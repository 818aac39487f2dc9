import { watchApi } from '@dustline/core/api/watch';
import { MINUTE_MS } from '@dustline/core/time';
import { watchController } from '../controllers/watch.controller';
import type { RateLimit } from '../middleware/rateLimiter';
import { route } from './route';

/** Enough for a few hundred open pages behind one address. */
export const visitorLimit: RateLimit<unknown> = {
  limit: 3000,
  windowMs: MINUTE_MS,
  per: 'network',
};

export const watchRoutes = [
  route(watchApi.open, watchController.open, { perMinute: 60 }),
  route(watchApi.revoke, watchController.revoke),
  route(watchApi.state, watchController.state, { limits: [visitorLimit] }),
];
