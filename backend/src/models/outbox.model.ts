import type { Database, Queryable } from '../config/database';
import type { Mail } from '../config/mailer';

export interface OutboxEntry {
  consentToken: string;
  /** Whose account it goes with. Null for the mail that tells of that account's deletion. */
  riderId: string | null;
  isAlert: boolean;
  mail: Mail;
}

export interface ClaimedMail {
  id: string;
  mail: Mail;
  failures: number;
}

export async function insertMail(
  tx: Queryable,
  { consentToken, riderId, isAlert, mail }: OutboxEntry,
  now: Date,
): Promise<void> {
  await tx.rows(
    `INSERT INTO outbox (consent_token, user_id, is_alert, mail, written_at, next_try_at)
     VALUES ($1, $2, $3, $4, $5, $5)`,
    [consentToken, riderId, isAlert, mail, now],
  );
}

export const hasMail = async (db: Database): Promise<boolean> =>
  !!(await db.lookUp('SELECT FROM outbox LIMIT 1'));

/**
 * Takes mails that are due, which no other server then tries before `until`. A contact's mails go
 * one by one, so that an all-clear never comes before its alert.
 */
export const claimMails = (
  db: Queryable,
  count: number,
  now: Date,
  until: Date,
): Promise<ClaimedMail[]> =>
  db.rows(
    `UPDATE outbox SET next_try_at = $3 WHERE id = ANY(ARRAY(
       SELECT id FROM outbox AS entry WHERE next_try_at <= $2 AND NOT EXISTS (
         SELECT FROM outbox
         WHERE consent_token = entry.consent_token AND written_order < entry.written_order)
       ORDER BY is_alert DESC, next_try_at LIMIT $1 FOR UPDATE SKIP LOCKED))
     RETURNING id, mail, failures`,
    [count, now, until],
  );

export async function noteMailFailure(db: Queryable, id: string, nextTryAt: Date): Promise<void> {
  await db.rows('UPDATE outbox SET failures = failures + 1, next_try_at = $2 WHERE id = $1', [
    id,
    nextTryAt,
  ]);
}

/** Returns its rider, if they still have an account. */
export async function deleteMail(db: Queryable, id: string): Promise<string | undefined> {
  const deleted = await db.row<{ riderId: string | null }>(
    'DELETE FROM outbox WHERE id = $1 RETURNING user_id AS "riderId"',
    [id],
  );
  return deleted?.riderId ?? undefined;
}

export async function deleteMailsTo(
  tx: Queryable,
  consentToken: string,
  which: 'alerts' | 'requests',
): Promise<void> {
  await tx.rows('DELETE FROM outbox WHERE consent_token = $1 AND is_alert = $2', [
    consentToken,
    which === 'alerts',
  ]);
}

/** Alerts and all-clears that are still waiting then outlast the rider's account. */
export async function disownAlertMails(tx: Queryable, userId: string): Promise<void> {
  await tx.rows('UPDATE outbox SET user_id = NULL WHERE user_id = $1 AND is_alert', [userId]);
}

export async function deleteMailsBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows('DELETE FROM outbox WHERE written_at < $1', [moment]);
}
