import type { QuickKind, QuickMessage } from '../schemas/quickMessage';

export interface HeldMessage extends Omit<QuickMessage, 'tappedAgoS'> {
  /** By this phone's clock. */
  tappedAt: number;
  /** The rider's own, until the server confirms it. */
  unsent?: boolean;
}

/** It tells of the track and not of its sender, so it neither replaces a message nor is replaced. */
export const isAboutTrack = (kind: QuickKind): boolean => kind === 'track-blocked';

export const asksForHelp = (kind: QuickKind): boolean =>
  kind === 'puncture' || kind === 'need-fuel';

/** Of messages that come oldest first, those that no later word of their sender has replaced. */
export const currentMessages = (messages: readonly HeldMessage[]): HeldMessage[] =>
  messages.filter(
    ({ kind, senderId, scopeId }, i) =>
      isAboutTrack(kind) ||
      !messages
        .slice(i + 1)
        .some(
          (later) =>
            later.senderId === senderId && later.scopeId === scopeId && !isAboutTrack(later.kind),
        ),
  );
