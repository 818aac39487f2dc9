import { z } from 'zod';
import { sharedCollectionSchema } from './collection';
import { idSchema, instantSchema, knownEntries, latSchema, lonSchema, textSchema } from './common';
import { routeFields } from './route';

export const JOIN_CODE_LENGTH = 6;

/** A code as it is typed or pasted: in any case, with spaces or dashes. */
export const joinCodeSchema = z
  .string('Enter the 6-character code')
  .max(64, { error: 'Enter the 6-character code', abort: true })
  .overwrite((text) => text.normalize('NFKC').replace(/[\s.\-\u200B-\u2015\u202A-\u202E]/g, ''))
  .toUpperCase()
  .regex(/^[A-Z0-9]{6}$/, 'Enter the 6-character code');

export const scopeNameSchema = textSchema(1, 60);

export const MAX_EVENT_RIDERS = 2000;

/** A rider who has checked in has `started`. One who has `retired` is safe, and rides no further. */
export const riderStatusSchema = z.enum(['started', 'finished', 'retired']);

/** A rider's part in one day of an event. */
export const dayEntrySchema = z.object({
  dayId: idSchema,
  /** Without one that the day has, they ride its first. */
  optionId: idSchema.nullable(),
  status: riderStatusSchema.nullable(),
  statusAt: instantSchema.nullable(),
  /** Someone other than the rider set the status. */
  byCrew: z.boolean(),
});

export const membershipSchema = z.object({
  userId: idSchema,
  scopeType: z.enum(['group', 'event']),
  scopeId: idSchema,
  /** In a group everyone is a member, the owner too. An unknown role has no rights. */
  role: z.enum(['member', 'organizer', 'sweeper']).catch('member'),
  joinedAt: instantSchema,
  displayName: z.string(),
  vehicle: z.string().nullable(),
  /** The rider's own switch. It is never on in an event that is not live. */
  sharing: z.boolean(),
  /** For an event's present and later days, where there is anything to tell. */
  entries: knownEntries(dayEntrySchema).nullish(),
});

/** A scope's own copy of a route, without its line. A changed route is a new copy with a new id. */
export const sharedRouteSchema = routeFields
  .pick({ id: true, ownerId: true, name: true, color: true, distanceM: true, ascentM: true })
  .extend({
    thumbnail: z.string(),
    sharedAt: instantSchema,
    /** Of a group's route that was shared again: the id of its first copy. */
    firstId: idSchema.optional(),
    collection: sharedCollectionSchema.optional(),
  });

const scopeFields = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  createdAt: instantSchema,
  /** Longest-standing first. */
  members: knownEntries(membershipSchema),
});

export const groupSchema = scopeFields.extend({
  type: z.literal('group'),
  ownerId: idSchema,
  /** Newest first. */
  routes: knownEntries(sharedRouteSchema),
});

/** In the order that an event passes through them. Between two days it is `scheduled` again. */
export const eventStateSchema = z.enum(['draft', 'scheduled', 'live', 'ended']);

/** A rider who joined an event while it was live, and so saw its positions, and has left. */
const visitorSchema = membershipSchema.pick({ scopeId: true, joinedAt: true }).extend({
  /** Both are null once they have deleted their account. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
});

const eventDaySchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  meetName: z.string(),
  meetLat: latSchema,
  meetLon: lonSchema,
  /** The routes on offer. Each is null once the organizer has deleted their account. */
  options: z.array(
    z.object({ id: idSchema, name: z.string(), route: sharedRouteSchema.nullable() }),
  ),
});

export const announcementSchema = z.object({
  id: idSchema,
  scopeId: idSchema,
  /** Higher for each later one. */
  serial: z.int32(),
  senderId: idSchema,
  senderName: z.string(),
  text: z.string(),
  sentAt: instantSchema,
});

export const eventSchema = scopeFields.extend({
  type: z.literal('event'),
  /** Null, and `members`, `visitors` and `announcements` are empty, for a rider who has not joined. */
  code: z.string().nullable(),
  /** These four are null once the organizer has deleted their account. */
  organizerId: idSchema.nullable(),
  organizerName: z.string().nullable(),
  routeId: idSchema.nullable(),
  route: sharedRouteSchema.nullable(),
  startAt: instantSchema,
  meetLat: latSchema,
  meetLon: lonSchema,
  days: z.array(eventDaySchema),
  /** The day being ridden, or else the next. The fields above repeat its start and first option. */
  dayIndex: z.int(),
  description: z.string(),
  maxRiders: z.int().nullable(),
  /** The latest 100, oldest first. */
  announcements: knownEntries(announcementSchema),
  state: eventStateSchema,
  endReason: z.enum(['finished', 'cancelled', 'organizer-left']).nullable().catch(null),
  /** An unlisted event is found only by its code. */
  listed: z.boolean(),
  /** Nobody can join, even with the code. */
  entriesClosed: z.boolean(),
  riderCount: z.int(),
  /** The latest 100, latest first. An event that a phone stored may lack the list. */
  visitors: knownEntries(visitorSchema).optional(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type Visitor = z.infer<typeof visitorSchema>;
export type Role = Membership['role'];
export type SharedRoute = z.infer<typeof sharedRouteSchema>;
export type Group = z.infer<typeof groupSchema>;
export type RideEvent = z.infer<typeof eventSchema>;
export type EventDay = z.infer<typeof eventDaySchema>;
export type RouteOption = EventDay['options'][number];
export type DayEntry = z.infer<typeof dayEntrySchema>;
export type RiderStatus = z.infer<typeof riderStatusSchema>;
export type Announcement = z.infer<typeof announcementSchema>;
export type EventState = RideEvent['state'];
/** Riders who see each other: a group or an event. */
export type Scope = Group | RideEvent;
