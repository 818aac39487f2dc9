import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { byCollection } from '@dustline/core/collection/shared';
import { MAX_SCOPES_PER_RIDER } from '@dustline/core/api/socket';
import { MINUTE_MS } from '@dustline/core/time';
import {
  byId,
  connect,
  eventPlan,
  groupOf,
  memberOf,
  quickMessage,
  raiseSos,
  shortRoute,
  signUpAll,
  eventually,
} from './support/live';
import { testServer } from './support/server';

const server = testServer();
const notFound = { code: 'not_found' };

test('a code has no look-alikes and is taken however it is typed', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { code, id } = await groupOf(ana);
  expect(code).toMatch(/^[^0OQ1IL2Z5S8BUV]{6}$/);
  const [anaLink, benLink] = await Promise.all([connect(server, ana), connect(server, ben)]);

  const typed = ` ${code.slice(0, 3).toLowerCase()} – ${code.slice(3)}\u200B\n`;
  const joins = [typed, code].map((text) => ben.call(groupsApi.join, { body: { code: text } }));
  for (const { members } of await Promise.all(joins)) {
    expect(members).toMatchObject([
      { displayName: 'Ana', sharing: true },
      { displayName: 'Ben', sharing: true, scopeType: 'group', scopeId: id, role: 'member' },
    ]);
  }
  await anaLink.take('member:update', { member: { displayName: 'Ben' } });
  await benLink.take('group:update', { group: { id } });

  await ben.call(authApi.updateMe, { body: { vehicle: 'Ténéré' } });
  await anaLink.take('member:update', { member: { vehicle: 'Ténéré' } });
});

test('ten wrong codes stop a rider from trying even the right one', async () => {
  const [ana, guesser, ben] = await signUpAll(server, 'Ana', 'Guesser', 'Ben');
  const { code } = await groupOf(ana);
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, i) =>
      guesser
        .call(groupsApi.join, { body: { code: `0000${10 + i}` } })
        .catch((error) => error.code),
    ),
  );
  expect(guesses.filter((answer) => answer === 'not_found')).toHaveLength(10);
  await expect(guesser.call(groupsApi.join, { body: { code } })).rejects.toThrow('wrong codes');
  expect((await ben.call(groupsApi.join, { body: { code } })).members).toHaveLength(2);
});

test('a removed member can come back only by being given a new code', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const benLink = await connect(server, ben);
  await ana.call(scopesApi.removeMember, memberOf(group, ben));
  await expect(ben.call(groupsApi.join, { body: group })).rejects.toThrow('has removed you');
  const { code } = await ana.call(groupsApi.replaceCode, byId(group));

  await benLink.take('member:update', { userId: ben.user.id, member: null });
  expect((await benLink.settle()).all('group:update')).toEqual([]);
  await expect(ben.call(groupsApi.join, { body: group })).rejects.toMatchObject(notFound);
  expect((await ben.call(groupsApi.join, { body: { code } })).members).toHaveLength(2);
});

test('leaving just before a removal does not dodge it', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  await ben.call(scopesApi.leave, byId(group));
  await ana.call(scopesApi.removeMember, memberOf(group, ben));
  await expect(ben.call(groupsApi.join, { body: group })).rejects.toThrow('has removed you');
});

test('a group passes to its longest-standing member, and goes with the last', async () => {
  const [ana, ben, cleo] = await signUpAll(server, 'Ana', 'Ben', 'Cleo');
  const group = await groupOf(ana, ben, cleo);
  const cleoLink = await connect(server, cleo);

  await ana.call(scopesApi.leave, byId(group));
  await cleoLink.take('group:update', { group: { ownerId: ben.user.id } });
  await ben.call(accountApi.remove);
  await cleoLink.take('group:update', { group: { ownerId: cleo.user.id, members: [{}] } });
  await cleo.call(scopesApi.leave, byId(group));
  await expect(ana.call(groupsApi.join, { body: group })).rejects.toMatchObject(notFound);
});

test('a group still has an owner after its first two members go at once', async () => {
  const [ana, ben, cleo] = await signUpAll(server, 'Ana', 'Ben', 'Cleo');
  await Promise.all([groupOf(ana, ben, cleo), groupOf(ben, ana, cleo)]);
  await Promise.all([ana.call(accountApi.remove), ben.call(accountApi.remove)]);
  const { groups } = await cleo.call(scopesApi.mine);
  expect(groups.map(({ ownerId }) => ownerId)).toEqual([cleo.user.id, cleo.user.id]);
});

test('deleting a group takes it from its members at once', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const benLink = await connect(server, ben);
  await ana.call(groupsApi.delete, byId(group));
  await benLink.take('member:update', { scopeId: group.id, userId: ben.user.id, member: null });
  expect(await ben.call(scopesApi.mine)).toEqual({ groups: [], events: [] });
});

test('sharing a route again replaces its copy', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const route = shortRoute();
  await ben.call(groupsApi.shareRoute, { ...byId(group), body: { route } });
  const renamed = { ...route, name: 'Ridge 🏔 "high"' };
  const { routes } = await ben.call(groupsApi.shareRoute, {
    ...byId(group),
    body: { route: renamed },
  });
  expect(routes).toMatchObject([{ name: renamed.name, ownerId: ben.user.id }]);
  expect(
    await ana.call(scopesApi.route, { params: { id: group.id, routeId: routes[0].id } }),
  ).toEqual({ ...renamed, id: routes[0].id, ownerId: ben.user.id });
});

test('parallel requests cannot take a rider past the limit of groups', async () => {
  const joiner = await server.signUp('Joiner');
  const results = await Promise.allSettled(
    Array.from({ length: MAX_SCOPES_PER_RIDER + 3 }, () => groupOf(joiner)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(3).fill({ reason: { code: 'limit_reached' } }),
  );
});

test('a quick message reaches the group and those who were away, until it expires', async () => {
  const [ana, ben, cleo] = await signUpAll(server, 'Ana', 'Ben', 'Cleo');
  const group = await groupOf(ana, ben, cleo);
  const [anaLink, benLink] = await Promise.all([connect(server, ana), connect(server, ben)]);
  const sent = quickMessage(group, { tappedAgoS: 600 });
  anaLink.send(sent);
  const message = { id: sent.id, kind: 'puncture', senderName: 'Ana', position: sent.position };
  await anaLink.take('quick', { message });
  await benLink.take('quick', { message });

  server.advanceClock(19 * MINUTE_MS);
  const late = await (await connect(server, cleo)).take('quick', { message });
  expect(late.message.tappedAgoS / 60).toBeCloseTo(29, 0);
  server.advanceClock(MINUTE_MS);
  expect((await connect(server, cleo)).all('quick')).toEqual([]);
  anaLink.send({ ...sent, tappedAgoS: 1800 });
  await anaLink.take('refused', { id: sent.id, code: 'conflict' });
});

test("a rider's export holds their own doings and nobody else's position", async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  (await connect(server, ben)).report([group], { lat: 12.345 });
  (await connect(server, ana)).report([group], { lat: 43.21 });
  await raiseSos(ben, { lat: 12.345 });
  const { id } = await raiseSos(ana);
  await eventually(async () => {
    const data = await ana.call(accountApi.exportData);
    expect(data).toMatchObject({
      groups: [{ name: group.name, membership: { userId: ana.user.id } }],
      lastPositions: [{ lat: 43.21 }],
      sosAlerts: [{ id }],
    });
    expect(JSON.stringify(data)).not.toContain('"lat":12.345');
  }, 500);
});

test('creating a group or an event again makes no second one, and takes over nobody’s', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = { id: randomUUID(), name: 'Dust' };
  const event = eventPlan({ id: randomUUID() });
  await Promise.all(
    [1, 2].flatMap(() => [
      ana.call(groupsApi.create, { body: group }),
      ana.call(eventsApi.create, { body: event }),
    ]),
  );
  await expect(
    ben.call(groupsApi.create, { body: { ...group, name: 'Mine' } }),
  ).rejects.toMatchObject({ code: 'conflict' });
  expect(await ana.call(scopesApi.mine)).toMatchObject({
    groups: [group],
    events: [{ name: event.name, riderCount: 1 }],
  });
});

test('every blocked track waits for a rider who is away, and of other kinds the latest', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const link = await connect(server, ana);
  const sent = ['regroup', 'track-blocked', 'track-blocked', 'regroup'].map((kind, i) =>
    quickMessage(group, { kind, tappedAgoS: 900 - 200 * i }),
  );
  for (const message of [...sent, sent[1]]) link.send(message);
  await link.settle();
  expect((await connect(server, ben)).all('quick').map(({ message }) => message.id)).toEqual(
    sent.slice(1).map(({ id }) => id),
  );
});

test('a collection is shared as one, follows its owner’s changes, and is removed as one', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id } = await groupOf(ana, ben);
  const routes = Array.from({ length: 22 }, (_, i) => ({ ...shortRoute(), name: `Day ${i + 1}` }));
  const collection = { id: randomUUID(), name: 'Tour', routeIds: routes.map((route) => route.id) };
  const share = (rider, route, changes = {}) =>
    rider.call(groupsApi.shareRoute, {
      params: { id },
      body: { route, collection: { ...collection, ...changes } },
    });
  const listed = (group) =>
    byCollection(group.routes).map((all) => [
      all[0].collection!.name,
      ...all.map(({ name }) => name),
    ]);
  for (const route of routes) await share(ana, route);

  await share(ben, routes[0], { name: 'Ben’s', routeIds: [routes[0].id] });
  const group = await share(ana, routes[2], {
    name: 'Short',
    routeIds: [routes[2].id, routes[1].id],
  });
  expect(listed(group).sort()).toEqual([
    ['Ben’s', 'Day 1'],
    ['Short', 'Day 3', 'Day 2'],
  ]);
  await expect(share(ana, shortRoute())).rejects.toMatchObject({ code: 'invalid_input' });

  const routeId = group.routes.find(({ name }) => name === 'Day 2').id;
  const left = await ana.call(groupsApi.unshareCollection, { params: { id, routeId } });
  expect(listed(left)).toEqual([['Ben’s', 'Day 1']]);
});
