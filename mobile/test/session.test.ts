import { strFromU8, unzipSync } from 'fflate';
import { authApi } from '@dustline/core/api/auth';
import { libraryApi } from '@dustline/core/api/library';
import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { apiClient } from '@dustline/dev/server/apiClient';
import { clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { phonesOfOneRider, type LibraryPhone } from './support/libraryPhone';

const server = phoneServer();

const riderOn = (phone: LibraryPhone) => phone.state('profile').rider;
const updateProfile = (phone: LibraryPhone, changes: object) =>
  phone.session.profile.updateProfile(changes);
const traces = (phone: LibraryPhone, riderId: string) =>
  [...phone.disk.keys(), ...phone.values].flat().filter((text) => text.includes(riderId));

test('profile edits hold at once, outlast a restart, and merge field by field', async () => {
  const [a, b] = await phonesOfOneRider(server, 2);
  await updateProfile(a, { communityVisible: true });
  await a.sync();
  a.goOffline();
  const saving = updateProfile(a, { communityVisible: false });
  expect(riderOn(a).communityVisible).toBe(false);
  await saving;
  await expect(updateProfile(a, { gradeThresholdPct: 7 })).rejects.toThrow('gradeThresholdPct');
  await updateProfile(b, { units: 'mi' });
  await a.launch({ connected: false });
  for (const phone of [b, a, b]) await phone.sync();
  expect(riderOn(b)).toMatchObject({ communityVisible: false, units: 'mi', gradeThresholdPct: 12 });
  expect(riderOn(a)).toEqual(riderOn(b));
});

test('a slow answer does not turn community visibility back on', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const mend = phone.spoilLink(async () => {
    mend();
    phone.spoilLink(() => 'request lost');
    await updateProfile(phone, { communityVisible: false });
    return 'none';
  });
  await updateProfile(phone, { communityVisible: true });
  await phone.sync();
  expect(riderOn(phone).communityVisible).toBe(false);
  expect(phone.state('profile').unsyncedProfile).toEqual({ communityVisible: false });
});

test('signing out needs no signal; work waits for its rider, unseen by the next one', async () => {
  const [phone, second] = await phonesOfOneRider(server, 2);
  const [rider, { token }] = [riderOn(phone), phone.state('net')];
  phone.spoilLink(() => new Promise(() => {}));
  await phone.library.saveItem(sampleRoute('Unsent'));
  await updateProfile(phone, { vehicle: 'DR650' });
  await phone.app.signOut();
  await phone.launch({ connected: false });
  expect(phone.session).toBeUndefined();

  phone.network.setConnected(true);
  await until([phone], () => expect(phone.token).toBeNull());
  await expect(apiClient(server.url, token)(authApi.me)).rejects.toThrow('Sign in');

  const guest = await server.signUp('Guest');
  await phone.signIn(server, guest.user.email);
  await phone.sync();
  expect([phone.routeNames(), riderOn(phone).vehicle]).toEqual([[], null]);

  await phone.app.signOut();
  await phone.signIn(server, rider.email);
  await phone.sync();
  await second.sync();
  expect([second.routeNames(), riderOn(second).vehicle]).toEqual([['Unsent'], 'DR650']);
});

test('an upload under way at sign-out never continues into the next account', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const guest = await server.signUp('Guest');
  const mend = phone.spoilLink(async ({ url }) => {
    if (!url.endsWith(libraryApi.offer.path)) return 'none';
    mend();
    await phone.app.signOut();
    await phone.signIn(server, guest.user.email);
    return 'none';
  });
  await phone.library.saveItems([sampleRoute('Long', 4000), sampleRoute('Short')]);
  await phone.sync();
  expect(riderOn(phone).id).toBe(guest.user.id);
  expect((await guest.call(libraryApi.changes, { query: {} })).versions).toEqual([]);
  expect([phone.routeNames(), phone.reportedErrors]).toEqual([[], []]);
});

test('an expired session locks nothing, and signing in again sends what waited', async () => {
  const [phone, second] = await phonesOfOneRider(server, 2);
  await apiClient(server.url, phone.state('net').token)(authApi.signOut);
  await phone.library.saveItem(sampleRoute('Meanwhile'));
  await phone.launch();
  expect(await phone.sync()).toBe(false);
  expect(phone.state('net')).toMatchObject({ expired: true });
  expect(phone.routeNames()).toEqual(['Meanwhile']);

  await phone.signIn(server, riderOn(phone).email);
  await phone.sync();
  await second.sync();
  expect([phone.state('net').expired, second.routeNames()]).toEqual([false, ['Meanwhile']]);
});

test('a token that a locked phone hid at start-up is read later', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const { token } = phone;
  Object.defineProperty(phone, 'token', { get: () => Promise.reject(new Error('Locked')) });
  await phone.launch();
  await phone.receive([]);
  expect(await phone.sync()).toBe(false);
  expect(phone.state('net')).toMatchObject({ expired: false });

  Object.defineProperty(phone, 'token', { value: token, writable: true });
  await phone.receive([]);
  expect(await phone.sync()).toBe(true);
});

test('an unreadable profile leads to sign-in, and costs no route', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const { id, email } = riderOn(phone);
  phone.goOffline();
  await phone.library.saveItem(sampleRoute('Safe'));
  phone.values.set(`riders/${id}/profile`, '{"form');
  await phone.launch();
  expect(phone.session).toBeUndefined();
  await phone.signIn(server, email);
  await phone.sync();
  expect(phone.routeNames()).toEqual(['Safe']);
});

test('a sign-in that is cut short never leaves an earlier rider with its token', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const profileKey = `riders/${riderOn(phone).id}/profile`;
  const profile = phone.values.get(profileKey)!;
  phone.values.set(profileKey, '{"form');
  await phone.launch();
  phone.values.set(profileKey, profile);
  const write = phone.values.set.bind(phone.values);
  phone.values.set = (key, value) => {
    if (key === 'signed-in-rider') throw new Error('Cut short');
    return write(key, value);
  };
  const guest = await server.signUp('Guest');
  await expect(phone.signIn(server, guest.user.email)).rejects.toThrow('Cut short');
  await phone.launch();
  expect(phone.session).toBeUndefined();
});

test('deleting the account clears the phone, even if the first answer is lost', async () => {
  const [phone, second] = await phonesOfOneRider(server, 2);
  const { id, email } = riderOn(phone);
  const { deleteAccount } = phone.app;
  await phone.library.saveItem(sampleTrip('Private'));
  await phone.sync();
  await second.sync();

  const mend = phone.spoilLink(() => 'answer lost');
  await expect(deleteAccount()).rejects.toThrow('Cannot reach the server');
  expect(phone.state('library').trips).toHaveLength(1);
  mend();
  await deleteAccount();
  expect([phone.session, traces(phone, id)]).toEqual([undefined, []]);

  await second.sync();
  expect(second.state('net').expired).toBe(true);
  await second.signIn(server, email);
  const { findEarlierAccount, eraseFromPhone } = second.session.account;
  await eraseFromPhone(await findEarlierAccount());
  await second.sync();
  expect([second.state('library').trips, traces(second, id)]).toEqual([[], []]);
});

test('the rides of an account that the server lost can be kept in the new one', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const { id, email } = riderOn(phone);
  await phone.library.saveItem(sampleTrip('Once only'));
  await phone.library.saveItem(sampleRoute('Ridge'));
  await phone.sync();
  await server.context.db.rows('DELETE FROM users WHERE id = $1', [id]);

  await phone.signIn(server, email);
  const { findEarlierAccount, adoptEarlierAccount } = phone.session.account;
  await adoptEarlierAccount(await findEarlierAccount());
  await phone.sync();
  expect(phone.state('library')).toMatchObject({
    routes: [{ name: 'Ridge', synced: true }],
    trips: [{ name: 'Once only', synced: true }],
  });
  expect(await findEarlierAccount()).toBeUndefined();
});

test('an ended session does not pass for a deleted account', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  await apiClient(server.url, phone.state('net').token)(authApi.signOut);
  await expect(phone.app.deleteAccount()).rejects.toThrow('Sign in');
  expect(phone.session).toBeDefined();
});

test('the export holds every route and trip, whatever their names, and the account', async () => {
  const [phone, second] = await phonesOfOneRider(server, 2);
  const trip = sampleTrip('From the other phone');
  await second.library.saveItem(trip);
  await second.sync();
  await phone.library.saveItems([sampleRoute('../Twin'), sampleRoute('../Twin')]);
  const { exportAllData } = phone.session.account;
  const shared = () => unzipSync(phone.signals.findLast(([name]) => name === 'shareFile')![2]);

  expect(await exportAllData()).toBe('everything');
  const files = shared();
  const texts = (pattern: RegExp) =>
    Object.keys(files).flatMap((path) => (pattern.test(path) ? strFromU8(files[path]) : []));
  expect(Object.keys(files)).toHaveLength(7);
  expect(texts(/^routes\/[^/]+gpx$/)).toEqual(Array(2).fill(expect.stringContaining('<rte>')));
  expect(texts(/^trips\/[^/]+gpx$/)).toEqual([expect.stringContaining('<trk>')]);
  expect(JSON.parse(texts(/^trips\/.*json$/)[0])).toEqual(trip);
  expect(JSON.parse(texts(/^account.json$/)[0])).toMatchObject({
    user: riderOn(phone),
    sessions: { length: 3 },
  });

  phone.goOffline();
  expect(await exportAllData()).toBe('phone only');
  expect(Object.keys(shared())).toEqual(Object.keys(files));

  const unsaved = async () => {
    await exportAllData();
    return Object.entries(shared()).flatMap(([path, bytes]) =>
      /^unsaved\/.*gpx$/.test(path) ? strFromU8(bytes) : [],
    );
  };
  await phone.session.recording.startRecording();
  const startedAt = clock.now();
  await phone.receive(trip.points.map((point, i) => ({ ...point, t: startedAt + i * 1000 })));
  for (const lat of [42.6, 42.61]) phone.session.planner.appendStop({ lat, lon: 1.51 });
  expect(await unsaved()).toEqual([
    expect.stringContaining('<trkpt'),
    expect.stringContaining('lat="42.61'),
  ]);
});
