import { DAY_MS } from '@dustline/core/time';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import type { Mail } from '../config/mailer';
import {
  accountDeletedMail,
  overdueMail,
  sosEndedMail,
  sosMail,
  turnedUpMail,
} from '../mails/contactMails';
import {
  endContactAlerts,
  findAlertedContactsOf,
  findContactsToAlert,
  findContactsToStandDown,
  findSosCloser,
  insertContactAlert,
  type Addressee,
} from '../models/contactAlert.model';
import { disownAlertMails, insertMail } from '../models/outbox.model';
import { newLinkToken } from './linkToken';
import { readSituation } from './situation.service';

/** Shorter than an SOS or a deadline is kept, whose removal would read as an all-clear. */
export const CONTACT_ALERT_LIFETIME_MS = 14 * DAY_MS;
const LINK_AFTER_END_MS = 2 * DAY_MS;

const post = (tx: Queryable, to: Addressee, mail: Mail, now: number): Promise<void> =>
  insertMail(tx, { ...to, isAlert: true, mail }, new Date(now));

/**
 * Writes to each confirmed contact whose rider's state is not what they were last told. It works
 * from what is stored, so raising an SOS does not wait for it, and no crash can lose a mail.
 */
export async function alertContacts({ site, now }: ServerContext, tx: Announcer): Promise<void> {
  const after = (ms: number): Date => new Date(now() + ms);
  for (const to of await findContactsToAlert(tx, after(0))) {
    const situation = await readSituation(tx, to.riderId);
    const { sos, deadline } = situation;
    const link = { token: newLinkToken(), expiresAt: after(CONTACT_ALERT_LIFETIME_MS) };
    const mail =
      to.kind === 'sos'
        ? sos && sosMail(site, to, { ...situation, sos }, link.token)
        : deadline?.overdue && overdueMail(site, to, { ...situation, deadline }, link.token);
    if (!mail) continue;
    await endContactAlerts(tx, to, link.expiresAt);
    await insertContactAlert(tx, to, link, after(0));
    await post(tx, to, mail, now());
    tx.announce({ kind: 'safety', userId: to.riderId });
  }
  for (const to of await findContactsToStandDown(tx)) {
    const situation = await readSituation(tx, to.riderId);
    const mail =
      to.kind === 'sos'
        ? sosEndedMail(site, to, situation, await findSosCloser(tx, to.riderId), now())
        : turnedUpMail(site, to, situation, now());
    await endContactAlerts(tx, to, after(LINK_AFTER_END_MS));
    await post(tx, to, mail, now());
    tx.announce({ kind: 'safety', userId: to.riderId });
  }
}

/** For a rider whose account is being deleted: nobody is left waiting for an all-clear. */
export async function tellOfDeletion(
  { site, now }: ServerContext,
  tx: Queryable,
  userId: string,
): Promise<void> {
  const alerted = await findAlertedContactsOf(tx, userId);
  for (const to of new Map(alerted.map((each) => [each.consentToken, each])).values()) {
    await post(tx, to, accountDeletedMail(site, to, now()), now());
  }
  await disownAlertMails(tx, userId);
}
