import { z } from 'zod';
import { latLonSchema } from './common';

/** How far from the line a day may end. */
export const OVERNIGHT_M = 3000;

/** Somewhere to spend the night. */
export const overnightSchema = latLonSchema.extend({
  kind: z.enum(['camp', 'lodging', 'city', 'town', 'village']),
  name: z.string().optional(),
});

export type Overnight = z.infer<typeof overnightSchema>;
