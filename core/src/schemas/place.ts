import { z } from 'zod';
import { latLonSchema } from './common';

export const NEARBY_M = 5000;
export const MAX_NEARBY_M = 100_000;
export const POI_CORRIDOR_M = 1000;
/** A place in the corridor that is a longer ride than this from the route counts as out of reach. */
export const MAX_DETOUR_M = 15_000;

export const poiKindSchema = z.enum([
  'fuel',
  'food',
  'camp',
  'lodging',
  'water',
  'repair',
  'shop',
  'hospital',
]);

export const poiSchema = latLonSchema.extend({
  id: z.string(),
  kind: poiKindSchema,
  name: z.string().optional(),
  /** As the map has them, such as "Mo-Sa 08:00-20:00". */
  hours: z.string().optional(),
  phone: z.string().optional(),
});

/** Anything that search can find. */
export const placeSchema = poiSchema.extend({
  kind: z.enum([...poiKindSchema.options, 'city', 'town', 'village', 'hamlet', 'pass', 'peak']),
  ele: z.number().optional(),
});

export type PoiKind = z.infer<typeof poiKindSchema>;
export type Poi = z.infer<typeof poiSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceKind = Place['kind'];
