import { z } from 'zod';
import { codeField, idParams, idSchema, knownEntries } from '../schemas/common';
import { routeSchema } from '../schemas/route';
import { eventSchema, groupSchema, joinCodeSchema, membershipSchema } from '../schemas/scope';
import type { Endpoint } from './endpoint';

export const joinBody = z.object({ code: codeField(joinCodeSchema) });
export const memberParams = idParams.extend({ userId: idSchema });
export const sharedRouteParams = idParams.extend({ routeId: idSchema });

/** What groups and events have in common. To a rider who is not in it, a scope is `not_found`. */
export const scopesApi = {
  /** All of the rider's groups and events, whole. An ended event stays for four weeks. */
  mine: {
    method: 'get',
    path: '/scopes',
    response: z.object({ groups: knownEntries(groupSchema), events: knownEntries(eventSchema) }),
  },
  /** Off removes the rider's stored position. On is a `conflict` in an event that is not live. */
  setSharing: {
    method: 'put',
    path: '/scopes/:id/sharing',
    params: idParams,
    body: z.object({ sharing: z.boolean() }),
    response: membershipSchema,
  },
  /** An owner's group passes to its longest-standing member. An organizer must end it first. */
  leave: { method: 'post', path: '/scopes/:id/leave', params: idParams, response: z.null() },
  /** For the owner or organizer. It lasts for good in an event, and in a group until a new code. */
  removeMember: {
    method: 'delete',
    path: '/scopes/:id/members/:userId',
    params: memberParams,
    response: z.null(),
  },
  /** The whole of a shared route. It never changes, so it can be kept by its id. */
  route: {
    method: 'get',
    path: '/scopes/:id/routes/:routeId',
    params: sharedRouteParams,
    response: routeSchema,
  },
} satisfies Record<string, Endpoint>;
