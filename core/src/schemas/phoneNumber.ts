import { z } from 'zod';

const ADVICE = 'Enter a phone number like +376 123 456';

/** A number as it is typed or pasted from a contact card, left as a dialler takes it. */
export const phoneNumberSchema = z
  .string(ADVICE)
  .max(64, { error: ADVICE, abort: true })
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/[\s./\-\u200B-\u2015\u202A-\u202E\u2060-\u2069]/g, '')
      .replace(/^tel:/i, '')
      // The 0 of "+44 (0)20" is dialled only without the country code.
      .replace(/^((?:\+|00)\d+)\(0\)/, '$1')
      .replace(/[()]/g, ''),
  )
  .regex(/^\+?\d{5,17}$/, ADVICE);
