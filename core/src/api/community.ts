import { z } from 'zod';
import { idParams, idSchema, knownEntries, latLonSchema } from '../schemas/common';
import type { Endpoint } from './endpoint';

const communityRiderSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  vehicle: z.string().nullable(),
});

const nearbyRiderSchema = communityRiderSchema.extend({
  /** Between the two riders' grid cells, rounded up to 5, 10, 15, 20 or 25 km. */
  roughDistanceM: z.number(),
  /** Rounded down to five minutes. */
  lastSeenAgoS: z.number(),
  /** The month in which they joined Dustline, such as 2027-01. */
  memberSince: z.string(),
});

export type CommunityRider = z.infer<typeof communityRiderSchema>;
export type NearbyRider = z.infer<typeof nearbyRiderSchema>;

export const communityApi = {
  /**
   * The nearest 100 opted-in riders seen within 25 km in the last 48 hours. A caller who has opted
   * in is seen there too. It is a POST to keep the position out of proxies' logs.
   */
  nearby: {
    method: 'post',
    path: '/community/nearby',
    body: latLonSchema,
    response: knownEntries(nearbyRiderSchema),
  },
  /** Each as the caller last saw them. */
  blocked: {
    method: 'get',
    path: '/community/blocks',
    response: knownEntries(communityRiderSchema),
  },
  /** Hides two riders from each other in the community. Groups, events and SOS are untouched. */
  block: { method: 'put', path: '/community/blocks/:id', params: idParams, response: z.null() },
  unblock: {
    method: 'delete',
    path: '/community/blocks/:id',
    params: idParams,
    response: z.null(),
  },
} satisfies Record<string, Endpoint>;
