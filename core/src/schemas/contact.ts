import { z } from 'zod';
import { idSchema, knownEntries } from './common';

export const MAX_CONTACTS = 3;

export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** What the address's owner has answered. Only one who has confirmed is mailed alerts. */
  consent: z.enum(['asked', 'confirmed', 'declined']).nullable(),
  /** The alerts, still open, about which a mail has been written to them. */
  toldOf: knownEntries(z.enum(['sos', 'overdue'])),
  /** Whether the mail server has taken all that was written to them. */
  mail: z.enum(['sent', 'waiting', 'failing']),
});

export type Contact = z.infer<typeof contactSchema>;
export type Consent = NonNullable<Contact['consent']>;
export type ContactAlertKind = Contact['toldOf'][number];
