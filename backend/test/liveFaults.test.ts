import { once } from 'node:events';
import { HEARTBEAT_MS } from '@dustline/core/api/socket';
import { connect, twoRiding, TestLink } from './support/live';
import { testServer } from './support/server';

const server = testServer();

const CLOSED = { cut: 1006, refused: 1008, tooLarge: 1009 };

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
  const { group, anaLink, benLink } = await twoRiding(server);
  anaLink.socket.close();
  benLink.socket.pause();
  // Each is a megabyte, and together they are more than the operating system will buffer.
  const updates = 30;
  await server.context.db.rows(`UPDATE scopes SET name = repeat('x', 1e6::int) WHERE id = $1`, [
    group.id,
  ]);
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
