import { join } from 'node:path';
import { cumulativeM } from '@dustline/core/geo/line';
import { toLinePoint } from '@dustline/core/geo/point';
import { describeWith } from '../../core/test/support/needs';
import { readGpxFile } from '../commands/gpxFiles';
import { replayRide } from '../commands/replay';
import { SHARED_DIR } from '../paths';

describeWith('shared data')('a real ride, navigated against its own line', () => {
  it.each(['23k-points', 'lysebotn', 'out-and-back'])('keeps its place on %s', (name) => {
    const file = join(SHARED_DIR, `gpx/files/replay-bmw-motorcycle-${name}.gpx`);
    const riddenM = cumulativeM(
      readGpxFile(file).lines.flatMap(({ points }) => points.map(toLinePoint)),
    );
    const { progressM, alerts } = replayRide(file, file);

    expect(alerts.map(({ kind }) => kind).filter((kind) => kind !== 'steep')).toEqual(['arrived']);
    const errorsM = progressM.map((atM, i) => Math.abs((atM ?? Infinity) - riddenM[i]));
    expect(Math.max(...errorsM)).toBeLessThan(100);
    expect(errorsM.filter((errorM) => errorM > 30).length).toBeLessThan(errorsM.length / 100);
  });
});
