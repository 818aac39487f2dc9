import { createStore, type StoreApi } from 'zustand';
import type { Positions } from '@dustline/core/live/roster';

export interface LiveState {
  /** Everyone's last position, however old, with times by this phone's clock. */
  positions: Positions;
}

export const createLiveStore = (): StoreApi<LiveState> => createStore(() => ({ positions: {} }));
