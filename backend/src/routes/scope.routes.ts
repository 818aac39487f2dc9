import { ERROR_STATUS } from '@dustline/core/api/errors';
import { scopesApi } from '@dustline/core/api/scopes';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import { scopeController } from '../controllers/scope.controller';
import type { RateLimit } from '../middleware/rateLimiter';
import type { Session } from '../models/session.model';
import { route } from './route';

const wrongCodes = {
  windowMs: 10 * MINUTE_MS,
  freeStatuses: [200, ERROR_STATUS.conflict, ERROR_STATUS.unavailable],
  message: 'Too many wrong codes. Check yours, and try again in 10 minutes.',
};

export const codeGuessLimits: RateLimit<Session>[] = [
  { ...wrongCodes, limit: 10, per: ({ userId }) => userId },
  { ...wrongCodes, limit: 500, per: 'network' },
];

/** An ended scope is kept for weeks, so the limit on unended ones does not bound them. */
export const foundingLimit: RateLimit<Session> = {
  limit: 200,
  windowMs: DAY_MS,
  per: ({ userId }) => userId,
  freeStatuses: [ERROR_STATUS.invalid_input, ERROR_STATUS.unavailable],
  message: 'You have created too many of these today. Try again tomorrow.',
};

export const scopeRoutes = [
  route(scopesApi.mine, scopeController.mine),
  route(scopesApi.setSharing, scopeController.setSharing),
  route(scopesApi.leave, scopeController.leave),
  route(scopesApi.removeMember, scopeController.removeMember),
  route(scopesApi.route, scopeController.route, { perMinute: 60, largeAnswer: true }),
];
