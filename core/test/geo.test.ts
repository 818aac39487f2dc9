import fc from 'fast-check';
import { cumulativeM, lengthM, sliceLine } from '../src/geo/line';
import { LineIndex } from '../src/geo/lineIndex';
import { projectOnSegment, toLatLon, toLinePoint } from '../src/geo/point';
import { simplifyLine } from '../src/geo/simplify';
import { formatDistance, formatHeight } from '../src/text/units';
import { at, northward } from './support/lines';

const metres = fc.integer({ min: -5000, max: 5000 });
const points = fc.tuple(metres, metres).map(([east, north]) => at(east, north));
const lines = fc.array(points.map(toLinePoint), { minLength: 2, maxLength: 60 });

test('the index finds the same nearest place as a full scan', () => {
  fc.assert(
    fc.property(lines, points, (line, point) => {
      const offsets = line.slice(1).map((end, i) => projectOnSegment(point, line[i], end).offsetM);
      const [index, leastM] = [new LineIndex(line), Math.min(...offsets)];
      expect(index.nearest(point).offsetM).toBeCloseTo(leastM, 3);
      expect(index.offsetWithin(point, 3 * leastM + 1)).toBeCloseTo(leastM, 3);
      expect(index.offsetWithin(point, leastM - 1)).toBeUndefined();
    }),
  );
});

test('a simplified line stays within its tolerance of every point', () => {
  fc.assert(
    fc.property(lines, (line) => {
      const index = new LineIndex(simplifyLine(line, 800));
      for (const point of line) expect(index.nearest(toLatLon(point)).offsetM).toBeLessThan(801);
    }),
  );
});

test('a slice has the length asked for', () => {
  const line = northward([0], [100], [200], [300]);
  expect(lengthM(sliceLine(line, cumulativeM(line), 50, 250))).toBeCloseTo(200);
});

test('a line across the antimeridian takes the short way', () => {
  const index = new LineIndex([
    [0, 179.99],
    [0, -179.99],
  ]);
  expect(index.lengthM).toBeCloseTo(2224, 0);
  expect(index.nearest({ lat: 0, lon: 180 }).atM).toBeCloseTo(1112, 0);
});

test.each([
  [formatDistance(294, 'km'), '290 m'],
  [formatDistance(998, 'km'), '1.0 km'],
  [formatDistance(1_234_000, 'km'), '1,234 km'],
  [formatDistance(100, 'mi'), '330 ft'],
  [formatDistance(16_093, 'mi'), '10.0 mi'],
  [formatHeight(2408, 'mi'), '7,900 ft'],
])('writes %s', (written, expected) => expect(written).toBe(expected));
