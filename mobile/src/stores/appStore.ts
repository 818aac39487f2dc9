import { createStore, type StoreApi } from 'zustand';
import type { Invitation } from '@dustline/core/text/invitation';

export interface AppState {
  inFront: boolean;
  /** The join link that the rider opened and has yet to answer. */
  invitation?: Invitation;
  /** The last file that was opened with nobody signed in. */
  heldFileName?: string;
}

export const createAppStore = (): StoreApi<AppState> => createStore(() => ({ inFront: true }));
