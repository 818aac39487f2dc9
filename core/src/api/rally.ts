import { z } from 'zod';
import { ageSchema } from '../schemas/age';
import { idParams, idSchema, knownEntries, textSchema } from '../schemas/common';
import { riderCardSchema } from '../schemas/riderCard';
import {
  announcementSchema,
  dayEntrySchema,
  eventSchema,
  MAX_EVENT_RIDERS,
  membershipSchema,
  riderStatusSchema,
} from '../schemas/scope';
import type { Endpoint } from './endpoint';

const dayParams = idParams.extend({ dayId: idSchema });
const riderIds = z.array(idSchema).max(MAX_EVENT_RIDERS).default([]);
const receiptSchema = announcementSchema.pick({ serial: true });

/** Short enough to be spoken in one go. */
export const announcementTextSchema = textSchema(1, 200);

/** Whom the crew board saw set off, and whom it saw finish. */
const rollCallSchema = z.object({ startedIds: riderIds, finishedIds: riderIds });

const resultSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  entries: knownEntries(dayEntrySchema),
});

export type RollCall = z.output<typeof rollCallSchema>;
export type RiderResult = z.output<typeof resultSchema>;

/** What goes on inside an event. Its crew are its organizer and sweepers. */
export const rallyApi = {
  /** The caller's own, also for a past day, since it may have waited for signal. */
  chooseOption: {
    method: 'put',
    path: '/events/:id/days/:dayId/option',
    params: dayParams,
    body: z.object({ optionId: idSchema }),
    response: membershipSchema,
  },
  /** For the rider and the crew, on the present day or a past one. The latest tap holds. */
  setStatus: {
    method: 'put',
    path: '/events/:id/days/:dayId/members/:userId/status',
    params: dayParams.extend({ userId: idSchema }),
    body: z.object({ status: riderStatusSchema.nullable(), tappedAgoS: ageSchema }),
    response: membershipSchema,
  },
  /** The organizer's. It stops all sharing, and the last day ends the event. A repeat succeeds. */
  endDay: {
    method: 'post',
    path: '/events/:id/days/:dayId/end',
    params: dayParams,
    body: rollCallSchema,
    response: eventSchema,
  },
  /** Every member, and whoever started and has since left. */
  results: {
    method: 'get',
    path: '/events/:id/results',
    params: idParams,
    response: knownEntries(resultSchema),
  },

  /** The crew's. A repeat with one `id` makes no second. */
  announce: {
    method: 'post',
    path: '/events/:id/announcements',
    params: idParams,
    body: z.object({ id: idSchema, text: announcementTextSchema, tappedAgoS: ageSchema }),
    response: announcementSchema,
  },
  /** This phone has every announcement up to that one. */
  confirmReceipt: {
    method: 'put',
    path: '/events/:id/receipt',
    params: idParams,
    body: receiptSchema,
    response: z.null(),
  },
  /** The crew's. */
  receipts: {
    method: 'get',
    path: '/events/:id/receipts',
    params: idParams,
    response: knownEntries(receiptSchema.extend({ userId: idSchema })),
  },

  /** These three are about the caller's own card, which is deleted when the event ends. */
  card: {
    method: 'get',
    path: '/events/:id/card',
    params: idParams,
    response: riderCardSchema.nullable(),
  },
  giveCard: {
    method: 'put',
    path: '/events/:id/card',
    params: idParams,
    body: riderCardSchema,
    response: z.null(),
  },
  withdrawCard: {
    method: 'delete',
    path: '/events/:id/card',
    params: idParams,
    response: z.null(),
  },
  /** The crew's, by rider. No other answer or message holds another rider's card. */
  cards: {
    method: 'get',
    path: '/events/:id/cards',
    params: idParams,
    response: z.record(z.string(), riderCardSchema),
  },
} satisfies Record<string, Endpoint>;
