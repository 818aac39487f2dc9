import { createStore, type StoreApi } from 'zustand';
import type { TrackMark } from '@dustline/core/navigation/ownTrack';

interface FreeRideState {
  isOn: boolean;
  /** Grows in place, so `markCount` is what tells of a change. */
  track: TrackMark[];
  markCount: number;
  /** The nearest station. Without `byRoad` the distance is a straight line. */
  fuel?: { name?: string; distanceM: number; byRoad: boolean };
  hasSoughtFuel?: boolean;
}

export const createFreeRideStore = (): StoreApi<FreeRideState> =>
  createStore(() => ({ isOn: false, track: [], markCount: 0 }));
