import type { Redis } from 'ioredis';
import type { Logger } from 'winston';
import type { Caller } from '@dustline/region/fairQueue';
import type { Region } from '@dustline/region/region';
import type { BulkReader } from '../bulk/bulkReader';
import type { Pace } from '../bulk/pacing';
import type { ChangeFeed } from './changeFeed';
import type { Database } from './database';
import type { KnownTokens } from './knownTokens';
import type { Mailer } from './mailer';
import type { PushService } from './push';
import type { Queues } from './queues';
import type { Relay } from './relay';
import type { Site } from './site';

/** Everything that a service may reach. */
export interface ServerContext {
  /** Whose share of each pool is used. The server's own work has none. */
  caller?: Caller;
  db: Database;
  /** Connections kept free of other work, so that raising an alert never queues for one. */
  sosDb: Database;
  changes: Pick<ChangeFeed, 'commit'>;
  relay: Relay;
  redis?: Redis;
  region: Region;
  places: { refuseUnlessLoaded(): void };
  bulk: BulkReader;
  paced: Pace;
  queues: Queues;
  knownTokens: KnownTokens;
  mailer: Mailer;
  site: Site;
  push?: PushService;
  logger: Logger;
  /** Epoch milliseconds. Rules read this, not SQL's now(), so that tests can move time. */
  now(): number;
}

/**
 * The server, as far as it is this caller's share. Queries are dropped with their caller only if
 * they just read: an SOS, or a stop to sharing, must hold though the signal is lost at once.
 */
export function contextFor(
  context: ServerContext,
  caller: Caller,
  { onlyReads = false } = {},
): ServerContext {
  const querying = onlyReads ? caller : { ...caller, signal: undefined };
  const db = context.db.for(querying);
  return {
    ...context,
    caller,
    db,
    sosDb: context.sosDb.for(querying),
    changes: { commit: (work, pool = db) => context.changes.commit(work, pool) },
    bulk: context.bulk.for(caller),
  };
}
