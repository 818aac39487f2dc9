import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Router } from 'express';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { communityApi } from '@dustline/core/api/community';
import type { Endpoint } from '@dustline/core/api/endpoint';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { libraryApi } from '@dustline/core/api/library';
import { packApi } from '@dustline/core/api/packs';
import { placeApi } from '@dustline/core/api/places';
import { rallyApi } from '@dustline/core/api/rally';
import { roadMapApi } from '@dustline/core/api/roadMap';
import { routingApi } from '@dustline/core/api/routing';
import { safetyApi } from '@dustline/core/api/safety';
import { scopesApi } from '@dustline/core/api/scopes';
import {
  clientMessageSchema,
  serverMessageSchema,
  type ClientMessage,
} from '@dustline/core/api/socket';
import { sosApi } from '@dustline/core/api/sos';
import { statusApi } from '@dustline/core/api/status';
import { watchApi } from '@dustline/core/api/watch';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { ORIGIN } from '../../core/test/support/lines';
import { apiRoutes } from '../src/routes';
import { pageRoutes } from '../src/routes/page.routes';
import {
  byId,
  eventPlan,
  eventually,
  memberOf,
  onDay,
  quickMessage,
  raiseSos,
  RIDER_CARD,
  shortRoute,
  TestLink,
} from './support/live';
import { castRoles, stageRide, type Cast, type Ride } from './support/roles';
import { testServer } from './support/server';

const server = testServer();
let cast: Cast;
let ride: Ride;

const restage = async () => void (ride = await stageRide(cast));
async function recast() {
  cast = await castRoles(server);
  await restage();
}
beforeAll(recast);

/*
 * An outcome has a letter for each role, in three sets:
 *   organizer (and the group's owner), sweeper, author (of the SOS and the route), member
 *   left, removed, stranger
 *   signed out, anonymous
 * Y is success. I is a call that was let in, and then found to have no input.
 */
const LETTERS: Record<string, string> = {
  forbidden: 'F',
  not_found: 'N',
  unauthorized: 'U',
  conflict: 'C',
  invalid_input: 'I',
};
const SIGNED_IN = 'YYYY YYY UU';
const MEMBERS = 'YYYY NNN UU';
const CREW = 'YYFF NNN UU';
const ORGANIZER = 'YFFF NNN UU';

/** The least entitled go first, so that they try before another's success has changed things. */
async function outcomeOf(attempt: (rider: TestRider) => Promise<unknown>) {
  let letters = '';
  for (const rider of Object.values(cast).reverse()) {
    letters =
      (await attempt(rider).then(
        () => 'Y',
        (error) => LETTERS[error.code] ?? `(${error})`,
      )) + letters;
  }
  return letters.replace(/(.{4})(.{3})/, '$1 $2 ');
}

const none = () => ({});
const group = (body?: object) => () => ({ ...byId(ride.group), body });
const event = (body?: object) => () => ({ ...byId(ride.event), body });
const alert = () => byId(ride.alert);

type Row = [
  endpoint: Endpoint,
  outcome: string,
  input?: () => object,
  afterwards?: () => Promise<void>,
];

const ENDPOINTS: Row[] = [
  [statusApi.health, 'YYYY YYY YY'],
  [statusApi.alive, 'YYYY YYY YY'],
  [statusApi.region, SIGNED_IN],
  [authApi.requestCode, 'IIII III II'],
  [authApi.verifyCode, 'IIII III II'],
  [authApi.me, SIGNED_IN],
  [authApi.updateMe, SIGNED_IN],
  [authApi.signOut, SIGNED_IN, none, recast],
  [accountApi.exportData, SIGNED_IN],
  [accountApi.exists, 'YYYY YYY YY', () => byId(cast.member.user)],
  [accountApi.remove, SIGNED_IN, none, recast],
  [libraryApi.changes, SIGNED_IN],
  ...[
    libraryApi.offer,
    libraryApi.piece,
    ...Object.values({ ...routingApi, ...roadMapApi, ...placeApi, ...packApi }),
  ].map((endpoint): Row => [endpoint, 'IIII III UU']),

  [scopesApi.mine, SIGNED_IN],
  ...(['group', 'event'] as const).flatMap((type): Row[] => [
    [scopesApi.setSharing, MEMBERS, () => ({ ...byId(ride[type]), body: { sharing: true } })],
    [scopesApi.route, MEMBERS, () => ({ params: ride[type] })],
    [scopesApi.removeMember, ORGANIZER, () => memberOf(ride[type], cast.author), restage],
  ]),
  [scopesApi.leave, MEMBERS, group()],
  [scopesApi.leave, 'CYYY NNN UU', event(), restage],

  [groupsApi.create, SIGNED_IN, group({ name: 'Own' })],
  [groupsApi.rename, ORGANIZER, group({ name: 'Renamed' })],
  [groupsApi.replaceCode, ORGANIZER, group()],
  [groupsApi.shareRoute, MEMBERS, group({ route: shortRoute() })],
  [groupsApi.shareRoute, 'NNNN NNN UU', event({ route: shortRoute() })],
  // Once the author has removed it, removing it again does nothing.
  [groupsApi.unshareCollection, 'YYYF NNN UU', () => ({ params: ride.group }), restage],
  [groupsApi.unshareRoute, 'YYYF NNN UU', () => ({ params: ride.group })],
  [groupsApi.delete, 'NNNN NNN UU', event()],
  [groupsApi.delete, ORGANIZER, group(), restage],
  [groupsApi.join, 'YYYY YFY UU', () => ({ body: { code: ride.group.code } })],

  [eventsApi.upcoming, SIGNED_IN],
  [eventsApi.create, SIGNED_IN, event(eventPlan())],
  [eventsApi.read, MEMBERS, event()],
  [eventsApi.join, MEMBERS, event()],
  [eventsApi.joinByCode, 'YYYY YFY UU', () => ({ body: { code: ride.event.code } }), restage],
  [eventsApi.join, 'NNNN NNN UU', group()],
  [eventsApi.replaceCode, ORGANIZER, event()],
  [eventsApi.replaceCode, 'NNNN NNN UU', group()],
  [eventsApi.setEntries, ORGANIZER, event({ closed: false })],
  [eventsApi.setEntries, 'NNNN NNN UU', group({ closed: true })],
  [eventsApi.edit, ORGANIZER, event({ listed: true })],
  // From here the event is listed.
  [eventsApi.read, SIGNED_IN, event()],
  [scopesApi.route, SIGNED_IN, () => ({ params: ride.event })],
  [eventsApi.join, 'YYYY YFY UU', event(), restage],
  [
    eventsApi.setRole,
    ORGANIZER,
    () => ({ ...memberOf(ride.event, cast.member), body: { role: 'sweeper' } }),
  ],
  [eventsApi.setState, ORGANIZER, event({ state: 'ended' }), restage],
  [eventsApi.cancel, ORGANIZER, event(), recast],

  [
    rallyApi.chooseOption,
    MEMBERS,
    () => ({ ...onDay(ride.event), body: { optionId: ride.event.id } }),
  ],
  [
    rallyApi.setStatus,
    'YYYF NNN UU',
    () => ({ ...onDay(ride.event, 0, cast.author), body: { status: 'retired' } }),
  ],
  ...(
    [
      [rallyApi.results, MEMBERS],
      [rallyApi.announce, CREW, { id: randomUUID(), text: 'Lunch' }],
      [rallyApi.confirmReceipt, MEMBERS, { serial: 1 }],
      [rallyApi.receipts, CREW],
      [rallyApi.giveCard, MEMBERS, RIDER_CARD],
      [rallyApi.card, MEMBERS],
      [rallyApi.cards, CREW],
      [rallyApi.withdrawCard, MEMBERS],
    ] as [Endpoint, string, object?][]
  ).flatMap(([endpoint, outcome, body]): Row[] => [
    [endpoint, outcome, event(body)],
    [endpoint, 'NNNN NNN UU', group(body)],
  ]),
  [rallyApi.endDay, ORGANIZER, () => ({ ...onDay(ride.event), body: {} }), recast],

  [sosApi.raise, SIGNED_IN, () => ({ body: { id: randomUUID() } })],
  [sosApi.raise, 'CCYC CCC UU', () => ({ body: { id: ride.alert.id } })],
  [sosApi.open, SIGNED_IN],
  [sosApi.received, MEMBERS, alert],
  [sosApi.ack, 'YYFY NNN UU', alert],
  [sosApi.resolve, 'YYYF NNN UU', alert, recast],

  [safetyApi.status, SIGNED_IN],
  // Each rider has ids of their own, so one id leads to nobody else's contact or time.
  [safetyApi.saveContact, SIGNED_IN, group({ name: 'Marta', phone: '600123456' })],
  [safetyApi.askContactAgain, 'NNNN NNN UU', group()],
  [safetyApi.removeContact, SIGNED_IN, group()],
  [safetyApi.setBackBy, SIGNED_IN, group({ dueInS: 3600 })],
  [safetyApi.checkIn, SIGNED_IN, group()],
  ...[group, event].flatMap((scope): Row[] => [
    [watchApi.open, MEMBERS, scope({})],
    [watchApi.revoke, MEMBERS, scope()],
  ]),
  // Only a link's token opens it, whoever asks.
  [watchApi.state, 'NNNN NNN NN', () => ({ params: { token: ride.group.id } })],

  [communityApi.nearby, SIGNED_IN, () => ({ body: ORIGIN })],
  [communityApi.blocked, SIGNED_IN],
  [communityApi.block, 'YYNY NNN UU', () => byId(cast.author.user)],
  [communityApi.unblock, SIGNED_IN, () => byId(cast.author.user)],
];

const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

test.each(ENDPOINTS.map((row) => [nameOf(row[0]), row[1], row] as const))(
  '%s: %s',
  async (_name, outcome, [endpoint, , input = none, afterwards]) => {
    const found = await outcomeOf((rider) => rider.call(endpoint, input() as never));
    await afterwards?.();
    expect(found).toBe(outcome);
  },
);

const PAGES = [
  'get /watch/:token',
  'get /contact/:token',
  'post /contact/:token',
  'get /page/:name',
];

test.each(PAGES)('%s needs its own key, and a session is none', async (page) => {
  const [method, path] = page.replace(/:\w+/, '0'.repeat(40)).split(' ');
  const headers = { authorization: `Bearer ${cast.organizer.token}` };
  expect((await fetch(`${server.url}${path}?answer=confirm`, { method, headers })).status).toBe(
    404,
  );
});

/** Signs in without waiting for the answer. An anonymous rider does not even try. */
async function openLink({ token }: TestRider) {
  const link = new TestLink(server.url);
  await once(link.socket, 'open');
  if (token) link.send({ type: 'auth', token });
  return link;
}

/** Resolves once the server has dealt with all that was sent, or has closed the link. */
async function hearOut(link: TestLink) {
  const id = randomUUID();
  link.send({ type: 'sos:ack', id });
  await eventually(() =>
    expect(
      link.all('refused').some((refusal) => refusal.id === id || refusal.code === 'unauthorized'),
    ).toBe(true),
  );
  link.messages = link.messages.filter((message) => !('id' in message && message.id === id));
}

const position = (): ClientMessage => ({
  type: 'position',
  ...ORIGIN,
  headingDeg: 0,
  speedKmh: 50,
  scopeIds: [ride.group.id, ride.event.id],
  community: true,
});

// A position or receipt from an outsider is dropped unanswered, as the next test shows.
const SENT: [ClientMessage['type'], string, () => object][] = [
  ['auth', 'CCCC CCC UU', () => ({ token: 'again' })],
  ['position', SIGNED_IN, position],
  ['quick', MEMBERS, () => quickMessage(ride.event)],
  ['sos', 'CCYC CCC UU', () => ({ id: ride.alert.id })],
  ['sos:received', SIGNED_IN, () => ({ id: ride.alert.id })],
  ['sos:ack', 'YYFY NNN UU', () => ({ id: ride.alert.id })],
  ['sos:resolve', 'YYYF NNN UU', () => ({ id: ride.alert.id })],
];

test.each(SENT)('sending %s: %s', async (type, outcome, fields) => {
  const found = await outcomeOf(async (rider) => {
    const link = await openLink(rider);
    link.send({ type, ...fields() } as ClientMessage);
    await hearOut(link);
    link.socket.close();
    const [refusal] = link.all('refused');
    if (refusal) throw refusal;
  });
  expect(found).toBe(outcome);
});

const ABOUT_THE_RIDE = [
  'position',
  'quick',
  'sos:open',
  'sos',
  'sos:ack',
  'event:state',
  'group:update',
  'member:update',
  'announcement',
  'cards:changed',
] as const;
const ABOUT_NO_RIDE = ['safety', 'ready', 'heartbeat', 'refused', 'oncoming'];

test('only members hear of a ride, and they hear of nobody else', async () => {
  await recast();
  const { organizer, member, left, removed, stranger } = cast;
  const links = new Map<TestRider, TestLink>();
  for (const rider of Object.values(cast).reverse()) {
    const link = await openLink(rider);
    links.set(rider, link);
    link.send(position());
    link.send({ type: 'sos:received', id: ride.alert.id });
    await hearOut(link);
  }
  links.get(member)!.send(quickMessage(ride.group));
  await organizer.call(sosApi.ack, byId(await raiseSos(member)));
  await organizer.call(eventsApi.edit, { ...byId(ride.event), body: { listed: true } });
  await organizer.call(groupsApi.replaceCode, byId(ride.group));
  await organizer.call(scopesApi.setSharing, { ...byId(ride.event), body: { sharing: true } });
  await organizer.call(rallyApi.announce, {
    ...byId(ride.event),
    body: { id: randomUUID(), text: 'Lunch' },
  });
  await member.call(rallyApi.giveCard, { ...byId(ride.event), body: RIDER_CARD });
  await links.get(member)!.sees(organizer);
  await Promise.all([...links.values()].map(hearOut));

  for (const type of ABOUT_THE_RIDE) {
    const outcome = await outcomeOf(async (rider) => {
      const link = links.get(rider)!;
      const heard = JSON.stringify(link.all(type));
      if (heard.includes(ride.group.id) || heard.includes(ride.event.id)) return;
      throw link.all('refused')[0] ?? { code: 'not_found' };
    });
    expect([type, outcome]).toEqual([type, type === 'cards:changed' ? 'YYNN NNN UU' : MEMBERS]);
  }
  // The one who left is named among the event's visitors, and nowhere else.
  const heard = JSON.stringify(links.get(organizer)!.messages, (key, value) =>
    key === 'visitors' ? undefined : value,
  );
  for (const { user } of [left, removed, stranger]) expect(heard).not.toContain(user.id);
  expect((await organizer.call(sosApi.open))[0]).toMatchObject({ receivedCount: 3 });
  for (const outsider of [left, removed, stranger]) {
    expect(await outsider.call(sosApi.open)).toEqual([]);
    expect(await outsider.call(scopesApi.mine)).toEqual({ groups: [], events: [] });
  }
});

test('these tables hold every endpoint and every socket message', () => {
  const router = Router();
  for (const mount of [...apiRoutes, ...pageRoutes]) mount(router, server.context);
  expect(new Set([...ENDPOINTS.map(([endpoint]) => nameOf(endpoint)), ...PAGES])).toEqual(
    new Set(router.stack.map(({ route }) => `${route!.stack[0].method} ${route!.path}`)),
  );
  const typesOf = ({ options }: typeof clientMessageSchema | typeof serverMessageSchema) =>
    new Set(options.map(({ shape }) => shape.type.value));
  expect(new Set(SENT.map(([type]) => type))).toEqual(typesOf(clientMessageSchema));
  expect(new Set([...ABOUT_THE_RIDE, ...ABOUT_NO_RIDE])).toEqual(typesOf(serverMessageSchema));
});
