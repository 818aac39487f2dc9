import { z } from 'zod';

export const TILE_SIZE_PX = 512;
/** Tiles use the usual XYZ grid; apps enlarge this zoom when they go closer. */
export const MAX_TILE_ZOOM = 17;

export const mapLayerSchema = z.enum(['street', 'topo', 'satellite']);

export const regionInfoSchema = z.object({
  name: z.string(),
  /** Changes whenever the pack's content does. Safe in a URL and as a folder name. */
  version: z.string().regex(/^[\w-]+$/),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  hasElevation: z.boolean(),
  hasImagery: z.boolean(),
  credits: z.object({
    map: z.string(),
    elevation: z.string().optional(),
    imagery: z.string().optional(),
  }),
});

export type MapLayer = z.infer<typeof mapLayerSchema>;
export type RegionInfo = z.infer<typeof regionInfoSchema>;
