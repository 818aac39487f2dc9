import type { StoreApi } from 'zustand';
import type { Refusal } from '@dustline/core/api/errors';
import { createNetStore, type NetState } from '../../stores/netStore';
import type { Runtime } from '../runtime/runtime.service';
import type { Api, Server } from './server.service';

/** The server as one rider calls it. No call outlives their session. */
export interface Net extends Omit<Server, 'store' | 'setOnline'> {
  store: StoreApi<NetState>;
  /** It is in reach, and has not refused the rider's token. */
  hasServer(): boolean;
  noteRefused(token: string | undefined): void;
}

export function createNet({ server, runtime }: { server: Server; runtime: Runtime }): Net {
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

  const hasServer = (): boolean => server.isOnline() && !store.getState().expired;
  return { ...server, store, api, hasServer, noteRefused };
}
