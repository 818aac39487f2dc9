import { z } from 'zod';
import {
  backByRequestSchema,
  backBySchema,
  overdueRiderSchema,
  utcOffsetSchema,
} from '../schemas/backBy';
import { idParams, knownEntries, textSchema } from '../schemas/common';
import { contactSchema } from '../schemas/contact';
import { phoneNumberSchema } from '../schemas/phoneNumber';
import { watchLinkSchema } from '../schemas/watch';
import { emailSchema } from './auth';
import type { Endpoint } from './endpoint';

const unlessBlank = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .nullish()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());

export const contactDetailsSchema = z
  .object({
    name: textSchema(1, 40),
    phone: unlessBlank(phoneNumberSchema),
    email: unlessBlank(emailSchema),
  })
  .refine(({ phone, email }) => phone ?? email, {
    path: ['phone'],
    error: 'Enter a phone number, an email address or both',
  });

const safetyStatusSchema = z.object({
  contacts: knownEntries(contactSchema),
  links: knownEntries(watchLinkSchema),
  backBy: backBySchema.nullable(),
  overdueRiders: knownEntries(overdueRiderSchema),
});

export type ContactDetails = z.output<typeof contactDetailsSchema>;
export type SafetyStatus = z.infer<typeof safetyStatusSchema>;

// The phone chooses each id, so a call whose answer was lost can be made again.
const byId = { params: idParams, response: safetyStatusSchema };

/** Who looks out for a rider. Each call answers with all of it. */
export const safetyApi = {
  status: { method: 'get', path: '/me/safety', response: safetyStatusSchema },
  /** A new address is asked to confirm. */
  saveContact: {
    ...byId,
    method: 'put',
    path: '/me/contacts/:id',
    body: contactDetailsSchema.safeExtend({ utcOffsetMin: utcOffsetSchema }),
  },
  askContactAgain: { ...byId, method: 'post', path: '/me/contacts/:id/ask' },
  removeContact: { ...byId, method: 'delete', path: '/me/contacts/:id' },
  /** A new id replaces the rider's earlier time. One that was checked in stays so. */
  setBackBy: { ...byId, method: 'put', path: '/me/back-by/:id', body: backByRequestSchema },
  checkIn: { ...byId, method: 'post', path: '/me/back-by/:id/check-in' },
} satisfies Record<string, Endpoint>;
