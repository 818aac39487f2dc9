import { config as loadDotEnv } from 'dotenv';
import { openRegion } from '@dustline/region/region';
import { startServer } from './app';
import { readSettings } from './config/env';
import { createLogger } from './config/logger';
import { createMailer } from './config/mailer';

async function serve(): Promise<void> {
  loadDotEnv({ quiet: true });
  const settings = readSettings(process.env);
  const logger = createLogger('info');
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
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    threadOptions,
    region,
    logger,
    now: Date.now,
  });
  logger.info('listening', { host: settings.HOST, port: server.port, region: region.info.name });

  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await server.close();
  await region.close();
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
