import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { Logger } from 'winston';
import { ERROR_STATUS, Refusal } from '@dustline/core/api/errors';
import { CallerGone } from '@dustline/region/fairQueue';
import { loggable } from '../config/logger';

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark the client's faults with a status.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status < 500) return new Refusal('invalid_input', 'The request is not properly encoded.');
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

/** By its route, never by its address, which may hold a position or a link's token. */
export function logFailure(logger: Logger, error: unknown, request: Request): void {
  if (ERROR_STATUS[toRefusal(error).code] >= 500 && !(error instanceof CallerGone)) {
    logger.error('request failed', { route: request.route?.path, ...loggable(error) });
  }
}

export const answerErrors =
  (logger: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { code, message } = toRefusal(error);
    logFailure(logger, error, request);
    if (response.headersSent) response.destroy();
    else response.status(ERROR_STATUS[code]).json({ success: false, error: message, code });
  };
