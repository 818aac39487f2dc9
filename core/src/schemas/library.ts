import { z } from 'zod';
import type { Collection } from './collection';
import { idSchema } from './common';
import type { Route } from './route';
import type { Trip } from './trip';
import type { SavedPlace } from './savedPlace';

/** About 25 kB once compressed, which a weak link carries between two dropouts. */
export const PIECE_CHARS = 100_000;
const MAX_PIECES = 400;
export const MAX_EDIT_MARKS = 200;

/** In the order that they are sent: a long trip should not keep a route waiting. */
export const ITEM_KINDS = ['place', 'collection', 'route', 'trip'] as const;
const itemKindSchema = z.enum(ITEM_KINDS);

/** One state of an item, apart from its content. */
const versionSchema = z.object({
  id: idSchema,
  kind: itemKindSchema,
  /** A random mark for each edit or deletion that led here, oldest first. */
  edits: z
    .array(z.string().regex(/^[0-9a-f]{8}$/))
    .min(1)
    .max(MAX_EDIT_MARKS),
  /** How often heights or a guide were filled in since the last edit. */
  enrichments: z.int32().nonnegative(),
  /** Names the content, which never changes under that name. A deleted item has none. */
  contentId: idSchema.nullable(),
});

/** A version as it travels. Its content follows as JSON text, cut into pieces. */
export const sentVersionSchema = versionSchema
  .extend({
    pieceCount: z.int().nonnegative().max(MAX_PIECES, 'This is too large to sync'),
  })
  .refine(({ contentId, pieceCount }) => (contentId === null) === (pieceCount === 0), {
    path: ['pieceCount'],
    error: 'Content has pieces, and a deletion has none',
  });

export type SentVersion = z.infer<typeof sentVersionSchema>;
export type ItemKind = z.infer<typeof itemKindSchema>;
export type Version = z.infer<typeof versionSchema>;
export type LibraryItem = SavedPlace | Collection | Route | Trip;
export type ItemOf<Kind extends ItemKind> = Extract<LibraryItem, { kind: Kind }>;
