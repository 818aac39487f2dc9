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

export interface FoundSession extends Session {
  tokenHash: Buffer;
  expiresAt: string;
}

const UNEXPIRED_SESSIONS = `
  SELECT id AS "sessionId", user_id AS "userId", token_hash AS "tokenHash", expires_at AS "expiresAt"
  FROM sessions WHERE expires_at > $2`;

export const findSession = (
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<FoundSession | undefined> =>
  db.lookUp(`${UNEXPIRED_SESSIONS} AND token_hash = $1`, [tokenHash, now]);

export const findSessions = (
  db: Queryable,
  tokenHashes: Buffer[],
  now: Date,
): Promise<FoundSession[]> =>
  db.rows(`${UNEXPIRED_SESSIONS} AND token_hash = ANY($1)`, [tokenHashes, now]);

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
