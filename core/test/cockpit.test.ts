import { travel } from '../src/geo/point';
import { isSunDown } from '../src/map/daylight';
import { scaleBar } from '../src/map/scaleBar';
import { nextMark } from '../src/navigation/ownTrack';

const ANDORRA = { lat: 42.5, lon: 1.5 };

it.each([
  ['2027-01-08T16:15Z', ANDORRA, false],
  ['2027-01-08T16:55Z', ANDORRA, true],
  ['2027-06-21T19:00Z', ANDORRA, false],
  ['2027-06-21T22:30Z', { lat: 71.17, lon: 25.78 }, false],
])('knows whether the sun is down at %s, %j', (time, place, isDown) => {
  expect(isSunDown({ ...place, t: Date.parse(time) })).toBe(isDown);
});

it.each([
  [140, 'km', '100 m'],
  [999, 'km', '500 m'],
  [2600, 'km', '2 km'],
  [140, 'mi', '200 ft'],
  [9000, 'mi', '5 mi'],
] as const)('fits a round scale in %d m of %s', (roomM, units, label) => {
  expect(scaleBar(roomM, units).label).toBe(label);
});

it('counts neither jitter nor an unseen stretch on the trip meter', () => {
  const fixAt = (northM: number, accuracyM = 5) => ({
    ...travel(ANDORRA, 0, northM),
    accuracyM,
    t: 1,
  });
  const first = nextMark(undefined, fixAt(0));
  expect(nextMark(first, fixAt(30, 20))).toBeUndefined();
  expect(nextMark(first, fixAt(30))!.riddenM).toBeCloseTo(30);
  expect(nextMark(first, fixAt(2000))).toMatchObject({ riddenM: 0, afterGap: true });
});
