import { lengthM } from '../src/geo/line';
import { wrapDegrees } from '../src/geo/point';
import { buildCourse } from '../src/navigation/course';
import { navigate } from '../src/navigation/navigator';
import { PassFinder } from '../src/navigation/passes';
import { locate, placeOf, UNPLACED } from '../src/navigation/placement';
import { at, northward } from './support/lines';
import { along, noisy, parked, path, ride, SEEDS, timed } from './support/navigation';

const straight = path([0, 0], [0, 5000]);
const loop = path([0, 0], [0, 1500], [1000, 1500], [1000, 0], [0, 0]);
const outAndBack = path([0, 0], [0, 1500], [800, 2500], [0, 1500], [0, 0]);
const figureOfEight = path(
  ...Array.from({ length: 121 }, (_, i) => {
    const angle = (i / 60) * Math.PI;
    return [1000 * Math.cos(angle), 250 * Math.sin(2 * angle)];
  }),
);
const hairpins = path(
  ...Array.from({ length: 10 }, (_, i) => [
    [i % 2 ? 300 : 0, i * 25],
    [i % 2 ? 0 : 300, i * 25],
  ]).flat(),
);
const SHAPES = Object.entries({ loop, outAndBack, figureOfEight, hairpins });

const courseOf = (geometry) => buildCourse({ geometry });
const spot = (eastM, northM, trueM = northM) => ({ ...at(eastM, northM), trueM });
const worst = (errorsM) => Math.max(...errorsM);

describe('a loop from the hotel', () => {
  it('starts at zero, even parked nearer to the finish, and arrives once', () => {
    for (const seed of SEEDS) {
      const spots = [...parked(spot(25, 0), 300), ...along(loop), ...parked(spot(0, 0, 5000), 30)];
      const { errorsM, events } = ride(courseOf(loop), noisy(spots, seed));
      expect(worst(errorsM)).toBeLessThan(80);
      expect(events.filter(({ kind }) => kind === 'arrived')).toHaveLength(1);
    }
  });

  it('does not arrive by going back for a forgotten glove', () => {
    const spots = [
      ...along(outAndBack, { toM: 700 }),
      ...along(outAndBack, { fromM: 700, toM: 0 }),
    ];
    const fetched = ride(courseOf(outAndBack), spots);
    expect(fetched.kinds).not.toContain('arrived');

    const { errorsM, kinds } = ride(courseOf(outAndBack), along(outAndBack), fetched.state);
    expect(worst(errorsM)).toBeLessThan(40);
    expect(kinds).toEqual(['arrived']);
  });

  it('does not arrive by switching on at the finish of a one-way route', () => {
    expect(ride(courseOf(straight), noisy(parked(spot(0, 5000), 120), 1)).kinds).toEqual([]);
  });
});

describe.each(SHAPES)('on %s', (_name, line) => {
  const course = courseOf(line);
  const totalM = lengthM(line);

  /** Close to an apex, noise may hide which side of it the rider is on, most of all at a stop. */
  function expectRightPass(errorsM, apexM = 145) {
    expect(worst(errorsM)).toBeLessThan(line === hairpins ? apexM : 80);
  }

  it('keeps to the right pass through 15 m of noise', () => {
    for (const seed of SEEDS) {
      const spots = along(line, { mps: 5 + (seed % 5) * 4 });
      const { errorsM, kinds } = ride(course, noisy([...spots, ...parked(spots.at(-1), 20)], seed));
      expectRightPass(errorsM, 110);
      expect(errorsM.filter((errorM) => errorM > 50).length).toBeLessThan(spots.length / 20);
      expect(kinds).toEqual(['arrived']);
    }
  });

  it('is on the right pass after a restart at lunch', () => {
    for (const seed of SEEDS) {
      const lunchM = totalM * (0.1 + seed * 0.032);
      const morning = ride(course, noisy(along(line, { toM: lunchM }), seed));
      const [table, ...onward] = along(line, { fromM: lunchM, toM: lunchM + 250 });
      const spots = [{ ...table, afterS: 3600 }, ...parked(table, 200), ...onward];
      const stored = JSON.parse(JSON.stringify(morning.state));
      const { errorsM, kinds } = ride(course, noisy(spots, seed + 100), stored);
      expectRightPass(errorsM);
      expect(kinds).toEqual([]);
    }
  });

  it('keeps its place through a long stop with the GPS running', () => {
    for (const seed of SEEDS.slice(0, 6)) {
      const stopM = totalM * (0.05 + seed * 0.13);
      const arriving = along(line, { toM: stopM });
      const onward = along(line, { fromM: stopM, toM: stopM + 300 });
      const { errorsM, kinds } = ride(
        course,
        noisy([...arriving, ...parked(onward[0], 900), ...onward], seed),
      );
      expectRightPass(errorsM);
      expect(kinds).toEqual([]);
    }
  });

  it('locks on to a latecomer within a few fixes', () => {
    const misplaced = SEEDS.filter((seed) => {
      const spots = along(line, { fromM: totalM * (0.2 + seed * 0.025) });
      const { errorsM, kinds } = ride(course, spots);
      expect(worst(errorsM.slice(4))).toBeLessThan(31);
      expect(kinds).toEqual(['arrived']);
      return ride(course, noisy(spots.slice(0, 10), seed)).errorsM.at(-1) > 100;
    });
    // With no ride to go on, a GPS that is a whole hairpin out cannot be seen through.
    expect(misplaced.length).toBeLessThanOrEqual(line === hairpins ? 1 : 0);
  });

  it('places a rider who is seen only every 5 to 30 seconds', () => {
    const finder = new PassFinder(line);
    for (const seed of SEEDS) {
      const afterS = 5 + seed;
      const spots = along(line, { mps: 8 * afterS }).map((each) => ({ ...each, afterS }));
      let placement = UNPLACED;
      const errorsM = timed(noisy(spots, seed, 5)).map((fix, i) => {
        placement = locate(finder, placement, fix);
        return Math.abs(placeOf(placement) - spots[i].trueM);
      });
      expect(worst(errorsM)).toBeLessThan(30);
    }
  });
});

describe('the finish', () => {
  const kindsOn = (spots) => ride(courseOf(straight), spots).kinds;
  const every = (afterS, spots) => spots.map((each) => ({ ...each, afterS }));

  it('is reached by riding past it between two fixes', () => {
    const spots = along(path([0, 0], [0, 5600]), { mps: 175 });
    expect(kindsOn(every(7, spots))).toEqual(['arrived']);
  });

  it('is reached by another road', () => {
    const spots = along(path([0, 0], [0, 4000], [500, 4000], [500, 5000], [0, 5000]));
    expect(kindsOn(spots)).toEqual(['off-route', 'arrived']);
  });

  it('is reached by pulling up just short of it', () => {
    const stoppingAt = (toM) => kindsOn([...along(straight, { toM }), ...parked(spot(0, toM), 5)]);
    expect([4960, 4940].map(stoppingAt)).toEqual([['arrived'], []]);
  });

  it.each([1, 30])('is not reached by one wild fix among fixes %i s apart', (afterS) => {
    const spots = along(straight, { toM: 3000, mps: 14 * afterS }).with(3, spot(0, 5000));
    expect(kindsOn(every(afterS, spots))).toEqual([]);
  });
});

it('still warns of a hill after a first fix that was far ahead', () => {
  const hills = northward([0, 0], [1000, 0], [1200, 30], [4000, 30], [4200, 0], [5000, 0]);
  const { events } = ride(courseOf(hills), [spot(0, 3900), ...along(hills)]);
  expect(events.filter(({ fix }) => fix > 0).map(({ kind }) => kind)).toEqual([
    'steep',
    'steep',
    'arrived',
  ]);
});

describe('leaving the line', () => {
  it('has 75 km left after a detour from km 20 to km 25 of 100', () => {
    const line = path([0, 0], [0, 50_000], [0, 0]);
    const detour = path([0, 20_000], [2000, 21_000], [2000, 24_000], [0, 25_000], [0, 25_100]);
    const morning = ride(courseOf(line), along(line, { toM: 20_000 }));
    for (const seed of SEEDS) {
      const { state, kinds } = ride(courseOf(line), noisy(along(detour), seed), morning.state);
      expect(kinds).toEqual(['off-route', 'back-on-route']);
      expect(Math.abs(state.progressM - 25_100)).toBeLessThan(50);
    }
  });

  it('is not drawn to a later part of the route that a detour cuts across', () => {
    const line = path([0, 0], [0, 3000], [500, 3000], [500, 0]);
    const detour = path([0, 0], [0, 1000], [900, 1000], [900, 2000], [0, 2000], [0, 2200]);
    const { states, kinds } = ride(courseOf(line), along(detour));
    expect(kinds).toEqual(['off-route', 'back-on-route']);
    expect(worst(states.map(({ progressM }) => progressM))).toBeCloseTo(2200, -1);
  });

  it('moves to a homeward street nearby only after a long ride down it, and notes the skip', () => {
    const course = courseOf(path([0, 0], [0, 9000], [200, 9000], [200, 0]));
    const after = (northM) =>
      ride(course, along(path([0, 0], [0, 3000], [200, 3000], [200, northM]))).state;
    expect(after(2200)).toMatchObject({ status: 'off-route', progressM: expect.closeTo(3000, -2) });
    expect(after(1200)).toMatchObject({
      status: 'on-route',
      skip: { fromM: expect.closeTo(3000, -2) },
    });
  });

  it('does not arrive by a wrong turn past the finish in mid-ride', () => {
    const line = path([0, 0], [0, 5000], [2000, 5000], [2000, 2000], [200, 2000]);
    const spots = along(path([0, 0], [0, 2000], [200, 2000], [200, 1800]));
    expect(ride(courseOf(line), spots).kinds).toEqual(['off-route']);
  });

  it('picks up after a tunnel', () => {
    for (const seed of SEEDS) {
      const [mouth, ...beyond] = along(outAndBack, { fromM: 4500, toM: 5200 });
      const spots = [...along(outAndBack, { toM: 3200 }), { ...mouth, afterS: 90 }, ...beyond];
      const { errorsM, kinds } = ride(courseOf(outAndBack), noisy(spots, seed));
      expect(worst(errorsM)).toBeLessThan(100);
      expect(kinds).toEqual([]);
    }
  });

  it.each([
    [45, []],
    [55, ['off-route']],
  ])('riding %i m to the side gives %j', (eastM, expected) => {
    const spots = along(path([0, 0], [0, 500], [eastM, 600], [eastM, 2000]));
    expect(ride(courseOf(straight), spots).kinds).toEqual(expected);
  });

  it('shrugs off one bad fix, wherever it lands', () => {
    for (const wild of [spot(900, 900), spot(150, 200), spot(150, 150)]) {
      const spots = along(hairpins, { toM: 1000 });
      spots[35] = { ...wild, trueM: spots[35].trueM };
      const { errorsM, kinds } = ride(courseOf(hairpins), spots);
      expect(kinds).toEqual([]);
      expect(worst(errorsM)).toBeLessThan(30);
    }
  });

  it('ignores fixes too vague to place', () => {
    const { state } = ride(courseOf(straight), along(straight, { toM: 500 }));
    const vague = { ...at(900, 900), t: state.fix.t + 1000, accuracyM: 800 };
    expect(navigate(courseOf(straight), state, vague)).toEqual({ state, events: [] });
  });

  it('does not flap at the limit', () => {
    for (const seed of SEEDS) {
      const spots = along(path([0, 0], [0, 300], [50, 400], [50, 4500]));
      expect(ride(courseOf(straight), noisy(spots, seed, 8)).kinds).toEqual(['off-route']);
    }
  });

  it('announces the wrong way once, and the right way again', () => {
    for (const seed of SEEDS) {
      const spots = along(path([0, 0], [0, 1500], [0, 700], [0, 1200]));
      const { events, kinds } = ride(courseOf(straight), noisy(spots, seed));
      expect(kinds).toEqual(['wrong-way', 'back-on-route']);
      expect(events[0].trueM - 1500).toBeLessThan(250);
    }
  });

  it('stays quiet for a rider who turned the warning off', () => {
    const warnings = { warnOffRoute: false, warnSteep: true, gradeThresholdPct: 12 };
    const course = buildCourse({ geometry: straight }, warnings);
    const { state, kinds } = ride(course, along(path([0, 0], [0, 500], [500, 500])));
    expect([state.status, kinds]).toEqual(['off-route', []]);
  });
});

describe('motion', () => {
  it('works out speed and heading from bare positions', () => {
    const { motion } = ride(courseOf(loop), along(loop, { toM: 2000, mps: 20 })).state;
    expect(motion.speedKmh).toBeCloseTo(72, 0);
    expect(motion.headingDeg).toBeCloseTo(90, 0);
  });

  it('holds the heading at a standstill', () => {
    for (const seed of SEEDS) {
      const riding = along(loop, { toM: 2000 });
      const spots = [...riding, ...parked(riding.at(-1), 6)];
      const stopped = ride(courseOf(loop), spots).state;
      const { states } = ride(courseOf(loop), noisy(parked(riding.at(-1), 120), seed, 5), stopped);
      const swings = states.map(({ motion }) => Math.abs(wrapDegrees(motion.headingDeg - 90)));
      expect(worst(swings)).toBeLessThan(1);
    }
  });

  it('distrusts the heading that a slow GPS reports', () => {
    const { state } = ride(courseOf(loop), along(loop, { toM: 2000 }));
    const creeping = { ...state.fix, t: state.fix.t + 1000, speedKmh: 2, headingDeg: 250 };
    expect(navigate(courseOf(loop), state, creeping).state.motion.headingDeg).toBeCloseTo(90, 0);
  });
});

describe('an arrow', () => {
  const SCOTLAND = { lat: 56.8, lon: -5 };
  const turnOf = (geometry, cue) =>
    buildCourse({ geometry, guide: { cues: [cue], surfaces: [], cautions: [] } }).signs.turn[0];
  const inBothCountries = (line, cue) =>
    [
      line,
      line.map(([lat, lon]) => [lat - line[0][0] + SCOTLAND.lat, lon - line[0][1] + SCOTLAND.lon]),
    ].map((geometry) => turnOf(geometry, cue).clockwise);

  it('turns back across the traffic, unless the line shows a side', () => {
    const cue = { atM: 500, turn: 'u-turn' };
    expect(inBothCountries(path([0, 0], [0, 500], [0, 0]), cue)).toEqual([false, true]);
    expect(inBothCountries(path([0, 0], [0, 500], [10, 500], [10, 0]), cue)).toEqual([true, true]);
  });

  it('goes round a roundabout with the traffic, and leaves it where the exit leads', () => {
    const line = path([0, 0], [0, 500], [-500, 500]);
    const cue = { atM: 490, turn: 'roundabout', exit: 3, aroundM: 20 };
    expect(inBothCountries(line, cue)).toEqual([false, true]);
    expect(turnOf(line, cue).exitDeg).toBeCloseTo(-90, 0);
  });
});
