import { authApi } from '@dustline/core/api/auth';
import { communityApi } from '@dustline/core/api/community';
import { groupsApi } from '@dustline/core/api/groups';
import { travel, type LatLon } from '@dustline/core/geo/point';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { convoyFixes } from '../../core/test/support/convoy';
import { findPresence } from '../src/models/community.model';
import { byId, connect, eventually, groupOf, type TestLink } from './support/live';
import { testServer } from './support/server';

const server = testServer();
const optedIn = (name: string) => server.signUp(name, { communityVisible: true, vehicle: 'KLR' });
const nearby = (rider: TestRider, body: LatLon) => rider.call(communityApi.nearby, { body });
const namesNear = async (rider: TestRider, place: LatLon) =>
  (await nearby(rider, place)).map(({ displayName }) => displayName);

test('opted-in riders within 25 km are listed, nearest first and without a position', async () => {
  const town = { lat: 10, lon: 179.99 };
  for (const [name, km] of [
    ['Far', 20],
    ['Near', 4],
    ['Beyond', 30],
  ] as const) {
    await nearby(await optedIn(name), travel(town, 90, km * 1000));
  }
  const hidden = await server.signUp('Hidden');
  await nearby(hidden, town);
  server.advanceClock(12 * MINUTE_MS);

  const card = {
    id: expect.any(String),
    vehicle: 'KLR',
    lastSeenAgoS: 600,
    memberSince: expect.stringMatching(/^\d{4}-\d\d$/),
  };
  expect(await nearby(await server.signUp('Asker'), town)).toEqual([
    { ...card, displayName: 'Near', roughDistanceM: 5000 },
    { ...card, displayName: 'Far', roughDistanceM: 25_000 },
  ]);
  expect(await findPresence(server.context.db, hidden.user.id)).toBeUndefined();
  server.advanceClock(48 * HOUR_MS);
  expect(await nearby(hidden, town)).toEqual([]);
});

test('a rider is listed from their live link, and forgotten on opting out', async () => {
  const town = { lat: 20, lon: 20 };
  const [ana, ben] = await Promise.all([optedIn('Ana'), server.signUp('Ben')]);
  (await connect(server, ana)).report([], { ...town, community: true });
  await eventually(async () => expect(await namesNear(ben, town)).toEqual(['Ana']));
  await ana.call(authApi.updateMe, { body: { communityVisible: false } });
  expect(await findPresence(server.context.db, ana.user.id)).toBeUndefined();
});

test('a block hides both riders from each other until it is lifted', async () => {
  const town = { lat: 30, lon: 30 };
  const [ana, ben] = await Promise.all([optedIn('Ana'), optedIn('Ben')]);
  await nearby(ben, town);
  await ana.call(communityApi.block, byId(ben.user));
  expect([await namesNear(ana, town), await namesNear(ben, town)]).toEqual([[], []]);
  expect(await ana.call(communityApi.blocked)).toMatchObject([{ displayName: 'Ben' }]);
  await ben.call(communityApi.unblock, byId(ana.user));
  expect(await namesNear(ben, town)).toEqual([]);
  await ana.call(communityApi.unblock, byId(ben.user));
  expect(await namesNear(ben, town)).toEqual(['Ana']);
});

test('the list of blocks never shows what a rider has changed out of sight', async () => {
  const [ana, ben] = await Promise.all([optedIn('Ana'), optedIn('Ben')]);
  await ana.call(groupsApi.delete, byId(await groupOf(ana, ben)));
  await ana.call(communityApi.block, byId(ben.user));
  const body = { communityVisible: false, displayName: 'New name', vehicle: 'New bike' };
  await ben.call(authApi.updateMe, { body });
  expect(await ana.call(communityApi.blocked)).toEqual([
    { id: ben.user.id, displayName: 'Ben', vehicle: 'KLR' },
  ]);

  await ben.call(communityApi.block, byId(ana.user));
  expect(await ben.call(communityApi.blocked)).toEqual([
    { id: ana.user.id, displayName: 'Hidden rider', vehicle: null },
  ]);

  await ana.call(communityApi.unblock, byId(ben.user));
  await expect(ana.call(communityApi.block, byId(ben.user))).rejects.toThrow('no longer');
});

describe('two riders who approach each other', () => {
  let roads = 0;

  /** Rides both at 54 km/h from 900 m apart until they pass, and returns each one's warnings. */
  async function meet(
    riders: TestRider[],
    { scopes = [] as { id: string }[], otherKmh = 54 } = {},
  ) {
    const middle = { lat: 40 + roads++, lon: 5 };
    const links = await Promise.all(riders.map((rider) => connect(server, rider)));
    const settle = () => Promise.all(links.map((link) => link.settle()));
    const report = (link: TestLink, headingDeg: number, toGoM: number, speedKmh: number) =>
      link.report(scopes, {
        ...travel(middle, headingDeg, -toGoM),
        headingDeg,
        speedKmh,
        community: true,
      });
    for (let toGoM = 450; toGoM >= -75; toGoM -= 75) {
      server.advanceClock(5 * SECOND_MS);
      report(links[0], 0, toGoM, 54);
      report(links[1], 180, (toGoM * otherKmh) / 54, otherKmh);
      await settle();
    }
    return links.map((link) => link.all('oncoming'));
  }
  const twoOptedIn = () => Promise.all([optedIn('Ana'), optedIn('Ben')]);

  test('each get one anonymous warning', async () => {
    expect(await meet(await twoOptedIn())).toEqual([
      [{ type: 'oncoming' }],
      [{ type: 'oncoming' }],
    ]);
  });

  test('get none if one has not opted in', async () => {
    expect(await meet([await optedIn('Ana'), await server.signUp('Ben')])).toEqual([[], []]);
  });

  test.each([
    ['parked', 0],
    ['only walking', 5],
  ])('get none if one is %s', async (_state, otherKmh) => {
    expect(await meet(await twoOptedIn(), { otherKmh })).toEqual([[], []]);
  });

  /** Sends both riders' reports, five seconds apart, as `[metres north, km/h]` of each. */
  async function warningsAfter(steps: number[][][]) {
    const start = { lat: 40 + roads++, lon: 5 };
    const links = await Promise.all((await twoOptedIn()).map((rider) => connect(server, rider)));
    for (const step of [...steps, []]) {
      server.advanceClock(5 * SECOND_MS);
      step.forEach(([northM, speedKmh], i) =>
        links[i].report([], {
          ...travel(start, 0, northM),
          headingDeg: 180 * i,
          speedKmh,
          community: true,
        }),
      );
      await Promise.all(links.map((link) => link.settle()));
    }
    return links.flatMap((link) => link.all('oncoming')).length;
  }
  const twelveSteps = (step: (i: number) => number[][]) =>
    Array.from({ length: 12 }, (_, i) => step(i));

  test('get none if one has got off and walks', async () => {
    const rideThenWalk = (i: number) => (i < 3 ? [75 * i, 54] : [150 + 7 * i, 5]);
    expect(await warningsAfter(twelveSteps((i) => [rideThenWalk(i), [1200 - 75 * i, 54]]))).toBe(0);
  });

  test('get none if one only pretends, leaping along the road', async () => {
    expect(
      await warningsAfter(
        twelveSteps((i) => [
          [75 * i, 54],
          [4000 - 350 * i, 54],
        ]),
      ),
    ).toBe(0);
    expect(
      await warningsAfter(
        twelveSteps((i) => [
          [75 * i, 54],
          [1200 - 75 * i, 54],
        ]),
      ),
    ).toBe(2);
  });

  test('get none if one has blocked the other', async () => {
    const [ana, ben] = await twoOptedIn();
    await ana.call(communityApi.block, byId(ben.user));
    expect(await meet([ana, ben])).toEqual([[], []]);
  });

  test('get none from the server if their phones see each other', async () => {
    const [ana, ben] = await twoOptedIn();
    expect(await meet([ana, ben], { scopes: [await groupOf(ana, ben)] })).toEqual([[], []]);
  });
});

test.each([
  ['both climb', 1, 0],
  ['one comes down', -1, 1],
])('on hairpins the server goes by the road, when %s', async (_, direction, warnings) => {
  const riders = await Promise.all([optedIn('Ana'), optedIn('Ben')]);
  const links = await Promise.all(riders.map((rider) => connect(server, rider)));
  const plan = [{ startM: 600 }, { startM: 1300, direction }];
  server.advanceClock(MINUTE_MS);
  for (const fixes of convoyFixes(practiceLine('hairpins'), plan, { seconds: 55 })) {
    server.advanceClock(SECOND_MS);
    for (const [i, { sighting, isSent }] of fixes.entries()) {
      if (!isSent) continue;
      links[i].report([], { ...sighting, community: true });
      await links[i].settle();
    }
  }
  expect(links.map((link) => link.all('oncoming').length)).toEqual([warnings, warnings]);
});
