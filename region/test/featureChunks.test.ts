import fc from 'fast-check';
import { areaOf, cutArea } from '../src/tiles/build/parts';
import { ChunkWriter, readChunk } from '../src/tiles/featureChunks';
import { boxOf, type Box } from '../src/tiles/featureTable';

test('a large area is cut into small pieces that cover as much', () => {
  const radii = fc.array(fc.integer({ min: 1e5, max: 1e6 }), { minLength: 200, maxLength: 400 });
  fc.assert(
    fc.property(radii, (star) => {
      const ring = Int32Array.from(
        star.flatMap((radius, i) =>
          [Math.cos, Math.sin].map((part) => 5e6 + radius * part((2 * Math.PI * i) / star.length)),
        ),
      );
      const pieces = cutArea([ring], 40, 1).flat();
      expect(Math.max(...pieces.map(({ length }) => length / 2))).toBeLessThanOrEqual(40);
      expect(pieces.reduce((sum, piece) => sum + areaOf(piece), 0) / areaOf(ring)).toBeCloseTo(
        1,
        3,
      );
    }),
    { numRuns: 20 },
  );
});

test('a chunk gives back the features that meet a box at a zoom, and no others', () => {
  const point = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 2, maxLength: 2 });
  const part = fc
    .array(point, { minLength: 1 })
    .map((all) => Int32Array.from(all.flat(), (n) => 8 * n));
  const feature = fc.record({
    kind: fc.constantFrom('lake', 'peak'),
    text: fc.string({ unit: 'grapheme' }),
    minZoom: fc.nat(17),
    level: fc.integer({ min: -1, max: 1 }),
    parts: fc.array(part, { minLength: 1, maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(feature), fc.nat(17), point, (features, zoom, [x, y]) => {
      const chunk = new ChunkWriter(3);
      for (const each of features) chunk.add(each);
      const box: Box = [8 * x, 8 * y, 8 * x + 500, 8 * y + 500];
      const meets = ([left, top, right, bottom]) =>
        left <= box[2] && top <= box[3] && right >= box[0] && bottom >= box[1];
      const found = [];
      readChunk(chunk.finish(), zoom, box, found);
      expect(found).toEqual(
        features.filter(({ minZoom, parts }) => minZoom <= zoom && meets(boxOf(parts))),
      );
    }),
  );
});
