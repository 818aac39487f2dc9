import { Redis } from 'ioredis';
import type { Logger } from 'winston';
import { SECOND_MS } from '@dustline/core/time';

/** A client that keeps reconnecting, and meanwhile fails each command at once. */
export async function connectRedis(url: string, logger: Logger): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    enableAutoPipelining: true,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    commandTimeout: SECOND_MS,
    socketTimeout: 5 * SECOND_MS,
    retryStrategy: () => SECOND_MS / 2,
  });
  let cause: string | undefined;
  const warn = (): Logger => logger.warn('redis is unreachable', { cause });
  redis
    .on('error', (error: NodeJS.ErrnoException) => (cause = error.code ?? error.message))
    .once('reconnecting', warn);
  redis.on('ready', () => redis.off('reconnecting', warn).once('reconnecting', warn));
  // The server works without Redis, so it also starts without it.
  await redis.connect().catch(() => {});
  return redis;
}
