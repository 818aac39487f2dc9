-- Up Migration
-- The planner overrates prefix searches, and starting workers takes longer than the search.
CREATE TABLE places (
  id text PRIMARY KEY,
  kind text NOT NULL,
  name text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  ele double precision,
  position geography(Point) NOT NULL GENERATED ALWAYS AS (ST_Point(lon, lat)::geography) STORED,
  -- Without case, accents or punctuation: its name, and the words of all its names.
  plain_name text NOT NULL,
  words tsvector NOT NULL
) WITH (parallel_workers = 0);
-- One for each kind, so that asking for fuel does not wade through a city's restaurants.
CREATE INDEX ON places USING gist (position) WHERE kind = 'fuel';
CREATE INDEX ON places USING gist (position) WHERE kind = 'food';
CREATE INDEX ON places USING gin (words) WITH (fastupdate = off);

-- Its one row names the pack that the places came from.
CREATE TABLE places_source (region_version text PRIMARY KEY);
