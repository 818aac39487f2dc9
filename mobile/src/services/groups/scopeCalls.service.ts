import type { Refusal } from '@dustline/core/api/errors';
import { EVENTS_PAGE_SIZE, eventsApi, type EventPlan } from '@dustline/core/api/events';
import { groupsApi, type CollectionShare } from '@dustline/core/api/groups';
import { rallyApi, type RollCall } from '@dustline/core/api/rally';
import { scopesApi } from '@dustline/core/api/scopes';
import { isActive } from '@dustline/core/live/scopes';
import type { Route } from '@dustline/core/schemas/route';
import { knownEntries } from '@dustline/core/schemas/common';
import {
  eventSchema,
  type EventState,
  type RideEvent,
  type Scope,
} from '@dustline/core/schemas/scope';
import type { Invitation } from '@dustline/core/text/invitation';
import type { Basics } from '../basics';
import type { Position } from '../position/position.service';
import type { RiderScopes } from './scopes.service';

export type ScopeCalls = ReturnType<typeof createScopeCalls>;

/** What a rider can ask of the server about groups and events. */
export function createScopeCalls(needs: Basics & { scopes: RiderScopes; position: Position }) {
  const { runtime, scopes, position } = needs;
  const { api, onlineApi } = needs.net;

  /** If the live link spoke of the scope meanwhile, it is left to it: the answer may be the older. */
  async function keep(request: Promise<Scope>): Promise<Scope> {
    const before = scopes.store.getState().scopes;
    const scope = await request;
    if (scopes.store.getState().scopes[scope.id] === before[scope.id]) scopes.rememberScope(scope);
    return scope;
  }

  async function enter(request: Promise<Scope>): Promise<Scope> {
    const scope = await keep(request);
    if (isActive(scope)) void runtime.attempt(position.askForLocation);
    return scope;
  }

  const upcomingEvents = async (
    pageCount: number,
    after?: RideEvent,
  ): Promise<{ events: RideEvent[]; hasMore: boolean }> => {
    const query = after ? { afterStartAt: after.startAt, afterId: after.id } : {};
    const page = await onlineApi(eventsApi.upcoming, { query });
    // An event that cannot be read still counts towards a full page.
    const events = knownEntries(eventSchema).parse(page);
    const hasMore = page.length === EVENTS_PAGE_SIZE;
    if (pageCount === 1 || !hasMore) return { events, hasMore };
    const later = await upcomingEvents(pageCount - 1, page.at(-1));
    return { ...later, events: events.concat(later.events) };
  };

  return {
    joinByCode: ({ type, code }: Invitation) =>
      enter(api(type === 'group' ? groupsApi.join : eventsApi.joinByCode, { body: { code } })),
    leaveScope: (id: string) =>
      api(scopesApi.leave, { params: { id } }).then(() => scopes.forgetScope(id)),
    async removeMember(id: string, userId: string): Promise<void> {
      await api(scopesApi.removeMember, { params: { id, userId } });
      scopes.rememberMember({ scopeId: id, userId, member: null });
    },
    replaceCode: ({ id, type }: Scope) =>
      keep(api((type === 'group' ? groupsApi : eventsApi).replaceCode, { params: { id } })),
    /** Each try from one form gives the same id, so that a lost answer makes no second group. */
    createGroup: (id: string, name: string) => enter(api(groupsApi.create, { body: { id, name } })),
    renameGroup: (id: string, name: string) =>
      keep(api(groupsApi.rename, { params: { id }, body: { name } })),
    shareRoute: (id: string, route: Route, collection?: CollectionShare) =>
      keep(
        api(groupsApi.shareRoute, { params: { id }, body: { route, collection } }, { gzip: true }),
      ),
    unshareRoute: (id: string, routeId: string) =>
      keep(api(groupsApi.unshareRoute, { params: { id, routeId } })),
    /** Removes the whole collection that a route came in. */
    unshareCollection: (id: string, routeId: string) =>
      keep(api(groupsApi.unshareCollection, { params: { id, routeId } })),
    deleteGroup: (id: string) =>
      api(groupsApi.delete, { params: { id } }).then(() => scopes.forgetScope(id)),
    upcomingEvents,
    /** Null if the rider may not see it. */
    readEvent: (id: string) =>
      onlineApi(eventsApi.read, { params: { id } }).catch((error: Refusal) =>
        error.code === 'not_found' ? null : Promise.reject(error),
      ),
    joinEvent: (id: string) => enter(api(eventsApi.join, { params: { id } })),
    createEvent: (body: EventPlan) => keep(api(eventsApi.create, { body }, { gzip: true })),
    editEvent: (id: string, body: Partial<EventPlan>) =>
      keep(api(eventsApi.edit, { params: { id }, body }, { gzip: true })),
    moveEvent: (id: string, state: EventState) =>
      keep(api(eventsApi.setState, { params: { id }, body: { state } })),
    /** The last day ends the event. */
    endDay: (id: string, dayId: string, body: RollCall) =>
      keep(api(rallyApi.endDay, { params: { id, dayId }, body })),
    readResults: (id: string) => onlineApi(rallyApi.results, { params: { id } }),
    setEntriesClosed: (id: string, closed: boolean) =>
      keep(api(eventsApi.setEntries, { params: { id }, body: { closed } })),
    setSweeper(id: string, userId: string, sweeps: boolean): Promise<Scope> {
      const role = sweeps ? 'sweeper' : 'member';
      return keep(api(eventsApi.setRole, { params: { id, userId }, body: { role } }));
    },
    async cancelEvent(id: string): Promise<void> {
      await api(eventsApi.cancel, { params: { id } });
      await scopes.refreshScopes().catch(() => {});
    },
  };
}
