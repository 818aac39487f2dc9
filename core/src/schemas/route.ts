import { z } from 'zod';
import { swatchSchema } from './swatch';
import {
  eleSchema,
  idSchema,
  instantSchema,
  latLonSchema,
  latSchema,
  lineSchema,
  lonSchema,
  MAX_LINE_POINTS,
  metresSchema,
  textSchema,
} from './common';
import { guideSchema } from './guide';
import { routeOptionsSchema } from './routeOptions';

export const MAX_NAME_LENGTH = 60;
export const MAX_WAYPOINTS = 5000;
export const MAX_LANDMARKS = 5000;

export const routeNameSchema = textSchema(1, MAX_NAME_LENGTH);
export const legModeSchema = z.enum(['manual', 'smart', 'straight']);
export const ridingProfileSchema = z.enum(['road', 'offroad', 'hard', 'trail']);

/** A waypoint describes the leg that arrives at it; the first one's leg fields are unused. */
export const waypointSchema = latLonSchema.extend({
  name: textSchema(1, 120).optional(),
  legMode: legModeSchema,
  /** The geometry point at which this waypoint's leg ends. */
  index: z.int().nonnegative(),
  /** Overrides the route's profile for a Smart leg. */
  profile: ridingProfileSchema.optional(),
  /** The hand-placed bends of a Manual leg. */
  bends: z.array(latLonSchema).max(1000).optional(),
  /** An imported or recorded Manual leg: its line is kept as it is and has no bend handles. */
  exact: z.boolean().optional(),
  /** A straight line that nobody chose, drawn dashed: a failed Smart leg or a gap in a file. */
  dashed: z.enum(['failed', 'gap']).optional(),
  /** The leg failed because the map has no way for it, so asking again cannot help. */
  noWay: z.boolean().optional(),
  /** The leg's first segment is a straight link from where the last leg ended, drawn dashed. */
  linked: z.boolean().optional(),
});

/** A marked place that came with a route, such as a camp or a hazard. */
export const landmarkSchema = latLonSchema.extend({
  name: textSchema(1, 120).optional(),
  symbol: textSchema(1, 60).optional(),
  /** The file's own class for it, which some apps give in place of a symbol. */
  type: textSchema(1, 60).optional(),
  note: textSchema(1, 500).optional(),
});

/** The heights that a line was imported or recorded with. They go by place, so edits keep them. */
const ownHeightsSchema = z.object({
  /** An encoded polyline, with a place for each height. */
  places: z.string().max(12 * MAX_LINE_POINTS),
  heights: z.array(eleSchema.nullable()).max(MAX_LINE_POINTS),
  /** The points that were put along the line to carry a road's heights. */
  added: z
    .array(z.tuple([latSchema, lonSchema]))
    .max(MAX_LINE_POINTS)
    .optional(),
  /** The map has had its say in the route's heights. */
  matched: z.boolean(),
});

export const routeFields = z.object({
  kind: z.literal('route').default('route'),
  id: idSchema,
  ownerId: idSchema,
  name: routeNameSchema,
  color: swatchSchema,
  profile: ridingProfileSchema,
  /** For all of its Smart legs. */
  options: routeOptionsSchema.optional(),
  waypoints: z.array(waypointSchema).min(2).max(MAX_WAYPOINTS),
  /** Its heights are the corrected ones, from which every figure and warning comes. */
  geometry: lineSchema,
  ownHeights: ownHeightsSchema.optional(),
  landmarks: z.array(landmarkSchema).max(MAX_LANDMARKS),
  /** Absent until the line has been routed or matched to the map. */
  guide: guideSchema.optional(),
  distanceM: metresSchema,
  ascentM: metresSchema,
  maxGradePct: z.number().nonnegative().max(1e6),
  hasElevation: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const routeSchema = routeFields.refine(
  ({ waypoints, geometry }) =>
    waypoints[0]?.index === 0 &&
    waypoints.at(-1)?.index === geometry.length - 1 &&
    waypoints.every((waypoint, i) => i === 0 || waypoint.index >= waypoints[i - 1].index),
  { path: ['waypoints'], error: 'Waypoints must run in order from the first point to the last' },
);

export type LegMode = z.infer<typeof legModeSchema>;
export type RidingProfile = z.infer<typeof ridingProfileSchema>;
export type Waypoint = z.infer<typeof waypointSchema>;
export type Landmark = z.infer<typeof landmarkSchema>;
export type OwnHeights = z.infer<typeof ownHeightsSchema>;
export type Route = z.infer<typeof routeSchema>;
