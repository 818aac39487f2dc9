import { z } from 'zod';
import { BLOCK_SIDE, blockOf, CELLS_ACROSS } from '../map/cells';
import { knownEntries } from '../schemas/common';
import { placeSchema } from '../schemas/place';
import type { Endpoint } from './endpoint';
import { tilePathSchema } from './tiles';

export const MAX_BUNDLE_TILES = 64;
export const MAX_HELD_DIGESTS = 16;

const digestSchema = z.string().max(40);

const tileKeySchema = z
  .string()
  .max(40)
  .regex(/^\w+(\/\d+){3}$/, 'Expected layer/z/x/y.')
  .transform((key): unknown => {
    const [layer, z, x, y] = key.split('/');
    return { layer, z, x, y };
  })
  .pipe(tilePathSchema);

const cellsSchema = z
  .array(
    z
      .int()
      .min(0)
      .max(CELLS_ACROSS ** 2 - 1),
  )
  .min(1)
  .max(BLOCK_SIDE ** 2);

const blockSchema = z.object({
  cells: cellsSchema.refine(
    (cells) => cells.every((cell) => blockOf(cell) === blockOf(cells[0])),
    'The cells must lie in one block.',
  ),
});

export const packApi = {
  /** A file for each tile, which is empty if the tile still has the digest that came with it. */
  tiles: {
    method: 'post',
    path: '/pack/tiles',
    bundled: true,
    body: z.object({
      version: z.string().max(100),
      tiles: z
        .array(z.object({ key: tileKeySchema, digest: digestSchema.optional() }))
        .max(MAX_BUNDLE_TILES),
    }),
    response: z.array(z.custom<Uint8Array>()),
  },
  /** The digest of some cells' roads and heights and then, unless it is one of `held`, those two. */
  roads: {
    method: 'post',
    path: '/pack/roads',
    bundled: true,
    body: blockSchema.extend({ held: z.array(digestSchema).max(MAX_HELD_DIGESTS).default([]) }),
    response: z.array(z.custom<Uint8Array>()),
  },
  /** The places in some cells, with the words by which search finds them. */
  places: {
    method: 'post',
    path: '/pack/places',
    body: blockSchema,
    response: knownEntries(placeSchema.extend({ words: z.array(z.string()) })),
  },
  /** Weighs samples of a pack: each tile, and roughly the roads and heights of all the cells. */
  size: {
    method: 'post',
    path: '/pack/size',
    body: z.object({ tiles: z.array(tileKeySchema).max(MAX_BUNDLE_TILES), cells: cellsSchema }),
    response: z.object({ tileBytes: z.array(z.number()), cellBytes: z.number() }),
  },
} satisfies Record<string, Endpoint>;
