import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { schedule } from 'node-cron';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { RegionOptions } from '@dustline/region/sources';
import { startBulkReader } from './bulk/bulkReader';
import { pacing } from './bulk/pacing';
import { ChangeFeed } from './config/changeFeed';
import { startChores } from './config/chores';
import type { ServerContext } from './config/context';
import { connectDatabase } from './config/database';
import { createHttpServer } from './config/httpServer';
import { KnownTokens } from './config/knownTokens';
import { loggable } from './config/logger';
import { migrate } from './config/migrate';
import { createQueues } from './config/queues';
import { joinOtherServers } from './config/relay';
import { createSite, type PageFiles } from './config/site';
import { startHub } from './live/hub';
import { identifyCaller, inTurn, watchForUntrustedProxy } from './middleware/admission';
import { admitInTurn, oneAtATime } from './middleware/connections';
import { answerErrors, refuseUnknownPath } from './middleware/errorHandler';
import { apiRoutes } from './routes';
import { pageRoutes } from './routes/page.routes';
import { tileRoutes } from './routes/tile.routes';
import { removeExpired } from './services/housekeeping.service';
import { sendingMail } from './services/outbox.service';
import { startPlaceLoader } from './services/placeLoader.service';
import { raisingAlarms } from './services/safety.service';

const DRAIN_MS = 10_000;
/** Past it, one client's burst of connections would cost another's a second's wait to try again. */
const BACKLOG = 4096;

// A phone waits 15 s for an answer, so a request gives up on the database sooner.
const POOLS = {
  requests: { connections: 10, patienceMs: 10 * SECOND_MS },
  sos: { connections: 3, patienceMs: 5 * SECOND_MS },
  upkeep: { connections: 1, patienceMs: 5 * MINUTE_MS },
};

export interface ServerParts extends Pick<
  ServerContext,
  'region' | 'mailer' | 'push' | 'logger' | 'now'
> {
  databaseUrl: string;
  redisUrl?: string;
  host: string;
  port: number;
  /** The proxies whose forwarded addresses are believed, as Express reads them. */
  trustProxy?: string[] | number;
  threadOptions: RegionOptions;
  /** Where mailed links lead. */
  publicUrl?: string;
  pageFiles(): PageFiles;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Finishes the requests under way, then lets go of everything but the region. */
  close(): Promise<void>;
}

// Each answer carries these, so those for Flash and old browsers are left out. A page sets its own policy.
const securityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

const forbidIndexing: RequestHandler = (_request, response, next) => {
  response.set('X-Robots-Tag', 'noindex, nofollow');
  next();
};

function mountRoutes(
  app: Express,
  context: ServerContext,
  trustProxy: ServerParts['trustProxy'] = ['loopback'],
): void {
  app.set('trust proxy', trustProxy).set('etag', false).disable('x-powered-by');
  app.use(watchForUntrustedProxy(context), identifyCaller(context), inTurn(context));
  // Tiles are public images and most of the traffic, so they pass by the API's middleware.
  for (const mount of tileRoutes) mount(app, context);
  // Any origin may call: the API has no cookies, so a page gains nothing without a token.
  app.use(securityHeaders, cors({ maxAge: 7200 }), compression());
  app.use(forbidIndexing);
  for (const mount of [...apiRoutes, ...pageRoutes]) mount(app, context);
  app.use(refuseUnknownPath, answerErrors(context.logger));
}

async function drain(http: Server): Promise<void> {
  const deadline = performance.now() + DRAIN_MS;
  const sweep = setInterval(() => {
    if (performance.now() < deadline) http.closeIdleConnections();
    else http.closeAllConnections();
  }, 50);
  await once(http.close(), 'close');
  clearInterval(sweep);
}

export async function startServer({
  databaseUrl,
  redisUrl,
  host,
  port,
  trustProxy,
  threadOptions,
  publicUrl,
  pageFiles,
  ...handedIn
}: ServerParts): Promise<RunningServer> {
  const { logger } = handedIn;
  await migrate(databaseUrl, join(__dirname, '../migrations'));
  const db = connectDatabase(databaseUrl, logger, POOLS.requests);
  const sosDb = connectDatabase(databaseUrl, logger, POOLS.sos);
  const { relay, redis } = await joinOtherServers(redisUrl, logger);
  const changes = new ChangeFeed(db, sosDb, relay);
  const bulk = startBulkReader(threadOptions);
  const knownTokens = new KnownTokens(sosDb);
  const app = express();
  const http = createHttpServer(app);
  const shares = { paced: pacing(http), queues: createQueues(), knownTokens };
  const upkeepDb = connectDatabase(databaseUrl, logger, POOLS.upkeep);
  const places = await startPlaceLoader({ ...handedIn, db: upkeepDb });
  let boundPort = port;
  const site = createSite({ publicUrl, host, pageFiles }, () => boundPort);
  const context = { ...handedIn, ...shares, db, sosDb, relay, redis, changes, bulk, places, site };
  const upkeep = { ...context, db: upkeepDb };

  mountRoutes(app, context, trustProxy);
  admitInTurn(http, context);
  http.on('request', oneAtATime(app));
  const hub = await startHub(context, http);
  await once(http.listen({ port, host, backlog: BACKLOG }), 'listening').catch((error: Error) => {
    throw new Error(`Cannot serve at ${host}:${port} (${error.message}). Change PORT or HOST.`);
  });
  boundPort = (http.address() as AddressInfo).port;
  const alerting = startChores('alerting', logger, [raisingAlarms(context), sendingMail(context)]);
  const housekeeping = schedule('*/10 * * * *', () =>
    removeExpired(upkeep).catch((error) => logger.warn('housekeeping failed', loggable(error))),
  );

  return {
    port: boundPort,
    context,
    async close() {
      await housekeeping.destroy();
      await Promise.all([drain(http), hub.close(), alerting.finish(), places.close()]);
      relay.close();
      await Promise.all([db, sosDb, upkeep.db, bulk].map((part) => part.close()));
    },
  };
}
