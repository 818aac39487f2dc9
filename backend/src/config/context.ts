import type { EventEmitter } from 'node:events';
import type { Logger } from 'winston';
import type { User } from '@dustline/core/schemas/user';
import type { Region } from '@dustline/region/region';
import type { Database } from './database';
import type { Mailer } from './mailer';

/** Account changes that must reach open sockets at once. */
export interface AccountEvents {
  signedOut: [session: { userId: string; sessionId: string }];
  profileChanged: [user: User];
}

/** Everything that a service may reach. */
export interface ServerContext {
  db: Database;
  region: Region;
  mailer: Mailer;
  logger: Logger;
  accountEvents: EventEmitter<AccountEvents>;
  /** Epoch milliseconds. Rules read this, not SQL's now(), so that tests can move time. */
  now(): number;
}
