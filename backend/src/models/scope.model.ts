import type { EventDay, EventState, RideEvent, Scope } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';

export interface StoredDay extends Omit<EventDay, 'options'> {
  options: { id: string; name: string; routeId: string | null }[];
}

type PlanField =
  'name' | 'listed' | 'description' | 'maxRiders' | 'dayIndex' | 'startAt' | 'meetLat' | 'meetLon';

/** A group or an event. A group has no use for the fields of an event's plan. */
export interface ScopeRow extends Pick<RideEvent, PlanField> {
  id: string;
  type: Scope['type'];
  code: string;
  ownerId: string | null;
  state: EventState;
  days: StoredDay[];
  entriesClosed: boolean;
  endReason: RideEvent['endReason'];
  createdAt: string;
}

const SCOPE_FIELDS = `id, type, name, code, owner_id AS "ownerId", state, listed,
  description, max_riders AS "maxRiders", days, day_index AS "dayIndex",
  start_at AS "startAt", meet_lat AS "meetLat", meet_lon AS "meetLon",
  entries_closed AS "entriesClosed", end_reason AS "endReason", created_at AS "createdAt"`;

// A deleted group's row stays for as long as an open SOS needs its members.
export const NOT_DELETED = `NOT (type = 'group' AND state = 'ended')`;

const HAS_OPEN_ALERT = `EXISTS (
  SELECT FROM sos_scopes JOIN sos_alerts ON sos_alerts.id = alert_id
  WHERE scope_id = scopes.id AND NOT resolved)`;

/** False if there is one with this id already. */
export async function insertScope(
  db: Queryable,
  scope: Pick<ScopeRow, 'id' | 'type' | 'name' | 'code' | 'ownerId' | 'state'>,
  now: Date,
): Promise<boolean> {
  return !!(await db.row(
    `INSERT INTO scopes (id, type, name, code, owner_id, state, went_live, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6 = 'live', $7) ON CONFLICT (id) DO NOTHING RETURNING id`,
    [scope.id, scope.type, scope.name, scope.code, scope.ownerId, scope.state, now],
  ));
}

/** Makes other changes to this scope wait for the transaction. An SOS to it does not wait. */
export const lockScope = (tx: Queryable, id: string): Promise<ScopeRow | undefined> =>
  tx.row(`SELECT ${SCOPE_FIELDS} FROM scopes WHERE id = $1 AND ${NOT_DELETED} FOR NO KEY UPDATE`, [
    id,
  ]);

export const findScopes = (
  db: Queryable,
  ids: string[],
): Promise<(ScopeRow & { ownerName: string | null; riderCount: number })[]> =>
  db.rows(
    `SELECT ${SCOPE_FIELDS},
       (SELECT display_name FROM users WHERE users.id = owner_id) AS "ownerName",
       (SELECT count(*)::int FROM memberships WHERE scope_id = scopes.id) AS "riderCount"
     FROM scopes WHERE id = ANY($1) AND ${NOT_DELETED} ORDER BY array_position($1, id)`,
    [ids],
  );

export const findScopeByCode = (db: Queryable, code: string): Promise<ScopeRow | undefined> =>
  db.row(`SELECT ${SCOPE_FIELDS} FROM scopes WHERE code = $1`, [code]);

export async function findListedEventIds(
  db: Queryable,
  since: { scheduled: Date; live: Date },
  after: { afterStartAt?: string; afterId?: string },
  limit: number,
): Promise<string[]> {
  const events = await db.rows<{ id: string }>(
    `SELECT id FROM scopes
     WHERE listed AND state IN ('scheduled', 'live')
       AND start_at > $2 AND (state = 'live' OR start_at > $1)
       AND ($3::timestamptz IS NULL OR (start_at, id) > ($3, $4))
     ORDER BY start_at, id LIMIT $5`,
    [
      since.scheduled,
      since.live,
      after.afterStartAt && new Date(after.afterStartAt),
      after.afterId,
      limit,
    ],
  );
  return events.map(({ id }) => id);
}

export async function updateScope(
  db: Queryable,
  id: string,
  {
    name,
    code,
    ownerId,
    listed,
    description,
    entriesClosed,
    maxRiders,
  }: Partial<Omit<ScopeRow, 'days'>>,
): Promise<void> {
  await db.rows(
    `UPDATE scopes SET name = coalesce($2, name), code = coalesce($3, code),
       owner_id = coalesce($4, owner_id), listed = coalesce($5, listed),
       description = coalesce($6, description), entries_closed = coalesce($7, entries_closed),
       max_riders = CASE WHEN $9 THEN max_riders ELSE $8 END
     WHERE id = $1`,
    [
      id,
      name,
      code,
      ownerId,
      listed,
      description,
      entriesClosed,
      maxRiders,
      maxRiders === undefined,
    ],
  );
}

/** The present day's start is repeated in columns, by which events are listed. */
export async function updateDays(
  db: Queryable,
  id: string,
  days: StoredDay[],
  dayIndex: number,
): Promise<void> {
  const { startAt, meetLat, meetLon } = days[dayIndex];
  await db.rows(
    `UPDATE scopes SET days = $2, day_index = $3, start_at = $4, meet_lat = $5, meet_lon = $6
     WHERE id = $1`,
    [id, JSON.stringify(days), dayIndex, startAt, meetLat, meetLon],
  );
}

export async function advanceScope(
  db: Queryable,
  id: string,
  state: EventState,
  now: Date,
): Promise<void> {
  await db.rows(
    `UPDATE scopes SET state = $2, went_live = went_live OR $2 = 'live', went_live_at = $3
     WHERE id = $1`,
    [id, state, state === 'live' ? now : null],
  );
}

/**
 * Events that were never started, live ones in which no position is left, and those that have been
 * live for longest, whoever still shares. An open alert keeps its event going.
 */
export const lockForgottenEvents = (
  tx: Queryable,
  before: { deserted: Date; inUse: Date },
): Promise<{ id: string; wentLive: boolean }[]> =>
  tx.rows(
    `SELECT id, went_live AS "wentLive" FROM scopes
     WHERE type = 'event' AND NOT ${HAS_OPEN_ALERT} AND CASE state
       WHEN 'scheduled' THEN greatest(start_at, created_at) < $1
       WHEN 'live' THEN went_live_at < $2 OR went_live_at < $1 AND NOT EXISTS (
         SELECT FROM memberships WHERE scope_id = scopes.id AND last_position IS NOT NULL)
     END
     FOR NO KEY UPDATE SKIP LOCKED`,
    [before.deserted, before.inUse],
  );

export async function markScopeEnded(
  db: Queryable,
  id: string,
  reason: RideEvent['endReason'],
  now: Date,
): Promise<void> {
  await db.rows(`UPDATE scopes SET state = 'ended', end_reason = $2, ended_at = $3 WHERE id = $1`, [
    id,
    reason,
    now,
  ]);
}

export async function deleteScope(db: Queryable, id: string): Promise<void> {
  await db.rows('DELETE FROM scopes WHERE id = $1', [id]);
}

/** Those that the rider owns or is in, and that have nobody else. */
export async function deleteScopesOnlyOf(db: Queryable, userId: string): Promise<void> {
  await db.rows(
    `DELETE FROM scopes WHERE id IN (
       SELECT id FROM scopes WHERE owner_id = $1
       UNION ALL SELECT scope_id FROM memberships WHERE user_id = $1
     ) AND NOT EXISTS (SELECT FROM memberships WHERE scope_id = scopes.id AND user_id <> $1)`,
    [userId],
  );
}

export async function deleteScopesEndedBefore(db: Queryable, moment: Date): Promise<void> {
  await db.rows(`DELETE FROM scopes WHERE ended_at < $1 AND NOT ${HAS_OPEN_ALERT}`, [moment]);
}
