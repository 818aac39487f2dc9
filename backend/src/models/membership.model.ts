import type { Membership, Role } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';
import { ENTRY_JSON } from './dayEntry.model';

export type MemberKey = Pick<Membership, 'scopeId' | 'userId'>;

const SELECT_MEMBERS = `
  SELECT user_id AS "userId", type AS "scopeType", scope_id AS "scopeId", role,
    joined_at AS "joinedAt", display_name AS "displayName", vehicle, sharing,
    (SELECT json_agg(${ENTRY_JSON}) FROM day_entries AS entry
     WHERE entry.scope_id = scopes.id AND entry.user_id = users.id AND NOT is_past) AS entries
  FROM memberships JOIN users ON users.id = user_id JOIN scopes ON scopes.id = scope_id`;

export const findMember = (
  db: Queryable,
  { scopeId, userId }: MemberKey,
): Promise<Membership | undefined> =>
  db.row(`${SELECT_MEMBERS} WHERE scope_id = $1 AND user_id = $2`, [scopeId, userId]);

/** Longest-standing first. */
export const findMembers = (db: Queryable, scopeIds: string[]): Promise<Membership[]> =>
  db.rows(`${SELECT_MEMBERS} WHERE scope_id = ANY($1) ORDER BY join_order`, [scopeIds]);

export const findCrew = (db: Queryable, scopeId: string): Promise<Membership[]> =>
  db.rows(`${SELECT_MEMBERS} WHERE scope_id = $1 AND role IN ('organizer', 'sweeper')`, [scopeId]);

export async function findScopeIdsOf(
  db: Queryable,
  userId: string,
  which: 'all' | 'unended',
): Promise<string[]> {
  const scopes = await db.rows<{ id: string }>(
    `SELECT id FROM memberships JOIN scopes ON id = scope_id
     WHERE user_id = $1 AND ($2 = 'all' OR state <> 'ended') ORDER BY join_order`,
    [userId, which],
  );
  return scopes.map(({ id }) => id);
}

export async function countMembers(db: Queryable, scopeId: string): Promise<number> {
  const [{ count }] = await db.rows<{ count: number }>(
    'SELECT count(*)::int FROM memberships WHERE scope_id = $1',
    [scopeId],
  );
  return count;
}

export async function insertMember(
  db: Queryable,
  { scopeId, userId, role, sharing }: MemberKey & Pick<Membership, 'role' | 'sharing'>,
  now: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO memberships (scope_id, user_id, role, sharing, joined_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [scopeId, userId, role, sharing, now],
  );
}

export async function updateRole(
  db: Queryable,
  { scopeId, userId }: MemberKey,
  role: Role,
): Promise<void> {
  await db.rows('UPDATE memberships SET role = $3 WHERE scope_id = $1 AND user_id = $2', [
    scopeId,
    userId,
    role,
  ]);
}

export async function updateSharing(
  db: Queryable,
  { scopeId, userId }: MemberKey,
  sharing: boolean,
): Promise<void> {
  await db.rows(
    `UPDATE memberships SET sharing = $3, last_position = CASE WHEN $3 THEN last_position END
     WHERE scope_id = $1 AND user_id = $2`,
    [scopeId, userId, sharing],
  );
}

export async function stopAllSharing(db: Queryable, scopeId: string): Promise<void> {
  await db.rows(
    'UPDATE memberships SET sharing = false, last_position = NULL WHERE scope_id = $1',
    [scopeId],
  );
}

export async function deleteMember(db: Queryable, { scopeId, userId }: MemberKey): Promise<void> {
  await db.rows('DELETE FROM memberships WHERE scope_id = $1 AND user_id = $2', [scopeId, userId]);
}

export async function insertBan(db: Queryable, { scopeId, userId }: MemberKey): Promise<void> {
  await db.rows(
    `INSERT INTO bans SELECT $1, address_digest($1, email) FROM users WHERE id = $2
     ON CONFLICT DO NOTHING`,
    [scopeId, userId],
  );
}

export async function deleteBans(db: Queryable, scopeId: string): Promise<void> {
  await db.rows('DELETE FROM bans WHERE scope_id = $1', [scopeId]);
}

export const isBanned = async (db: Queryable, { scopeId, userId }: MemberKey): Promise<boolean> =>
  !!(await db.row(
    `SELECT FROM bans, users
     WHERE scope_id = $1 AND id = $2 AND digest = address_digest($1, email)`,
    [scopeId, userId],
  ));
