import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cumulativeM } from '@dustline/core/geo/line';
import { routeSchema } from '@dustline/core/schemas/route';
import { shorten } from '@dustline/core/text/shorten';
import { describeWith } from '../../core/test/support/needs';
import { routeAlong } from '../../core/test/support/routes';
import { importGpxFile } from '../commands/gpxFiles';
import { replayRide } from '../commands/replay';
import { PROJECT_DIR, SHARED_DIR } from '../paths';

const real = (name: string) => join(SHARED_DIR, 'gpx/files', name);

function npmRun(script: string, ...args: string[]) {
  const { status, stdout } = spawnSync('npm', ['run', '-s', script, '--', ...args], {
    cwd: PROJECT_DIR,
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

test('a replay keeps a place for a point with no time, and needs at least one time', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dustline-'));
  const replay = (...seconds: string[]) => {
    const file = join(folder, 'ride.gpx');
    const points = seconds.map(
      (second, i) =>
        `<trkpt lat="46.00${i}" lon="14">${second && `<time>2027-05-01T09:00:${second}Z</time>`}</trkpt>`,
    );
    writeFileSync(file, `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
    return replayRide(file, file);
  };
  expect(replay('00', '', '20').progressM).toEqual([0, null, expect.closeTo(222, 0)]);
  expect(() => replay('', '')).toThrow('has no track with times');
  rmSync(folder, { recursive: true });
});

describeWith('shared data')('files from real devices and apps', () => {
  test('each gives the routes that an independent reader found', () => {
    const expected = JSON.parse(readFileSync(real('../expected.json'), 'utf8'));
    for (const [file, facts] of Object.entries<any>(expected)) {
      const lines = facts.routes.filter((line: any) => line.lengthWithGapsM > 0);
      if (lines.length + facts.waypointCount === 0) {
        expect(() => importGpxFile(real(file))).toThrow(/no points|too few points/);
        continue;
      }
      const { routes, landmarks } = importGpxFile(real(file));
      const found = routes.map((route) => {
        const { name, distanceM, geometry } = routeSchema.parse(routeAlong(route.geometry, route));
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
    expect(npmRun('gpx:inspect', 'package.json', file)).toEqual({
      status: 1,
      lines: [
        { file: 'package.json', error: 'Not a valid GPX file' },
        { file, routes: [], waypointCount: 29 },
      ],
    });
  });

  test('ride:replay without a route only records', () => {
    expect(npmRun('ride:replay', real('replay-etrex-car-loop.gpx'))).toMatchObject({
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
