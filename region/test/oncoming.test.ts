import { CommunityTracker } from '@dustline/core/community/communityTracker';
import { bearingDeg } from '@dustline/core/geo/point';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { oncomingDistanceM } from '@dustline/core/live/oncoming';
import { roadMapOf, waysNear } from '@dustline/core/live/roadMap';
import { graphOf, type Graph } from '@dustline/core/routing/graph';
import { andorraPack } from '@dustline/dev/region/packs';
import { rideConvoy, rideStrangers } from '../../core/test/support/convoy';
import { describeWith } from '../../core/test/support/needs';
import { andorranPasses, ridePairs } from '../../core/test/support/passes';
import { readGraphFile } from '../src/roads/graphFile';
import { sketch } from './support/sketch';

/** Each rider is a place and the place that they head for. The server and a phone must agree. */
function warns({ places, graph }: ReturnType<typeof sketch>, ...riders: string[]) {
  const [a, b] = riders.map(([place, towards]) => [
    {
      ...places[place],
      headingDeg: bearingDeg(places[place], places[towards]),
      speedKmh: 40,
      t: 0,
    },
  ]);
  const answers = [graph, roadMapOf(waysNear(graph, a[0]))].flatMap((roads) => [
    oncomingDistanceM(a, b, 0, { roads }) !== null,
    oncomingDistanceM(b, a, 0, { roads }) !== null,
  ]);
  expect(new Set(answers).size).toBe(1);
  return answers[0];
}

describe('on a hairpin with a track across it, and another leaving its apex', () => {
  const track = { highway: 'track' };
  const map = sketch(
    `
    A  1    B   3  C      T

    F       E 2 4  D`,
    { ABCDEF: { highway: 'secondary' }, BE: track, CT: track },
    { scaleM: 25 },
  );

  test.each([
    ['a rider one leg up, going the same way', '1C', '2F', false],
    ['two who have passed each other', '3A', '4F', false],
    ['two who will meet in the bend', '3C', '4D', true],
    ['two on one leg', '1C', '3A', true],
  ])('%s', (_, a, b, expected) => expect(warns(map, a, b)).toBe(expected));
});

describe('a stranger who comes down a hairpin towards a community rider', () => {
  const { places, graph } = sketch(
    `
    A            1   2 B
    D     6 5    4   3 C`,
    { ABCD: { highway: 'secondary' } },
    { scaleM: 40 },
  );

  test.each([
    ['rounds it at 60 km/h', true, '23', 12],
    ['rounds it at 145 km/h', false, '23', 5],
    ['drops from one leg to the next', false, '14', 5],
  ])('and %s hears of them: %s', (_, hears, step, seconds) => {
    const tracker = new CommunityTracker(graph, () => true);
    const warned = [0, 1].flatMap((i) => {
      const t = i * seconds * 1000;
      tracker.report('rider', { ...places['65'[i]], t, speedKmh: 40, headingDeg: 95 }, t);
      return tracker.report(
        'stranger',
        { ...places[step[i]], t, speedKmh: 30, headingDeg: i ? 265 : 170 },
        t,
      )!;
    });
    expect(warned.map(({ userId }) => userId)).toEqual(hears ? ['stranger', 'rider'] : ['rider']);
  });
});

test('a rider who follows round a bend is not oncoming, though the two point at each other', () => {
  const map = sketch(
    `
    A  1  B   G  2  F
              H

          C         E`,
    { ABCEFGH: { highway: 'secondary' } },
    { scaleM: 25 },
  );
  expect(warns(map, '1B', '2G')).toBe(false);
});

test('a rider on the other carriageway is oncoming, and one on a side road is not', () => {
  const map = sketch(
    `
    A  1           3     X      B
    D                        2  C



                         4
                         Y`,
    { AXB: { oneway: 'yes' }, CD: { oneway: 'yes' }, BC: {}, DA: {}, XY: {} },
    { scaleM: 12 },
  );
  expect([warns(map, '1B', '2D'), warns(map, '3B', '4X')]).toEqual([true, false]);
});

describeWith('shared data').each([
  ['group mates', rideConvoy],
  ['strangers', rideStrangers],
])('on Andorra’s passes, %s with no route and no trail', (_, ride) => {
  let roads: Graph;
  beforeAll(async () => {
    roads = graphOf(await readGraphFile(await andorraPack()));
  }, 300_000);

  test('are not warned as they climb the Coll d’Ordino two legs apart', () => {
    const [{ line }] = andorranPasses(roads);
    const climbers = [
      { lat: 42.55212, lon: 1.54382 },
      { lat: 42.54944, lon: 1.54256 },
    ].map((start) => ({ startM: new LineIndex(line).nearest(start).atM }));
    for (let seed = 1; seed <= 10; seed++) {
      expect(ride(line, climbers, { seconds: 180, seed, roads }).flat()).toEqual([]);
    }
  });

  test('are warned falsely, or missed, under 3% of the time', () => {
    const tallies = andorranPasses(roads).map(({ line }, seed) =>
      ridePairs(line, ride, { pairs: 25, seed, roads }),
    );
    expect(tallies.reduce((sum, { warnedSameWay }) => sum + warnedSameWay, 0)).toBeLessThan(3);
    expect(tallies.reduce((sum, { missedHeadOn }) => sum + missedHeadOn, 0)).toBeLessThan(3);
  });
});
