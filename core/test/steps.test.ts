import fc from 'fast-check';
import { cumulativeM, distancesAlong } from '../src/geo/line';
import { toLinePoint } from '../src/geo/point';
import { finish } from '../src/steps';
import { jsonInSteps } from '../src/text/jsonInSteps';
import { at } from './support/lines';

test('two callers who measure one line at once come to share the same distances', () => {
  const line = Array.from({ length: 9000 }, (_, i) => toLinePoint(at(i % 7, 10 * i)));
  const slow = distancesAlong.inSteps(line);
  expect(slow.next().done).toBe(false);
  const distances = distancesAlong(line);
  expect(finish(slow)).toBe(distances);
  expect(distances).toEqual(cumulativeM(line));
});

test('JSON that is written in steps is the same text', () => {
  const lengths = fc.constantFrom(0, 2000, 2001, 4000, 4001);
  fc.assert(
    fc.property(fc.jsonValue({ maxDepth: 1 }), lengths, (item, length) => {
      const list = [...Array(length).fill(item), undefined].slice(1);
      const value = { absent: undefined, item, 'a "list"': list, inner: { none: null, list } };
      expect(finish(jsonInSteps(value))).toBe(JSON.stringify(value));
    }),
    { numRuns: 20 },
  );
});
