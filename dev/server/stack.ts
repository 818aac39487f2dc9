import { startServer, type ServerParts } from '@dustline/backend/app';
import type { ServerContext } from '@dustline/backend/config/context';
import { createLogger } from '@dustline/backend/config/logger';
import { createMailer } from '@dustline/backend/config/mailer';
import { bundlePageFiles } from '@dustline/backend/pages/bundle';
import { openRegion } from '@dustline/region/region';
import { builtThreads } from './buildServer';
import { throwAwayDatabase } from './databases';
import { fakePush, type FakePush } from './fakePush';
import { startInbox, type Inbox } from './inbox';
import { testLogins, type TestLogins } from './testLogins';

/** The real server, with the stand-ins that it was handed. */
export interface Stack extends TestLogins {
  url: string;
  context: ServerContext;
  inbox: Inbox;
  push: FakePush;
  advanceClock(ms: number): void;
  /** Stops the server, and starts it at the same address when its clock is this much later. */
  restart(downMs: number): Promise<void>;
  close(): Promise<void>;
}

type StackParts = Pick<ServerParts, 'databaseUrl'> & Partial<ServerParts>;

export async function startStack(packDir: string, parts: StackParts): Promise<Stack> {
  const inbox = await startInbox();
  const threadOptions = await builtThreads();
  const region = await openRegion(packDir, threadOptions);
  const push = fakePush();
  let clockAheadMs = 0;
  const allParts: ServerParts = {
    host: '127.0.0.1',
    port: 0,
    threadOptions,
    region,
    push,
    pageFiles: bundlePageFiles,
    mailer: createMailer(inbox.smtpUrl, 'Dustline <codes@dustline.example>'),
    logger: createLogger('error'),
    ...parts,
    now: () => (parts.now ?? Date.now)() + clockAheadMs,
  };
  let server = await startServer(allParts);
  const { port, context } = server;
  const url = `http://127.0.0.1:${port}`;
  return {
    ...testLogins(url, inbox),
    url,
    inbox,
    push,
    context,
    advanceClock(ms) {
      clockAheadMs += ms;
    },
    async restart(downMs) {
      await server.close();
      clockAheadMs += downMs;
      server = await startServer({ ...allParts, port });
      Object.assign(context, server.context);
    },
    async close() {
      await server.close();
      await Promise.all([region.close(), inbox.close()]);
    },
  };
}

export async function startThrowAwayStack(
  packDir: string,
  parts?: Partial<ServerParts>,
): Promise<Stack> {
  const database = await throwAwayDatabase();
  const stack = await startStack(packDir, { databaseUrl: database.url, ...parts });
  return { ...stack, close: () => stack.close().then(database.drop) };
}
