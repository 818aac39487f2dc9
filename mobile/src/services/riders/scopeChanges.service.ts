import { eventsApi, type EventPlan } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { isActive } from '@dustline/core/live/scopes';
import type { Route } from '@dustline/core/schemas/route';
import type { EventState, Scope } from '@dustline/core/schemas/scope';
import type { Invitation } from '@dustline/core/text/invitation';
import { phone } from '../../platform/phone';
import { useRidersStore } from '../../stores/ridersStore';
import { api } from '../api.service';
import { askForLocation } from '../location.service';
import { forgetScope, refreshScopes, rememberMember, rememberScope } from './riders.service';

/** If the live link spoke of the scope meanwhile, it is left to it: the answer may be the older. */
async function keep(request: Promise<Scope>): Promise<Scope> {
  const before = useRidersStore.getState().scopes;
  const scope = await request;
  if (useRidersStore.getState().scopes[scope.id] === before[scope.id]) rememberScope(scope);
  return scope;
}

async function enter(request: Promise<Scope>): Promise<Scope> {
  const scope = await keep(request);
  if (isActive(scope)) askForLocation().catch(phone().reportError);
  return scope;
}

export const joinByCode = ({ type, code }: Invitation): Promise<Scope> =>
  enter(api(type === 'group' ? groupsApi.join : eventsApi.joinByCode, { body: { code } }));

export async function leaveScope(id: string): Promise<void> {
  await api(scopesApi.leave, { params: { id } });
  forgetScope(id);
}

export async function removeMember(id: string, userId: string): Promise<void> {
  await api(scopesApi.removeMember, { params: { id, userId } });
  rememberMember({ scopeId: id, userId, member: null });
}

export const replaceCode = ({ id, type }: Scope): Promise<Scope> =>
  keep(api((type === 'group' ? groupsApi : eventsApi).replaceCode, { params: { id } }));

/** Each try from one form gives the same id, so that a lost answer makes no second group. */
export const createGroup = (id: string, name: string): Promise<Scope> =>
  enter(api(groupsApi.create, { body: { id, name } }));

export const renameGroup = (id: string, name: string): Promise<Scope> =>
  keep(api(groupsApi.rename, { params: { id }, body: { name } }));

export const shareRoute = (id: string, route: Route): Promise<Scope> =>
  keep(api(groupsApi.shareRoute, { params: { id }, body: { route } }, { gzip: true }));

export const unshareRoute = (id: string, routeId: string): Promise<Scope> =>
  keep(api(groupsApi.unshareRoute, { params: { id, routeId } }));

export async function deleteGroup(id: string): Promise<void> {
  await api(groupsApi.delete, { params: { id } });
  forgetScope(id);
}

export const joinEvent = (id: string): Promise<Scope> =>
  enter(api(eventsApi.join, { params: { id } }));

export const createEvent = (body: Required<EventPlan>): Promise<Scope> =>
  keep(api(eventsApi.create, { body }, { gzip: true }));

export const editEvent = (id: string, body: Partial<EventPlan>): Promise<Scope> =>
  keep(api(eventsApi.edit, { params: { id }, body }, { gzip: true }));

export const moveEvent = (id: string, state: EventState): Promise<Scope> =>
  keep(api(eventsApi.setState, { params: { id }, body: { state } }));

export const setEntriesClosed = (id: string, closed: boolean): Promise<Scope> =>
  keep(api(eventsApi.setEntries, { params: { id }, body: { closed } }));

export const setSweeper = (id: string, userId: string, sweeps: boolean): Promise<Scope> =>
  keep(
    api(eventsApi.setRole, {
      params: { id, userId },
      body: { role: sweeps ? 'sweeper' : 'member' },
    }),
  );

export async function cancelEvent(id: string): Promise<void> {
  await api(eventsApi.cancel, { params: { id } });
  await refreshScopes();
}
