import type { RequestHandler } from 'express';
import { MemoryStore, rateLimit, type Store } from 'express-rate-limit';
import type { Redis } from 'ioredis';
import { RedisStore, type RedisReply } from 'rate-limit-redis';
import { Refusal } from '@dustline/core/api/errors';
import type { ServerContext } from '../config/context';
import { contextOf } from './auth';

export interface RateLimit<Call> {
  limit: number;
  windowMs: number;
  /** Whose allowance a call uses. Many riders may share one network, so its limit is a backstop. */
  per: 'network' | ((call: Call) => string);
  /** A call that is answered with one of these statuses gets back the allowance that it used. */
  freeStatuses?: number[];
  message?: string;
  /** Runs for a call that is over the limit, and says whether it may pass after all. */
  excuse?(context: ServerContext, call: Call): Promise<boolean>;
}

/** Counts for all servers in Redis, and for this one in memory, which holds while Redis is away. */
function sharedStore(redis: Redis, name: string): Store {
  const own = new MemoryStore();
  const shared = new RedisStore({
    prefix: `dustline:limit:${name}:`,
    sendCommand: (command, ...args) => redis.call(command, ...args) as Promise<RedisReply>,
  });
  const doWithout = (): undefined => undefined;
  return {
    async init(options) {
      own.init(options);
      await shared.init(options).catch(doWithout);
    },
    async increment(key) {
      const ownCount = { ...(await own.increment(key)) };
      return (await shared.increment(key).catch(doWithout)) ?? ownCount;
    },
    decrement: (key) => own.decrement(key).then(() => shared.decrement(key).catch(doWithout)),
    resetKey: (key) => own.resetKey(key).then(() => shared.resetKey(key)),
  };
}

/** `name` tells this limit's counts from those of others, and is the same on every server. */
export const limitRate = <Call>(
  { limit, windowMs, per, freeStatuses = [], message, excuse }: RateLimit<Call>,
  name: string,
  context: ServerContext,
): RequestHandler =>
  rateLimit({
    limit,
    windowMs,
    store: context.redis && sharedStore(context.redis, name),
    skipSuccessfulRequests: freeStatuses.length > 0,
    requestWasSuccessful: (_request, { statusCode }) => freeStatuses.includes(statusCode),
    legacyHeaders: false,
    standardHeaders: true,
    validate: { singleCount: false },
    keyGenerator: (_request, { locals }) =>
      per === 'network' ? locals.caller.network : per(locals as Call),
    async handler(request, response, next) {
      if (await excuse?.(contextOf(context, request, response), response.locals as Call))
        return next();
      next(new Refusal('rate_limited', message ?? 'Too many requests. Try again in a minute.'));
    },
  });
