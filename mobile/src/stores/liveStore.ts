import { create } from 'zustand';
import type { LivePosition } from '@dustline/core/api/positionBatch';

/** By scope, then by rider. */
export type Positions = Record<string, Record<string, LivePosition>>;

interface LiveState {
  /** The socket is open and the server has accepted the rider. */
  linked: boolean;
  /** Everyone's last position, however old, with times by this phone's clock. */
  positions: Positions;
}

export const useLiveStore = create<LiveState>(() => ({ linked: false, positions: {} }));
