-- Up Migration

-- The newest version of each route and trip. A deleted one keeps its row, without content.
CREATE TABLE library_items (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('route', 'trip')),
  edits text[] NOT NULL,
  enrichments integer NOT NULL,
  content_id uuid,
  piece_count integer NOT NULL,
  format smallint NOT NULL DEFAULT 1,
  change_number bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, change_number)
);

CREATE TABLE library_pieces (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL,
  content_id uuid NOT NULL,
  index integer NOT NULL,
  text text NOT NULL,
  -- Set until the upload is whole.
  expires_at timestamptz,
  PRIMARY KEY (owner_id, item_id, content_id, index)
);
CREATE INDEX ON library_pieces (expires_at) WHERE expires_at IS NOT NULL;
