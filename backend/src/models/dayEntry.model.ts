import type { RiderResult } from '@dustline/core/api/rally';
import type { DayEntry, RiderStatus } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

export type EntryKey = MemberKey & { dayId: string };

export const ENTRY_JSON = `json_build_object('dayId', day_id, 'optionId', option_id,
  'status', status, 'statusAt', status_at, 'byCrew', by_crew)`;

const ON_CONFLICT = 'ON CONFLICT (scope_id, user_id, day_id) DO UPDATE SET';
const NEW_STATUS = `status = excluded.status, status_at = excluded.status_at,
  by_crew = excluded.by_crew, rider_name = excluded.rider_name`;

export async function saveOption(
  db: Queryable,
  { scopeId, userId, dayId }: EntryKey,
  optionId: string,
  isPast: boolean,
): Promise<void> {
  await db.rows(
    `INSERT INTO day_entries (scope_id, user_id, day_id, option_id, is_past)
     VALUES ($1, $2, $3, $4, $5) ${ON_CONFLICT} option_id = $4`,
    [scopeId, userId, dayId, optionId, isPast],
  );
}

/** Does nothing if a later one is stored. */
export async function saveStatus(
  db: Queryable,
  { scopeId, userId, dayId }: EntryKey,
  {
    status,
    at,
    byCrew,
    isPast,
  }: { status: RiderStatus | null; at: Date; byCrew: boolean; isPast: boolean },
): Promise<void> {
  await db.rows(
    `INSERT INTO day_entries AS entry
       (scope_id, user_id, day_id, status, status_at, by_crew, is_past, rider_name)
     SELECT $1, id, $3, $4, $5, $6, $7, display_name FROM users WHERE id = $2
     ${ON_CONFLICT} ${NEW_STATUS} WHERE entry.status_at IS NULL OR entry.status_at <= $5`,
    [scopeId, userId, dayId, status, at, byCrew, isPast],
  );
}

/** What the board saw overrules nobody's word. A start has no time, so a late word overrules it. */
export async function saveSeenStatus(
  db: Queryable,
  { scopeId, dayId }: Omit<EntryKey, 'userId'>,
  userIds: string[],
  status: 'started' | 'finished',
  now: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO day_entries AS entry
       (scope_id, user_id, day_id, status, status_at, by_crew, rider_name)
     SELECT scope_id, user_id, $2, $4, $5, true, display_name
     FROM memberships JOIN users ON id = user_id WHERE scope_id = $1 AND user_id = ANY($3)
     ${ON_CONFLICT} ${NEW_STATUS}
     WHERE entry.status IS NULL OR entry.status = 'started' AND $4 = 'finished'`,
    [scopeId, dayId, userIds, status, status === 'finished' ? now : null],
  );
}

export async function markDayPast(db: Queryable, scopeId: string, dayId: string): Promise<void> {
  await db.rows('UPDATE day_entries SET is_past = true WHERE scope_id = $1 AND day_id = $2', [
    scopeId,
    dayId,
  ]);
}

export const findResults = (db: Queryable, scopeId: string): Promise<RiderResult[]> =>
  db.rows(
    `SELECT user_id AS "userId", coalesce(display_name, rider_name) AS "displayName",
       coalesce(entries, '[]') AS entries
     FROM (
       SELECT user_id, display_name FROM memberships JOIN users ON id = user_id WHERE scope_id = $1
     ) AS member FULL JOIN (
       SELECT user_id, json_agg(${ENTRY_JSON}) AS entries,
         max(rider_name) FILTER (WHERE status IS NOT NULL) AS rider_name
       FROM day_entries WHERE scope_id = $1 GROUP BY user_id
     ) AS entrant USING (user_id)
     WHERE coalesce(display_name, rider_name) IS NOT NULL`,
    [scopeId],
  );

export const findDayEntriesOf = (
  db: Queryable,
  userId: string,
): Promise<{ eventId: string; entry: DayEntry }[]> =>
  db.rows(
    `SELECT scope_id AS "eventId", ${ENTRY_JSON} AS entry FROM day_entries WHERE user_id = $1`,
    [userId],
  );

export async function deleteDayEntries(
  db: Queryable,
  { scopeId, userId }: MemberKey,
): Promise<void> {
  await db.rows('DELETE FROM day_entries WHERE scope_id = $1 AND user_id = $2', [scopeId, userId]);
}

export async function deleteEntriesOfOtherDays(
  db: Queryable,
  scopeId: string,
  dayIds: string[],
): Promise<void> {
  await db.rows('DELETE FROM day_entries WHERE scope_id = $1 AND day_id <> ALL($2)', [
    scopeId,
    dayIds,
  ]);
}
