import { create } from 'zustand';
import type { Positions } from '@dustline/core/live/roster';

interface LiveState {
  /** The socket is open and the server has accepted the rider. */
  linked: boolean;
  /** Everyone's last position, however old, with times by this phone's clock. */
  positions: Positions;
}

export const useLiveStore = create<LiveState>(() => ({ linked: false, positions: {} }));
