import type { LatLon } from '@dustline/core/geo/point';
import type { Poi, PoiKind } from '@dustline/core/schemas/place';
import type { SearchEntry } from '@dustline/core/search/terms';
import type { Queryable } from '../config/database';
import { storedWords } from './placeSearch.model';

// Built as JSON so that a missing name is left out, as the API has it, and not sent as null.
export const POI = `json_strip_nulls(
  json_build_object('id', id, 'kind', kind, 'name', name, 'lat', lat, 'lon', lon,
    'hours', hours, 'phone', phone))`;

/** Takes the right to replace the places until the transaction ends, unless another has it. */
export const tryLockPlaces = async (tx: Queryable): Promise<boolean> =>
  !!(await tx.row(`SELECT WHERE pg_try_advisory_xact_lock(hashtext('places'))`));

export const hasPlacesOf = async (db: Queryable, regionVersion: string): Promise<boolean> =>
  !!(await db.row('SELECT FROM places_source WHERE region_version = $1', [regionVersion]));

export async function replacePlaces(
  tx: Queryable,
  regionVersion: string,
  batches: AsyncIterable<SearchEntry[]>,
  commonStarts: Set<string>,
): Promise<void> {
  // Not TRUNCATE, which would stall the servers that go on reading the old places meanwhile.
  await tx.rows('DELETE FROM places');
  await tx.rows('DELETE FROM places_source');
  for await (const batch of batches) {
    await tx.rows(
      `INSERT INTO places (id, kind, name, lat, lon, ele, hours, phone, words)
       SELECT id, kind, name, lat, lon, ele, hours, phone, array_to_tsvector(words)
       FROM json_to_recordset($1) AS place (
         id text, kind text, name text, lat float8, lon float8, ele float8,
         hours text, phone text, words text[])`,
      [
        JSON.stringify(
          batch.map((place) => ({ ...place, words: storedWords(place, commonStarts) })),
        ),
      ],
    );
  }
  await tx.rows('INSERT INTO places_source VALUES ($1)', [regionVersion]);
  await tx.rows('INSERT INTO common_starts SELECT unnest($1::text[]), $2', [
    [...commonStarts],
    regionVersion,
  ]);
  await tx.rows('ANALYZE places');
}

export async function findPoisNear(
  db: Queryable,
  kind: PoiKind,
  { lat, lon }: LatLon,
  radiusM: number,
  limit: number,
): Promise<Poi[]> {
  const rows = await db.rows<{ poi: Poi }>(
    `SELECT ${POI} AS poi FROM places
     WHERE kind = $1 AND ST_DWithin(position, ST_Point($2, $3)::geography, $4, false)
     ORDER BY position <-> ST_Point($2, $3)::geography LIMIT $5`,
    [kind, lon, lat, radiusM, limit],
  );
  return rows.map(({ poi }) => poi);
}
