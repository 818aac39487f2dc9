import type { Database, Queryable } from '../config/database';

export interface Session {
  userId: string;
  sessionId: string;
}

export async function insertSession(
  db: Queryable,
  userId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.rows('INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
    userId,
    tokenHash,
    expiresAt,
  ]);
}

/** It may have expired. Every call reads one, so its time is a number, which needs no parsing. */
export interface FoundSession extends Session {
  expiresAtMs: number;
}

const SESSION_FIELDS = `id AS "sessionId", user_id AS "userId",
  date_part('epoch', expires_at) * 1000 AS "expiresAtMs"`;

export const findSession = (db: Database, tokenHash: Buffer): Promise<FoundSession | undefined> =>
  db.lookUp(`SELECT ${SESSION_FIELDS} FROM sessions WHERE token_hash = $1`, [tokenHash]);

export const findSessions = (
  db: Queryable,
  tokenHashes: Buffer[],
): Promise<(FoundSession & { tokenHash: Buffer })[]> =>
  db.rows(
    `SELECT ${SESSION_FIELDS}, token_hash AS "tokenHash" FROM sessions WHERE token_hash = ANY($1)`,
    [tokenHashes],
  );

export async function extendSession(db: Queryable, id: string, expiresAt: Date): Promise<void> {
  await db.rows('UPDATE sessions SET expires_at = $2 WHERE id = $1', [id, expiresAt]);
}

export async function deleteSession(db: Queryable, id: string): Promise<void> {
  await db.rows('DELETE FROM sessions WHERE id = $1', [id]);
}

export const listSessionsOf = (db: Queryable, userId: string): Promise<{ expiresAt: string }[]> =>
  db.rows('SELECT expires_at AS "expiresAt" FROM sessions WHERE user_id = $1', [userId]);

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.rows('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

interface AccountState {
  sessionIds: string[];
  communityVisible: boolean;
}

/** What a rider's open sockets depend on. A deleted account has no sessions. */
export async function findAccountState(db: Queryable, userId: string): Promise<AccountState> {
  const [state] = await db.rows<AccountState>(
    `SELECT ARRAY(SELECT id FROM sessions WHERE user_id = $1) AS "sessionIds",
       EXISTS (SELECT FROM users WHERE id = $1 AND community_visible) AS "communityVisible"`,
    [userId],
  );
  return state;
}
