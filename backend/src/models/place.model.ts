import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type { Place, Poi, PoiKind } from '@dustline/core/schemas/place';
import type { Queryable } from '../config/database';

const INSERT_BATCH = 5000;

export interface SearchablePlace extends Place {
  plainName: string;
  words: string[];
}

// Built as JSON so that a missing name is left out, as the API has it, and not sent as null.
const POI_FIELDS = `'id', id, 'kind', kind, 'name', name, 'lat', lat, 'lon', lon`;
const POI = `json_strip_nulls(json_build_object(${POI_FIELDS})) AS record`;
const PLACE = `json_strip_nulls(json_build_object(${POI_FIELDS}, 'ele', ele)) AS record`;

const records = async <T>(db: Queryable, sql: string, values: unknown[]): Promise<T[]> =>
  (await db.rows<{ record: T }>(sql, values)).map(({ record }) => record);

/** Takes the right to replace the places until the transaction ends, unless another has it. */
export const tryLockPlaces = async (tx: Queryable): Promise<boolean> =>
  !!(await tx.row(`SELECT WHERE pg_try_advisory_xact_lock(hashtext('places'))`));

export const hasPlacesOf = async (db: Queryable, regionVersion: string): Promise<boolean> =>
  !!(await db.row('SELECT FROM places_source WHERE region_version = $1', [regionVersion]));

export async function replacePlaces(
  tx: Queryable,
  regionVersion: string,
  places: SearchablePlace[],
): Promise<void> {
  // Not TRUNCATE, which would stall the servers that go on reading the old places meanwhile.
  await tx.rows('DELETE FROM places');
  await tx.rows('DELETE FROM places_source');
  for (let first = 0; first < places.length; first += INSERT_BATCH) {
    await tx.rows(
      `INSERT INTO places (id, kind, name, lat, lon, ele, plain_name, words)
       SELECT id, kind, name, lat, lon, ele, "plainName", array_to_tsvector(words)
       FROM json_to_recordset($1) AS place (
         id text, kind text, name text, lat float8, lon float8, ele float8,
         "plainName" text, words text[])`,
      [JSON.stringify(places.slice(first, first + INSERT_BATCH))],
    );
  }
  await tx.rows('INSERT INTO places_source VALUES ($1)', [regionVersion]);
  await tx.rows('ANALYZE places');
}

export const findPoisNear = (
  db: Queryable,
  kind: PoiKind,
  { lat, lon }: LatLon,
  radiusM: number,
  limit: number,
): Promise<Poi[]> =>
  records(
    db,
    `SELECT ${POI} FROM places
     WHERE kind = $1 AND ST_DWithin(position, ST_Point($2, $3)::geography, $4, false)
     ORDER BY position <-> ST_Point($2, $3)::geography LIMIT $5`,
    [kind, lon, lat, radiusM, limit],
  );

/**
 * Each piece is one look-up in the index, so short pieces keep it close to the line. The subquery
 * hides their number from the planner, which would spend longer compiling than answering.
 */
export const findPoisAlong = (
  db: Queryable,
  kind: PoiKind,
  pieces: LinePoint[][],
  radiusM: number,
  limit: number,
): Promise<Poi[]> =>
  records(
    db,
    `SELECT ${POI} FROM (
       SELECT DISTINCT ON (id) id, kind, name, lat, lon, position, piece.*
       FROM unnest((SELECT $2::text[]::geography[])) WITH ORDINALITY AS piece (line, number)
       JOIN places ON kind = $1 AND ST_DWithin(position, line, $3, false)
       ORDER BY id, position <-> line, number
     ) AS found
     ORDER BY number, ST_LineLocatePoint(line::geometry, position::geometry) LIMIT $4`,
    [
      kind,
      pieces.map((piece) => `LINESTRING(${piece.map(([lat, lon]) => `${lon} ${lat}`).join()})`),
      radiusM,
      limit,
    ],
  );

/** Places with a word that starts with each of `words`, which hold only letters and digits. */
export const findPlacesNamed = (
  db: Queryable,
  words: string[],
  { lat, lon }: Partial<LatLon>,
  limit: number,
): Promise<Place[]> =>
  records(
    db,
    `SELECT ${PLACE} FROM (
       SELECT id, kind, name, lat, lon, ele,
         CASE kind WHEN 'city' THEN 6 WHEN 'town' THEN 5 WHEN 'village' THEN 4
                   WHEN 'fuel' THEN 0 WHEN 'food' THEN 0 ELSE 2 END +
         CASE WHEN plain_name = $2 THEN 4 WHEN starts_with(plain_name, $2) THEN 1 ELSE 0 END AS fit,
         ((lon - $3) * cosd($4)) ^ 2 + (lat - $4) ^ 2 AS remoteness
       FROM places WHERE words @@ $1::tsquery
       ORDER BY fit DESC, remoteness, name LIMIT $5
     ) AS best
     ORDER BY fit DESC, remoteness, name`,
    [words.map((word) => `'${word}':*`).join(' & '), words.join(' '), lon, lat, limit],
  );
