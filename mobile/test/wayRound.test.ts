import { routingApi } from '@dustline/core/api/routing';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { toLatLon } from '@dustline/core/geo/point';
import { blockOnOffer, untoldBlock } from '@dustline/core/navigation/bypasses';
import { localDate } from '@dustline/core/text/dates';
import { rideFixes } from '@dustline/dev/phone/rideFixes';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { groupOf, signUpAll } from '../../backend/test/support/live';
import { routeAlong } from '../../core/test/support/routes';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones } from './support/livePhone';
import { OfflinePhone, rebuildRegion } from './support/offlinePhone';

const server = phoneServer();
const phonesOf = livePhones(server);
const valley = practiceLine('toTunnel', 'tunnel', 'fromTunnel');
const TUNNEL_M = 1850;
const BLANK_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);

const journeyOf = (phone) => phone.state('guidance').journey;
const spoken = (phone) => phone.signalled('speak').join('\n');
const offsetM = (line, place) => new LineIndex(line).nearest(place).offsetM;

async function ride(phone, line, span = {}) {
  for (const fix of rideFixes(line, { speedKmh: 80, ...span })) {
    advanceClock(1000);
    await phone.receive([{ ...fix, t: clock.now() }]);
  }
}

async function wayOf(phone) {
  await until([phone], () => expect(phone.state('guidance').leg).toBeDefined());
  return phone.state('guidance').leg;
}

it('finds a way round a block, keeps it over a restart, and offers it to the mate behind', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [leader, behind] = await phonesOf(anna, biel);
  for (const phone of [leader, behind])
    await phone.session.guidance.startNavigation(routeAlong(valley));
  await ride(leader, valley, { toM: TUNNEL_M });
  await leader.session.guidance.markBlocked(1000);
  const way = await wayOf(leader);
  expect(offsetM(way.geometry, spots.tunnelEast)).toBeGreaterThan(200);
  expect(spoken(leader)).toMatch(/Turn around/);

  await leader.launch();
  await leader.session.guidance.tellOfBlock(group.id);
  expect(untoldBlock(journeyOf(leader))).toBeUndefined();
  await ride(behind, valley, { toM: 100 });
  await until([leader, behind], () => expect(blockOnOffer(journeyOf(behind))).toBeDefined());
  expect(spoken(behind)).toMatch(/Blocked in 1\.\d kilometres. Reported by Anna/);
  await behind.session.guidance.acceptWayRound();
  expect(journeyOf(behind).detour).toBeUndefined();
  await ride(behind, valley, { fromM: 100, toM: 950 });
  const { geometry } = await wayOf(behind);
  expect(offsetM(geometry, spots.tunnelWest)).toBeGreaterThan(200);
  await ride(behind, geometry);
  expect(journeyOf(behind).detour).toBeUndefined();
  expect(spoken(behind)).toMatch('Back on the route');
  expect(spoken(behind)).not.toMatch(/Off route|Skipped/);
});

it('a change of plan takes the way round’s banner down, and keeps the block', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const { guidance } = phone.session;
  await guidance.startNavigation(routeAlong(valley));
  await ride(phone, valley, { fromM: TUNNEL_M - 200, toM: TUNNEL_M });
  await guidance.markBlocked(1000);
  await wayOf(phone);
  expect(phone.state('alerts').guidance.title).toMatch(/^Way round/);
  await guidance.detourToStart();
  expect(phone.state('alerts').guidance).toBeUndefined();

  const home = routeAlong(practiceLine('vallpols'));
  await guidance.startNavigation({ ...home, ...phone.session.library.newIdentity() });
  await guidance.navigateTo({ ...toLatLon(valley.at(-1)!), name: 'the far side' });
  expect(offsetM((await wayOf(phone)).geometry, spots.tunnelEast)).toBeGreaterThan(200);
});

it('a Go that has no way yet keeps the blocks of the Go that it replaces', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const { go, guidance } = phone.session;
  const farSide = { ...toLatLon(valley.at(-1)!), name: 'the far side' };
  await ride(phone, valley, { fromM: TUNNEL_M - 250, toM: TUNNEL_M - 200 });
  await go.goTo(farSide, (await go.findWays(farSide))[0]);
  await ride(phone, valley, { fromM: TUNNEL_M - 200, toM: TUNNEL_M });
  await guidance.markBlocked(1000);
  await wayOf(phone);

  await go.goTo({ ...farSide, name: 'the inn' });
  expect(journeyOf(phone)).toMatchObject({ waiting: [], detour: { to: { name: 'the inn' } } });
  expect([phone.state('guidance').routeId, phone.tracking]).toEqual([undefined, true]);
  expect(offsetM((await wayOf(phone)).geometry, spots.tunnelEast)).toBeGreaterThan(200);
});

it('with no signal, a pack gives the way round, and loops', async () => {
  const phone = await OfflinePhone.ofNewRider(server);
  const route = routeAlong(valley, { ownerId: phone.rider.user.id });
  rebuildRegion(server, '0123456789ab', async () => BLANK_JPEG);
  await phone.session.library.saveItem(route);
  expect(await phone.download(route)).toBe(true);
  await phone.launch({ connected: false });
  await phone.session.guidance.startNavigation(route);
  await ride(phone, valley, { fromM: TUNNEL_M - 200, toM: TUNNEL_M });
  await phone.session.guidance.markBlocked(1000);
  expect(offsetM((await wayOf(phone)).geometry, spots.tunnelEast)).toBeGreaterThan(200);
  phone.session.loops.store.setState({ by: 'distance', distance: 5, profile: 'road' });
  const { loops, isFromPack } = await phone.session.loops.findLoops(spots.tunnelWest, 0);
  expect(isFromPack).toBe(true);
  expect(offsetM(loops[0].geometry, spots.tunnelEast)).toBeLessThan(5);
  phone.kill();
  jest.restoreAllMocks();
});

it('points nobody through a block while no way round can be found', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  await phone.session.guidance.startNavigation(routeAlong(valley));
  await ride(phone, valley, { fromM: TUNNEL_M - 200, toM: TUNNEL_M });
  phone.network.setConnected(false);
  await phone.session.guidance.markBlocked(1000);
  await until([phone], () => expect(spoken(phone)).toMatch('No way round found'));
  expect(phone.state('guidance').outlook.instruction).toEqual({ kind: 'waiting' });
});

it('a detour asks for today’s roads, yet leads a rider off one that is closed', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const findLeg = jest.spyOn(phone.session.routing, 'findLeg');
  findLeg.mockImplementation(({ date, ...body }) =>
    phone.rider.call(routingApi.leg, { body: { ...body, date: date && '2027-02-01' } }),
  );
  const snowbound = toLatLon(practiceLine('snowTrack')[40]);
  await phone.fixAt(snowbound);
  await phone.session.guidance.navigateTo({ ...spots.vallpols, name: 'Vallpols' });
  const { geometry, guide } = await wayOf(phone);
  expect(findLeg.mock.calls[0][0].date).toBe(localDate(clock.now()));
  expect(offsetM(geometry, snowbound)).toBeLessThan(5);
  expect(guide.cautions).toMatchObject([{ note: 'Closed Nov 1 to May 15' }]);
});

it('a fresh loop is ridden to its end over a restart, or edited and saved as it is', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  phone.session.loops.store.setState({ by: 'distance', distance: 5, profile: 'road', bends: true });
  const { request, loops } = await phone.session.loops.findLoops(spots.tunnelWest, 0);
  const [loop] = loops;
  expect(request.date).toBe(localDate(clock.now()));
  await phone.session.guidance.startNavigation(phone.session.loops.loopAsRoute(loop, request));
  await ride(phone, loop.geometry, { toM: 2000 });
  await phone.launch();
  await ride(phone, loop.geometry, { fromM: 2000 });
  expect([journeyOf(phone).arrived, phone.state('library').routes]).toEqual([true, []]);
  expect(phone.state('loops').distance).toBe(5);

  phone.session.loops.editLoop(loop, request);
  const saved = await phone.session.planner.saveDraft('Round the rock');
  expect(saved).toMatchObject({
    geometry: loop.geometry,
    profile: 'road',
    options: { bends: true },
  });
  expect(saved.waypoints).toHaveLength(4);
});

it('the planner reroutes for a route’s options, and Undo takes them back', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const { planner } = phone.session;
  const surfacesWith = async (options) => {
    if (options) planner.changePlan({ options });
    await planner.settleLegs();
    const { surfaces, cautions } = planner.draftAsRoute('Pass').guide;
    return [...surfaces.map(({ surface }) => surface), ...cautions.map(({ kind }) => kind)];
  };
  planner.planThrough([spots.westEnd, spots.portella], 'Pass');
  expect(await surfacesWith(undefined)).toEqual(['paved', 'toll']);
  expect(await surfacesWith({ avoid: ['toll'] })).toEqual(['paved']);
  planner.planThrough([spots.forestTurn, spots.portella], 'Pass');
  expect(await surfacesWith({ date: '2027-08-01' })).toEqual(['paved', 'gravel']);
  planner.undoEdit();
  expect(await surfacesWith(undefined)).not.toContain('gravel');
});

it('the way to fuel pays a toll that the route avoids, and the way to a place does not', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const { guidance } = phone.session;
  await guidance.startNavigation({ ...routeAlong(valley), options: { avoid: ['toll'] } });
  await phone.receive([{ ...spots.westEnd, accuracyM: 5, t: clock.now() }]);
  const cautionsTo = async (purpose) => {
    await guidance.detourTo({ ...spots.portella, name: 'Portella', purpose });
    return (await wayOf(phone)).guide.cautions.map(({ kind }) => kind);
  };
  expect(await cautionsTo('place')).toEqual([]);
  expect(await cautionsTo('fuel')).toEqual(['toll']);
});
