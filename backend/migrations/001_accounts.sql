-- Up Migration
CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  vehicle text,
  units text NOT NULL DEFAULT 'km',
  default_color text NOT NULL DEFAULT '#06B6D4',
  community_visible boolean NOT NULL DEFAULT false,
  safety_accepted boolean NOT NULL DEFAULT false,
  warn_steep boolean NOT NULL DEFAULT true,
  warn_oncoming boolean NOT NULL DEFAULT true,
  warn_off_route boolean NOT NULL DEFAULT true,
  grade_threshold_pct integer NOT NULL DEFAULT 12,
  voice text NOT NULL DEFAULT 'all',
  tank_range_km double precision,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
