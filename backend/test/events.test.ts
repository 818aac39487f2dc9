import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { EVENTS_PAGE_SIZE, eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { DAY_MS } from '@dustline/core/time';
import { findPositionsOf } from '../src/models/position.model';
import { removeExpired } from '../src/services/housekeeping.service';
import {
  byId,
  connect,
  eventOf,
  eventually,
  memberOf,
  moveEvent,
  raiseSos,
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
