-- Up Migration

ALTER TABLE users ADD COLUMN utc_offset_min integer NOT NULL DEFAULT 0;

-- What the owner of an address has answered to one rider. It holds only digests, so that it can
-- outlast the contact and the rider's account: making either anew must not ask them anew.
CREATE TABLE consents (
  token text PRIMARY KEY,
  -- Of the rider's address and the contact's.
  addresses_digest bytea NOT NULL UNIQUE,
  -- The same, and of the contact's alone, but alike for every spelling of a mailbox.
  mailboxes_digest bytea NOT NULL,
  mailbox_digest bytea NOT NULL,
  state text NOT NULL CHECK (state IN ('asked', 'confirmed', 'declined')),
  asked_at timestamptz[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON consents (mailbox_digest);

-- Their owners want to hear of no rider.
CREATE TABLE closed_mailboxes (mailbox_digest bytea PRIMARY KEY);

CREATE TABLE contacts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  added_order bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  phone text,
  email text,
  consent_token text UNIQUE REFERENCES consents,
  PRIMARY KEY (user_id, id)
);

-- That a contact was told of an SOS or a missed check-in. The token opens the watch page for them.
CREATE TABLE contact_alerts (
  token text PRIMARY KEY,
  consent_token text NOT NULL REFERENCES consents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('sos', 'overdue')),
  raised_at timestamptz NOT NULL,
  ended boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON contact_alerts (consent_token, kind) WHERE NOT ended;
CREATE INDEX ON contact_alerts (consent_token);
CREATE INDEX ON contact_alerts (user_id);
CREATE INDEX ON sos_alerts (changed_at) WHERE NOT resolved;

-- Mail to contacts, written in the transaction that calls for it, and kept until it is sent.
CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  written_order bigint GENERATED ALWAYS AS IDENTITY,
  consent_token text NOT NULL REFERENCES consents,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  is_alert boolean NOT NULL,
  mail json NOT NULL,
  written_at timestamptz NOT NULL,
  next_try_at timestamptz NOT NULL,
  failures integer NOT NULL DEFAULT 0
);
CREATE INDEX ON outbox (consent_token);
CREATE INDEX ON outbox (user_id);

CREATE TABLE watch_links (
  token text PRIMARY KEY,
  scope_id uuid NOT NULL,
  user_id uuid NOT NULL,
  route jsonb,
  expires_at timestamptz NOT NULL,
  UNIQUE (user_id, scope_id),
  FOREIGN KEY (scope_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- "Back by". It outlasts its group, since the rider's contacts still count on it.
CREATE TABLE deadlines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  state text NOT NULL CHECK (state IN ('waiting', 'overdue', 'closed')),
  due_at timestamptz NOT NULL,
  scope_id uuid REFERENCES scopes ON DELETE SET NULL,
  route jsonb,
  overdue_at timestamptz,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON deadlines (user_id) WHERE state <> 'closed';
CREATE INDEX ON deadlines (state, due_at) WHERE state <> 'closed';
CREATE INDEX ON deadlines (scope_id);
