import { createHash } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import type { User } from '@dustline/core/schemas/user';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import { requestMail } from '../mails/contactMails';
import {
  closeMailbox,
  countRequests,
  findConsent,
  lockConsent,
  noteRequest,
  reopenMailbox,
  updateConsents,
  type ConsentDigests,
  type ConsentView,
} from '../models/consent.model';
import { endContactAlerts } from '../models/contactAlert.model';
import { deleteMailsTo, insertMail } from '../models/outbox.model';
import { followLink, newLinkToken } from './linkToken';

const MAX_REQUESTS_BY_RIDER = 3;
const MAX_REQUESTS_A_DAY = 5;
const ASK_AGAIN_AFTER_MS = 10 * MINUTE_MS;

export const CONSENT_ANSWERS = ['confirm', 'stop', 'stop-all', 'allow-requests'] as const;
export type ConsentAnswer = (typeof CONSENT_ANSWERS)[number];

/** One mailbox has many addresses: any tag after a plus, and at Gmail any dots. */
function mailboxOf(address: string): string {
  const [name, domain] = address.replace(/\+.*@/, '@').split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

const digest = (...parts: string[]): Buffer =>
  createHash('sha256').update(parts.join(' ')).digest();

const digestsOf = (rider: User, email: string): ConsentDigests => ({
  addresses: digest(rider.email, email),
  mailboxes: digest(mailboxOf(rider.email), mailboxOf(email)),
  mailbox: digest(mailboxOf(email)),
});

/**
 * Asks an address's owner to be the rider's contact, and returns the token of their consent. One who
 * has answered is never asked, and one who has not only when the rider says `again`.
 */
export async function askForConsent(
  { caller, now, site }: ServerContext,
  tx: Queryable,
  { rider, email, again }: { rider: User; email: string; again?: boolean },
): Promise<string> {
  const digests = digestsOf(rider, email);
  const { token, state, askedAt } = await lockConsent(tx, digests, newLinkToken());
  if (state !== 'asked' || (askedAt && !again)) return token;
  if (!site.isReachableFrom(caller?.network)) {
    throw new Refusal(
      'conflict',
      'This server cannot mail contacts until its operator sets PUBLIC_URL. Use a phone number for now.',
    );
  }
  if (askedAt && now() - Date.parse(askedAt) < ASK_AGAIN_AFTER_MS) {
    throw new Refusal('limit_reached', 'They were asked in the last 10 minutes. Give it a while.');
  }
  const { byRider, byAnyone } = await countRequests(tx, digests, new Date(now() - DAY_MS));
  if (byRider >= MAX_REQUESTS_BY_RIDER) {
    throw new Refusal(
      'limit_reached',
      'They have been asked three times. The links in those mails still work.',
    );
  }
  if (byAnyone >= MAX_REQUESTS_A_DAY) {
    throw new Refusal('limit_reached', 'This address has been asked too often. Try tomorrow.');
  }
  const mail = requestMail(site, { email, consentToken: token }, rider);
  await noteRequest(tx, token, new Date(now()));
  await insertMail(
    tx,
    { consentToken: token, riderId: rider.id, isAlert: false, mail },
    new Date(now()),
  );
  return token;
}

/** Nothing more is mailed about alerts so far, and the links that were mailed stop working. */
export async function cutOffContact(
  tx: Queryable,
  consentToken: string,
  now: number,
): Promise<void> {
  await endContactAlerts(tx, { consentToken }, new Date(now));
  await deleteMailsTo(tx, consentToken, 'alerts');
}

export const readConsent = ({ db }: ServerContext, token: string): Promise<ConsentView> =>
  followLink(token, () => findConsent(db, token));

export async function answerConsent(
  context: ServerContext,
  token: string,
  answer: ConsentAnswer,
): Promise<void> {
  await readConsent(context, token);
  await context.changes.commit(async (tx) => {
    if (answer === 'allow-requests') return reopenMailbox(tx, token);
    if (answer === 'stop-all') await closeMailbox(tx, token);
    const state = answer === 'confirm' ? 'confirmed' : 'declined';
    const which = answer === 'stop-all' ? 'whole mailbox' : 'this';
    for (const changed of await updateConsents(tx, token, which, state)) {
      await cutOffContact(tx, changed.token, context.now());
      await deleteMailsTo(tx, changed.token, 'requests');
      if (changed.riderId) tx.announce({ kind: 'safety', userId: changed.riderId });
    }
  });
}
