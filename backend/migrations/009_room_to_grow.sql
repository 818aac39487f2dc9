-- Up Migration

-- A right names the roles that have it, so that a new role starts with none.
CREATE OR REPLACE VIEW sos_ways AS
SELECT alert_id, user_id, scope_id, closed, closed_by,
  role IN ('organizer', 'sweeper') OR user_id IS NOT DISTINCT FROM owner_id AS leads, joined_at
FROM sos_scopes JOIN memberships USING (scope_id) LEFT JOIN scopes ON id = scope_id
WHERE user_id <> sender_id;

-- The kinds are listed once, in core.
ALTER TABLE library_items DROP CONSTRAINT library_items_kind_check;

ALTER TABLE shared_routes RENAME COLUMN outline TO summary;
