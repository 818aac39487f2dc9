-- Up Migration

ALTER TABLE scopes
  ADD COLUMN description text NOT NULL DEFAULT '',
  ADD COLUMN max_riders integer,
  ADD COLUMN days jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN day_index integer NOT NULL DEFAULT 0;

-- An event's one day and option take its own id, as they do on the phones that have it stored.
UPDATE scopes SET days = jsonb_build_array(jsonb_build_object(
  'id', id,
  'startAt', to_char(start_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'meetName', '', 'meetLat', meet_lat, 'meetLon', meet_lon,
  'options', jsonb_build_array(jsonb_build_object(
    'id', id,
    'name', coalesce((SELECT summary->>'name' FROM shared_routes WHERE scope_id = scopes.id), name),
    'routeId', (SELECT id FROM shared_routes WHERE scope_id = scopes.id)))))
WHERE type = 'event';

-- It outlasts the rider's leaving, under the name that they had, so that the results stay whole.
CREATE TABLE day_entries (
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  day_id uuid NOT NULL,
  is_past boolean NOT NULL DEFAULT false,
  option_id uuid,
  status text CHECK (status IN ('started', 'finished', 'retired')),
  status_at timestamptz,
  by_crew boolean NOT NULL DEFAULT false,
  rider_name text,
  PRIMARY KEY (scope_id, user_id, day_id)
);
CREATE INDEX ON day_entries (user_id);

CREATE TABLE rider_cards (
  scope_id uuid NOT NULL,
  user_id uuid NOT NULL,
  card jsonb NOT NULL,
  PRIMARY KEY (scope_id, user_id),
  FOREIGN KEY (scope_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON rider_cards (user_id);

CREATE TABLE announcements (
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  id uuid NOT NULL,
  serial integer GENERATED ALWAYS AS IDENTITY,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sender_name text NOT NULL,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (scope_id, id)
);
CREATE INDEX ON announcements (sender_id);

-- The rider's phone has every announcement up to this one.
CREATE TABLE announcement_receipts (
  scope_id uuid NOT NULL,
  user_id uuid NOT NULL,
  serial integer NOT NULL,
  PRIMARY KEY (scope_id, user_id),
  FOREIGN KEY (scope_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON announcement_receipts (user_id);
