import type { Profile, User } from '@dustline/core/schemas/user';
import type { Queryable } from '../config/database';

const COLUMNS: Record<keyof User, string> = {
  id: 'id',
  email: 'email',
  displayName: 'display_name',
  vehicle: 'vehicle',
  units: 'units',
  defaultColor: 'default_color',
  communityVisible: 'community_visible',
  safetyAccepted: 'safety_accepted',
  warnSteep: 'warn_steep',
  warnOncoming: 'warn_oncoming',
  warnOffRoute: 'warn_off_route',
  gradeThresholdPct: 'grade_threshold_pct',
  voice: 'voice',
  tankRangeKm: 'tank_range_km',
  createdAt: 'created_at',
};

const USER_FIELDS = Object.entries(COLUMNS)
  .map(([field, column]) => `${column} AS "${field}"`)
  .join(', ');

export const findUser = (db: Queryable, id: string): Promise<User | undefined> =>
  db.row<User>(`SELECT ${USER_FIELDS} FROM users WHERE id = $1`, [id]);

export async function ensureUser(db: Queryable, email: string): Promise<User> {
  const [user] = await db.rows<User>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_FIELDS}`,
    [email],
  );
  return user;
}

export async function updateUser(
  db: Queryable,
  id: string,
  changes: Partial<Profile>,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof Profile)[];
  if (fields.length === 0) return;
  const assignments = fields.map((field, i) => `${COLUMNS[field]} = $${i + 2}`).join(', ');
  await db.rows(`UPDATE users SET ${assignments} WHERE id = $1`, [
    id,
    ...fields.map((field) => changes[field]),
  ]);
}

/** Holds off the rider's other writes, and their deletion, until the transaction ends. */
export const lockUser = async (tx: Queryable, id: string): Promise<boolean> =>
  (await tx.row('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [id])) !== undefined;

export async function deleteUser(db: Queryable, id: string): Promise<void> {
  await db.rows('DELETE FROM users WHERE id = $1', [id]);
}
