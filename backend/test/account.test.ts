import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { communityApi } from '@dustline/core/api/community';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { libraryApi } from '@dustline/core/api/library';
import { rallyApi } from '@dustline/core/api/rally';
import { safetyApi } from '@dustline/core/api/safety';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { watchApi } from '@dustline/core/api/watch';
import { afterEdit } from '@dustline/core/library/versions';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { ORIGIN } from '../../core/test/support/lines';
import { confirmedContact, nthMail } from './support/contacts';
import {
  byId,
  connect,
  eventOf,
  eventually,
  groupOf,
  memberOf,
  onDay,
  quickMessage,
  raiseSos,
  RIDER_CARD,
  shortRoute,
  signUpAll,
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
  const rally = await eventOf({ state: 'live' }, friend, leaver);
  await friend.call(eventsApi.setRole, { ...memberOf(rally, leaver), body: { role: 'sweeper' } });
  await friend.call(rallyApi.giveCard, {
    ...byId(rally),
    body: { ...RIDER_CARD, medicalNote: 'Asthma' },
  });
  await leaver.call(rallyApi.giveCard, { ...byId(rally), body: RIDER_CARD });
  await leaver.call(rallyApi.setStatus, {
    ...onDay(rally, 0, leaver),
    body: { status: 'started' },
  });
  const said = await leaver.call(rallyApi.announce, {
    ...byId(rally),
    body: { id: randomUUID(), text: 'Lunch' },
  });
  await leaver.call(rallyApi.confirmReceipt, { ...byId(rally), body: said });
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
  await nthMail(server.inbox, await confirmedContact(server.inbox, leaver), 2);
  const link = await leaver.call(watchApi.open, { ...byId(group), body: {} });
  await leaver.call(safetyApi.setBackBy, { params: { id: randomUUID() }, body: { dueInS: 900 } });

  const exported = await leaver.call(accountApi.exportData);
  expect(exported).toMatchObject({
    user: leaver.user,
    groups: [{ id: group.id }],
    sosAlerts: [{}],
    emergencyContacts: [{ name: 'Marta' }],
    alertsToContacts: [{ kind: 'sos' }],
    watchLinks: [{ scopeId: group.id }],
    backByTimes: [{ state: 'waiting' }],
    eventDays: [{ entry: { status: 'started' } }],
    riderCards: [{ card: RIDER_CARD }],
    announcements: [said],
    announcementsReceived: [{ serial: said.serial }],
  });
  expect(JSON.stringify(exported)).not.toContain('Asthma');
  expect(JSON.stringify(exported)).not.toContain(friend.user.email);
  expect(JSON.stringify(exported)).not.toContain(link.token);
  expect((await tablesMentioning(leaver)).length).toBeGreaterThanOrEqual(12);

  await leaver.call(accountApi.remove);

  // Once the mail has gone that tells their contact of it.
  await eventually(async () => expect(await tablesMentioning(leaver)).toEqual([]), 200);
  await Promise.all(links.map(({ closed }) => closed));
  await expect(secondPhone.call(authApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await leaver.call(accountApi.exists, byId(leaver.user))).toBe(false);
  expect(await tablesMentioning(friend)).toEqual(
    expect.arrayContaining(['library_pieces', 'memberships', 'sos_alerts']),
  );
});

test('groups and events go with the account of their only member', async () => {
  const [loner, friend] = await signUpAll(server, 'Loner', 'Friend');
  const [kept, left, deleted] = await Promise.all([groupOf(loner), groupOf(loner), groupOf(loner)]);
  await loner.call(scopesApi.leave, byId(left));
  await loner.call(groupsApi.delete, byId(deleted));
  const events = [
    await eventOf({ state: 'live' }, loner),
    await eventOf({ state: 'ended' }, loner),
  ];
  const shared = [await groupOf(loner, friend), await eventOf({ state: 'live' }, loner, friend)];

  await loner.call(accountApi.remove);

  const ids = [kept, left, deleted, ...events, ...shared].map(({ id }) => id);
  expect(
    await server.context.db.rows('SELECT id FROM scopes WHERE id = ANY($1) ORDER BY type DESC', [
      ids,
    ]),
  ).toEqual(shared.map(({ id }) => ({ id })));
});

test('a removed rider does not get back in by making their account again', async () => {
  const [olga, pest] = await signUpAll(server, 'Olga', 'Removed Rider');
  const group = await groupOf(olga, pest);
  const event = await eventOf({ state: 'live' }, olga, pest);
  for (const scope of [group, event])
    await olga.call(scopesApi.removeMember, memberOf(scope, pest));
  await pest.call(accountApi.remove);
  expect(await tablesMentioning(pest)).toEqual([]);

  const again = await server.signIn(pest.user.email);
  const byCode = { body: { code: event.code! } };
  await expect(again.call(groupsApi.join, { body: group })).rejects.toThrow('has removed you');
  await expect(again.call(eventsApi.joinByCode, byCode)).rejects.toThrow('has removed you');
  await expect(again.call(eventsApi.join, byId(event))).rejects.toThrow('has removed you');
});
