import type { Redis } from 'ioredis';
import type { Logger } from 'winston';
import type { Region } from '@dustline/region/region';
import type { BulkReader } from '../bulk/bulkReader';
import type { ChangeFeed } from './changeFeed';
import type { Database } from './database';
import type { Mailer } from './mailer';
import type { PushService } from './push';
import type { Relay } from './relay';

/** Everything that a service may reach. */
export interface ServerContext {
  db: Database;
  /** Connections kept free of other work, so that raising an alert never queues for one. */
  sosDb: Database;
  changes: ChangeFeed;
  relay: Relay;
  redis?: Redis;
  region: Region;
  bulk: BulkReader;
  mailer: Mailer;
  push?: PushService;
  logger: Logger;
  /** Epoch milliseconds. Rules read this, not SQL's now(), so that tests can move time. */
  now(): number;
}
