import { z } from 'zod';
import { latLonSchema, lineSchema, metresSchema } from '../schemas/common';
import { guideSchema } from '../schemas/guide';
import { ridingProfileSchema } from '../schemas/route';
import { routeOptionsSchema } from '../schemas/routeOptions';
import type { Endpoint } from './endpoint';
import { polylineSchema } from './places';

export const MAX_ROUTED_PLACES = 200;
export const MAX_BLOCKED_SPOTS = 60;
const MAX_LOOP = { distanceM: 1_000_000, durationS: 16 * 3600 };

const legRequestSchema = routeOptionsSchema.extend({
  from: latLonSchema,
  to: latLonSchema,
  profile: ridingProfileSchema.nullish().transform((profile) => profile ?? 'offroad'),
  /** The quickest way that the profile's bike can ride, in place of the one it would enjoy. */
  quickest: z.boolean().optional(),
  /** Spots that cannot be passed. Each cuts the nearest way, which can still be ridden up to it. */
  blocked: z.array(latLonSchema).max(MAX_BLOCKED_SPOTS).optional(),
});

const loopRequestSchema = legRequestSchema
  .omit({ to: true, quickest: true, blocked: true })
  .extend({
    distanceM: z.number().min(1000).max(MAX_LOOP.distanceM).optional(),
    durationS: z.number().min(120).max(MAX_LOOP.durationS).optional(),
    /** The compass bearing on which the loops should lie from the start. */
    headingDeg: z.number().min(-360).max(360).optional(),
    /** Another seed gives other loops, where there are any. */
    seed: z.int().optional(),
  })
  .refine(
    ({ distanceM, durationS }) => (distanceM === undefined) !== (durationS === undefined),
    'Give either distanceM or durationS',
  );

const tarmacRequestSchema = legRequestSchema.pick({
  from: true,
  profile: true,
  date: true,
  blocked: true,
});
const nearestRequestSchema = tarmacRequestSchema.extend({
  places: z.array(latLonSchema).min(1).max(MAX_ROUTED_PLACES),
});
const lineBodySchema = z.object({ geometry: lineSchema });

const turnOffRequestSchema = z.object({
  /** Points of a route that are `stepM` of riding apart. */
  polyline: polylineSchema,
  stepM: z.number().nonnegative().max(400),
  /** Each with the distances along the route at which it comes near. */
  places: z
    .array(latLonSchema.extend({ passesM: z.array(metresSchema).min(1) }))
    .refine(
      (places) => places.flatMap(({ passesM }) => passesM).length <= MAX_ROUTED_PLACES,
      `Ask about at most ${MAX_ROUTED_PLACES} passes`,
    ),
});

/** Where to leave a route, the ride from there to a place, and the ride back to the route. */
const turnOffSchema = z.object({ atM: metresSchema, thereM: metresSchema, backM: metresSchema });

const legSchema = z.object({
  geometry: lineSchema,
  distanceM: metresSchema,
  durationS: z.number(),
  guide: guideSchema,
});

const loopSchema = legSchema.extend({
  /** How much of the distance is on road that the loop has already ridden, in either direction. */
  repeatedM: metresSchema,
  /** Unpaved ways, and tracks whose surface is not mapped. */
  dirtM: metresSchema,
  bendCount: z.int(),
});

export type LoopRequest = z.output<typeof loopRequestSchema>;
export type Loop = z.infer<typeof loopSchema>;
export type LegRequest = z.output<typeof legRequestSchema>;
export type TarmacRequest = z.output<typeof tarmacRequestSchema>;
export type NearestRequest = z.output<typeof nearestRequestSchema>;
export type TurnOffQuestion = z.input<typeof turnOffRequestSchema>;
export type TurnOffRequest = z.output<typeof turnOffRequestSchema>;
export type TurnOff = z.infer<typeof turnOffSchema>;
export type Leg = z.infer<typeof legSchema>;

export const routingApi = {
  leg: { method: 'post', path: '/route/leg', body: legRequestSchema, response: legSchema },
  /** Up to three different round trips, best first. There are none where no roads form a ring. */
  loops: {
    method: 'post',
    path: '/route/loops',
    body: loopRequestSchema,
    response: z.object({ loops: z.array(loopSchema) }),
  },
  /** The quickest way out to a paved road. It has no length for a rider who is on one. */
  tarmac: { method: 'post', path: '/route/tarmac', body: tarmacRequestSchema, response: legSchema },
  /** The quickest way to whichever of some places is soonest reached. */
  nearest: {
    method: 'post',
    path: '/route/nearest',
    body: nearestRequestSchema,
    response: legSchema,
  },
  /** For each place, its turn-off on each pass of the route. It has none if no road leads there. */
  turnOffs: {
    method: 'post',
    path: '/route/turn-offs',
    largeBody: true,
    body: turnOffRequestSchema,
    response: z.array(z.array(turnOffSchema)),
  },
  /**
   * The line with its missing heights filled where the region has terrain. With `densify`, points
   * are added along long segments, so that a straight leg shows the ground that it crosses.
   */
  elevation: {
    method: 'post',
    path: '/route/elevation',
    largeBody: true,
    body: lineBodySchema.extend({ densify: z.boolean().default(false) }),
    response: lineBodySchema,
  },
  /** The guide of an imported or recorded line, and a true height (or null) for each point. */
  match: {
    method: 'post',
    path: '/route/match',
    largeBody: true,
    body: lineBodySchema,
    response: z.object({
      guide: guideSchema,
      heights: z.array(z.number().nullable()),
      /** A distance and a height, where the points lie too far apart to show the way's grades. */
      between: z.array(z.tuple([metresSchema, z.number()])),
    }),
  },
  /** The ways within 5 km of a line, in base64, for `readGraph` and `Router` on the phone. */
  graph: {
    method: 'post',
    path: '/route/graph',
    largeBody: true,
    body: lineBodySchema,
    response: z.object({ graph: z.string() }),
  },
  /** The size of that graph once it is decoded. */
  graphSize: {
    method: 'post',
    path: '/route/graph/size',
    largeBody: true,
    body: lineBodySchema,
    response: z.object({ bytes: z.number() }),
  },
} satisfies Record<string, Endpoint>;
