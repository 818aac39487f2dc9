import type { ContactAlertKind } from '@dustline/core/schemas/contact';
import type { SosReason } from '@dustline/core/schemas/sos';
import type { Units } from '@dustline/core/schemas/user';
import type { Database, Queryable } from '../config/database';

/** A confirmed contact, the rider whom they look out for, and what they are to be told of. */
export interface Addressee {
  kind: ContactAlertKind;
  consentToken: string;
  email: string;
  riderId: string;
  riderName: string;
  vehicle: string | null;
  units: Units;
  utcOffsetMin: number;
}

export interface OwnSos {
  lat: number | null;
  lon: number | null;
  fixAt: string | null;
  heldAt: string;
  reason: SosReason | null;
  acknowledged: boolean;
}

const ADDRESSEE_FIELDS = `kind, contacts.consent_token AS "consentToken", contacts.email,
  users.id AS "riderId", display_name AS "riderName", vehicle, units,
  utc_offset_min AS "utcOffsetMin"`;

const BATCH = 200;

/** False while no SOS is open, nobody is late, and no contact waits for an all-clear. */
export const mayNeedAlerting = async (db: Database, now: Date): Promise<boolean> =>
  !!(await db.lookUp(
    `SELECT WHERE EXISTS (SELECT FROM sos_alerts WHERE NOT resolved)
       OR EXISTS (SELECT FROM deadlines WHERE state <> 'closed' AND (state = 'overdue' OR due_at <= $1))
       OR EXISTS (SELECT FROM contact_alerts WHERE NOT ended)`,
    [now],
  ));

/** False if another server has the turn. It lasts until the transaction ends. */
export const takeAlertingTurn = async (tx: Queryable): Promise<boolean> =>
  !!(await tx.row(`SELECT WHERE pg_try_advisory_xact_lock(hashtext('contact_alerts'))`));

/**
 * Contacts who have yet to be told. They are told of a rider's state, not of each hold of the
 * button, unless it comes much later. Past six mails in a day, the next waits a quarter of an hour.
 * One who is being removed, or is opting out, is left for the next round.
 */
export const findContactsToAlert = (db: Queryable, now: Date): Promise<Addressee[]> =>
  db.rows(
    `SELECT ${ADDRESSEE_FIELDS} FROM (
       SELECT 'sos' AS kind, sender_id AS user_id, max(held_at) AS since FROM sos_alerts
       WHERE NOT resolved AND changed_at > $1::timestamptz - interval '1 day' GROUP BY sender_id
       UNION ALL
       SELECT 'overdue', user_id, overdue_at FROM deadlines
       WHERE state = 'overdue' AND overdue_at > $1 - interval '7 days'
     ) AS trouble
     JOIN contacts USING (user_id) JOIN users ON users.id = user_id
     JOIN consents ON token = consent_token AND state = 'confirmed'
     WHERE NOT EXISTS (
       SELECT FROM contact_alerts AS told
       WHERE told.consent_token = consents.token AND told.kind = trouble.kind
       HAVING bool_or(NOT ended AND raised_at > since - interval '10 minutes')
         OR count(*) FILTER (WHERE raised_at > $1 - interval '1 day') >= 6
           AND max(raised_at) > $1 - interval '15 minutes')
     LIMIT ${BATCH} FOR SHARE OF users, contacts, consents SKIP LOCKED`,
    [now],
  );

const SELECT_TOLD = `SELECT ${ADDRESSEE_FIELDS}
  FROM contact_alerts JOIN contacts USING (consent_token, user_id) JOIN users ON users.id = user_id
  WHERE NOT ended`;

/** Contacts who were told of trouble that is over. */
export const findContactsToStandDown = (db: Queryable): Promise<Addressee[]> =>
  db.rows(
    `${SELECT_TOLD} AND NOT CASE kind
       WHEN 'sos' THEN EXISTS (SELECT FROM sos_alerts WHERE sender_id = users.id AND NOT resolved)
       ELSE EXISTS (SELECT FROM deadlines WHERE user_id = users.id AND state = 'overdue')
     END LIMIT ${BATCH} FOR SHARE OF users, contacts, contact_alerts SKIP LOCKED`,
  );

export const findAlertedContactsOf = (db: Queryable, userId: string): Promise<Addressee[]> =>
  db.rows(`${SELECT_TOLD} AND user_id = $1`, [userId]);

export async function insertContactAlert(
  tx: Queryable,
  { consentToken, riderId, kind }: Addressee,
  link: { token: string; expiresAt: Date },
  now: Date,
): Promise<void> {
  await tx.rows(
    `INSERT INTO contact_alerts (token, consent_token, user_id, kind, raised_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [link.token, consentToken, riderId, kind, now, link.expiresAt],
  );
}

/** Those of one kind, or of both. Their links work until `linksUntil` at the latest. */
export async function endContactAlerts(
  tx: Queryable,
  { consentToken, kind }: { consentToken: string; kind?: ContactAlertKind },
  linksUntil: Date,
): Promise<void> {
  await tx.rows(
    `UPDATE contact_alerts SET ended = true, expires_at = least(expires_at, $3)
     WHERE consent_token = $1 AND kind = coalesce($2, kind)`,
    [consentToken, kind, linksUntil],
  );
}

export const findMailedLink = (
  db: Queryable,
  token: string,
  now: Date,
): Promise<{ userId: string } | undefined> =>
  db.row('SELECT user_id AS "userId" FROM contact_alerts WHERE token = $1 AND expires_at > $2', [
    token,
    now,
  ]);

export const findContactAlertsOf = (
  db: Queryable,
  userId: string,
): Promise<{ contactId: string | null; kind: ContactAlertKind; raisedAt: string }[]> =>
  db.rows(
    `SELECT id AS "contactId", kind, raised_at AS "raisedAt"
     FROM contact_alerts LEFT JOIN contacts USING (consent_token, user_id)
     WHERE user_id = $1 ORDER BY raised_at`,
    [userId],
  );

/** The rider's latest. */
export const findOpenSosOf = (db: Queryable, userId: string): Promise<OwnSos | undefined> =>
  db.row(
    `SELECT lat, lon, fix_at AS "fixAt", held_at AS "heldAt", reason, EXISTS (
       SELECT FROM sos_receipts WHERE alert_id = id AND acked_at IS NOT NULL) AS acknowledged
     FROM sos_alerts WHERE sender_id = $1 AND NOT resolved ORDER BY held_at DESC LIMIT 1`,
    [userId],
  );

/** The name of whoever closed the rider's latest SOS, unless they ended it themselves. */
export const findSosCloser = async (db: Queryable, userId: string): Promise<string | undefined> =>
  (
    await db.row<{ name: string | null }>(
      `SELECT CASE WHEN resolved_by IS DISTINCT FROM sender_id THEN coalesce(display_name, '') END
         AS name
       FROM sos_alerts LEFT JOIN users ON users.id = resolved_by
       WHERE sender_id = $1 ORDER BY held_at DESC LIMIT 1`,
      [userId],
    )
  )?.name ?? undefined;

export async function deleteContactAlertsBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows('DELETE FROM contact_alerts WHERE raised_at < $1', [moment]);
}
