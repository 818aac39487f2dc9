import { Refusal } from '@dustline/core/api/errors';
import { scopesApi } from '@dustline/core/api/scopes';
import { ridingWith } from '@dustline/core/live/company';
import { hasGoneLive, listNames, type Scopes } from '@dustline/core/live/scopes';
import { keepsSharingOn, type SosCase } from '@dustline/core/live/sos';
import {
  hasStoodTooLong,
  isOutElsewhere,
  isRideOver,
  isRiding,
  STANDSTILL_HOURS,
  trackStandstill,
} from '@dustline/core/live/standstill';
import type { Scope } from '@dustline/core/schemas/scope';
import type { Profile } from '@dustline/core/schemas/user';
import { SECOND_MS } from '@dustline/core/time';
import { createSharingStore, isShared, type SharingState } from '../../stores/sharingStore';
import type { LivePositions } from '../groups/livePositions.service';
import type { LiveNeeds } from '../groups/scopes.service';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';

const STOP_TO_SHARE = 'Stop to share your position';
const BANNER_MS = 12 * SECOND_MS;

interface SharingNeeds extends LiveNeeds {
  live: LivePositions;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  openCases(): SosCase[];
  /** The rider has set a time to be back by, and has yet to check in. */
  isAwaited(): boolean;
}

export type Sharing = ReturnType<typeof createSharing>;

export function createSharing(needs: SharingNeeds) {
  const { phone, runtime, net, storage, rider, link, position, alerts, scopes, live } = needs;
  const { showNotice, offerUndo, withdrawUndo } = needs.notices;
  const { ownSighting } = position;
  const store = createSharingStore();
  let sharedIds: string[] = [];
  /** They say that sharing has stopped, so they must go when it starts again. */
  const stopOfferIds: number[] = [];

  /** The groups and events that can see the rider. */
  const sharedScopes = (): Scope[] =>
    scopes.active().filter((scope) => isShared(scope, store.getState().unsent, rider().id));

  async function deliverSwitches(signal: AbortSignal): Promise<void> {
    for (const [id, body] of Object.entries(store.getState().unsent)) {
      const member = await net
        .api(scopesApi.setSharing, { params: { id }, body }, { signal })
        .catch((error) => {
          // The rider has left, or the event is over, so there is nothing to switch.
          if (!(error instanceof Refusal) || !['not_found', 'conflict'].includes(error.code))
            throw error;
        });
      if (signal.aborted) return;
      if (member) scopes.rememberMember({ scopeId: id, userId: member.userId, member });
      store.setState(({ unsent }) => ({
        unsent: Object.fromEntries(Object.entries(unsent).filter(([, held]) => held !== body)),
      }));
    }
  }

  /** The community keeps the GPS on only during a ride, when there are oncoming riders to warn of. */
  function trackWhileShared(): void {
    const needed = sharedIds.length > 0 || !!store.getState().onCommunityRide;
    position.needTracking('sharing', needed).catch(runtime.reportError);
  }

  /** Says when someone new can see the rider. */
  function followAudience(): void {
    const shared = sharedScopes();
    const added = shared.filter(({ id }) => !sharedIds.includes(id));
    sharedIds = shared.map(({ id }) => id);
    trackWhileShared();
    if (added.length === 0) return;
    markAnswered(sharedIds);
    store.setState({ standstill: { since: runtime.now() } });
    const names = listNames(added.map(({ name }) => name));
    if (net.isOnline()) {
      showNotice(`${names} can now see where you are.`, { tone: 'success' });
    } else showNotice(`${names} will see where you are once you have signal.`);
  }

  function markAnswered(scopeIds: readonly string[]): void {
    if (alerts.store.getState().message?.detail === STOP_TO_SHARE) alerts.clear('message');
    store.setState(({ answered }) => ({
      answered: scopes
        .active()
        .map(({ id }) => id)
        .filter((id) => answered.includes(id) || scopeIds.includes(id)),
    }));
  }

  /** Holds at once on this phone, and reaches the server when it can. */
  function setSharing(scopeIds: readonly string[], sharing: boolean): void {
    store.setState(({ unsent }) => ({
      unsent: { ...unsent, ...Object.fromEntries(scopeIds.map((id) => [id, { sharing }])) },
    }));
    if (sharing) for (const id of stopOfferIds.splice(0)) withdrawUndo(id);
    markAnswered(scopeIds);
    followAudience();
    void delivery.run();
  }

  function startSharing(scopeId: string): void {
    setSharing([scopeId], true);
    position.askForLocation().catch(runtime.reportError);
  }

  function stopAllSharing(): void {
    const stopped = sharedIds;
    const { communityVisible } = rider();
    const switchAll = (on: boolean): void => {
      setSharing(stopped, on);
      if (communityVisible)
        needs.updateProfile({ communityVisible: on }).catch(runtime.reportError);
    };
    switchAll(false);
    const text = net.isOnline()
      ? 'You have stopped sharing your position.'
      : 'Sharing has stopped. Your last position shows until you have signal.';
    stopOfferIds.push(offerUndo(text, () => switchAll(true)));
  }

  function followStandstill(now: number): void {
    const before = store.getState().standstill;
    const { fix } = position.store.getState();
    const wanted = sharedIds.length > 0 || rider().communityVisible;
    let standstill = wanted ? (before ?? { since: now }) : undefined;
    if (standstill && fix) standstill = trackStandstill(standstill, fix, now);
    if (standstill !== before) store.setState({ standstill });
  }

  function followCommunityRide(now: number): void {
    const { standstill, onCommunityRide: before = false } = store.getState();
    const onCommunityRide =
      rider().communityVisible &&
      !!standstill &&
      !isRideOver(standstill, now) &&
      (before || isRiding(ownSighting(), now));
    if (onCommunityRide === before) return;
    store.setState({ onCommunityRide });
    trackWhileShared();
  }

  const tellOfStop = (body: string): void =>
    alerts.tell({ id: 'sharing', title: 'Sharing has stopped', body });

  /** It comes before `followStandstill`, so that an app opened days later at home shares nothing. */
  function endAtStandstill(now: number): void {
    const { standstill } = store.getState();
    if (sharedIds.length === 0 || !standstill || !hasStoodTooLong(standstill, now)) return;
    if (isRiding(ownSighting(), now) || needs.openCases().some((sos) => keepsSharingOn(sos, now)))
      return;
    // One who lies still for hours may be hurt, and stopping would erase where.
    if (needs.isAwaited()) return;
    // The switches are the account's: a phone left at home must not turn off the one on the bike.
    const { positions } = live.store.getState();
    const seen = sharedIds.flatMap((id) => positions[id]?.[rider().id] ?? []);
    if (seen.some((one) => isOutElsewhere(standstill, one, now))) return;
    setSharing(sharedIds, false);
    tellOfStop(
      `Sharing stopped after ${STANDSTILL_HOURS} hours at a standstill. Switch it on again before you ride.`,
    );
  }

  function followScopes(before: Scopes): void {
    // A phone with no signal all night goes from one live day straight to the next.
    const begunIds = scopes
      .active()
      .flatMap((scope) => (hasGoneLive(before[scope.id], scope) ? scope.id : []));
    const isOld = (id: string): boolean => !begunIds.includes(id);
    if (begunIds.length > 0)
      store.setState(({ answered }) => ({ answered: answered.filter(isOld) }));
    const wereShared = (sharedIds = sharedIds.filter(isOld));
    followAudience();
    const unshared = scopes.active().filter(({ id }) => !sharedIds.includes(id));
    const stopped = unshared.flatMap(({ id, name }) => (wereShared.includes(id) ? name : []));
    if (stopped.length > 0) {
      tellOfStop(`Sharing with ${listNames(stopped)} was switched off on another phone.`);
    }
    for (const { id, name } of unshared) {
      if (isOld(id)) continue;
      const body = 'Open Dustline to share your position with the ride.';
      const title = `${name} is live`;
      void phone.signals.notify({ id, title, body });
      if (!isRiding(ownSighting(), runtime.now())) continue;
      const detail = STOP_TO_SHARE;
      alerts.raise({ kind: 'message', title, detail, speech: `${title}. ${detail}.` }, BANNER_MS);
    }
  }

  persistStore(runtime, store, storage.document<SharingState>('sharing', { medium: 'key' }));
  runtime.add({
    open() {
      sharedIds = sharedScopes().map(({ id }) => id);
      trackWhileShared();
    },
    tick(now) {
      endAtStandstill(now);
      followStandstill(now);
      followCommunityRide(now);
    },
  });
  const delivery = createJob(runtime, deliverSwitches);
  link.on('ready', delivery.run);
  scopes.onChanged(({ before }) => followScopes(before));

  /** Of these groups and events, the one that the rider is out with. */
  const currentScope = (among: Scope[] = scopes.active()): Scope | undefined =>
    ridingWith(among, {
      riderId: rider().id,
      here: ownSighting(),
      positions: live.store.getState().positions,
      shared: sharedScopes(),
      now: runtime.now(),
    });

  return { store, sharedScopes, currentScope, setSharing, startSharing, stopAllSharing };
}
