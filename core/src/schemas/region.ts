import { z } from 'zod';

export const TILE_SIZE_PX = 512;
/** Tiles use the usual XYZ grid; apps enlarge this zoom when they go closer. */
export const MAX_TILE_ZOOM = 17;

export const mapLayerSchema = z.enum(['street', 'topo', 'satellite']);

/** A coarse grid of where a region has data. Read it with `covers`. */
const coverageSchema = z.object({
  south: z.number(),
  west: z.number(),
  cellDeg: z.number().positive(),
  /** From south to north, the columns at which the covered cells begin and end in turn. */
  rows: z.array(z.array(z.number())),
});

export const regionInfoSchema = z.object({
  name: z.string(),
  /** Changes whenever the pack's content does. Safe in a URL and as a folder name. */
  version: z.string().regex(/^[\w-]+$/),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  coverage: coverageSchema,
  hasElevation: z.boolean(),
  hasImagery: z.boolean(),
  credits: z.object({
    map: z.string(),
    elevation: z.string().optional(),
    imagery: z.string().optional(),
  }),
});

export type MapLayer = z.infer<typeof mapLayerSchema>;
export type Coverage = z.infer<typeof coverageSchema>;
export type RegionInfo = z.infer<typeof regionInfoSchema>;
