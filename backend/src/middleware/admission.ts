import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { sosApi } from '@dustline/core/api/sos';
import type { Caller, FairQueue } from '@dustline/region/fairQueue';
import type { ServerContext } from '../config/context';
import { resumeSession } from '../services/session.service';

export const networkOf = ({ ip }: Request): string => ipKeyGenerator(ip ?? '');

export const tokenOf = ({ headers }: Request): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export const isAboutAlert = (requestLine: string): boolean =>
  requestLine.startsWith(`POST ${sosApi.raise.path}`);

/** Does what follows, up to its next wait, in the caller's turn at the main thread. */
export const inTurn =
  ({ paced }: ServerContext): RequestHandler =>
  (_request, { locals }, next) =>
    locals.goesFirst ? next() : paced(next, locals.caller);

/** Tells whose request it is. One call of each rider's about an alert waits for no turn. */
export function identifyCaller(context: ServerContext): RequestHandler {
  const { paced, knownTokens } = context;
  const urgent = { ...context, db: context.sosDb };
  const goingFirst = new Set<string | undefined>();
  return async (request, response, next) => {
    const { locals } = response;
    const gone = new AbortController();
    const [network, token] = [networkOf(request), tokenOf(request)];
    let riderId = knownTokens.riderOf(token);
    response.on('close', () => {
      if (locals.goesFirst) goingFirst.delete(riderId);
      // A client may drop a thousand calls at once.
      if (!response.writableFinished) void paced(() => gone.abort());
    });
    // A read does not wait for this, since tiles must come while PostgreSQL is away.
    if (token && !riderId && request.method !== 'GET') {
      const resuming = (locals.resuming = resumeSession(urgent, token));
      riderId = (await resuming.catch(() => undefined))?.userId;
    }
    locals.caller = { network, riderId, signal: gone.signal } satisfies Caller;
    const isAlert = isAboutAlert(`${request.method} ${request.url}`);
    if (isAlert && riderId && !goingFirst.has(riderId) && !response.closed) {
      locals.goesFirst = true;
      goingFirst.add(riderId);
    }
    next();
  };
}

/** Holds one of the caller's slots from before the body is read until the answer has been. */
export const holdSlot =
  (queueFor: (request: Request) => FairQueue): RequestHandler =>
  async (request, response, next) => {
    const release = await queueFor(request).enter(response.locals.caller);
    if (response.closed) return release();
    response.once('close', release);
    next();
  };

/** Says once that a proxy is not believed, since its riders then have one share between them. */
export function watchForUntrustedProxy({ logger }: ServerContext): RequestHandler {
  let hasWarned = false;
  return (request, _response, next) => {
    const forwarded = !hasWarned && request.get('x-forwarded-for');
    if (forwarded && request.ips.length === 0) {
      hasWarned = true;
      logger.warn('X-Forwarded-For came from outside TRUST_PROXY, and was not believed');
    }
    next();
  };
}
