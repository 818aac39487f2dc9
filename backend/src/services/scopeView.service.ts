import { Refusal } from '@dustline/core/api/errors';
import type { Group, RideEvent, Scope } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';
import { findAnnouncements } from '../models/announcement.model';
import { findVisitors } from '../models/liveEntry.model';
import { findMembers, findScopeIdsOf } from '../models/membership.model';
import { findScopes } from '../models/scope.model';
import { findRouteCopies } from '../models/sharedRoute.model';

/** The same whether the scope is missing or hidden, so that a stranger learns nothing. */
export const unknownScopeRefusal = (): Refusal =>
  new Refusal('not_found', 'This group or event is gone, or you are not in it.');

export const isOpenToAll = ({ listed, state }: Pick<RideEvent, 'listed' | 'state'>): boolean =>
  listed && (state === 'scheduled' || state === 'live');

/** Scopes in the order given. Only those among `joinedIds` show their members and code. */
export async function loadScopes(db: Queryable, ids: string[], joinedIds = ids): Promise<Scope[]> {
  const rows = await findScopes(db, ids);
  const insideIds = ids.filter((id) => joinedIds.includes(id));
  const allMembers = await findMembers(db, insideIds);
  const visitors = await findVisitors(db, insideIds);
  const announcements = await findAnnouncements(db, insideIds);
  const copies = await findRouteCopies(db, ids);
  return rows.map(({ id, type, name, code, createdAt, ownerId, ownerName, ...plan }): Scope => {
    const members = allMembers.filter(({ scopeId }) => scopeId === id);
    const routes = copies.filter(({ scopeId }) => scopeId === id).map(({ summary }) => summary);
    const common = { id, name, code, createdAt, members };
    // A group is handed on before its owner's account goes.
    if (type === 'group') return { ...common, type, ownerId: ownerId!, routes };
    const days = plan.days.map((day) => ({
      ...day,
      options: day.options.map(({ routeId, ...option }) => ({
        ...option,
        route: routes.find((route) => route.id === routeId) ?? null,
      })),
    }));
    const route = days.at(plan.dayIndex)?.options[0].route ?? null;
    return {
      ...common,
      ...plan,
      days,
      announcements: announcements.filter(({ scopeId }) => scopeId === id),
      type,
      code: insideIds.includes(id) ? code : null,
      visitors: visitors.filter(({ scopeId }) => scopeId === id),
      organizerId: ownerId,
      organizerName: ownerName,
      routeId: route?.id ?? null,
      route,
    };
  });
}

export async function readScope(db: Queryable, userId: string, id: string): Promise<Scope> {
  const [scope] = await loadScopes(db, [id], await findScopeIdsOf(db, userId, 'all'));
  if (scope?.members.length || (scope?.type === 'event' && isOpenToAll(scope))) return scope;
  throw unknownScopeRefusal();
}

export async function readGroup(db: Queryable, userId: string, id: string): Promise<Group> {
  const scope = await readScope(db, userId, id);
  if (scope.type !== 'group') throw unknownScopeRefusal();
  return scope;
}

export async function readEvent(db: Queryable, userId: string, id: string): Promise<RideEvent> {
  const scope = await readScope(db, userId, id);
  if (scope.type !== 'event') throw unknownScopeRefusal();
  return scope;
}

export async function readScopesOf(
  db: Queryable,
  userId: string,
): Promise<{ groups: Group[]; events: RideEvent[] }> {
  const scopes = await loadScopes(db, await findScopeIdsOf(db, userId, 'all'));
  return {
    groups: scopes.filter((scope) => scope.type === 'group'),
    events: scopes.filter((scope) => scope.type === 'event'),
  };
}
