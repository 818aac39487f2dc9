import { createStore, type StoreApi } from 'zustand';
import type { LoopRequest } from '@dustline/core/api/routing';

/** What the rider last asked of a loop. */
export interface LoopWishes extends Pick<LoopRequest, 'profile' | 'headingDeg' | 'bends'> {
  by: 'time' | 'distance';
  durationS: number;
  /** In the rider's kilometres or miles, so that it is a round number in either. */
  distance: number;
}

export const createLoopStore = (): StoreApi<LoopWishes> =>
  createStore(() => ({
    by: 'time',
    durationS: 7200,
    distance: 80,
    profile: 'offroad',
  }));
