-- Up Migration
-- How very many names begin. Each of these is indexed as a word of its own.
CREATE TABLE common_starts (
  start text PRIMARY KEY,
  region_version text NOT NULL REFERENCES places_source ON DELETE CASCADE
);

-- The server loads the places again at its start, with their new words.
DELETE FROM places_source;
