import fc from 'fast-check';
import { cumulativeM } from '../src/geo/line';
import { toLinePoint } from '../src/geo/point';
import { routeSummary } from '../src/library/summary';
import { plannedLineOf, planOf, shortfallM } from '../src/planner/plannedLine';
import {
  addBend,
  insertAlong,
  insertStop,
  moveStop,
  newStop,
  removeStop,
  reverseStops,
  setLegMode,
} from '../src/planner/edits';
import { legsOf, type LegShapes, type Stop } from '../src/planner/plan';
import { EMPTY_GUIDE, joinGuides, shiftGuide, sliceGuide, surfaceReport } from '../src/route/guide';
import type { Guide } from '../src/schemas/guide';
import { routeSchema } from '../src/schemas/route';
import { at, northward } from './support/lines';
import { routeAlong } from './support/routes';

const planWith = (stops: Stop[]) => ({ profile: 'offroad' as const, stops });
const legs = (stops: Stop[], shapes: LegShapes = {}) => legsOf(planWith(stops), shapes);
const course = (stops: Stop[], shapes: LegShapes = {}) => plannedLineOf(planWith(stops), shapes);
const smartStops = (...northM: number[]) => northM.map((north) => newStop(at(0, north), 'smart'));

/** Settles each leg with a left turn 100 m into it. */
const routed = (stops: Stop[]): LegShapes =>
  Object.fromEntries(
    legs(stops).map(({ key, shape }) => [
      key,
      { ...shape, guide: { ...EMPTY_GUIDE, cues: [{ atM: 100, turn: 'left' }] } },
    ]),
  );

const zigzag = Array.from({ length: 101 }, (_, i) => toLinePoint(at((i % 2) * 30, i * 100)));
const imported = () => planOf(routeAlong(zigzag)).plan.stops;

test('moving a waypoint leaves only its two legs to be routed', () => {
  const stops = smartStops(0, 1000, 2000, 3000, 4000);
  const after = legs(moveStop(stops, 2, at(500, 2000)), routed(stops));
  expect(after.map(({ settled }) => settled)).toEqual([true, false, false, true]);
});

test('cues are measured from the start, a turn back is cued once, and editing keeps them', () => {
  const stops = smartStops(0, 1000, 2000, 500);
  const planned = course(stops, routed(stops));
  const { plan, shapes } = planOf(planned);
  for (const { guide } of [planned, plannedLineOf(plan, shapes)]) {
    expect(guide?.cues.map(({ atM, turn }) => `${Math.round(atM)} ${turn}`)).toEqual([
      '100 left',
      '1100 left',
      '2000 u-turn',
      '2100 left',
    ]);
  }
});

test('reversing keeps each leg its mode and bends', () => {
  const stops = addBend(
    [newStop(at(0, 0), 'smart'), newStop(at(0, 1000), 'manual'), newStop(at(0, 2000), 'straight')],
    1,
    at(200, 500),
  );
  const reversed = reverseStops(stops);
  expect(reversed.slice(1).map(({ legMode }) => legMode)).toEqual(['straight', 'manual']);
  expect(course(reversed).geometry).toEqual(course(stops).geometry.reverse());
});

test('rerouting the middle of an imported line leaves the rest point for point', () => {
  let stops = imported();
  for (const northM of [4000, 6000]) stops = insertAlong(stops, legs(stops), at(0, northM));
  const { geometry } = course(setLegMode(stops, 2, 'straight'));
  expect(geometry).toEqual([...zigzag.slice(0, 41), ...zigzag.slice(60)]);
});

test('a place beside an imported line is visited from where the line passes it', () => {
  const stops = insertAlong(imported(), legs(imported()), { ...at(-600, 5000), name: 'Fuel' });
  expect(stops.map(({ legMode, name }) => name ?? legMode)).toEqual([
    'manual',
    'manual',
    'Fuel',
    'smart',
    'manual',
  ]);
  expect(course(stops).distanceM).toBeCloseTo(course(imported()).distanceM + 1200, -1);
});

test('deleting a waypoint between exact legs keeps the line', () => {
  const stops = insertAlong(imported(), legs(imported()), at(0, 4000));
  expect(course(removeStop(stops, legs(stops), 1)).geometry).toEqual(zigzag);
});

describe('an edit of a matched, imported line', () => {
  const guide: Guide = {
    cues: [
      { atM: 2000, turn: 'left', road: 'CG-3' },
      { atM: 7000, turn: 'roundabout', exit: 3 },
    ],
    surfaces: [{ fromM: 0, toM: 10_000, surface: 'gravel', durationS: 1000 }],
    cautions: [{ kind: 'gate', atM: 3000 }],
  };
  const line = Array.from({ length: 101 }, (_, i) => toLinePoint(at(0, i * 100)));
  const whole = planOf({ ...routeAlong(line), guide }).plan.stops;
  const stops = insertAlong(whole, legs(whole), at(0, 5000));
  const signs = (edited: Stop[]) => {
    const { cues, cautions } = course(edited).guide!;
    return [
      ...cues.map(({ atM, turn }) => `${Math.round(atM / 100) * 100} ${turn}`),
      ...cautions.map(({ atM, kind }) => `${Math.round(atM / 100) * 100} ${kind}`),
    ];
  };

  test.each([
    [
      'moving the start',
      moveStop(stops, 0, at(0, -500)),
      ['2500 left', '7500 roundabout', '3500 gate'],
    ],
    [
      'moving the middle',
      moveStop(stops, 1, at(1000, 5000)),
      ['2000 left', expect.stringMatching(/^8[89]00 roundabout/), '3000 gate'],
    ],
    [
      'moving the end',
      moveStop(stops, 2, at(500, 9000)),
      ['2000 left', '7000 roundabout', '3000 gate'],
    ],
    [
      'deleting the middle',
      removeStop(stops, legs(stops), 1),
      ['2000 left', '7000 roundabout', '3000 gate'],
    ],
    ['reversing', reverseStops(stops), ['8000 right', '7000 gate']],
  ])('keeps the cues that still hold after %s', (_, edited, expected) => {
    expect(signs(edited)).toEqual(expected);
  });

  test('leaves it to be matched again, also after it is saved and reopened', () => {
    const { plan, shapes } = planOf(course(moveStop(stops, 2, at(500, 9000))));
    expect(routeSummary({ ...routeAlong(line), ...plannedLineOf(plan, shapes) })).toMatchObject({
      hasGuide: false,
    });
    expect(routeSummary({ ...routeAlong(line), ...course(stops) })).toMatchObject({
      hasGuide: true,
    });
  });
});

test('fuel picked on the way home goes in on the way home', () => {
  const fuel = { ...at(40, 1000), name: 'Fuel', atM: 9000 };
  const planned = smartStops(0, 5000, 0);
  const exact = planOf(routeAlong(planned.map(toLinePoint))).plan.stops;
  for (const stops of [planned, exact]) {
    const { waypoints, geometry } = course(insertAlong(stops, legs(stops), fuel));
    const { index } = waypoints.find(({ name }) => name === 'Fuel')!;
    expect(cumulativeM(geometry)[index]).toBeCloseTo(9000, -2);
  }
});

test('a leg that starts where the last did not end is linked, and the link goes with its cause', () => {
  const stops = smartStops(0, 2000, 4000);
  const shapes = routed(stops);
  shapes[legs(stops)[0].key]!.geometry = northward([0], [1200]);
  const saved = course(stops, shapes);
  expect(saved.waypoints.map(({ linked }) => linked)).toEqual([undefined, undefined, true]);
  expect(shortfallM(saved.waypoints[1], saved.geometry)).toBeCloseTo(800, -1);
  const reopened = planOf(saved);
  const rest = removeStop(reopened.plan.stops, legs(reopened.plan.stops), 0);
  expect(course(rest, reopened.shapes).distanceM).toBeCloseTo(2000, -1);
});

test('any run of edits gives a valid route that reopens as it was', () => {
  const metres = fc.integer({ min: -3000, max: 12_000 });
  const edit = fc.record({ kind: fc.nat(5), pick: fc.nat(), east: metres, north: metres });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
      let stops = imported();
      for (const { kind, pick, east, north } of edits) {
        const [place, index] = [at(east, north), 1 + (pick % (stops.length - 1))];
        stops = [
          () => [...stops, newStop(place, 'smart')],
          () => moveStop(stops, index - (pick % 2), place),
          () => (stops.length > 2 ? removeStop(stops, legs(stops), index - (pick % 2)) : stops),
          () => insertStop(stops, legs(stops), index, place),
          () => setLegMode(stops, index, 'straight'),
          () => reverseStops(stops),
        ][kind]();
      }
      const route = routeSchema.parse({ ...routeAlong(zigzag), ...course(stops) });
      const { plan, shapes } = planOf(route);
      expect(plannedLineOf(plan, shapes).distanceM).toBeCloseTo(route.distanceM);
    }),
  );
});

test('a mapped track is unrated, and only what no guide covers is unknown', () => {
  const guide: Guide = {
    cues: [],
    surfaces: [
      { fromM: 0, toM: 600, surface: 'gravel', durationS: 60 },
      { fromM: 600, toM: 1400, surface: 'unknown', durationS: 100 },
    ],
    cautions: [{ kind: 'ferry', atM: 1100, lengthM: 300 }],
  };
  expect(surfaceReport(guide, 2400)).toEqual({
    shares: [
      { surface: 'gravel', lengthM: 600 },
      { surface: 'unrated', lengthM: 500 },
      { surface: 'ferry', lengthM: 300 },
      { surface: 'unknown', lengthM: 1000 },
    ],
    durationS: 304,
  });
});

test('a toll road that is cut in two is on both parts, and is one again when they are joined', () => {
  const guide: Guide = { ...EMPTY_GUIDE, cautions: [{ kind: 'toll', atM: 100, lengthM: 800 }] };
  const [before, after] = [sliceGuide(guide, 0, 400), sliceGuide(guide, 400, Infinity)];
  expect(after.cautions).toEqual([{ kind: 'toll', atM: 0, lengthM: 500 }]);
  expect(joinGuides([before, shiftGuide(after, 400)])).toEqual(guide);
});
