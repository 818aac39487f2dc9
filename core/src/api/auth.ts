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

export const signInCodeSchema = z
  .string('Enter the 6-digit code')
  .max(64, { error: 'Enter the 6-digit code', abort: true })
  .overwrite((text) => stripBlanks(text).replace(/[-–.]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

/** Wrong tries that use up a code. */
export const CODE_TRIES = 5;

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
    body: z.object({ email: emailSchema, code: codeField(signInCodeSchema) }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: { method: 'post', path: '/auth/signout', response: z.null() },
  me: { method: 'get', path: '/me', response: userSchema },
  updateMe: { method: 'patch', path: '/me', body: profileSchema.partial(), response: userSchema },
} satisfies Record<string, Endpoint>;
