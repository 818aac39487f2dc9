import type { RequestListener, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Caller, FairQueue } from '@dustline/region/fairQueue';
import type { ServerContext } from '../config/context';
import { resumeSession } from '../services/session.service';

const MAX_PIPELINED = 100;

const pipelined = new WeakMap<Socket, Set<ServerResponse>>();

export const networkOf = ({ ip }: Request): string => ipKeyGenerator(ip ?? '');

export const tokenOf = ({ headers }: Request): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Node would start every request on a connection, and keep all the answers that are not read. */
export const oneAtATime =
  (serve: RequestListener): RequestListener =>
  (request, response) => {
    if (response.socket) return serve(request, response);
    const { socket } = request;
    const waiting = pipelined.get(socket) ?? new Set();
    pipelined.set(socket, waiting.add(response));
    if (waiting.size > MAX_PIPELINED) socket.destroy();
    response.once('socket', () => {
      waiting.delete(response);
      if (!socket.destroyed) serve(request, response);
    });
  };

/** Tells whose request it is, and starts it in their turn. */
export function takeTurn(context: ServerContext): RequestHandler {
  const { paced, knownTokens } = context;
  const urgent = { ...context, db: context.sosDb };
  return async (request, response, next) => {
    const gone = new AbortController();
    response.once('close', () => response.writableFinished || gone.abort());
    const [network, token] = [networkOf(request), tokenOf(request)];
    let riderId = knownTokens.riderOf(token);
    // A read does not wait for this, since tiles must come while PostgreSQL is away.
    if (token && !riderId && request.method !== 'GET') {
      const resuming = (response.locals.resuming = resumeSession(urgent, token));
      riderId = (await resuming.catch(() => undefined))?.userId;
    }
    const caller: Caller = { network, riderId, signal: gone.signal };
    response.locals.caller = caller;
    return paced(next, caller);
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
