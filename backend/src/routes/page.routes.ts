import {
  pageController,
  sendErrorPage,
  sendPage,
  sendPageFile,
  type PageController,
} from '../controllers/page.controller';
import { holdSlot } from '../middleware/admission';
import { limitRate } from '../middleware/rateLimiter';
import type { RouteMount } from './route';
import { visitorLimit } from './watch.routes';

const DEAD_WATCH_LINK =
  'It has expired, or the rider has withdrawn it. That says nothing about how they are: ask them for a new one.';
const DEAD_CONTACT_LINK =
  'Either the rider no longer lists you, and you get no mail about them, or part of the link is missing.';

const pageRoute =
  (method: 'get' | 'post', path: string, draw: PageController, whenDead: string): RouteMount =>
  (router, context) =>
    router[method](
      path,
      holdSlot(() => context.queues.calls),
      limitRate(visitorLimit, method + path, context),
      sendPage(context, draw),
      sendErrorPage(context, whenDead),
    );

const fileRoute: RouteMount = (router, context) => router.get('/page/:name', sendPageFile(context));

/** What people without the app open in a browser. The link is their only key. */
export const pageRoutes: RouteMount[] = [
  pageRoute('get', '/watch/:token', pageController.watch, DEAD_WATCH_LINK),
  pageRoute('get', '/contact/:token', pageController.consent, DEAD_CONTACT_LINK),
  pageRoute('post', '/contact/:token', pageController.answer, DEAD_CONTACT_LINK),
  fileRoute,
];
