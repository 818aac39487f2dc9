import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { CODE_TRIES, CODE_USED_UP, longCodeSchema } from '@dustline/core/api/auth';
import { Refusal } from '@dustline/core/api/errors';
import type { User } from '@dustline/core/schemas/user';
import { MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { requireDatabase } from '../config/database';
import { hashToken } from '../config/knownTokens';
import { loggable } from '../config/logger';
import {
  consumeCode,
  countTry,
  hasLongCode,
  hasUnexpiredCode,
  hasUsedUpCode,
  insertLongCode,
  replaceCode,
  type CodeKey,
} from '../models/signInCode.model';
import { ensureUser } from '../models/user.model';
import { beginSession } from './session.service';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TIME_TO_TYPE_MS = 2 * MINUTE_MS;
const MAIL_ENDING =
  'You can sign in once, within 10 minutes. If you did not ask to, ignore this mail.\n';

const CODE_FAULTS = {
  wrong: 'That code is wrong. Check it, or ask for a new one.',
  usedUp: CODE_USED_UP,
  wrongOrGone: 'That code is wrong or has expired. Check it, or ask for a new one.',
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
  subject: string,
  text: string,
): Promise<void> {
  try {
    await mailer.send({ to, subject, text: `${text}\n\n${MAIL_ENDING}` });
  } catch (error) {
    logger.error('mail failed', loggable(error));
    throw new Refusal(
      'unavailable',
      'The code could not be sent. Check the address and try again.',
    );
  }
}

const randomDigits = (count: number): string => String(randomInt(10 ** count)).padStart(count, '0');

const newLongCode = (): string => [4, 4, 4, 4].map(randomDigits).join(' ');

const hashLongCode = (email: string, code: string): Buffer =>
  hashToken(`${email} ${code.replaceAll(' ', '')}`);

export async function mailSignInCode(context: ServerContext, email: string): Promise<void> {
  const [code, longCode] = [randomDigits(6), newLongCode()];
  const salt = randomBytes(16);
  const codeHash = await hashCode(context, code, salt);
  await requireDatabase(context.db);
  const text = `Your Dustline sign-in code is ${code}\n\nIf the app asks for the long code: ${longCode}`;
  await context.queues.mails.run(context.caller, () =>
    sendCode(context, email, `${code} is your Dustline code`, text),
  );
  // Only now, so that a mail that fails leaves the rider the code that they already have.
  const expiresAt = new Date(context.now() + CODE_LIFETIME_MS);
  await replaceCode(context.db, keyOf(context, email), { salt, codeHash }, expiresAt);
  await insertLongCode(context.db, email, hashLongCode(email, longCode), expiresAt);
}

/** For one who is refused a short code: whoever used those up, their inbox then has a way in. */
export function ensureLongCode(context: ServerContext, email: string): Promise<void> {
  const { db, queues, caller, now } = context;
  return queues.mails.runOnce(caller, email, async () => {
    if (await hasLongCode(db, email, new Date(now() + TIME_TO_TYPE_MS))) return;
    const code = newLongCode();
    await sendCode(context, email, 'Your Dustline code', `Your long code for Dustline is ${code}`);
    await insertLongCode(db, email, hashLongCode(email, code), new Date(now() + CODE_LIFETIME_MS));
  });
}

export const isCodeUsedUp = (context: ServerContext, email: string): Promise<boolean> =>
  hasUsedUpCode(context.db, keyOf(context, email), CODE_TRIES);

/** Uses up the code if it is right, or else says why it is not. */
async function faultOf(
  context: ServerContext,
  key: CodeKey,
  code: string,
): Promise<keyof typeof CODE_FAULTS | undefined> {
  const now = new Date(context.now());
  if (longCodeSchema.safeParse(code).success) {
    const hash = hashLongCode(key.email, code);
    if (!(await hasLongCode(context.db, key.email, now, hash))) return 'wrongOrGone';
    return (await consumeCode(context.db, key.email, hash)) ? undefined : 'gone';
  }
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
