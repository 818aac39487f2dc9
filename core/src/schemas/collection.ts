import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { routeFields, routeNameSchema } from './route';

export const MAX_COLLECTION_ROUTES = 2000;
/** In all of a group's collections together. */
export const MAX_SHARED_COLLECTION_ROUTES = 200;

/** A track of the file, and the route that was made of it. */
const fileTrackSchema = z.object({
  name: routeNameSchema,
  routeId: idSchema,
  /** The route's fields as the file had them, which tell later what the rider has changed. */
  digests: z.record(z.string().max(20), z.string().max(20)),
});

/** Routes that are kept together: a file's tracks, the days of a ride, or the rider's own choice. */
export const collectionSchema = routeFields
  .pick({ id: true, ownerId: true, name: true, landmarks: true, createdAt: true, updatedAt: true })
  .extend({
    kind: z.literal('collection'),
    /** In riding order. A deleted route keeps its place, for Undo. */
    routeIds: z.array(idSchema).max(MAX_COLLECTION_ROUTES),
    /** How often a route has been moved in or out, by which two phones agree on where it is. */
    moves: z.record(idSchema, z.int32().positive()).optional(),
    /** Its routes are the days of one ride. */
    days: z.boolean().optional(),
    /** The file that was last imported into it. */
    edition: z
      .object({
        name: routeNameSchema,
        importedAt: instantSchema,
        tracks: z.array(fileTrackSchema).max(MAX_COLLECTION_ROUTES),
      })
      .optional(),
  });

/** What a route that is shared with a group says of the collection that it came in. */
export const sharedCollectionSchema = collectionSchema
  .pick({ id: true, name: true, days: true })
  .extend({ position: z.int().nonnegative() });

export type FileTrack = z.infer<typeof fileTrackSchema>;
export type Collection = z.infer<typeof collectionSchema>;
