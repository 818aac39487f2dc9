import { z } from 'zod';
import { ageSchema } from '../schemas/age';
import { idSchema, knownEntries, latLonSchema } from '../schemas/common';
import { quickMessageSchema, quickRequestSchema } from '../schemas/quickMessage';
import { announcementSchema, eventSchema, groupSchema, membershipSchema } from '../schemas/scope';
import { sosAlertSchema, sosRequestSchema } from '../schemas/sos';
import { SECOND_MS } from '../time';
import { failureSchema } from './errors';
import { positionBatchSchema } from './positionBatch';

/** The live link is a WebSocket at this path of the server. Each frame is one JSON message. */
export const SOCKET_PATH = '/live';
export const HEARTBEAT_MS = 10 * SECOND_MS;
export const MAX_SCOPES_PER_RIDER = 50;

const positionReportSchema = latLonSchema.extend({
  type: z.literal('position'),
  headingDeg: z.number().min(0).max(360).nullable(),
  speedKmh: z.number().min(0).max(2000),
  fixAgoS: ageSchema,
  /** A faulty reading must not cost the rider their position. */
  batteryPct: z.int().min(0).max(100).optional().catch(undefined),
  /**
   * The last heartbeat's `now`, plus the time since it came. With it, a report that was held up
   * in a stalled connection arrives as old as it is.
   */
  sentAt: z.number().optional(),
  /** Who the phone means it for. It goes only where the server also has the rider's switch on. */
  scopeIds: z.array(idSchema).max(MAX_SCOPES_PER_RIDER),
  community: z.boolean().default(false),
});

export const clientMessageSchema = z.discriminatedUnion('type', [
  /** The first message. Others may follow it without waiting for `ready`. */
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  positionReportSchema,
  /** Each of these three is answered with the alert, also when it is a repeat. */
  sosRequestSchema.safeExtend({ type: z.literal('sos') }),
  z.object({ type: z.literal('sos:ack'), id: idSchema }),
  z.object({ type: z.literal('sos:resolve'), id: idSchema }),
  /** This phone has another rider's alert. Unanswered, so send it once on each connection. */
  z.object({ type: z.literal('sos:received'), id: idSchema }),
  /** To a group or live event. It comes back to its sender too, which confirms it. */
  quickRequestSchema.extend({ type: z.literal('quick') }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  /**
   * The answer to `auth`. Every change from here on is sent, so now is the time to fetch
   * `scopesApi.mine`. There follow `sos:open`, a complete batch of positions for each group and
   * unended event, and the quick messages that have not expired.
   */
  z.object({ type: z.literal('ready'), now: z.number() }),
  /** Needs no answer. A link that misses a few is dead. */
  z.object({ type: z.literal('heartbeat'), now: z.number() }),
  /** At most one a second for each scope. It includes the rider's own position. */
  positionBatchSchema,
  /** All the rider's open alerts. Any other that the server had confirmed is over for them. */
  z.object({ type: z.literal('sos:open'), alerts: knownEntries(sosAlertSchema) }),
  /** An alert is new, changed or resolved. Only its sender is told of each receipt. */
  z.object({ type: z.literal('sos'), alert: sosAlertSchema }),
  /** Past the first 50 riders to acknowledge, only the sender is told. */
  z.object({ type: z.literal('sos:ack'), alert: sosAlertSchema }),
  /** The whole event: this rider joined it, or its state, details or route changed. */
  z.object({ type: z.literal('event:state'), event: eventSchema }),
  /** The whole group: this rider joined it, or its name, code, owner or routes changed. */
  z.object({ type: z.literal('group:update'), group: groupSchema }),
  /**
   * A member joined or changed, or with null is gone. Whoever is gone or not sharing has no
   * position any more. When it is this rider who is gone, so is the scope.
   */
  z.object({
    type: z.literal('member:update'),
    scopeId: idSchema,
    userId: idSchema,
    member: membershipSchema.nullable(),
  }),
  z.object({ type: z.literal('quick'), message: quickMessageSchema }),
  /** One that a phone misses is in the event, which it fetches on each connection. */
  z.object({ type: z.literal('announcement'), announcement: announcementSchema }),
  /** To an event's crew, who then fetch `rallyApi.cards`. */
  z.object({ type: z.literal('cards:changed'), scopeId: idSchema }),
  /** What `safetyApi.status` answers has changed. */
  z.object({ type: z.literal('safety') }),
  /** A community rider whom this one cannot see is coming the other way. It says no more. */
  z.object({ type: z.literal('oncoming') }),
  /** A message was refused; `id` is its own. After `unauthorized` the session is over. */
  failureSchema
    .omit({ success: true })
    .extend({ type: z.literal('refused'), id: idSchema.optional() }),
]);

export type ClientMessage = z.input<typeof clientMessageSchema>;
export type CheckedClientMessage = z.output<typeof clientMessageSchema>;
export type PositionReport = z.output<typeof positionReportSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
