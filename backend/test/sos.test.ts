import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import { ORIGIN } from '../../core/test/support/lines';
import { removeExpired } from '../src/services/housekeeping.service';
import {
  byId,
  connect,
  eventOf,
  eventually,
  groupOf,
  moveEvent,
  raiseSos,
  signUpAll,
} from './support/live';
import { testServer } from './support/server';

const server = testServer();

test('an alert is received, acknowledged and resolved, once for each rider', async () => {
  const riders = await signUpAll(server, 'Ana', 'Ben', 'Cleo');
  const [ana, ben, cleo] = riders;
  const group = await groupOf(ana, ben, cleo);
  await groupOf(ana, ben);
  await ana.call(scopesApi.setSharing, { ...byId(group), body: { sharing: false } });
  const [anaLink, benLink, cleoLink] = await Promise.all(
    riders.map((rider) => connect(server, rider)),
  );

  const id = randomUUID();
  anaLink.send({ type: 'sos', id, ...ORIGIN });
  await anaLink.take('sos', {
    alert: { id, receiverCount: 2, receivedCount: 0, canResolve: true },
  });
  await cleoLink.take('sos', {
    alert: {
      ...ORIGIN,
      senderId: ana.user.id,
      scopeId: group.id,
      state: 'active',
      canResolve: false,
    },
  });
  expect((await benLink.settle()).all('sos')).toHaveLength(1);
  await eventually(() =>
    expect(server.push.delivered.map(({ userId }) => userId).sort()).toEqual(
      [ben.user.id, cleo.user.id].sort(),
    ),
  );

  for (const link of [anaLink, cleoLink, cleoLink]) link.send({ type: 'sos:received', id });
  await anaLink.take('sos', { alert: { receivedCount: 1, state: 'active' } });
  benLink.send({ type: 'sos:ack', id });
  const acknowledged = { state: 'acknowledged', acks: [ben.user.id], ackNames: ['Ben'] };
  await anaLink.take('sos:ack', { alert: { ...acknowledged, receivedCount: 2 } });
  expect(await cleo.call(sosApi.open)).toMatchObject([acknowledged]);

  anaLink.send({ type: 'sos:resolve', id });
  await cleoLink.take('sos', { alert: { state: 'resolved', resolvedByName: 'Ana' } });
  expect(await raiseSos(ana, { id })).toMatchObject({ state: 'resolved' });
  expect(await cleo.call(sosApi.open)).toEqual([]);
});

test('a repeat adds a reason or a later position, and otherwise tells nobody', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await groupOf(ana, ben);
  const benLink = await connect(server, ben);
  const id = randomUUID();
  const bare = { id, lat: undefined, lon: undefined };
  for (const alert of await Promise.all([1, 2, 3].map(() => raiseSos(ana, bare)))) {
    expect(alert).toMatchObject({ version: 1, lat: null, fixAgoS: null, reason: null });
  }
  await raiseSos(ana, { id, lat: 2, fixAgoS: 300 });
  await raiseSos(ana, { id, lat: 2, fixAgoS: 300 });
  await raiseSos(ana, { ...bare, reason: 'crash' });
  const alert = await raiseSos(ana, { id, lat: 1, fixAgoS: 600 });
  expect(alert).toMatchObject({ lat: 2, reason: 'crash', fixAgoS: expect.closeTo(300, -2) });
  expect((await benLink.settle()).all('sos').map((sos) => sos.alert.version)).toEqual([1, 2, 3]);
  await expect(raiseSos(ben, { id })).rejects.toMatchObject({ code: 'conflict' });
});

test('ages from a clock that was reset do not stop an alert', async () => {
  const alert = await raiseSos(await server.signUp('Ana'), { heldAgoS: -1e9, fixAgoS: 1e300 });
  expect(alert.heldAgoS).toBeLessThan(60);
  expect(alert).toMatchObject({ state: 'active', scopeId: null, receiverCount: 0 });
});

test('an event counts if it was live at the hold, and the alert outlives it', async () => {
  const [olga, rita, future] = await signUpAll(server, 'Olga', 'Rita', 'Future');
  const event = await eventOf({ state: 'live' }, olga, rita);
  await eventOf({ state: 'scheduled' }, future, rita);
  await moveEvent(olga, event, 'ended');
  server.advanceClock(5 * MINUTE_MS);

  expect(await raiseSos(rita, { heldAgoS: 60 })).toMatchObject({ receiverCount: 0 });
  const { id } = await raiseSos(rita, { heldAgoS: 600 });
  expect(await future.call(sosApi.open)).toEqual([]);
  server.advanceClock(28 * DAY_MS - MINUTE_MS);
  await removeExpired(server.context);
  await (await connect(server, olga)).take('sos:open', { alerts: [{ id, canResolve: true }] });

  await olga.call(sosApi.resolve, byId({ id }));
  await removeExpired(server.context);
  expect((await olga.call(scopesApi.mine)).events).toEqual([]);
});

test('a repeat after the clock has jumped does not reach an event that ended before the hold', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await eventOf({ state: 'ended' }, ana, ben);
  server.advanceClock(60_000);
  const { id } = await raiseSos(ben);
  await raiseSos(ben, { id, heldAgoS: 3600 });
  expect(await ana.call(sosApi.open)).toEqual([]);
});

test('an open alert follows membership, survives its group, and goes with its sender', async () => {
  const [ana, ben, rescuer] = await signUpAll(server, 'Ana', 'Ben', 'Rescuer');
  const { id } = await raiseSos(ana);
  const group = await groupOf(ben, ana);
  expect(await ana.call(sosApi.open)).toMatchObject([{ receiverCount: 1 }]);

  const [benLink, rescuerLink] = await Promise.all([
    connect(server, ben),
    connect(server, rescuer),
  ]);
  await rescuerLink.take('sos:open', { alerts: [] });
  await rescuer.call(groupsApi.join, { body: group });
  await rescuerLink.take('sos:open', { alerts: [{ id }] });
  await rescuer.call(scopesApi.leave, byId(group));
  await rescuerLink.take('sos:open', { alerts: [] });

  await ben.call(groupsApi.delete, byId(group));
  expect(await ben.call(sosApi.open)).toMatchObject([{ id }]);
  await ana.call(accountApi.remove);
  await benLink.take('sos:open', { alerts: [] });
});

test('a rider who connects just as an alert is raised ends up holding it', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  await groupOf(ana, ben);
  for (let round = 0; round < 15; round++) {
    const [link, { id }] = await Promise.all([connect(server, ben), raiseSos(ana)]);
    const held = (await link.settle()).messages.reduce<string[]>((ids, message) => {
      if (message.type === 'sos:open') return message.alerts.map((alert) => alert.id);
      return message.type === 'sos' ? [...ids, message.alert.id] : ids;
    }, []);
    expect(held).toContain(id);
    link.socket.close();
  }
});

test('an owner or crew closes it for their own riders only, who then learn no more of it', async () => {
  const [ana, olga, rita, ben] = await signUpAll(server, 'Ana', 'Olga', 'Rita', 'Ben');
  await eventOf({ state: 'live' }, olga, ana, rita);
  await groupOf(ben, ana);
  const ritaLink = await connect(server, rita);
  const { id } = await raiseSos(ana);
  const closed = { state: 'resolved', resolvedByName: 'Olga', lat: null };
  expect(await olga.call(sosApi.resolve, byId({ id }))).toMatchObject(closed);
  await ritaLink.take('sos', { alert: closed });

  expect(await raiseSos(ana, { id, lat: 7 })).toMatchObject({
    state: 'active',
    receiverCount: 1,
    closedFor: ['Three passes'],
  });
  expect(await ben.call(sosApi.open)).toMatchObject([{ lat: 7, canResolve: true, closedFor: [] }]);
  expect(await rita.call(sosApi.open)).toEqual([]);
  expect(await olga.call(sosApi.resolve, byId({ id }))).toMatchObject(closed);
  expect((await ritaLink.settle()).all('sos').map(({ alert }) => alert.lat)).not.toContain(7);

  await ben.call(sosApi.resolve, byId({ id }));
  expect(await ana.call(sosApi.open)).toEqual([]);
});

test('an open alert reaches an event as it goes live', async () => {
  const [ana, olga] = await signUpAll(server, 'Ana', 'Olga');
  const event = await eventOf({ state: 'scheduled' }, olga, ana);
  const { id } = await raiseSos(ana);
  await moveEvent(olga, event, 'live');
  expect(await olga.call(sosApi.open)).toMatchObject([{ id }]);
});
