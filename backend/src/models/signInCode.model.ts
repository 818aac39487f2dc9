import type { Queryable } from '../config/database';

interface HashedCode {
  salt: Buffer;
  codeHash: Buffer;
}

/** An address, and the network from which someone wants to sign in to it. */
export interface CodeKey {
  email: string;
  network: string;
}

const TRIES_FROM_HERE = 'CASE WHEN network = $2 THEN tries ELSE tries_elsewhere END';

// The newest counts wherever it was asked for, since a phone may change networks meanwhile.
const CODES_IN_REACH = `email = $1 AND expires_at > $3 AND network IN (
  $2, (SELECT network FROM sign_in_codes WHERE email = $1 ORDER BY expires_at DESC LIMIT 1))`;

export async function replaceCode(
  db: Queryable,
  { email, network }: CodeKey,
  { salt, codeHash }: HashedCode,
  expiresAt: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO sign_in_codes (email, network, salt, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email, network) DO UPDATE
       SET salt = $3, code_hash = $4, expires_at = $5, tries = 0, tries_elsewhere = 0`,
    [email, network, salt, codeHash, expiresAt],
  );
}

/** Spends one try of each code that this network may still guess at, and returns those. */
export const countTry = (
  db: Queryable,
  { email, network }: CodeKey,
  maxTries: number,
  now: Date,
): Promise<(HashedCode & { triesLeft: number })[]> =>
  db.rows(
    `UPDATE sign_in_codes
     SET tries = tries + (network = $2)::int, tries_elsewhere = tries_elsewhere + (network <> $2)::int
     WHERE ${CODES_IN_REACH} AND ${TRIES_FROM_HERE} < $4
     RETURNING salt, code_hash AS "codeHash", $4 - ${TRIES_FROM_HERE} AS "triesLeft"`,
    [email, network, now, maxTries],
  );

export const hasUnexpiredCode = async (
  db: Queryable,
  { email, network }: CodeKey,
  now: Date,
): Promise<boolean> =>
  !!(await db.row(`SELECT FROM sign_in_codes WHERE ${CODES_IN_REACH}`, [email, network, now]));

export const hasUsedUpCode = async (
  db: Queryable,
  { email, network }: CodeKey,
  maxTries: number,
): Promise<boolean> =>
  !!(await db.row('SELECT FROM sign_in_codes WHERE email = $1 AND network = $2 AND tries >= $3', [
    email,
    network,
    maxTries,
  ]));

export async function insertLongCode(
  db: Queryable,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.rows('INSERT INTO long_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)', [
    email,
    codeHash,
    expiresAt,
  ]);
}

/** With no hash, any one counts. */
export const hasLongCode = async (
  db: Queryable,
  email: string,
  validAt: Date,
  codeHash?: Buffer,
): Promise<boolean> =>
  !!(await db.row(
    `SELECT FROM long_codes
     WHERE email = $1 AND expires_at > $2 AND code_hash = coalesce($3, code_hash)`,
    [email, validAt, codeHash],
  ));

const deletingCodes = (condition: string): string => `
  WITH short AS (DELETE FROM sign_in_codes WHERE ${condition} RETURNING code_hash),
    long AS (DELETE FROM long_codes WHERE ${condition} RETURNING code_hash)
  SELECT code_hash AS "codeHash" FROM short UNION ALL SELECT code_hash FROM long`;

export const deleteCodes = (db: Queryable, email: string): Promise<{ codeHash: Buffer }[]> =>
  db.rows(deletingCodes('email = $1'), [email]);

/** Ends all the address's codes. True for exactly one caller. */
export const consumeCode = async (db: Queryable, email: string, hash: Buffer): Promise<boolean> =>
  (await deleteCodes(db, email)).some(({ codeHash }) => codeHash.equals(hash));

export async function deleteExpiredCodes(db: Queryable, now: Date): Promise<void> {
  await db.rows(deletingCodes('expires_at <= $1'), [now]);
}
