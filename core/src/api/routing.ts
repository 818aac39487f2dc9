import { z } from 'zod';
import { latLonSchema, lineSchema, metresSchema } from '../schemas/common';
import { guideSchema } from '../schemas/guide';
import { ridingProfileSchema } from '../schemas/route';
import type { Endpoint } from './endpoint';

const legRequestSchema = z.object({
  from: latLonSchema,
  to: latLonSchema,
  profile: ridingProfileSchema.default('offroad'),
});

const legSchema = z.object({
  geometry: lineSchema,
  distanceM: metresSchema,
  durationS: z.number(),
  guide: guideSchema,
});

export type LegRequest = z.output<typeof legRequestSchema>;
export type Leg = z.infer<typeof legSchema>;

export const routingApi = {
  leg: { method: 'post', path: '/route/leg', body: legRequestSchema, response: legSchema },
  /**
   * The line with its missing heights filled where the region has terrain. With `densify`, points
   * are added along long segments, so that a straight leg shows the ground that it crosses.
   */
  elevation: {
    method: 'post',
    path: '/route/elevation',
    largeBody: true,
    body: z.object({ geometry: lineSchema, densify: z.boolean().default(false) }),
    response: z.object({ geometry: lineSchema }),
  },
  /** The guide of an imported or recorded line, and a true height (or null) for each point. */
  match: {
    method: 'post',
    path: '/route/match',
    largeBody: true,
    body: z.object({ geometry: lineSchema }),
    response: z.object({ guide: guideSchema, heights: z.array(z.number().nullable()) }),
  },
} satisfies Record<string, Endpoint>;
