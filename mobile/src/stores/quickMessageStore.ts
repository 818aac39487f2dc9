import { create } from 'zustand';
import type { HeldMessage } from '@dustline/core/live/quickMessages';
import type { QuickKind } from '@dustline/core/schemas/quickMessage';

export const QUICK_LABELS: Record<QuickKind, string> = {
  'need-fuel': 'Need fuel',
  puncture: 'Puncture',
  regroup: 'Regroup here',
  'track-blocked': 'Track blocked',
  'all-ok': 'All OK',
};

/** Those that have not expired, oldest first. */
export const useQuickMessageStore = create<{ messages: HeldMessage[] }>(() => ({ messages: [] }));
