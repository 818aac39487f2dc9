import fc from 'fast-check';
import { eventsApi } from '@dustline/core/api/events';
import { placeApi } from '@dustline/core/api/places';
import { routingApi } from '@dustline/core/api/routing';
import { boundsOf, centreOf } from '@dustline/core/geo/bounds';
import { toLatLon, toLinePoint, travel } from '@dustline/core/geo/point';
import { cellAt, cellBounds } from '@dustline/core/map/cells';
import { cellsOf, shapeAlong } from '@dustline/core/offline/packShape';
import { reverseGuide } from '@dustline/core/route/guide';
import { Frontier } from '@dustline/core/routing/frontier';
import { ridingProfileSchema } from '@dustline/core/schemas/route';
import { DAY_MS } from '@dustline/core/time';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { eventOf } from '../../backend/test/support/live';
import { routeAlong } from '../../core/test/support/routes';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { edited } from './support/libraryPhone';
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

const expectPacks = (...packs: object[]) =>
  until([phone], () => expect(phone.packs()).toMatchObject(packs));

describe('a download', () => {
  it('comes to about the size that was shown first', async () => {
    const { estimatePack } = phone.session.packs;
    const { bytes } = await estimatePack(shapeAlong([climb.geometry], true));
    await phone.download(climb);
    expect(Math.abs(phone.packs()[0].bytes / (bytes.street + bytes.roads) - 1)).toBeLessThan(0.3);
    const abroad = [spots.outside, travel(spots.outside, 0, 900)].map(toLinePoint);
    await expect(estimatePack(shapeAlong([abroad], true))).rejects.toThrow(
      'does not reach this route',
    );
  });

  it('resumes by itself after lost signal and a restart, and fetches nothing twice', async () => {
    phone.watchTiles((count) => count === 70 && phone.goOffline());
    expect(await phone.download(climb)).toBe(false);
    expect(phone.progress().failure).toMatch('Cannot reach the server');
    const before = phone.tilePaths().length;
    expect(before).toBeGreaterThan(30);

    await phone.launch({ connected: false });
    await expectPacks({ complete: false });
    const fetched = phone.watchTiles();
    phone.network.setConnected(true);
    await expectPacks({ complete: true });
    expect(fetched).toHaveLength(phone.tilePaths().length - before);
  });

  it('is not ready until every tile reads back whole', async () => {
    phone.watchTiles((count) => {
      const tile = count === 70 && phone.disk.get(phone.tilePaths()[0]);
      if (tile) tile.bytes = tile.bytes.slice(0, 100);
    });
    const failures: string[] = [];
    phone.session.packs.store.subscribe(() => failures.push(phone.progress()?.failure));
    await phone.download(climb);
    await expectPacks({ complete: true });
    expect(failures).toContain('Part of the pack did not arrive whole.');
    expect(phone.tilePaths().map(phone.versionAt)).not.toContain(undefined);
  });

  it('leaves the last of the disk to recordings, and goes on when there is room', async () => {
    phone.watchTiles((count) => count === 70 && (phone.freeBytes = 99e6));
    expect(await phone.download(climb)).toBe(false);
    expect(phone.progress().failure).toMatch('100 MB are kept for recording');
    expect(phone.tilePaths().length).toBeLessThan(70);
    await expect(phone.download(valley)).rejects.toThrow('too full');
    phone.freeBytes = 1e9;
    expect(await phone.resume()).toBe(true);
  });

  it('leaves nothing behind when it is cancelled', async () => {
    let cancelled;
    phone.watchTiles((count) => {
      if (count === 70) cancelled = phone.session.packs.removePack(phone.packs()[0]);
    });
    await phone.download(climb);
    await cancelled;
    expect(phone.packs()).toEqual([]);
    expect([...phone.disk.keys()].filter((path) => /tiles|packs/.test(path))).toEqual([]);
  });

  it('is taken up again when a tile or the roads are later lost', async () => {
    await phone.download(climb);
    const tiles = phone.tilePaths();
    phone.disk.delete(tiles[7]);
    await phone.sweep();
    expect(phone.packs()).toMatchObject([{ complete: false }]);
    await phone.resume();
    expect(phone.tilePaths()).toEqual(tiles);

    phone.disk.delete([...phone.disk.keys()].find((path) => path.endsWith('.roads'))!);
    await phone.launch({ connected: false });
    await expectPacks({ complete: false });
  });
});

it('a download can wait for Wi-Fi, also when that is lost midway or the app restarts', async () => {
  phone.network.setWifi(false);
  const fetched = phone.watchTiles((count) => count === 1 && phone.network.setWifi(false));
  await phone.download(climb, true);
  expect(fetched).toEqual([]);

  phone.network.setWifi(true);
  await until([phone], () => expect(fetched).not.toEqual([]));
  await phone.resume();
  expect(fetched.length).toBeLessThanOrEqual(64);
  expect(phone.progress().failure).toBeUndefined();

  await phone.launch({ connected: false });
  phone.network.setWifi(false);
  phone.network.setConnected(true);
  await phone.resume();
  expect(phone.packs()).toMatchObject([{ complete: false }]);
  await phone.session.packs.stopWaitingForWifi(phone.packs()[0]);
  await expectPacks({ complete: true });
});

describe('a pack', () => {
  it('is out of date only when its line moves, and serves until the next is whole', async () => {
    const flat = routeAlong(climb.geometry.map(([lat, lon]) => [lat, lon]));
    await phone.library.saveItem(flat);
    await phone.download(flat);
    const renamed = edited({ ...climb, id: flat.id }, { name: 'Viewpoint' });
    await phone.library.saveItem(renamed);
    await expectPacks({ subject: { name: 'Viewpoint' }, routeChanged: false });

    const moved = edited(valley, { id: flat.id });
    await phone.library.saveItem(moved);
    await expectPacks({ routeChanged: true });
    phone.goOffline();
    await phone.download(moved);
    expect(phone.packs()).toMatchObject([{ complete: false }, { complete: true }]);
    phone.network.setConnected(true);
    await expectPacks({ complete: true, routeChanged: false });
  });

  it('covers a whole collection, and is out of date when that gains a route', async () => {
    const { library, packs } = phone.session;
    const trail = {
      kind: 'collection' as const,
      ...library.newIdentity(),
      name: 'Trail',
      landmarks: [],
      routeIds: [valley.id, climb.id],
    };
    const link = routeAlong([spots.aiguaclara, spots.santGenis].map(toLinePoint));
    await library.saveItems([valley, climb, link, trail]);
    await phone.download(await packs.planPack(trail));
    await expectPacks({ complete: true, routeChanged: false, routes: { length: 2 } });

    await library.saveItem(edited(trail, { routeIds: [link.id, climb.id] }));
    await expectPacks({ routeChanged: true, routes: [{ id: climb.id }] });
    expect([valley, climb, link].map(({ geometry }) => packs.covers(geometry))).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('follows an event whose route is replaced', async () => {
    const organizer = await server.signUp('Olga');
    const event = await eventOf({ state: 'scheduled', route: climb }, organizer, phone.rider);
    await phone.session.scopes.refreshScopes();
    await phone.download(
      await phone.session.packs.planPack({ kind: 'event', id: event.id, name: '' }),
    );
    await expectPacks({ subject: { name: event.name }, complete: true, routeChanged: false });

    const change = { params: { id: event.id }, body: { route: valley } };
    await organizer.call(eventsApi.edit, change);
    await phone.session.scopes.refreshScopes();
    await expectPacks({ routeChanged: true });
  });

  it('keeps every tile while a rebuilt region replaces them', async () => {
    await phone.download(climb);
    const tiles = phone.tilePaths();
    const old = phone.packs()[0].regionVersion;
    rebuildRegion(server, 'rebuilt');
    phone.watchTiles((count) => count === 70 && phone.goOffline());
    await phone.download(climb);
    expect(new Set(tiles.map(phone.versionAt))).toEqual(new Set([old, 'rebuilt']));

    phone.network.setConnected(true);
    await phone.resume();
    expect(phone.packs()).toMatchObject([{ complete: true, regionVersion: 'rebuilt' }]);
    expect(new Set(tiles.map(phone.versionAt))).toEqual(new Set(['rebuilt']));
  });

  it('is updated with only the tiles and roads that a refresh has changed', async () => {
    await phone.download(climb);
    const roads = () =>
      [...phone.disk].filter(([path]) => path.endsWith('.roads')).map(([, file]) => file.bytes);
    const before = roads();
    const { tiles } = server.context.region;
    const { digest } = tiles;
    rebuildRegion(server, 'rebuilt');
    jest
      .spyOn(tiles, 'digest')
      .mockImplementation(async (tile) => (tile.z === 12 ? 'new' : digest(tile)));
    await phone.download(climb);
    expect(phone.packs()).toMatchObject([{ complete: true, regionVersion: 'rebuilt' }]);
    expect(new Set(jest.mocked(tiles.image).mock.calls.map(([{ z }]) => z))).toEqual(new Set([12]));
    expect(roads().map((bytes) => before.includes(bytes))).toEqual(before.map(() => true));
  });
});

describe('inside two areas that abut, with no signal', () => {
  const box = boundsOf([...valley.geometry, ...climb.geometry]);
  const between = cellBounds(cellAt(centreOf(box))).west;
  const area = (name: string, edge: object) => ({
    subject: { kind: 'area' as const, id: name, name },
    shape: { box: { ...box, ...edge }, closeUp: false },
    routes: [],
  });
  const request = { from: spots.vallpols, to: spots.tunnelWest, profile: 'road' } as const;
  beforeEach(async () => {
    await phone.download(area('West', { east: between - 1e-6 }));
    await phone.download(area('East', { west: between + 1e-6 }));
    await phone.launch({ connected: false });
  });

  it('roads are read only for a leg, which runs from one into the other until one is deleted', async () => {
    const read = jest.spyOn(phone.session.phone.files, 'readBytes');
    await phone.tick(1000);
    expect(phone.session.packs.covers(valley.geometry)).toBe(true);
    expect(read).not.toHaveBeenCalled();
    const { findLeg } = phone.session.routing;
    expect(await findLeg(request)).toEqual(
      await phone.rider.call(routingApi.leg, { body: request }),
    );
    expect(read).toHaveBeenCalledWith(expect.stringMatching(/roads$/));

    await phone.session.packs.removePack(phone.packs()[0]);
    expect(phone.session.packs.covers(valley.geometry)).toBe(false);
    await expect(findLeg(request)).rejects.toThrow('Cannot reach the server');
  });

  it('slow searches leave turns for other work, do not mix, and can be called off', async () => {
    const { findLeg } = phone.session.routing;
    const requests = [request, { ...request, from: request.to, to: request.from }];
    const findBoth = () => Promise.all(requests.map((body) => findLeg(body)));
    const expected = await findBoth();
    const otherWork = jest.fn();
    const { restart } = Frontier.prototype;
    const slowed = jest.spyOn(Frontier.prototype, 'restart').mockImplementation(function () {
      advanceClock(50);
      clock.after(0, otherWork);
      restart.call(this);
    });
    await findLeg(request);
    expect(otherWork).toHaveBeenCalled();
    expect(await findBoth()).toEqual(expected);

    const asking = new AbortController();
    slowed.mockImplementationOnce(function () {
      asking.abort();
      this.restart();
    });
    await expect(findLeg(request, asking.signal)).rejects.toThrow('called off');
  });

  it('a straight leg has the heights of the ground, but only where packs hold all of it', async () => {
    const { findHeights } = phone.session.routing;
    const body = { geometry: [request.from, request.to].map(toLinePoint), densify: true };
    const { geometry } = await phone.rider.call(routingApi.elevation, { body });
    expect(await findHeights(body.geometry)).toEqual(
      geometry.map(([lat, lon, ele]) => [lat, lon, expect.closeTo(ele!, -1)]),
    );
    await expect(findHeights([request.from, spots.aiguaclara].map(toLinePoint))).rejects.toThrow(
      'Cannot reach',
    );
  });

  it('search gives what the server would, however it is typed', async () => {
    const { searchPlaces } = phone.session.places;
    for (const q of ['vall', 'Valpols', 'benzinera', 'fuel Vallpols']) {
      const [best] = await phone.rider.call(placeApi.search, { query: { q, ...spots.vallpols } });
      expect([q, (await searchPlaces(q, spots.vallpols).catch(() => []))[0]]).toEqual([q, best]);
    }
    await expect(searchPlaces('Benzinera del Pont')).rejects.toThrow('Nothing in your packs');
  });

  it('a reversed ride gets the cues that the server would give', async () => {
    const { geometry, guide } = await phone.rider.call(routingApi.leg, {
      body: { ...request, to: spots.viewpoint },
    });
    const back = await phone.rider.call(routingApi.match, {
      body: { geometry: [...geometry].reverse() },
    });
    const turnsOf = ({ cues }) => cues.map(({ turn, road }) => ({ turn, road }));
    const followed = () => phone.session.guidance.followedRoute()!.guide!;
    expect(turnsOf(reverseGuide(guide, 0))).not.toEqual(turnsOf(back.guide));
    await phone.session.onward.rideInReverse(routeAlong(geometry, { guide }));
    await until([phone], () => expect(turnsOf(followed())).toEqual(turnsOf(back.guide)));
    expect(followed().partial).toBe(true);
    phone.network.setConnected(true);
    await until([phone], () => expect(followed().partial).toBeUndefined());
  });

  it('days can end at the packs’ villages and camps', async () => {
    const { days, library } = phone.session;
    const source = await days.loadSource([await library.saveCopy(valley)]);
    const { overnights, fromRegion } = await days.findOvernights(source);
    expect(fromRegion).toBe(false);
    expect(overnights.map(({ place }) => place.name)).toContain('Vallpols');
    expect(overnights.map(({ place }) => place.kind)).not.toContain('fuel');
  });

  it('a new import gets its cues and heights, and is matched again once there is signal', async () => {
    const leg = await phone.rider.call(routingApi.leg, {
      body: { ...request, to: spots.viewpoint },
    });
    const bare = routeAlong(leg.geometry.map(([lat, lon]) => [lat, lon]));
    const waypoints = bare.waypoints.map((waypoint) => ({ ...waypoint, exact: true }));
    await phone.library.saveItem({ ...bare, waypoints, guide: undefined });
    await until([phone], () =>
      expect(phone.state('library').routes).toMatchObject([{ hasGuide: true, heightsDue: 'map' }]),
    );
    const { guide, geometry } = (await phone.library.loadItem('route', bare.id))!;
    expect(guide!.cues.map(({ turn }) => turn)).toEqual(leg.guide.cues.map(({ turn }) => turn));
    expect(geometry.at(-1)![2]).toBeCloseTo(leg.geometry.at(-1)![2]!, 0);
    phone.network.setConnected(true);
    await until([phone], () =>
      expect(phone.state('library').routes).toMatchObject([{ heightsDue: 'nothing' }]),
    );
  });
});

describe('with no signal', () => {
  beforeEach(async () => {
    await phone.download(valley);
    await phone.launch({ connected: false });
  });

  it('a leg that lies inside the pack is the same as the server’s', async () => {
    const cells = cellsOf(phone.packs()[0].shape);
    const ways = (
      ['climb', 'trail', 'grade3', 'fromForest', 'toSouthRidge', 'toFord', 'vallpols'] as const
    ).flatMap((name) => practiceLine(name));
    const place = fc
      .tuple(fc.nat(ways.length - 1), fc.nat(359), fc.nat(80))
      .map(([index, heading, awayM]) => travel(toLatLon(ways[index]), heading, awayM));
    const profile = fc.constantFrom(...ridingProfileSchema.options);
    const { findLeg, findTarmac } = phone.session.routing;
    await fc.assert(
      fc.asyncProperty(fc.record({ from: place, to: place, profile }), async (body) => {
        const leg = await phone.rider.call(routingApi.leg, { body }).catch(() => undefined);
        fc.pre(!!leg?.geometry.every((point) => cells.has(cellAt(toLatLon(point)))));
        expect(await findLeg(body)).toEqual(leg);
        const wayOut = await phone.rider.call(routingApi.tarmac, { body });
        expect((await findTarmac({ from: body.from, profile: body.profile })).geometry).toEqual(
          wayOut.geometry,
        );
      }),
      { numRuns: 40 },
    );
  });

  it('nothing waits on a link that swallows requests', async () => {
    phone.spoilLink(() => new Promise(() => {}));
    const legTo = (to: object) =>
      phone.session.routing.findLeg({ from: spots.vallpols, to, profile: 'road' });
    const first = legTo(spots.viewpoint);
    advanceClock(300);
    expect((await first).distanceM).toBeGreaterThan(2000);
    await expect(legTo(spots.aiguaclara)).rejects.toThrow('Cannot reach the server');
    await expect(phone.session.places.searchPlaces('Vall')).resolves.not.toEqual([]);
  });

  it('the detours to fuel, and the nearest station, are the same as the server’s', async () => {
    const ask = async () => ({
      ...(await phone.session.places.poisAlong(valley.geometry, 'fuel')),
      ...(await phone.session.guidance.findNearestFuel(spots.viewpoint, 'offroad')),
    });
    const offline = await ask();
    expect(offline).toMatchObject({
      fromCache: true,
      leg: {},
      pois: [{ access: 'road' }, { access: 'road' }],
    });
    await phone.launch({ connected: true });
    expect(await ask()).toEqual({ ...offline, fromCache: false });
  });

  it('fuel and food outlast the seven days of the cache', async () => {
    advanceClock(30 * DAY_MS);
    const { poisAlong, poisNear } = phone.session.places;
    expect(await poisAlong(valley.geometry, 'fuel')).toMatchObject({
      pois: [{ name: 'Benzinera del Pont' }, { name: 'Benzinera Vallpols' }],
      unknown: [],
    });
    expect((await poisNear(spots.vallpols, 'fuel')).pois).toHaveLength(3);
    expect((await poisNear(spots.vallpols, 'food')).pois).not.toHaveLength(0);
  });
});
