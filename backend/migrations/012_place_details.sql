-- Up Migration
ALTER TABLE places ADD COLUMN hours text, ADD COLUMN phone text;

-- One for each kind, as for fuel and food.
CREATE INDEX ON places USING gist (position) WHERE kind = 'camp';
CREATE INDEX ON places USING gist (position) WHERE kind = 'lodging';
CREATE INDEX ON places USING gist (position) WHERE kind = 'water';
CREATE INDEX ON places USING gist (position) WHERE kind = 'repair';
CREATE INDEX ON places USING gist (position) WHERE kind = 'shop';
CREATE INDEX ON places USING gist (position) WHERE kind = 'hospital';
