import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { communityApi } from '@dustline/core/api/community';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { ERROR_STATUS, Refusal } from '@dustline/core/api/errors';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { libraryApi } from '@dustline/core/api/library';
import { packApi } from '@dustline/core/api/packs';
import { placeApi } from '@dustline/core/api/places';
import { rallyApi } from '@dustline/core/api/rally';
import { routingApi } from '@dustline/core/api/routing';
import { safetyApi } from '@dustline/core/api/safety';
import { scopesApi } from '@dustline/core/api/scopes';
import { clientMessageSchema } from '@dustline/core/api/socket';
import { sosApi } from '@dustline/core/api/sos';
import { statusApi } from '@dustline/core/api/status';
import { watchApi } from '@dustline/core/api/watch';
import { toLinePoint } from '@dustline/core/geo/point';
import { encodeLine } from '@dustline/core/geo/polyline';
import { cellAt } from '@dustline/core/map/cells';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { spots } from '@dustline/dev/region/practiceSpots';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { builtServer } from './support/builtServer';
import {
  byId,
  connect,
  eventOf,
  eventPlan,
  groupOf,
  memberOf,
  onDay,
  quickMessage,
  raiseSos,
  RIDER_CARD,
} from './support/live';
import { oddPlace, spoilt } from './support/oddities';

/** For each endpoint. Set FUZZ_RUNS for a deeper search. */
const RUNS = Number(process.env.FUZZ_RUNS ?? 18);
const server = builtServer();

async function stage() {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((name) => server.signUp(name, { communityVisible: true })),
  );
  const [group, event] = await Promise.all([
    groupOf(ana, ben),
    eventOf({ state: 'live' }, ana, ben),
  ]);
  return { ana, ben, group, event, alert: await raiseSos(ben) };
}

/** An answer must fit its schema, and a refusal must not be the server's fault. */
const withstands = (rider: TestRider, endpoint: Endpoint, input: object) =>
  rider.call(endpoint, input as never).then(
    () => true,
    (error) => {
      // No address can hold a lone surrogate, so such a call never leaves.
      if (error.name === 'URIError') return true;
      if (error instanceof Refusal && ERROR_STATUS[error.code] < 500) return true;
      throw new Error(`${endpoint.method} ${endpoint.path}: ${error}\n${server.log().slice(-900)}`);
    },
  );

/** A sound input for each endpoint that takes any. Those that end something come last. */
function soundCalls({ ben, group, event, alert }: Awaited<ReturnType<typeof stage>>) {
  const route = sampleRoute('Ridge', 3);
  const { geometry } = route;
  const [from, to] = [spots.vallpols, spots.santGenis];
  const content = { id: route.id, contentId: randomUUID() };
  const version = { ...content, kind: 'route', edits: ['0123abcd'], enrichments: 0, pieceCount: 1 };
  const days = [{ ...event.days[0], options: [{ id: event.id, name: 'Hard', route }] }];
  const planned = {
    name: 'Ridge',
    color: route.color,
    distanceM: 900,
    polyline: encodeLine(geometry),
  };
  const each = (endpoints: Endpoint[], input: object) =>
    endpoints.map((endpoint) => [endpoint, input] as const);
  return new Map<Endpoint, object>([
    [authApi.requestCode, { body: { email: 'fuzz@example.com' } }],
    [authApi.verifyCode, { body: { email: 'fuzz@example.com', code: '123456' } }],
    [authApi.updateMe, { body: { displayName: 'Ana', vehicle: 'KLR', tankRangeKm: 300 } }],
    [libraryApi.offer, { body: { version, piece: { index: 0, text: JSON.stringify(route) } } }],
    [libraryApi.changes, { query: { after: 0 } }],
    [libraryApi.piece, { params: { ...content, index: 0 } }],
    [placeApi.nearby, { query: { kind: 'fuel', ...from, radius: 5000 } }],
    [placeApi.overnights, { query: { polyline: encodeLine(geometry) } }],
    [placeApi.corridor, { query: { kind: 'food', polyline: encodeLine(geometry), radius: 900 } }],
    [placeApi.search, { query: { q: 'Vall', ...from } }],
    ...each([routingApi.leg, routingApi.tarmac], {
      body: { from, to, profile: 'hard', avoid: ['toll'], date: '2027-02-01', blocked: [to] },
    }),
    ...each([routingApi.loops], {
      body: { from, distanceM: 20_000, headingDeg: 90, seed: 1, bends: true },
    }),
    [routingApi.nearest, { body: { from, places: [to] } }],
    [
      routingApi.turnOffs,
      { body: { polyline: encodeLine(geometry), stepM: 100, places: [{ ...to, passesM: [0] }] } },
    ],
    [packApi.tiles, { body: { version: 'v', tiles: [{ key: 'street/0/0/0', digest: 'd' }] } }],
    ...each([packApi.roads, packApi.places, packApi.size], {
      body: { cells: [cellAt(from)], held: ['d'], tiles: ['street/0/0/0'] },
    }),
    [routingApi.elevation, { body: { geometry, densify: true } }],
    ...each([routingApi.match, routingApi.graph, routingApi.graphSize], { body: { geometry } }),
    [
      sosApi.raise,
      { body: { id: randomUUID(), ...from, reason: 'lost', heldAgoS: 1, fixAgoS: 1 } },
    ],
    ...each([sosApi.received, sosApi.ack, sosApi.resolve], byId(alert)),
    [
      safetyApi.saveContact,
      {
        ...byId(alert),
        body: { name: 'Marta', phone: '600123456', email: 'm@example.com', utcOffsetMin: 60 },
      },
    ],
    [
      safetyApi.setBackBy,
      { ...byId(alert), body: { revision: 1, dueInS: 900, scopeId: group.id, route: planned } },
    ],
    ...each([safetyApi.askContactAgain, safetyApi.removeContact, safetyApi.checkIn], byId(alert)),
    [watchApi.open, { ...byId(group), body: { hours: 24, route: planned } }],
    [watchApi.state, { params: { token: '0'.repeat(40) }, query: { knownRouteId: 'a' } }],
    [watchApi.revoke, byId(group)],
    [communityApi.nearby, { body: from }],
    ...each([accountApi.exists, communityApi.block, communityApi.unblock], byId(ben.user)),
    [groupsApi.create, { body: { name: 'Crew' } }],
    ...each([groupsApi.join, eventsApi.joinByCode], { body: { code: group.code } }),
    [groupsApi.rename, { ...byId(group), body: { name: 'Crew' } }],
    [groupsApi.shareRoute, { ...byId(group), body: { route } }],
    [eventsApi.create, { body: eventPlan({ route }) }],
    [
      eventsApi.edit,
      { ...byId(event), body: eventPlan({ route, days, description: 'Dust', maxRiders: 9 }) },
    ],
    [rallyApi.chooseOption, { ...onDay(event), body: { optionId: event.id } }],
    [rallyApi.setStatus, { ...onDay(event, 0, ben), body: { status: 'retired', tappedAgoS: 1 } }],
    [
      rallyApi.announce,
      { ...byId(event), body: { id: randomUUID(), text: 'Lunch', tappedAgoS: 1 } },
    ],
    [rallyApi.confirmReceipt, { ...byId(event), body: { serial: 1 } }],
    [rallyApi.giveCard, { ...byId(event), body: RIDER_CARD }],
    ...each(
      [rallyApi.results, rallyApi.receipts, rallyApi.card, rallyApi.cards, rallyApi.withdrawCard],
      byId(event),
    ),
    [eventsApi.upcoming, { query: { afterStartAt: event.startAt, afterId: event.id } }],
    [eventsApi.setRole, { ...memberOf(event, ben), body: { role: 'sweeper' } }],
    [eventsApi.setEntries, { ...byId(event), body: { closed: false } }],
    [eventsApi.replaceCode, byId(event)],
    [eventsApi.setState, { ...byId(event), body: { state: 'live' } }],
    [scopesApi.setSharing, { ...byId(event), body: { sharing: true } }],
    ...each([scopesApi.route, groupsApi.unshareRoute, groupsApi.unshareCollection], {
      params: { id: group.id, routeId: event.routeId },
    }),
    [scopesApi.removeMember, memberOf(group, ben)],
    [rallyApi.endDay, { ...onDay(event), body: { startedIds: [ben.user.id], finishedIds: [] } }],
    ...each([eventsApi.read, eventsApi.join, eventsApi.cancel], byId(event)),
    ...each([groupsApi.replaceCode, groupsApi.delete, scopesApi.leave], byId(group)),
  ]);
}

test('no endpoint fails on a spoilt input, or stores what spoils a later answer', async () => {
  const ride = await stage();
  const calls = soundCalls(ride);
  const apis = [
    accountApi,
    authApi,
    communityApi,
    eventsApi,
    groupsApi,
    libraryApi,
    placeApi,
    rallyApi,
    routingApi,
    scopesApi,
    sosApi,
    statusApi,
    safetyApi,
    watchApi,
  ];
  const others = apis.flatMap<Endpoint>(Object.values).filter((endpoint) => !calls.has(endpoint));
  expect(others.filter(({ params, query, body }) => params ?? query ?? body)).toEqual([]);

  let seed = 0;
  for (const [endpoint, sound] of calls) {
    // With a part of its path left empty, a call would go to another endpoint.
    const inputs = spoilt(sound).filter(({ params = {} }) => Object.values(params).every(String));
    const property = fc.asyncProperty(inputs, (input) => withstands(ride.ana, endpoint, input));
    await fc.assert(property, { numRuns: RUNS, seed: seed++, endOnFailure: true, unbiased: true });
  }
  for (const endpoint of others)
    if (endpoint.method === 'get') await ride.ana.call(endpoint, {} as never);
}, 300_000);

test('lines over the poles and across the antimeridian are answered or refused', async () => {
  const { ana, group } = await stage();
  const ask = fc.asyncProperty(
    fc.array(oddPlace, { minLength: 2, maxLength: 3 }),
    async (places) => {
      const [from, to] = places;
      const geometry = places.map(toLinePoint);
      const route = { ...sampleRoute('Far', places.length), geometry };
      const query = { kind: 'fuel', q: 'Vall', polyline: encodeLine(geometry), ...from };
      const body = { ...from, from, to, geometry, densify: true, route };
      const endpoints = [
        ...Object.values({ ...routingApi, ...placeApi }),
        communityApi.nearby,
        groupsApi.shareRoute,
      ];
      await Promise.all(
        endpoints.map((endpoint: Endpoint) =>
          withstands(ana, endpoint, endpoint.query ? { query } : { ...byId(group), body }),
        ),
      );
    },
  );
  await fc.assert(ask, { numRuns: RUNS, endOnFailure: true, unbiased: true });
}, 300_000);

test('a tile is drawn at the ends of the earth, and a spoilt address is refused', async () => {
  const corners = [
    ['topo', 22, 0, 0],
    ['street', 22, 2 ** 22 - 1, 2 ** 22 - 1],
    ['satellite', 0, 0, 0],
  ];
  const statusOf = async (parts: unknown[]) => {
    const path = parts.map((part) => escape(String(part))).join('/');
    const response = await fetch(`${server.url}/tiles/${path}`);
    await response.arrayBuffer();
    return response.status;
  };
  for (const corner of corners) expect(await statusOf(corner)).toBe(200);
  for (const tile of fc.sample(spoilt({ layer: 'topo', z: 3, x: 4, y: 2 }), RUNS)) {
    expect(await statusOf(Object.values(tile))).toBeLessThan(500);
  }
});

test('no socket message, however odd, is an internal error or ends a connection', async () => {
  const { ana, ben, group, alert } = await stage();
  const fix = { ...spots.pass, fixAgoS: 0 };
  const sound = [
    { type: 'auth', token: ana.token },
    {
      type: 'position',
      ...fix,
      headingDeg: 0,
      speedKmh: 50,
      sentAt: 0,
      scopeIds: [group.id],
      community: true,
    },
    { type: 'sos', id: randomUUID(), ...fix, reason: 'lost', heldAgoS: 0 },
    ...['sos:ack', 'sos:resolve', 'sos:received'].map((type) => ({ type, id: alert.id })),
    quickMessage(group, { tappedAgoS: 0 }),
  ];
  expect(sound.map(({ type }) => type)).toEqual(
    clientMessageSchema.options.map(({ shape }) => shape.type.value),
  );

  // Each link holds all that it is sent to the schema.
  const listener = await connect(server, ben);
  for (const message of sound) {
    const link = await connect(server, ana);
    const count = Math.min(RUNS * Object.keys(message).length, 450);
    for (const odd of fc.sample(spoilt(message), count)) link.send(odd);
    for (const frame of ['', '{', 'null', '[]', Buffer.from([0xff, 0])]) link.socket.send(frame);
    const statuses = (await link.settle()).all('refused').map(({ code }) => ERROR_STATUS[code]);
    expect(statuses).toContain(400);
    expect(Math.max(...statuses)).toBeLessThan(500);
  }
  await listener.settle();
  await server.stop('SIGTERM');
  expect(server.log()).not.toMatch(/"level":"(warn|error)"/);
});
