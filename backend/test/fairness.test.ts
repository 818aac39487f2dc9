import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { authApi } from '@dustline/core/api/auth';
import { groupsApi } from '@dustline/core/api/groups';
import { placeApi } from '@dustline/core/api/places';
import { routingApi } from '@dustline/core/api/routing';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { encodeLine } from '@dustline/core/geo/polyline';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { apiClient } from '@dustline/dev/server/apiClient';
import { deafCall } from '@dustline/dev/server/deafCall';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { FairQueue } from '@dustline/region/fairQueue';
import { pacing } from '../src/bulk/pacing';
import type { Database } from '../src/config/database';
import { batching } from '../src/live/batching';
import { ensureUser } from '../src/models/user.model';
import { beginSession } from '../src/services/session.service';
import { byId, connect, eventually, groupOf, raiseSos, signUpAll, twoRiding } from './support/live';
import { testServer } from './support/server';

// Every rider here is on one network, as in a hotel.
const server = testServer();

const WAITING = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`;

const undoings: (() => unknown)[] = [];
afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(undoings.splice(0).map((undo) => undo()));
});

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

function stall({ token }: TestRider, requests: string[], headers = {}): Socket {
  const socket = deafCall(server.url, requests, { authorization: `Bearer ${token}`, ...headers });
  undoings.push(() => socket.destroy());
  return socket;
}

/** Counts those who have come to a queue, and those whom it has let in or dropped. */
function watch(queue: FairQueue) {
  const counts = { came: 0, entered: 0, dropped: 0 };
  jest.spyOn(queue, 'enter').mockImplementation((caller) => {
    const entering = FairQueue.prototype.enter.call(queue, caller);
    counts.came++;
    entering.then(
      () => counts.entered++,
      () => counts.dropped++,
    );
    return entering;
  });
  return (expected: Partial<typeof counts>) =>
    eventually(() => expect(counts).toMatchObject(expected));
}

/** Gives nobody a turn until it is freed, or the test ends. Its queue is the one with one slot. */
function occupyMainThread() {
  const { enter } = FairQueue.prototype;
  const waitingIds: unknown[] = [];
  let free!: () => void;
  const freed = new Promise<void>((resolve) => undoings.push((free = resolve)));
  jest.spyOn(FairQueue.prototype, 'enter').mockImplementation(async function (this: any, caller) {
    if (caller && this.plan.slots === 1 && this.plan.isBrief) {
      waitingIds.push(caller.riderId);
      await freed;
    }
    return enter.call(this, caller);
  });
  return {
    free,
    isAwaitedBy: (rider?: TestRider) =>
      eventually(() => expect(waitingIds).toStrictEqual([rider?.user.id])),
  };
}

const firstAnswer = async (socket: Socket) => String(await once(socket, 'data'));

/** Keeps a transaction open until the test ends. */
const hold = (db: Database, sql = 'SELECT') =>
  new Promise<void>((held) =>
    db.transaction(async (tx) => {
      await tx.rows(sql);
      await new Promise<void>((end) => undoings.push(end) && held());
    }),
  );

const share = async (rider: TestRider, group: { id: string }, points: number) =>
  rider.call(groupsApi.shareRoute, {
    ...byId(group),
    body: { route: sampleRoute('Ridge', points) },
  });

test("one rider's stuck queries keep out no acknowledgement or new socket, nor their own SOS", async () => {
  const { ana, ben } = await twoRiding(server);
  await hold(server.context.db, 'LOCK places');
  times(30, (i) => stall(ana, [`GET /search?q=Vall${i}`]));
  await eventually(async () =>
    expect((await server.context.db.rows(WAITING)).length).toBeGreaterThan(1),
  );

  const alert = await raiseSos(ana);
  expect((await ben.call(sosApi.ack, byId(alert))).acks).toEqual([ben.user.id]);
  await (await connect(server, ben)).take('sos:open', { alerts: [{ id: alert.id }] });
});

test('a token that this server has never seen does not queue with made-up ones', async () => {
  const { ana, ben, benLink } = await twoRiding(server);
  const { db, sosDb, queues, knownTokens } = server.context;
  const strangers = { network: '127.0.0.1' };
  await Promise.all([
    ...times(2, () => hold(sosDb.for(strangers))),
    ...times(5, () => hold(db.for(strangers))),
    ...times(4, async () => undoings.push(await queues.newSockets.enter(strangers))),
  ]);
  const madeUp = Promise.all(
    times(20, () =>
      raiseSos({ ...ana, call: apiClient(server.url, randomUUID()) }).catch(({ code }) => code),
    ),
  );
  const unseen = (rider: TestRider) => {
    knownTokens.note(rider.token, undefined);
    return rider;
  };
  const { id } = await raiseSos(unseen(ana));
  await benLink.take('sos', { alert: { id } });
  expect((await unseen(ben).call(sosApi.ack, byId({ id }))).acks).toEqual([ben.user.id]);
  await (await connect(server, unseen(ben))).take('sos:open', { alerts: [{ id }] });
  expect(await madeUp).toEqual(Array(20).fill('unauthorized'));
});

test('five hundred unknown tokens take one query', async () => {
  const { token, user } = await server.signUp('Ana');
  const { sosDb, knownTokens } = server.context;
  const queries = jest.spyOn(sosDb, 'rows');
  const tokens = [...times(499, () => randomUUID()), token];
  const found = await Promise.all(tokens.map((one) => knownTokens.lookUpUnknown(one)));
  expect(found.map((session) => session?.userId)).toEqual([...Array(499), user.id]);
  expect(queries.mock.calls.filter(([sql]) => sql.includes('token_hash'))).toHaveLength(1);
});

test('the first answer to an alert waits for no others, and the rest go together', async () => {
  const batches: string[][] = [];
  const answer = batching<string>(async (_alertId, names) => void batches.push(names), 1);
  void answer('alert', 'Ana');
  await Promise.resolve();
  expect(batches).toEqual([['Ana']]);
  await Promise.all([answer('alert', 'Ben'), answer('alert', 'Cai')]);
  expect(batches).toEqual([['Ana'], ['Ben', 'Cai']]);
});

test("a token that has been signed out loses its rider's share", async () => {
  const { call, token, user } = await server.signUp('Ana');
  expect(server.context.knownTokens.riderOf(token)).toBe(user.id);
  await call(authApi.signOut);
  await expect(call(authApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(server.context.knownTokens.riderOf(token)).toBeUndefined();
});

test.each([
  ['a leg', spots.pass],
  ['a refusal', { lat: 0, lon: 0 }],
])('%s is kept from a session that another server has just ended', async (_what, to) => {
  const { call, user } = await server.signUp('Ana');
  await server.context.db.rows('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  const leg = call(routingApi.leg, { body: { from: spots.vallpols, to } });
  await expect(leg).rejects.toMatchObject({ code: 'unauthorized' });
});

test('slow uploads from eight accounts leave room for a route, and are dropped as they go', async () => {
  const [ana, ...slow] = await signUpAll(server, ...Array(9).fill('Rider'));
  const largeCalls = watch(server.context.queues.largeCalls);
  const uploads = times(48, (i) => stall(slow[i % 8], ['POST /events'], { 'content-length': 1e7 }));
  await largeCalls({ came: 48 });
  expect((await share(ana, await groupOf(ana), 6000)).routes).toHaveLength(1);

  const waiting = share(slow[0], await groupOf(slow[0]), 6000);
  for (const upload of uploads) upload.destroy();
  expect((await waiting).routes).toHaveLength(1);
});

test('of twenty unread exports four are begun, and the rest go with their callers', async () => {
  const ana = await server.signUp('Ana');
  await share(ana, await groupOf(ana), 5);
  await server.context.db.rows(
    `UPDATE shared_routes SET route = repeat('1', 16e6::int) WHERE owner_id = $1`,
    [ana.user.id],
  );
  const largeCalls = watch(server.context.queues.largeCalls);
  times(4, () => stall(ana, ['GET /me/export']));
  await largeCalls({ entered: 4 });
  const rest = times(16, () => stall(ana, ['GET /me/export']));
  await largeCalls({ came: 20 });
  for (const call of rest) call.destroy();
  await largeCalls({ entered: 4, dropped: 16 });
});

test('pipelined requests are answered one by one, and too many end the connection', async () => {
  const ana = await server.signUp('Ana');
  const polite = stall(ana, Array(5).fill('GET /health'));
  let answers = '';
  polite.on('data', (text) => (answers += text));
  await eventually(() => expect(answers.match(/200 OK/g)).toHaveLength(5));

  const image = jest.spyOn(server.context.region.tiles, 'image');
  image.mockReturnValue(new Promise(() => {}));
  const tiles = (count: number) => Array(count).fill('GET /tiles/street/0/0/0');
  await once(stall(ana, tiles(102)).resume(), 'close');
  const gradual = stall(ana, tiles(101)).resume();
  await eventually(() => expect(image).toHaveBeenCalled());
  gradual.write('GET /health HTTP/1.1\r\nhost: dustline\r\n\r\n');
  await once(gradual, 'close');
  expect(image).toHaveBeenCalledTimes(1);
});

test('an SOS, its acknowledgement and a socket wait for no turn at the main thread', async () => {
  const { ana, ben } = await twoRiding(server);
  const mainThread = occupyMainThread();
  const ordinary = firstAnswer(stall(ben, ['GET /me']));
  await mainThread.isAwaitedBy(ben);

  const alert = await raiseSos(ana);
  expect(await firstAnswer(stall(ben, [`POST /sos/${alert.id}/ack`]))).toContain('acknowledged');
  await (await connect(server, ben)).take('sos:open', { alerts: [{ id: alert.id }] });
  mainThread.free();
  expect(await ordinary).toContain('200 OK');
});

test("only one of a rider's calls about alerts goes first at a time", async () => {
  const { ana } = await twoRiding(server);
  const mainThread = occupyMainThread();
  const unfinished = times(2, () => stall(ana, ['POST /sos'], { 'content-length': 99 }));
  await mainThread.isAwaitedBy(ana);
  await Promise.all(unfinished.map((call) => once(call.end().resume(), 'close')));
  expect((await raiseSos(ana)).state).toBe('active');
});

test('a connection that is silent at first is served, and one that ends unused is closed', async () => {
  const ana = await server.signUp('Ana');
  await once(stall(ana, []).end().resume(), 'close');

  const mainThread = occupyMainThread();
  const shy = stall(ana, []);
  await mainThread.isAwaitedBy();
  mainThread.free();
  shy.write('GET /health HTTP/1.1\r\nhost: dustline\r\n\r\n');
  expect(await firstAnswer(shy)).toContain('200 OK');
});

test('a backlog waits while a burst of connections is accepted, but not for ever', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const listener = new EventEmitter();
  const paced = pacing(listener);
  const work = jest.fn();
  async function accept(count: number) {
    for (let i = 0; i < count; i++) await nextTurn(listener.emit('connection'));
  }
  const burst = accept(20);
  const backlog = Promise.all(times(50, () => paced(work)));
  await burst;
  expect(work).not.toHaveBeenCalled();
  clock.mockReturnValue(1000);
  await accept(20);
  expect(work.mock.calls.length).toBeGreaterThanOrEqual(19);
  expect(work.mock.calls.length).toBeLessThanOrEqual(21);
  await backlog;
});

test("sixty riders all get one route's pack at once", async () => {
  const { context } = server;
  const riders = await Promise.all(
    times(60, async (i) => {
      const user = await ensureUser(context.db, `guest${i}@example.com`);
      const token = await beginSession(context, user.id);
      return { user, token, call: apiClient(server.url, token) };
    }),
  );
  const group = await groupOf(riders[0], ...riders.slice(1));
  const [{ id: routeId }] = (await share(riders[0], group, 5)).routes;
  const geometry = practiceLine('climb');
  const answers = await Promise.allSettled(
    riders.flatMap(({ call }) => [
      call(scopesApi.route, { params: { id: group.id, routeId } }),
      call(routingApi.graphSize, { body: { geometry } }),
      call(routingApi.graph, { body: { geometry } }),
      call(placeApi.corridor, { query: { kind: 'fuel', polyline: encodeLine(geometry) } }),
      fetch(`${server.url}/tiles/topo/0/0/0`).then((tile) => tile.blob()),
    ]),
  );
  expect(answers.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('a query has its time limit from its own transaction, which is all that a pooler keeps', async () => {
  const { db } = server.context;
  const limit = `SELECT setting, reset_val AS "atStart" FROM pg_settings WHERE name = 'statement_timeout'`;
  const expected = { setting: '10000', atStart: '0' };
  expect([await db.row(limit), await db.transaction((tx) => tx.row(limit))]).toEqual([
    expected,
    expected,
  ]);
});

test('a transaction is undone if the query that travels with its commit fails', async () => {
  const { db } = server.context;
  const failing = db.transaction(
    (tx) => ensureUser(tx, 'undone@example.com'),
    (tx) => tx.rows('SELECT 1 / 0'),
  );
  await expect(failing).rejects.toThrow('division by zero');
  expect(await db.rows(`SELECT FROM users WHERE email = 'undone@example.com'`)).toEqual([]);
});
