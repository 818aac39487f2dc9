import { isPassing, Refusal } from '@dustline/core/api/errors';
import type { LatLon } from '@dustline/core/geo/point';
import { presenceOf } from '@dustline/core/live/presence';
import type { HeldMessage } from '@dustline/core/live/quickMessages';
import { memberOf } from '@dustline/core/live/scopes';
import { formatAge, formatWayTo } from '@dustline/core/live/whereabouts';
import { QUICK_MESSAGE_LIFETIME_MS, type QuickKind } from '@dustline/core/schemas/quickMessage';
import { SECOND_MS } from '@dustline/core/time';
import {
  createQuickMessageStore,
  QUICK_LABELS,
  type QuickMessageState,
} from '../../stores/quickMessageStore';
import { persistStore } from '../storage/persistedStore.service';
import type { LiveNeeds } from './scopes.service';

const RETRY_MS = 10 * SECOND_MS;
const SHOWN_MS = 12 * SECOND_MS;
const APART_MS = 5 * SECOND_MS;

export type QuickMessages = ReturnType<typeof createQuickMessages>;

export function createQuickMessages(needs: LiveNeeds) {
  const { runtime, storage, rider, link, alerts, scopes } = needs;
  const { showNotice } = needs.notices;
  const { ownSighting } = needs.position;
  const store = createQuickMessageStore();
  const sentAt = new WeakMap<HeldMessage, number>();
  /** Several can arrive together after a dead zone, and each gets its time to be heard. */
  const unannounced: HeldMessage[] = [];
  let announcedAt = 0;

  const heldMessage = (id?: string): HeldMessage | undefined =>
    store.getState().messages.find((message) => message.id === id);

  function replace(id: string, ...replacement: HeldMessage[]): void {
    const others = store.getState().messages.filter((message) => message.id !== id);
    store.setState({
      messages: [...others, ...replacement].sort((a, b) => a.tappedAt - b.tappedAt),
    });
  }

  function announce({ kind, senderName, position, tappedAt }: HeldMessage, now: number): void {
    const here = ownSighting();
    const title = QUICK_LABELS[kind];
    const age = presenceOf(tappedAt, now) !== 'live' && formatAge(now - tappedAt);
    const way = position ? here && formatWayTo(here, position, rider().units) : 'Position unknown';
    // The name comes last, since a long one is cut short.
    const detail = [way, age, `from ${senderName}`].filter(Boolean).join(', ');
    const speech = `${age ? 'Earlier message' : 'Message'} from ${senderName}: ${title}`;
    alerts.raise({ kind: 'message', title, detail, speech }, SHOWN_MS);
  }

  function tick(now: number): void {
    for (const message of store.getState().messages) {
      const { id, scopeId, kind, position, tappedAt, unsent } = message;
      if (Math.abs(now - tappedAt) >= QUICK_MESSAGE_LIFETIME_MS) {
        replace(id);
        if (unsent) showNotice(`“${QUICK_LABELS[kind]}” expired unsent.`, { tone: 'error' });
      } else if (unsent && Math.abs(now - (sentAt.get(message) ?? 0)) >= RETRY_MS) {
        const tappedAgoS = (now - tappedAt) / SECOND_MS;
        if (link.send({ type: 'quick', id, scopeId, kind, position, tappedAgoS }))
          sentAt.set(message, now);
      }
    }
    const next = Math.abs(now - announcedAt) >= APART_MS && unannounced.shift();
    if (!next) return;
    announcedAt = now;
    announce(next, now);
  }

  link.on('quick', ({ message: { tappedAgoS, ...fields } }) => {
    const known = heldMessage(fields.id);
    if (known && !known.unsent) return;
    const message = { ...fields, tappedAt: runtime.now() - tappedAgoS * SECOND_MS };
    replace(message.id, message);
    const sent = `“${QUICK_LABELS[message.kind]}” was sent`;
    if (known?.position) showNotice(`${sent}.`, { tone: 'success' });
    else if (known) showNotice(`${sent} without your position: there was no GPS fix.`);
    if (message.senderId !== rider().id) unannounced.push(message);
  });
  link.on('refused', ({ id, code, error }) => {
    const refused = heldMessage(id);
    // A passing failure says nothing of the message, which is tried again.
    if (!refused || isPassing(new Refusal(code, error))) return;
    replace(refused.id);
    showNotice(`“${QUICK_LABELS[refused.kind]}” was not sent. ${error}`, { tone: 'error' });
  });
  scopes.onChanged(({ before, after }) => {
    for (const { id, scopeId, senderId } of store.getState().messages) {
      if (memberOf(before[scopeId], senderId) && !memberOf(after[scopeId], senderId)) replace(id);
    }
  });
  persistStore(
    runtime,
    store,
    storage.document<QuickMessageState>('quick-messages', { medium: 'key' }),
  );
  runtime.add({ tick });

  /** It is about where the rider is, unless `place` says otherwise. */
  function sendQuickMessage(scopeId: string, kind: QuickKind, place?: LatLon): void {
    const [id, now, here] = [runtime.newId(), runtime.now(), ownSighting()];
    const { id: senderId, displayName: senderName } = rider();
    const label = `“${QUICK_LABELS[kind]}”`;
    const position =
      place ??
      (here && presenceOf(here.t, now) === 'live' ? { lat: here.lat, lon: here.lon } : null);
    if (!position && kind === 'regroup') {
      return showNotice(`${label} was not sent: there is no GPS fix to say where.`, {
        tone: 'error',
      });
    }
    replace(id, { id, scopeId, kind, position, senderId, senderName, tappedAt: now, unsent: true });
    showNotice(
      link.isLinked() ? `Sending ${label}…` : `No signal. ${label} will be sent when it returns.`,
    );
    tick(now);
  }

  return { store, sendQuickMessage };
}
