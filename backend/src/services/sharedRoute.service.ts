import { Refusal } from '@dustline/core/api/errors';
import type { PackedRoute, Sharer } from '../bulk/bulkTasks';
import type { JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import type { MemberKey } from '../models/membership.model';
import {
  countBytesSharedBy,
  deleteRouteCopy,
  findRouteCopies,
  findSharedRoute,
  insertRouteCopy,
  isSameRoute,
} from '../models/sharedRoute.model';
import { lockAsMember } from './scope.service';
import { readScope } from './scopeView.service';

const MAX_GROUP_ROUTES = 20;
const MAX_SHARED_MB = 100;

export const sharerOf = ({ now }: ServerContext, userId: string): Sharer => ({
  ownerId: userId,
  sharedAt: new Date(now()).toISOString(),
});

export async function keepCopy(tx: Queryable, scopeId: string, route: PackedRoute): Promise<void> {
  if ((await countBytesSharedBy(tx, route.summary.ownerId)) >= MAX_SHARED_MB * 1e6) {
    throw new Refusal(
      'limit_reached',
      `Your routes in groups and events take ${MAX_SHARED_MB} MB. Remove some first.`,
    );
  }
  await insertRouteCopy(tx, { scopeId, ...route });
}

export async function shareRoute(
  context: ServerContext,
  caller: MemberKey,
  json: string,
): Promise<void> {
  const route = await context.bulk.run('sharedRoute', json, sharerOf(context, caller.userId));
  await context.changes.commit(async (tx) => {
    await lockAsMember(tx, caller, 'group');
    const copies = await findRouteCopies(tx, [caller.scopeId]);
    const earlier = copies.find(
      ({ sourceId, summary }) => sourceId === route.sourceId && summary.ownerId === caller.userId,
    );
    if (earlier && (await isSameRoute(tx, earlier.summary.id, route))) return;
    if (earlier) await deleteRouteCopy(tx, earlier.summary.id);
    else if (copies.length >= MAX_GROUP_ROUTES) {
      throw new Refusal(
        'limit_reached',
        `A group holds ${MAX_GROUP_ROUTES} routes. Remove one first.`,
      );
    }
    const firstId = earlier?.summary.firstId ?? earlier?.summary.id;
    await keepCopy(tx, caller.scopeId, { ...route, summary: { ...route.summary, firstId } });
    tx.announce({ kind: 'scope', scopeId: caller.scopeId });
  });
}

export const unshareRoute = (
  { changes }: ServerContext,
  caller: MemberKey,
  routeId: string,
): Promise<void> =>
  changes.commit(async (tx) => {
    const { scope } = await lockAsMember(tx, caller, 'group');
    const copies = await findRouteCopies(tx, [scope.id]);
    const copy = copies.find(({ summary }) => summary.id === routeId);
    if (!copy) return;
    if (![scope.ownerId, copy.summary.ownerId].includes(caller.userId)) {
      throw new Refusal('forbidden', 'Only the owner or the rider who shared it can remove it.');
    }
    await deleteRouteCopy(tx, routeId);
    tx.announce({ kind: 'scope', scopeId: scope.id });
  });

export async function readSharedRoute(
  { db }: ServerContext,
  { scopeId, userId }: MemberKey,
  routeId: string,
): Promise<JsonText> {
  await readScope(db, userId, scopeId);
  const route = await findSharedRoute(db, scopeId, routeId);
  if (!route) throw new Refusal('not_found', 'This route has been changed or removed.');
  return route;
}
