import { z } from 'zod';
import { idParams, idSchema, instantSchema, latSchema, lonSchema } from '../schemas/common';
import { routeSchema } from '../schemas/route';
import { eventSchema, eventStateSchema, scopeNameSchema } from '../schemas/scope';
import type { Endpoint } from './endpoint';
import { joinBody, memberParams } from './scopes';

export const EVENTS_PAGE_SIZE = 50;

const startSchema = instantSchema.regex(/^2\d{3}/, 'Check the year');

const eventPlanSchema = z.object({
  /** Chosen by the phone, so that a repeat makes no second draft. */
  id: idSchema.optional(),
  name: scopeNameSchema,
  /** The event keeps its own copy. */
  route: routeSchema,
  startAt: startSchema,
  meetLat: latSchema,
  meetLon: lonSchema,
  listed: z.boolean(),
});

export type EventPlan = z.output<typeof eventPlanSchema>;

export const eventsApi = {
  /** Listed events that are live or still to come, soonest first. Name the last for the next page. */
  upcoming: {
    method: 'get',
    path: '/events',
    query: z.object({ afterStartAt: startSchema.optional(), afterId: idSchema.optional() }),
    response: z.array(eventSchema),
  },
  /** Anyone may read a listed event that is scheduled or live, and its route. */
  read: { method: 'get', path: '/events/:id', params: idParams, response: eventSchema },
  /** Joining a live event switches sharing on. Going live switches on nobody's. */
  join: { method: 'post', path: '/events/:id/join', params: idParams, response: eventSchema },
  joinByCode: {
    method: 'post',
    path: '/events/join',
    body: joinBody,
    response: eventSchema,
  },
  /** Makes a draft, with the caller as its organizer. The calls below are the organizer's. */
  create: {
    method: 'post',
    path: '/events',
    largeBody: true,
    body: eventPlanSchema,
    response: eventSchema,
  },
  /** Send `route` only when it has changed: riders are told of each new copy. */
  edit: {
    method: 'patch',
    path: '/events/:id',
    largeBody: true,
    params: idParams,
    body: eventPlanSchema.omit({ id: true }).partial(),
    response: eventSchema,
  },
  /** One step forward. Repeating the present state succeeds. */
  setState: {
    method: 'put',
    path: '/events/:id/state',
    params: idParams,
    body: z.object({ state: eventStateSchema }),
    response: eventSchema,
  },
  setRole: {
    method: 'put',
    path: '/events/:id/members/:userId/role',
    params: memberParams,
    body: z.object({ role: z.enum(['member', 'sweeper']) }),
    response: eventSchema,
  },
  /** The old code stops working. Riders who were removed stay out. */
  replaceCode: {
    method: 'post',
    path: '/events/:id/code',
    params: idParams,
    response: eventSchema,
  },
  setEntries: {
    method: 'put',
    path: '/events/:id/entries',
    params: idParams,
    body: z.object({ closed: z.boolean() }),
    response: eventSchema,
  },
  /** Deletes a draft, and ends any other event as cancelled. */
  cancel: { method: 'delete', path: '/events/:id', params: idParams, response: z.null() },
} satisfies Record<string, Endpoint>;
