-- Up Migration

-- An address has a code for each network that asked for one, with that network's own tries, so
-- that a stranger elsewhere can neither replace it nor use it up.
ALTER TABLE sign_in_codes
  ADD COLUMN network text NOT NULL DEFAULT '',
  ADD COLUMN tries_elsewhere integer NOT NULL DEFAULT 0,
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (email, network);
UPDATE sign_in_codes SET tries_elsewhere = tries;

ALTER TABLE scopes ADD COLUMN went_live_at timestamptz;
UPDATE scopes SET went_live_at = least(now(), greatest(start_at, created_at))
WHERE type = 'event' AND state = 'live';
