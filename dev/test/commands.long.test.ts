import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cumulativeM } from '@dustline/core/geo/line';
import { steepStretches } from '@dustline/core/route/grade';
import { asImported } from '@dustline/core/route/ownHeights';
import { routeSchema } from '@dustline/core/schemas/route';
import { shorten } from '@dustline/core/text/shorten';
import { describeWith } from '../../core/test/support/needs';
import { routeAlong } from '../../core/test/support/routes';
import { importGpxFile } from '../commands/gpxFiles';
import { replayRide } from '../commands/replay';
import { PROJECT_DIR, SHARED_DIR } from '../paths';
import { andorraPack } from '../region/packs';

const real = (name: string) => join(SHARED_DIR, 'gpx/files', name);

function npmRun(script: string, args: string[], regionDir = '') {
  const { status, stdout } = spawnSync('npm', ['run', '-s', script, '--', ...args], {
    cwd: PROJECT_DIR,
    env: { ...process.env, REGION_DIR: regionDir },
    encoding: 'utf8',
  });
  return {
    status,
    lines: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

describeWith('shared data')('files from real devices and apps', () => {
  test('each gives the routes that an independent reader found', () => {
    const expected = JSON.parse(readFileSync(real('../expected.json'), 'utf8'));
    for (const [file, facts] of Object.entries<any>(expected)) {
      const lines = facts.routes.filter(
        (line: any) => line.lengthWithGapsM > 0 && !line.pointsIntoTrack,
      );
      if (lines.length + facts.waypointCount === 0) {
        expect(() => importGpxFile(real(file))).toThrow(/no points|too few points/);
        continue;
      }
      const { routes, landmarks } = importGpxFile(real(file));
      const found = routes.map((route) => {
        const { name, distanceM, geometry } = asImported(
          routeSchema.parse(routeAlong(route.geometry, route)),
        );
        return [
          name,
          distanceM,
          geometry.length,
          geometry.filter((point) => point.length > 2).length,
        ];
      });
      expect([file, landmarks.length, found]).toEqual([
        file,
        facts.waypointCount,
        lines.map((line: any) => [
          shorten(line.name ?? facts.metadataName ?? file.slice(0, -4), 60),
          expect.closeTo(line.lengthWithGapsM, 1),
          line.pointCount,
          line.elevationPointCount,
        ]),
      ]);
    }
  });

  test.each([
    ['../../cases/zeros-before-first-lock', 100, 3.3, 0],
    ['../../cases/one-wild-height', 100, 3.3, 0],
    ['../../cases/placeholder-9999', 100, 3.3, 0],
    ['../../cases/run-of-zeros', 100, 3.3, 0],
    ['../../cases/two-devices-joined', 100, 3.3, 0],
    ['../../cases/every-other-height', 450, 15, 1],
    ['../../cases/real-pitch', 45, 25, 1],
    ['komoot-andorra-climb', 668, 14.6, 3],
    ['picos-steep-climb-route', 496, 22, expect.any(Number)],
    ['replay-bmw-motorcycle-lysebotn', 3800, 21, expect.any(Number)],
  ])('%s climbs %i m, at up to %d%%', (name, ascentM, maxGradePct, steepCount) => {
    const [route] = importGpxFile(real(`${name}.gpx`)).routes;
    expect(route.ascentM / ascentM).toBeCloseTo(1, 0.9);
    expect(route.maxGradePct).toBeCloseTo(maxGradePct, 0);
    expect(steepStretches(route.geometry, 12).length).toEqual(steepCount);
  });

  test.each([
    ['23k-points', 358_642],
    ['lysebotn', 177_126],
    ['out-and-back', 11_481],
  ])('the %s ride is recorded and followed along its own line', (name, lengthM) => {
    const file = real(`replay-bmw-motorcycle-${name}.gpx`);
    const { trip, progressM, alerts } = replayRide(file, file);
    expect(Math.abs(trip.distanceM / lengthM - 1)).toBeLessThan(0.01);
    // The logs hold mistimed points that imply up to 619 km/h.
    expect(trip.maxSpeedKmh).toBeLessThan(110);

    const kinds = alerts.map(({ kind }) => kind);
    expect(kinds.filter((kind) => ['off-route', 'arrived'].includes(kind))).toEqual(['arrived']);
    const trueM = cumulativeM(importGpxFile(file).routes[0].geometry);
    const keptUp = progressM.map((atM, i) => (Math.abs((atM ?? NaN) - trueM[i]) < 100 ? '.' : 'x'));
    expect(keptUp.join('').match(/x{6,}/g)).toBeNull();
  });

  test('gpx:inspect prints a line for each file, and fails if one does', () => {
    const file = real('kurviger-waypoints-only.gpx');
    expect(npmRun('gpx:inspect', ['package.json', file])).toEqual({
      status: 1,
      lines: [
        { file: 'package.json', error: 'Not a valid GPX file' },
        { file, routes: [], waypointCount: 29 },
      ],
    });
  });

  test('with a region, gpx:inspect gives a file of zeros the map’s heights', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'dustline-'));
    const climb = readFileSync(real('komoot-andorra-climb.gpx'), 'utf8');
    writeFileSync(join(folder, 'zeros.gpx'), climb.replace(/<ele>[^<]*/g, '<ele>0'));
    const files = [join(folder, 'zeros.gpx'), real('../../cases/all-zeros.gpx')];
    const { lines } = npmRun('gpx:inspect', files, await andorraPack());
    rmSync(folder, { recursive: true });
    expect(lines.map(({ routes }) => routes[0])).toMatchObject([
      { pointCount: 550, hasElevation: true, ascentM: expect.closeTo(668, -2) },
      { hasElevation: false, ascentM: 0, maxGradePct: 0, steepCount: 0 },
    ]);
  });

  test('ride:replay without a route only records', () => {
    expect(npmRun('ride:replay', [real('replay-etrex-car-loop.gpx')])).toMatchObject({
      status: 0,
      lines: [
        {
          trip: { maxSpeedKmh: expect.closeTo(90, -1) },
          progressM: Array(104).fill(null),
          alerts: [],
        },
      ],
    });
  });
});
