import { isPassing } from '@dustline/core/api/errors';
import { safetyApi, type ContactDetails, type SafetyStatus } from '@dustline/core/api/safety';
import { watchApi, watchUrl } from '@dustline/core/api/watch';
import { isUnheard, withServerCopy, type BackByPlan } from '@dustline/core/live/backBy';
import { plannedRouteOf } from '@dustline/core/live/plannedRoute';
import { memberOf } from '@dustline/core/live/scopes';
import type { Route } from '@dustline/core/schemas/route';
import type { PlannedRoute, WatchLink } from '@dustline/core/schemas/watch';
import { SECOND_MS } from '@dustline/core/time';
import { createSafetyStore, type HeldLink, type SafetyState } from '../../stores/safetyStore';
import type { ScopeCalls } from '../groups/scopeCalls.service';
import type { LiveNeeds } from '../groups/scopes.service';
import { createEvent } from '../runtime/event.service';
import { finishInSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';
import { createOverdueRiders } from './overdueRiders.service';
import { createOwnGroup } from './ownGroup.service';

const LONGEST_RETRY_MS = 10 * SECOND_MS;
/** Some networks carry HTTP and no sockets, so nothing says that a mate is overdue. */
const UNLINKED_REST_MS = 30 * SECOND_MS;

export const utcOffsetMin = (now: number): number => -new Date(now).getTimezoneOffset();

const unlessPassing = (error: unknown): Promise<never> | null =>
  isPassing(error) ? Promise.reject(error) : null;

type LinkChoices = { scopeId?: string; hours?: number; route?: Route | null };

export type Safety = ReturnType<typeof createSafety>;

/** The phone's copy of who looks out for the rider, kept in step with the server's. */
export function createSafety(needs: LiveNeeds & { scopeCalls: ScopeCalls }) {
  const { phone, runtime, net, storage, link, scopes } = needs;
  const store = createSafetyStore();
  const heard = createEvent<BackByPlan>(runtime);
  const ownGroupId = createOwnGroup(needs, store);
  const { takeOverdueRiders, noticeOverdue } = createOverdueRiders(needs, store);
  let isBehind = true;

  const held = ({ token, scopeId, routeName, expiresInS }: WatchLink): HeldLink => ({
    token,
    scopeId,
    routeName,
    expiresAt: runtime.now() + expiresInS * SECOND_MS,
  });

  function unheardPlan(): BackByPlan | undefined {
    const { backBy } = store.getState();
    return backBy && isUnheard(backBy) ? backBy : undefined;
  }

  async function deliver(plan: BackByPlan, signal: AbortSignal): Promise<SafetyStatus> {
    const { id, revision, dueAt, route } = plan;
    const checkIn = (from: string): Promise<SafetyStatus> =>
      net.api(safetyApi.checkIn, { params: { id: from } }, { signal });
    for (const earlierId of plan.checkedInIds ?? []) await checkIn(earlierId);
    if (plan.checkedIn) return checkIn(id);
    // Without a group no position is shared, but the time is worth keeping even so.
    const scopeId = plan.wantsOwnGroup ? await ownGroupId().catch(unlessPassing) : plan.scopeId;
    const now = runtime.now();
    const timing = { dueInS: (dueAt - now) / SECOND_MS, utcOffsetMin: utcOffsetMin(now) };
    const body = { revision, scopeId, route, ...timing };
    return net.api(safetyApi.setBackBy, { params: { id }, body }, { signal });
  }

  async function exchange(signal: AbortSignal): Promise<void> {
    isBehind = true;
    const owed = unheardPlan();
    const status = await (owed
      ? deliver(owed, signal)
      : net.api(safetyApi.status, undefined, { signal }));
    if (signal.aborted) return;
    isBehind = false;
    store.setState((state) => ({
      loaded: true,
      contacts: status.contacts,
      links: status.links.map(held),
      backBy: withServerCopy(state.backBy, status.backBy, runtime.now(), owed),
    }));
    takeOverdueRiders(status.overdueRiders);
    if (owed) void heard.emit(owed);
  }

  persistStore(runtime, store, storage.document<SafetyState>('safety'), { urgent: true });
  const { run: syncSafety } = createJob(runtime, exchange, {
    // Like an SOS, a check-in is tried whatever the phone believes of its signal.
    isWanted: () => !!unheardPlan() || ((isBehind || !link.isLinked()) && net.hasServer()),
    restMs: () => (unheardPlan() ? SECOND_MS : UNLINKED_REST_MS),
    longestRetryMs: LONGEST_RETRY_MS,
  });
  link.on('ready', syncSafety);
  link.on('safety', syncSafety);
  // Links, and who is told of whom, go with the riders of a group.
  scopes.onChanged(({ before, after }) => {
    const { links, backBy, overdueRiders } = store.getState();
    const hasGone = (scopeId: string, userId = needs.rider().id): boolean => {
      const scope = after[scopeId];
      return !memberOf(scope, userId) || (scope.type === 'event' && scope.state === 'ended');
    };
    const hasSwitched = (scopeId: string, userId: string): boolean =>
      memberOf(before[scopeId], userId)?.sharing !== memberOf(after[scopeId], userId)?.sharing;
    if (
      [...links, backBy].some((each) => each?.scopeId && hasGone(each.scopeId)) ||
      overdueRiders.some(
        ({ scopeId, userId }) => hasGone(scopeId, userId) || hasSwitched(scopeId, userId),
      )
    ) {
      void syncSafety();
    }
  });

  // The rest of the answer may be older than what the phone has.
  const keepContacts = ({ contacts }: SafetyStatus): void => store.setState({ contacts });
  const otherLinks = (scopeId: string): HeldLink[] =>
    store.getState().links.filter((each) => each.scopeId !== scopeId);

  const thinRoute = (route: Route): Promise<PlannedRoute> =>
    finishInSlices(runtime.briefPauses(), plannedRouteOf.inSteps(route));

  return {
    store,
    /** Sends the server a "Back by" that it has not heard, and fetches the rest. False if it failed. */
    syncSafety,
    /** The rider's "Back by", while the server has yet to hear it as it stands. */
    unheardPlan,
    /** The server has answered this change of the rider's. */
    onHeard: heard.on,
    noticeOverdue,
    /** A "Back by" is set in one go, so its form has a long route thinned beforehand. */
    thinRoute,
    saveContact(id: string, details: ContactDetails): Promise<void> {
      const body = { ...details, utcOffsetMin: utcOffsetMin(runtime.now()) };
      return net.api(safetyApi.saveContact, { params: { id }, body }).then(keepContacts);
    },
    askContactAgain: (id: string) =>
      net.api(safetyApi.askContactAgain, { params: { id } }).then(keepContacts),
    removeContact: (id: string) =>
      net.api(safetyApi.removeContact, { params: { id } }).then(keepContacts),
    /** With no group or event, in the rider's own group. What is left out stays as it is. */
    async openLink({ scopeId, hours, route }: LinkChoices): Promise<HeldLink> {
      const params = { id: scopeId ?? (await ownGroupId()) };
      const body = { hours, route: route && (await thinRoute(route)) };
      const opened = held(await net.api(watchApi.open, { params, body }));
      store.setState({ links: [...otherLinks(params.id), opened] });
      return opened;
    },
    async revokeLink(id: string): Promise<void> {
      await net.api(watchApi.revoke, { params: { id } });
      store.setState({ links: otherLinks(id) });
    },
    urlOf: ({ token }: HeldLink) => watchUrl(phone.network.serverUrl, token),
  };
}
