import type { ContactDetails } from '@dustline/core/api/safety';
import type { Contact } from '@dustline/core/schemas/contact';
import type { Queryable } from '../config/database';

/** One of a rider's contacts or deadlines, whose ids their phone chooses. */
export interface OwnKey {
  userId: string;
  id: string;
}

export const findContacts = (db: Queryable, userId: string): Promise<Contact[]> =>
  db.rows(
    `SELECT id, name, phone, email, state AS consent,
       ARRAY(SELECT kind FROM contact_alerts
             WHERE consent_token = consents.token AND NOT ended) AS "toldOf",
       (SELECT CASE WHEN count(*) = 0 THEN 'sent' WHEN max(failures) = 0 THEN 'waiting'
                    ELSE 'failing' END
        FROM outbox WHERE consent_token = consents.token) AS mail
     FROM contacts LEFT JOIN consents ON token = consent_token
     WHERE user_id = $1 ORDER BY added_order`,
    [userId],
  );

/** Apart from the contact, since whoever has it can answer for the address's owner. */
export const findConsentToken = async (
  db: Queryable,
  { userId, id }: OwnKey,
): Promise<string | undefined> =>
  (
    await db.row<{ token: string | null }>(
      'SELECT consent_token AS token FROM contacts WHERE user_id = $1 AND id = $2',
      [userId, id],
    )
  )?.token ?? undefined;

export async function upsertContact(
  tx: Queryable,
  { userId, id }: OwnKey,
  { name, phone, email }: ContactDetails,
  consentToken: string | null,
): Promise<void> {
  await tx.rows(
    `INSERT INTO contacts (user_id, id, name, phone, email, consent_token)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, id) DO UPDATE SET name = $3, phone = $4, email = $5, consent_token = $6`,
    [userId, id, name, phone, email, consentToken],
  );
}

export async function deleteContact(tx: Queryable, { userId, id }: OwnKey): Promise<void> {
  await tx.rows('DELETE FROM contacts WHERE user_id = $1 AND id = $2', [userId, id]);
}

/** The time zone in which the rider's contacts are told of times. */
export async function updateUtcOffset(
  tx: Queryable,
  userId: string,
  minutes: number | undefined,
): Promise<void> {
  await tx.rows('UPDATE users SET utc_offset_min = $2 WHERE id = $1 AND utc_offset_min <> $2', [
    userId,
    minutes,
  ]);
}

export const findUtcOffset = (
  db: Queryable,
  userId: string,
): Promise<{ utcOffsetMin: number } | undefined> =>
  db.row('SELECT utc_offset_min AS "utcOffsetMin" FROM users WHERE id = $1', [userId]);
