import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantSchema,
  latSchema,
  lonSchema,
  textSchema,
  tidyText,
} from '../schemas/common';
import { routeSchema } from '../schemas/route';
import { eventSchema, eventStateSchema, MAX_EVENT_RIDERS, scopeNameSchema } from '../schemas/scope';
import type { Endpoint } from './endpoint';
import { joinBody, memberParams } from './scopes';

export const EVENTS_PAGE_SIZE = 50;
export const MAX_DAYS = 21;
export const MAX_OPTIONS = 4;

const startSchema = instantSchema.regex(/^2\d{3}/, 'Check the year');

const MAX_DESCRIPTION = 2000;

export const eventDetailsSchema = z.object({
  name: scopeNameSchema,
  listed: z.boolean(),
  description: z
    .string()
    .max(MAX_DESCRIPTION, { error: `Use at most ${MAX_DESCRIPTION} characters`, abort: true })
    .overwrite((text) =>
      text
        .split('\n')
        .map(tidyText)
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim(),
    )
    .optional(),
  /** The crew count among them. */
  maxRiders: z
    .int('Enter a whole number')
    .min(2, 'Allow at least 2 riders')
    .max(MAX_EVENT_RIDERS, `An event holds at most ${MAX_EVENT_RIDERS} riders`)
    .nullish(),
});

const optionPlanSchema = z.object({
  /** Riders' choices follow it through a change of name or route. */
  id: idSchema,
  name: scopeNameSchema,
  /** The event keeps its own copy. Leave it out to keep the copy that the option has. */
  route: routeSchema.optional(),
});

export const dayStartSchema = z.object({
  startAt: startSchema,
  meetName: textSchema(0, 80).optional(),
  meetLat: latSchema,
  meetLon: lonSchema,
});

const dayPlanSchema = dayStartSchema.extend({
  id: idSchema,
  options: z.array(optionPlanSchema).min(1).max(MAX_OPTIONS),
});

/** It gives either all the `days`, or the start and `route` of the present one. */
const eventPlanSchema = eventDetailsSchema.extend({
  /** Chosen by the phone, so that a repeat makes no second draft. */
  id: idSchema.optional(),
  ...dayStartSchema.partial().shape,
  route: routeSchema.optional(),
  days: z.array(dayPlanSchema).min(1).max(MAX_DAYS).optional(),
});

export type EventPlan = z.output<typeof eventPlanSchema>;
export type DayPlan = z.output<typeof dayPlanSchema>;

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
  /** Send a route only when it has changed: riders are told of each copy. Past days stay as they are. */
  edit: {
    method: 'patch',
    path: '/events/:id',
    largeBody: true,
    params: idParams,
    body: eventPlanSchema.omit({ id: true }).partial(),
    response: eventSchema,
  },
  /** One step forward, or between two days to `ended`. Repeating the present state succeeds. */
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
