import type { Visitor } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

const MAX_VISITORS = 100;

export async function saveLiveEntry(db: Queryable, { scopeId, userId }: MemberKey): Promise<void> {
  await db.rows(
    `INSERT INTO live_entries
     SELECT scope_id, user_id, display_name, joined_at FROM memberships JOIN users ON id = user_id
     WHERE scope_id = $1 AND user_id = $2
     ON CONFLICT (scope_id, user_id)
     DO UPDATE SET display_name = excluded.display_name, joined_at = excluded.joined_at`,
    [scopeId, userId],
  );
}

/** Latest first. */
export const findVisitors = (db: Queryable, scopeIds: string[]): Promise<Visitor[]> =>
  db.rows(
    `SELECT visitor.* FROM unnest($1::uuid[]) AS scope(id), LATERAL (
       SELECT scope_id AS "scopeId", user_id AS "userId", display_name AS "displayName",
         joined_at AS "joinedAt"
       FROM live_entries AS entry WHERE scope_id = scope.id AND NOT EXISTS (
         SELECT FROM memberships WHERE scope_id = scope.id AND user_id = entry.user_id)
       ORDER BY joined_at DESC LIMIT ${MAX_VISITORS}
     ) AS visitor`,
    [scopeIds],
  );

export const findLiveEntriesOf = (
  db: Queryable,
  userId: string,
): Promise<{ eventId: string; joinedAt: string }[]> =>
  db.rows(
    'SELECT scope_id AS "eventId", joined_at AS "joinedAt" FROM live_entries WHERE user_id = $1',
    [userId],
  );

export async function anonymizeLiveEntries(db: Queryable, userId: string): Promise<void> {
  await db.rows('UPDATE live_entries SET user_id = NULL, display_name = NULL WHERE user_id = $1', [
    userId,
  ]);
}

export async function deleteLiveEntry(
  db: Queryable,
  { scopeId, userId }: MemberKey,
): Promise<void> {
  await db.rows('DELETE FROM live_entries WHERE scope_id = $1 AND user_id = $2', [scopeId, userId]);
}
