import { createStore, type StoreApi } from 'zustand';
import type { HeldMessage } from '@dustline/core/live/quickMessages';
import type { QuickKind } from '@dustline/core/schemas/quickMessage';

export const QUICK_LABELS: Record<QuickKind, string> = {
  'need-fuel': 'Need fuel',
  puncture: 'Puncture',
  regroup: 'Regroup here',
  'track-blocked': 'Track blocked',
  'all-ok': 'All OK',
};

export interface QuickMessageState {
  /** Those that have not expired, oldest first. */
  messages: HeldMessage[];
}

export const createQuickMessageStore = (): StoreApi<QuickMessageState> =>
  createStore(() => ({ messages: [] }));
