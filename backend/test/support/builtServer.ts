import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { practicePack } from '@dustline/dev/region/packs';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { startInbox, type Inbox } from '@dustline/dev/server/inbox';
import { startServerProcess, type RunningProcess } from '@dustline/dev/server/serverProcess';
import { testLogins, type TestLogins } from '@dustline/dev/server/testLogins';
import { connectOnce } from '../../src/config/migrate';
import { cableTo, type Cable } from './cable';

interface BuiltServer extends RunningProcess, TestLogins {
  settings: Record<string, string>;
  inbox: Inbox;
  cables: Record<'database' | 'mail', Cable>;
  /** Starts it again at the same address, once it has been stopped. */
  restart(): Promise<void>;
}

export async function runSql(databaseUrl: string, sql: string) {
  const client = await connectOnce(databaseUrl);
  await client.query(sql).finally(() => client.end());
}

/** The production build in its own process, for one test file. Its fields are set before the tests. */
export function builtServer(extraSettings = {}) {
  const server = {} as BuiltServer;
  let database: Awaited<ReturnType<typeof throwAwayDatabase>>;

  beforeAll(async () => {
    database = await throwAwayDatabase();
    server.inbox = await startInbox();
    server.cables = {
      database: await cableTo(database.url, 5432),
      mail: await cableTo(server.inbox.smtpUrl),
    };
    server.settings = {
      DATABASE_URL: server.cables.database.url,
      SMTP_URL: server.cables.mail.url,
      REGION_DIR: await practicePack(),
      TILE_CACHE_DIR: await mkdtemp(join(tmpdir(), 'dustline-tiles-')),
      ...extraSettings,
    };
    server.restart = async () => {
      Object.assign(server, await startServerProcess(server.settings));
    };
    await server.restart();
    server.settings.PORT = new URL(server.url).port;
    Object.assign(server, testLogins(server.url, server.inbox));
  }, 300_000);

  afterAll(async () => {
    await server.stop();
    for (const cable of Object.values(server.cables)) cable.close();
    await rm(server.settings.TILE_CACHE_DIR, { recursive: true });
    await Promise.all([server.inbox.close(), database.drop()]);
  });
  return server;
}
