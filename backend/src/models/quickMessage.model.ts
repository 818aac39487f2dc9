import { isAboutTrack } from '@dustline/core/live/quickMessages';
import {
  QUICK_MESSAGE_LIFETIME_MS,
  type QuickMessage,
  type QuickRequest,
} from '@dustline/core/schemas/quickMessage';
import type { Queryable } from '../config/database';

const MAX_BLOCKED_TRACKS = 20;

/** A rider's message takes the place of their last one of its kind, unless it is about the track. */
export async function saveQuickMessage(
  db: Queryable,
  senderId: string,
  { id, scopeId, kind, position }: QuickRequest,
  tappedAt: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO quick_messages (scope_id, sender_id, kind, id, position, tapped_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING`,
    [scopeId, senderId, kind, id, position, tappedAt],
  );
  await db.rows(
    `DELETE FROM quick_messages WHERE (scope_id, sender_id, kind, id) IN (
       SELECT scope_id, sender_id, kind, id FROM quick_messages
       WHERE scope_id = $1 AND sender_id = $2 AND kind = $3
       ORDER BY id = $4 DESC, tapped_at DESC OFFSET $5)`,
    [scopeId, senderId, kind, id, isAboutTrack(kind) ? MAX_BLOCKED_TRACKS : 1],
  );
}

/** Those that have not expired, oldest first. */
export const findQuickMessages = (
  db: Queryable,
  scopeIds: string[],
  now: number,
): Promise<QuickMessage[]> =>
  db.rows(
    `SELECT quick_messages.id, scope_id AS "scopeId", kind, position,
       sender_id AS "senderId", display_name AS "senderName",
       greatest(0, extract(epoch FROM $2 - tapped_at))::float8 AS "tappedAgoS"
     FROM quick_messages JOIN users ON users.id = sender_id
     WHERE scope_id = ANY($1) AND tapped_at > $3 ORDER BY tapped_at`,
    [scopeIds, new Date(now), new Date(now - QUICK_MESSAGE_LIFETIME_MS)],
  );

export async function deleteQuickMessagesBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows('DELETE FROM quick_messages WHERE tapped_at <= $1', [moment]);
}
