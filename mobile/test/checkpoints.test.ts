import { Recorder } from '@dustline/core/recording/recorder';
import { recordEvent } from '@dustline/core/recording/journal';
import { fixesNorth, jittered, START_T } from '../../core/test/support/jitter';
import { createApp } from '../src/services/session/app.service';
import { clock } from './support/clock';
import { seededApp } from './support/seededApp';

const ride = jittered(fixesNorth([500, 40], [200, 0], [650, 60]), 1, 3).map((fix) => ({
  ...fix,
  t: fix.t - START_T + clock.now(),
}));
const unbroken = { recorder: new Recorder('', clock.now()), rowCount: 0 };
for (const fix of ride) recordEvent(unbroken, { fix });
const { points, distanceM, movingTimeS, maxSpeedKmh } = unbroken.recorder.toTrip();

async function recordingPhone() {
  const {
    app: { phone },
    session,
    device,
  } = await seededApp({ reportError() {} });
  await session.recording.startRecording();
  async function restart() {
    const app = createApp(phone);
    await app.start();
    return { app, ...app.current.getState().session!.recording };
  }
  async function rideInStints(beforeEach = (_stint: number) => {}) {
    for (let stint = 0; stint * 130 < ride.length; stint++) {
      beforeEach(stint);
      await (await restart()).app.receiveFixes(ride.slice(stint * 130, (stint + 1) * 130));
    }
  }
  async function expectWholeTrip() {
    const trip = (await (await restart()).recordedTrip())!;
    expect(trip).toEqual({ ...trip, points, distanceM, movingTimeS, maxSpeedKmh });
  }
  return { phone, device, restart, rideInStints, expectWholeTrip };
}

test('a restart reads only the end of a ride, which is still saved whole and leaves nothing', async () => {
  const { device, restart, rideInStints, expectWholeTrip } = await recordingPhone();
  await rideInStints();
  const reads = jest.spyOn(device.disk, 'get');
  const { store, loadTrack } = await restart();
  expect(reads.mock.calls.filter(([path]) => path.endsWith('checkpoints'))).toEqual([]);
  expect(store.getState().recording).toMatchObject({ distanceM });
  expect(store.getState().recording!.pointCount).toBeLessThan(300);
  await loadTrack();
  expect(store.getState().recording!.pointCount).toBe(points.length);

  await expectWholeTrip();
  await (await restart()).saveRecording('Ride');
  expect([...device.disk.keys()].filter((path) => path.includes('recording'))).toEqual([]);
});

test.each(['write', 'move', 'remove'] as const)(
  'a checkpoint that stops at its %s loses nothing',
  async (step) => {
    const { phone, rideInStints, expectWholeTrip } = await recordingPhone();
    const sound = phone.files[step];
    await rideInStints((stint) => {
      phone.files[step] =
        stint < 7 && stint % 3 === 2 ? () => Promise.reject(new Error('Killed')) : sound;
    });
    await expectWholeTrip();
  },
);

test('nor does one that cannot be read', async () => {
  const { device, rideInStints, expectWholeTrip } = await recordingPhone();
  await rideInStints();
  for (const [path, file] of device.disk)
    if (path.includes('latest')) file.bytes = file.bytes.slice(0, 50);
  await expectWholeTrip();
});

test.each([
  { 'recording.journal': '[2,"later",0]\n[1,{}]' },
  {
    'recording.journal': '[301,{}]',
    'recording/checkpoints': '{"format":2}',
    'recording/latest/1.json': '{"format":2}',
  },
])('a ride in a later format is left alone, and stops no new one: %j', async (later) => {
  const { phone, device, restart, rideInStints, expectWholeTrip } = await recordingPhone();
  const [root] = [...device.disk.keys()].join().match(/riders\/[^/]+\//)!;
  for (const [name, text] of Object.entries(later)) await phone.files.write(root + name, text);

  await (await restart()).startRecording();
  await rideInStints();
  await expectWholeTrip();
  await (await restart()).saveRecording('Ride');

  expect((await restart()).store.getState().recording).toBeUndefined();
  for (const [name, text] of Object.entries(later))
    expect(await phone.files.readText(root + name)).toBe(text);
});
