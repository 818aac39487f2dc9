-- Up Migration

-- A group is live from its creation until its owner deletes it.
CREATE TABLE scopes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('group', 'event')),
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  state text NOT NULL CHECK (state IN ('draft', 'scheduled', 'live', 'ended')),
  went_live boolean NOT NULL,
  listed boolean NOT NULL DEFAULT false,
  start_at timestamptz(3),
  meet_lat double precision,
  meet_lon double precision,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text
);
CREATE INDEX ON scopes (owner_id);
CREATE INDEX ON scopes (start_at, id) WHERE listed AND state IN ('scheduled', 'live');
CREATE INDEX ON scopes (ended_at) WHERE ended_at IS NOT NULL;

-- The position shares a row with its switch, so that no write can outrun a stop or a removal.
CREATE TABLE memberships (
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('member', 'organizer', 'sweeper')),
  joined_at timestamptz NOT NULL,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  sharing boolean NOT NULL,
  last_position jsonb CHECK (sharing OR last_position IS NULL),
  PRIMARY KEY (scope_id, user_id)
) WITH (fillfactor = 50);
CREATE INDEX ON memberships (user_id);

-- Riders who were removed: from an event for good, from a group until its code is replaced.
CREATE TABLE bans (
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (scope_id, user_id)
);
CREATE INDEX ON bans (user_id);

CREATE TABLE shared_routes (
  id uuid PRIMARY KEY,
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source_id uuid NOT NULL,
  format_version integer NOT NULL DEFAULT 1,
  outline json NOT NULL,
  -- JSON, as text so that its size is known without reading it.
  route text NOT NULL,
  shared_at timestamptz NOT NULL
);
CREATE INDEX ON shared_routes (scope_id);
CREATE INDEX ON shared_routes (owner_id);

CREATE TABLE quick_messages (
  scope_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  kind text NOT NULL,
  id uuid NOT NULL,
  position jsonb,
  tapped_at timestamptz NOT NULL,
  PRIMARY KEY (scope_id, sender_id, kind),
  FOREIGN KEY (scope_id, sender_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE sos_alerts (
  id uuid PRIMARY KEY,
  version integer NOT NULL DEFAULT 1,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  held_at timestamptz NOT NULL,
  lat double precision,
  lon double precision,
  fix_at timestamptz,
  reason text,
  resolved boolean NOT NULL DEFAULT false,
  resolved_by uuid REFERENCES users ON DELETE SET NULL,
  changed_at timestamptz NOT NULL
);
CREATE INDEX ON sos_alerts (sender_id);
CREATE INDEX ON sos_alerts (resolved_by);

CREATE TABLE sos_scopes (
  alert_id uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  PRIMARY KEY (alert_id, scope_id)
);
CREATE INDEX ON sos_scopes (scope_id);

CREATE TABLE sos_receipts (
  alert_id uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  acked_at timestamptz,
  PRIMARY KEY (alert_id, user_id)
);
CREATE INDEX ON sos_receipts (user_id);

-- Who may see an alert, once each: its sender, and whoever is now in a scope that it went to.
CREATE VIEW sos_audience AS
SELECT alert_id, user_id, min(scope_id::text) AS scope_id, bool_or(can_resolve) AS can_resolve
FROM (
  SELECT alert_id, user_id, scope_id, role <> 'member' AS can_resolve
  FROM sos_scopes JOIN memberships USING (scope_id)
  UNION ALL
  SELECT id, sender_id, NULL, true FROM sos_alerts
) AS ways
GROUP BY alert_id, user_id;

-- The community is told of a grid cell, so nothing finer is kept for it.
ALTER TABLE users
  ADD COLUMN community_cell integer,
  ADD COLUMN community_seen_at timestamptz;
CREATE INDEX ON users (community_cell, community_seen_at) WHERE community_cell IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- What each transaction changed that open sockets must hear of. Every server follows it.
CREATE TABLE change_log (
  id uuid NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  changes json NOT NULL,
  logged_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON change_log (transaction_id);
