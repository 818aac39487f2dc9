import { rallyApi } from '@dustline/core/api/rally';
import { memberOf } from '@dustline/core/live/scopes';
import { presentDay, withEntryChanges, type EntryChange } from '@dustline/core/rally/days';
import type { RideEvent, RiderStatus } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { createDayEntryStore, type DayEntryState } from '../../stores/rallyStores';
import { persistStore } from '../storage/persistedStore.service';
import { createOutbox } from './outbox.service';
import type { LiveNeeds } from './scopes.service';

export type DayEntries = ReturnType<typeof createDayEntries>;

/** Riders' options and statuses. Each holds at once on this phone, and reaches the server when it can. */
export function createDayEntries(needs: LiveNeeds) {
  const { runtime, net, storage, rider, scopes } = needs;
  const store = createDayEntryStore();

  async function send(
    { eventId, dayId, userId, fields }: EntryChange,
    signal: AbortSignal,
  ): Promise<void> {
    const params = { id: eventId, dayId, userId };
    const agoS = (instant: string): number => (runtime.now() - Date.parse(instant)) / SECOND_MS;
    const { entries } = await ('optionId' in fields
      ? net.api(rallyApi.chooseOption, { params, body: fields }, { signal })
      : net.api(
          rallyApi.setStatus,
          { params, body: { status: fields.status, tappedAgoS: agoS(fields.statusAt) } },
          { signal },
        ));
    // The rest of the answer, such as the sharing switch, may be older than what the link has brought.
    const known = memberOf(scopes.store.getState().scopes[eventId], userId);
    if (known) scopes.rememberMember({ scopeId: eventId, userId, member: { ...known, entries } });
  }

  persistStore(runtime, store, storage.document<DayEntryState>('day-entries', { medium: 'key' }));
  const post = createOutbox(needs, store, send);

  return {
    store,
    withUnsent: (event: RideEvent) => withEntryChanges(event, store.getState().unsent),
    chooseOption: (eventId: string, dayId: string, optionId: string) =>
      post({ eventId, dayId, userId: rider().id, fields: { optionId } }),
    setStatus(
      event: RideEvent,
      userId: string,
      status: RiderStatus | null,
      dayId = presentDay(event).id,
    ): void {
      const statusAt = new Date(runtime.now()).toISOString();
      post({
        eventId: event.id,
        dayId,
        userId,
        fields: { status, statusAt, byCrew: userId !== rider().id },
      });
    },
  };
}
