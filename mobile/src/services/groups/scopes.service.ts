import { scopesApi } from '@dustline/core/api/scopes';
import {
  isOnDuty,
  scopeNotices,
  withAnnouncement,
  withMember,
  withoutScope,
  type Scopes,
} from '@dustline/core/live/scopes';
import { withReplacedRoutes } from '@dustline/core/live/sharedRoutes';
import type { Announcement, RideEvent, Scope } from '@dustline/core/schemas/scope';
import { activeScopes, createScopeStore, type ScopeState } from '../../stores/scopeStore';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { Link } from '../net/link.service';
import { Unreachable } from '../net/server.service';
import type { Position } from '../position/position.service';
import { createEvent } from '../runtime/event.service';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';

type Change = (scopes: Scopes) => Scopes;

/** The server's migration gives the day and its option the same ids. */
function asOneDay(event: RideEvent): RideEvent {
  const { id, name, route, startAt, meetLat, meetLon } = event;
  const options = [{ id, name: route?.name ?? name, route }];
  const days = [{ id, startAt, meetName: '', meetLat, meetLon, options }];
  return { ...event, days, dayIndex: 0, description: '', maxRiders: null, announcements: [] };
}

const migrations = [
  (state: ScopeState): ScopeState => ({
    ...state,
    scopes: Object.fromEntries(
      Object.values(state.scopes).map((one) => [
        one.id,
        one.type === 'event' ? asOneDay(one) : one,
      ]),
    ),
  }),
];

/** What a feature needs to act among other riders. */
export interface LiveNeeds extends Basics {
  link: Link;
  position: Position;
  alerts: Alerts;
  scopes: RiderScopes;
}

export type RiderScopes = ReturnType<typeof createScopes>;

/** The groups and events that the rider is in. */
export function createScopes(needs: Basics & { link: Link; alerts: Alerts }) {
  const { phone, runtime, net, storage, rider, link, alerts } = needs;
  const store = createScopeStore();
  const changed = createEvent<{ before: Scopes; after: Scopes }>(runtime);
  let isFresh = false;
  /** The changes that came while a refresh was on its way, and which its answer may not hold. */
  let overtaking: Change[] | undefined;

  function change(apply: Change): void {
    overtaking?.push(apply);
    const { scopes: before, replacedRoutes } = store.getState();
    const after = apply(before);
    store.setState({
      scopes: after,
      replacedRoutes: withReplacedRoutes(before, after, replacedRoutes),
    });
    void changed.emit({ before, after });
    for (const scope of Object.values(before)) {
      const body = scopeNotices(scope, after[scope.id], rider().id).join(' ');
      if (body) alerts.tell({ id: scope.id, title: scope.name, body });
    }
    // From their first group or event on, an SOS may have to reach the rider in a pocket.
    if (Object.keys(after).some((id) => !before[id])) void phone.signals.allowNotifications();
  }

  async function fetchScopes(signal: AbortSignal): Promise<void> {
    isFresh = false;
    const later: Change[] = (overtaking = []);
    const { groups, events } = await net
      .api(scopesApi.mine)
      .finally(() => (overtaking = undefined));
    if (signal.aborted) return;
    const fetched: Scopes = Object.fromEntries([...groups, ...events].map((one) => [one.id, one]));
    change(() => later.reduce((scopes, apply) => apply(scopes), fetched));
    store.setState({ loaded: true });
    isFresh = true;
  }

  persistStore(runtime, store, storage.document<ScopeState>('scopes', { migrations }));
  const refresh = createJob(runtime, fetchScopes, { isWanted: () => !isFresh || !link.isLinked() });

  const scopes = {
    store,
    onChanged: changed.on,
    /** Live events first, then groups. */
    active: () => activeScopes(store.getState().scopes),
    events: () => Object.values(store.getState().scopes).filter((scope) => scope.type === 'event'),
    /** They have been fetched whole since the link last came up, so no change was missed. */
    isFresh: () => isFresh,
    /** Rejects if they cannot be fetched. */
    async refreshScopes(): Promise<void> {
      if (!(await refresh.run())) throw new Unreachable();
    },
    /** Takes one as the server just gave it. */
    rememberScope: (scope: Scope) => change((all) => ({ ...all, [scope.id]: scope })),
    rememberMember(update: Parameters<typeof withMember>[1]): void {
      const { scopeId, userId, member } = update;
      if (!member && userId === rider().id) return scopes.forgetScope(scopeId);
      change((all) => withMember(all, update));
      // Whoever has left may now be among the event's visitors.
      if (!member && isOnDuty(store.getState().scopes[scopeId], rider().id)) void refresh.run();
    },
    rememberAnnouncement: (announcement: Announcement) =>
      change((all) => withAnnouncement(all, announcement)),
    forgetScope: (scopeId: string) => change((all) => withoutScope(all, scopeId)),
  };
  link.on('ready', refresh.run);
  link.on('event:state', ({ event }) => scopes.rememberScope(event));
  link.on('group:update', ({ group }) => scopes.rememberScope(group));
  link.on('member:update', scopes.rememberMember);
  link.on('announcement', ({ announcement }) => scopes.rememberAnnouncement(announcement));
  return scopes;
}
