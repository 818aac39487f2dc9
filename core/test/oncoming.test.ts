import { LineIndex } from '../src/geo/lineIndex';
import { toLinePoint } from '../src/geo/point';
import { logOncoming, oncomingDistanceM } from '../src/live/oncoming';
import { extendTrail, type Sighting, type Sightings } from '../src/live/trail';
import { hairpinPass, rideConvoy } from './support/convoy';
import { at } from './support/lines';

const rider = (northM: number, headingDeg: number | null, speedKmh = 50, t = 0): Sighting[] => [
  { ...at(0, northM), headingDeg, speedKmh, t },
];

test.each([
  ['head on at 490 m', rider(490, 180), true],
  ['beyond 500 m', rider(510, 180), false],
  ['at 135°', rider(300, 135), true],
  ['at 225°', rider(300, 225), true],
  ['crossing at 134°', rider(300, 134), false],
  ['already past', rider(-100, 180), false],
  ['parked, facing this way', rider(300, 180, 0), false],
  ['with no heading', rider(300, null), false],
  ['last seen 9 s ago', rider(300, 180, 50, -9000), true],
  ['last seen 10 s ago', rider(300, 180, 50, -10_000), false],
])('a rider %s', (_, other, oncoming) => {
  expect(oncomingDistanceM(rider(0, 0), other, 0) !== null).toBe(oncoming);
  expect(oncomingDistanceM(other, rider(0, 0), 0) !== null).toBe(oncoming);
});

test('the two must close at over 10 km/h', () => {
  expect(oncomingDistanceM(rider(0, 0, 5), rider(100, 180, 4.9), 0)).toBeNull();
  expect(oncomingDistanceM(rider(0, 0, 5), rider(100, 180, 6), 0)).toBeCloseTo(100);
});

test('a rider warns once a minute, and a later one warns again', () => {
  const { log, warn } = logOncoming({}, ['anna'], 0);
  expect(warn).toBe(true);
  expect(logOncoming(log, ['anna'], 59_000).warn).toBe(false);
  expect(logOncoming(log, ['anna'], 60_000).warn).toBe(true);
  expect(logOncoming(log, ['anna', 'biel'], 30_000).warn).toBe(true);
});

test('a long stop does not push the way here off a trail', () => {
  let trail: Sightings = rider(-500, 0);
  for (let second = 0; second < 3600; second++) {
    trail = extendTrail(trail, rider(second % 5, null, 0, second * 1000)[0]);
  }
  expect(trail).toHaveLength(3);
  expect(trail[2].t).toBe(3_599_000);
});

test.each([
  ['straight', () => 0],
  ['gently winding', (northM: number) => 60 * Math.sin(northM / 200)],
])('on a %s road, with no route or history, two who meet are each warned once', (_, eastM) => {
  const road = Array.from({ length: 200 }, (__, i) => toLinePoint(at(eastM(i * 20), i * 20)));
  for (let seed = 1; seed <= 30; seed++) {
    const pair = [{ startM: seed * 45 }, { startM: seed * 75 + 300, direction: -1 }];
    for (const alerts of rideConvoy(road, pair, { seconds: 60, seed })) {
      expect(alerts).toHaveLength(1);
      expect(alerts[0].aheadM).toBeGreaterThan(150);
    }
  }
});

const pass = hairpinPass();

describe.each([
  ['a route', new LineIndex(pass)],
  ['no route', undefined],
])('on 12 hairpins, with %s', (_, route) => {
  test('a rider who comes down is announced to each climber, and nobody else is', () => {
    const descending = { startM: 10_500, direction: -1 };
    const climbing = [4000, 4100, 4200, 4300].map((startM) => ({ startM }));
    const [, ...climbers] = rideConvoy(pass, [descending, ...climbing], {
      seconds: 330,
      route,
    });
    for (const alerts of climbers) {
      expect(alerts[0].aheadM).toBeGreaterThan(100);
      expect(new Set(alerts.flatMap(({ about }) => about))).toEqual(new Set([0]));
    }
  });

  test('a mate who turns back is one alert for each of them', () => {
    const mates = [{ startM: 5000 }, { startM: 5300, turnsBackAtS: 100 }];
    const [behind, turned] = rideConvoy(pass, mates, { seconds: 200, route });
    expect([behind.length, turned.length]).toEqual([1, 1]);
    expect(behind[0].aheadM).toBeGreaterThan(100);
  });

  test('so is one who turns only 250 m ahead, nine times in ten', () => {
    const warned = Array.from({ length: 20 }, (__, i) => {
      const mates = [{ startM: 5400 + i * 170 }, { startM: 5650 + i * 170, turnsBackAtS: 90 }];
      return rideConvoy(pass, mates, { seconds: 110, seed: i + 1, route });
    })
      .flat()
      .filter((alerts) => alerts.some(({ second, aheadM }) => second >= 90 && aheadM > 0));
    expect(warned.length).toBeGreaterThanOrEqual(36);
  });

  test('a pack of ten is one alert', () => {
    const pack = Array.from({ length: 10 }, (_, i) => ({ startM: 3000 + i * 120, direction: -1 }));
    expect(rideConvoy(pass, [{ startM: 1000 }, ...pack], { seconds: 150, route })[0]).toHaveLength(
      1,
    );
  });
});

test('with a route, two who will meet in a bend are warned though they never face each other', () => {
  const pair = [{ startM: 4000 }, { startM: 11_150, direction: -1 }];
  const [alerts] = rideConvoy(pass, pair, { seconds: 450, seed: 6, route: new LineIndex(pass) });
  expect(alerts).toHaveLength(1);
  expect(alerts[0].aheadM).toBeGreaterThan(100);
});

test('a convoy that finds signal halfway up, with no route, is seldom mistaken', () => {
  const convoy = Array.from({ length: 16 }, (_, i) => ({
    startM: 6000 + i * 130,
    heard: (second: number) => second >= 60,
  }));
  expect(rideConvoy(pass, convoy, { seconds: 300 }).flat().length).toBeLessThanOrEqual(3);
});
