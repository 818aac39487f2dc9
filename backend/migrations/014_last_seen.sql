-- Up Migration

-- Where the rider was when someone else ended their sharing, since a search would start from it.
ALTER TABLE deadlines ADD COLUMN kept_position jsonb;
