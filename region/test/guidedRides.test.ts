import { join } from 'node:path';
import { buildCourse, type Course } from '@dustline/core/navigation/course';
import { headForRoute, headForSkipped, headForStart } from '@dustline/core/navigation/detours';
import type { Router } from '@dustline/core/routing/router';
import { importGpxFile } from '@dustline/dev/commands/gpxFiles';
import { SHARED_DIR } from '@dustline/dev/paths';
import { describeWith } from '../../core/test/support/needs';
import { ANDORRA_RIDES, andorraRouter, GuidedRider, plannedCourse } from './support/guidedRider';

describeWith('shared data')('guidance in Andorra', () => {
  let router: Router;
  let arcalis: Course;
  beforeAll(async () => {
    router = await andorraRouter();
    arcalis = plannedCourse(router, ANDORRA_RIDES.Arcalís);
  });
  const kmLeft = ({ outlook }: GuidedRider) => outlook.remainingM! / 1000;

  async function takeWrongExit(kmh: number) {
    const rider = new GuidedRider(router, arcalis, { mps: kmh / 3.6, seed: 1, noiseM: 0 });
    rider.rideRoute(0, 9950);
    rider.ride(rider.legTo({ lat: 42.60903, lon: 1.53358 }).geometry);
    rider.journey = headForRoute(rider.journey, rider.here);
    await rider.routeDetour();
    return rider;
  }

  test.each([35, 40, 45, 50])('a wrong exit at %i km/h leads back to the way out', async (kmh) => {
    const rider = await takeWrongExit(kmh);
    await rider.rideDetour();
    expect(Math.abs(kmLeft(rider) - 32.2)).toBeLessThan(0.15);
    expect(rider.kinds).not.toContain('skipped');
  });

  test('the way back counts towards the distance left, and shows its last turn to the end', async () => {
    const rider = await takeWrongExit(40);
    const { finder, signs } = rider.journey.detour!.way!.course;
    const last = signs.turn.at(-1)!;
    expect(Math.abs(kmLeft(rider) - 32.2 - last.atM / 1000)).toBeLessThan(0.15);
    rider.ride(finder.line, { toM: last.atM - 5 });
    expect(rider.outlook.instruction).toMatchObject(last);
  });

  test('turning back for fuel keeps the way out', async () => {
    const rider = new GuidedRider(router, arcalis);
    rider.rideRoute(0, 2100);
    rider.chooseFuel(arcalis.finder.pointAt(1700));
    await rider.getBack();
    rider.stand(rider.here, 120);
    expect(Math.abs(kmLeft(rider) - 40.5)).toBeLessThan(0.1);
  });

  test('turning for home is told as a skip, which can be taken back', async () => {
    const rider = new GuidedRider(router, arcalis);
    rider.rideRoute(0, 9000);
    rider.rideRoute(9000, 6500);
    expect(kmLeft(rider)).toBeLessThan(7);
    expect(rider.kinds.filter((kind) => kind === 'skipped')).toHaveLength(1);
    rider.journey = headForSkipped(rider.journey);
    await rider.rideDetour();
    expect(Math.abs(rider.state.progressM - 9000)).toBeLessThan(60);
  });

  test('a fuel stop on the way to the start goes on to the start', async () => {
    const rider = new GuidedRider(router, arcalis);
    rider.stand(arcalis.finder.pointAt(4000));
    rider.journey = headForStart(rider.journey);
    rider.chooseFuel(arcalis.finder.pointAt(1700));
    await rider.rideDetour();
    expect(rider.journey.detour!.to.purpose).toBe('start');
    await rider.rideDetour();
    rider.rideRoute(0, 500);
    expect(rider.state.progressM).toBeCloseTo(500, -2);
    expect(rider.kinds).not.toContain('wrong-way');
  });

  test('the nearest point is not the end of a track', async () => {
    const [track] = importGpxFile(join(SHARED_DIR, 'gpx/files/komoot-andorra-short.gpx')).routes;
    const rider = new GuidedRider(router, buildCourse(track));
    rider.stand({ lat: 42.4925, lon: 1.496 });
    rider.journey = headForRoute(rider.journey, rider.here);
    await rider.rideDetour();
    rider.stand();
    expect(rider.journey.arrived).toBe(false);
    expect(rider.outlook.remainingM).toBeGreaterThan(track.distanceM / 5);
  });

  test('a waypoint anywhere on a roundabout leaves its exit as it was', () => {
    const rings = arcalis.signs.turn.filter(({ exit = 0, atM }) => exit > 1 && atM > 200);
    expect(rings.length).toBeGreaterThan(5);
    for (const { atM, aroundM = 0, exit } of rings) {
      for (const share of [0, 0.2, 0.5, 0.8, 1]) {
        const stops = [-20, share * aroundM, aroundM + 20].map((byM) =>
          arcalis.finder.pointAt(atM + byM),
        );
        const turns = plannedCourse(router, stops).signs.turn.filter(
          ({ turn }) => turn === 'roundabout',
        );
        expect([atM, share, turns.map((turn) => turn.exit)]).toEqual([atM, share, [exit]]);
      }
    }
  });
});
