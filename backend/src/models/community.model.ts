import type { CommunityRider } from '@dustline/core/api/community';
import type { Queryable } from '../config/database';
import { NOT_DELETED } from './scope.model';

export interface Presence {
  userId: string;
  cell: number;
  seenAt: Date;
}

// $1 is the rider who asks.
const NOT_BLOCKED = `id NOT IN (
  SELECT blocked_id FROM blocks WHERE blocker_id = $1
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1)`;

/** Keeps nothing of a rider who has not opted in. */
export async function savePresences(db: Queryable, presences: Presence[]): Promise<void> {
  await db.rows(
    `UPDATE users SET community_cell = cell, community_seen_at = "seenAt"
     FROM json_to_recordset($1) AS seen("userId" uuid, cell integer, "seenAt" timestamptz)
     WHERE id = "userId" AND community_visible
       AND (community_seen_at IS NULL OR community_seen_at <= "seenAt")`,
    [JSON.stringify(presences)],
  );
}

export const findPresence = (
  db: Queryable,
  userId: string,
): Promise<{ cell: number; seenAt: string } | undefined> =>
  db.row(
    `SELECT community_cell AS cell, community_seen_at AS "seenAt" FROM users
     WHERE id = $1 AND community_cell IS NOT NULL`,
    [userId],
  );

const CLEAR_PRESENCE = 'UPDATE users SET community_cell = NULL, community_seen_at = NULL';

export async function deletePresence(db: Queryable, userId: string): Promise<void> {
  await db.rows(`${CLEAR_PRESENCE} WHERE id = $1`, [userId]);
}

export async function deletePresencesBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows(`${CLEAR_PRESENCE} WHERE community_cell IS NOT NULL AND community_seen_at < $1`, [
    moment,
  ]);
}

/** Reads the cells in the order given and stops when it has enough, however crowded they are. */
export const findRidersInCells = (
  db: Queryable,
  askerId: string,
  cells: number[],
  seenSince: Date,
  limit: number,
): Promise<(CommunityRider & { cell: number; seenAt: string; memberSince: string })[]> =>
  db.rows(
    `SELECT rider.*, cell
     FROM unnest($2::integer[]) WITH ORDINALITY AS cells(cell, rank), LATERAL (
       SELECT id, display_name AS "displayName", vehicle, community_seen_at AS "seenAt",
         to_char(created_at, 'YYYY-MM') AS "memberSince"
       FROM users
       WHERE community_cell = cell AND community_seen_at > $3 AND community_visible
         AND id <> $1 AND ${NOT_BLOCKED}
       ORDER BY community_seen_at DESC LIMIT $4
     ) AS rider
     ORDER BY rank LIMIT $4`,
    [askerId, cells, seenSince, limit],
  );

export async function findVisibleAmong(
  db: Queryable,
  askerId: string,
  otherIds: string[],
): Promise<string[]> {
  const visible = await db.rows<{ id: string }>(
    `SELECT id FROM users WHERE id = ANY($2) AND community_visible AND ${NOT_BLOCKED}`,
    [askerId, otherIds],
  );
  return visible.map(({ id }) => id);
}

export const findBlocked = (db: Queryable, userId: string): Promise<CommunityRider[]> =>
  db.rows(
    `SELECT blocked_id AS id, coalesce(blocked_name, 'Hidden rider') AS "displayName",
       blocked_vehicle AS vehicle
     FROM blocks WHERE blocker_id = $1 ORDER BY blocked_name, blocked_id`,
    [userId],
  );

const RIDE_TOGETHER = `EXISTS (
  SELECT FROM memberships AS mine JOIN memberships AS theirs USING (scope_id)
    JOIN scopes ON scopes.id = scope_id
  WHERE mine.user_id = $1 AND theirs.user_id = $2 AND ${NOT_DELETED})`;

/**
 * Keeps the name and vehicle that the blocker can see now, which is none if the other blocked
 * first. False for a rider who is neither in the community nor in a scope of the blocker's.
 */
export async function insertBlock(
  db: Queryable,
  userId: string,
  otherId: string,
): Promise<boolean> {
  return !!(await db.row(
    `INSERT INTO blocks SELECT $1, id, seen.* FROM users LEFT JOIN (
       SELECT display_name, vehicle FROM users
       WHERE id = $2 AND (${NOT_BLOCKED} OR ${RIDE_TOGETHER})
     ) AS seen ON true
     WHERE id = $2 AND id <> $1 AND (community_visible OR ${RIDE_TOGETHER})
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET blocked_id = $2 RETURNING blocked_id`,
    [userId, otherId],
  ));
}

export async function deleteBlock(db: Queryable, userId: string, otherId: string): Promise<void> {
  await db.rows('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [userId, otherId]);
}
