import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '@dustline/core/api/errors';

export interface RateLimit<Call> {
  limit: number;
  windowMs: number;
  /** Whose allowance a call uses. Many riders may share one network, so its limit is a backstop. */
  per: 'network' | ((call: Call) => string);
  message?: string;
}

export const limitRate = <Call>({
  limit,
  windowMs,
  per,
  message,
}: RateLimit<Call>): RequestHandler =>
  rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    standardHeaders: true,
    validate: { singleCount: false },
    keyGenerator: (request, response) =>
      per === 'network' ? ipKeyGenerator(request.ip ?? '') : per(response.locals as Call),
    handler: (_request, _response, next) =>
      next(new Refusal('rate_limited', message ?? 'Too many requests. Try again in a minute.')),
  });
