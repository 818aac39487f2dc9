import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { CODE_TRIES } from '@dustline/core/api/auth';
import { Refusal } from '@dustline/core/api/errors';
import type { User } from '@dustline/core/schemas/user';
import { MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { requireDatabase } from '../config/database';
import { loggable } from '../config/logger';
import {
  consumeCode,
  countTry,
  hasUnexpiredCode,
  replaceCode,
  type CodeKey,
} from '../models/signInCode.model';
import { ensureUser } from '../models/user.model';
import { beginSession } from './session.service';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const CODE_FAULTS = {
  wrong: 'That code is wrong. Check it, or ask for a new one.',
  usedUp: 'Five wrong tries used up that code. Ask for a new one.',
  gone: 'That code has expired or was used. Ask for a new one.',
};

// There are only a million codes, so a fast hash would not hide one for its ten minutes.
const hashCode = ({ queues, caller }: ServerContext, code: string, salt: Buffer): Promise<Buffer> =>
  queues.codeHashes.run(
    caller,
    () =>
      new Promise((resolve, reject) =>
        scrypt(code, salt, 32, { N: 4096 }, (error, hash) =>
          error ? reject(error) : resolve(hash),
        ),
      ),
  );

const keyOf = ({ caller }: ServerContext, email: string): CodeKey => ({
  email,
  network: caller?.network ?? '',
});

async function sendCode(
  { mailer, logger }: ServerContext,
  to: string,
  code: string,
): Promise<void> {
  try {
    await mailer.send({
      to,
      subject: `${code} is your Dustline code`,
      text:
        `Your Dustline sign-in code is ${code}\n\n` +
        'It works once, for 10 minutes. If you did not ask for it, ignore this mail.\n',
    });
  } catch (error) {
    logger.error('mail failed', loggable(error));
    throw new Refusal(
      'unavailable',
      'The code could not be sent. Check the address and try again.',
    );
  }
}

export async function mailSignInCode(context: ServerContext, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const codeHash = await hashCode(context, code, salt);
  await requireDatabase(context.db);
  await context.queues.mails.run(context.caller, () => sendCode(context, email, code));
  // Only now, so that a mail that fails leaves the rider the code that they already have.
  const expiresAt = new Date(context.now() + CODE_LIFETIME_MS);
  await replaceCode(context.db, keyOf(context, email), { salt, codeHash }, expiresAt);
}

/** Uses up the code if it is right, or else says why it is not. */
async function faultOf(
  context: ServerContext,
  key: CodeKey,
  code: string,
): Promise<keyof typeof CODE_FAULTS | undefined> {
  const now = new Date(context.now());
  // The try is counted before the comparison, so parallel guesses cannot outrun the limit.
  const tried = await countTry(context.db, key, CODE_TRIES, now);
  for (const { codeHash, salt } of tried) {
    if (!timingSafeEqual(codeHash, await hashCode(context, code, salt))) continue;
    return (await consumeCode(context.db, key.email, codeHash)) ? undefined : 'gone';
  }
  if (tried.some(({ triesLeft }) => triesLeft > 0)) return 'wrong';
  return (await hasUnexpiredCode(context.db, key, now)) ? 'usedUp' : 'gone';
}

export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  const fault = await faultOf(context, keyOf(context, email), code);
  if (fault) throw new Refusal('invalid_code', CODE_FAULTS[fault]);
  const user = await ensureUser(context.db, email);
  return { token: await beginSession(context, user.id), user };
}
