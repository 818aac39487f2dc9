import { measureLine, steepStretches } from '../src/route/grade';
import { northward } from './support/lines';

test('finds a 15% climb and the descent after it, and not the gentle parts', () => {
  const line = northward([0, 0], [1000, 50], [1400, 110], [2000, 110], [2300, 50], [3000, 50]);
  const [climb, descent, ...rest] = steepStretches(line, 12);
  expect(climb.gradePct).toBeCloseTo(15);
  expect(Math.abs(climb.fromM - 1000)).toBeLessThanOrEqual(40);
  expect(Math.abs(climb.toM - 1400)).toBeLessThanOrEqual(40);
  expect(descent.gradePct).toBeCloseTo(-20);
  expect(rest).toEqual([]);
});

test('a grade of exactly the threshold counts, and a step shorter than the window does not', () => {
  expect(steepStretches(northward([0, 0], [500, 60]), 12)).toHaveLength(1);
  expect(steepStretches(northward([0, 0], [200, 0], [220, 8], [500, 8]), 12)).toEqual([]);
});

test('unknown heights are not read as zero', () => {
  const line = northward([0, 2000], [200, 2000], [400], [600, 2010], [800, 2010]);
  expect(measureLine(line)).toMatchObject({ maxGradePct: 0, ascentM: 10, hasElevation: true });
  expect(measureLine(northward([0], [500]))).toMatchObject({ hasElevation: false, ascentM: 0 });
});

test('height noise adds no ascent, and a steady climb counts in full', () => {
  const stations = (height: (i: number) => number) =>
    northward(...Array.from({ length: 101 }, (_, i): [number, number] => [i * 10, height(i)]));
  expect(measureLine(stations((i) => 1000 + (i % 2) * 3)).ascentM).toBe(0);
  expect(measureLine(stations((i) => i)).ascentM).toBe(100);
});
