import type { Positions } from '@dustline/core/live/roster';
import { createRideStore } from './displayStore';

interface LiveState {
  /** The socket is open and the server has accepted the rider. */
  linked: boolean;
  /** Everyone's last position, however old, with times by this phone's clock. */
  positions: Positions;
}

export const useLiveStore = createRideStore<LiveState>(() => ({ linked: false, positions: {} }));
