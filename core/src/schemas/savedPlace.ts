import { z } from 'zod';
import { landmarkSchema, routeFields } from './route';

/** One of a rider's own places. Its symbol tells what kind of place it is. */
export const savedPlaceSchema = landmarkSchema.extend({
  ...routeFields.pick({ id: true, ownerId: true, name: true, createdAt: true, updatedAt: true })
    .shape,
  kind: z.literal('place'),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
