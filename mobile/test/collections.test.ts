import { proposeDayEnds } from '@dustline/core/collection/days';
import { emptiedBy, membersOf } from '@dustline/core/collection/listing';
import { byCollection } from '@dustline/core/collection/shared';
import { cutPlace } from '@dustline/core/collection/trail';
import { toLatLon } from '@dustline/core/geo/point';
import { EMPTY_GUIDE } from '@dustline/core/route/guide';
import { correctHeights } from '@dustline/core/route/heights';
import { asImported } from '@dustline/core/route/ownHeights';
import { rideFixes } from '@dustline/dev/phone/rideFixes';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { groupOf, signUpAll } from '../../backend/test/support/live';
import { at, northward } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);
const valley = practiceLine('vallpols', 'toClimb', 'toTunnel', 'tunnel', 'fromTunnel');
const washout = { ...at(0, 500), name: 'DANGER washout' };

async function twoPhones() {
  const rider = await server.signUp('Marta');
  return phonesOf(rider, rider);
}
const onePhone = async () => (await phonesOf(await server.signUp('Marta')))[0];

/** Section `n` runs 30 km north from where the one before it ended. */
const section = (n, year, extraM = 0) =>
  correctHeights(
    routeAlong(northward([(n - 1) * 30_000], [n * 30_000 + extraM]), {
      name: `E-${n}_${year}0512`,
    }),
  );
const save = (phone, routes, earlierId?) =>
  phone.session.collections.saveImport(
    {
      name: earlierId ? 'E (1)' : 'E',
      landmarks: [washout],
      trackNames: routes.map(({ name }) => name),
    },
    routes.map((route, index) => ({ index, route })),
    earlierId,
  );
function namesIn(phone, id) {
  const { collections, routes } = phone.state('library');
  const collection = collections.find((one) => one.id === id);
  return membersOf<any>(collection, routes).map(({ name }) => name);
}
const landmarksOn = async ({ session }, id) =>
  session.landmarks.landmarksOf(await session.routes.loadRoute(id));
async function rideToEnd(phone) {
  for (const fix of rideFixes(phone.session.guidance.followedRoute().geometry, { speedKmh: 90 })) {
    advanceClock(1000);
    await phone.receive([{ ...fix, t: clock.now() }]);
  }
}

test('a file’s places are stored once, reach another phone, and follow a route that leaves', async () => {
  const [phone, tablet] = await twoPhones();
  const { collectionId, routeIds } = await save(
    phone,
    [1, 2, 3].map((n) => section(n, 2025)),
  );
  expect((await phone.library.loadItem('route', routeIds[0]))!.landmarks).toEqual([]);
  await phone.sync();
  await tablet.sync();
  await tablet.launch({ connected: false });
  expect(await landmarksOn(tablet, routeIds[0])).toEqual([washout]);
  expect(await landmarksOn(tablet, routeIds[1])).toEqual([]);

  const own = await phone.library.saveCopy(routeAlong(valley, { name: 'Own' }));
  await phone.session.collections.moveRoutes([own.id], collectionId);
  await tablet.session.collections.moveRoutes([routeIds[0]], undefined);
  await until([phone, tablet], async () => {
    await Promise.all([phone.sync(), tablet.sync()]);
    for (const one of [phone, tablet])
      expect(namesIn(one, collectionId)).toEqual(['E-2_20250512', 'E-3_20250512', 'Own']);
  });
  expect(phone.state('library').collections).toHaveLength(1);
  await tablet.session.collections.deleteCollection(collectionId, 'delete');
  expect(tablet.routeNames()).toEqual(['E-1_20250512']);
  expect(await landmarksOn(tablet, routeIds[0])).toEqual([washout]);
});

test('a deleted collection is put back whole, also on a phone that had heard of the deletion', async () => {
  const [phone, tablet] = await twoPhones();
  const { collectionId, routeIds } = await save(
    phone,
    [2, 1].map((n) => section(n, 2025)),
  );
  const syncBoth = () => phone.sync().then(() => tablet.sync());
  await syncBoth();
  const restore = await phone.session.collections.deleteCollection(collectionId, 'delete');
  await until([phone, tablet], async () => {
    await syncBoth();
    expect(tablet.state('library')).toMatchObject({ routes: [], collections: [] });
  });
  await restore();
  await until([phone, tablet], async () => {
    await syncBoth();
    for (const one of [phone, tablet]) {
      expect(namesIn(one, collectionId)).toEqual(['E-2_20250512', 'E-1_20250512']);
      expect(one.routeNames()).toHaveLength(2);
      expect(await landmarksOn(one, routeIds[1])).toEqual([washout]);
    }
  });
});

test('a collection goes with the last of its routes, and Undo brings all back', async () => {
  const phone = await onePhone();
  const { collections, library } = phone.session;
  const { collectionId, routeIds } = await save(
    phone,
    [1, 2, 3].map((n) => section(n, 2025)),
  );
  const emptyId = await collections.createCollection('Ideas', []);
  const emptiedIds = (ids) => emptiedBy<any>(ids, phone.state('library')).map(({ id }) => id);
  await library.deleteItem(routeIds[2]);
  const rest = routeIds.slice(0, 2);
  expect([emptiedIds(rest.slice(1)), emptiedIds(rest)]).toEqual([[], [collectionId]]);

  const restore = await library.deleteRestorably(...rest, collectionId);
  expect(phone.state('library')).toMatchObject({ routes: [], collections: [{ id: emptyId }] });
  await restore();
  expect(namesIn(phone, collectionId)).toEqual(['E-1_20250512', 'E-2_20250512']);
  expect(await landmarksOn(phone, routeIds[0])).toEqual([washout]);
});

test('the section that is being ridden gets its turns before the others', async () => {
  const phone = await onePhone();
  const { routes, guidance, library } = phone.session;
  phone.network.setConnected(false);
  const sections = [1, 2, 3].map((n) => section(n, 2025));
  const [, riddenId] = (await save(phone, sections)).routeIds;
  await guidance.startNavigation((await routes.loadRoute(riddenId))!);
  const matched: string[] = [];
  library.onChanged(({ id }) => matched.push(id));
  phone.network.setConnected(true);
  await until([phone], () => expect(matched).toHaveLength(3));
  expect(matched[0]).toBe(riddenId);
});

test('a newer edition updates the collection, and keeps all that the rider did', async () => {
  const phone = await onePhone();
  const { library, collections } = phone.session;
  const first = await save(
    phone,
    [1, 2, 3, 4, 5, 6].map((n) => section(n, 2025)),
  );
  const [, renamed, redrawn, deleted, , recoloured] = first.routeIds;
  await until([phone], () =>
    expect(phone.state('library').routes.every(({ hasGuide }) => hasGuide)).toBe(true),
  );
  const { geometry, waypoints } = section(3, 2025, -900);
  await library.editItem('route', renamed, () => ({ name: 'Coast' }));
  await library.editItem('route', redrawn, () => ({ geometry, waypoints }));
  await library.editItem('route', recoloured, () => ({ color: '#FF9900' }));
  await library.deleteItem(deleted);

  const next = [1, 2, 3, 4, 7].map((n) => section(n, 2026, 500));
  const earlier = collections.findEarlierEdition({
    name: 'E',
    trackNames: next.map(({ name }) => name),
  });
  expect(await save(phone, next, earlier!.collection.id)).toMatchObject({
    besideCount: 1,
    removedCount: 1,
  });
  expect(namesIn(phone, first.collectionId)).toEqual([
    'E-1_20260512',
    'Coast',
    'E-3_20250512',
    'E-3_20260512',
    'E-6_20250512',
    'E-7_20260512',
  ]);
  expect((await library.loadItem('route', renamed))!.distanceM).toBeCloseTo(30_500);
  expect(await save(phone, next, first.collectionId)).toMatchObject({
    routeIds: [],
    removedCount: 0,
  });
  expect(phone.routeNames()).toHaveLength(6);
  expect(phone.state('library').collections).toMatchObject([{ name: 'E' }]);
});

test('an import that fails is taken back, and one that stops early can be completed', async () => {
  const phone = await onePhone();
  const routes = [1, 2, 3].map((n) => section(n, 2025));
  const file = { name: 'E', landmarks: [], trackNames: routes.map(({ name }) => name) };
  function* failing() {
    yield { index: 0, route: routes[0] };
    throw new Error('Cancelled');
  }
  const { saveImport } = phone.session.collections;
  await expect(saveImport(file, failing())).rejects.toThrow('Cancelled');
  expect(phone.state('library')).toMatchObject({ routes: [], collections: [] });

  const { collectionId } = await saveImport(file, [{ index: 1, route: routes[1] }]);
  await save(phone, routes, collectionId);
  expect(namesIn(phone, collectionId)).toEqual(file.trackNames);

  const { findEarlierEdition } = phone.session.collections;
  await phone.library.deleteItem(...findEarlierEdition(file)!.collection.routeIds);
  expect(findEarlierEdition(file)).toBeUndefined();
});

test('a group gets a collection in order with its places, and a member can save it', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const [anas, bens] = await phonesOf(ana, ben);
  const { collectionId, routeIds } = await save(
    anas,
    [1, 2].map((n) => section(n, 2025)),
  );
  await anas.session.collections.reorderRoutes(collectionId, [...routeIds].reverse());
  await anas.session.sharedCollections.shareCollection(group.id, collectionId);
  const shared = () => bens.state('scopes').scopes[group.id].routes;
  await until([bens], () => expect(shared()).toHaveLength(2));
  const saved = await bens.session.sharedCollections.saveCollection(
    group.id,
    byCollection(shared())[0],
  );
  expect(namesIn(bens, saved.collectionId)).toEqual(['E-2_20250512', 'E-1_20250512']);

  const progress: number[] = [];
  await bens.session.collections.exportCollection(saved.collectionId!, (at) => progress.push(at));
  expect(progress).toEqual([0, 0.5, 1]);
  const gpx = bens.signals.find(([name]) => name === 'shareFile')![2] as string;
  expect(gpx.match(/(?<=<name>)[^<]+/g)).toEqual([
    'E',
    washout.name,
    'E-2_20250512',
    'E-1_20250512',
  ]);
});

test('days keep the line, and the next is offered at the end of one, also after a night', async () => {
  const phone = await onePhone();
  const camp = { ...toLatLon(practiceLine('tunnel')[0]), name: 'El Pla', symbol: 'Campground' };
  const route = await phone.library.saveCopy(routeAlong(valley, { landmarks: [camp] }));
  const { days } = phone.session;
  const source = await days.loadSource([route]);
  const abandoned = await days.findFuel([route], [], AbortSignal.abort());
  expect(abandoned).toMatchObject({ pois: [], unknown: [{ fromM: 0, toM: abandoned.lengthM }] });
  const { overnights } = await days.findOvernights(source);
  const names = overnights.map(({ place }) => place.name);
  expect(names).toEqual(expect.arrayContaining(['El Pla', 'Vallpols']));
  expect(proposeDayEnds(source.trail, { distanceM: route.distanceM / 2 }, overnights)).toHaveLength(
    1,
  );
  const night = overnights[names.indexOf('El Pla')];
  const id = await days.saveDays(source, 'Valley', [
    { ...night, atM: cutPlace(source.trail, night.atM) },
  ]);
  expect(phone.routeNames()).toEqual(['Day 1 to El Pla', 'Day 2', 'Test route']);
  const { routeIds } = (await phone.library.loadItem('collection', id))!;
  const [one, two] = await Promise.all(routeIds.map(phone.session.routes.loadRoute));
  expect([...asImported(one!).geometry, ...asImported(two!).geometry.slice(1)]).toEqual(valley);

  await phone.session.guidance.startNavigation(one!);
  expect(phone.session.onward.nextOnOffer()).toBeUndefined();
  await rideToEnd(phone);
  await until([phone], () =>
    expect(phone.signalled('speak').slice(-2)).toEqual(['You have arrived', 'Next is Day 2']),
  );
  await phone.session.guidance.endNavigation();
  await phone.launch({ connected: false });
  await phone.session.onward.rideNext(phone.session.onward.nextOnOffer()!);
  expect(phone.state('guidance').routeId).toBe(two!.id);
  await rideToEnd(phone);
  expect(phone.session.onward.nextOnOffer()).toBeUndefined();

  const stored = await phone.library.loadItem('route', two!.id);
  await phone.session.onward.rideInReverse(stored!);
  await phone.launch({ connected: false });
  expect(phone.session.guidance.followedRoute()).toMatchObject({
    geometry: [...stored!.geometry].reverse(),
    landmarks: [camp],
  });
  phone.network.setConnected(true);
  await until([phone], () => {
    const { guide } = phone.session.guidance.followedRoute()!;
    expect(guide && !guide.partial).toBe(true);
  });
  await rideToEnd(phone);
  expect(phone.session.onward.nextOnOffer()).toMatchObject({ id: one!.id, reversed: true });
  expect(phone.routeNames()).toHaveLength(3);
  expect((await phone.library.loadItem('route', two!.id))!.updatedAt).toBe(stored!.updatedAt);
});

test('a Smart leg closes the gap of a join, or a dashed one that can be retried', async () => {
  const phone = await onePhone();
  const { days, library } = phone.session;
  const parts = [
    await library.saveCopy(routeAlong(practiceLine('toTunnel'))),
    {
      ...(await library.saveCopy(routeAlong(practiceLine('fromTunnel').reverse()))),
      reversed: true,
    },
  ];
  const join = async () =>
    (await library.loadItem('route', await days.savePart(await days.loadSource(parts), 'Both')))!;
  const joined = await join();
  const whole = routeAlong(practiceLine('toTunnel', 'tunnel', 'fromTunnel'));
  expect(joined.distanceM).toBeCloseTo(whole.distanceM, -1);
  expect(
    joined.waypoints.filter(({ legMode, dashed }) => legMode === 'smart' && !dashed),
  ).toHaveLength(1);
  await phone.sync();
  expect(phone.state('library').routes.filter(({ refusal }) => refusal)).toEqual([]);
  phone.goOffline();
  expect((await join()).waypoints[2]).toMatchObject({ legMode: 'smart', dashed: 'failed' });
});

test('a route that met a fault of the server’s has its cues half a minute later', async () => {
  const phone = await onePhone();
  const sound = phone.network.httpAdapter;
  let faults = 0;
  phone.network.httpAdapter = async (request): Promise<any> =>
    request.url!.endsWith('/route/match') && faults++ === 0
      ? { status: 500, data: { success: false, code: 'internal', error: 'It broke.' } }
      : sound(request);
  await phone.library.saveCopy(correctHeights(routeAlong(valley)));
  await until([phone], () => expect(faults).toBe(1));
  await phone.tick(30_000);
  await until([phone], () => expect(phone.state('library').routes[0].hasGuide).toBe(true));
});

test('a route that was matched beyond a smaller region is matched again, once', async () => {
  const phone = await onePhone();
  let matches = 0;
  phone.httpFault = ({ url }) => ((matches += Number(url.endsWith('/route/match'))), 'none');
  const matchedOutside = (line, name) => {
    const route = routeAlong(line, { name });
    const surfaces = [
      { fromM: 0, toM: route.distanceM, surface: 'off-map' as const, durationS: 9 },
    ];
    const guide = { ...EMPTY_GUIDE, surfaces, mapVersion: 'smaller' };
    return correctHeights(route, { guide, heights: line.map(() => null), between: [] });
  };
  const beyond = [...valley, [valley[0][0] + 1, valley[0][1]]];
  const { id } = await phone.library.saveCopy(matchedOutside(beyond, 'Partly inside'));
  await phone.library.saveCopy(
    matchedOutside(
      [
        [10, 10],
        [10.1, 10],
      ],
      'Still outside',
    ),
  );
  await until([phone], async () =>
    expect((await phone.library.loadItem('route', id))!.guide!.surfaces[0].surface).toBe('paved'),
  );
  matches = 0;
  for (let hour = 0; hour < 3; hour++) await phone.tick(3_600_000);
  await phone.sync();
  expect(matches).toBe(0);
  expect(phone.state('library').routes.find((route) => route.id !== id).offMap.mapVersion).toBe(
    'smaller',
  );
});
