import { z } from 'zod';
import { ageSchema } from './age';
import { idSchema, instantSchema, latSchema, lonSchema } from './common';

export const sosReasonSchema = z.enum(['crash', 'breakdown', 'medical', 'lost']);

export const sosRequestSchema = z
  .object({
    /** Chosen by the phone. Repeating it succeeds, and can add the reason or a newer position. */
    id: idSchema,
    lat: latSchema.nullish(),
    lon: lonSchema.nullish(),
    reason: sosReasonSchema.nullish(),
    heldAgoS: ageSchema,
    fixAgoS: ageSchema,
  })
  .refine(({ lat, lon }) => (typeof lat === 'number') === (typeof lon === 'number'), {
    error: 'Give both lat and lon, or neither',
  });

/** An alert as one rider sees it. Its ages are those at the moment that the server sent it. */
export const sosAlertSchema = z.object({
  id: idSchema,
  /** Grows with each change: of two copies, the higher one is the truth. */
  version: z.int(),
  senderId: idSchema,
  senderName: z.string(),
  /** A group or event through which it reaches this rider. Null if it went to none. */
  scopeId: idSchema.nullable(),
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  fixAgoS: z.number().nullable(),
  /** A reason or state from a later release must not cost the alert. */
  reason: sosReasonSchema.nullable().catch(null),
  state: z.enum(['active', 'acknowledged', 'resolved']).catch('active'),
  /** When the button was held, by the server's clock. */
  createdAt: instantSchema,
  heldAgoS: z.number(),
  /** Who acknowledged, earliest first, and their names in the same order. */
  acks: z.array(idSchema),
  ackNames: z.array(z.string()),
  /** How many other riders it is meant for, and how many of their phones have it. */
  receiverCount: z.int(),
  receivedCount: z.int(),
  /** True for the sender, and for a group's owner or an event's crew while it is open there. */
  canResolve: z.boolean(),
  resolvedByName: z.string().nullable(),
  /** For the sender: the names of the groups and events whose owner or crew has closed it. */
  closedFor: z.array(z.string()).optional(),
  /** It had long gone quiet when this rider joined, so it does not ring for them. */
  predatesJoining: z.boolean().optional(),
});

export type SosReason = z.infer<typeof sosReasonSchema>;
export type SosRequest = z.output<typeof sosRequestSchema>;
export type SosAlert = z.infer<typeof sosAlertSchema>;
