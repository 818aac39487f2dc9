import { z } from 'zod';
import { MAX_SHARED_COLLECTION_ROUTES, sharedCollectionSchema } from '../schemas/collection';
import { idParams, idSchema } from '../schemas/common';
import { routeSchema } from '../schemas/route';
import { groupSchema, scopeNameSchema } from '../schemas/scope';
import type { Endpoint } from './endpoint';
import { joinBody, sharedRouteParams } from './scopes';

const named = z.object({ name: scopeNameSchema });

/** With all of its routes in order. The group's copies of those that have left it are removed. */
const collectionShareSchema = sharedCollectionSchema
  .omit({ position: true })
  .extend({ routeIds: z.array(idSchema).max(MAX_SHARED_COLLECTION_ROUTES) });

export type CollectionShare = z.infer<typeof collectionShareSchema>;

export const groupsApi = {
  /** Creating and joining switch the rider's sharing on. Joining again, or creating again with one `id`, is safe. */
  create: {
    method: 'post',
    path: '/groups',
    body: named.extend({ id: idSchema.optional() }),
    response: groupSchema,
  },
  join: {
    method: 'post',
    path: '/groups/join',
    body: joinBody,
    response: groupSchema,
  },
  /** These three are the owner's. */
  rename: {
    method: 'patch',
    path: '/groups/:id',
    params: idParams,
    body: named,
    response: groupSchema,
  },
  replaceCode: {
    method: 'post',
    path: '/groups/:id/code',
    params: idParams,
    response: groupSchema,
  },
  delete: { method: 'delete', path: '/groups/:id', params: idParams, response: z.null() },
  /** For any member. Sharing a route again replaces its earlier copy. */
  shareRoute: {
    method: 'post',
    path: '/groups/:id/routes',
    largeBody: true,
    params: idParams,
    body: z
      .object({ route: routeSchema, collection: collectionShareSchema.optional() })
      .refine(({ route, collection }) => collection?.routeIds.includes(route.id) ?? true, {
        path: ['collection'],
        error: 'The route is not in this collection',
      }),
    response: groupSchema,
  },
  /** For the rider who shared it, and the owner. */
  unshareRoute: {
    method: 'delete',
    path: '/groups/:id/routes/:routeId',
    params: sharedRouteParams,
    response: groupSchema,
  },
  /** The same, for the whole collection that a route came in. */
  unshareCollection: {
    method: 'delete',
    path: '/groups/:id/routes/:routeId/collection',
    params: sharedRouteParams,
    response: groupSchema,
  },
} satisfies Record<string, Endpoint>;
