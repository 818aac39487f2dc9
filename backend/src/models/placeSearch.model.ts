import type { LatLon } from '@dustline/core/geo/point';
import type { PlaceKind } from '@dustline/core/schemas/place';
import type { SearchEntry, Term } from '@dustline/core/search/terms';
import type { Queryable } from '../config/database';

/** No query reads more rows than this, however common its words are. */
const MAX_ROWS_READ = 1000;
const NEAREST_KEPT = 40;
/** Coarse to fine. A place's kind and cells are indexed as words, so that one index finds all three. */
const CELL_SIZES_DEG = [5, 1, 0.2, 0.04];
const LANDMARK_KINDS: PlaceKind[][] = [
  ['city', 'town'],
  ['village', 'hamlet', 'pass', 'peak'],
];

const kindWord = (kind: PlaceKind): string => `#${kind}`;
const cellWord = ({ lat, lon }: LatLon, sizeDeg: number, north = 0, east = 0): string =>
  `@${sizeDeg}/${Math.floor(lat / sizeDeg) + north}/${Math.floor(lon / sizeDeg) + east}`;

export const storedWords = (entry: SearchEntry): string[] => [
  ...entry.words,
  kindWord(entry.kind),
  ...CELL_SIZES_DEG.map((sizeDeg) => cellWord(entry, sizeDeg)),
];

// Typed words hold only letters and digits, so none can end its quotes.
const anyOf = (words: string[], start?: string): string =>
  `(${[...words.map((word) => `'${word}'`), ...(start ? [`'${start}':*`] : [])].join('|')})`;

const cellsAround = (point: LatLon, sizeDeg: number): string =>
  anyOf(
    [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cellWord(point, sizeDeg, north, east))),
  );

async function findNearest(
  db: Queryable,
  conditions: string[],
  near?: LatLon,
): Promise<{ entries: SearchEntry[]; count: number }> {
  // The words and the limit are hidden from the planner, which would scan the table for a rare word.
  const rows = await db.rows<{ entry: SearchEntry; count: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT id, kind, name, lat, lon, ele, hours, phone, words
       FROM places WHERE words @@ (SELECT $1::tsquery)
     )
     SELECT count, json_strip_nulls(json_build_object('id', id, 'kind', kind, 'name', name,
       'lat', lat, 'lon', lon, 'ele', ele, 'hours', hours, 'phone', phone,
       'words', tsvector_to_array(words))) AS entry
     FROM (
       SELECT *, count(*) OVER ()::int FROM (SELECT * FROM matches LIMIT $4) AS read
       ORDER BY ((lon - $2) * cosd($3)) ^ 2 + (lat - $3) ^ 2, id LIMIT $5
     ) AS nearest`,
    [conditions.join('&'), near?.lon, near?.lat, MAX_ROWS_READ, NEAREST_KEPT],
  );
  return { entries: rows.map(({ entry }) => entry), count: rows[0]?.count ?? 0 };
}

/** The database as a `PlaceIndex`. */
export async function findEntries(
  db: Queryable,
  terms: Term[],
  near?: LatLon,
): Promise<SearchEntry[]> {
  const typed = terms.map(({ start, words, kinds }) =>
    anyOf([...words, ...kinds.map(kindWord)], start),
  );
  const found: SearchEntry[] = [];
  async function gather(...narrower: string[]): Promise<number> {
    const { entries, count } = await findNearest(db, [...typed, ...narrower], near);
    found.push(...entries);
    return count;
  }

  let count = await gather();
  if (count > NEAREST_KEPT) {
    for (const kinds of LANDMARK_KINDS) await gather(anyOf(kinds.map(kindWord)));
  }
  for (const sizeDeg of CELL_SIZES_DEG) {
    if (near && count === MAX_ROWS_READ) count = await gather(cellsAround(near, sizeDeg));
  }
  return found;
}
