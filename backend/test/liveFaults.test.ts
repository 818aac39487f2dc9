import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import fc from 'fast-check';
import { groupsApi } from '@dustline/core/api/groups';
import { HEARTBEAT_MS } from '@dustline/core/api/socket';
import { sosApi } from '@dustline/core/api/sos';
import { practicePack } from '@dustline/dev/region/packs';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { startServerProcess } from '@dustline/dev/server/serverProcess';
import { startStack, type Stack } from '@dustline/dev/server/stack';
import { ORIGIN } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { createLogger } from '../src/config/logger';
import { findPositionsOf } from '../src/models/position.model';
import { cableTo } from './support/cable';
import {
  byId,
  connect,
  eventually,
  quickMessage,
  raiseSos,
  shortRoute,
  twoRiding,
  TestLink,
} from './support/live';

let database: Awaited<ReturnType<typeof throwAwayDatabase>>;
let cable: Awaited<ReturnType<typeof cableTo>>;
let server: Stack;

beforeAll(async () => {
  database = await throwAwayDatabase();
  cable = await cableTo(database.url, 5432);
  const logger = Object.assign(createLogger('error'), { silent: true });
  server = await startStack(await practicePack(), { databaseUrl: cable.url, logger });
}, 300_000);

afterAll(async () => {
  await server.close();
  cable.close();
  await database.drop();
});

const CLOSED = { goingAway: 1001, cut: 1006, refused: 1008, tooLarge: 1009 };

test('heartbeats cut a half-open socket and one that never signs in, but not a quiet one', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const { anaLink: quiet, benLink: halfOpen } = await twoRiding(server);
  const nameless = new TestLink(server.url);
  await once(nameless.socket, 'open');
  const heartbeats = intervals.mock.calls.filter(([, ms]) => ms === HEARTBEAT_MS);
  intervals.mockRestore();

  halfOpen.socket.pause();
  for (let beats = 0; beats < 6; beats++) {
    for (const [beat] of heartbeats) beat();
    await quiet.take('heartbeat');
    await fetch(`${server.url}/health`);
  }
  halfOpen.socket.resume();
  expect([await halfOpen.closed, await nameless.closed]).toEqual([CLOSED.cut, CLOSED.cut]);
  expect(halfOpen.all('heartbeat')).toHaveLength(3);
  await quiet.settle();
});

test('a phone that never reads is cut off', async () => {
  const { ana, group, anaLink, benLink } = await twoRiding(server);
  anaLink.socket.close();
  for (let i = 0; i < 20; i++) {
    await ana.call(groupsApi.shareRoute, {
      ...byId(group),
      body: { route: routeAlong(practiceLine('hairpins')) },
    });
  }
  benLink.socket.pause();
  // Some 12 MB: more than the operating system will buffer.
  const updates = 600;
  await server.context.changes.commit(async (tx) => {
    for (let i = 0; i < updates; i++) tx.announce({ kind: 'scope', scopeId: group.id });
  });
  benLink.socket.removeAllListeners('message').resume();
  expect(await benLink.closed).toBe(CLOSED.cut);
});

test('too large a frame, too many messages and too many sockets are each refused', async () => {
  const { ana, group, anaLink, benLink } = await twoRiding(server);
  benLink.socket.send('x'.repeat(5000));
  expect(await benLink.closed).toBe(CLOSED.tooLarge);

  const [flood] = await Promise.all(Array.from({ length: 8 }, () => connect(server, ana)));
  await anaLink.take('refused', { code: 'limit_reached' });
  for (let i = 0; i < 1100; i++) flood.report([group]);
  expect(await flood.closed).toBe(CLOSED.refused);
  expect(flood.all('refused')).toMatchObject([{ code: 'rate_limited' }]);
});

test('no message, however odd, is an internal error or ends the connection', async () => {
  const { ana, group, anaLink } = await twoRiding(server);
  const id = randomUUID();
  const sound = [
    {
      type: 'position',
      ...ORIGIN,
      headingDeg: 0,
      speedKmh: 9,
      fixAgoS: 0,
      sentAt: 0,
      scopeIds: [group.id],
    },
    { type: 'sos', id, ...ORIGIN, reason: 'lost', heldAgoS: 0, fixAgoS: 0 },
    { type: 'sos:received', id },
    { type: 'auth', token: ana.token },
    quickMessage(group, { tappedAgoS: 0 }),
  ];
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(90, -90, 180, -1, 1e308, 5e-324, '\0', '🏍', null),
  );
  const spoilt = fc
    .constantFrom(...sound)
    .chain((message) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(message)), oddValue)
        .map(([field, value]) => JSON.stringify({ ...message, [field]: value })),
    );
  for (const text of [...fc.sample(spoilt, 400), '', '{', 'null', '[]']) anaLink.socket.send(text);
  const codes = new Set((await anaLink.settle()).all('refused').map(({ code }) => code));
  expect([...codes].sort()).toEqual(['conflict', 'invalid_input']);
});

test('without PostgreSQL riders still see each other, and all recovers when it is back', async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  cable.pull();
  anaLink.report([group], { lat: 1 });
  await benLink.sees(ana, { lat: 1 });
  const id = randomUUID();
  const unavailable = { code: 'unavailable' };
  anaLink.send({ type: 'sos', id });
  await anaLink.take('refused', { id, ...unavailable });
  await expect(raiseSos(ana, { id })).rejects.toMatchObject(unavailable);
  await expect(connect(server, ben)).rejects.toMatchObject(unavailable);

  cable.plugIn();
  anaLink.send({ type: 'sos', id });
  await benLink.take('sos', { alert: { id } });
  await eventually(async () =>
    expect(await findPositionsOf(server.context.db, ana.user.id)).toMatchObject([{ lat: 1 }]),
  );
});

test('on SIGTERM a server finishes its requests, saves positions, and exits', async () => {
  const { ana, group } = await twoRiding(server);
  const leaving = await startServerProcess({
    DATABASE_URL: database.url,
    REGION_DIR: await practicePack(),
    SMTP_URL: server.inbox.smtpUrl,
  });
  try {
    const link = await connect(leaving, ana);
    const headers = {
      authorization: `Bearer ${ana.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slowSos = request(`${leaving.url}/sos`, { method: 'POST', headers });
    await once(slowSos, 'continue');
    link.report([group], { lat: 7 });
    await link.settle();

    const exitCode = leaving.stop('SIGTERM');
    expect(await link.closed).toBe(CLOSED.goingAway);
    const id = randomUUID();
    const [response] = await once(slowSos.end(JSON.stringify({ id })), 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
    expect(await ana.call(sosApi.open)).toMatchObject([{ id }]);
    expect(await findPositionsOf(server.context.db, ana.user.id)).toMatchObject([{ lat: 7 }]);
  } finally {
    await leaving.stop();
  }
}, 120_000);

test.each([
  ['too_large', Array(2_000_000).fill(0)],
  ['invalid_input', Array(1000).fill([999, 999])],
])('a route of junk is refused as %s', async (code, geometry) => {
  const { ana, group } = await twoRiding(server);
  const body = { route: { ...shortRoute(), geometry } };
  await expect(ana.call(groupsApi.shareRoute, { ...byId(group), body })).rejects.toMatchObject({
    code,
  });
});
