import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket } from 'ws';
import { scopesApi } from '@dustline/core/api/scopes';
import { distanceM } from '@dustline/core/geo/point';
import { connect, eventOf, groupOf, moveEvent, raiseSos } from '../../backend/test/support/live';
import { testServer } from '../../backend/test/support/server';
import { at, northward } from '../../core/test/support/lines';
import { startConvoy } from '../riders/convoy';
import { startEchoServer } from '../riders/echoServer';
import { serveTools } from '../server/tools';

const server = testServer();
const line = northward([0], [5000]);

test('simulated riders agree to share when their event goes live, and ride as told', async () => {
  const olga = await server.signUp('Olga');
  const event = await eventOf({ state: 'scheduled' }, olga);
  const [last, first] = await startConvoy(server, event, line, { count: 2, gapM: 2000 });
  const link = await connect(server, olga);
  await moveEvent(olga, event, 'live');
  await link.sees(first.account, { headingDeg: 0, speedKmh: 50 });
  await link.sees(last.account);

  first.ride({ backwards: true });
  last.ride({ atM: 100, asideM: 300, speedKmh: 0 });
  await link.sees(first.account, { headingDeg: 180 });
  expect(distanceM(await link.sees(last.account, { speedKmh: 0 }), at(300, 100))).toBeLessThan(3);
});

test("the panel's orders reach a rider through the real server", async () => {
  const ana = await server.signUp('Ana');
  const invitation = await groupOf(ana);
  const link = await connect(server, ana);
  const tools = serveTools(server, '127.0.0.1', { app: 0, tools: 0 });
  await once(tools, 'listening');
  const give = (order: string) =>
    fetch(`http://127.0.0.1:${(tools.address() as AddressInfo).port}/riders/${order}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ invitation, line, atM: 0 }),
    });

  for (const order of ['join', 'puncture', 'sos']) await give(order);
  await link.take('quick', { message: { kind: 'puncture' } });
  await link.take('sos', { alert: { reason: 'crash' } });
  const { id } = await raiseSos(ana);
  await link.take('sos', { alert: { id, receivedCount: 8 } });
  await give('acknowledge');
  await link.take('sos:ack', { alert: { id } });
  await give('leave');
  expect((await ana.call(scopesApi.mine)).groups[0].members).toHaveLength(1);
  tools.close();
});

test('the echo server passes a message to the others in its scope only', async () => {
  const echo = await startEchoServer();
  const heard: string[][] = [[], [], []];
  const sockets = heard.map((texts) =>
    new WebSocket(echo.url).on('message', (data) => texts.push(String(data))),
  );
  const roundTrip = (socket: WebSocket) => {
    socket.ping();
    return once(socket, 'pong');
  };
  await Promise.all(sockets.map((socket) => once(socket, 'open')));
  for (const [from, scopeId] of ['west', 'east', 'east'].entries()) {
    sockets[from].send(JSON.stringify({ scopeId, from }));
    await roundTrip(sockets[from]);
  }
  await Promise.all(sockets.map(roundTrip));
  echo.close();
  expect(heard).toEqual([[], ['{"scopeId":"east","from":2}'], []]);
});
