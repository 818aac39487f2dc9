import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { at } from '../../core/test/support/lines';
import { findPositionsOf } from '../src/models/position.model';
import { removeExpired } from '../src/services/housekeeping.service';
import { byId, connect, eventually, groupOf, memberOf, twoRiding } from './support/live';
import { testServer } from './support/server';

const server = testServer();
const stored = ({ user }: TestRider) => findPositionsOf(server.context.db, user.id);

test('a burst is batched, only the latest is kept, and a newcomer gets it at once', async () => {
  const { ana, group, anaLink, benLink } = await twoRiding(server);
  for (let lat = 1; lat <= 40; lat++) anaLink.report([group], { lat });
  await benLink.sees(ana, { lat: 40, scopeId: group.id, headingDeg: 0, speedKmh: 50 });
  expect(benLink.positionsOf(ana).length).toBeLessThan(5);
  await eventually(async () => expect(await stored(ana)).toMatchObject([{ lat: 40 }]));

  const cleo = await server.signUp('Cleo');
  const cleoLink = await connect(server, cleo);
  await cleo.call(groupsApi.join, { body: group });
  expect((await cleoLink.settle()).positionsOf(ana)).toMatchObject([{ lat: 40 }]);
});

test('a position goes under its true sender, and only to the scopes that the phone names', async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  await groupOf(ana, ben);
  anaLink.report([group], { userId: ben.user.id });
  await anaLink.settle();
  await benLink.settle();
  expect(benLink.positionsOf(ana)).toMatchObject([{ scopeId: group.id }]);
  expect(benLink.positionsOf(ben)).toEqual([]);
});

test('an old or held-up fix keeps its age, and never replaces a newer one', async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  const sentAt = server.context.now() - 20_000;
  anaLink.report([group], { lat: 1, fixAgoS: 100, sentAt });
  expect((await benLink.sees(ana)).ts).toBeCloseTo(sentAt - 100_000, -3);
  anaLink.report([group], { lat: 2, fixAgoS: -3600, sentAt: sentAt + HOUR_MS });
  anaLink.report([group], { lat: 3, fixAgoS: 60 });
  await anaLink.settle();
  const [latest] = (await connect(server, ben)).positionsOf(ana);
  expect(latest.lat).toBe(2);
  expect(latest.ts).toBeLessThan(server.context.now() + 100);
});

test('a newcomer learns how long a rider has stood', async () => {
  const { ana, ben, group, anaLink } = await twoRiding(server);
  for (const driftM of [0, 20, -15]) {
    server.advanceClock(10 * MINUTE_MS);
    anaLink.report([group], { ...at(driftM, 0), speedKmh: 0 });
    await anaLink.settle();
  }
  const [{ ts, stillSince }] = (await connect(server, ben)).positionsOf(ana);
  expect((ts - stillSince) / MINUTE_MS).toBeCloseTo(20, 0);
});

test('a second phone left at home does not displace the one that is riding', async () => {
  const { ana, ben, group, anaLink } = await twoRiding(server);
  const atHome = await server.signIn(ana.user.email);
  anaLink.report([group], { lat: 1 });
  (await anaLink.settle()).socket.close();
  await anaLink.closed;

  const tablet = await connect(server, atHome);
  async function shownAfterTabletReports() {
    tablet.report([group], { lat: 2, speedKmh: 0 });
    await tablet.settle();
    return (await connect(server, ben)).positionsOf(ana).at(-1);
  }
  expect(await shownAfterTabletReports()).toMatchObject({ lat: 1 });
  await ana.call(authApi.signOut);
  expect(await shownAfterTabletReports()).toMatchObject({ lat: 2 });
});

test("a rider's own stop removes their position, and they still see the others", async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  anaLink.report([group]);
  await eventually(async () => expect(await stored(ana)).toHaveLength(1));
  anaLink.report([group]);
  await ana.call(scopesApi.setSharing, { ...byId(group), body: { sharing: false } });
  anaLink.report([group]);
  benLink.report([group]);

  await benLink.take('member:update', { member: { displayName: 'Ana', sharing: false } });
  await anaLink.sees(ben);
  await eventually(async () => expect(await stored(ben)).toHaveLength(1));
  expect(await stored(ana)).toEqual([]);
  expect((await connect(server, ben)).positionsOf(ana)).toEqual([]);
});

test('a removed rider gets not even the batch that was waiting to go', async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  for (const lat of [1, 2]) anaLink.report([group], { lat });
  await ana.call(scopesApi.removeMember, memberOf(group, ben));
  await benLink.take('member:update', { member: null });
  benLink.messages = [];
  anaLink.report([group], { lat: 3 });
  await anaLink.sees(ana, { lat: 3 });
  expect((await benLink.settle()).all('position')).toEqual([]);
});

test('signing out closes that phone at once, and deleting the account closes the rest', async () => {
  const { ana, anaLink } = await twoRiding(server);
  const tablet = await server.signIn(ana.user.email);
  const tabletLink = await connect(server, tablet);
  await ana.call(authApi.signOut);
  await anaLink.closed;
  await tabletLink.settle();
  await tablet.call(accountApi.remove);
  await tabletLink.closed;
  for (const link of [anaLink, tabletLink]) {
    expect(link.all('refused')).toMatchObject([{ code: 'unauthorized' }]);
  }
});

test('the last position of a rider who went silent is kept for 48 hours', async () => {
  const { ana, ben, group, anaLink } = await twoRiding(server);
  anaLink.report([group]);
  await eventually(async () => expect(await stored(ana)).toHaveLength(1));
  anaLink.socket.terminate();
  for (const [hours, count] of [
    [47, 1],
    [2, 0],
  ]) {
    server.advanceClock(hours * HOUR_MS);
    await removeExpired(server.context);
    expect((await connect(server, ben)).positionsOf(ana)).toHaveLength(count);
    expect(await stored(ana)).toHaveLength(count);
  }
});

test('a battery level travels with a position, and a faulty one is left out', async () => {
  const { ana, group, anaLink, benLink } = await twoRiding(server);
  anaLink.report([group], { batteryPct: 0 });
  await benLink.sees(ana, { batteryPct: 0 });
  anaLink.report([group], { lat: 7, batteryPct: -100 });
  await benLink.sees(ana, { lat: 7, batteryPct: undefined });
});
