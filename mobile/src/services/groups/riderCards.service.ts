import { rallyApi } from '@dustline/core/api/rally';
import { allowedCards, maySeeCards, type HeldCards } from '@dustline/core/crew/cards';
import type { RiderCard } from '@dustline/core/schemas/riderCard';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { createRiderCardStore, type RiderCardState } from '../../stores/rallyStores';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';
import type { LiveNeeds } from './scopes.service';

/** The rider's own card stays on the server. The store has others', for as long as the rider is their crew. */
export function createRiderCards({ runtime, net, storage, rider, link, scopes }: LiveNeeds) {
  const store = createRiderCardStore();
  /** The events whose cards have not changed since they were fetched. */
  const currentIds = new Set<string>();

  function hold(cards: HeldCards = store.getState().held): void {
    const held = allowedCards(cards, scopes.store.getState().scopes, rider().id, runtime.now());
    if (held !== store.getState().held) store.setState({ held });
  }

  function dueIds(): string[] {
    const { held } = store.getState();
    const trustedMs = link.isLinked() ? HOUR_MS : MINUTE_MS;
    const isCurrent = (id: string): boolean =>
      currentIds.has(id) && id in held && Math.abs(runtime.now() - held[id].fetchedAt) < trustedMs;
    return scopes
      .events()
      .flatMap((event) => (maySeeCards(event, rider().id) && !isCurrent(event.id) ? event.id : []));
  }

  async function fetchCards(signal: AbortSignal): Promise<void> {
    for (const id of dueIds()) {
      // Before the call, so that a change which comes during it is fetched next.
      currentIds.add(id);
      const byRider = await net
        .api(rallyApi.cards, { params: { id } }, { signal })
        .catch((error) => {
          currentIds.delete(id);
          throw error;
        });
      if (!signal.aborted)
        hold({ ...store.getState().held, [id]: { byRider, fetchedAt: runtime.now() } });
    }
  }

  persistStore(runtime, store, storage.document<RiderCardState>('rider-cards'));
  runtime.add({
    open: () => hold(),
    everyMs: MINUTE_MS,
    tick: () => hold(),
    // A phone that is signed out would never hear that the event has ended.
    stop: () => store.setState({ held: {} }),
  });
  createJob(runtime, fetchCards, {
    isWanted: () => dueIds().length > 0,
    restMs: () => 2 * SECOND_MS,
  });
  scopes.onChanged(() => hold());
  link.on('ready', () => currentIds.clear());
  link.on('cards:changed', ({ scopeId }) => currentIds.delete(scopeId));

  return {
    store,
    readOwnCard: (id: string) => net.onlineApi(rallyApi.card, { params: { id } }),
    giveCard: (id: string, body: RiderCard) => net.api(rallyApi.giveCard, { params: { id }, body }),
    withdrawCard: (id: string) => net.api(rallyApi.withdrawCard, { params: { id } }),
  };
}
