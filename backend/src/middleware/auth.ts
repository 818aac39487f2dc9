import type { Request, RequestHandler, Response } from 'express';
import { contextFor, type ServerContext } from '../config/context';
import type { Session } from '../models/session.model';
import { resumeSession } from '../services/session.service';
import { tokenOf } from './admission';

export const contextOf = (
  context: ServerContext,
  { method }: Request,
  { locals }: Response,
): ServerContext => contextFor(context, locals.caller, { onlyReads: method === 'GET' });

export const requireSession =
  (context: ServerContext): RequestHandler =>
  async (request, response, next) => {
    const session: Session = await (response.locals.resuming ??
      resumeSession(contextOf(context, request, response), tokenOf(request)));
    const caller = { ...response.locals.caller, riderId: session.userId };
    Object.assign(response.locals, session, { caller });
    next();
  };
