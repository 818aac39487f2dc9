import { authApi } from '@dustline/core/api/auth';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { Stack } from '@dustline/dev/server/stack';
import { byId, eventOf, groupOf, memberOf, raiseSos, shortRoute, signUpAll } from './live';

/** One rider for each way of standing towards a ride. */
export async function castRoles(server: Stack) {
  const [organizer, sweeper, author, member, left, removed, stranger] = await signUpAll(
    server,
    ...['Organizer', 'Sweeper', 'Author', 'Member', 'Left', 'Removed', 'Stranger'],
  );
  const signedOut = await server.signIn(organizer.user.email);
  await signedOut.call(authApi.signOut);
  const anonymous = { ...stranger, token: '', call: apiClient(server.url) };
  return { organizer, sweeper, author, member, left, removed, stranger, signedOut, anonymous };
}

export type Cast = Awaited<ReturnType<typeof castRoles>>;

/**
 * A group and an unlisted live event, both the organizer's. The author has shared a route and
 * raised an SOS, and since then one rider has left both and one has been removed from both.
 */
export async function stageRide({ organizer, sweeper, author, member, left, removed }: Cast) {
  const riders = [sweeper, author, member, left, removed];
  const [group, event] = await Promise.all([
    groupOf(organizer, ...riders),
    eventOf({ state: 'live', listed: false }, organizer, ...riders),
  ]);
  await organizer.call(eventsApi.setRole, {
    ...memberOf(event, sweeper),
    body: { role: 'sweeper' },
  });
  const { routes } = await author.call(groupsApi.shareRoute, {
    ...byId(group),
    body: { route: shortRoute() },
  });
  const alert = await raiseSos(author);
  for (const scope of [group, event]) {
    await left.call(scopesApi.leave, byId(scope));
    await organizer.call(scopesApi.removeMember, memberOf(scope, removed));
  }
  return { group: { ...group, routeId: routes[0].id }, event, alert };
}

export type Ride = Awaited<ReturnType<typeof stageRide>>;
