-- Up Migration

-- An owner or a crew closes an alert for their own group or event only.
ALTER TABLE sos_scopes
  ADD COLUMN closed boolean NOT NULL DEFAULT false,
  ADD COLUMN closed_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON sos_scopes (closed_by);

-- Each way by which an alert comes to another rider: a scope that they and its sender are in now.
CREATE VIEW sos_ways AS
SELECT alert_id, receiver.user_id, scopes.id AS scope_id, closed, closed_by,
  receiver.role <> 'member' OR receiver.user_id IS NOT DISTINCT FROM scopes.owner_id AS leads,
  receiver.joined_at > greatest(held_at, fix_at) + interval '1 hour' AS predates_joining
FROM sos_scopes
JOIN sos_alerts ON sos_alerts.id = alert_id
JOIN scopes ON scopes.id = sos_scopes.scope_id
JOIN memberships AS sender ON sender.scope_id = scopes.id AND sender.user_id = sender_id
JOIN memberships AS receiver ON receiver.scope_id = scopes.id AND receiver.user_id <> sender_id;

-- Who may see an alert, once each. It is closed for a rider when all of their ways are.
DROP VIEW sos_audience;
CREATE VIEW sos_audience AS
SELECT alert_id, user_id, bool_or(is_sender) AS is_sender,
  coalesce(min(scope_id::text) FILTER (WHERE NOT closed), min(scope_id::text)) AS scope_id,
  bool_or(leads AND NOT closed) AS can_resolve,
  bool_and(closed) AS closed,
  CASE WHEN bool_and(closed) THEN min(closed_by::text)::uuid END AS closed_by,
  bool_and(predates_joining) AS predates_joining
FROM (
  SELECT *, false AS is_sender FROM sos_ways
  UNION ALL
  SELECT id, sender_id, scope_id, false, NULL, true, false, true
  FROM sos_alerts LEFT JOIN sos_scopes ON alert_id = id
) AS ways
GROUP BY alert_id, user_id;

-- A rider can report several blocked tracks.
ALTER TABLE quick_messages
  DROP CONSTRAINT quick_messages_pkey,
  ADD PRIMARY KEY (scope_id, sender_id, kind, id);
