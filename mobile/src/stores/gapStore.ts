import { createStore, type StoreApi } from 'zustand';
import type { GapWording } from '@dustline/core/crew/gapWording';

export interface GapState {
  line?: GapWording;
  /** By rider: how far ahead they are by road, where that is known. */
  aheadM: Record<string, number | undefined>;
  /** By rider: higher towards the front of the ride. */
  order: Record<string, number | undefined>;
}

export const NO_GAPS: GapState = { line: undefined, aheadM: {}, order: {} };

export const createGapStore = (): StoreApi<GapState> => createStore(() => NO_GAPS);
