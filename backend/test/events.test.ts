import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { EVENTS_PAGE_SIZE, eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { rallyApi } from '@dustline/core/api/rally';
import { scopesApi } from '@dustline/core/api/scopes';
import { DAY_MS } from '@dustline/core/time';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { findPositionsOf } from '../src/models/position.model';
import { removeExpired } from '../src/services/housekeeping.service';
import {
  byId,
  connect,
  eventOf,
  eventually,
  memberOf,
  moveEvent,
  onDay,
  raiseSos,
  RIDER_CARD,
  shortRoute,
  signUpAll,
} from './support/live';
import { testServer } from './support/server';

const server = testServer();
const conflict = { code: 'conflict' };

test('an event takes its four states in order, and shares only while live and allowed', async () => {
  const [olga, early, late] = await signUpAll(server, 'Olga', 'Early', 'Late');
  const event = await eventOf({ state: 'draft' }, olga);
  const byCode = { body: { code: event.code! } };
  const switchOn = { ...byId(event), body: { sharing: true } };
  await expect(early.call(eventsApi.joinByCode, byCode)).rejects.toThrow('not open yet');
  await expect(moveEvent(olga, event, 'live')).rejects.toMatchObject(conflict);

  await moveEvent(olga, event, 'scheduled');
  await early.call(eventsApi.join, byId(event));
  await expect(early.call(scopesApi.setSharing, switchOn)).rejects.toMatchObject(conflict);
  const [olgaLink, earlyLink] = await Promise.all([connect(server, olga), connect(server, early)]);

  await moveEvent(olga, event, 'live');
  await earlyLink.take('event:state', { event: { state: 'live' } });
  earlyLink.report([event], { lat: 1 });
  await earlyLink.settle();
  const { members } = await late.call(eventsApi.joinByCode, byCode);
  expect(members.map(({ sharing }) => sharing)).toEqual([false, false, true]);
  await early.call(scopesApi.setSharing, switchOn);
  earlyLink.report([event], { lat: 2 });
  await olgaLink.sees(early);
  expect(olgaLink.positionsOf(early)).toMatchObject([{ lat: 2 }]);

  await moveEvent(olga, event, 'ended');
  const nobodySharing = Array(3).fill({ sharing: false });
  await earlyLink.take('event:state', { event: { endReason: 'finished', members: nobodySharing } });
  expect(await moveEvent(olga, event, 'ended')).toMatchObject({ state: 'ended' });
  await expect(moveEvent(olga, event, 'live')).rejects.toMatchObject(conflict);
  await expect(early.call(scopesApi.setSharing, switchOn)).rejects.toMatchObject(conflict);
  await late.call(scopesApi.leave, byId(event));
  await expect(late.call(eventsApi.joinByCode, byCode)).rejects.toThrow('has ended');
});

test('a sweeper must be a participant, and everyone learns of the role', async () => {
  const [olga, sam, rita, outsider] = await signUpAll(server, 'Olga', 'Sam', 'Rita', 'Outsider');
  const event = await eventOf({ state: 'live' }, olga, sam, rita);
  const ritaLink = await connect(server, rita);
  const body = { role: 'sweeper' } as const;
  await expect(
    olga.call(eventsApi.setRole, { ...memberOf(event, outsider), body }),
  ).rejects.toThrow('not in the event');
  await olga.call(eventsApi.setRole, { ...memberOf(event, sam), body });
  await ritaLink.take('member:update', { member: { displayName: 'Sam', role: 'sweeper' } });
});

test('riders are told of a new route, and an edit without one keeps the copy', async () => {
  const [olga, rita] = await signUpAll(server, 'Olga', 'Rita');
  const event = await eventOf({ state: 'scheduled', listed: false }, olga, rita);
  const ritaLink = await connect(server, rita);
  const startAt = '2999-06-02T10:00:00+02:00';
  expect(await olga.call(eventsApi.edit, { ...byId(event), body: { startAt } })).toEqual({
    ...event,
    startAt: '2999-06-02T08:00:00.000Z',
    days: [{ ...event.days[0], startAt: '2999-06-02T08:00:00.000Z' }],
  });

  await olga.call(eventsApi.edit, { ...byId(event), body: { route: shortRoute('Low road') } });
  const told = await ritaLink.take('event:state', { event: { route: { name: 'Low road' } } });
  const read = (routeId: string) =>
    rita.call(scopesApi.route, { params: { id: event.id, routeId } });
  expect(await read(told.event.routeId!)).toMatchObject({ name: 'Low road' });
  await expect(read(event.routeId!)).rejects.toThrow('changed or removed');
});

test("an event's code entered as a group's says where it belongs", async () => {
  const [olga, rita] = await signUpAll(server, 'Olga', 'Rita');
  const { code } = await eventOf({ state: 'scheduled' }, olga);
  await expect(rita.call(groupsApi.join, { body: { code: code! } })).rejects.toThrow(
    'under Events',
  );
});

test('a replaced code stops working, and lets no removed rider back', async () => {
  const [olga, rita, pest, late] = await signUpAll(server, 'Olga', 'Rita', 'Pest', 'Late');
  const event = await eventOf({ state: 'live', listed: false }, olga, rita, pest);
  const ritaLink = await connect(server, rita);
  await olga.call(scopesApi.removeMember, memberOf(event, pest));
  const { code } = await olga.call(eventsApi.replaceCode, byId(event));
  await ritaLink.take('event:state', { event: { code } });

  const [old, fresh] = [event.code!, code!].map((one) => ({ body: { code: one } }));
  await expect(late.call(eventsApi.joinByCode, old)).rejects.toThrow('No event has this code');
  await expect(pest.call(eventsApi.joinByCode, fresh)).rejects.toThrow('has removed you');
  expect(await late.call(eventsApi.joinByCode, fresh)).toMatchObject({ riderCount: 3 });
});

test('while entries are closed nobody joins, from the list or by code', async () => {
  const [olga, rita, late] = await signUpAll(server, 'Olga', 'Rita', 'Late');
  const event = await eventOf({ state: 'live' }, olga, rita);
  const byCode = { body: { code: event.code! } };
  const setEntries = (closed: boolean) =>
    olga.call(eventsApi.setEntries, { ...byId(event), body: { closed } });
  await setEntries(true);
  await olga.call(eventsApi.edit, { ...byId(event), body: { name: 'Four passes' } });
  expect(await late.call(eventsApi.read, byId(event))).toMatchObject({ entriesClosed: true });
  await expect(late.call(eventsApi.join, byId(event))).rejects.toThrow('closed entries');
  await expect(late.call(eventsApi.joinByCode, byCode)).rejects.toThrow('closed entries');
  expect(await rita.call(eventsApi.joinByCode, byCode)).toMatchObject({ riderCount: 2 });
  await setEntries(false);
  expect(await late.call(eventsApi.join, byId(event))).toMatchObject({ riderCount: 3 });
});

test('a live event remembers who joined and left, whatever they do to their account', async () => {
  const [olga, early, snoop] = await signUpAll(server, 'Olga', 'Early', 'Snoop');
  const event = await eventOf({ state: 'scheduled' }, olga, early);
  await moveEvent(olga, event, 'live');
  const visitors = async () => (await olga.call(eventsApi.read, byId(event))).visitors;
  await early.call(scopesApi.leave, byId(event));
  for (let visit = 0; visit < 2; visit++) {
    await snoop.call(eventsApi.join, byId(event));
    expect(await visitors()).toEqual([]);
    await snoop.call(scopesApi.leave, byId(event));
  }
  await snoop.call(authApi.updateMe, { body: { displayName: 'New name' } });
  expect(await visitors()).toMatchObject([{ userId: snoop.user.id, displayName: 'Snoop' }]);
  expect((await snoop.call(eventsApi.read, byId(event))).visitors).toEqual([]);
  await snoop.call(accountApi.remove);
  expect(await visitors()).toMatchObject([{ userId: null, displayName: null }]);
});

test.each([
  ['cancelled', eventsApi.cancel],
  ['organizer-left', accountApi.remove],
])(
  'riders are told when an event ends as %s, also those who were away',
  async (endReason, call) => {
    const [olga, rita, away] = await signUpAll(server, 'Olga', 'Rita', 'Away');
    const event = await eventOf({ state: 'live' }, olga, rita, away);
    const ritaLink = await connect(server, rita);
    await olga.call(call as typeof eventsApi.cancel, byId(event));
    await ritaLink.take('event:state', { event: { state: 'ended', endReason } });
    expect((await away.call(scopesApi.mine)).events).toMatchObject([{ state: 'ended', endReason }]);
  },
);

test('the list pages through open events only, and shows a stranger no riders or code', async () => {
  const [olga, otto, stranger] = await signUpAll(server, 'Olga', 'Otto', 'Stranger');
  const startAt = '2998-01-01T08:00:00.000Z';
  const open = await Promise.all(
    Array.from({ length: EVENTS_PAGE_SIZE + 2 }, (_, i) =>
      eventOf({ state: 'scheduled', startAt }, i % 2 ? olga : otto),
    ),
  );
  await eventOf({ state: 'draft', startAt }, olga);
  await eventOf({ state: 'ended', startAt }, olga);
  await eventOf({ state: 'live', startAt, listed: false }, olga);
  await eventOf({ state: 'scheduled', startAt: '2020-01-01T08:00:00Z' }, olga);

  const first = await stranger.call(eventsApi.upcoming, { query: {} });
  expect(first).toMatchObject(
    Array(EVENTS_PAGE_SIZE).fill({ startAt, code: null, members: [], riderCount: 1 }),
  );
  const query = { afterStartAt: startAt, afterId: first.at(-1)!.id };
  const listed = [...first, ...(await stranger.call(eventsApi.upcoming, { query }))];
  expect(listed.filter((event) => event.startAt === startAt).map(({ id }) => id)).toEqual(
    open.map(({ id }) => id).sort(),
  );
});

describe('a rally', () => {
  const dayPlan = (date: number, ...names: string[]) => ({
    id: randomUUID(),
    startAt: `2999-06-0${date}T08:00:00.000Z`,
    meetName: `Camp ${date}`,
    meetLat: date,
    meetLon: 1,
    options: names.map((name) => ({ id: randomUUID(), name, route: shortRoute(name) })),
  });
  const withoutRoutes = (day: ReturnType<typeof dayPlan>) => ({
    ...day,
    options: day.options.map(({ id, name }) => ({ id, name })),
  });

  async function liveRally() {
    const [olga, rita, pau] = await signUpAll(server, 'Olga', 'Rita', 'Pau');
    const days = [dayPlan(1, 'Easy', 'Hard'), dayPlan(2, 'Home')];
    const event = await eventOf({ state: 'live', days, route: undefined }, olga, rita, pau);
    const edit = (body: object) => olga.call(eventsApi.edit, { ...byId(event), body });
    const endDay = (index: number, body = {}) =>
      olga.call(rallyApi.endDay, { ...onDay(event, index), body });
    const mark = (by: TestRider, rider: TestRider, status: any, { day = 0, tappedAgoS = 0 } = {}) =>
      by.call(rallyApi.setStatus, { ...onDay(event, day, rider), body: { status, tappedAgoS } });
    return { olga, rita, pau, days, event, edit, endDay, mark };
  }

  it('stops sharing for the night, still passes an SOS, and ends with its last day', async () => {
    const { olga, rita, event, endDay } = await liveRally();
    (await connect(server, rita)).report([event]);
    await eventually(async () =>
      expect(await findPositionsOf(server.context.db, rita.user.id)).toHaveLength(1),
    );
    await expect(endDay(1)).rejects.toThrow('has not begun');

    expect(await endDay(0)).toMatchObject({
      state: 'scheduled',
      dayIndex: 1,
      code: event.code,
      startAt: '2999-06-02T08:00:00.000Z',
      meetLat: 2,
      route: { name: 'Home' },
      members: Array(3).fill({ sharing: false }),
    });
    expect(await findPositionsOf(server.context.db, rita.user.id)).toEqual([]);
    await expect(
      rita.call(scopesApi.setSharing, { ...byId(event), body: { sharing: true } }),
    ).rejects.toMatchObject(conflict);
    expect(await raiseSos(rita)).toMatchObject({ receiverCount: 2 });

    await moveEvent(olga, event, 'live');
    expect(await endDay(0)).toMatchObject({ state: 'live', dayIndex: 1 });
    expect(await endDay(1)).toMatchObject({ state: 'ended', endReason: 'finished' });
  });

  it('copies only the routes that changed, and keeps the days that were ridden', async () => {
    const { rita, days, event, edit, endDay } = await liveRally();
    const [first, second] = days.map(withoutRoutes);
    await expect(edit({ days: [second] })).rejects.toThrow('Day 1 is being ridden');
    await expect(edit({ days: [first, first] })).rejects.toThrow('an id of its own');
    await expect(edit({ days: [first, dayPlan(3, 'Late'), second] })).rejects.toThrow(
      'Day 3 must start after day 2',
    );
    await expect(edit({ days: [first, withoutRoutes(dayPlan(2, 'None'))] })).rejects.toThrow(
      'Choose a route',
    );
    expect((await edit({ days: [first, second] })).days).toEqual(event.days);

    await endDay(0);
    await expect(edit({ days: [first] })).rejects.toThrow('or end the event');
    expect((await edit({ days: [dayPlan(3, 'Dry')] })).days).toMatchObject([
      event.days[0],
      { options: [{ route: { name: 'Dry' } }] },
    ]);
    const params = { id: event.id, routeId: event.days[1].options[0].route!.id };
    await expect(rita.call(scopesApi.route, { params })).rejects.toThrow('changed or removed');
  });

  it('holds no more riders than its cap, also when they join at once', async () => {
    const { event, edit } = await liveRally();
    await expect(edit({ maxRiders: 2 })).rejects.toThrow('3 riders have joined');
    await edit({ maxRiders: 4, description: 'Bring \u0000 water.\r\n\r\n\r\nAnd tools.' });
    const late = await signUpAll(server, 'Ana', 'Ben', 'Cai');
    const joins = await Promise.allSettled(
      late.map((rider) => rider.call(eventsApi.join, byId(event))),
    );
    expect(joins.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await edit({ name: 'Full' })).toMatchObject({
      maxRiders: 4,
      description: 'Bring water.\n\nAnd tools.',
    });
    expect(await edit({ maxRiders: null })).toMatchObject({ maxRiders: null });
  });

  it('has results in which the latest word holds, and from which no starter vanishes', async () => {
    const { olga, rita, pau, days, event, endDay, mark } = await liveRally();
    const olgaLink = await connect(server, olga);
    const optionId = days[0].options[1].id;
    await rita.call(rallyApi.chooseOption, { ...onDay(event), body: { optionId } });
    await mark(rita, rita, 'started');
    await olgaLink.take('member:update', {
      member: { entries: [{ optionId, status: 'started' }] },
    });
    await mark(olga, pau, 'retired');
    await mark(pau, pau, 'started', { tappedAgoS: 3600 });
    await expect(mark(pau, pau, 'started', { day: 1 })).rejects.toThrow('has not begun');

    const everyone = [olga, rita, pau].map(({ user }) => user.id);
    const { members } = await endDay(0, { startedIds: everyone, finishedIds: everyone.slice(1) });
    expect(members.map(({ entries }) => entries)).toEqual([null, null, null]);
    await mark(olga, olga, 'finished', { tappedAgoS: 600 });
    await pau.call(scopesApi.leave, byId(event));
    await pau.call(authApi.updateMe, { body: { displayName: 'New name' } });

    const results = await rita.call(rallyApi.results, byId(event));
    expect(
      Object.fromEntries(results.map(({ displayName, entries }) => [displayName, entries])),
    ).toMatchObject({
      Olga: [{ status: 'finished', byCrew: false }],
      Rita: [{ status: 'finished', optionId }],
      Pau: [{ status: 'retired', byCrew: true }],
    });
  });

  it('keeps an announcement for a rider who was away, and from strangers', async () => {
    const { olga, rita, pau, event } = await liveRally();
    const ritaLink = await connect(server, rita);
    const input = { ...byId(event), body: { id: randomUUID(), text: 'The ford is closed' } };
    const announcement = await olga.call(rallyApi.announce, input);
    expect(await olga.call(rallyApi.announce, input)).toEqual(announcement);
    await ritaLink.take('announcement', { announcement });
    expect((await pau.call(scopesApi.mine)).events[0].announcements).toEqual([announcement]);
    const stranger = await server.signUp('Stranger');
    expect((await stranger.call(eventsApi.read, byId(event))).announcements).toEqual([]);

    const { serial } = announcement;
    await rita.call(rallyApi.confirmReceipt, { ...byId(event), body: { serial } });
    await pau.call(rallyApi.confirmReceipt, { ...byId(event), body: { serial: serial + 1 } });
    expect(await olga.call(rallyApi.receipts, byId(event))).toEqual([
      { userId: rita.user.id, serial },
    ]);
  });

  it('shows a card to its crew of the moment alone, and deletes it at the end', async () => {
    const { olga, rita, pau, event, endDay } = await liveRally();
    const links = await Promise.all([olga, pau].map((rider) => connect(server, rider)));
    const setRole = (role: 'member' | 'sweeper') =>
      olga.call(eventsApi.setRole, { ...memberOf(event, pau), body: { role } });
    const give = (phone: string) =>
      rita.call(rallyApi.giveCard, { ...byId(event), body: { ...RIDER_CARD, phone } });
    await expect(give('call me')).rejects.toThrow('phone: Enter a phone number');
    await give('+376 123 456');
    await setRole('sweeper');
    await endDay(0);
    expect(await pau.call(rallyApi.cards, byId(event))).toEqual({ [rita.user.id]: RIDER_CARD });
    await setRole('member');
    await expect(pau.call(rallyApi.cards, byId(event))).rejects.toMatchObject({
      code: 'forbidden',
    });

    const others = [scopesApi.mine, accountApi.exportData, rallyApi.results, rallyApi.card];
    const answers = await Promise.all(others.map((call) => olga.call(call, byId(event) as never)));
    await Promise.all(links.map((link) => link.settle()));
    expect(JSON.stringify([answers, links.map(({ messages }) => messages)])).not.toMatch(
      /penicillin|\+376/,
    );

    await moveEvent(olga, event, 'ended');
    expect(await olga.call(rallyApi.cards, byId(event))).toEqual({});
    await expect(give('')).rejects.toThrow('has ended');
  });
});

test('an event that nobody ends is ended in time, unless riders are still out in it', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const startAt = new Date(server.context.now()).toISOString();
  const events = {
    draft: await eventOf({ state: 'draft', startAt }, ana),
    future: await eventOf({ state: 'scheduled' }, ana),
    unstarted: await eventOf({ state: 'scheduled', startAt }, ana),
    deserted: await eventOf({ state: 'live' }, ana),
    ridden: await eventOf({ state: 'live' }, ana),
    alerted: await eventOf({ state: 'live' }, ana, ben),
  };
  await ana.call(scopesApi.setSharing, { ...byId(events.ridden), body: { sharing: true } });
  async function endedAfter(days: number) {
    server.advanceClock(days * DAY_MS);
    await raiseSos(ben);
    (await connect(server, ana)).report([events.ridden], { lat: days });
    await eventually(async () =>
      expect(await findPositionsOf(server.context.db, ana.user.id)).toMatchObject([{ lat: days }]),
    );
    await removeExpired(server.context);
    const ended: Record<string, unknown> = {};
    for (const [name, event] of Object.entries(events)) {
      ended[name] = await ana.call(eventsApi.read, byId(event)).then(
        ({ endReason }) => endReason ?? undefined,
        ({ code }) => code,
      );
    }
    return ended;
  }
  expect(await endedAfter(13)).toEqual({});
  expect(await endedAfter(2)).toEqual({ unstarted: 'cancelled', deserted: 'finished' });
  const deleted = { unstarted: 'not_found', deserted: 'not_found' };
  expect(await endedAfter(76)).toEqual({ ...deleted, ridden: 'finished' });
});
