import { join } from 'node:path';
import type { Leg } from '@dustline/core/api/routing';
import { cumulativeM, pointAt } from '@dustline/core/geo/line';
import { distanceM, toLatLon, toLinePoint, travel } from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { steepStretches } from '@dustline/core/route/grade';
import { matchLine } from '@dustline/core/routing/match';
import { finish } from '@dustline/core/steps';
import { importGpxFile } from '@dustline/dev/commands/gpxFiles';
import { SHARED_DIR } from '@dustline/dev/paths';
import { sharedLegs } from '@dustline/dev/region/sharedLegs';
import { describeWith } from '../../core/test/support/needs';
import { seededRandom } from '../../core/test/support/random';
import { stretchFinder } from './support/sourceWays';
import { totalM, testRegion } from './support/realRegion';

describeWith('shared data')('Andorra', () => {
  const andorra = testRegion('andorra');

  test("at least 90% of road legs are within 15% of Valhalla's distance", () => {
    const { road } = andorra.legs;
    const close = sharedLegs('andorra').filter(
      ({ valhallaM }, i) => Math.abs(road[i].distanceM / valhallaM - 1) <= 0.15,
    );
    expect(close.length / road.length).toBeGreaterThanOrEqual(0.9);
  });

  test('under 1% of the distance on primary and trunk roads reads 12% or more', () => {
    const mainStretches = stretchFinder(
      andorra.ways,
      ({ highway }) => highway === 'primary' || highway === 'trunk',
    );
    let mainM = 0;
    let steepM = 0;
    for (const { geometry } of andorra.legs.road) {
      const main = mainStretches(geometry);
      mainM += totalM(main);
      for (const steep of steepStretches(geometry, 12)) {
        steepM += totalM(
          main.map(({ fromM, toM }) => ({
            fromM: Math.max(fromM, steep.fromM),
            toM: Math.min(toM, steep.toM),
          })),
        );
      }
    }
    expect(steepM / mainM).toBeLessThan(0.01);
  });

  test('legs that are thinned and given 10 m of noise match back, with their turns', () => {
    const random = seededRandom(7);
    const strayM = () => 10 * Math.sqrt(-2 * Math.log(1 - random()));
    // A turn in a line's first or last metres is lost in its noise.
    const turnsOf = ({ geometry, guide }: Pick<Leg, 'geometry' | 'guide'>) => {
      const distances = cumulativeM(geometry);
      return guide.cues
        .filter(({ atM }) => atM > 50 && atM < distances[geometry.length - 1] - 50)
        .map((cue) => ({ ...cue, ...toLatLon(pointAt(geometry, distances, cue.atM)) }));
    };
    const counts = { planned: 0, matched: 0, same: 0, byRing: 0 };
    for (const leg of andorra.legs.offroad.slice(-60)) {
      const geometry = simplifyLine(leg.geometry, 10).map((point) =>
        toLinePoint(travel(toLatLon(point), 360 * random(), strayM())),
      );
      const { guide } = finish(matchLine(andorra.graph, geometry));
      const onMap = guide.surfaces.filter(({ surface }) => surface !== 'off-map');
      expect(totalM(onMap) / totalM(guide.surfaces)).toBeGreaterThanOrEqual(0.95);

      const [planned, matched] = [turnsOf(leg), turnsOf({ geometry, guide })];
      counts.planned += planned.length;
      counts.matched += matched.length;
      const missed = planned.filter(
        (a) => !matched.some((b) => a.turn === b.turn && a.exit === b.exit && distanceM(a, b) < 60),
      );
      counts.same += planned.length - missed.length;
      // A lane that skirts a roundabout lies within the noise of its first exit, and leads the same way.
      counts.byRing += missed.filter((a) =>
        matched.some((b) => a.turn === 'keep-right' && b.exit === 1 && distanceM(a, b) < 60),
      ).length;
    }
    const turns = Math.max(counts.planned, counts.matched);
    expect(counts.same / turns).toBeGreaterThan(0.96);
    expect((counts.same + counts.byRing) / turns).toBeGreaterThan(0.975);
  });

  test("a cyclist's climb from Komoot gets its roundabouts, and its pedestrian streets are closed", () => {
    const [{ geometry }] = importGpxFile(
      join(SHARED_DIR, 'gpx/files/komoot-andorra-climb.gpx'),
    ).routes;
    const { cues, cautions } = finish(matchLine(andorra.graph, geometry)).guide;
    const upTheValley = cues.filter(({ atM }) => atM > 4000 && atM < 15_000);
    expect(upTheValley.map(({ turn, exit }) => exit ?? turn).join(' ')).toBe(
      '1 1 1 keep-right 2 2 2 2 2 2',
    );
    expect(new Set(upTheValley.map(({ road }) => road))).toEqual(new Set(['CG-2']));
    expect(cautions).toContainEqual({
      kind: 'closed',
      atM: expect.closeTo(2146, -2),
      lengthM: expect.closeTo(100, -2),
    });
  });
});

describeWith('shared data')('Iceland', () => {
  const iceland = testRegion('iceland');

  test('hard puts 30% of its distance on tracks, offroad 15% and road under 1%', () => {
    const tracks = stretchFinder(iceland.ways, ({ highway }) => highway === 'track');
    const share = (legs: Leg[]) =>
      totalM(legs.flatMap(({ geometry }) => tracks(geometry))) /
      totalM(legs.flatMap(({ guide }) => guide.surfaces));
    expect(share(iceland.legs.hard)).toBeGreaterThanOrEqual(0.3);
    expect(share(iceland.legs.offroad)).toBeGreaterThanOrEqual(0.15);
    expect(share(iceland.legs.road)).toBeLessThan(0.01);
  });
});
