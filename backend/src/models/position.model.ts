import type { HeldPosition } from '@dustline/core/live/heldPosition';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

async function selectPositions(
  db: Queryable,
  column: 'scope_id' | 'user_id',
  ids: string[],
): Promise<HeldPosition[]> {
  const rows = await db.rows<{ position: HeldPosition }>(
    `SELECT last_position AS position FROM memberships
     WHERE ${column} = ANY($1) AND last_position IS NOT NULL`,
    [ids],
  );
  return rows.map(({ position }) => position);
}

export const findPositionsIn = (db: Queryable, scopeIds: string[]): Promise<HeldPosition[]> =>
  selectPositions(db, 'scope_id', scopeIds);

export const findPositionsOf = (db: Queryable, userId: string): Promise<HeldPosition[]> =>
  selectPositions(db, 'user_id', [userId]);

/** Of the places where the rider is sharing, or of one of them, that with the latest position. */
export const findLatestSharing = (
  db: Queryable,
  userId: string,
  scopeId?: string,
): Promise<{ position: HeldPosition | null } | undefined> =>
  db.row(
    `SELECT last_position AS position FROM memberships
     WHERE user_id = $1 AND sharing AND scope_id = coalesce($2, scope_id)
     ORDER BY last_position->'ts' DESC NULLS LAST LIMIT 1`,
    [userId, scopeId],
  );

/** Passes over a membership that is being changed, so that a batch can be in no deadlock. */
export async function savePositions(db: Queryable, positions: HeldPosition[]): Promise<void> {
  await db.rows(
    `UPDATE memberships SET last_position = newer.position
     FROM (
       SELECT scope_id, user_id, position
       FROM jsonb_array_elements($1) AS position, LATERAL (
         SELECT scope_id, user_id FROM memberships
         WHERE scope_id = (position->>'scopeId')::uuid AND user_id = (position->>'userId')::uuid
           AND sharing AND (last_position IS NULL OR last_position->'ts' <= position->'ts')
         FOR NO KEY UPDATE SKIP LOCKED
       ) AS member
     ) AS newer
     WHERE memberships.scope_id = newer.scope_id AND memberships.user_id = newer.user_id`,
    [JSON.stringify(positions)],
  );
}

/** That of a rider who has yet to check in is kept, since a search would start from it. */
export async function deletePositionsBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows(
    `UPDATE memberships SET last_position = NULL WHERE (last_position->'ts')::numeric < $1
       AND user_id NOT IN (SELECT user_id FROM deadlines WHERE state <> 'closed')`,
    [moment.getTime()],
  );
}

/** Removes a rider's positions, except where a phone that is still signed in rode last. */
export const deletePositionsOfSignedOut = (
  db: Queryable,
  userId: string,
): Promise<{ scopeId: string }[]> =>
  db.rows(
    `WITH kept AS (
       UPDATE deadlines SET kept_position = NULL
       WHERE user_id = $1 AND kept_position IS NOT NULL AND NOT EXISTS (
         SELECT FROM sessions WHERE user_id = $1 AND id::text = kept_position->>'ridingSessionId')
     )
     UPDATE memberships SET last_position = NULL
     WHERE user_id = $1 AND sharing AND NOT EXISTS (
       SELECT FROM sessions WHERE user_id = $1 AND id::text = last_position->>'ridingSessionId')
     RETURNING scope_id AS "scopeId"`,
    [userId],
  );

export async function deletePosition(db: Queryable, { scopeId, userId }: MemberKey): Promise<void> {
  await db.rows(
    'UPDATE memberships SET last_position = NULL WHERE scope_id = $1 AND user_id = $2',
    [scopeId, userId],
  );
}
