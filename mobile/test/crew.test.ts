import { randomUUID } from 'node:crypto';
import { eventsApi } from '@dustline/core/api/events';
import { rallyApi } from '@dustline/core/api/rally';
import { toLinePoint, type LatLon } from '@dustline/core/geo/point';
import { holdPosition, type HeldPosition } from '@dustline/core/live/heldPosition';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import {
  byId,
  eventOf,
  groupOf,
  memberOf,
  moveEvent,
  onDay,
  RIDER_CARD,
  shortRoute,
  signUpAll,
} from '../../backend/test/support/live';
import { at } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { LivePhone, livePhones } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);

const loop = [at(0, 0), at(0, 5000), at(5000, 5000), at(5000, 0), at(0, 0)];

test('progress is followed with the board closed, over a restart, and without signal', async () => {
  const [olga, ...riders] = await signUpAll(server, 'Olga', 'Sweeper', 'Fast', 'Asleep');
  const event = await eventOf(
    { state: 'live', route: routeAlong(loop.map(toLinePoint)) },
    olga,
    ...riders,
  );
  const phones: LivePhone[] = [];
  for (const { user } of riders) {
    const phone = await new LivePhone(server.url).launch();
    phones.push(await phone.signIn(server, user.email));
  }
  const [sweeper] = phones;
  const statuses = () => {
    const { entries } = sweeper.session.crew.readCrewBoard(
      sweeper.state('scopes').scopes[event.id],
      clock.now(),
    );
    return Object.fromEntries(
      entries.map(({ member, status, behindM }: any) => [
        member.displayName,
        [status, Math.round(behindM / 1000)],
      ]),
    );
  };
  const reach = async (...places: LatLon[]) => {
    advanceClock(10 * MINUTE_MS);
    await Promise.all(phones.map((phone, i) => phone.fixAt(places[i])));
    await until(phones, () => {
      for (const rider of riders)
        expect(clock.now() - sweeper.positionOf(rider, event).ts).toBeLessThan(MINUTE_MS);
    });
    // In two steps, so that the board is read before the link lapses.
    for (const ms of [20_000, 10_000]) await sweeper.tick(ms);
  };
  const storedProgress = () =>
    JSON.stringify([...sweeper.disk].filter(([path]) => path.includes('crew-progress')));

  await reach(loop[0], loop[0], loop[0]);
  await reach(at(0, 1000), loop[2], loop[0]);
  await reach(at(0, 3000), loop[4], loop[0]);
  await olga.call(eventsApi.setRole, { ...memberOf(event, riders[0]), body: { role: 'sweeper' } });
  await until(phones, () => expect(sweeper.notices.join()).toContain('You are now a sweeper'));
  for (let life = 0; life < 2; life++) {
    await sweeper.launch();
    await reach(at(0, 3000), loop[4], loop[0]);
  }
  expect(sweeper.signalled('speak').filter((text: string) => text.includes('Asleep'))).toEqual([
    expect.stringContaining('Asleep has fallen behind the sweeper'),
  ]);

  await sweeper.launch({ connected: false });
  await sweeper.fixAt(at(0, 4000));
  await until(phones, () =>
    expect(statuses()).toMatchObject({ Fast: ['finished', -16], Asleep: ['behind', 4] }),
  );

  sweeper.network.setConnected(true);
  const route = routeAlong([at(0, 6000), at(0, -3000)].map(toLinePoint));
  await olga.call(eventsApi.edit, { ...byId(event), body: { route } });
  await until(phones, () => expect(statuses().Fast).toEqual(['waiting', -4]));

  const whileLive = storedProgress().length;
  await moveEvent(olga, event, 'ended');
  await until(phones, () => expect(sweeper.notices.join()).toContain('has ended'));
  advanceClock(MINUTE_MS);
  await until(phones, () => expect(storedProgress().length).toBeLessThan(whileLive / 3));
  for (const phone of phones) phone.kill();
  expect(phones.flatMap(({ reportedErrors }) => reportedErrors)).toEqual([]);
});

test('a group rider hears once of a mate who stops, along their own track and over restarts', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const [lead] = await phonesOf(ana);
  // Ben's reports are handed in below, in step with the clock.
  await lead.launch({ connected: false });
  const bend = (atM: number) => (atM <= 1600 ? at(0, atM) : at(atM - 1600, 1600));
  const key = { userId: ben.user.id, scopeId: group.id };
  let tail: HeldPosition | undefined;
  for (let step = 0; step <= 28; step++) {
    advanceClock(10_000);
    const motion = { headingDeg: 0, speedKmh: step > 10 ? 0 : 36, t: clock.now() };
    tail = holdPosition(key, { ...bend(100 * Math.min(step, 10)), ...motion }, tail);
    lead.session.live.store.setState({ positions: { [group.id]: { [ben.user.id]: tail } } });
    await lead.fixAt(bend(200 + 100 * step), { speedKmh: 36 });
    await lead.tick(2000);
    if (step === 14 || step === 26) await lead.launch({ connected: false });
  }
  expect(lead.state('gaps').aheadM).toEqual({ [ben.user.id]: expect.closeTo(-2000, -2) });
  expect(lead.signalled('speak')).toEqual([expect.stringMatching(/^Ben has stopped/)]);
});

describe('a rally', () => {
  async function liveRally() {
    const [olga, sam, rita] = await signUpAll(server, 'Olga', 'Sam', 'Rita');
    const days = [0, 1].map((day) => ({
      id: randomUUID(),
      startAt: new Date(clock.now() + day * DAY_MS).toISOString(),
      meetLat: 42,
      meetLon: 1,
      options: ['Easy', 'Hard'].map((name) => ({
        id: randomUUID(),
        name,
        route: shortRoute(name),
      })),
    }));
    const event = await eventOf({ state: 'live', days }, olga, sam, rita);
    const setRole = (role: 'member' | 'sweeper') =>
      olga.call(eventsApi.setRole, { ...memberOf(event, sam), body: { role } });
    const [phone] = await phonesOf(sam);
    return { olga, sam, rita, event, setRole, phone };
  }

  it('keeps a medical note on a phone only while its rider is crew', async () => {
    const { olga, sam, rita, event, setRole, phone } = await liveRally();
    const holdsNote = (is: boolean) =>
      until([phone], () => {
        const files = [...phone.disk.values()].map(({ bytes }) => Buffer.from(bytes));
        expect([...files, ...phone.values.values()].join().includes('penicillin')).toBe(is);
      });
    const give = () => rita.call(rallyApi.giveCard, { ...byId(event), body: RIDER_CARD });
    await give();
    const signOut = () => phone.app.signOut();
    const losses = [
      () => setRole('member'),
      () => rita.call(rallyApi.withdrawCard, byId(event)),
      async () => {
        await phone.launch({ connected: false });
        expect(phone.state('riderCards').held[event.id].byRider).toEqual({
          [rita.user.id]: RIDER_CARD,
        });
        advanceClock(4 * DAY_MS);
      },
      signOut,
      () => moveEvent(olga, event, 'ended'),
    ];
    for (const lose of losses) {
      phone.network.setConnected(true);
      await Promise.all([setRole('sweeper'), give()]);
      await holdsNote(true);
      await lose();
      await holdsNote(false);
      if (lose === signOut) await phone.signIn(server, sam.user.email);
    }
  });

  it('catches up a phone that had no signal from one day into the next', async () => {
    const { olga, sam, event, phone } = await liveRally();
    await until([phone], async () => expect(await phone.session.routes.copyIds()).toHaveLength(4));
    phone.network.setConnected(false);
    phone.session.dayEntries.chooseOption(event.id, event.days[0].id, event.days[0].options[1].id);
    phone.session.dayEntries.setStatus(event, sam.user.id, 'retired');
    const announce = (text: string) =>
      olga.call(rallyApi.announce, { ...byId(event), body: { id: randomUUID(), text } });
    await announce('Dinner at eight');
    await olga.call(rallyApi.endDay, { ...onDay(event), body: { startedIds: [sam.user.id] } });
    const { serial } = await announce('Start at nine');
    advanceClock(10 * MINUTE_MS);
    await moveEvent(olga, event, 'live');
    expect(await olga.call(rallyApi.receipts, byId(event))).toEqual([]);

    await phone.launch();
    await until([phone], async () =>
      expect(await olga.call(rallyApi.receipts, byId(event))).toEqual([
        { userId: sam.user.id, serial },
      ]),
    );
    await phone.tick(20_000);
    await until([phone], () =>
      expect(phone.signalled('speak')).toEqual([
        'Earlier announcement from Olga: Dinner at eight',
        'Earlier announcement from Olga: Start at nine',
      ]),
    );
    expect(phone.notices.join()).toContain(
      'Day 1 of Three passes has ended. Sharing with it has stopped.',
    );
    expect(phone.notices.join()).not.toMatch(/another phone|new start time/);
    expect([phone.sharedNames(), phone.state('sharing').answered]).toEqual([[], []]);
    await until([phone], () => expect(phone.state('dayEntries').unsent).toEqual([]));
    const results = await olga.call(rallyApi.results, byId(event));
    expect(results.find(({ userId }) => userId === sam.user.id)?.entries).toMatchObject([
      { status: 'retired', optionId: event.days[0].options[1].id },
    ]);
  });
});
