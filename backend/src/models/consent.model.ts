import type { Consent } from '@dustline/core/schemas/contact';
import type { Queryable } from '../config/database';

export interface ConsentDigests {
  addresses: Buffer;
  mailboxes: Buffer;
  mailbox: Buffer;
}

export interface ConsentView {
  state: Consent;
  /** Null once the rider has removed the contact, or their own account. */
  riderId: string | null;
  riderName: string | null;
  riderEmail: string | null;
  isMailboxClosed: boolean;
}

const IS_MAILBOX_CLOSED = `EXISTS (
  SELECT FROM closed_mailboxes WHERE mailbox_digest = consents.mailbox_digest)`;

/**
 * Finds or makes the consent, and holds off other requests to its mailbox until the transaction
 * ends. One to a mailbox that has refused the rider is declined from the start.
 */
export async function lockConsent(
  tx: Queryable,
  { addresses, mailboxes, mailbox }: ConsentDigests,
  newToken: string,
): Promise<{ token: string; state: Consent; askedAt: string | null }> {
  await tx.rows('SELECT pg_advisory_xact_lock($1)', [String(mailbox.readBigInt64BE())]);
  const [consent] = await tx.rows<{ token: string; state: Consent; askedAt: string | null }>(
    `INSERT INTO consents (token, addresses_digest, mailboxes_digest, mailbox_digest, state)
     VALUES ($1, $2, $3, $4, CASE WHEN EXISTS (
       SELECT FROM closed_mailboxes WHERE mailbox_digest = $4 UNION ALL
       SELECT FROM consents WHERE mailbox_digest = $4 AND mailboxes_digest = $3 AND state = 'declined'
     ) THEN 'declined' ELSE 'asked' END)
     ON CONFLICT (addresses_digest) DO UPDATE
     SET state = CASE WHEN consents.asked_at = '{}' THEN excluded.state ELSE consents.state END
     RETURNING token, state, asked_at[1] AS "askedAt"`,
    [newToken, addresses, mailboxes, mailbox],
  );
  return consent;
}

/** The requests that a mailbox has not agreed to: all of one rider's, and anyone's since a moment. */
export async function countRequests(
  db: Queryable,
  { mailboxes, mailbox }: ConsentDigests,
  since: Date,
): Promise<{ byRider: number; byAnyone: number }> {
  const [counts] = await db.rows<{ byRider: number; byAnyone: number }>(
    `SELECT count(*) FILTER (WHERE mailboxes_digest = $2)::int AS "byRider",
       count(*) FILTER (WHERE moment > $3)::int AS "byAnyone"
     FROM consents, unnest(asked_at) AS moment WHERE mailbox_digest = $1 AND state <> 'confirmed'`,
    [mailbox, mailboxes, since],
  );
  return counts;
}

export async function noteRequest(tx: Queryable, token: string, now: Date): Promise<void> {
  await tx.rows('UPDATE consents SET asked_at = $2::timestamptz || asked_at WHERE token = $1', [
    token,
    now,
  ]);
}

export const findConsent = (db: Queryable, token: string): Promise<ConsentView | undefined> =>
  db.row(
    `SELECT state, users.id AS "riderId", display_name AS "riderName", users.email AS "riderEmail",
       ${IS_MAILBOX_CLOSED} AS "isMailboxClosed"
     FROM consents LEFT JOIN contacts ON consent_token = token LEFT JOIN users ON users.id = user_id
     WHERE token = $1`,
    [token],
  );

/** Returns those that it changed. */
export const updateConsents = (
  tx: Queryable,
  token: string,
  which: 'this' | 'whole mailbox',
  state: Consent,
): Promise<{ token: string; riderId: string | null }[]> =>
  tx.rows(
    `UPDATE consents SET state = $3
     WHERE mailbox_digest = (SELECT mailbox_digest FROM consents WHERE token = $1)
       AND (token = $1 OR $2 <> 'this') AND state <> $3
     RETURNING token, (SELECT user_id FROM contacts WHERE consent_token = token) AS "riderId"`,
    [token, which, state],
  );

export async function closeMailbox(tx: Queryable, token: string): Promise<void> {
  await tx.rows(
    `INSERT INTO closed_mailboxes SELECT mailbox_digest FROM consents WHERE token = $1
     ON CONFLICT DO NOTHING`,
    [token],
  );
}

export async function reopenMailbox(tx: Queryable, token: string): Promise<void> {
  await tx.rows(
    `DELETE FROM closed_mailboxes
     WHERE mailbox_digest = (SELECT mailbox_digest FROM consents WHERE token = $1)`,
    [token],
  );
}

/** A refusal is kept for good. */
export async function deleteUnusedConsents(db: Queryable, askedBefore: Date): Promise<void> {
  await db.rows(
    `DELETE FROM consents WHERE state <> 'declined' AND $1 > ALL(asked_at)
       AND NOT EXISTS (SELECT FROM contacts WHERE consent_token = consents.token)
       AND NOT EXISTS (SELECT FROM contact_alerts WHERE consent_token = consents.token)
       AND NOT EXISTS (SELECT FROM outbox WHERE consent_token = consents.token)`,
    [askedBefore],
  );
}
