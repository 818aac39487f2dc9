import { digestFields } from '@dustline/core/library/merge';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS } from '@dustline/core/time';
import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { phoneServer } from './support/headlessPhone';
import { edited, phonesOfOneRider, redrawn, type LibraryPhone } from './support/libraryPhone';

const server = phoneServer();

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
  for (const { id } of pair[0].state('library').routes) await pair[0].library.deleteItem(id);
  await settle(...pair);
  return pair;
}

async function twoOfflineWithRidge() {
  const [a, b] = await twoPhones();
  const ridge = sampleRoute('Ridge');
  await a.library.saveItem(ridge);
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
  await a.library.saveItems(routes);
  await settle(a, b);
  expect(b.state('library')).toEqual(a.state('library'));
  expect(await b.library.loadItem('route', routes[104].id)).toEqual(routes[104]);

  await a.library.saveItem(edited(routes[0], { name: 'Renamed' }));
  await a.sync();
  const calls = jest.spyOn(b.network, 'httpAdapter');
  await b.library.syncLibrary();
  expect(calls).toHaveBeenCalledTimes(2);
  expect(b.routeNames()).toContain('Renamed');
});

test('a save whose answer was lost is not doubled, even once another phone built on it', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  const mend = a.spoilLink(({ method }) => (method === 'post' ? 'answer lost' : 'none'));
  await a.library.saveItem(edited(ridge, { name: 'Second' }));
  await a.library.syncLibrary();
  a.network.setConnected(true);
  expect(await a.library.syncLibrary()).toBe(false);
  await b.sync();
  expect([b.routeNames(), a.state('library').unsyncedCount]).toEqual([['Second'], 1]);
  await b.library.saveItem(edited(ridge, { name: 'Third' }));
  mend();
  await settle(b, a);
  expectOnBoth(['Third']);
});

test('two different lines are both kept, under a name that still fits', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  await a.library.saveItem(redrawn(ridge, 'North'));
  await b.library.saveItem(redrawn(ridge, `S${'🏍'.repeat(29)}`));
  await settle(a, b);
  expectOnBoth(['North', `S${'🏍'.repeat(21)}… (other version)`]);
});

test('an edit that arrives while the planner is open is merged, or kept if both drew', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  const opened = (route: Route) => ({ updatedAt: route.updatedAt, fields: digestFields(route) });
  await a.library.saveItem(edited(ridge, { name: 'Crest' }));
  await settle(a, b);
  const longer = redrawn(ridge);
  await b.library.saveItem(longer, opened(ridge));
  await settle(b, a);
  expectOnBoth(['Crest']);
  const crest = (await a.library.loadItem('route', ridge.id))!;
  expect(crest.geometry).toEqual(longer.geometry);

  await a.library.saveItem(redrawn(crest, 'North'));
  await settle(a, b);
  await b.library.saveItem(redrawn(crest, 'South'), opened(crest));
  await settle(b, a);
  expectOnBoth(['North (other version)', 'South']);
});

describe.each(['first', 'last'])('when it reaches the server %s', (order) => {
  const inOrder = (it: LibraryPhone, other: LibraryPhone) =>
    order === 'first' ? settle(it, other) : settle(other, it);

  test('a trip renamed on both phones stays one trip, with the later name', async () => {
    const [a, b] = await twoPhones();
    const trip = sampleTrip('Sunday');
    await a.library.saveItem(trip);
    await settle(a, b);
    a.goOffline();
    b.goOffline();
    await a.library.saveItem(edited(trip, { name: 'Earlier' }));
    await b.library.saveItem(edited(trip, { name: 'Later' }));
    await inOrder(a, b);
    for (const phone of [a, b]) {
      expect(phone.state('library').trips).toMatchObject([{ name: 'Later', synced: true }]);
    }
    await a.library.deleteItem(trip.id);
  });

  test('a new line stays beside a new name and colour', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    const { geometry, distanceM, ...longer } = redrawn(ridge);
    await a.library.saveItem({ ...longer, geometry, distanceM });
    await b.library.saveItem(edited(ridge, { name: 'Crest' }));
    await b.library.saveItem(edited(ridge, { name: 'Crest', color: '#F472B6' }));
    await inOrder(a, b);
    expectOnBoth(['Crest']);
    expect(await b.library.loadItem('route', ridge.id)).toMatchObject({
      geometry,
      distanceM,
      color: '#F472B6',
    });
  });

  test('a deletion stands, and an edit made without knowing of it is kept apart', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    await a.library.deleteItem(ridge.id);
    await b.library.saveItem(edited(ridge, { name: 'Reworked' }));
    await inOrder(a, b);
    expectOnBoth(['Reworked (recovered)']);
    expect(await b.library.loadItem('route', ridge.id)).toBeUndefined();
  });

  test.each([
    ['another', ['Ridge']],
    ['an edit', ['Edited']],
    ['a deletion', []],
  ])('an enrichment makes no copy beside %s', async (rival, names) => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    await a.library.saveItem({ ...ridge, ascentM: 1 });
    if (rival === 'another') await b.library.saveMatched({ ...ridge, ascentM: 2 });
    if (rival === 'an edit') await b.library.saveItem(edited(ridge, { name: 'Edited' }));
    if (rival === 'a deletion') await b.library.deleteItem(ridge.id);
    await inOrder(a, b);
    expect(await a.library.loadItem('route', ridge.id)).toEqual(
      await b.library.loadItem('route', ridge.id),
    );
    await a.library.saveMatched({ ...ridge, ascentM: 3 });
    await settle(a, b);
    expectOnBoth(names);
  });
});

test('Undo brings back a route whose deletion has synced, and the map follows each step', async () => {
  const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
  await b.session.activeRoute.setActiveRoute(ridge);
  const renamed = edited(ridge, { name: 'Renamed' });
  await a.library.saveItem(renamed);
  await settle(a, b);
  expect(b.session.activeRoute.getActiveRoute()).toEqual(renamed);

  await a.library.deleteItem(ridge.id);
  await settle(a, b);
  expectOnBoth([]);
  expect(b.session.activeRoute.getActiveRoute()).toBeUndefined();

  await a.library.saveItem(renamed);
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
    await a.library.saveItem(doomed);
    await settle(a, b);
    b.goOffline();
    const restore = await backUp();
    await a.library.saveItems([edited(ridge, { name: 'Renamed' }), sampleRoute('New')]);
    await a.library.deleteItem(doomed.id);
    await settle(a);
    await restore();
    await a.library.saveItem(sampleRoute('Later'));
    await settle(a, b);
    expectOnBoth(['Later', 'New', 'Renamed']);
  });

  test('a lost edit is kept beside a later one, though the server’s clock went back', async () => {
    const { a, b, ridge, expectOnBoth } = await twoOfflineWithRidge();
    const restore = await backUp();
    server.advanceClock(HOUR_MS);
    await a.library.saveItem(redrawn(ridge, 'Lost'));
    await settle(a);
    await restore();
    server.advanceClock(-HOUR_MS);
    await b.library.saveItem(redrawn(ridge, 'Later'));
    await settle(b, a);
    expectOnBoth(['Later', 'Lost (other version)']);
  });
});

test('a refused item says why, and holds up nothing else', async () => {
  const [a, b] = await twoPhones();
  const broken = { ...sampleRoute('Broken'), distanceM: -1 };
  await a.library.saveItems([broken, sampleRoute('Sound')]);
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Sound']);
  expect(a.state('library').routes).toMatchObject([
    { name: 'Broken', synced: false, refusal: 'The server cannot read this route.' },
    { name: 'Sound', synced: true },
  ]);
  await a.library.saveItem(edited(broken, { distanceM: 1 }));
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Broken', 'Sound']);
});

test('an item that meets a fault of the server holds up no other, and goes again by itself', async () => {
  const [a, b] = await twoPhones();
  const unlucky = sampleRoute('Unlucky');
  const alter = (change: string) => server.context.db.rows(`ALTER TABLE library_items ${change}`);
  const logged = jest.spyOn(server.context.logger, 'error').mockReturnThis();
  await alter(`ADD CONSTRAINT fault CHECK (id <> '${unlucky.id}')`);
  await a.library.saveItems([unlucky, sampleRoute('Sound')]);
  expect(await a.library.syncLibrary()).toBe(false);
  await b.sync();
  expect(b.routeNames()).toEqual(['Sound']);
  await alter('DROP CONSTRAINT fault');
  logged.mockRestore();
  await settle(a, b);
  expect(b.routeNames()).toEqual(['Sound', 'Unlucky']);
});

test('an item of a later release’s kind is passed over, and comes once it is known', async () => {
  const [a, b] = await phonesOfOneRider(server, 2);
  const novel = sampleRoute('Novel');
  const setKind = (kind: string) =>
    server.context.db.rows('UPDATE library_items SET kind = $1 WHERE id = $2', [kind, novel.id]);
  b.goOffline();
  await a.library.saveItems([novel, sampleRoute('Plain')]);
  await a.sync();

  await setKind('hologram');
  await settle(b);
  expect(b.routeNames()).toEqual(['Plain']);
  await setKind('route');
  await settle(await b.launch());
  expect(b.routeNames()).toEqual(['Novel', 'Plain']);
});
