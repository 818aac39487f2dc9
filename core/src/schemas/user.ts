import { z } from 'zod';
import { swatchSchema } from './swatch';
import { idSchema, instantSchema, textSchema } from './common';

export const GRADE_THRESHOLD_PCT = { min: 8, max: 25 };
export const TANK_RANGE_KM = { min: 30, max: 1500 };

/** What riders may change about themselves. */
export const profileSchema = z.object({
  displayName: textSchema(2, 30),
  vehicle: textSchema(0, 60).nullable(),
  units: z.enum(['km', 'mi']),
  defaultColor: swatchSchema,
  communityVisible: z.boolean(),
  safetyAccepted: z.boolean(),
  warnSteep: z.boolean(),
  warnOncoming: z.boolean(),
  warnOffRoute: z.boolean(),
  gradeThresholdPct: z.int().min(GRADE_THRESHOLD_PCT.min).max(GRADE_THRESHOLD_PCT.max),
  voice: z.enum(['all', 'alerts', 'off']),
  tankRangeKm: z.number().min(TANK_RANGE_KM.min).max(TANK_RANGE_KM.max).nullable(),
});

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.string(),
  /** Empty until Profile Setup is done. */
  displayName: z.string(),
  createdAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type User = z.infer<typeof userSchema>;
export type Units = Profile['units'];
