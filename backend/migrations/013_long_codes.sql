-- Up Migration

-- Too long to guess, so no wrong try uses one up, and no later mail replaces it.
CREATE TABLE long_codes (
  email text NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, code_hash)
);
