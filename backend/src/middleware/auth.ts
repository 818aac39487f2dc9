import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import { contextFor, type ServerContext } from '../config/context';
import type { Session } from '../models/session.model';
import { resumeSession } from '../services/session.service';
import { tokenOf } from './admission';

export const contextOf = (
  context: ServerContext,
  { method }: Request,
  { locals }: Response,
): ServerContext => contextFor(context, locals.caller, { onlyReads: method === 'GET' });

/**
 * With `mayBegin`, a call whose token worked here last time goes on while its session is looked up.
 * Nothing may be answered until `locals.resuming` has been awaited.
 */
export const requireSession =
  (context: ServerContext, mayBegin = false): RequestHandler =>
  async (request, response, next) => {
    const { locals } = response;
    const resuming: Promise<Session> = (locals.resuming ??= resumeSession(
      contextOf(context, request, response),
      tokenOf(request),
    ));
    if (mayBegin && locals.caller.riderId) {
      resuming.catch(() => {});
      locals.userId = locals.caller.riderId;
      // By then the query has left.
      await nextTurn();
    } else {
      const session = await resuming;
      Object.assign(locals, session, { caller: { ...locals.caller, riderId: session.userId } });
    }
    next();
  };

/** A rider who is signed out is told so, whatever else is wrong with their call. */
export const refuseSignedOutFirst: ErrorRequestHandler = async (
  error,
  _request,
  { locals },
  next,
) => {
  await locals.resuming;
  next(error);
};
