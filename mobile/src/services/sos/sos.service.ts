import type { StoreApi } from 'zustand';
import {
  coversNewHold,
  hasLostHold,
  isOpen,
  supersedes,
  withoutLongClosed,
  withPlace,
  type SosCase,
} from '@dustline/core/live/sos';
import type { SosReason } from '@dustline/core/schemas/sos';
import { createSosStore, type SosPrompt, type SosState } from '../../stores/sosStore';
import type { LiveNeeds } from '../groups/scopes.service';
import { measureRollback } from '../runtime/clockRollback';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';
import { createSosAlarm } from './sosAlarm.service';
import { createSosDelivery } from './sosDelivery.service';

const merge = (older: SosState, newer: SosState): SosState => ({
  cases: [...new Map([...older.cases, ...newer.cases].map((sos) => [sos.id, sos])).values()],
});

export type Sos = ReturnType<typeof createSos>;

export function createSos(needs: LiveNeeds & { prompt: StoreApi<SosPrompt> }) {
  const { runtime, storage, position, prompt } = needs;
  const store = createSosStore();
  const stored = storage.document('sos', { medium: 'key', merge });
  const save = persistStore(runtime, store, stored, { urgent: true });
  const { announce, ...sirenTrial } = createSosAlarm(needs);
  const rollbackMs = measureRollback(runtime.now);
  const allCases = (): SosCase[] => store.getState().cases;
  const openCases = (): SosCase[] => allCases().filter(isOpen);
  const ownCases = (): SosCase[] => openCases().filter(({ mine, resolving }) => mine && !resolving);
  const delivery = createSosDelivery(needs, { allCases, openCases, setCases, changeCase });

  function setCases(cases: SosCase[]): void {
    if (runtime.signal.aborted) return;
    const before = allCases();
    store.setState({ cases });
    announce(cases, before);
    // The location task keeps the app awake, to retry and to follow the rider, with the screen off.
    const isCalling = openCases().some(({ heldHere }) => heldHere);
    position.needTracking('sos', isCalling).catch(runtime.reportError);
  }

  function changeCase(id: string, changes: Partial<SosCase>): void {
    setCases(allCases().map((sos) => (sos.id === id ? { ...sos, ...changes } : sos)));
  }

  /** Nothing leaves the phone before it is on disk, so a kill can neither lose nor repeat an alert. */
  async function saveAndDeliver(): Promise<void> {
    let state;
    do {
      state = store.getState();
      await save();
    } while (state !== store.getState());
    if (!runtime.signal.aborted) delivery.deliver(runtime.now());
  }

  function act(id: string, changes: Partial<SosCase>): Promise<void> {
    changeCase(id, { ...changes, noticed: true });
    delivery.hurry();
    return saveAndDeliver();
  }

  function keepAges(): void {
    const backMs = rollbackMs();
    if (backMs === 0) return;
    for (const { id, heldAt, place } of openCases()) {
      changeCase(id, {
        heldAt: heldAt - backMs,
        place: place && { ...place, t: place.t - backMs },
      });
    }
  }

  function raiseSos(): Promise<void> {
    keepAges();
    const heldAt = runtime.now();
    prompt.setState({}, true);
    const same = ownCases().find((sos) => coversNewHold(sos, heldAt));
    if (same) return act(same.id, { aside: false, heldAgain: true });
    const here = position.ownSighting();
    const held: SosCase = { id: runtime.newId(), mine: true, heldHere: true, heldAt, reason: null };
    setCases([...allCases(), here ? withPlace(held, here) : held]);
    return act(held.id, {});
  }

  function tendOwnCases(): void {
    const lost = allCases().find(hasLostHold);
    if (lost) {
      changeCase(lost.id, { heldAgain: false });
      void raiseSos();
    }
    const here = position.ownSighting();
    const own = ownCases();
    for (const [i, sos] of own.entries()) {
      const moved = here && sos.heldHere ? withPlace(sos, here) : sos;
      if (moved !== sos) changeCase(sos.id, moved);
      if (own.slice(i + 1).some((later) => supersedes(later, sos))) {
        changeCase(sos.id, { resolving: true, aside: true });
      }
    }
  }

  /** A queued alert that a passing fault hid at the start must not wait for the next start. */
  async function recover(): Promise<void> {
    const found = await stored.load();
    if (found && !stored.isDamaged()) setCases(merge(found, store.getState()).cases);
  }
  createJob(runtime, recover, { isWanted: stored.isDamaged, restMs: () => 0 });

  runtime.add({
    urgent: true,
    open: () => setCases(allCases()),
    tick(now) {
      keepAges();
      tendOwnCases();
      const kept = withoutLongClosed(allCases(), now);
      if (allCases().some((sos, i) => sos !== kept[i])) setCases(kept);
      return saveAndDeliver();
    },
    stop: () => store.setState({ cases: openCases() }),
  });

  return {
    ...sirenTrial,
    store,
    openCases,
    raiseSos,
    /** A rider who says that they are safe says it of every alert of theirs. */
    async resolveSos(id: string): Promise<void> {
      const ownIds = ownCases().map((sos) => sos.id);
      const ids = ownIds.includes(id) ? ownIds : [id];
      await Promise.all(ids.map((each) => act(each, { resolving: true, aside: true })));
    },
    giveSosReason: (id: string, reason: SosReason) => act(id, { reason }),
    acknowledgeSos: (id: string) => act(id, { acknowledging: true }),
    showCase: (id: string) => changeCase(id, { aside: false, putAway: false }),
    putSosAside: (id: string) => changeCase(id, { aside: true, noticed: true }),
    putSosAway: (id: string) => changeCase(id, { putAway: true, aside: true, noticed: true }),
  };
}
