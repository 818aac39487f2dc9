-- Up Migration
-- Places are a copy of the region's. The server loads them again at its start, with their new words.
TRUNCATE places, places_source;
ALTER TABLE places DROP COLUMN plain_name;

-- A corridor is read as runs of longitude within bands of latitude.
CREATE INDEX ON places (kind, (floor(lat * 50)), lon);
