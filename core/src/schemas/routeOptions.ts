import { z } from 'zod';

export const avoidableSchema = z.enum(['toll', 'motorway', 'ferry']);

/** What a rider asks of the router, besides a riding profile. */
export const routeOptionsSchema = z.object({
  /** Seeks winding country roads. */
  bends: z.boolean().optional(),
  avoid: z.array(avoidableSchema).max(10).optional(),
  /** The day of the ride, by the calendar where it is ridden. */
  date: z.iso.date('Give a real date as YYYY-MM-DD').optional(),
});

export type Avoidable = z.infer<typeof avoidableSchema>;
export type RouteOptions = z.infer<typeof routeOptionsSchema>;

/** The one form of a set of options, which is none at all if nothing is asked. */
export function tidyOptions({ bends, avoid = [], date }: RouteOptions): RouteOptions | undefined {
  const avoided = avoidableSchema.options.filter((kind) => avoid.includes(kind));
  const tidy = {
    ...(bends && { bends }),
    ...(avoided.length > 0 && { avoid: avoided }),
    ...(date && { date }),
  };
  return Object.keys(tidy).length > 0 ? tidy : undefined;
}
