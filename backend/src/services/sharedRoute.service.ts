import { Refusal } from '@dustline/core/api/errors';
import type { CollectionShare } from '@dustline/core/api/groups';
import { byCollection } from '@dustline/core/collection/shared';
import { MAX_SHARED_COLLECTION_ROUTES } from '@dustline/core/schemas/collection';
import type { SharedRoute } from '@dustline/core/schemas/scope';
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
  updateRouteSummary,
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

function requireRoom(routes: SharedRoute[]): void {
  if (byCollection(routes).length > MAX_GROUP_ROUTES) {
    throw new Refusal(
      'limit_reached',
      `A group holds ${MAX_GROUP_ROUTES} routes and collections. Remove one first.`,
    );
  }
  if (routes.filter(({ collection }) => collection).length > MAX_SHARED_COLLECTION_ROUTES) {
    throw new Refusal(
      'limit_reached',
      `A group’s collections hold ${MAX_SHARED_COLLECTION_ROUTES} routes in all. Remove one first.`,
    );
  }
}

const placeIn = (
  { routeIds, ...collection }: CollectionShare,
  sourceId: string,
): SharedRoute['collection'] => ({ ...collection, position: routeIds.indexOf(sourceId) });

/** Gives a rider's copies the name, order and routes that their collection has now. */
async function arrangeCopies(
  tx: Queryable,
  { scopeId, userId }: MemberKey,
  share: CollectionShare,
): Promise<{ changed: boolean }> {
  let changed = false;
  for (const { sourceId, summary } of await findRouteCopies(tx, [scopeId])) {
    if (summary.ownerId !== userId) continue;
    const collection = share.routeIds.includes(sourceId) ? placeIn(share, sourceId) : undefined;
    const stays = collection
      ? JSON.stringify(collection) === JSON.stringify(summary.collection)
      : summary.collection?.id !== share.id;
    if (stays) continue;
    changed = true;
    if (collection) await updateRouteSummary(tx, { ...summary, collection });
    else await deleteRouteCopy(tx, summary.id);
  }
  return { changed };
}

export async function shareRoute(
  context: ServerContext,
  caller: MemberKey,
  json: string,
): Promise<void> {
  const { scopeId, userId } = caller;
  const { route, collection } = await context.bulk.run(
    'sharedRoute',
    json,
    sharerOf(context, userId),
  );
  await context.changes.commit(async (tx) => {
    await lockAsMember(tx, caller, 'group');
    const arranged = collection && (await arrangeCopies(tx, caller, collection));
    const copies = await findRouteCopies(tx, [scopeId]);
    const earlier = copies.find(
      ({ sourceId, summary }) => sourceId === route.sourceId && summary.ownerId === userId,
    )?.summary;
    const isSame = earlier && (await isSameRoute(tx, earlier.id, route));
    if (isSame && !arranged?.changed) return;
    const summary = {
      ...route.summary,
      firstId: earlier?.firstId ?? earlier?.id,
      collection: collection ? placeIn(collection, route.sourceId) : earlier?.collection,
    };
    requireRoom([summary, ...copies.map((copy) => copy.summary).filter((one) => one !== earlier)]);
    if (!isSame) {
      if (earlier) await deleteRouteCopy(tx, earlier.id);
      await keepCopy(tx, scopeId, { ...route, summary });
    }
    tx.announce({ kind: 'scope', scopeId });
  });
}

export const unshareRoute = (
  { changes }: ServerContext,
  caller: MemberKey,
  routeId: string,
  extent: 'route' | 'collection',
): Promise<void> =>
  changes.commit(async (tx) => {
    const { scope } = await lockAsMember(tx, caller, 'group');
    const routes = (await findRouteCopies(tx, [scope.id])).map(({ summary }) => summary);
    const route = routes.find(({ id }) => id === routeId);
    if (!route) return;
    if (![scope.ownerId, route.ownerId].includes(caller.userId)) {
      throw new Refusal('forbidden', 'Only the owner or the rider who shared it can remove it.');
    }
    const whole =
      extent === 'collection' && byCollection(routes).find((all) => all.includes(route));
    for (const { id } of whole || [route]) await deleteRouteCopy(tx, id);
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
