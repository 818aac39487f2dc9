import type { SosAlert, SosRequest } from '@dustline/core/schemas/sos';
import { SECOND_MS } from '@dustline/core/time';
import type { Queryable } from '../config/database';

/** What differs between the riders who see one alert. */
interface Viewpoint extends Pick<
  SosAlert,
  'scopeId' | 'canResolve' | 'closedFor' | 'predatesJoining'
> {
  closed: boolean;
  closedByName: string | null;
}

/** Where it is closed it reads as resolved, and tells nothing more of its sender. */
export function alertSeenFrom({ closed, closedByName, ...alert }: SosAlert & Viewpoint): SosAlert {
  if (!closed) return alert;
  return {
    ...alert,
    state: 'resolved',
    resolvedByName: closedByName,
    lat: null,
    lon: null,
    fixAgoS: null,
  };
}

const VIEWPOINT_FIELDS = `
  seen.scope_id AS "scopeId", can_resolve AS "canResolve",
  joined_at > greatest(held_at, fix_at) + interval '1 hour' AS "predatesJoining",
  seen.closed, (SELECT display_name FROM users WHERE id = seen.closed_by) AS "closedByName",
  ARRAY(SELECT name FROM sos_scopes JOIN scopes ON scopes.id = scope_id
        WHERE is_sender AND alert_id = alert.id AND closed ORDER BY name) AS "closedFor"`;

// $1 is the present moment.
const ALERT_FIELDS = `
  alert.id, version, sender_id AS "senderId", lat, lon, reason, held_at AS "createdAt",
  (SELECT display_name FROM users WHERE id = sender_id) AS "senderName",
  (SELECT display_name FROM users WHERE id = resolved_by) AS "resolvedByName",
  extract(epoch FROM greatest($1, held_at) - held_at)::float8 AS "heldAgoS",
  extract(epoch FROM greatest($1, fix_at) - fix_at)::float8 AS "fixAgoS",
  CASE WHEN resolved THEN 'resolved' WHEN acks IS NULL THEN 'active' ELSE 'acknowledged' END AS state,
  coalesce(acks, '[]') AS acks, coalesce(names, '[]') AS "ackNames",
  (SELECT count(*)::int FROM (
     SELECT user_id FROM sos_receipts WHERE alert_id = alert.id
     INTERSECT SELECT user_id FROM sos_ways WHERE alert_id = alert.id AND NOT closed
   ) AS received) AS "receivedCount",
  (SELECT count(DISTINCT user_id)::int FROM sos_ways
   WHERE alert_id = alert.id AND NOT closed) AS "receiverCount"`;

const ALERTS_WITH_ACKS = `
  sos_alerts AS alert CROSS JOIN LATERAL (
    SELECT json_agg(user_id ORDER BY acked_at, user_id) AS acks,
      json_agg(display_name ORDER BY acked_at, user_id) AS names
    FROM sos_receipts JOIN users ON users.id = user_id
    WHERE alert_id = alert.id AND acked_at IS NOT NULL
  ) AS acknowledged`;

const SELECT_VISIBLE = `
  SELECT ${ALERT_FIELDS}, ${VIEWPOINT_FIELDS}
  FROM ${ALERTS_WITH_ACKS} JOIN sos_audience AS seen ON alert_id = alert.id AND user_id = $2`;

const selectVisible = async (
  db: Queryable,
  clauses: string,
  values: unknown[],
): Promise<SosAlert[]> =>
  (await db.rows<SosAlert & Viewpoint>(`${SELECT_VISIBLE} ${clauses}`, values)).map(alertSeenFrom);

export const findAlertFor = async (
  db: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<SosAlert | undefined> =>
  (await selectVisible(db, 'WHERE alert.id = $3', [now, userId, id])).at(0);

export const findAlertsFor = (
  db: Queryable,
  userId: string,
  which: 'all' | 'open',
  now: Date,
): Promise<SosAlert[]> =>
  selectVisible(db, `WHERE $3 = 'all' OR NOT (resolved OR closed) ORDER BY held_at`, [
    now,
    userId,
    which,
  ]);

/** An alert with everyone who may see it, gathered by viewpoint. */
export const findAlertWithAudience = (
  db: Queryable,
  id: string,
  now: Date,
): Promise<
  | (Omit<SosAlert, keyof Viewpoint> & { audience: (Viewpoint & { userIds: string[] })[] })
  | undefined
> =>
  db.row(
    `SELECT ${ALERT_FIELDS}, (
       SELECT json_agg(viewpoint) FROM (
         SELECT ${VIEWPOINT_FIELDS}, json_agg(user_id) AS "userIds"
         FROM sos_audience AS seen WHERE alert_id = $2
         GROUP BY is_sender, scope_id, can_resolve, "predatesJoining", closed, closed_by
       ) AS viewpoint
     ) AS audience
     FROM ${ALERTS_WITH_ACKS} WHERE alert.id = $2`,
    [now, id],
  );

// A retry of the same fix seems later by the time that it spent on its way.
const HAS_LATER_FIX = `($5::timestamptz IS NOT NULL AND (alert.fix_at IS NULL OR $5 >= alert.fix_at +
  CASE WHEN (alert.lat, alert.lon) = ($3, $4) THEN interval '1 minute' ELSE interval '0' END))`;

/**
 * Creates an alert for the sender's scopes that have been live since the hold. A repeat adds any
 * new scope, reason or later fix, and yields nothing if there is none. It is one statement because
 * on a busy server each round trip would delay the alert.
 */
export function saveAlert(
  db: Queryable,
  senderId: string,
  { id, lat, lon, reason, heldAgoS, fixAgoS }: SosRequest,
  now: number,
): Promise<{ isNew: boolean; openBefore: number } | undefined> {
  const ago = (seconds: number): Date => new Date(now - seconds * SECOND_MS);
  const fixAt = typeof lat === 'number' ? ago(fixAgoS) : null;
  return db.row(
    `WITH new_scopes AS (
       INSERT INTO sos_scopes (alert_id, scope_id, sender_id)
       SELECT $1, scope_id, user_id FROM memberships JOIN scopes ON id = scope_id
       WHERE user_id = $2 AND went_live AND (ended_at IS NULL OR ended_at >= $7) AND NOT EXISTS (
         SELECT FROM sos_alerts
         WHERE id = $1 AND (resolved OR sender_id <> $2 OR held_at > ended_at))
         AND scope_id NOT IN (SELECT scope_id FROM sos_scopes WHERE alert_id = $1)
       FOR KEY SHARE OF memberships
       ON CONFLICT DO NOTHING RETURNING scope_id
     )
     INSERT INTO sos_alerts AS alert (id, sender_id, lat, lon, fix_at, reason, held_at, changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET version = alert.version + 1, changed_at = $8,
       reason = coalesce($6, alert.reason),
       lat = CASE WHEN ${HAS_LATER_FIX} THEN $3 ELSE alert.lat END,
       lon = CASE WHEN ${HAS_LATER_FIX} THEN $4 ELSE alert.lon END,
       fix_at = CASE WHEN ${HAS_LATER_FIX} THEN $5 ELSE alert.fix_at END
     WHERE alert.sender_id = $2 AND NOT alert.resolved AND (${HAS_LATER_FIX}
       OR alert.reason IS DISTINCT FROM coalesce($6, alert.reason) OR EXISTS (TABLE new_scopes))
     RETURNING version = 1 AS "isNew",
       (SELECT count(*)::int FROM sos_alerts WHERE sender_id = $2 AND NOT resolved) AS "openBefore"`,
    [id, senderId, lat, lon, fixAt, reason, ago(heldAgoS), ago(0)],
  );
}

export async function raiseAlertVersion(tx: Queryable, id: string, now: Date): Promise<void> {
  await tx.rows('UPDATE sos_alerts SET version = version + 1, changed_at = $2 WHERE id = $1', [
    id,
    now,
  ]);
}

/** Counts those of the riders whom the alert is meant for. True if one of them is new. */
export async function insertReceipts(
  tx: Queryable,
  id: string,
  userIds: string[],
): Promise<boolean> {
  return !!(await tx.row(
    `INSERT INTO sos_receipts
     SELECT alert_id, user_id FROM sos_audience JOIN sos_alerts ON id = alert_id
     WHERE alert_id = $1 AND user_id = ANY($2) AND user_id <> sender_id ORDER BY user_id
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [id, userIds],
  ));
}

/** True the first time for each rider. */
export async function insertAck(
  tx: Queryable,
  id: string,
  userId: string,
  now: Date,
): Promise<boolean> {
  return !!(await tx.row(
    `INSERT INTO sos_receipts VALUES ($1, $2, $3)
     ON CONFLICT (alert_id, user_id) DO UPDATE SET acked_at = $3 WHERE sos_receipts.acked_at IS NULL
     RETURNING user_id`,
    [id, userId, now],
  ));
}

/** True the first time. */
export async function markResolved(tx: Queryable, id: string, userId: string): Promise<boolean> {
  return !!(await tx.row(
    `UPDATE sos_alerts SET resolved = true, resolved_by = $2 WHERE id = $1 AND NOT resolved
     RETURNING id`,
    [id, userId],
  ));
}

/** Makes other changes to the alert wait for the transaction. */
export async function lockAlert(tx: Queryable, id: string): Promise<void> {
  await tx.rows('SELECT FROM sos_alerts WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/** Closes it in the scopes that the rider owns or crews. False if it went to none of them. */
export async function closeAlertWhereLeading(
  tx: Queryable,
  id: string,
  userId: string,
): Promise<boolean> {
  return !!(await tx.row(
    `UPDATE sos_scopes SET closed = true, closed_by = CASE WHEN closed THEN closed_by ELSE $2 END
     WHERE alert_id = $1
       AND scope_id IN (SELECT scope_id FROM sos_ways WHERE alert_id = $1 AND user_id = $2 AND leads)
     RETURNING scope_id`,
    [id, userId],
  ));
}

export const isOpenForAnyReceiver = async (db: Queryable, id: string): Promise<boolean> =>
  !!(await db.row('SELECT FROM sos_ways WHERE alert_id = $1 AND NOT closed LIMIT 1', [id]));

/** Adds a live scope to its riders' open alerts that showed life since then. Returns those new to it. */
export const extendAlertsTo = (
  tx: Queryable,
  scopeId: string,
  since: Date,
): Promise<{ alertId: string }[]> =>
  tx.rows(
    `INSERT INTO sos_scopes (alert_id, scope_id, sender_id)
     SELECT alert.id, scope_id, user_id FROM sos_alerts AS alert
     JOIN memberships ON user_id = sender_id JOIN scopes ON scopes.id = scope_id
     WHERE scope_id = $1 AND state = 'live' AND NOT resolved AND greatest(held_at, fix_at) > $2
     ORDER BY alert.id FOR NO KEY UPDATE OF alert
     ON CONFLICT DO NOTHING RETURNING alert_id AS "alertId"`,
    [scopeId, since],
  );

export const findAlertsOpenIn = (
  db: Queryable,
  scopeId: string,
): Promise<{ alertId: string; senderId: string }[]> =>
  db.rows(
    `SELECT id AS "alertId", sos_scopes.sender_id AS "senderId"
     FROM sos_scopes JOIN sos_alerts ON id = alert_id
     WHERE scope_id = $1 AND NOT closed AND NOT resolved`,
    [scopeId],
  );

export async function findReceiversOfOpenAlerts(
  db: Queryable,
  senderId: string,
): Promise<string[]> {
  const receivers = await db.rows<{ userId: string }>(
    `SELECT DISTINCT user_id AS "userId"
     FROM sos_alerts JOIN sos_ways ON alert_id = id WHERE sender_id = $1 AND NOT resolved`,
    [senderId],
  );
  return receivers.map(({ userId }) => userId);
}

export async function deleteAlertsUnchangedSince(db: Queryable, moment: Date): Promise<void> {
  await db.rows('DELETE FROM sos_alerts WHERE changed_at < $1', [moment]);
}
