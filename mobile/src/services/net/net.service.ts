import type { Refusal } from '@dustline/core/api/errors';
import { createNetStore } from '../../stores/netStore';
import type { Runtime } from '../runtime/runtime.service';
import type { Api, Server } from './server.service';

export type Net = ReturnType<typeof createNet>;

/** The server as one rider calls it. No call outlives their session. */
export function createNet({ server, runtime }: { server: Server; runtime: Runtime }) {
  const store = createNetStore();

  function noteRefused(token: string | undefined): void {
    if (token && token === store.getState().token) store.setState({ expired: true });
  }

  const api: Api = (endpoint, ...call) => {
    const { token } = store.getState();
    call[1] = { ...call[1], token, signal: call[1]?.signal ?? runtime.signal };
    return server.api(endpoint, ...call).catch((error: Refusal) => {
      if (error.code === 'unauthorized') noteRefused(token);
      throw error;
    });
  };

  const { isOnline, requireServer } = server;
  /** For what a rider waits on: with no signal it fails at once, not after a timeout. */
  const onlineApi: Api = (endpoint, ...call) => requireServer().then(() => api(endpoint, ...call));
  /** It is in reach, and has not refused the rider's token. */
  const hasServer = (): boolean => isOnline() && !store.getState().expired;
  return { store, api, onlineApi, isOnline, requireServer, hasServer, noteRefused };
}
