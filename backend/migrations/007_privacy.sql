-- Up Migration

-- A ban outlasts its rider's account, so it holds a digest of their address, different in each scope.
CREATE FUNCTION address_digest(scope uuid, email text) RETURNS bytea LANGUAGE sql STABLE
AS $$ SELECT sha256(convert_to(scope::text || email, 'UTF8')) $$;

ALTER TABLE bans ADD COLUMN digest bytea;
UPDATE bans SET digest = address_digest(scope_id, email) FROM users WHERE users.id = user_id;
ALTER TABLE bans DROP COLUMN user_id, ADD PRIMARY KEY (scope_id, digest);

-- The rider as the blocker last saw them.
ALTER TABLE blocks ADD COLUMN blocked_name text, ADD COLUMN blocked_vehicle text;
UPDATE blocks SET blocked_name = display_name, blocked_vehicle = vehicle
FROM users WHERE users.id = blocked_id;

ALTER TABLE scopes ADD COLUMN entries_closed boolean NOT NULL DEFAULT false;

-- Who joined an event while it was live. It outlasts their leaving and, with no name, their account.
CREATE TABLE live_entries (
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  display_name text,
  joined_at timestamptz NOT NULL,
  UNIQUE (scope_id, user_id)
);
CREATE INDEX ON live_entries (user_id);

DELETE FROM scopes
WHERE owner_id IS NULL AND NOT EXISTS (SELECT FROM memberships WHERE scope_id = scopes.id);
