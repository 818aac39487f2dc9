import { createStore, type StoreApi } from 'zustand';

interface NetState {
  /** Absent while a locked phone keeps it from being read. */
  token?: string;
  /** The server refused the token. Everything on the phone keeps working. */
  expired: boolean;
  /** The socket is open and the server has accepted the rider. */
  linked: boolean;
}

export const createNetStore = (): StoreApi<NetState> =>
  createStore(() => ({ expired: false, linked: false }));

/** Whether the server was in reach when last tried. */
export const createReachStore = (): StoreApi<{ online: boolean }> =>
  createStore(() => ({ online: true }));
