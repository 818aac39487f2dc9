import type { RequestHandler } from 'express';
import type { ServerContext } from '../config/context';
import { resumeSession } from '../services/session.service';

export const requireSession =
  (context: ServerContext): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    Object.assign(response.locals, await resumeSession(context, token ?? ''));
    next();
  };
