import { z } from 'zod';
import { latLonSchema } from '../schemas/common';
import type { Endpoint } from './endpoint';

/** One value for riding the way forwards, and one for riding it back. */
const eachWay = z.tuple([z.number(), z.number()]);

const mappedWaySchema = z.object({
  polyline: z.string(),
  /** Its place in `WAY_CLASSES`. */
  rank: z.number(),
  flags: z.number(),
  /** The junctions that it leads to. */
  heads: eachWay,
  /** The compass bearings on which it sets out. */
  bearings: eachWay,
});

export type MappedWay = z.infer<typeof mappedWaySchema>;

export const roadMapApi = {
  /** The ways within 2 km of a point. A POST keeps it out of proxies' logs. */
  near: {
    method: 'post',
    path: '/roads/near',
    body: latLonSchema,
    response: z.array(mappedWaySchema),
  },
} satisfies Record<string, Endpoint>;
