import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import { SOCKET_PATH } from '@dustline/core/api/socket';
import { SECOND_MS } from '@dustline/core/time';
import type { ChangeFeed } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import { runSocketSession } from './socketSession';
import { Link } from './link';
import { applyChange, createLiveState } from './liveState';

const GOING_AWAY = 1001;

const SOCKET_OPTIONS = {
  noServer: true,
  path: SOCKET_PATH,
  maxPayload: 4096,
  closeTimeout: 2 * SECOND_MS,
};

export interface Hub {
  /** Sends every phone away to reconnect, and saves what it has heard. */
  close(): Promise<void>;
}

/** Does a chore each second, and a last time when the signal comes. An outage is logged once. */
async function keepDoing(
  chore: () => unknown,
  signal: AbortSignal,
  { logger }: ServerContext,
): Promise<void> {
  let isFailing = false;
  let isLastRound = false;
  while (!isLastRound) {
    isLastRound = await sleep(SECOND_MS, false, { signal }).catch(() => true);
    try {
      await chore();
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.warn('live upkeep failed', loggable(error));
      isFailing = true;
    }
  }
}

/** Serves the live link on the API's own port. */
export async function startHub(
  context: ServerContext & { changes: ChangeFeed },
  http: Server,
  networkOf: (request: IncomingMessage) => string,
): Promise<Hub> {
  const live = createLiveState(context);
  const { rooms, community } = live;
  await context.changes.follow((change) => applyChange(live, change));

  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) =>
      runSocketSession(live, new Link(context, socket), networkOf(request)),
    ),
  );

  const closing = new AbortController();
  const chores = [
    () => context.changes.catchUp(),
    () => rooms.save(),
    () => rooms.fetchMissed(),
    () => rooms.closeDeserted(),
    () => community.save(),
    () => community.forgetSilent(),
  ].map((chore) => keepDoing(chore, closing.signal, context));

  return {
    async close() {
      sockets.close();
      for (const socket of sockets.clients) socket.close(GOING_AWAY);
      await once(sockets, 'close');
      closing.abort();
      await Promise.all(chores);
    },
  };
}
