import { createStore, type StoreApi } from 'zustand';
import type { RecorderState } from '@dustline/core/recording/recorder';
import type { TrackPoint } from '@dustline/core/schemas/trip';

export type StorageTrouble = 'storageFull' | 'storageFault';

export interface RecordingView {
  state: RecorderState;
  elapsedS: number;
  distanceM: number;
  speedKmh: number;
  signal: 'good' | 'weak' | 'none';
  /** Why the phone would not store the latest part of the ride. */
  storageTrouble?: StorageTrouble;
  /** One array for the whole recording, which grows in place. Watch `pointCount`. */
  points: readonly TrackPoint[];
  pointCount: number;
}

export const createRecordingStore = (): StoreApi<{ recording?: RecordingView }> =>
  createStore(() => ({}));
