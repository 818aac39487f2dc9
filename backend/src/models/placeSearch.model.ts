import { distanceM, METRES_PER_DEGREE, RADIANS, type LatLon } from '@dustline/core/geo/point';
import type { PlaceKind } from '@dustline/core/schemas/place';
import type { SearchEntry, Term } from '@dustline/core/search/terms';
import type { Queryable } from '../config/database';

/** No query reads more rows than this, however common its words are. */
const MAX_ROWS_READ = 1000;
const NEAREST_KEPT = 40;
/** Fine to coarse. A place's kind and cells are indexed as words, so that one index finds all three. */
const CELL_SIZES_DEG = [0.04, 0.2, 1, 5];
const LANDMARK_KINDS: PlaceKind[][] = [
  ['city', 'town'],
  ['village', 'hamlet', 'pass', 'peak'],
];

const kindWord = (kind: PlaceKind): string => `#${kind}`;
/** The index can skip through a word's rows, but it reads every row that a prefix matches. */
const startWord = (start: string): string => `^${start}`;
const cellWord = ({ lat, lon }: LatLon, sizeDeg: number, north = 0, east = 0): string =>
  `@${sizeDeg}/${Math.floor(lat / sizeDeg) + north}/${Math.floor(lon / sizeDeg) + east}`;

/** How an entry's words begin, letter by letter, up to the first start of each that is not `known`. */
export function startsOf({ words }: SearchEntry, known: { has(start: string): boolean }): string[] {
  const starts = new Set<string>();
  for (const word of words) {
    let start = '';
    for (const letter of word) {
      starts.add((start += letter));
      if (!known.has(start)) break;
    }
  }
  return [...starts];
}

export const storedWords = (entry: SearchEntry, commonStarts: Set<string>): string[] => [
  ...entry.words,
  ...startsOf(entry, commonStarts)
    .filter((start) => commonStarts.has(start))
    .map(startWord),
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

async function commonStartsOf(db: Queryable, terms: Term[]): Promise<string[]> {
  const starts = terms.flatMap(({ start }) => start ?? []);
  if (starts.length === 0) return [];
  const sql = 'SELECT start FROM common_starts WHERE start = ANY($1)';
  return (await db.rows<{ start: string }>(sql, [starts])).map(({ start }) => start);
}

/** The database as a `PlaceIndex`. */
export async function findEntries(
  db: Queryable,
  terms: Term[],
  near?: LatLon,
): Promise<SearchEntry[]> {
  const common = await commonStartsOf(db, terms);
  const typed = terms.map(({ start = '', words, kinds }) => {
    const whole = [...words, ...kinds.map(kindWord)];
    return common.includes(start) ? anyOf([...whole, startWord(start)]) : anyOf(whole, start);
  });
  const found = new Map<string, SearchEntry>();
  async function gather(...narrower: string[]): ReturnType<typeof findNearest> {
    const nearest = await findNearest(db, [...typed, ...narrower], near);
    for (const entry of nearest.entries) found.set(entry.id, entry);
    return nearest;
  }

  /** Says whether it has found the nearest. */
  async function gatherOutwards(centre: LatLon): Promise<boolean> {
    for (const sizeDeg of CELL_SIZES_DEG) {
      const { entries, count } = await gather(cellsAround(centre, sizeDeg));
      const sureM = sizeDeg * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS);
      const sure = entries.filter((entry) => distanceM(centre, entry) <= sureM);
      if (sure.length === NEAREST_KEPT || count === MAX_ROWS_READ) return true;
    }
    return false;
  }

  // What is everywhere is sought around the rider first, so that other countries cost nothing.
  const isEverywhere = terms.every(
    ({ start = '', kinds }) => kinds.length > 0 || common.includes(start),
  );
  if (!near || !isEverywhere || !(await gatherOutwards(near))) {
    const { count } = await gather();
    if (count <= NEAREST_KEPT) return [...found.values()];
    if (near && !isEverywhere && count === MAX_ROWS_READ) await gatherOutwards(near);
  }
  for (const kinds of LANDMARK_KINDS) await gather(anyOf(kinds.map(kindWord)));
  return [...found.values()];
}
