import type { Queryable } from '../config/database';

interface HashedCode {
  salt: Buffer;
  codeHash: Buffer;
}

export async function replaceCode(
  db: Queryable,
  email: string,
  { salt, codeHash }: HashedCode,
  expiresAt: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, tries = 0`,
    [email, salt, codeHash, expiresAt],
  );
}

/** Spends one try, and returns the code unless it is dead. */
export const countTry = (
  db: Queryable,
  email: string,
  maxTries: number,
  now: Date,
): Promise<HashedCode | undefined> =>
  db.row<HashedCode>(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email = $1 AND tries < $2 AND expires_at > $3
     RETURNING salt, code_hash AS "codeHash"`,
    [email, maxTries, now],
  );

/** True for exactly one caller. */
export async function consumeCode(
  db: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const consumed = await db.row(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
    [email, codeHash],
  );
  return consumed !== undefined;
}

export async function deleteCode(db: Queryable, email: string): Promise<void> {
  await db.rows('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteExpiredCodes(db: Queryable, now: Date): Promise<void> {
  await db.rows('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
