import { z } from 'zod';
import { mapLayerSchema } from '../schemas/region';

const DEEPEST_ZOOM = 22;

const indexSchema = z
  .string()
  .regex(/^\d{1,8}$/, 'Expected a whole number.')
  .transform(Number);

/** The path of `GET /tiles/:layer/:z/:x/:y`, which answers with an image instead of an envelope. */
export const tilePathSchema = z
  .object({ layer: mapLayerSchema, z: indexSchema, x: indexSchema, y: indexSchema })
  .refine(
    (tile) => tile.z <= DEEPEST_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z,
    `There is no such tile: z runs to ${DEEPEST_ZOOM}, and x and y stay below 2 to the power of z.`,
  );
