import {
  coversNewHold,
  hasLostHold,
  supersedes,
  withoutLongClosed,
  withPlace,
  type SosCase,
} from '@dustline/core/live/sos';
import type { SosReason } from '@dustline/core/schemas/sos';
import { phone } from '../../platform/phone';
import { useLiveStore } from '../../stores/liveStore';
import { changeCase, openCases, useSosPromptStore, useSosStore } from '../../stores/sosStore';
import { newId } from '../../utils/ids';
import { createSetbackMeter } from '../../utils/setbackMeter';
import { keptStore } from './keptStore.service';
import { ownSighting } from './ownPosition.service';
import { followSosSender } from './rescue.service';
import { announceSos, tendSiren } from './sosAlarm.service';
import { deliverSos, hurrySos, resendSos, stopSosDelivery } from './sosDelivery.service';
import { needTracking } from '../location.service';
import type { Feature } from '../pulse.service';

const kept = keptStore(useSosStore, 'sos');
const clockSetbackMs = createSetbackMeter();
let subscriptions: (() => void)[] | undefined;

const ownCases = (): SosCase[] => openCases().filter(({ mine, resolving }) => mine && !resolving);

/** Nothing leaves the phone before it is on disk, so a kill can neither lose nor repeat an alert. */
async function saveAndDeliver(now: number): Promise<void> {
  let state;
  do {
    state = useSosStore.getState();
    await kept.save();
  } while (state !== useSosStore.getState());
  if (subscriptions) deliverSos(now);
}

function act(id: string, changes: Partial<SosCase>): Promise<void> {
  changeCase(id, { ...changes, noticed: true });
  hurrySos();
  return saveAndDeliver(Date.now());
}

function keepAges(): void {
  const backMs = clockSetbackMs();
  if (backMs === 0) return;
  for (const { id, heldAt, place } of openCases()) {
    changeCase(id, { heldAt: heldAt - backMs, place: place && { ...place, t: place.t - backMs } });
  }
}

export function raiseSos(): Promise<void> {
  keepAges();
  const heldAt = Date.now();
  useSosPromptStore.setState({}, true);
  const same = ownCases().find((sos) => coversNewHold(sos, heldAt));
  if (same) return act(same.id, { aside: false, heldAgain: true });
  const here = ownSighting();
  const held: SosCase = { id: newId(), mine: true, heldHere: true, heldAt, reason: null };
  useSosStore.setState(({ cases }) => ({ cases: [...cases, here ? withPlace(held, here) : held] }));
  return act(held.id, {});
}

/** A rider who says that they are safe says it of every alert of theirs. */
export async function resolveSos(id: string): Promise<void> {
  const ownIds = ownCases().map((sos) => sos.id);
  const ids = ownIds.includes(id) ? ownIds : [id];
  await Promise.all(ids.map((each) => act(each, { resolving: true, aside: true })));
}

export const giveSosReason = (id: string, reason: SosReason): Promise<void> => act(id, { reason });
export const acknowledgeSos = (id: string): Promise<void> => act(id, { acknowledging: true });
export const putSosAside = (id: string): void => changeCase(id, { aside: true, noticed: true });
export const putSosAway = (id: string): void =>
  changeCase(id, { putAway: true, aside: true, noticed: true });

/** The location task keeps the app awake, to retry and to follow the rider, with the screen off. */
function followCases(cases: readonly SosCase[], before: readonly SosCase[]): void {
  announceSos(cases, before);
  needTracking(
    'sos',
    openCases().some(({ heldHere }) => heldHere),
  ).catch(phone().reportError);
}

function tendOwnCases(): void {
  const lost = useSosStore.getState().cases.find(hasLostHold);
  if (lost) {
    changeCase(lost.id, { heldAgain: false });
    void raiseSos();
  }
  const here = ownSighting();
  const own = ownCases();
  for (const [i, sos] of own.entries()) {
    const moved = here && sos.heldHere ? withPlace(sos, here) : sos;
    if (moved !== sos) changeCase(sos.id, moved);
    if (own.slice(i + 1).some((later) => supersedes(later, sos))) {
      changeCase(sos.id, { resolving: true, aside: true });
    }
  }
}

function forgetClosedCases(now: number): void {
  const before = useSosStore.getState().cases;
  const cases = withoutLongClosed(before, now);
  if (before.some((sos, i) => sos !== cases[i])) useSosStore.setState({ cases });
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
    useSosStore.setState({ cases: openCases() });
    return kept.close();
  },
  async tick(now) {
    tendSiren(now);
    keepAges();
    tendOwnCases();
    forgetClosedCases(now);
    await Promise.all([saveAndDeliver(now), followSosSender()]);
  },
};
