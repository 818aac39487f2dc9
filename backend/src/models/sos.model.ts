import type { SosAlert, SosRequest } from '@dustline/core/schemas/sos';
import type { Queryable } from '../config/database';

/** What differs between the riders who see one alert. */
type Viewpoint = Pick<SosAlert, 'scopeId' | 'canResolve'>;

// $1 is the present moment.
const ALERT_FIELDS = `
  alert.id, version, sender_id AS "senderId", lat, lon, reason, held_at AS "createdAt",
  (SELECT display_name FROM users WHERE id = sender_id) AS "senderName",
  (SELECT display_name FROM users WHERE id = resolved_by) AS "resolvedByName",
  extract(epoch FROM greatest($1, held_at) - held_at)::float8 AS "heldAgoS",
  extract(epoch FROM greatest($1, fix_at) - fix_at)::float8 AS "fixAgoS",
  CASE WHEN resolved THEN 'resolved' WHEN acks IS NULL THEN 'active' ELSE 'acknowledged' END AS state,
  coalesce(acks, '[]') AS acks, coalesce(names, '[]') AS "ackNames",
  (SELECT count(*)::int FROM sos_receipts WHERE alert_id = alert.id) AS "receivedCount",
  (SELECT count(DISTINCT user_id)::int FROM sos_scopes JOIN memberships USING (scope_id)
   WHERE alert_id = alert.id AND user_id <> sender_id) AS "receiverCount"`;

const ALERTS_WITH_ACKS = `
  sos_alerts AS alert CROSS JOIN LATERAL (
    SELECT json_agg(user_id ORDER BY acked_at, user_id) AS acks,
      json_agg(display_name ORDER BY acked_at, user_id) AS names
    FROM sos_receipts JOIN users ON users.id = user_id
    WHERE alert_id = alert.id AND acked_at IS NOT NULL
  ) AS acknowledged`;

const SELECT_VISIBLE = `
  SELECT ${ALERT_FIELDS}, scope_id AS "scopeId", can_resolve AS "canResolve"
  FROM ${ALERTS_WITH_ACKS} JOIN sos_audience ON alert_id = alert.id AND user_id = $2`;

export const findAlertFor = (
  db: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<SosAlert | undefined> =>
  db.row(`${SELECT_VISIBLE} WHERE alert.id = $3`, [now, userId, id]);

export const findAlertsFor = (
  db: Queryable,
  userId: string,
  which: 'all' | 'open',
  now: Date,
): Promise<SosAlert[]> =>
  db.rows(`${SELECT_VISIBLE} WHERE $3 = 'all' OR NOT resolved ORDER BY held_at`, [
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
         SELECT scope_id AS "scopeId", can_resolve AS "canResolve", json_agg(user_id) AS "userIds"
         FROM sos_audience WHERE alert_id = $2 GROUP BY scope_id, can_resolve
       ) AS viewpoint
     ) AS audience
     FROM ${ALERTS_WITH_ACKS} WHERE alert.id = $2`,
    [now, id],
  );

interface Claim {
  senderId: string;
  isNew: boolean;
  resolved: boolean;
  otherOpenCount: number;
}

/** Creates the alert, or locks the one that has this id. */
export async function claimAlert(
  tx: Queryable,
  id: string,
  senderId: string,
  heldAt: Date,
): Promise<Claim> {
  const [claimed] = await tx.rows<Claim>(
    `INSERT INTO sos_alerts (id, sender_id, held_at, changed_at) VALUES ($1, $2, $3, $3)
     ON CONFLICT (id) DO UPDATE SET version = sos_alerts.version
     RETURNING sender_id AS "senderId", version = 0 AS "isNew", resolved,
       (SELECT count(*)::int FROM sos_alerts WHERE sender_id = $2 AND NOT resolved AND id <> $1)
         AS "otherOpenCount"`,
    [id, senderId, heldAt],
  );
  return claimed;
}

/** Adds the sender's scopes that have been live at any time since the hold. True if one is new. */
export async function addAlertScopes(tx: Queryable, id: string): Promise<boolean> {
  return !!(await tx.row(
    `INSERT INTO sos_scopes
     SELECT alert.id, scope_id FROM sos_alerts AS alert
       JOIN memberships ON user_id = sender_id JOIN scopes ON scopes.id = scope_id
     WHERE alert.id = $1 AND went_live AND (ended_at IS NULL OR ended_at >= held_at)
     ON CONFLICT DO NOTHING RETURNING scope_id`,
    [id],
  ));
}

/** Takes a new reason, and a position from a later fix. True if there was either. */
export async function addAlertDetails(
  tx: Queryable,
  { id, lat, lon, reason }: SosRequest,
  fixAt: Date,
): Promise<boolean> {
  // A retry of the same fix seems later by the time that it spent on its way.
  const laterFix = `($2::float8 IS NOT NULL AND (fix_at IS NULL OR
    $4 >= fix_at + CASE WHEN (lat, lon) = ($2, $3) THEN interval '1 minute' ELSE interval '0' END))`;
  return !!(await tx.row(
    `UPDATE sos_alerts SET reason = coalesce($5, reason),
       lat = CASE WHEN ${laterFix} THEN $2 ELSE lat END,
       lon = CASE WHEN ${laterFix} THEN $3 ELSE lon END,
       fix_at = CASE WHEN ${laterFix} THEN $4 ELSE fix_at END
     WHERE id = $1 AND (${laterFix} OR reason IS DISTINCT FROM coalesce($5, reason))
     RETURNING id`,
    [id, lat, lon, fixAt, reason],
  ));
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

export async function findReceiversOfOpenAlerts(
  db: Queryable,
  senderId: string,
): Promise<string[]> {
  const receivers = await db.rows<{ userId: string }>(
    `SELECT DISTINCT user_id AS "userId"
     FROM sos_alerts JOIN sos_scopes ON alert_id = id JOIN memberships USING (scope_id)
     WHERE sender_id = $1 AND NOT resolved AND user_id <> $1`,
    [senderId],
  );
  return receivers.map(({ userId }) => userId);
}

export async function deleteAlertsUnchangedSince(db: Queryable, moment: Date): Promise<void> {
  await db.rows('DELETE FROM sos_alerts WHERE changed_at < $1', [moment]);
}
