import { buildCourse, cueSheetOf, withFuel } from '../src/navigation/course';
import { advance, beginFollowing, NEW_JOURNEY } from '../src/navigation/journey';
import { outlookOf } from '../src/navigation/outlook';
import { spokenCall, spokenDistance } from '../src/navigation/phrases';
import { EMPTY_GUIDE } from '../src/route/guide';
import { northward } from './support/lines';
import { along, noisy, path, ride, SEEDS, timed } from './support/navigation';

const flat = northward([0], [2000], [5000]);
const guided = (guide) => buildCourse({ geometry: flat, guide: { ...EMPTY_GUIDE, ...guide } });

const callsOn = (course, spots = along(flat, { mps: 10 })) =>
  ride(course, spots).events.filter((event) => 'inM' in event);
const heardOn = (course, spots?) => callsOn(course, spots).map((call) => spokenCall(call, 'km'));

function outlookAfter(course, spots) {
  const start = { ...NEW_JOURNEY, route: beginFollowing(course) };
  return outlookOf(timed(spots).reduce((journey, fix) => advance(journey, fix).journey, start));
}

const station = (atM, rest = {}) => ({ atM, access: 'road', thereM: 0, backM: 0, ...rest });

describe('steep warnings', () => {
  const hill = northward([0, 0], [1000, 0], [1400, 60], [3000, 60], [3300, 0], [5000, 0]);

  it('come 300 m ahead of a climb and of a descent, once each', () => {
    for (const seed of SEEDS) {
      const calls = callsOn(buildCourse({ geometry: hill }), noisy(along(hill), seed));
      expect(calls.map(({ gradePct }) => Math.round(gradePct))).toEqual([15, -20]);
      expect(Math.abs(1000 - calls[0].trueM - 300)).toBeLessThan(60);
      expect(Math.abs(3000 - calls[1].trueM - 300)).toBeLessThan(80);
    }
  });

  it('give stretches that lie close together one warning, with the grade and the length', () => {
    const geometry = northward([0, 0], [1000, 0], [1200, 28], [1400, 28], [1600, 62], [5000, 62]);
    expect(heardOn(buildCourse({ geometry }))).toEqual([
      'Steep climb in 300 metres. 17 percent for 600 metres',
    ]);
  });

  it('follow the rider’s threshold and switch', () => {
    const grades = (gradeThresholdPct, warnSteep) =>
      callsOn(
        buildCourse({ geometry: hill }, { gradeThresholdPct, warnSteep, warnOffRoute: true }),
      ).map(({ gradePct }) => Math.round(gradePct));
    expect(grades(18, true)).toEqual([-20]);
    expect(grades(8, false)).toEqual([]);
  });

  it('reach a rider who joins halfway up', () => {
    const spots = along(hill, { fromM: 1200, toM: 2000 });
    expect(heardOn(buildCourse({ geometry: hill }), spots)).toEqual([
      expect.stringMatching(/^Steep climb\. 15 percent/),
    ]);
  });

  it('are not made up where heights are missing', () => {
    expect(callsOn(buildCourse({ geometry: northward([0, 900], [1000], [5000, 900]) }))).toEqual(
      [],
    );
  });
});

describe('turns', () => {
  const course = guided({
    cues: [
      { atM: 1500, turn: 'left', road: 'CG-2' },
      { atM: 3000, turn: 'roundabout', exit: 2 },
      { atM: 3080, turn: 'keep-right' },
    ],
  });

  it('are called ahead and again at the junction, with a close one linked', () => {
    expect(heardOn(course)).toEqual([
      'Turn left in 250 metres, onto CG-2',
      'Turn left, onto CG-2',
      'Roundabout, exit 2 in 250 metres',
      'Roundabout, exit 2, then keep right',
      'Keep right',
    ]);
  });

  it('are called earlier at speed', () => {
    expect(heardOn(course, along(flat, { mps: 28 }))[0]).toBe('Turn left in 700 metres, onto CG-2');
  });

  it('are not called off the route, nor against it', () => {
    expect(heardOn(course, along(path([0, 0], [0, 500], [70, 600], [70, 4000])))).toEqual([]);
    expect(heardOn(course, along(flat, { fromM: 4000, toM: 0 }))).toEqual([]);
  });
});

it('calls changes of surface, but not a bridge deck or ground that is unknown', () => {
  const surfaces = [
    [0, 1000, 'paved'],
    [1000, 2000, 'gravel'],
    [2000, 2030, 'paved'],
    [2030, 3000, 'gravel'],
    [3000, 4000, 'unknown'],
    [4000, 5000, 'paved'],
  ].map(([fromM, toM, surface]) => ({ fromM, toM, surface, durationS: 60 }));
  expect(heardOn(guided({ surfaces }))).toEqual(['Gravel in 300 metres', 'Tarmac in 300 metres']);
});

it('calls gates and fords, and both of two cautions that share a place', () => {
  const cautions = [
    { atM: 1000, kind: 'ford' },
    { atM: 2000, kind: 'gate' },
    { atM: 2000, kind: 'closed', lengthM: 1500 },
  ];
  expect(heardOn(guided({ cautions }))).toEqual([
    'Ford in 200 metres',
    'Gate in 200 metres',
    'Closed to motorcycles in 200 metres. For 1.5 kilometres',
  ]);
});

it('speaks up only at the last station before a stretch beyond the tank’s range', () => {
  const course = buildCourse({ geometry: northward([0], [250_000]) });
  const pois = [2000, 4000].map((atM) => station(atM, { name: `Pump ${atM / 2000}` }));
  const heard = (tankRangeKm, unknown = []) =>
    heardOn(withFuel(course, { lengthM: 250_000, pois, unknown }, tankRangeKm));
  expect(heard(200)).toEqual(['Last fuel in 1 kilometre. Pump 2. Then none for 246 kilometres']);
  expect(heard(200, [{ fromM: 90_000, toM: 250_000 }])[0]).toContain('Then none known for');
  expect(heard(300)).toEqual([]);
  expect(heard(null)).toEqual([]);
});

it('says when the last station lies out of sight of the route', () => {
  const fuel = {
    lengthM: 250_000,
    pois: [station(4000, { thereM: 800, backM: 800 })],
    unknown: [],
  };
  const course = withFuel(buildCourse({ geometry: northward([0], [250_000]) }), fuel, 200);
  expect(heardOn(course)[0]).toContain('Off the route by 800 metres. Then none');
});

it('calls a station off the route if the tank will not last without it', () => {
  const course = buildCourse({ geometry: northward([0], [250_000]) });
  const pois = [station(4000, { thereM: 2000, backM: 2000 }), station(201_000)];
  const heard = (tankRangeKm) =>
    heardOn(withFuel(course, { lengthM: 250_000, pois, unknown: [] }, tankRangeKm));
  expect([198, 200, 202].map(heard)).toEqual([
    ['Last fuel in 1 kilometre. Off the route by 2 kilometres. Then none for 199 kilometres'],
    [
      'Fuel in 1 kilometre. Off the route by 2 kilometres. Then none on the route for 197 kilometres',
    ],
    [],
  ]);
});

it('warns at the start, and a latecomer too, while the first station is out of range', () => {
  const line = northward([0], [300_000]);
  const fuel = { lengthM: 300_000, pois: [station(250_000)], unknown: [] };
  const course = withFuel(buildCourse({ geometry: line }), fuel, 200);
  const heardFrom = (fromM) => heardOn(course, along(line, { fromM, toM: fromM + 500 }));
  expect([0, 30_000, 60_000].map(heardFrom)).toEqual([
    ['Fuel is out of range. None for 250 kilometres'],
    ['Fuel is out of range. None for 220 kilometres'],
    [],
  ]);
  expect(outlookAfter(course, along(line, { toM: 100 })).fuel.atM).toBe(250_000);
});

it.each([
  [42, '40 metres', '150 feet'],
  [300, '300 metres', '1000 feet'],
  [980, '1 kilometre', '0.6 miles'],
  [1609, '1.6 kilometres', '1 mile'],
])('says %i m as %s or %s', (metres, ...phrases) => {
  expect([spokenDistance(metres, 'km'), spokenDistance(metres, 'mi')]).toEqual(phrases);
});

describe('the outlook', () => {
  const waypoints = [{ index: 0 }, { index: 1, name: 'Lunch' }, { index: 2 }];
  const course = buildCourse({
    geometry: flat,
    waypoints,
    guide: {
      cues: [{ atM: 3000, turn: 'right' }],
      surfaces: [{ fromM: 0, toM: 5000, surface: 'paved', durationS: 500 }],
      cautions: [],
    },
  });

  it('has the next turn, the next waypoint, and the distance and time left', () => {
    expect(outlookAfter(course, along(flat, { toM: 1200, mps: 10 }))).toMatchObject({
      instruction: { turn: 'right', inM: expect.closeTo(1800, 0) },
      waypoint: { name: 'Lunch', inM: expect.closeTo(800, 0) },
      remainingM: expect.closeTo(3800, 0),
      remainingS: expect.closeTo(380, 0),
    });
  });

  it('puts a slow rider’s arrival later', () => {
    expect(outlookAfter(course, along(flat, { toM: 3000, mps: 4 })).remainingS).toBeGreaterThan(
      260,
    );
  });

  it('points the way back to a rider who has left the route, or has yet to reach it', () => {
    const back = { bearingDeg: expect.closeTo(270, 0), inM: expect.closeTo(400, 0) };
    const strayed = along(path([0, 0], [0, 1000], [400, 1000]));
    expect(outlookAfter(course, strayed).instruction).toMatchObject({ kind: 'off-route', ...back });
    expect(outlookAfter(course, strayed.slice(-1)).instruction).toMatchObject({
      kind: 'approaching',
      ...back,
    });
  });

  it('lists the ride in order for the cue sheet', () => {
    expect(cueSheetOf(course).map(({ kind }) => kind)).toEqual(['waypoint', 'turn']);
  });
});
