import { z } from 'zod';
import { idParams, idSchema } from '../schemas/common';
import { PIECE_CHARS, sentVersionSchema } from '../schemas/library';
import type { Endpoint } from './endpoint';

const pieceSchema = z.object({
  index: z.int().nonnegative(),
  text: z
    .string()
    .max(PIECE_CHARS, { abort: true })
    .regex(/^[ -~]+$/, 'Escape everything but printable ASCII'),
});

export const libraryApi = {
  /** The newest version of each item that changed after the cursor, in the order of change. */
  changes: {
    method: 'get',
    path: '/library/changes',
    query: z.object({ after: z.coerce.number<number>().int().nonnegative().default(0) }),
    response: z.object({
      versions: z.array(sentVersionSchema),
      cursor: z.int(),
      more: z.boolean(),
      /** `checksumOf` all the rider's versions, by which a phone sees that some were lost. */
      checksum: z.int(),
    }),
  },
  /** Answers with the piece that it needs next, or with the version that it holds in the end. */
  offer: {
    method: 'post',
    path: '/library/versions',
    body: z.object({ version: sentVersionSchema, piece: pieceSchema.optional() }),
    response: z.union([z.object({ held: sentVersionSchema }), z.object({ nextPiece: z.int() })]),
  },
  piece: {
    method: 'get',
    path: '/library/:id/:contentId/:index',
    params: idParams.extend({
      contentId: idSchema,
      index: z.coerce.number<number>().pipe(z.int32().nonnegative()),
    }),
    response: pieceSchema.pick({ text: true }),
  },
} satisfies Record<string, Endpoint>;

export type Piece = z.infer<typeof pieceSchema>;
