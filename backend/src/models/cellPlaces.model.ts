import { cellBounds, CELLS_ACROSS, type Cell } from '@dustline/core/map/cells';
import { placeSchema } from '@dustline/core/schemas/place';
import type { Queryable } from '../config/database';

/** The places in some cells that lie close together, as JSON, each with its words for search. */
export async function findPlacesIn(db: Queryable, cells: Cell[]): Promise<string> {
  const bounds = cells.map(cellBounds);
  const [south, west] = (['south', 'west'] as const).map((edge) =>
    Math.min(...bounds.map((each) => each[edge])),
  );
  const [north, east] = (['north', 'east'] as const).map((edge) =>
    Math.max(...bounds.map((each) => each[edge])),
  );
  // Kinds and bands of latitude lead the index. Words with a sign before them are the index's own.
  const [{ json }] = await db.rows<{ json: string }>(
    `SELECT coalesce(json_strip_nulls(json_agg(place ORDER BY id)), '[]')::text AS json FROM (
       SELECT id, kind, name, lat, lon, ele, hours, phone,
         ARRAY(SELECT word FROM unnest(tsvector_to_array(words)) AS word WHERE word !~ '^[#@^]') AS words
       FROM places
       WHERE kind = ANY($1) AND lon BETWEEN $4 AND $5
         AND floor(lat * 50) = ANY(ARRAY(SELECT generate_series($2::int, $3::int)::float8))
         AND (floor((lon / 360 + 0.5) * $6) * $6 + floor((0.5 - atanh(sind(lat)) / 2 / pi()) * $6))::int = ANY($7)
     ) AS place`,
    [
      placeSchema.shape.kind.options,
      Math.floor(south * 50),
      Math.floor(north * 50),
      west,
      east,
      CELLS_ACROSS,
      cells,
    ],
  );
  return json;
}
