import { randomUUID } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import { outlineOf } from '@dustline/core/library/outline';
import type { Route } from '@dustline/core/schemas/route';
import { sharedRouteSchema } from '@dustline/core/schemas/scope';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import type { MemberKey } from '../models/membership.model';
import {
  deleteRouteCopy,
  findRouteCopies,
  findSharedRoute,
  insertRouteCopy,
} from '../models/sharedRoute.model';
import { lockAsMember } from './scope.service';
import { readScope } from './scopeView.service';

const MAX_GROUP_ROUTES = 20;

async function copyRoute(
  tx: Queryable,
  { scopeId, userId }: MemberKey,
  source: Route,
  now: number,
): Promise<void> {
  const route = { ...source, id: randomUUID(), ownerId: userId };
  const sharedAt = new Date(now).toISOString();
  const outline = sharedRouteSchema.parse({ ...outlineOf(route), sharedAt });
  await insertRouteCopy(tx, { scopeId, sourceId: source.id, outline }, route);
}

export async function replaceEventRoute(
  tx: Queryable,
  organizer: MemberKey,
  route: Route,
  now: number,
): Promise<void> {
  const [earlier] = await findRouteCopies(tx, [organizer.scopeId]);
  if (earlier) await deleteRouteCopy(tx, earlier.outline.id);
  await copyRoute(tx, organizer, route, now);
}

export const shareRoute = (
  { changes, now }: ServerContext,
  caller: MemberKey,
  route: Route,
): Promise<void> =>
  changes.commit(async (tx) => {
    await lockAsMember(tx, caller, 'group');
    const copies = await findRouteCopies(tx, [caller.scopeId]);
    const earlier = copies.find(
      ({ sourceId, outline }) => sourceId === route.id && outline.ownerId === caller.userId,
    );
    if (earlier) await deleteRouteCopy(tx, earlier.outline.id);
    else if (copies.length >= MAX_GROUP_ROUTES) {
      throw new Refusal(
        'limit_reached',
        `A group holds ${MAX_GROUP_ROUTES} routes. Remove one first.`,
      );
    }
    await copyRoute(tx, caller, route, now());
    tx.announce({ kind: 'scope', scopeId: caller.scopeId });
  });

export const unshareRoute = (
  { changes }: ServerContext,
  caller: MemberKey,
  routeId: string,
): Promise<void> =>
  changes.commit(async (tx) => {
    const { scope } = await lockAsMember(tx, caller, 'group');
    const copies = await findRouteCopies(tx, [scope.id]);
    const copy = copies.find(({ outline }) => outline.id === routeId);
    if (!copy) return;
    if (![scope.ownerId, copy.outline.ownerId].includes(caller.userId)) {
      throw new Refusal('forbidden', 'Only the owner or the rider who shared it can remove it.');
    }
    await deleteRouteCopy(tx, routeId);
    tx.announce({ kind: 'scope', scopeId: scope.id });
  });

export async function readSharedRoute(
  { db }: ServerContext,
  { scopeId, userId }: MemberKey,
  routeId: string,
): Promise<Route> {
  await readScope(db, userId, scopeId);
  const route = await findSharedRoute(db, scopeId, routeId);
  if (!route) throw new Refusal('not_found', 'This route has been changed or removed.');
  return route;
}
