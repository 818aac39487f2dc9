import { boundsAround, boundsOf, centreOf } from '@dustline/core/geo/bounds';
import { interpolate, toLatLon, wrapDegrees, type LinePoint } from '@dustline/core/geo/point';
import type { Queryable } from '../config/database';
import { POI } from './place.model';

/** As in the index of migration 005. */
const BANDS_PER_DEGREE = 50;
const MAX_SEGMENT_DEG = 0.1;
const MAX_POINTS = 4000;

type Run = [west: number, east: number];

/** The line with its long segments cut up, so that their boxes stay close to it. */
function withShortSegments(line: LinePoint[]): LinePoint[] {
  const spansDeg = line.map((to, i) => {
    const from = line[Math.max(0, i - 1)];
    return Math.max(Math.abs(to[0] - from[0]), Math.abs(wrapDegrees(to[1] - from[1])));
  });
  const stepDeg = Math.max(
    MAX_SEGMENT_DEG,
    spansDeg.reduce((sum, span) => sum + span) / MAX_POINTS,
  );
  const points = [line[0]];
  line.forEach((to, i) => {
    const parts = Math.floor(spansDeg[i] / stepDeg) + 1;
    for (let part = 1; part < parts; part++)
      points.push(interpolate(line[i - 1], to, part / parts));
    points.push(to);
  });
  return points;
}

/** The ground near a line as runs of longitude in each band. None overlap, however the line winds. */
function runsAlong(line: LinePoint[], radiusM: number): [band: number, ...Run][] {
  const bands = new Map<number, Run[]>();
  function add(band: number, west: number, east: number): void {
    const runs = bands.get(band) ?? [];
    for (const run of runs) if (run[0] <= west && run[1] >= east) return;
    const apart: Run[] = [];
    for (const run of runs) {
      if (run[1] < west || run[0] > east) apart.push(run);
      else [west, east] = [Math.min(west, run[0]), Math.max(east, run[1])];
    }
    bands.set(band, [...apart, [west, east]]);
  }
  for (let i = 1; i < line.length; i++) {
    const from = toLatLon(line[i - 1]);
    const to = { lat: line[i][0], lon: from.lon + wrapDegrees(line[i][1] - from.lon) };
    const [a, b] = [boundsAround(from, radiusM), boundsAround(to, radiusM)];
    const [west, east] = [Math.min(a.west, b.west), Math.max(a.east, b.east)];
    const lastBand = Math.max(a.north, b.north) * BANDS_PER_DEGREE;
    for (
      let band = Math.floor(Math.min(a.south, b.south) * BANDS_PER_DEGREE);
      band <= lastBand;
      band++
    ) {
      add(band, Math.max(-180, west), Math.min(180, east));
      if (west < -180) add(band, west + 360, 180);
      if (east > 180) add(band, -180, east - 360);
    }
  }
  return [...bands].flatMap(([band, runs]) => runs.map((run): [number, ...Run] => [band, ...run]));
}

/**
 * The POIs near a line, in its order, as JSON. Each place is read and measured once, against a tree
 * that PostGIS builds of the whole line.
 */
export async function findPoisAlong(
  db: Queryable,
  kinds: readonly string[],
  line: LinePoint[],
  radiusM: number,
  limit: number,
): Promise<{ count: number; json: string }> {
  const points = withShortSegments(line);
  const [found] = await db.rows<{ count: number; json: string }>(
    `SELECT count(*)::int, coalesce(json_agg(${POI} ORDER BY along, id), '[]')::text AS json
     FROM (
       SELECT near.*, ST_LineLocatePoint(
         ST_Scale($3::text::geometry, cosd($6), 1), ST_Point(lon * cosd($6), lat)) AS along
       FROM jsonb_array_elements($2) AS run, unnest($1::text[]) AS wanted, LATERAL (
         SELECT id, kind, name, lat, lon, hours, phone, position FROM places
         WHERE kind = wanted AND floor(lat * ${BANDS_PER_DEGREE}) = run[0]::float8
           AND lon BETWEEN run[1]::float8 AND run[2]::float8
         OFFSET 0 -- keeps the planner from using the box round the whole line instead
       ) AS near
       WHERE ST_DWithin($3::text::geography, position, $4, false) LIMIT $5
     ) AS found`,
    [
      kinds,
      JSON.stringify(runsAlong(points, radiusM)),
      `LINESTRING(${points.map(([lat, lon]) => `${lon} ${lat}`).join()})`,
      radiusM,
      limit,
      centreOf(boundsOf(line)).lat,
    ],
  );
  return found;
}
