import { digestFields } from '@dustline/core/library/merge';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS } from '@dustline/core/time';
import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { testServer } from '../../backend/test/support/server';
import { edited, phonesOfOneRider, redrawn, type LibraryPhone } from './support/libraryPhone';

const server = testServer();

async function settle(...phones: LibraryPhone[]) {
  for (const phone of [...phones, phones[0]]) {
    phone.network.setConnected(true);
    expect(await phone.library.syncLibrary()).toBe(true);
  }
}

let pair: LibraryPhone[] | undefined;

/** Launching a phone is slow, so the tests share two, emptied each time. */
async function twoPhones() {
  pair ??= await phonesOfOneRider(server, 2);
  for (const { id } of pair[0].state('Library').routes) await pair[0].library.deleteRoute(id);
  await settle(...pair);
  return pair;
}

async function twoOfflineWithRidge() {
  const [a, b] = await twoPhones();
  const ridge = sampleRoute('Ridge');
  await a.library.saveRoute(ridge);
  await settle(a, b);
  a.goOffline();
  b.goOffline();
  const expectOnBoth = (names: string[]) =>
    expect([a.routeNames(), b.routeNames()]).toEqual([names, names]);
  return { a, b, ridge, expectOnBoth };
}

test('a second phone gets everything, and afterwards only the changes', async () => {
  const [a, b] = await twoPhones();
  const routes = Array.from({ length: 105 }, (_, i) => sampleRoute(`Čez 🏔 ${i}`));
  await a.library.saveRoutes(routes);
  await settle(a, b);
  expect(b.state('Library')).toEqual(a.state('Library'));
  expect(await b.library.loadRoute(routes[104].id)).toEqual(routes[104]);

  await a.library.saveRoute(edited(routes[0], { name: 'Renamed' }));
  await a.sync();
  const calls = jest.spyOn(b.network, 'httpAdapter');
  await b.library.syncLibrary();
  expect(calls).toHaveBeenCalledTimes(2);
  expect(b.routeNames()).toContain('Renamed');
});

test('a save whose answer was lost is not doubled, even once another phone built on it', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  const mend = a.spoilLink(({ method }) => (method === 'post' ? 'answer lost' : 'none'));
  await a.library.saveRoute(edited(ridge, { name: 'Second' }));
  await a.library.syncLibrary();
  a.network.setConnected(true);
  expect(await a.library.syncLibrary()).toBe(false);
  await b.sync();
  expect([b.routeNames(), a.state('Library').unsyncedCount]).toEqual([['Second'], 1]);
  await b.library.saveRoute(edited(ridge, { name: 'Third' }));
  mend();
  await settle(b, a);
  expectOnBoth(['Third']);
});

test('two different lines are both kept, under a name that still fits', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  await a.library.saveRoute(redrawn(ridge, 'North'));
  await b.library.saveRoute(redrawn(ridge, `S${'🏍'.repeat(29)}`));
  await settle(a, b);
  expectOnBoth(['North', `S${'🏍'.repeat(21)}… (other version)`]);
});

test('an edit that arrives while the planner is open is merged, or kept if both drew', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  const opened = (route: Route) => ({ updatedAt: route.updatedAt, fields: digestFields(route) });
  await a.library.saveRoute(edited(ridge, { name: 'Crest' }));
  await settle(a, b);
  const longer = redrawn(ridge);
  await b.library.saveRoute(longer, opened(ridge));
  await settle(b, a);
  expectOnBoth(['Crest']);
  const crest = (await a.library.loadRoute(ridge.id))!;
  expect(crest.geometry).toEqual(longer.geometry);

  await a.library.saveRoute(redrawn(crest, 'North'));
  await settle(a, b);
  await b.library.saveRoute(redrawn(crest, 'South'), opened(crest));
  await settle(b, a);
  expectOnBoth(['North (other version)', 'South']);
});

describe.each(['first', 'last'])('when it reaches the server %s', (order) => {
  const inOrder = (it: LibraryPhone, other: LibraryPhone) =>
    order === 'first' ? settle(it, other) : settle(other, it);

  test('a trip renamed on both phones stays one trip, with the later name', async () => {
    const [a, b] = await twoPhones();
    const trip = sampleTrip('Sunday');
    await a.library.saveTrip(trip);
    await settle(a, b);
    a.goOffline();
    b.goOffline();
    await a.library.saveTrip(edited(trip, { name: 'Earlier' }));
    await b.library.saveTrip(edited(trip, { name: 'Later' }));
    await inOrder(a, b);
    for (const phone of [a, b]) {
      expect(phone.state('Library').trips).toMatchObject([{ name: 'Later', synced: true }]);
    }
    await a.library.deleteTrip(trip.id);
  });

  test('a new line stays beside a new name and colour', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    const { geometry, distanceM, ...longer } = redrawn(ridge);
    await a.library.saveRoute({ ...longer, geometry, distanceM });
    await b.library.saveRoute(edited(ridge, { name: 'Crest' }));
    await b.library.saveRoute(edited(ridge, { name: 'Crest', color: '#F472B6' }));
    await inOrder(a, b);
    expectOnBoth(['Crest']);
    expect(await b.library.loadRoute(ridge.id)).toMatchObject({
      geometry,
      distanceM,
      color: '#F472B6',
    });
  });

  test('a deletion stands, and an edit made without knowing of it is kept apart', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    await a.library.deleteRoute(ridge.id);
    await b.library.saveRoute(edited(ridge, { name: 'Reworked' }));
    await inOrder(a, b);
    expectOnBoth(['Reworked (recovered)']);
    expect(await b.library.loadRoute(ridge.id)).toBeUndefined();
  });

  test.each([
    ['another', ['Ridge']],
    ['an edit', ['Edited']],
    ['a deletion', []],
  ])('an enrichment makes no copy beside %s', async (rival, names) => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    await a.library.saveRoute({ ...ridge, ascentM: 1 });
    if (rival === 'another') await b.library.saveEnrichedRoute({ ...ridge, ascentM: 2 });
    if (rival === 'an edit') await b.library.saveRoute(edited(ridge, { name: 'Edited' }));
    if (rival === 'a deletion') await b.library.deleteRoute(ridge.id);
    await inOrder(a, b);
    expect(await a.library.loadRoute(ridge.id)).toEqual(await b.library.loadRoute(ridge.id));
    await a.library.saveEnrichedRoute({ ...ridge, ascentM: 3 });
    await settle(a, b);
    expectOnBoth(names);
  });
});

test('Undo brings back a route whose deletion has synced, and the map follows each step', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  await b.app('map.service').setActiveRoute(ridge);
  const renamed = edited(ridge, { name: 'Renamed' });
  await a.library.saveRoute(renamed);
  await settle(a, b);
  expect(b.state('Map').activeRoute).toEqual(renamed);

  await a.library.deleteRoute(ridge.id);
  await settle(a, b);
  expectOnBoth([]);
  expect(b.state('Map').activeRoute).toBeUndefined();

  await a.library.saveRoute(renamed);
  await settle(a, b);
  expectOnBoth(['Renamed']);
});

describe('after the server is restored from a backup', () => {
  /** Returns what restores it. */
  async function backUp() {
    const eachTable = async (...statements: string[]) => {
      for (const table of ['library_items', 'library_pieces'])
        for (const sql of statements) await server.context.db.rows(sql.replaceAll('%', table));
    };
    await eachTable('CREATE TABLE old_% AS TABLE %');
    return () => eachTable('DELETE FROM %', 'INSERT INTO % TABLE old_%', 'DROP TABLE old_%');
  }

  test('it gets back each save, edit and deletion that it lost', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    const doomed = sampleRoute('Doomed');
    await a.library.saveRoute(doomed);
    await settle(a, b);
    b.goOffline();
    const restore = await backUp();
    await a.library.saveRoutes([edited(ridge, { name: 'Renamed' }), sampleRoute('New')]);
    await a.library.deleteRoute(doomed.id);
    await settle(a);
    await restore();
    await a.library.saveRoute(sampleRoute('Later'));
    await settle(a, b);
    expectOnBoth(['Later', 'New', 'Renamed']);
  });

  test('a lost edit is kept beside a later one, though the server’s clock went back', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    const restore = await backUp();
    server.advanceClock(HOUR_MS);
    await a.library.saveRoute(redrawn(ridge, 'Lost'));
    await settle(a);
    await restore();
    server.advanceClock(-HOUR_MS);
    await b.library.saveRoute(redrawn(ridge, 'Later'));
    await settle(b, a);
    expectOnBoth(['Later', 'Lost (other version)']);
  });
});

test('a refused item says why, and holds up nothing else', async () => {
  const [a, b] = await twoPhones();
  const broken = { ...sampleRoute('Broken'), distanceM: -1 };
  await a.library.saveRoutes([broken, sampleRoute('Sound')]);
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Sound']);
  expect(a.state('Library').routes).toMatchObject([
    { name: 'Broken', synced: false, refusal: 'The server cannot read this route.' },
    { name: 'Sound', synced: true },
  ]);
  await a.library.saveRoute(edited(broken, { distanceM: 1 }));
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Broken', 'Sound']);
});

test('an item that meets a fault of the server holds up no other, and goes again by itself', async () => {
  const [a, b] = await twoPhones();
  const unlucky = sampleRoute('Unlucky');
  const alter = (change: string) => server.context.db.rows(`ALTER TABLE library_items ${change}`);
  const logged = jest.spyOn(server.context.logger, 'error').mockReturnThis();
  await alter(`ADD CONSTRAINT fault CHECK (id <> '${unlucky.id}')`);
  await a.library.saveRoutes([unlucky, sampleRoute('Sound')]);
  expect(await a.library.syncLibrary()).toBe(false);
  await b.sync();
  expect(b.routeNames()).toEqual(['Sound']);
  await alter('DROP CONSTRAINT fault');
  logged.mockRestore();
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Sound', 'Unlucky']);
});

test('a 12-hour trip and a 50,000-point route cross a link that drops every fifth call', async () => {
  const [a, b] = await twoPhones();
  const trip = sampleTrip('Long day', 12 * 3600);
  const route = sampleRoute('Long way', 50_000);
  const sentBytes: number[] = [];
  for (const phone of [a, b]) {
    phone.spoilLink(({ data }) => {
      const count = sentBytes.push(data?.byteLength ?? 0);
      return count % 5 ? 'none' : count % 10 ? 'answer lost' : 'request lost';
    });
  }
  await a.library.saveTrip(trip);
  await a.library.saveRoute(route);
  for (const phone of [a, b]) while (!(await phone.library.syncLibrary()));

  const arrived = [await b.library.loadTrip(trip.id), await b.library.loadRoute(route.id)];
  const whole = JSON.stringify([trip, route]);
  expect(JSON.stringify(arrived) === whole).toBe(true);
  expect(Math.max(...sentBytes)).toBeLessThan(50_000);
  expect(sentBytes.reduce((sum, bytes) => sum + bytes)).toBeLessThan(whole.length / 2);
}, 120_000);
