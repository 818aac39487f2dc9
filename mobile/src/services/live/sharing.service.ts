import { Refusal } from '@dustline/core/api/errors';
import { scopesApi } from '@dustline/core/api/scopes';
import { isActive, listNames, type Scopes } from '@dustline/core/live/scopes';
import { keepsSharingOn } from '@dustline/core/live/sos';
import {
  hasStoodTooLong,
  isOutElsewhere,
  isRideOver,
  isRiding,
  STANDSTILL_HOURS,
  trackStandstill,
} from '@dustline/core/live/standstill';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { raiseAlert } from '../../stores/alertStore';
import { useLiveStore } from '../../stores/liveStore';
import { useLocationStore } from '../../stores/locationStore';
import { useNetworkStore } from '../../stores/networkStore';
import { showNotice } from '../../stores/noticeStore';
import { offerUndo } from '../../stores/undoStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { sharedScopes, useSharingStore } from '../../stores/sharingStore';
import { openCases } from '../../stores/sosStore';
import { api } from '../api.service';
import { createErrand, type Errand } from '../errand.service';
import { askForLocation, needTracking } from '../location.service';
import { updateProfile } from '../account/profile.service';
import type { Feature } from '../pulse.service';
import { rememberMember } from '../riders/riders.service';
import { keptStore } from './keptStore.service';
import { tellNews } from './news.service';
import { ownSighting } from './ownPosition.service';

const BANNER_MS = 12 * SECOND_MS;

const kept = keptStore(useSharingStore, 'sharing');
let delivery: Errand | undefined;
let stopWatching: (() => void) | undefined;
let sharedIds: string[] = [];

async function deliverSwitches(signal: AbortSignal): Promise<void> {
  for (const [id, body] of Object.entries(useSharingStore.getState().unsent)) {
    const member = await api(scopesApi.setSharing, { params: { id }, body }, { signal }).catch(
      (error) => {
        // The rider has left, or the event is over, so there is nothing to switch.
        if (!(error instanceof Refusal) || !['not_found', 'conflict'].includes(error.code))
          throw error;
      },
    );
    if (signal.aborted) return;
    if (member) rememberMember({ scopeId: id, userId: member.userId, member });
    useSharingStore.setState(({ unsent }) => ({
      unsent: Object.fromEntries(Object.entries(unsent).filter(([, held]) => held !== body)),
    }));
  }
}

export const sendSwitches = (): void => void delivery?.run();

/** The community keeps the GPS on only during a ride, when there are oncoming riders to warn of. */
function trackWhileShared(): void {
  const needed = sharedIds.length > 0 || !!useSharingStore.getState().onCommunityRide;
  needTracking('sharing', needed).catch(phone().reportError);
}

/** Says when someone new can see the rider. */
function followAudience(): void {
  const shared = sharedScopes();
  const added = shared.filter(({ id }) => !sharedIds.includes(id));
  sharedIds = shared.map(({ id }) => id);
  trackWhileShared();
  if (added.length === 0) return;
  markAnswered(sharedIds);
  useSharingStore.setState({ standstill: { since: Date.now() } });
  const names = listNames(added.map(({ name }) => name));
  if (useNetworkStore.getState().online) {
    showNotice(`${names} can now see where you are.`, { tone: 'success' });
  } else showNotice(`${names} will see where you are once you have signal.`);
}

function markAnswered(scopeIds: readonly string[]): void {
  useSharingStore.setState(({ answered }) => ({
    answered: activeScopes()
      .map(({ id }) => id)
      .filter((id) => answered.includes(id) || scopeIds.includes(id)),
  }));
}

/** Holds at once on this phone, and reaches the server when it can. */
export function setSharing(scopeIds: readonly string[], sharing: boolean): void {
  useSharingStore.setState(({ unsent }) => ({
    unsent: { ...unsent, ...Object.fromEntries(scopeIds.map((id) => [id, { sharing }])) },
  }));
  markAnswered(scopeIds);
  followAudience();
  sendSwitches();
}

export function startSharing(scopeId: string): void {
  setSharing([scopeId], true);
  askForLocation().catch(phone().reportError);
}

export function stopAllSharing(): void {
  const stopped = sharedIds;
  const { communityVisible } = currentRider();
  const switchAll = (on: boolean): void => {
    setSharing(stopped, on);
    if (communityVisible) updateProfile({ communityVisible: on }).catch(phone().reportError);
  };
  switchAll(false);
  const text = useNetworkStore.getState().online
    ? 'You have stopped sharing your position.'
    : 'Sharing has stopped. Your last position shows until you have signal.';
  offerUndo(text, () => switchAll(true));
}

function followStandstill(now: number): void {
  const before = useSharingStore.getState().standstill;
  const { fix } = useLocationStore.getState();
  const wanted = sharedIds.length > 0 || currentRider().communityVisible;
  let standstill = wanted ? (before ?? { since: now }) : undefined;
  if (standstill && fix) standstill = trackStandstill(standstill, fix, now);
  if (standstill !== before) useSharingStore.setState({ standstill });
}

function followCommunityRide(now: number): void {
  const { standstill, onCommunityRide: before = false } = useSharingStore.getState();
  const onCommunityRide =
    currentRider().communityVisible &&
    !!standstill &&
    !isRideOver(standstill, now) &&
    (before || isRiding(ownSighting(), now));
  if (onCommunityRide === before) return;
  useSharingStore.setState({ onCommunityRide });
  trackWhileShared();
}

const tellOfStop = (body: string): void =>
  tellNews({ id: 'sharing', title: 'Sharing has stopped', body });

/** It comes before `followStandstill`, so that an app opened days later at home shares nothing. */
function endAtStandstill(now: number): void {
  const { standstill } = useSharingStore.getState();
  if (sharedIds.length === 0 || !standstill || !hasStoodTooLong(standstill, now)) return;
  if (isRiding(ownSighting(), now) || openCases().some((sos) => keepsSharingOn(sos, now))) return;
  // The switches are the account's: a phone left at home must not turn off the one on the bike.
  const { positions } = useLiveStore.getState();
  const seen = sharedIds.flatMap((id) => positions[id]?.[currentRider().id] ?? []);
  if (seen.some((position) => isOutElsewhere(standstill, position, now))) return;
  setSharing(sharedIds, false);
  tellOfStop(
    `Sharing stopped after ${STANDSTILL_HOURS} hours at a standstill. Switch it on again before you ride.`,
  );
}

function followScopes(before: Scopes): void {
  const wereShared = sharedIds;
  followAudience();
  const unshared = activeScopes().filter(({ id }) => !sharedIds.includes(id));
  const stopped = unshared.flatMap(({ id, name }) => (wereShared.includes(id) ? name : []));
  if (stopped.length > 0) {
    tellOfStop(`Sharing with ${listNames(stopped)} was switched off on another phone.`);
  }
  for (const { id, name } of unshared) {
    if (!before[id] || isActive(before[id])) continue;
    const body = 'Open Dustline to share your position with the ride.';
    const title = `${name} is live`;
    void phone().signals.notify({ id, title, body });
    if (!isRiding(ownSighting(), Date.now())) continue;
    const detail = 'Stop to share your position';
    const expiresAt = Date.now() + BANNER_MS;
    raiseAlert({ kind: 'message', title, detail, speech: `${title}. ${detail}.`, expiresAt });
  }
}

export const sharingFeature: Feature = {
  async open() {
    await kept.open();
    delivery = createErrand(deliverSwitches);
    sharedIds = sharedScopes().map(({ id }) => id);
    followAudience();
    stopWatching = useRidersStore.subscribe((_, before) => followScopes(before.scopes));
  },
  close() {
    stopWatching?.();
    delivery?.stop();
    return kept.close();
  },
  tick(now) {
    endAtStandstill(now);
    followStandstill(now);
    followCommunityRide(now);
    delivery?.tick(now);
    return kept.save();
  },
};
