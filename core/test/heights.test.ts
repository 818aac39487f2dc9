import { importGpxBytes } from '@dustline/dev/commands/gpxFiles';
import fc from 'fast-check';
import type { LinePoint } from '../src/geo/point';
import { routeToGpx } from '../src/gpx/export';
import { routeOf } from '../src/gpx/import';
import { plannedLineOf, planOf } from '../src/planner/plannedLine';
import { newStop, reverseStops } from '../src/planner/edits';
import { legsOf } from '../src/planner/plan';
import { steepStretches } from '../src/route/grade';
import { EMPTY_GUIDE } from '../src/route/guide';
import { correctHeights } from '../src/route/heights';
import type { Surface } from '../src/schemas/guide';
import { routeSchema, type Route } from '../src/schemas/route';
import { at, northward } from './support/lines';
import { seededRandom } from './support/random';
import { routeAlong } from './support/routes';

type Profile = (atM: number) => number | undefined;

const lineOf = (height: Profile, stepM = 30) =>
  northward(
    ...Array.from({ length: 3000 / stepM + 1 }, (_, i): [number, number?] => [
      i * stepM,
      height(i * stepM),
    ]),
  );
const cleaned = (height: Profile, stepM?: number) =>
  correctHeights(routeAlong(lineOf(height, stepM)));
const heightsOf = (line: LinePoint[]) => line.map((point) => point[2]);
const ramp = (atM: number, fromM: number, lengthM: number) =>
  Math.min(lengthM, Math.max(0, atM - fromM));
const during = (atM: number, fromM: number, toM: number) => Number(atM >= fromM && atM <= toM);
const climb = (atM: number) => 1800 + atM / 30;

function noise(seed: number, sizeM: number) {
  const random = seededRandom(seed);
  return () => 2 * sizeM * (random() + random() + random() - 1.5);
}

describe.each([5, 12, 30, 60])('with a point every %i m', (stepM) => {
  test.each<[string, Profile]>([
    ['zeros before the first fix', (m) => (m < 100 ? 0 : climb(m))],
    ['a run of zeros', (m) => (during(m, 1200, 1800) ? 0 : climb(m))],
    ['a run of -1', (m) => (during(m, 1200, 1800) ? -1 : climb(m))],
    ['placeholders', (m) => ({ 600: 9999, 1200: -32768 })[m] ?? climb(m)],
    ['wild heights, also at its ends', (m) => climb(m) + (m % 1500 ? 0 : 400)],
    ['heights on few points', (m) => (m % 300 ? undefined : climb(m))],
    ['three devices joined', (m) => climb(m) + (m > 1000 ? 120 : 0) - (m > 2000 ? 45 : 0)],
    ['a cliff’s height', (m) => climb(m) + 70 * during(m, 1200, 1450)],
    ['a cliff’s foot', (m) => climb(m) + Math.max(0, 60 - 0.8 * Math.abs(m - 1500))],
    ['the mountain over a tunnel', (m) => climb(m) + Math.max(0, 300 - 0.6 * Math.abs(m - 1500))],
    ['drift in a tunnel', (m) => climb(m) + 0.15 * (m - 1000) * during(m, 1000, 1800)],
    ['jumps at both mouths', (m) => climb(m) - (40 + 0.1 * (m - 1000)) * during(m, 1000, 1800)],
    ['a height frozen in a tunnel', (m) => climb(during(m, 900, 2100) ? 900 : m)],
  ])('a steady climb with %s reads true', (_, height) => {
    const { ascentM, maxGradePct } = cleaned(height, stepM);
    expect(Math.abs(ascentM - 100)).toBeLessThan(6);
    expect(maxGradePct).toBeLessThan(6);
  });

  test.each([15, 25, 40, -50])('a real pitch of %i%% stays, beside a fault', (gradePct) => {
    const height = (m: number) => 1800 + (ramp(m, 1200, 180) * gradePct) / 100;
    const route = cleaned((m) => height(m) + (m > 2000 ? 80 : 0), stepM);
    expect(steepStretches(route.geometry, 12)).toMatchObject([
      { gradePct: expect.closeTo(gradePct, 0) },
    ]);
  });

  test.each([
    [50, 150],
    [100, 300],
    [-50, 100],
    [-150, 200],
  ])('first heights that are %i m out and settle over %i m give no warning', (outM, overM) => {
    const { maxGradePct } = cleaned((m) => climb(m) + outM * Math.exp(-m / overM), stepM);
    expect(maxGradePct).toBeLessThan(8);
  });

  test.each([25, -40])('a real pitch of %i%% at the very start stays', (gradePct) => {
    const { maxGradePct } = cleaned((m) => 1800 + (ramp(m, 0, 180) * gradePct) / 100, stepM);
    expect(maxGradePct).toBeCloseTo(Math.abs(gradePct), 0);
  });

  test('a noisy barometer adds no warning and little ascent, and hides no pitch', () => {
    for (const seed of [1, 2, 3]) {
      const scatter = noise(seed, 3);
      const route = cleaned((m) => climb(m) + 0.2 * ramp(m, 1200, 300) + scatter(), stepM);
      expect(steepStretches(route.geometry, 12)).toHaveLength(1);
      expect(Math.abs(route.maxGradePct - 23.3)).toBeLessThan(5);
      expect(Math.abs(route.ascentM - 160)).toBeLessThan(15);
    }
  });
});

test.each<[string, Profile, number?]>([
  ['a road by the sea', (m) => Math.max(0, Math.round(3 * Math.sin(m / 200)))],
  ['a climb from the beach', (m) => 0.15 * ramp(m, 1500, 600)],
  ['a road below sea level', (m) => 30 - m / 10],
  ['a start down into a valley', (m) => 900 + (Math.min(m, 500) - 400) ** 2 / 3200],
  ['a steep hill', (m) => 900 + 0.3 * (ramp(m, 900, 300) - ramp(m, 1200, 300))],
  ['sparse points over hills', (m) => 900 + (m % 1000) / 4, 500],
])('%s is left exactly as it is', (_, height, stepM = 30) => {
  expect(cleaned(height, stepM).geometry).toEqual(lineOf(height, stepM));
});

test('a line of zeros has no elevation', () => {
  expect(cleaned(() => 0)).toMatchObject({ hasElevation: false, ascentM: 0 });
});

test.each([
  [60, 20, 0],
  [900, 200, 200],
])('a gap of %i m between segments has no grade', (gapM, riseM, ascentM) => {
  const points = [0, 500, 1000, 1000 + gapM, 2500, 3000].map((m, i) => ({
    ...at(0, m),
    ele: i < 3 ? 700 : 700 + riseM,
  }));
  const line = { points, segmentStarts: new Set([3]), routePoints: [], ownWaypoints: [] };
  const route = routeOf(line, { name: 'Two days', color: '#06B6D4' });
  expect(route).toMatchObject({ maxGradePct: expect.closeTo(0, 0), ascentM });
});

describe('with the map', () => {
  const road = (m: number) => 1000 + 0.14 * ramp(m, 300, 300);
  function matched(own: Profile, ...surfaces: Surface[]) {
    const spanM = 3000 / surfaces.length;
    const spans = surfaces.map((surface, i) => ({
      surface,
      fromM: i * spanM,
      toM: (i + 1) * spanM,
      durationS: 1,
    }));
    const heights = heightsOf(lineOf(road)) as number[];
    return correctHeights(cleaned(own), {
      guide: { ...EMPTY_GUIDE, surfaces: spans },
      heights,
      between: [],
    });
  }
  const grades = ({ geometry }: Route) =>
    steepStretches(geometry, 8).map(({ gradePct }) => Math.round(gradePct));
  const own = (m: number) => 1050 + 0.3 * ramp(m, 750, 150) + 0.25 * ramp(m, 2100, 180);

  test('tarmac has the road’s grades and dirt the line’s own, with no step between', () => {
    expect(grades(matched(own, 'paved', 'gravel'))).toEqual([14, 25]);
    expect(grades(matched(own, 'gravel', 'paved'))).toEqual([30]);
    expect(grades(matched(own, 'off-map'))).toEqual([30, 25]);
  });

  test('the map stands in for zeros and long holes, and meets the heights beside them', () => {
    expect(grades(matched(() => 0, 'gravel'))).toEqual([14]);
    expect(
      grades(matched((m) => (during(m, 200, 900) ? undefined : road(m) + 50), 'gravel')),
    ).toEqual([14]);
  });

  test('export writes the imported heights, also after an edit', () => {
    const written = (m: number) => ({ 300: 9999, 600: undefined, 900: 0 })[m as 0] ?? own(m);
    const exported = (route: Route) =>
      importGpxBytes(Buffer.from(routeToGpx(route, 'trk')), '').routes[0].ownHeights?.heights;
    const route = matched(written, 'paved');
    expect(exported(route)).toEqual(heightsOf(lineOf(written)));
    const { plan, shapes } = planOf(route);
    const reversed = plannedLineOf({ ...plan, stops: reverseStops(plan.stops) }, shapes);
    expect(exported({ ...route, ...reversed })).toEqual(heightsOf(lineOf(written)).reverse());
  });
});

test('a planned leg joins an imported line without a step, and keeps its own cliff', () => {
  const { plan } = planOf(cleaned(() => 1050));
  plan.stops.push(newStop(at(0, 3300), 'straight'));
  const geometry = northward([3000, 1000], [3030, 1000], [3270, 1000], [3300, 970]);
  const course = plannedLineOf(plan, { [legsOf(plan, {})[1].key]: { geometry } });
  expect(new Set(heightsOf(course.geometry))).toEqual(new Set([1000, 970]));
  expect(correctHeights(course).geometry).toEqual(course.geometry);
});

test('any heights at all give a valid route', () => {
  const height = fc.oneof(
    fc.constantFrom(0, 9999, undefined),
    fc.integer({ min: -400, max: 6000 }),
    fc.integer({ min: 990, max: 1030 }),
  );
  const steps = fc.array(fc.tuple(fc.constantFrom(0, 1, 17, 30, 200, 5000), height), {
    minLength: 2,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (points) => {
      let atM = 0;
      const line = northward(
        ...points.map(([stepM, ele]): [number, number?] => [(atM += stepM), ele]),
      );
      routeSchema.parse(correctHeights(routeAlong(line)));
    }),
    { numRuns: 300 },
  );
});
