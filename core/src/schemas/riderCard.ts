import { z } from 'zod';
import { textSchema } from './common';
import { phoneNumberSchema } from './phoneNumber';

const numberOrNone = z
  .string()
  .trim()
  .pipe(phoneNumberSchema.or(z.literal('')));

/** What a rider chooses to tell the crew of one event. Any part may be empty. */
export const riderCardSchema = z.object({
  phone: numberOrNone,
  contactName: textSchema(0, 60),
  contactPhone: numberOrNone,
  medicalNote: textSchema(0, 500),
});

export type RiderCard = z.infer<typeof riderCardSchema>;
