import { boundsAround } from '@dustline/core/geo/bounds';
import { stampTile } from '@dustline/core/map/tileStamp';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { eventually } from '../../backend/test/support/live';
import { at } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { lacksCloseUp } from '../src/services/offline/packList.service';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { OfflinePhone, rebuildRegion } from './support/offlinePhone';

const server = phoneServer();
const climb = routeAlong(practiceLine('climb'));
const valley = routeAlong(practiceLine('vallpols', 'toClimb', 'toTunnel'));

let phone: OfflinePhone;
beforeEach(async () => void (phone = await OfflinePhone.ofNewRider(server)));
afterEach(() => {
  phone.kill();
  jest.restoreAllMocks();
  expect(phone.reportedErrors).toEqual([]);
});

/** Leaves tiles as the map would, each seen later than the one before. Gives their paths. */
function view(count: number, size = 1000): string[] {
  const { version } = server.context.region.info;
  const jpeg = new Uint8Array(size - version.length - 12);
  jpeg.set([0xff, 0xd9], jpeg.length - 2);
  const bytes = stampTile(jpeg, version);
  return Array.from({ length: count }, (_, i) => {
    const path = `tiles/street/12/${i % 9}/${i}`;
    phone.disk.set(path, { bytes, modifiedAt: clock.now() - HOUR_MS + i });
    return path;
  });
}

test('eviction holds the cap, takes the least recently used, and spares anyone’s packs', async () => {
  await phone.download(climb);
  const packed = phone.tilePaths();
  for (const path of packed) phone.disk.get(path)!.modifiedAt = 0;
  await phone.changeRider(server);
  expect(phone.packs()).toEqual([]);

  const viewed = view(700, 1e6);
  phone.disk.get(viewed[0])!.modifiedAt = clock.now();
  await phone.tick(HOUR_MS);
  const kept = [...packed, viewed[0], ...viewed.slice(-449)].sort();
  await eventually(() => expect(phone.tilePaths()).toEqual(kept));
  expect((await phone.cache().usage()).viewed).toBeCloseTo(450e6, -6);
});

test('viewed tiles give way when the disk is nearly full', async () => {
  const viewed = view(100, 1e6);
  phone.freeBytes = 60.5e6;
  await phone.sweep();
  expect(phone.tilePaths()).toEqual(viewed.slice(40).sort());
});

test('error pages and torn files are purged', async () => {
  const [page, torn, empty, sound] = view(4);
  phone.disk.get(page)!.bytes = new TextEncoder().encode('<h1>Hotel Wi-Fi</h1>');
  phone.disk.get(torn)!.bytes = phone.disk.get(sound)!.bytes.slice(0, 500);
  phone.disk.get(empty)!.bytes = new Uint8Array();
  await phone.sweep();
  expect(phone.tilePaths()).toEqual([sound]);
});

test('Storage does not wait for a sweep that is reading tiles', async () => {
  view(3);
  const { tileFiles } = phone.session;
  const { inspect } = tileFiles;
  let viewed;
  jest.spyOn(tileFiles, 'inspect').mockImplementationOnce(async (key) => {
    ({ viewed } = await phone.cache().usage());
    return inspect(key);
  });
  await phone.sweep();
  expect(viewed).toBeCloseTo(3000, -2);
});

test('after a rebuild, tiles stay until they are renewed: the latest, then any seen', async () => {
  const viewed = view(305);
  const renewed = () => viewed.filter((path) => phone.versionAt(path) === 'rebuilt');
  await phone.sweep();
  const { tiles } = server.context.region;
  const sea = await tiles.image({ layer: 'street', z: 12, x: 0, y: 0 });
  rebuildRegion(server, 'rebuilt', async () => sea);
  await phone.session.map.refreshRegion();
  await phone.sweep();
  expect(renewed()).toEqual(viewed.slice(5));

  const see = (path: string) => (phone.disk.get(path)!.modifiedAt = clock.now());
  phone.goOffline();
  see(viewed[4]);
  await phone.sweep();
  expect(phone.tilePaths()).toHaveLength(305);
  phone.network.setConnected(true);
  see(viewed[4]);
  await phone.sweep();
  expect(renewed()).toEqual(viewed.slice(4));
});

test('clearing spares packs, and deleting a pack spares the tiles that another shares', async () => {
  await phone.download(climb);
  const climbTiles = phone.tilePaths();
  const fetched = phone.watchTiles();
  await phone.download(valley);
  view(5);
  await phone.cache().clearViewedTiles();
  expect(phone.tilePaths()).toHaveLength(climbTiles.length + fetched.length);
  await phone.session.packs.removePack(phone.packs()[0]);
  expect(phone.tilePaths()).toEqual(climbTiles);
});

test('deleting an account removes its packs and the viewed tiles, and no other pack', async () => {
  const first = phone.rider;
  await phone.download(climb);
  const climbTiles = phone.tilePaths();
  await phone.changeRider(server);
  await phone.download(valley);
  view(5);
  await phone.app.deleteAccount();
  expect(phone.tilePaths()).toEqual(climbTiles);
  await phone.changeRider(server, first);
  await phone.sweep();
  expect(phone.packs()).toMatchObject([{ subject: { id: climb.id }, complete: true }]);
});

test('the map is coarse only where every pack lacks close-up detail', () => {
  const area = (reachM: number, closeUp: boolean) => ({
    complete: true,
    shape: { box: boundsAround(at(0, 0), reachM), closeUp },
  });
  const packs = [area(1000, true), area(10_000, false)];
  const coarse = [0, 8000, 20_000].map((awayM) => lacksCloseUp(packs, at(awayM, 0)));
  expect(coarse).toEqual([false, true, false]);
});

const fetches = () => phone.state('tileSignal').fetches;

const setOff = () =>
  phone.receive(
    [4, 3, 2, 1, 0].map((ageS) => ({
      t: clock.now() - ageS * 1000,
      ...at(0, -15 * ageS),
      accuracyM: 5,
    })),
  );

test('in mid-ride the cap is held, and tiles are listed only when it is near', async () => {
  view(400, 1e6);
  await phone.sweep();
  const listed = jest.spyOn(phone.session.tileFiles, 'list');
  await setOff();
  async function rideOn(viewedMb: number, takenMb: number) {
    view(viewedMb, 1e6);
    phone.freeBytes -= takenMb * 1e6;
    await phone.tick(MINUTE_MS / 2);
    await phone.cache().withTilesAtRest(() => {});
    return [phone.tilePaths().length, listed.mock.calls.length];
  }
  expect(await rideOn(460, 60)).toEqual([460, 0]);
  // Another app frees some of the disk.
  expect(await rideOn(460, -2000)).toEqual([460, 0]);
  expect(await rideOn(480, 20)).toEqual([450, 1]);
  expect(await rideOn(10, 10)).toEqual([460, 1]);
});

test('in mid-ride nothing else is swept, and a pack’s map does not depend on the signal', async () => {
  await phone.sweep();
  const listed = jest.spyOn(phone.session.tileFiles, 'list');
  phone.session.map.focusHomeMap({ centre: at(0, 0) });
  advanceClock(HOUR_MS);
  await setOff();
  await phone.tick(4 * MINUTE_MS);
  expect([fetches(), listed.mock.calls.length]).toEqual(['outside-packs', 0]);
  await phone.tick(2 * MINUTE_MS);
  await until([phone], () =>
    expect([fetches(), listed.mock.calls.length]).toEqual(['everywhere', 1]),
  );
});

test('one lost call leaves the map as it is, while a slow link or none turns it to stored tiles', async () => {
  const changes: string[] = [];
  phone.session.tileSignal.store.subscribe((state) => changes.push(state.fetches));
  const mend = phone.spoilLink(({ url }) => (url.includes('health') ? 'none' : 'request lost'));
  await expect(phone.session.map.refreshRegion()).rejects.toThrow('Cannot reach');
  mend();
  await eventually(() => expect(phone.session.net.isOnline()).toBe(true));
  await phone.tick();
  expect(changes).toEqual([]);

  phone.spoilLink(({ url }) => {
    if (url.includes('health')) advanceClock(3000);
    return 'none';
  });
  phone.session.tileSignal.watchSignal();
  await phone.tick(15_000);
  await until([phone], () => expect(fetches()).toBe('outside-packs'));
  phone.network.setConnected(false);
  await eventually(() => expect(changes).toEqual(['outside-packs', 'nowhere']));
});
