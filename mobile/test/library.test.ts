import { groupsApi } from '@dustline/core/api/groups';
import { asImported } from '@dustline/core/route/ownHeights';
import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { northward } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { phoneServer, until } from './support/headlessPhone';
import { edited, phonesOfOneRider, type LibraryPhone } from './support/libraryPhone';

const server = phoneServer();

async function offlinePhone() {
  const [phone] = await phonesOfOneRider(server, 1);
  phone.goOffline();
  return phone;
}
const contentFiles = ({ disk }: LibraryPhone) =>
  [...disk.keys()].filter((path) => path.includes('/library/content/'));

test('start-up lists everything from small summaries, and opens no content', async () => {
  const phone = await offlinePhone();
  const route = sampleRoute('Long', 5000);
  route.waypoints[1].dashed = 'failed';
  await phone.library.saveItem(route);
  await phone.library.saveItem(sampleTrip('Day', 5000));

  const reads = jest.spyOn(phone.disk, 'get');
  await phone.launch({ connected: false });
  expect(reads.mock.calls.filter(([path]) => path.includes('/content/'))).toEqual([]);
  const listed = phone.state('library');
  expect(listed).toMatchObject({
    routes: [{ name: 'Long', hasElevation: true, hasFailedLeg: true, hasGuide: true }],
    trips: [{ name: 'Day', synced: false }],
    unsyncedCount: 2,
  });
  expect(JSON.stringify(listed).length).toBeLessThan(3000);

  await phone.session.account.syncAccount();
  expect(reads.mock.calls.filter(([path]) => path.includes('/content/'))).toEqual([]);
  expect(await phone.library.loadItem('route', route.id)).toEqual(route);
});

test('a save that is cut short keeps all of its routes or none, and spoils no later save', async () => {
  const phone = await offlinePhone();
  const first = sampleRoute('Before', 2);
  await phone.library.saveItem(first);
  const before = new Map(phone.disk);
  await phone.library.saveItems([edited(first, { name: 'Après' }), sampleRoute('New', 2)]);
  const after = new Map(phone.disk);
  const log = [...after.keys()].find((path) => path.endsWith('library/log'))!;
  const { bytes } = after.get(log)!;

  const start = before.get(log)!.bytes.length;
  const insideLetter = Buffer.from(bytes).indexOf('u00e8') + 2;
  for (const cut of [
    start,
    start + 1,
    insideLetter,
    ...[3, 2, 1, 0].map((n) => bytes.length - n),
  ]) {
    phone.kill();
    for (const [path, file] of [...before, ...after]) phone.disk.set(path, file);
    phone.disk.set(log, { bytes: bytes.slice(0, cut), modifiedAt: 0 });
    await phone.launch({ connected: false });
    await phone.library.saveItem(sampleRoute('Z', 2));
    await phone.launch({ connected: false });
    const expected = cut === bytes.length ? ['Après', 'New', 'Z'] : ['Before', 'Z'];
    expect(phone.routeNames()).toEqual(expected);
    expect((await phone.library.loadItem('route', first.id))?.name).toBe(expected[0]);
  }
});

test.each([
  ['an edit', 'Renamed'],
  ['a deletion', undefined],
])('after a kill just behind %s, the map shows what was saved', async (_, name) => {
  const phone = await offlinePhone();
  const route = sampleRoute('Ridge');
  await phone.library.saveItem(route);
  await phone.session.activeRoute.setActiveRoute(route);
  // The map then hears of no change, as if the app had died first.
  phone.session.activeRoute.store.setState({ id: undefined });
  await phone.session.routes.holdRoutes('map', []);
  if (name) await phone.library.saveItem(edited(route, { name }));
  else await phone.library.deleteItem(route.id);
  await phone.launch({ connected: false });
  expect(phone.session.activeRoute.getActiveRoute()?.name).toBe(name);
});

test('on a full disk a batch fails whole and leaves no file behind', async () => {
  const phone = await offlinePhone();
  await phone.library.saveItem(sampleRoute('Kept'));
  phone.freeBytes = 10_000;
  await expect(
    phone.library.saveItems([sampleRoute('Small'), sampleRoute('Large', 2000)]),
  ).rejects.toThrow('No space left');
  await phone.launch({ connected: false });
  expect(phone.routeNames()).toEqual(['Kept']);
  expect(contentFiles(phone)).toHaveLength(1);
});

test('a long log is folded away, along with content that a kill left unlisted', async () => {
  const phone = await offlinePhone();
  const route = sampleRoute('Ridge');
  for (let i = 0; i <= 120; i++) await phone.library.saveItem(edited(route, { name: `v${i}` }));
  phone.disk.set(`${contentFiles(phone)[0]}-stray`, { bytes: new Uint8Array(9), modifiedAt: 0 });
  await phone.launch({ connected: false });
  await phone.launch({ connected: false });
  expect((await phone.library.loadItem('route', route.id))?.name).toBe('v120');
  expect(contentFiles(phone)).toHaveLength(1);
  expect([...phone.disk.keys()].filter((path) => path.endsWith('library/log'))).toEqual([]);
});

test('an index that cannot be read for a while costs no unsynced edit', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const route = sampleRoute('Ridge');
  await phone.library.saveItem(route);
  await phone.sync();
  phone.goOffline();
  for (let i = 0; i <= 100; i++) await phone.library.saveItem(edited(route, { name: `v${i}` }));
  await phone.launch({ connected: false });

  const [path, index] = [...phone.disk].find(([name]) => name.includes('library/index'))!;
  phone.disk.set(path, { ...index, bytes: index.bytes.slice(0, 9) });
  await (await phone.launch()).sync();
  expect(phone.routeNames()).toEqual(['Ridge']);
  phone.disk.set(path, index);
  await phone.launch({ connected: false });
  expect((await phone.library.loadItem('route', route.id))?.name).toBe('v100');
});

describe('a route that was saved with its file’s heights', () => {
  const line = northward(
    ...Array.from({ length: 100 }, (_, i): [number, number] => [i * 30, i === 50 ? 47 : 1800 + i]),
  );
  const earlier = routeAlong(line, { guide: { cues: [], surfaces: [], cautions: [] } });
  const figures = { ascentM: 99, maxGradePct: expect.closeTo(3.3, 1) };

  test('gets true figures with no signal, and is matched again once there is some', async () => {
    const phone = await offlinePhone();
    await phone.library.saveItem(earlier);
    const listedOnce = async (heightsDue: string) => {
      await until([phone], () => {
        expect(phone.state('library').routes[0].heightsDue).toBe(heightsDue);
      });
      return phone.state('library').routes[0];
    };
    expect(await listedOnce('map')).toMatchObject({ ...figures, hasGuide: true });
    await phone.launch();
    expect(await listedOnce('nothing')).toMatchObject({ updatedAt: earlier.updatedAt });
    expect(asImported((await phone.library.loadItem('route', earlier.id))!).geometry).toEqual(line);
  });

  test('gets them too where it was shared', async () => {
    const [phone] = await phonesOfOneRider(server, 1);
    const { api } = phone.session.net;
    const { id } = await api(groupsApi.create, { body: { name: 'Sunday' } });
    const { routes } = await api(groupsApi.shareRoute, {
      params: { id },
      body: { route: earlier },
    });
    await phone.session.scopes.refreshScopes();
    const load = () => phone.session.sharedRoutes.loadSharedRoute(id, routes[0].id);
    const shared = await load();
    expect(shared.maxGradePct).toBeLessThan(20);
    expect(shared.ownHeights.matched).toBe(true);
    phone.goOffline();
    expect(await load()).toEqual(shared);
  });
});
