import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { communityApi } from '@dustline/core/api/community';
import { groupsApi } from '@dustline/core/api/groups';
import { libraryApi } from '@dustline/core/api/library';
import { sosApi } from '@dustline/core/api/sos';
import { afterEdit } from '@dustline/core/library/versions';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { ORIGIN } from '../../core/test/support/lines';
import {
  byId,
  connect,
  eventOf,
  groupOf,
  quickMessage,
  raiseSos,
  shortRoute,
} from './support/live';
import { testServer } from './support/server';

const server = testServer();

/** Searches every column of every table, so a table added later is covered too. */
async function tablesMentioning({ user }: TestRider) {
  const { db } = server.context;
  const tables = await db.rows<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'`,
  );
  const found = [];
  for (const { name } of tables) {
    const pattern = [user.id, user.email, user.displayName].join('|');
    if (await db.row(`SELECT FROM ${name} t WHERE t::text ~ $1`, [pattern])) found.push(name);
  }
  return found;
}

const routeOf = ({ user }: TestRider) => ({ ...shortRoute(), ownerId: user.id });

function saveRoute(rider: TestRider) {
  const route = routeOf(rider);
  const lineage = afterEdit(undefined, randomUUID());
  return rider.call(libraryApi.offer, {
    body: {
      version: { id: route.id, kind: 'route', ...lineage, contentId: randomUUID(), pieceCount: 1 },
      piece: { index: 0, text: JSON.stringify(route) },
    },
  });
}

test('after deletion no table holds a row of the rider, and every session has ended', async () => {
  const leaver = await server.signUp('Leaving Rider', { communityVisible: true });
  const friend = await server.signUp('Staying Rider');
  const secondPhone = await server.signIn(leaver.user.email);
  await Promise.all([saveRoute(leaver), saveRoute(friend)]);
  const group = await groupOf(leaver, friend);
  await leaver.call(groupsApi.shareRoute, { ...byId(group), body: { route: routeOf(leaver) } });
  for (const state of ['draft', 'ended', 'live'] as const) {
    await eventOf({ state, route: routeOf(leaver) }, leaver, friend);
    await eventOf({ state }, friend, leaver);
  }
  const links = await Promise.all([connect(server, leaver), connect(server, secondPhone)]);
  links[0].report([group]);
  links[0].send(quickMessage(group));
  await links[0].settle();
  await friend.call(sosApi.ack, byId(await raiseSos(leaver)));
  await leaver.call(sosApi.ack, byId(await raiseSos(friend)));
  await leaver.call(communityApi.nearby, { body: ORIGIN });
  await leaver.call(communityApi.block, byId(friend.user));
  await friend.call(communityApi.block, byId(leaver.user));
  await leaver.call(authApi.requestCode, { body: { email: leaver.user.email } });

  const exported = await leaver.call(accountApi.exportData);
  expect(exported).toMatchObject({
    user: leaver.user,
    groups: [{ id: group.id }],
    sosAlerts: [{}],
  });
  expect(JSON.stringify(exported)).not.toContain(friend.user.email);
  expect((await tablesMentioning(leaver)).length).toBeGreaterThanOrEqual(12);

  await leaver.call(accountApi.remove);

  expect(await tablesMentioning(leaver)).toEqual([]);
  await Promise.all(links.map(({ closed }) => closed));
  await expect(secondPhone.call(authApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await leaver.call(accountApi.exists, byId(leaver.user))).toBe(false);
  expect(await tablesMentioning(friend)).toEqual(
    expect.arrayContaining(['library_pieces', 'memberships', 'sos_alerts']),
  );
});
