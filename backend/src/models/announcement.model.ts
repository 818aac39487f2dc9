import type { Announcement } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

const MAX_KEPT = 100;

const FIELDS = `id, scope_id AS "scopeId", serial, sender_id AS "senderId",
  sender_name AS "senderName", text, sent_at AS "sentAt"`;

/** The scope must be locked, so that its serials are committed in order. */
export async function insertAnnouncement(
  tx: Queryable,
  { scopeId, id, senderId, senderName, text, sentAt }: Omit<Announcement, 'serial'>,
): Promise<Announcement> {
  const [announcement] = await tx.rows<Announcement>(
    `WITH oldest AS (
       DELETE FROM announcements WHERE scope_id = $1 AND id IN (
         SELECT id FROM announcements WHERE scope_id = $1
         ORDER BY serial DESC OFFSET ${MAX_KEPT - 1})
     )
     INSERT INTO announcements (scope_id, id, sender_id, sender_name, text, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${FIELDS}`,
    [scopeId, id, senderId, senderName, text, sentAt],
  );
  return announcement;
}

/** Oldest first. */
export const findAnnouncements = (db: Queryable, scopeIds: string[]): Promise<Announcement[]> =>
  db.rows(`SELECT ${FIELDS} FROM announcements WHERE scope_id = ANY($1) ORDER BY serial`, [
    scopeIds,
  ]);

export const findAnnouncementsBy = (db: Queryable, userId: string): Promise<Announcement[]> =>
  db.rows(`SELECT ${FIELDS} FROM announcements WHERE sender_id = $1 ORDER BY serial`, [userId]);

/** It counts only for an announcement that exists, so nobody can have the next one already. */
export async function saveReceipt(
  db: Queryable,
  { scopeId, userId }: MemberKey,
  serial: number,
): Promise<void> {
  await db.rows(
    `INSERT INTO announcement_receipts AS receipt
     SELECT scope_id, $2, serial FROM announcements WHERE scope_id = $1 AND serial = $3
     ON CONFLICT (scope_id, user_id) DO UPDATE SET serial = $3 WHERE receipt.serial < $3`,
    [scopeId, userId, serial],
  );
}

export const findReceiptsIn = (
  db: Queryable,
  scopeId: string,
): Promise<{ userId: string; serial: number }[]> =>
  db.rows('SELECT user_id AS "userId", serial FROM announcement_receipts WHERE scope_id = $1', [
    scopeId,
  ]);

export const findReceiptsOf = (
  db: Queryable,
  userId: string,
): Promise<{ eventId: string; serial: number }[]> =>
  db.rows('SELECT scope_id AS "eventId", serial FROM announcement_receipts WHERE user_id = $1', [
    userId,
  ]);
