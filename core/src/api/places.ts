import { z } from 'zod';
import { decodeLine } from '../geo/polyline';
import { knownEntries, latSchema, lonSchema, textSchema } from '../schemas/common';
import { overnightSchema } from '../schemas/overnight';
import {
  POI_CORRIDOR_M,
  MAX_NEARBY_M,
  NEARBY_M,
  placeSchema,
  poiKindSchema,
  poiSchema,
} from '../schemas/place';
import type { Endpoint } from './endpoint';

export const SEARCH_LENGTH = { min: 2, max: 100 };

/** A query's values arrive as text. Plain coercion would read an empty one as zero. */
const fromText = (schema: z.ZodNumber): z.ZodType<number, number | string> =>
  z
    .union([z.number(), z.string().trim().min(1, 'Give a number')], 'Give a number')
    .transform((value) => Number(value))
    .pipe(schema);

export const polylineSchema = z
  .string()
  .max(16_000, { abort: true })
  .regex(/^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/, 'Not a polyline encoded at precision 5')
  .transform(decodeLine)
  // A schema for each point would hold the server's thread for milliseconds.
  .refine(
    (line) => line.every(([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    'Has a latitude or longitude out of range',
  );

export const placeApi = {
  /** Nearest first. */
  nearby: {
    method: 'get',
    path: '/poi',
    query: z.object({
      kind: poiKindSchema,
      lat: fromText(latSchema),
      lon: fromText(lonSchema),
      radius: fromText(z.number().positive().max(MAX_NEARBY_M)).default(NEARBY_M),
    }),
    response: knownEntries(poiSchema),
  },
  /** In the order in which the line reaches them. */
  corridor: {
    method: 'get',
    path: '/poi/corridor',
    query: z.object({
      kind: poiKindSchema,
      polyline: polylineSchema,
      radius: fromText(z.number().positive().max(NEARBY_M)).default(POI_CORRIDOR_M),
    }),
    response: knownEntries(poiSchema),
  },
  /** The camps, lodging, towns and villages within 5 km of a line, in its order. */
  overnights: {
    method: 'get',
    path: '/overnights',
    query: z.object({ polyline: polylineSchema }),
    response: knownEntries(overnightSchema),
  },
  /** Best match first. Of equal matches, the nearest to `lat` and `lon` leads. */
  search: {
    method: 'get',
    path: '/search',
    query: z.object({
      q: textSchema(SEARCH_LENGTH.min, SEARCH_LENGTH.max),
      lat: fromText(latSchema).optional(),
      lon: fromText(lonSchema).optional(),
    }),
    response: knownEntries(placeSchema),
  },
} satisfies Record<string, Endpoint>;
