import type { ServerMessage } from '@dustline/core/api/socket';
import { presenceOf } from '@dustline/core/live/presence';
import type { HeldMessage } from '@dustline/core/live/quickMessages';
import { memberOf } from '@dustline/core/live/scopes';
import {
  QUICK_MESSAGE_LIFETIME_MS,
  type QuickKind,
  type QuickMessage,
} from '@dustline/core/schemas/quickMessage';
import { formatAge, formatWayTo } from '@dustline/core/live/whereabouts';
import { SECOND_MS } from '@dustline/core/time';
import { raiseAlert } from '../../stores/alertStore';
import { useLiveStore } from '../../stores/liveStore';
import { showNotice } from '../../stores/noticeStore';
import { QUICK_LABELS, useQuickMessageStore } from '../../stores/quickMessageStore';
import { useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { newId } from '../../utils/ids';
import type { Feature } from '../pulse.service';
import { keptStore } from './keptStore.service';
import { sendOnLink } from './link.service';
import { ownSighting } from './ownPosition.service';

const RETRY_MS = 10 * SECOND_MS;
const SHOWN_MS = 12 * SECOND_MS;
const TURN_MS = 5 * SECOND_MS;

const kept = keptStore(useQuickMessageStore, 'quick-messages');
const sentAt = new WeakMap<HeldMessage, number>();
/** Several can arrive together after a dead zone, and each gets its turn to be heard. */
let unannounced: HeldMessage[] = [];
let announcedAt = 0;
let stopWatching: (() => void) | undefined;

const heldMessage = (id?: string): HeldMessage | undefined =>
  useQuickMessageStore.getState().messages.find((message) => message.id === id);

function replace(id: string, ...replacement: HeldMessage[]): void {
  useQuickMessageStore.setState(({ messages }) => ({
    messages: [...messages.filter((message) => message.id !== id), ...replacement].sort(
      (a, b) => a.tappedAt - b.tappedAt,
    ),
  }));
}

function announce({ kind, senderName, position, tappedAt }: HeldMessage, now: number): void {
  const here = ownSighting();
  const age = presenceOf(tappedAt, now) !== 'live' && formatAge(now - tappedAt);
  const way = position
    ? here && formatWayTo(here, position, currentRider().units)
    : 'position unknown';
  raiseAlert({
    kind: 'message',
    title: QUICK_LABELS[kind],
    detail: [senderName, way, age].filter(Boolean).join(', '),
    speech: `${age ? 'Earlier message' : 'Message'} from ${senderName}: ${QUICK_LABELS[kind]}`,
    expiresAt: now + SHOWN_MS,
  });
}

function tend(now: number): void {
  for (const message of useQuickMessageStore.getState().messages) {
    const { id, scopeId, kind, position, tappedAt, unsent } = message;
    if (Math.abs(now - tappedAt) >= QUICK_MESSAGE_LIFETIME_MS) {
      replace(id);
      if (unsent) showNotice(`“${QUICK_LABELS[kind]}” expired unsent.`, { tone: 'error' });
    } else if (unsent && Math.abs(now - (sentAt.get(message) ?? 0)) >= RETRY_MS) {
      const tappedAgoS = (now - tappedAt) / SECOND_MS;
      if (sendOnLink({ type: 'quick', id, scopeId, kind, position, tappedAgoS }))
        sentAt.set(message, now);
    }
  }
  const next = Math.abs(now - announcedAt) >= TURN_MS && unannounced.shift();
  if (!next) return;
  announcedAt = now;
  announce(next, now);
}

export function sendQuickMessage(scopeId: string, kind: QuickKind): void {
  const now = Date.now();
  const { id: senderId, displayName: senderName } = currentRider();
  const here = ownSighting();
  const position =
    here && presenceOf(here.t, now) === 'live' ? { lat: here.lat, lon: here.lon } : null;
  if (!position && kind === 'regroup') {
    showNotice(`“${QUICK_LABELS[kind]}” was not sent: there is no GPS fix to say where.`, {
      tone: 'error',
    });
    return;
  }
  const id = newId();
  replace(id, { id, scopeId, kind, position, senderId, senderName, tappedAt: now, unsent: true });
  const { linked } = useLiveStore.getState();
  showNotice(
    linked
      ? `Sending “${QUICK_LABELS[kind]}”…`
      : `No signal. “${QUICK_LABELS[kind]}” will be sent when it returns.`,
  );
  tend(now);
}

export function acceptQuickMessage({ tappedAgoS, ...fields }: QuickMessage): void {
  const known = heldMessage(fields.id);
  if (known && !known.unsent) return;
  const message = { ...fields, tappedAt: Date.now() - tappedAgoS * SECOND_MS };
  replace(message.id, message);
  const sent = `“${QUICK_LABELS[message.kind]}” was sent`;
  if (known?.position) showNotice(`${sent}.`, { tone: 'success' });
  else if (known) showNotice(`${sent} without your position: there was no GPS fix.`);
  if (message.senderId !== currentRider().id) unannounced.push(message);
}

/** Trouble of the server's own says nothing of the message, which is tried again. */
export function dropRefusedMessage({
  id,
  code,
  error,
}: Extract<ServerMessage, { type: 'refused' }>): void {
  const refused = heldMessage(id);
  if (!refused || code === 'unavailable' || code === 'internal') return;
  replace(refused.id);
  showNotice(`“${QUICK_LABELS[refused.kind]}” was not sent. ${error}`, { tone: 'error' });
}

export const quickMessageFeature: Feature = {
  async open() {
    await kept.open();
    stopWatching = useRidersStore.subscribe(({ scopes }, before) => {
      for (const { id, scopeId, senderId } of useQuickMessageStore.getState().messages) {
        const hasLeft =
          memberOf(before.scopes[scopeId], senderId) && !memberOf(scopes[scopeId], senderId);
        if (hasLeft) replace(id);
      }
    });
  },
  close() {
    stopWatching?.();
    unannounced = [];
    return kept.close();
  },
  tick: tend,
};
