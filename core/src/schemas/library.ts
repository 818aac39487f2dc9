import { z } from 'zod';
import { idSchema } from './common';
import { routeSchema, type Route } from './route';
import { tripSchema, type Trip } from './trip';

/** About 25 kB once compressed, which a weak link carries between two dropouts. */
export const PIECE_CHARS = 100_000;
export const MAX_PIECES = 400;
export const REMEMBERED_EDITS = 200;

export const itemKindSchema = z.enum(['route', 'trip']);
export const ITEM_SCHEMAS = { route: routeSchema, trip: tripSchema };

/** One state of a route or trip, apart from its content. */
export const versionSchema = z.object({
  id: idSchema,
  kind: itemKindSchema,
  /** A random mark for each edit or deletion that led here, oldest first. */
  edits: z
    .array(z.string().regex(/^[0-9a-f]{8}$/))
    .min(1)
    .max(REMEMBERED_EDITS),
  /** How often heights or a guide were filled in since the last edit. */
  enrichments: z.int32().nonnegative(),
  /** Names the content, which never changes under that name. A deleted item has none. */
  contentId: idSchema.nullable(),
});

export type ItemKind = z.infer<typeof itemKindSchema>;
export type Version = z.infer<typeof versionSchema>;
export type LibraryItem = Route | Trip;
