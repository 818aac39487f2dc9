import { z } from 'zod';
import { codeField } from '../schemas/common';
import { profileSchema, userSchema } from '../schemas/user';
import type { Endpoint } from './endpoint';

// Pasting from a mail or a contact card brings spaces and invisible marks along.
const stripBlanks = (text: string): string =>
  text.normalize('NFKC').replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '');

export const emailSchema = z
  .string('Enter your email address')
  .max(320, { error: 'That address is too long', abort: true })
  .overwrite((text) => stripBlanks(text).replace(/^(.*<)?(mailto:)?|[>.,;]+$/gi, ''))
  .toLowerCase()
  .pipe(z.email('Enter an email address like name@example.com'));

const digitsSchema = (pattern: RegExp, error: string): z.ZodString =>
  z
    .string(error)
    .max(64, { error, abort: true })
    .overwrite((text) => stripBlanks(text).replace(/[-–.]/g, ''))
    .regex(pattern, error);

export const signInCodeSchema = digitsSchema(/^\d{6}$/, 'Enter the 6-digit code');
/** It comes in the same mail, and lets an owner in whose short codes someone else uses up. */
export const longCodeSchema = digitsSchema(/^\d{16}$/, 'Enter all 16 digits of the long code');
const eitherCodeSchema = digitsSchema(/^(\d{6}|\d{16})$/, 'Enter the 6-digit code');

/** Wrong tries that use up a code. */
export const CODE_TRIES = 5;
export const CODE_USED_UP =
  'Five wrong tries used up that code. Enter the long code from the same mail, or ask for a new one.';
export const TOO_MANY_CODES =
  'Too many codes were asked for. Enter the long code from the latest mail.';

export const authApi = {
  requestCode: {
    method: 'post',
    path: '/auth/request',
    public: true,
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresInS: z.number() }),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    public: true,
    body: z.object({ email: emailSchema, code: codeField(eitherCodeSchema) }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'post', path: '/auth/signout', response: z.null() },
  me: { method: 'get', path: '/me', response: userSchema },
  updateMe: { method: 'patch', path: '/me', body: profileSchema.partial(), response: userSchema },
} satisfies Record<string, Endpoint>;
