import type { Refusal } from '@dustline/core/api/errors';
import { EVENTS_PAGE_SIZE, eventsApi, type EventPlan } from '@dustline/core/api/events';
import { groupsApi, type CollectionShare } from '@dustline/core/api/groups';
import { rallyApi, type RiderResult, type RollCall } from '@dustline/core/api/rally';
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

/** What a rider can ask of the server about groups and events. */
export interface ScopeCalls {
  joinByCode(invitation: Invitation): Promise<Scope>;
  leaveScope(id: string): Promise<void>;
  removeMember(id: string, userId: string): Promise<void>;
  replaceCode(scope: Scope): Promise<Scope>;
  /** Each try from one form gives the same id, so that a lost answer makes no second group. */
  createGroup(id: string, name: string): Promise<Scope>;
  renameGroup(id: string, name: string): Promise<Scope>;
  shareRoute(id: string, route: Route, collection?: CollectionShare): Promise<Scope>;
  unshareRoute(id: string, routeId: string): Promise<Scope>;
  /** Removes the whole collection that a route came in. */
  unshareCollection(id: string, routeId: string): Promise<Scope>;
  deleteGroup(id: string): Promise<void>;
  upcomingEvents(
    pageCount: number,
    after?: RideEvent,
  ): Promise<{ events: RideEvent[]; hasMore: boolean }>;
  /** Null if the rider may not see it. */
  readEvent(id: string): Promise<RideEvent | null>;
  joinEvent(id: string): Promise<Scope>;
  createEvent(plan: EventPlan): Promise<Scope>;
  editEvent(id: string, edits: Partial<EventPlan>): Promise<Scope>;
  moveEvent(id: string, state: EventState): Promise<Scope>;
  /** The last day ends the event. */
  endDay(id: string, dayId: string, rollCall: RollCall): Promise<Scope>;
  readResults(id: string): Promise<RiderResult[]>;
  setEntriesClosed(id: string, closed: boolean): Promise<Scope>;
  setSweeper(id: string, userId: string, sweeps: boolean): Promise<Scope>;
  cancelEvent(id: string): Promise<void>;
}

export function createScopeCalls(
  needs: Basics & { scopes: RiderScopes; position: Position },
): ScopeCalls {
  const { runtime, scopes, position } = needs;
  const { api, requireServer } = needs.net;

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

  const upcomingEvents: ScopeCalls['upcomingEvents'] = async (pageCount, after) => {
    const query = after ? { afterStartAt: after.startAt, afterId: after.id } : {};
    const page = await requireServer().then(() => api(eventsApi.upcoming, { query }));
    // An event that cannot be read still counts towards a full page.
    const events = knownEntries(eventSchema).parse(page);
    const hasMore = page.length === EVENTS_PAGE_SIZE;
    if (pageCount === 1 || !hasMore) return { events, hasMore };
    const later = await upcomingEvents(pageCount - 1, page.at(-1));
    return { ...later, events: events.concat(later.events) };
  };

  return {
    joinByCode: ({ type, code }) =>
      enter(api(type === 'group' ? groupsApi.join : eventsApi.joinByCode, { body: { code } })),
    leaveScope: (id) => api(scopesApi.leave, { params: { id } }).then(() => scopes.forgetScope(id)),
    async removeMember(id, userId) {
      await api(scopesApi.removeMember, { params: { id, userId } });
      scopes.rememberMember({ scopeId: id, userId, member: null });
    },
    replaceCode: ({ id, type }) =>
      keep(api((type === 'group' ? groupsApi : eventsApi).replaceCode, { params: { id } })),
    createGroup: (id, name) => enter(api(groupsApi.create, { body: { id, name } })),
    renameGroup: (id, name) => keep(api(groupsApi.rename, { params: { id }, body: { name } })),
    shareRoute: (id, route, collection) =>
      keep(
        api(groupsApi.shareRoute, { params: { id }, body: { route, collection } }, { gzip: true }),
      ),
    unshareRoute: (id, routeId) => keep(api(groupsApi.unshareRoute, { params: { id, routeId } })),
    unshareCollection: (id, routeId) =>
      keep(api(groupsApi.unshareCollection, { params: { id, routeId } })),
    deleteGroup: (id) =>
      api(groupsApi.delete, { params: { id } }).then(() => scopes.forgetScope(id)),
    upcomingEvents,
    readEvent: (id) =>
      requireServer()
        .then(() => api(eventsApi.read, { params: { id } }))
        .catch((error: Refusal) => (error.code === 'not_found' ? null : Promise.reject(error))),
    joinEvent: (id) => enter(api(eventsApi.join, { params: { id } })),
    createEvent: (body) => keep(api(eventsApi.create, { body }, { gzip: true })),
    editEvent: (id, body) => keep(api(eventsApi.edit, { params: { id }, body }, { gzip: true })),
    moveEvent: (id, state) => keep(api(eventsApi.setState, { params: { id }, body: { state } })),
    endDay: (id, dayId, body) => keep(api(rallyApi.endDay, { params: { id, dayId }, body })),
    readResults: (id) => requireServer().then(() => api(rallyApi.results, { params: { id } })),
    setEntriesClosed: (id, closed) =>
      keep(api(eventsApi.setEntries, { params: { id }, body: { closed } })),
    setSweeper(id, userId, sweeps) {
      const role = sweeps ? 'sweeper' : 'member';
      return keep(api(eventsApi.setRole, { params: { id, userId }, body: { role } }));
    },
    async cancelEvent(id) {
      await api(eventsApi.cancel, { params: { id } });
      await scopes.refreshScopes().catch(() => {});
    },
  };
}
