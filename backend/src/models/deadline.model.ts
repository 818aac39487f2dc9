import type { HeldPosition } from '@dustline/core/live/heldPosition';
import type { BackBy, BackByRequest, OverdueRider } from '@dustline/core/schemas/backBy';
import type { PlannedRoute } from '@dustline/core/schemas/watch';
import { SECOND_MS } from '@dustline/core/time';
import type { Queryable } from '../config/database';
import type { OwnKey } from './contact.model';
import { NOT_DELETED } from './scope.model';

export interface Deadline extends Omit<BackBy, 'dueInS' | 'routeName'> {
  dueAt: string;
  route: PlannedRoute | null;
  /** The rider's last, where someone else has ended their sharing. */
  keptPosition: HeldPosition | null;
}

// A group that the rider has left is no longer told.
const DEADLINE_FIELDS = `id, revision, due_at AS "dueAt", route, state = 'overdue' AS overdue,
  kept_position AS "keptPosition", (
  SELECT scope_id FROM memberships JOIN scopes ON scopes.id = scope_id
  WHERE scope_id = deadlines.scope_id AND user_id = deadlines.user_id AND ${NOT_DELETED}
) AS "scopeId"`;

export const findOpenDeadline = (db: Queryable, userId: string): Promise<Deadline | undefined> =>
  db.row(`SELECT ${DEADLINE_FIELDS} FROM deadlines WHERE user_id = $1 AND state <> 'closed'`, [
    userId,
  ]);

/** It cannot pass until the transaction ends. */
export const lockOpenDeadline = (tx: Queryable, userId: string): Promise<Deadline | undefined> =>
  tx.row(
    `SELECT ${DEADLINE_FIELDS} FROM deadlines WHERE user_id = $1 AND state <> 'closed' FOR UPDATE`,
    [userId],
  );

export const findDeadlinesOf = (db: Queryable, userId: string): Promise<Deadline[]> =>
  db.rows(`SELECT ${DEADLINE_FIELDS}, state FROM deadlines WHERE user_id = $1 ORDER BY due_at`, [
    userId,
  ]);

/** Whether the rider has checked in from it, or has changed it since this revision. */
export const isSuperseded = async (
  db: Queryable,
  { userId, id }: OwnKey,
  revision: number,
): Promise<boolean> =>
  !!(await db.row(
    `SELECT FROM deadlines WHERE user_id = $1 AND id = $2 AND (state = 'closed' OR revision > $3)`,
    [userId, id, revision],
  ));

/**
 * One that is overdue stays so, unless it is put in the future. A closed copy then tells its group
 * that the rider has turned up, since the new time may be for another. True if it is overdue.
 */
export async function upsertDeadline(
  tx: Queryable,
  { userId, id }: OwnKey,
  { revision, dueInS, scopeId, route }: BackByRequest,
  now: number,
): Promise<boolean> {
  const dueAt = new Date(now + dueInS * SECOND_MS);
  const [{ overdue }] = await tx.rows<{ overdue: boolean }>(
    `WITH turned_up AS (
       INSERT INTO deadlines (user_id, id, revision, state, due_at, scope_id, overdue_at, changed_at)
       SELECT user_id, gen_random_uuid(), 0, 'closed', due_at, scope_id, overdue_at, $8::timestamptz
       FROM deadlines WHERE user_id = $1 AND id = $2 AND state = 'overdue' AND $4::timestamptz > $8
     )
     INSERT INTO deadlines AS held (user_id, id, revision, state, due_at, scope_id, route, changed_at)
     VALUES ($1, $2, $3, 'waiting', $4,
       (SELECT scope_id FROM memberships WHERE scope_id = $5 AND user_id = $1), $6, $8)
     ON CONFLICT (user_id, id) DO UPDATE SET revision = $3, due_at = $4, changed_at = $8,
       state = CASE WHEN $4 > $8 THEN 'waiting' ELSE held.state END,
       overdue_at = CASE WHEN $4 <= $8 THEN held.overdue_at END,
       scope_id = CASE WHEN held.state = 'overdue' AND $4 <= $8 THEN held.scope_id
                       ELSE coalesce(excluded.scope_id, held.scope_id) END,
       route = CASE WHEN $7 THEN $6 ELSE held.route END
     RETURNING state = 'overdue' AS overdue`,
    [userId, id, revision, dueAt, scopeId, route, route !== undefined, new Date(now)],
  );
  return overdue;
}

/** Also one that has yet to arrive, which then never starts. */
export async function closeDeadline(
  tx: Queryable,
  { userId, id }: OwnKey,
  now: Date,
): Promise<void> {
  await tx.rows(
    `INSERT INTO deadlines (user_id, id, revision, state, due_at, changed_at)
     VALUES ($1, $2, 0, 'closed', $3, $3)
     ON CONFLICT (user_id, id) DO UPDATE
     SET state = 'closed', route = NULL, kept_position = NULL, changed_at = $3`,
    [userId, id, now],
  );
}

/** For riders, or one of them, whose sharing is about to be ended for them before they are back. */
export async function keepPositionsIn(
  tx: Queryable,
  scopeId: string,
  userId?: string,
): Promise<void> {
  await tx.rows(
    `UPDATE deadlines SET kept_position = last_position FROM memberships AS member
     WHERE member.scope_id = $1 AND member.user_id = coalesce($2, member.user_id)
       AND deadlines.user_id = member.user_id AND state <> 'closed'
       AND last_position->'ts' > coalesce(kept_position->'ts', '0')`,
    [scopeId, userId],
  );
}

export async function deleteKeptPosition(tx: Queryable, userId: string): Promise<void> {
  await tx.rows(
    'UPDATE deadlines SET kept_position = NULL WHERE user_id = $1 AND kept_position IS NOT NULL',
    [userId],
  );
}

export const markOverdue = (
  tx: Queryable,
  now: Date,
): Promise<{ userId: string; scopeId: string | null }[]> =>
  tx.rows(
    `UPDATE deadlines SET state = 'overdue', overdue_at = $1, changed_at = $1
     WHERE (user_id, id) IN (
       SELECT user_id, id FROM deadlines WHERE state = 'waiting' AND due_at <= $1
       FOR UPDATE SKIP LOCKED)
     RETURNING user_id AS "userId", scope_id AS "scopeId"`,
    [now],
  );

/** In the rider's groups and events, each with no position but the one that they share there. */
export const findOverdueRiders = (
  db: Queryable,
  userId: string,
  now: Date,
): Promise<OverdueRider[]> =>
  db.rows(
    `SELECT deadline.user_id AS "userId", overdue_at AS "overdueAt", display_name AS name,
       scope_id AS "scopeId", extract(epoch FROM $2 - due_at)::float8 AS "dueAgoS",
       state <> 'overdue' AS "turnedUp", CASE WHEN state = 'overdue' THEN route END AS route,
       CASE WHEN state = 'overdue' AND seen IS NOT NULL THEN json_build_object(
         'lat', seen->'lat', 'lon', seen->'lon', 'batteryPct', seen->'batteryPct',
         'fixAgoS', extract(epoch FROM $2::timestamptz) - (seen->'ts')::float8 / 1000
       ) END AS position
     FROM deadlines AS deadline
     JOIN memberships USING (scope_id, user_id) JOIN users ON users.id = user_id
     CROSS JOIN LATERAL (SELECT coalesce(last_position,
       CASE WHEN kept_position->>'scopeId' = scope_id::text THEN kept_position END) AS seen) AS latest
     WHERE user_id <> $1 AND overdue_at IS NOT NULL
       AND (state = 'overdue' OR changed_at > $2 - interval '7 days')
       AND scope_id IN (
         SELECT scope_id FROM memberships JOIN scopes ON scopes.id = scope_id
         WHERE user_id = $1 AND ${NOT_DELETED})
     ORDER BY state <> 'overdue', overdue_at DESC LIMIT 50`,
    [userId, now],
  );

export async function deleteDeadlinesUnchangedSince(db: Queryable, moment: Date): Promise<void> {
  await db.rows(`DELETE FROM deadlines WHERE changed_at < $1 AND state <> 'waiting'`, [moment]);
}
