import { coversNewHold, withPlace, type SosCase } from '@dustline/core/live/sos';
import type { SosReason } from '@dustline/core/schemas/sos';
import { phone } from '../platform/phone';
import { useLiveStore } from '../stores/liveStore';
import { changeCase, openCases, useSosPromptStore, useSosStore } from '../stores/sosStore';
import { newId } from '../utils/ids';
import { keptStore } from './live/keptStore.service';
import { ownSighting } from './live/ownPosition.service';
import { announceSos, tendSiren } from './live/sosAlarm.service';
import { deliverSos, hurrySos, resendSos, stopSosDelivery } from './live/sosDelivery.service';
import { needTracking } from './location.service';
import type { Feature } from './pulse.service';

const kept = keptStore(useSosStore, 'sos');
let subscriptions: (() => void)[] | undefined;

/** Nothing leaves the phone before it is on disk, so a kill can neither lose nor repeat an alert. */
async function saveAndDeliver(now: number): Promise<void> {
  let state;
  do {
    state = useSosStore.getState();
    await kept.saved();
  } while (state !== useSosStore.getState());
  if (subscriptions) deliverSos(now);
}

function act(id: string, changes: Partial<SosCase>): Promise<void> {
  changeCase(id, { ...changes, noticed: true });
  hurrySos();
  return saveAndDeliver(Date.now());
}

export function raiseSos(): Promise<void> {
  const heldAt = Date.now();
  useSosPromptStore.setState({}, true);
  const earlier = openCases().filter(({ mine }) => mine);
  const same = earlier.find((sos) => coversNewHold(sos, heldAt));
  if (same) return act(same.id, { aside: false });
  const here = ownSighting();
  const held: SosCase = { id: newId(), mine: true, heldHere: true, heldAt, reason: null };
  useSosStore.setState(({ cases }) => ({ cases: [...cases, here ? withPlace(held, here) : held] }));
  for (const { id } of earlier) changeCase(id, { resolving: true, aside: true });
  return act(held.id, {});
}

export const giveSosReason = (id: string, reason: SosReason): Promise<void> => act(id, { reason });
export const acknowledgeSos = (id: string): Promise<void> => act(id, { acknowledging: true });
export const resolveSos = (id: string): Promise<void> => act(id, { resolving: true, aside: true });
export const putSosAside = (id: string): void => changeCase(id, { aside: true, noticed: true });

/** The location task keeps the app awake, to retry and to follow the rider, with the screen off. */
function followCases(cases: readonly SosCase[], before: readonly SosCase[]): void {
  announceSos(cases, before);
  needTracking(
    'sos',
    openCases().some(({ heldHere }) => heldHere),
  ).catch(phone().reportError);
}

export const sosFeature: Feature = {
  async open() {
    await kept.open();
    followCases(openCases(), openCases());
    subscriptions = [
      useSosStore.subscribe(({ cases }, before) => followCases(cases, before.cases)),
      useLiveStore.subscribe(({ linked }, before) => linked !== before.linked && resendSos()),
    ];
  },
  close() {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = undefined;
    stopSosDelivery();
    announceSos([], []);
    useSosPromptStore.setState({}, true);
    return kept.close();
  },
  tick(now) {
    tendSiren(now);
    const here = ownSighting();
    for (const sos of openCases()) {
      const moved = here && sos.heldHere && !sos.resolving ? withPlace(sos, here) : sos;
      if (moved !== sos) changeCase(sos.id, moved);
    }
    return saveAndDeliver(now);
  },
};
