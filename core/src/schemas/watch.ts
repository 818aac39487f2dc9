import { decode } from '@googlemaps/polyline-codec';
import { z } from 'zod';
import { swatchSchema } from './swatch';
import { idSchema, instantSchema, latSchema, lonSchema, metresSchema } from './common';
import { routeNameSchema } from './route';
import { sosReasonSchema } from './sos';
import { profileSchema } from './user';

export const WATCH_HOURS = { usual: 24, longest: 14 * 24 };
export const MAX_PLANNED_LINE_LENGTH = 60_000;

const isOnEarth = (polyline: string): boolean =>
  decode(polyline).every(([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);

/** What someone who looks for a rider needs of their route, small enough for a weak signal. */
export const plannedRouteSchema = z.object({
  name: routeNameSchema,
  color: swatchSchema,
  distanceM: metresSchema,
  polyline: z
    .string()
    .max(MAX_PLANNED_LINE_LENGTH, { abort: true })
    .regex(/^(?:(?:[_-~]{0,6}[?-^]){2})+$/, { error: 'This is not an encoded line', abort: true })
    .refine(isOnEarth, 'This line leaves the map'),
});

export const watchLinkSchema = z.object({
  token: z.string(),
  scopeId: idSchema,
  expiresAt: instantSchema,
  expiresInS: z.number(),
  routeName: z.string().nullable(),
});

/** What a watch page shows. Its ages are those at the moment that the server sent it. */
export const watchStateSchema = z.object({
  name: z.string(),
  vehicle: z.string().nullable(),
  units: profileSchema.shape.units,
  /** `over` is for a link that was mailed with an alert, once that has ended. */
  status: z.enum(['sharing', 'not-sharing', 'over']),
  /** The position last shared, or that of an open SOS if it is later. */
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  fixAgoS: z.number().nullable(),
  batteryPct: z.number().nullable(),
  /** It comes without its line to a caller who has that. */
  route: z
    .object({ ...plannedRouteSchema.shape, id: z.string(), polyline: z.string().optional() })
    .nullable(),
  sos: z
    .object({ heldAgoS: z.number(), reason: sosReasonSchema.nullable(), acknowledged: z.boolean() })
    .nullable(),
  backBy: z.object({ dueAt: instantSchema, overdue: z.boolean() }).nullable(),
});

export type PlannedRoute = z.infer<typeof plannedRouteSchema>;
export type WatchLink = z.infer<typeof watchLinkSchema>;
export type WatchState = z.infer<typeof watchStateSchema>;
