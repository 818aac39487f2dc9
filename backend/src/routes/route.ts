import type { RequestHandler, Router } from 'express';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { MINUTE_MS } from '@dustline/core/time';
import { jsonObject } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Call, Controller } from '../controllers/controller';
import { requireSession } from '../middleware/auth';
import { limitRate, type RateLimit } from '../middleware/rateLimiter';
import { parseInput } from '../middleware/validation';
import type { Session } from '../models/session.model';

export type RouteMount = (router: Router, context: ServerContext) => void;

interface RouteOptions<E extends Endpoint> {
  /** Calls a minute for each rider, counted before the body is read. */
  perMinute?: number;
  /** Further limits, which can count by the checked input. */
  limits?: RateLimit<Call<E>>[];
}

export function route<E extends Endpoint>(
  endpoint: E,
  controller: Controller<E>,
  { perMinute = 300, limits = [] }: RouteOptions<E> = {},
): RouteMount {
  return (router, context) => {
    const limiter = <Counted>(limit: RateLimit<Counted>, label: string | number): RequestHandler =>
      limitRate(limit, `${endpoint.method}${endpoint.path}:${label}`, context.redis);
    const guards = endpoint.public
      ? []
      : [
          requireSession(context),
          limiter<Session>(
            { limit: perMinute, windowMs: MINUTE_MS, per: (call) => call.userId },
            'rider',
          ),
        ];
    const answer: RequestHandler = async (_request, response) => {
      const data = await controller(context, response.locals as Call<E>);
      // A phone's HTTP cache would keep the answer on disk, even after its account is deleted.
      response.set('Cache-Control', 'no-store');
      response.type('json').send(jsonObject({ success: true, data }).text);
    };
    router[endpoint.method](endpoint.path, [
      ...guards,
      ...parseInput(endpoint),
      ...limits.map(limiter),
      answer,
    ]);
  };
}
