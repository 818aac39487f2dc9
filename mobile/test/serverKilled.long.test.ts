import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { builtServer } from '../../backend/test/support/builtServer';
import { eventually } from '../../backend/test/support/live';
import { connectOnce } from '../../backend/src/config/migrate';
import { phonesOfOneRider } from './support/libraryPhone';

const server = builtServer();

test('a server killed in the middle of a sync loses nothing, and the upload resumes', async () => {
  const [phone, tablet] = await phonesOfOneRider(server, 2);
  await phone.library.saveItem(sampleRoute('Confirmed'));
  await phone.sync();
  phone.goOffline();
  const trip = sampleTrip('Long day', 3000);
  await phone.library.saveItem(trip);

  // The server dies inside the transaction that has the last piece and is about to list the trip.
  const blocker = await connectOnce(server.settings.DATABASE_URL);
  await blocker.query('BEGIN; LOCK library_items IN SHARE MODE');
  const interrupted = phone.sync();
  await eventually(async () => {
    const waiting = `SELECT FROM pg_locks WHERE relation = 'library_items'::regclass AND NOT granted`;
    expect((await blocker.query(waiting)).rowCount).toBe(1);
  });
  await server.stop('SIGKILL');
  await Promise.all([blocker.end(), interrupted]);
  expect(phone.state('library').unsyncedCount).toBe(1);

  await server.restart();
  const calls = jest.spyOn(phone.network, 'httpAdapter');
  await phone.sync();
  expect(phone.state('library').unsyncedCount).toBe(0);
  const offers = calls.mock.calls.filter(([{ method }]) => method === 'post');
  // One to ask which piece is missing, and one with that piece.
  expect(offers).toHaveLength(2);

  await tablet.sync();
  expect(tablet.routeNames()).toEqual(['Confirmed']);
  expect(await tablet.library.loadItem('trip', trip.id)).toEqual(trip);
  for (const each of [phone, tablet]) each.kill();
});
