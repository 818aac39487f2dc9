import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replayRide } from '../commands/replay';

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
