import fc from 'fast-check';
import { readBundle, writeBundle } from '../src/api/bundle';
import { boundsAround, boundsOf } from '../src/geo/bounds';
import { cumulativeM, pointAt } from '../src/geo/line';
import { toLatLon, toLinePoint, travel, type LatLon, type LinePoint } from '../src/geo/point';
import { cellAt, cellBounds, CELLS_ACROSS, outlinesOf } from '../src/map/cells';
import { tileAt } from '../src/map/mercator';
import { readStamp, stampTile } from '../src/map/tileStamp';
import { withCornerAt } from '../src/offline/box';
import { roadsToLoad } from '../src/offline/nearBlocks';
import { cellsOf, PARENT_ZOOMS, shapeAlong, tileKeysOf } from '../src/offline/packShape';
import { hasCentreline, centrelineOf } from '../src/offline/centreline';
import { MAX_TILE_ZOOM } from '../src/schemas/region';
import { formatBytes } from '../src/text/bytes';
import { finish } from '../src/steps';

const START = { lat: 46, lon: 14 };

function lineFrom(start: LatLon, headings: number[], legM = 4000): LinePoint[] {
  const points = [start];
  for (const heading of headings) points.push(travel(points[points.length - 1], heading, legM));
  return points.map(toLinePoint);
}

test('wherever a pack can route, it has a tile or a near parent at every zoom', () => {
  const heading = fc.integer({ min: 0, max: 359 });
  const start = fc.record({
    lat: fc.integer({ min: -70, max: 78 }),
    lon: fc.constantFrom(-19, 0, 100, 179.99),
  });
  const headings = fc.array(heading, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(start, headings, fc.nat(16_000), heading, (from, turns, atM, aside) => {
      const line = lineFrom(from, turns);
      const shape = shapeAlong([line], atM % 2 === 0);
      const held = new Set(finish(tileKeysOf(shape, ['topo'])));
      const point = travel(toLatLon(pointAt(line, cumulativeM(line), atM)), aside, 4850);
      const zooms = Array.from({ length: MAX_TILE_ZOOM - 1 }, (_, i) => i + 2);
      const heldZooms = zooms.filter((z) => {
        const { x, y } = tileAt(point, z);
        return held.has(`topo/${z}/${x}/${y}`);
      });
      const isBlank = (z: number) => !heldZooms.some((up) => up <= z && z - up <= PARENT_ZOOMS);
      expect(cellsOf(shape).has(cellAt(point))).toBe(true);
      expect(zooms.filter(isBlank)).toEqual([]);
    }),
  );
});

test('a centreline knows its line through heights and added points, and no other line', () => {
  const line = lineFrom(START, [0, 90]);
  const centreline = centrelineOf(line);
  const distances = cumulativeM(line);
  const draped = Array.from({ length: 161 }, (_, i): LinePoint => {
    const [lat, lon] = pointAt(line, distances, i * 50);
    return [lat, lon, 900 + i];
  });
  expect(hasCentreline(draped, centreline)).toBe(true);
  for (const turns of [[0], [0, 90, 90], [0, 92], [90, 0]]) {
    expect(hasCentreline(lineFrom(START, turns), centreline)).toBe(false);
  }
});

test('a route of no length has a pack, and one of over 3,000 km is refused', () => {
  expect(finish(tileKeysOf(shapeAlong([lineFrom(START, [0], 0)], true), ['street']))).toContain(
    'street/2/2/1',
  );
  expect(() => centrelineOf(lineFrom(START, [180], 3_001_000))).toThrow('Split it into parts');
});

test.each([START, { lat: -17, lon: 179.99 }])(
  'a box round %j covers its corners, and little more',
  (centre) => {
    const box = boundsAround(centre, 10_000);
    const cells = cellsOf({ box, closeUp: false });
    const covers = (metres) =>
      [45, 135, 225, 315].map((heading) => cells.has(cellAt(travel(centre, heading, metres))));
    expect([covers(14_000), covers(18_000)]).toEqual([Array(4).fill(true), Array(4).fill(false)]);
    const zoomsOf = (closeUp) =>
      new Set(finish(tileKeysOf({ box, closeUp }, ['topo'])).map((key) => key.split('/')[1]));
    expect([zoomsOf(false).size, zoomsOf(true).size]).toEqual([13, 14]);
    expect(() => cellsOf({ box: boundsAround(centre, 400_000), closeUp: false })).toThrow(
      'too much',
    );
  },
);

test('a tap moves the nearest corner of a box, and a corner dragged past the others turns it over', () => {
  const box = { south: 1, west: 1, north: 3, east: 3 };
  expect(withCornerAt(box, { lat: 4, lon: 2.5 })).toEqual({ ...box, north: 4, east: 2.5 });
  expect(withCornerAt(box, { lat: 0, lon: 5 }, 0)).toEqual({
    south: 0,
    west: 3,
    north: 1,
    east: 5,
  });
});

test('an outline runs round cells, and another round the hole among them', () => {
  const middle = cellAt(START);
  const ring = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => middle + x * CELLS_ACROSS + y));
  const [outer, hole] = outlinesOf(new Set(ring.filter((cell) => cell !== middle)));
  expect([outer.length, hole.length]).toEqual([5, 5]);
  expect(boundsOf(hole)).toEqual(cellBounds(middle));
});

test('only roads that are near, add something and fit in memory are loaded', () => {
  const roadsAt = (km, bytes = 1e6) => ({ cells: [cellAt(travel(START, 90, km * 1000))], bytes });
  const [near, here, again, huge, far] = [
    roadsAt(8),
    roadsAt(0),
    roadsAt(0),
    roadsAt(16, 1e9),
    roadsAt(90),
  ];
  expect(roadsToLoad([near, here, again, huge, far], [toLinePoint(START)], 20_000)).toEqual([
    near,
    here,
  ]);
});

test('a bundle that is cut short gives only its whole files', () => {
  const files = [Uint8Array.of(1, 2), new Uint8Array(), Uint8Array.of(3, 4, 5)];
  expect(readBundle(writeBundle(files))).toEqual(files);
  expect(readBundle(writeBundle(files).subarray(0, -1))).toEqual(files.slice(0, 2));
});

test('only a whole, stamped image has a version', () => {
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xdb, 1, 2, 3, 0xff, 0xd9);
  const tile = stampTile(jpeg, 'a1b2', 'f00d');
  expect(readStamp(tile)?.version).toBe('a1b2');
  expect(readStamp(stampTile(tile, 'c3'))).toEqual({ version: 'c3', digest: 'f00d' });
  expect(stampTile(tile, 'c3')).toEqual(stampTile(jpeg, 'c3', 'f00d'));
  const errorPage = new TextEncoder().encode('<h1>502 Bad Gateway</h1>');
  for (const junk of [jpeg, tile.slice(0, -1), errorPage, new Uint8Array()]) {
    expect(readStamp(junk)).toBeUndefined();
  }
});

test.each([
  [0, '0 MB'],
  [900, '0.1 MB'],
  [9_960_000, '10 MB'],
  [999_600_000, '1.0 GB'],
  [64e9, '64 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));
