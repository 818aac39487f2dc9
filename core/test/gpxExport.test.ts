import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import fc from 'fast-check';
import { importGpxBytes } from '@dustline/dev/commands/gpxFiles';
import { SHARED_DIR } from '@dustline/dev/paths';
import type { LinePoint } from '../src/geo/point';
import { gpxFileName, routeToGpx, tripToGpx } from '../src/gpx/export';
import { routeToGarminGpx } from '../src/gpx/garmin';
import { thinRoute, thinTrip } from '../src/gpx/thin';
import { measureLine } from '../src/route/grade';
import { asImported } from '../src/route/ownHeights';
import { SWATCHES } from '../src/schemas/swatch';
import { tidyText } from '../src/schemas/common';
import { legModeSchema, ridingProfileSchema, type Route } from '../src/schemas/route';
import type { Trip } from '../src/schemas/trip';
import { fixesNorth } from './support/jitter';
import { describeWith } from './support/needs';
import { routeAlong } from './support/routes';

function reread(gpx: string) {
  const { routes, landmarks } = importGpxBytes(Buffer.from(gpx), 'file.gpx');
  return { ...asImported(routes[0]), landmarks };
}

const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 2 });
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((n) => n / 1e7);
const place = { lat: degrees(90), lon: degrees(180) };
const height = fc.integer({ min: -40_000, max: 800_000 }).map((cm) => cm / 100);
const profile = fc.constantFrom(...ridingProfileSchema.options);
const words = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom('007', '&amp;', ']]><!ENTITY', '</name>'),
  )
  .map(tidyText)
  .filter(Boolean);
const leg = fc.record({
  line: fc.array(fc.oneof(fc.tuple(place.lat, place.lon), fc.tuple(place.lat, place.lon, height)), {
    maxLength: 4,
  }),
  waypoint: fc.record({
    ...place,
    name: maybe(words),
    legMode: fc.constantFrom(...legModeSchema.options),
    profile: maybe(profile),
    bends: maybe(fc.array(fc.record(place), { minLength: 1, maxLength: 3 })),
    noWay: maybe(fc.constant(true)),
    linked: maybe(fc.constant(true)),
    exact: maybe(fc.constant(true)),
    dashed: maybe(fc.constantFrom('failed' as const, 'gap' as const)),
  }),
});
const anyRoute = fc
  .record({
    name: words,
    color: fc.constantFrom(...SWATCHES),
    profile,
    landmarks: fc.array(
      fc.record({
        ...place,
        name: maybe(words),
        symbol: maybe(words),
        type: maybe(words),
        note: maybe(words.map((note) => `Note ${note}`)),
      }),
    ),
    legs: fc.array(leg),
  })
  .map(({ legs, ...fields }): Route => {
    const geometry: LinePoint[] = [
      [1e-7, 0],
      [1, 1],
    ];
    const ends = geometry.map(([lat, lon], index) => ({
      lat,
      lon,
      index,
      legMode: 'smart' as const,
    }));
    const waypoints = legs.map(({ line, waypoint }) => ({
      ...waypoint,
      index: geometry.push(...line) - 1,
    }));
    return routeAlong(geometry, { ...fields, waypoints: [...ends, ...waypoints] });
  });

const tripOf = (seconds: number) =>
  ({
    name: 'Fish & <chips>',
    points: fixesNorth([seconds, 36]).map((fix, i) => ({ ...fix, ele: 1000, afterGap: i === 5 })),
  }) as Trip;

test('a route comes back from its rte as it was', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      const back = reread(routeToGpx(route));
      expect({ ...route, ...back, ...measureLine(back.geometry) }).toEqual(route);
    }),
  );
});

test('a route comes back from its trk with its line, name and colour', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      const { geometry, name, color } = route;
      expect(reread(routeToGpx(route, 'trk'))).toMatchObject({ geometry, name, color });
    }),
  );
});

test('a trip is a trk with times and heights, and a segment for each stretch', () => {
  const gpx = tripToGpx(tripOf(10));
  expect(gpx).toContain('<ele>1000</ele><time>2027-05-01T09:00:10.000Z</time></trkpt>');
  expect(reread(gpx).waypoints.map(({ index, dashed }) => dashed ?? index)).toEqual([
    0,
    4,
    'gap',
    10,
  ]);
});

test('what has too many points to import again is thinned, and keeps its corners', () => {
  const trip = tripOf(50_000);
  const back = reread(tripToGpx(thinTrip(trip)));
  expect(back.distanceM).toBeCloseTo(500_000, 0);
  expect(back.waypoints).toHaveLength(4);
  const { geometry, waypoints } = thinRoute(
    routeAlong(trip.points.map(({ lat, lon }) => [lat, lon])),
  );
  expect(geometry.length).toBeLessThan(50_000);
  expect(waypoints.map(({ index }) => index)).toEqual([0, geometry.length - 1]);
});

test('a file for a Garmin has the exact line, and a route within the unit’s limits', () => {
  const geometry = Array.from({ length: 12_001 }, (_, i): LinePoint => [i / 5000, (i % 9) / 1e4]);
  const waypoints = Array.from({ length: 61 }, (_, i) => ({
    lat: geometry[200 * i][0],
    lon: geometry[200 * i][1],
    index: 200 * i,
    name: `Stop ${i}`,
    legMode: 'smart' as const,
  }));
  const landmarks = [
    ...Array(1200).fill({ lat: 1, lon: 0, symbol: 'Scenic Area' }),
    { lat: 2, lon: 0, name: 'Washout' },
  ];
  const gpx = routeToGarminGpx(routeAlong(geometry, { name: 'Tour', waypoints, landmarks }));
  expect(gpx.match(/<trp:ViaPoint/g)).toHaveLength(29);
  expect(gpx.match(/<trp:ShapingPoint/g)).toHaveLength(125);

  const back = importGpxBytes(Buffer.from(gpx), 'file.gpx');
  const [rte, first, second] = back.routes;
  const lats = rte.geometry.map(([lat]) => lat);
  expect([lats[0], lats.at(-1), lats]).toEqual([0, 2.4, [...lats].sort((a, b) => a - b)]);
  expect([first.name, first.geometry.length]).toEqual(['1/2 Tour', 6001]);
  expect([...first.geometry, ...second.geometry.slice(1)]).toEqual(geometry);
  expect(back.landmarks).toHaveLength(1000);
  expect(back.landmarks[0]).toMatchObject({ name: 'Washout', symbol: 'Danger Area' });
});

test.each([
  ['../a/b: "c"?', 'a b c.gpx'],
  ['...', 'Dustline.gpx'],
  ['Vršič 🏍', 'Vršič 🏍.gpx'],
])('the file for %j is named %j', (name, file) => expect(gpxFileName(name)).toBe(file));

describeWith(
  'shared data',
  'xmllint',
  'gpsbabel',
)('other tools', () => {
  const routes = [
    ...fc.sample(anyRoute, 4),
    routeAlong([
      [0, 180],
      [1, 179.99999999],
    ]),
  ];
  const files: [gpx: string, kind: string, pointCount: number][] = [
    [tripToGpx(tripOf(10)), '-t', 11],
    ...routes.flatMap((route): typeof files => [
      [routeToGpx(route, 'rte'), '-r', route.geometry.length],
      [routeToGpx(route, 'trk'), '-t', route.geometry.length],
      [routeToGarminGpx(route), '-t', route.geometry.length],
    ]),
  ];
  const run = (program: string, args: string[], input: string) =>
    execFileSync(program, args, { input, encoding: 'utf8', stdio: 'pipe' });

  test('find exports valid against the schema', () => {
    const args = ['--nonet', '--noout', '--schema', join(SHARED_DIR, 'gpx/gpx-1.1.xsd'), '-'];
    for (const [gpx] of files) expect(() => run('xmllint', args, gpx)).not.toThrow();
  });

  test('read every point of an export', () => {
    for (const [gpx, kind, pointCount] of files) {
      const copy = run('gpsbabel', [kind, '-i', 'gpx', '-f', '-', '-o', 'gpx', '-F', '-'], gpx);
      expect(copy.match(kind === '-t' ? /<trkpt /g : /<rtept /g)).toHaveLength(pointCount);
    }
  });
});
