import { createStore, type StoreApi } from 'zustand';
import type { Fix } from '@dustline/core/geo/fix';
import type { Motion } from '@dustline/core/navigation/motion';
import type { LocationAccess } from '../platform/location';

export interface OwnFix extends Fix {
  /** By the phone's clock, which may differ from the GPS's. */
  takenAt: number;
  motion: Motion;
}

export interface PositionState {
  access?: LocationAccess;
  fix?: OwnFix;
  /** The background task is running, so the app stays alive with the screen off. */
  tracking: boolean;
  /** The rider is moving, or has only just stopped. */
  riding: boolean;
}

export const createPositionStore = (): StoreApi<PositionState> =>
  createStore(() => ({ tracking: false, riding: false }));
