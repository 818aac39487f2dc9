import { CommunityTracker } from '../src/community/communityTracker';
import { trackRider, type TrackedRider } from '../src/community/trackedRider';
import { roadMapOf } from '../src/live/roadMap';
import type { Graph } from '../src/routing/graph';
import { at } from './support/lines';

const seen = (second: number, northM: number, speedKmh = 54, headingDeg = 0) => ({
  ...at(0, northM),
  t: second * 1000,
  speedKmh,
  headingDeg,
});
const noRoads = roadMapOf([]) as Graph;
const follow = (...sightings: ReturnType<typeof seen>[]) =>
  sightings.reduce<TrackedRider | undefined>(
    (rider, next) => trackRider(noRoads, rider, next, next.t),
    undefined,
  );

test.each([
  ['riding on', true, [seen(5, 75)]],
  ['rounding a hairpin', true, [seen(5, 50, 20), seen(10, 30, 20, 180)]],
  ['coming out of a tunnel', true, [seen(90, 1500)]],
  ['riding off after a stop', true, [seen(5, 40, 0), seen(60, 50, 20), seen(65, 90, 40)]],
  ['a single position', false, []],
  ['standing while claiming speed', false, [seen(5, 2)]],
  ['going further than the speed allows', false, [seen(5, 200)]],
  ['going backwards', false, [seen(5, -75)]],
  ['turning round at speed', false, [seen(5, 130, 130), seen(7, 60, 130, 180)]],
  ['speeding up like a rocket', false, [seen(2, 60, 180)]],
  ['slowing to a walk', false, [seen(5, 75), seen(5.5, 80, 5)]],
  ['one wild speed on a walk', false, [seen(5, 20, 5), seen(35, 60, 12)]],
  ['55 s of riding after a leap', false, [seen(5, 1000), seen(55, 1750), seen(60, 1825)]],
  ['a minute of riding after a leap', true, [seen(5, 1000), seen(60, 1825), seen(65, 1900)]],
  ['a leap hidden behind a stop', false, [seen(3, 20, 0), seen(5, 1000), seen(10, 1075)]],
])('%s counts as under way: %s', (_, isUnderWay, later) => {
  expect(follow(seen(0, 0), ...later)).toMatchObject({ isUnderWay });
});

test('a burst of back-dated reports is not a ride', () => {
  const first = trackRider(noRoads, undefined, seen(0, 0), 5000);
  expect(trackRider(noRoads, first, seen(5, 75), 5001)).toMatchObject({ isUnderWay: false });
});

test('only the latest position at riding speed is held', () => {
  const ride = Array.from({ length: 100 }, (_, i) => seen(5 * i, 75 * i));
  expect(follow(...ride, seen(500, 7450, 5))).toEqual({
    sighting: ride[99],
    heardAt: 495_000,
    isUnderWay: false,
    distrustedUntil: 0,
    offRoadUntil: 555_000,
  });
  expect(follow(seen(0, 0, 5))).toBeUndefined();
});

test('a stranger sets off two warnings in six hours, however often both go silent', () => {
  const tracker = new CommunityTracker(noRoads, (userId) => userId === 'ana');
  const isWarned = (minute: number, strangerId = 'ben') => {
    tracker.forgetOld(minute * 60_000);
    const now = (minute * 60 + 5) * 1000;
    for (const step of [0, 1]) {
      const sighting = seen(minute * 60 + 5 * step, 400 - 75 * step, 54, 180);
      tracker.report(strangerId, sighting, sighting.t);
    }
    tracker.report('ana', seen(minute * 60, 0), now - 5000);
    const encounters = tracker.report('ana', seen(minute * 60 + 5, 75), now)!;
    return encounters.some((encounter) => tracker.admit(encounter, now));
  };
  expect([0, 0.5, 3, 6, 20, 350].filter((minute) => isWarned(minute))).toEqual([0, 3]);
  expect([isWarned(355, 'cleo'), isWarned(361)]).toEqual([true, true]);
});
