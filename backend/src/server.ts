import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { config as loadDotEnv } from 'dotenv';
import { openRegion } from '@dustline/region/region';
import { startServer } from './app';
import { readSettings } from './config/env';
import { createLogger, loggable } from './config/logger';
import { createMailer } from './config/mailer';
import type { PageFiles } from './config/site';

/** Longer than a drain, after which only a database that has gone silent can be in the way. */
const EXIT_DEADLINE_MS = 25_000;

/** Filled in by the build, which puts these files beside the server. */
declare const PAGE_FILE_NAMES: string[];

const readPageFiles = (): PageFiles =>
  new Map(PAGE_FILE_NAMES.map((name) => [name, readFileSync(join(__dirname, name))]));

async function serve(): Promise<void> {
  loadDotEnv({ quiet: true });
  const settings = readSettings(process.env);
  const logger = createLogger('info');
  const pageFiles = readPageFiles();
  const threadOptions = { workersGiveWay: true };
  const region = await openRegion(settings.REGION_DIR, {
    ...threadOptions,
    tileCacheDir: settings.TILE_CACHE_DIR,
    tileCacheMb: settings.TILE_CACHE_MB,
  });
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    publicUrl: settings.PUBLIC_URL,
    pageFiles: () => pageFiles,
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    threadOptions,
    region,
    logger,
    now: Date.now,
  });
  // Node would print the error's message, which may quote a rider's data.
  process.on('uncaughtException', (error) => {
    logger.error('crashed', loggable(error));
    process.exit(1);
  });
  // Still listening afterwards: a signal often comes twice, from the terminal and from npm.
  const stopping = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('listening', { host: settings.HOST, port: server.port, region: region.info.name });
  if (!settings.PUBLIC_URL) {
    logger.info('PUBLIC_URL is not set, so riders elsewhere cannot have emergency contacts mailed');
  }
  const warming = region.tiles.warmUp();

  await stopping;
  setTimeout(() => process.exit(1), EXIT_DEADLINE_MS).unref();
  await Promise.all([server.close(), warming]);
  await region.close();
}

serve().catch(({ message, cause }: Error) => {
  console.error(cause instanceof Error ? `${message} (${cause.message})` : message);
  process.exit(1);
});
