import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Request } from 'express';
import { WebSocketServer } from 'ws';
import { SOCKET_PATH } from '@dustline/core/api/socket';
import { SECOND_MS } from '@dustline/core/time';
import type { ChangeFeed } from '../config/changeFeed';
import { startChores } from '../config/chores';
import type { ServerContext } from '../config/context';
import { networkOf } from '../middleware/admission';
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

/** Serves the live link on the API's own port. */
export async function startHub(
  context: ServerContext & { changes: ChangeFeed },
  http: Server,
): Promise<Hub> {
  const live = createLiveState(context);
  const { rooms, community } = live;
  await context.changes.follow((change) => applyChange(live, change));

  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  http.on('upgrade', (request: Request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) =>
      runSocketSession(live, new Link(context, socket), networkOf(request)),
    ),
  );

  const chores = startChores('live upkeep', context.logger, [
    () => context.changes.catchUp(),
    () => rooms.save(),
    () => rooms.fetchMissed(),
    () => rooms.closeDeserted(),
    () => community.save(),
    () => community.forgetSilent(),
  ]);

  return {
    async close() {
      sockets.close();
      for (const socket of sockets.clients) socket.close(GOING_AWAY);
      await once(sockets, 'close');
      await chores.finish();
    },
  };
}
