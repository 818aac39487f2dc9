import fc from 'fast-check';
import { communityCellOf, neighbourhoodOf } from '../src/community/neighbourhood';
import { Grid } from '../src/geo/grid';
import { distanceM, travel } from '../src/geo/point';
import { at } from './support/lines';

const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((thousandths) => thousandths / 1000);
const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });

test('a grid finds the cell of every point in range, also at the poles and the antimeridian', () => {
  const grid = new Grid(1000);
  fc.assert(
    fc.property(anywhere, degrees(180), fc.nat(500), (point, headingDeg, metres) => {
      const cells = grid.cellsNear(point, 500);
      expect(cells).toContain(grid.cellOf(travel(point, headingDeg, metres)));
      expect(new Set(cells).size).toBe(cells.length);
      expect(distanceM(point, grid.centreOf(grid.cellOf(point)))).toBeLessThan(1000);
    }),
    { numRuns: 2000 },
  );
});

test('asking from anywhere cannot tell apart two homes in one cell', () => {
  const homes = Array.from({ length: 60 }, (_, i) => at(i * 100 - 3000, 0)).filter(
    (home) => communityCellOf(home) === communityCellOf(at(0, 0)),
  );
  expect(distanceM(homes[0], homes.at(-1)!)).toBeGreaterThan(2800);
  expect(neighbourhoodOf(homes[0])).toEqual(neighbourhoodOf(homes.at(-1)!));
});
