import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import type { User } from '@dustline/core/schemas/user';
import { MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { requireDatabase } from '../config/database';
import { loggable } from '../config/logger';
import { consumeCode, countTry, replaceCode } from '../models/signInCode.model';
import { ensureUser } from '../models/user.model';
import { beginSession } from './session.service';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_TRIES = 5;

// There are only a million codes, so a fast hash would not hide one for its ten minutes.
const hashCode = (code: string, salt: Buffer): Promise<Buffer> =>
  new Promise((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (error, hash) => (error ? reject(error) : resolve(hash))),
  );

export async function mailSignInCode(context: ServerContext, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const codeHash = await hashCode(code, salt);
  await requireDatabase(context.db);
  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Dustline code`,
      text:
        `Your Dustline sign-in code is ${code}\n\n` +
        'It works once, for 10 minutes. If you did not ask for it, ignore this mail.\n',
    });
  } catch (error) {
    context.logger.error('mail failed', loggable(error));
    throw new Refusal(
      'unavailable',
      'The code could not be sent. Check the address and try again.',
    );
  }
  // Only now, so that a mail that fails leaves the rider the code that they already have.
  const expiresAt = new Date(context.now() + CODE_LIFETIME_MS);
  await replaceCode(context.db, email, { salt, codeHash }, expiresAt);
}

export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  // The try is counted before the comparison, so parallel guesses cannot outrun the limit.
  const stored = await countTry(context.db, email, MAX_TRIES, new Date(context.now()));
  const redeemed =
    stored &&
    timingSafeEqual(stored.codeHash, await hashCode(code, stored.salt)) &&
    (await consumeCode(context.db, email, stored.codeHash));
  if (!redeemed) {
    throw new Refusal(
      'invalid_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
  const user = await ensureUser(context.db, email);
  return { token: await beginSession(context, user.id), user };
}
