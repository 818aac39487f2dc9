import { create } from 'zustand';
import type { QuickKind, QuickMessage } from '@dustline/core/schemas/quickMessage';

export const QUICK_LABELS: Record<QuickKind, string> = {
  'need-fuel': 'Need fuel',
  puncture: 'Puncture',
  regroup: 'Regroup here',
  'track-blocked': 'Track blocked',
  'all-ok': 'All OK',
};

export interface HeldMessage extends Omit<QuickMessage, 'tappedAgoS'> {
  /** By this phone's clock. */
  tappedAt: number;
  /** The rider's own, until the server confirms it. */
  unsent?: boolean;
}

/** Those that have not expired, oldest first. */
export const useQuickMessageStore = create<{ messages: HeldMessage[] }>(() => ({ messages: [] }));

/** A rider's latest word replaces their earlier ones, but a blocked track stays blocked. */
export const standingMessages = (messages: readonly HeldMessage[]): HeldMessage[] =>
  messages.filter(
    ({ kind, senderId, scopeId }, i) =>
      kind === 'track-blocked' ||
      !messages
        .slice(i + 1)
        .some((later) => later.senderId === senderId && later.scopeId === scopeId),
  );
