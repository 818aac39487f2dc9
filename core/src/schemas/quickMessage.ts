import { z } from 'zod';
import { MINUTE_MS } from '../time';
import { ageSchema } from './age';
import { idSchema, latLonSchema } from './common';

export const QUICK_MESSAGE_LIFETIME_MS = 30 * MINUTE_MS;

const quickFields = z.object({
  /** Chosen by the phone. A message can arrive again, so receivers tell it by this. */
  id: idSchema,
  scopeId: idSchema,
  kind: z.enum(['need-fuel', 'puncture', 'regroup', 'track-blocked', 'all-ok']),
  position: latLonSchema.nullable(),
});

export const quickRequestSchema = quickFields.extend({ tappedAgoS: ageSchema });

export const quickMessageSchema = quickFields.extend({
  senderId: idSchema,
  senderName: z.string(),
  /** It expires when this reaches its lifetime. */
  tappedAgoS: z.number(),
});

export type QuickRequest = z.output<typeof quickRequestSchema>;
export type QuickMessage = z.infer<typeof quickMessageSchema>;
export type QuickKind = QuickMessage['kind'];
