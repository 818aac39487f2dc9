import { rallyApi } from '@dustline/core/api/rally';
import { presenceOf } from '@dustline/core/live/presence';
import { memberOf, type Scopes } from '@dustline/core/live/scopes';
import { isRiding } from '@dustline/core/live/standstill';
import { formatAge } from '@dustline/core/live/whereabouts';
import type { Announcement, RideEvent } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { createAnnouncementStore, type AnnouncementState } from '../../stores/rallyStores';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';
import { createOutbox } from './outbox.service';
import type { LiveNeeds } from './scopes.service';

/** Long enough to speak the longest, so that several which come together are all heard. */
const TURN_MS = 20 * SECOND_MS;

export function createAnnouncements(needs: LiveNeeds) {
  const { phone, runtime, net, storage, rider, link, position, alerts, scopes } = needs;
  const store = createAnnouncementStore();
  const confirmed = new Set<string>();
  let spokenAt = -Infinity;

  function noteNew({ before }: { before: Scopes }): void {
    const arrived = scopes.events().flatMap(({ id, announcements }) => {
      const known = before[id];
      if (known?.type !== 'event' || known.announcements === announcements) return [];
      const knownIds = new Set(known.announcements.map((made) => made.id));
      return announcements.filter((made) => !knownIds.has(made.id) && made.senderId !== rider().id);
    });
    if (arrived.length > 0)
      store.setState(({ unspoken }) => ({ unspoken: [...unspoken, ...arrived] }));
  }

  function speak({ id, senderName, text, sentAt }: Announcement, now: number): void {
    const madeAt = Date.parse(sentAt) + link.clockLeadMs();
    const isOld = presenceOf(madeAt, now) !== 'live';
    const title = isOld ? `${senderName}, ${formatAge(now - madeAt)}` : senderName;
    const speech = `${isOld ? 'Earlier announcement' : 'Announcement'} from ${senderName}: ${text}`;
    const notification = { id, title: 'Announcement', body: `${title}: ${text}` };
    const notice = isRiding(position.ownSighting(), now) ? undefined : notification.body;
    if (notice) alerts.tell(notification);
    else void phone.signals.notify(notification);
    alerts.raise({ kind: 'message', title, detail: text, notice, speech }, TURN_MS);
  }

  // A rider who leaves and joins again has no receipt on the server.
  const receiptKey = (event: RideEvent): string =>
    `${memberOf(event, rider().id)?.joinedAt} ${event.announcements.at(-1)?.serial}`;
  const unconfirmed = (): RideEvent[] =>
    scopes
      .events()
      .filter(
        (event) =>
          event.state !== 'ended' &&
          event.announcements.length > 0 &&
          !confirmed.has(receiptKey(event)),
      );

  async function confirmReceipts(signal: AbortSignal): Promise<void> {
    for (const event of unconfirmed()) {
      const { serial } = event.announcements[event.announcements.length - 1];
      await net.api(
        rallyApi.confirmReceipt,
        { params: { id: event.id }, body: { serial } },
        { signal },
      );
      confirmed.add(receiptKey(event));
    }
  }

  persistStore(runtime, store, storage.document<AnnouncementState>('announcements'));
  const post = createOutbox(
    needs,
    store,
    async ({ id, eventId, text, tappedAt }: AnnouncementState['unsent'][number], signal) => {
      const body = { id, text, tappedAgoS: (runtime.now() - tappedAt) / SECOND_MS };
      scopes.rememberAnnouncement(
        await net.api(rallyApi.announce, { params: { id: eventId }, body }, { signal }),
      );
    },
  );
  createJob(runtime, confirmReceipts, {
    isWanted: () => scopes.isFresh() && unconfirmed().length > 0,
    restMs: () => 0,
  });
  scopes.onChanged(noteNew);
  runtime.add({
    tick(now) {
      const [next, ...unspoken] = store.getState().unspoken;
      if (!next || Math.abs(now - spokenAt) < TURN_MS) return;
      spokenAt = now;
      store.setState({ unspoken });
      speak(next, now);
    },
  });

  return {
    store,
    /** With no signal it waits on the phone. */
    announce: (eventId: string, text: string) =>
      post({ id: runtime.newId(), eventId, text, tappedAt: runtime.now() }),
    /** By rider: the serial up to which their phone has the event's announcements. */
    async readReceipts(id: string): Promise<Map<string, number>> {
      const receipts = await net.onlineApi(rallyApi.receipts, { params: { id } });
      return new Map(receipts.map(({ userId, serial }) => [userId, serial]));
    },
  };
}
