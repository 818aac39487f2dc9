import { scopesApi } from '@dustline/core/api/scopes';
import { MINUTE_MS } from '@dustline/core/time';
import { scopeController } from '../controllers/scope.controller';
import type { RateLimit } from '../middleware/rateLimiter';
import type { Session } from '../models/session.model';
import { route } from './route';

const wrongCodes = {
  windowMs: 10 * MINUTE_MS,
  failuresOnly: true,
  message: 'Too many wrong codes. Check yours, and try again in 10 minutes.',
} as const;

export const codeGuessLimits: RateLimit<Session>[] = [
  { ...wrongCodes, limit: 10, per: ({ userId }) => userId },
  { ...wrongCodes, limit: 500, per: 'network' },
];

export const scopeRoutes = [
  route(scopesApi.mine, scopeController.mine),
  route(scopesApi.setSharing, scopeController.setSharing),
  route(scopesApi.leave, scopeController.leave),
  route(scopesApi.removeMember, scopeController.removeMember),
  route(scopesApi.route, scopeController.route, { perMinute: 60 }),
];
