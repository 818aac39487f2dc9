import fc from 'fast-check';
import type { Fix } from '../src/geo/fix';
import { lengthM } from '../src/geo/line';
import { distanceM, travel } from '../src/geo/point';
import { addEarlierPoints, checkpointOf, withLastPoint } from '../src/recording/checkpoint';
import { journalHeader, recordEvent, replayJournal } from '../src/recording/journal';
import { watchPause, type PauseWatch } from '../src/recording/pauseWatch';
import { Recorder, type RecorderEvent } from '../src/recording/recorder';
import { tripAsRoute } from '../src/gpx/tripRoute';
import { trackHeights, trackSegments } from '../src/recording/track';
import type { Trip } from '../src/schemas/trip';
import { fixesNorth, jittered, START_T, withoutSpeed } from './support/jitter';
import { along, noisy, path, timed } from './support/navigation';

const eventOf = (step: Fix | RecorderEvent) => ('t' in step ? { fix: step } : step);

function record(steps: (Fix | RecorderEvent)[]) {
  const recorder = new Recorder('trip', START_T);
  for (const step of steps) recorder.apply(eventOf(step));
  recorder.apply({ state: 'stopped', at: recorder.activeUntil });
  return recorder;
}

const later = (fixes: Fix[], seconds: number) =>
  fixes.map((fix) => ({ ...fix, t: fix.t + seconds * 1000 }));

describe.each([
  ['with', (fixes: Fix[]) => fixes],
  ['without', withoutSpeed],
])('%s reported speed', (_, asReported) => {
  describe.each([
    ['white', 0],
    ['wandering', 30],
  ])('and 5 m of %s jitter', (_kind, wanderS) => {
    const trackOf = (fixes: Fix[], seed: number) =>
      record(asReported(jittered(fixes, seed, wanderS))).track;

    test('a parked hour adds under 50 m', () => {
      for (const seed of [1, 2, 3]) {
        const track = trackOf(fixesNorth([3600, 0]), seed);
        expect(track.distanceM).toBeLessThan(50);
        expect(track.movingTimeS).toBeLessThan(15);
      }
    });

    test('a 1 km walk reads within 5%', () => {
      for (let seed = 1; seed <= 10; seed++)
        expect(Math.abs(trackOf(fixesNorth([720, 5]), seed).distanceM - 1000)).toBeLessThan(50);
    });
  });

  test('a stop counts as no moving time', () => {
    const { track } = record(
      asReported(fixesNorth([100, 72], [30, 0], [50, 36], [600, 0], [50, 36])),
    );
    expect(track.distanceM).toBeCloseTo(3000, 0);
    expect(track.movingTimeS).toBeCloseTo(200, -1);
    expect(track.maxSpeedKmh).toBeCloseTo(72, 0);
  });

  test('one wild fix, anywhere, changes neither distance nor top speed', () => {
    const ride = asReported(fixesNorth([20, 0], [60, 54], [20, 0]));
    const wildness = fc.oneof(
      fc.integer({ min: 80, max: 400 }),
      fc.integer({ min: 400, max: 9e6 }),
    );
    fc.assert(
      fc.property(fc.nat(100), fc.nat(359), wildness, (index, heading, metres) => {
        const wild = { ...ride[index], ...travel(ride[index], heading, metres), speedKmh: 400 };
        const { track } = record(ride.with(index, wild));
        expect(track.distanceM).toBeCloseTo(900, -1);
        expect(track.maxSpeedKmh).toBeCloseTo(54, 0);
      }),
      { numRuns: 500 },
    );
  });
});

describe('slow riding on switchbacks', () => {
  const trail = path(
    ...Array.from({ length: 20 }, (_, i) => [
      [i % 2 ? 100 : 0, i * 20],
      [i % 2 ? 0 : 100, i * 20],
    ]).flat(),
  );
  const shareRead = (afterS: number, noiseM: number) => {
    const spots = along(trail, { mps: 3 * afterS }).map((spot) => ({ ...spot, afterS }));
    return record(timed(noisy(spots, 1, noiseM), START_T)).track.distanceM / lengthM(trail);
  };

  test.each([
    [1, 0, 0.95],
    [5, 0, 0.92],
    [1, 5, 0.85],
    [5, 5, 0.8],
  ])(
    'with fixes %i s apart and %i m of jitter reads over %f of its length',
    (afterS, noiseM, least) => {
      expect(shareRead(afterS, noiseM)).toBeGreaterThan(least);
      expect(shareRead(afterS, noiseM)).toBeLessThan(1);
    },
  );
});

test('the speed that the GPS reports tells a drift from a crawl', () => {
  const there = fixesNorth([60, 0], [36, 4]);
  const thereAndBack = [...there, ...there.toReversed()].map((fix, i) => ({
    ...fix,
    t: START_T + i * 1000,
  }));
  expect(record(thereAndBack).track.distanceM).toBeGreaterThan(70);
  expect(record(thereAndBack.map((fix) => ({ ...fix, speedKmh: 0 }))).track.distanceM).toBe(0);
});

test('a phone that reports every speed as zero still records a ride', () => {
  const ride = fixesNorth([60, 0], [100, 36], [60, 0], [360, 5]);
  expect(record(ride.map((fix) => ({ ...fix, speedKmh: 0 }))).track.distanceM).toBeCloseTo(1500, 0);
});

test('one wild fix in a sparse log of a walk adds nothing', () => {
  const walk = withoutSpeed(fixesNorth([720, 5])).filter((_, i) => i % 10 === 0);
  const wild = { ...walk[30], ...travel(walk[30], 90, 100) };
  expect(record(walk.with(30, wild)).track.distanceM).toBeCloseTo(1000, 0);
});

test('a point is kept after 10 m or 5 s', () => {
  const secondsApart = (kmh: number) => {
    const { points } = record(fixesNorth([300, kmh])).track;
    return new Set(points.slice(1).map(({ t }, i) => (t - points[i].t) / 1000));
  };
  expect([0, 5, 20, 50].map(secondsApart)).toEqual([5, 5, 2, 1].map((gap) => new Set([gap])));
});

test('each rejected fix has a reason', () => {
  const ride = fixesNorth([100, 36]);
  Object.assign(ride[10], { lat: 0, lon: 0 });
  Object.assign(ride[20], { accuracyM: 31 });
  Object.assign(ride[21], { accuracyM: 30 });
  Object.assign(ride[30], { t: ride[28].t });
  Object.assign(ride[40], travel(ride[40], 90, 5000));
  Object.assign(ride[50], travel(ride[50], 90, 60));
  expect(record(ride).outliers.rejections).toEqual({
    'no-position': 1,
    inaccurate: 1,
    'out-of-order': 1,
    'too-fast': 1,
    spike: 1,
  });
});

describe('a break in the fixes', () => {
  const ride = fixesNorth([1000, 36]).map((fix, i) => ({ ...fix, ele: i }));
  const lostFor = (seconds: number) =>
    record([...ride.slice(0, 101), ...ride.slice(100 + seconds)]);

  test('is bridged for up to 10 minutes', () => {
    const { track } = lostFor(600);
    expect([Math.round(track.distanceM), track.movingTimeS]).toEqual([10_000, 1000]);
  });

  test('is bridged past a wild first fix at the end of a tunnel', () => {
    const wild = { ...ride[400], ...travel(ride[400], 90, 200) };
    const { track } = record([...ride.slice(0, 100), wild, ...ride.slice(401)]);
    expect(track.distanceM).toBeCloseTo(10_000, 0);
  });

  test('is a gap after that, which adds no distance, time or ascent', () => {
    const { distanceM: metres, movingTimeS, points } = lostFor(601).track;
    expect([Math.round(metres), movingTimeS]).toEqual([3990, 399]);
    expect(trackHeights(points).ascentM).toBeCloseTo(399);
    expect(lengthM(trackHeights(points).profile)).toBeCloseTo(metres);
  });

  test('breaks the drawn track after a minute, though it counts in the distance', () => {
    expect(trackSegments(lostFor(480).track.points)).toHaveLength(2);
    expect(lostFor(480).track.distanceM).toBeCloseTo(10_000, 0);
    const underBridge = record([...ride.slice(0, 100), ...ride.slice(120)]);
    expect(trackSegments(underBridge.track.points)).toHaveLength(1);
  });

  test('adds no ascent when the first height after it is wild', () => {
    const fixes = [...ride.slice(0, 100), { ...ride[120], ele: 4000 }, ...ride.slice(121)];
    const { ascentM } = trackHeights(record(ride).track.points);
    expect(trackHeights(record(fixes).track.points).ascentM).toBeCloseTo(ascentM, -1);
  });

  test.each([480, 601])('of %i s becomes a dashed leg of a route', (seconds) => {
    const route = tripAsRoute(lostFor(seconds).toTrip() as Trip, '#06B6D4');
    expect(route.waypoints.map(({ dashed }) => dashed)).toEqual([
      undefined,
      undefined,
      'gap',
      undefined,
    ]);
    expect(route.distanceM).toBeCloseTo(10_000, 0);
  });

  test('is a gap however short, if it was a pause', () => {
    const recorder = record([
      ...ride.slice(0, 101),
      { state: 'paused', at: ride[100].t },
      ...ride.slice(101, 150),
      { state: 'recording', at: ride[150].t },
      ...ride.slice(150),
    ]);
    expect(recorder.track.distanceM).toBeCloseTo(9500, 0);
    expect([recorder.track.movingTimeS, recorder.elapsedS(Infinity)]).toEqual([950, 950]);
    expect(trackSegments(recorder.track.points)).toHaveLength(2);
  });

  test.each([60, 3600])(
    'by a clock that is set back %i s loses nothing but one step',
    (seconds) => {
      const { track } = record([...ride.slice(0, 500), ...later(ride.slice(500), -seconds)]);
      expect(track.distanceM).toBeCloseTo(9990, 0);
    },
  );

  test('by a batch that comes twice counts it once', () => {
    expect(record([...ride.slice(0, 500), ...ride.slice(450)]).track.distanceM).toBeCloseTo(
      10_000,
      0,
    );
  });

  test('by a lasting jump carries on at the new place', () => {
    const moved = ride.slice(500).map((fix) => ({ ...fix, lon: fix.lon + 1 }));
    expect(record([...ride.slice(0, 500), ...moved]).track.distanceM).toBeCloseTo(9990, 0);
  });

  test('after a stale first fix is not part of the trip', () => {
    const [stale] = later([ride[200]], -500);
    expect(record([stale, ...ride]).track.distanceM).toBeCloseTo(10_000, 0);
  });
});

test('a rider who rides on while paused is reminded, every five minutes', () => {
  const reminders = (fixes: Fix[]) => {
    let watch: PauseWatch | undefined;
    return fixes.filter((fix) => {
      const step = watchPause(watch, fix);
      watch = step.watch;
      return step.remind;
    });
  };
  const parked = jittered(fixesNorth([600, 0]), 1, 30);
  expect(reminders(parked.with(50, { ...parked[50], lat: 43 }))).toEqual([]);
  const [first, ...more] = reminders(fixesNorth([700, 36]));
  expect(distanceM(first, parked[0])).toBeLessThan(200);
  expect(more.map(({ t }) => (t - first.t) / 1000)).toEqual([300, 600]);
});

describe('the journal', () => {
  const ride = jittered(fixesNorth([40, 30], [20, 0], [40, 5]), 1, 10);
  const events = [
    ...ride.slice(0, 30),
    { state: 'paused', at: ride[30].t } as const,
    { state: 'recording', at: ride[35].t } as const,
    ...ride.slice(35),
  ].map(eventOf);

  function written(count: number) {
    const journal = { recorder: new Recorder('trip', START_T), rowCount: 0 };
    const rows = events.slice(0, count).map((event) => recordEvent(journal, event));
    return { journal, rows: [journalHeader(journal.recorder), ...rows] };
  }
  const whole = written(events.length);
  const stored = (value: unknown) => JSON.parse(JSON.stringify(value));

  test('cut at any row, gives all that was written', () => {
    expect(replayJournal([])).toBeUndefined();
    for (let count = 0; count <= events.length; count++)
      expect(replayJournal(whole.rows.slice(0, count + 1))).toEqual(written(count).journal);
  });

  test('is whole again when a write that failed part-way is repeated', () => {
    for (let count = 1; count <= events.length; count += 7) {
      const retried = [...whole.rows.slice(0, count), ...whole.rows.slice(1)];
      expect(replayJournal(retried)).toEqual(whole.journal);
    }
  });

  test('gives the same trip from a checkpoint at any row', () => {
    for (let count = 0; count <= events.length; count++) {
      const checkpoint = stored(checkpointOf(written(count).journal, 0));
      const journal = replayJournal(whole.rows.slice(count), withLastPoint(checkpoint))!;
      addEarlierPoints(journal, [checkpoint]);
      expect(journal.recorder).toEqual(whole.journal.recorder);
    }
  });
});
