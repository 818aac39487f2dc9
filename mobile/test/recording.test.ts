import { tripSchema } from '@dustline/core/schemas/trip';
import { fixesNorth, START_T } from '../../core/test/support/jitter';
import { growingTrackLines } from '../src/components/recording/trackLines';
import { clock } from './support/clock';
import { phoneServer } from './support/headlessPhone';
import { LibraryPhone } from './support/libraryPhone';

jest.mock('@dustline/core/schemas/trip', () => ({
  ...jest.requireActual('@dustline/core/schemas/trip'),
  MAX_TRIP_POINTS: 300,
}));

const server = phoneServer();

let phone: LibraryPhone;
let email: string;
const service = () => phone.session.recording;
const view = () => phone.state('recording').recording;

const road = fixesNorth([5000, 36]);
const clockOffset = clock.now() + 600_000 - START_T;
const nextFixes = (seconds: number) =>
  road.splice(0, seconds).map((fix) => ({ ...fix, t: fix.t + clockOffset }));
/** Rides on at 10 m a second. */
const ride = (seconds: number) => phone.receive(nextFixes(seconds));

async function openScreens() {
  phone.app.showScreens()();
  await phone.tick();
}

async function savedTrip() {
  await service().stopRecording();
  const { id } = (await service().recordedTrip())!;
  await service().saveRecording('Ride');
  expect([view(), phone.tracking]).toEqual([undefined, false]);
  return tripSchema.parse(await phone.library.loadItem('trip', id));
}

beforeAll(async () => {
  phone = await new LibraryPhone(server.url).launch();
  email = (await server.signUp('Marta')).user.email;
  await phone.signIn(server, email);
});

afterEach(() => expect(phone.reportedErrors).toEqual([]));

test('the task alone carries a killed recording on', async () => {
  await service().startRecording();
  await ride(51);
  await phone.launch();
  await ride(50);
  await openScreens();
  expect([view().state, phone.tracking]).toEqual(['recording', true]);
  expect(await savedTrip()).toMatchObject({ distanceM: expect.closeTo(1000, 0), movingTimeS: 100 });
});

test('opened by the rider it resumes as paused, and says so when they ride on', async () => {
  await service().startRecording();
  await ride(51);
  await phone.launch();
  await openScreens();
  expect(view()).toMatchObject({
    state: 'paused',
    distanceM: expect.closeTo(500, 0),
    elapsedS: 50,
  });

  await ride(30);
  expect(phone.state('alerts').recording.title).toBe('Recording is paused');
  await service().resumeRecording();
  expect(phone.state('alerts').recording).toBeUndefined();
  await ride(21);
  expect((await savedTrip()).distanceM).toBeCloseTo(700, 0);
});

test('a full disk is reported, and loses nothing once there is space', async () => {
  await service().startRecording();
  await ride(31);
  phone.freeBytes = 0;
  await ride(70);
  expect([view().storageTrouble, phone.state('alerts').recording.title]).toEqual([
    'storageFull',
    'Storage is full',
  ]);
  await expect(service().saveRecording('Ride')).rejects.toThrow();

  phone.freeBytes = 8e9;
  await phone.tick();
  expect(view().storageTrouble).toBeUndefined();
  await phone.launch();
  expect((await savedTrip()).distanceM).toBeCloseTo(1000, 0);
});

test('a write that fails with space to spare is reported as a fault, and made good', async () => {
  await service().startRecording();
  const failure = new Error('I/O error');
  const append = jest.spyOn(phone.adapters.files, 'append').mockRejectedValue(failure);
  await ride(31);
  expect(phone.state('alerts').recording.title).toBe('This ride is not being saved');
  expect(phone.reportedErrors.splice(0)).toEqual([failure]);

  append.mockRestore();
  await phone.tick();
  await phone.launch();
  expect((await savedTrip()).distanceM).toBeCloseTo(300, 0);
});

test('sign-out keeps the ride for its rider alone', async () => {
  await service().startRecording();
  await ride(41);
  await phone.app.signOut();
  expect(phone.tracking).toBe(false);
  await phone.signIn(server, (await server.signUp('Pau')).user.email);
  expect(view()).toBeUndefined();

  await phone.app.signOut();
  await phone.signIn(server, email);
  expect(view()).toMatchObject({ state: 'paused', distanceM: expect.closeTo(400, 0) });
  await service().discardRecording();
  expect([...phone.disk.keys()].filter((path) => path.includes('recording'))).toEqual([]);
});

test('a trip that is full is saved, and the next one begins', async () => {
  await service().startRecording();
  const { id } = (await service().recordedTrip())!;
  await ride(300);
  await ride(21);
  expect((await phone.library.loadItem('trip', id))?.distanceM).toBeCloseTo(2990, 0);
  expect((await savedTrip()).distanceM).toBeCloseTo(200, 0);
});

test('only the tail of a long track is drawn again', () => {
  const points = fixesNorth([1201, 50]);
  const next = points.pop()!;
  const before = growingTrackLines(points, points.length);
  const after = growingTrackLines(points, points.push(next));
  const redrawn = after.filter((line) => !before.includes(line)).map(({ id }) => id);
  expect([after.length, redrawn]).toEqual([6, ['track-2-0-outline', 'track-2-0']]);
});

test('a weak or silent GPS is shown', async () => {
  await service().startRecording();
  await ride(5);
  expect(view()).toMatchObject({ signal: 'good', speedKmh: 36 });
  await phone.receive(nextFixes(1).map((fix) => ({ ...fix, accuracyM: 80 })));
  expect(view().signal).toBe('weak');
  await phone.tick(20_000);
  expect(view()).toMatchObject({ signal: 'none', speedKmh: 0 });
  await service().discardRecording();
});
