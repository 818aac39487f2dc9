-- Up Migration

-- An owner or a crew closes an alert for their own group or event only.
ALTER TABLE sos_scopes
  ADD COLUMN closed boolean NOT NULL DEFAULT false,
  ADD COLUMN closed_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON sos_scopes (closed_by);

-- An alert leaves a scope with its sender.
ALTER TABLE sos_scopes ADD COLUMN sender_id uuid;
UPDATE sos_scopes SET sender_id = user_id
FROM sos_alerts JOIN memberships ON user_id = sos_alerts.sender_id
WHERE id = alert_id AND memberships.scope_id = sos_scopes.scope_id;
DELETE FROM sos_scopes WHERE sender_id IS NULL;
ALTER TABLE sos_scopes
  ALTER COLUMN sender_id SET NOT NULL,
  ADD FOREIGN KEY (scope_id, sender_id) REFERENCES memberships ON DELETE CASCADE;

-- Each scope through which an alert comes to another rider.
CREATE VIEW sos_ways AS
SELECT alert_id, user_id, scope_id, closed, closed_by,
  role <> 'member' OR user_id IS NOT DISTINCT FROM owner_id AS leads, joined_at
FROM sos_scopes JOIN memberships USING (scope_id) LEFT JOIN scopes ON id = scope_id
WHERE user_id <> sender_id;

-- Who may see an alert, once each. It is closed for a rider when all of their ways are.
DROP VIEW sos_audience;
CREATE VIEW sos_audience AS
SELECT alert_id, user_id, bool_or(is_sender) AS is_sender,
  coalesce(min(scope_id::text) FILTER (WHERE NOT closed), min(scope_id::text)) AS scope_id,
  bool_or(leads AND NOT closed) AS can_resolve,
  bool_and(closed) AS closed,
  CASE WHEN bool_and(closed) THEN min(closed_by::text)::uuid END AS closed_by,
  min(joined_at) AS joined_at
FROM (
  SELECT *, false AS is_sender FROM sos_ways
  UNION ALL
  SELECT id, sos_alerts.sender_id, scope_id, false, NULL, true, held_at, true
  FROM sos_alerts LEFT JOIN sos_scopes ON alert_id = id
) AS ways
GROUP BY alert_id, user_id;

-- A rider can report several blocked tracks.
ALTER TABLE quick_messages
  DROP CONSTRAINT quick_messages_pkey,
  ADD PRIMARY KEY (scope_id, sender_id, kind, id);
