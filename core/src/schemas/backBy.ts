import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../time';
import { idSchema, instantSchema, latLonSchema } from './common';
import { plannedRouteSchema } from './watch';

export const LONGEST_BACK_BY_DAYS = 14;
const FURTHEST_S = (LONGEST_BACK_BY_DAYS * DAY_MS) / SECOND_MS;

/** Minutes east of UTC where the rider is, so that a mail can give their time of day. */
export const utcOffsetSchema = z.int().min(-720).max(840).optional().catch(undefined);

export const backByRequestSchema = z.object({
  /** Counts the rider's changes, so that a request which was held up cannot undo a later one. */
  revision: z.int32().positive().default(1),
  /** Not a time of day, since the phone's clock may be wrong. Negative once it has passed. */
  dueInS: z.number().transform((s) => Math.min(Math.max(s, -FURTHEST_S), FURTHEST_S)),
  /** The group or event to tell. */
  scopeId: idSchema.nullish(),
  /** Left out, it stays as it is. */
  route: plannedRouteSchema.nullish(),
  utcOffsetMin: utcOffsetSchema,
});

/** The time by which a rider has said that they will check in. */
export const backBySchema = z.object({
  id: idSchema,
  revision: z.int(),
  dueInS: z.number(),
  scopeId: idSchema.nullable(),
  routeName: z.string().nullable(),
  /** It has passed, and the server has raised the alarm. */
  overdue: z.boolean(),
});

/** A rider of one's group or event whose time has passed. */
export const overdueRiderSchema = z.object({
  userId: idSchema,
  /** With the rider, this tells one alarm from the next. */
  overdueAt: instantSchema,
  name: z.string(),
  scopeId: idSchema,
  dueAgoS: z.number(),
  /** They have since checked in or set a later time, and the rest is null. */
  turnedUp: z.boolean(),
  position: latLonSchema
    .extend({ fixAgoS: z.number(), batteryPct: z.number().nullable() })
    .nullable(),
  route: plannedRouteSchema.nullable(),
});

export type BackByRequest = z.output<typeof backByRequestSchema>;
export type BackBy = z.infer<typeof backBySchema>;
export type OverdueRider = z.infer<typeof overdueRiderSchema>;
