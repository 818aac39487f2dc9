import { z } from 'zod';
import { eleSchema, idSchema, instantSchema, latLonSchema, metresSchema } from './common';
import { routeNameSchema } from './route';

/** Over 55 hours of riding at a point a second. */
export const MAX_TRIP_POINTS = 200_000;

const trackPointSchema = latLonSchema.extend({
  /** Epoch milliseconds. */
  t: z.number().nonnegative().max(8e15),
  ele: eleSchema.optional(),
  speedKmh: z.number().nonnegative().optional(),
  accuracyM: z.number().nonnegative(),
  /** The first point after a pause or a long loss of GPS. The step to it adds no distance. */
  afterGap: z.boolean().optional(),
});

export const tripSchema = z.object({
  kind: z.literal('trip').default('trip'),
  id: idSchema,
  ownerId: idSchema,
  name: routeNameSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.optional(),
  state: z.enum(['recording', 'paused', 'stopped', 'saved']),
  distanceM: metresSchema,
  movingTimeS: z.number().nonnegative().max(1e10),
  maxSpeedKmh: z.number().nonnegative().max(1e6),
  updatedAt: instantSchema,
  points: z.array(trackPointSchema).max(MAX_TRIP_POINTS),
});

export type TrackPoint = z.infer<typeof trackPointSchema>;
export type Trip = z.infer<typeof tripSchema>;
