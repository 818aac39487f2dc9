import { extname } from 'node:path';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { ERROR_STATUS, parseOrRefuse } from '@dustline/core/api/errors';
import type { ServerContext } from '../config/context';
import { contextOf } from '../middleware/auth';
import { logFailure, toRefusal } from '../middleware/errorHandler';
import { consentPage } from '../pages/consentPage';
import { html, type Html } from '../pages/html';
import { noticePage } from '../pages/layout';
import { watchPage } from '../pages/watchPage';
import { answerConsent, CONSENT_ANSWERS, readConsent } from '../services/consent.service';
import { readWatchState } from '../services/watch.service';

/** Draws the page of a link. */
export type PageController = (
  context: ServerContext,
  token: string,
  query: Request['query'],
) => Promise<Html>;

const POLICY = [
  "default-src 'self'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const answerQuery = z.object({ answer: z.enum(CONSENT_ANSWERS) });

export const pageController = {
  async watch(context, token) {
    await readWatchState(context, token);
    return watchPage(context.site, context.region.info);
  },
  consent: async (context, token) => consentPage(context.site, await readConsent(context, token)),
  async answer(context, token, query) {
    await answerConsent(context, token, parseOrRefuse(answerQuery, query).answer);
    return consentPage(context.site, await readConsent(context, token));
  },
} satisfies Record<string, PageController>;

function send(response: Response, { text }: Html): void {
  response.set({ 'Cache-Control': 'no-store', 'Content-Security-Policy': POLICY }).send(text);
}

export const sendPage =
  (context: ServerContext, draw: PageController): RequestHandler =>
  async (request, response) => {
    const token = String(request.params.token);
    // The page's relative addresses would miss from behind a last slash.
    if (request.path.endsWith('/')) return response.redirect(`../${encodeURIComponent(token)}`);
    send(response, await draw(contextOf(context, request, response), token, request.query));
  };

export const sendErrorPage =
  ({ site, logger }: ServerContext, whenDead: string): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { code, message } = toRefusal(error);
    logFailure(logger, error, request);
    const [title, advice] =
      code === 'not_found'
        ? ['This link no longer works', whenDead]
        : ['This page cannot be shown just now', message];
    send(response.status(ERROR_STATUS[code]), noticePage(site, title, html`<p>${advice}</p>`));
  };

export const sendPageFile =
  ({ site }: ServerContext): RequestHandler =>
  (request, response, next) => {
    const name = String(request.params.name);
    const file = site.files().get(name);
    if (!file) return next();
    response.type(extname(name)).set('Cache-Control', 'public, max-age=31536000, immutable');
    response.send(file);
  };
