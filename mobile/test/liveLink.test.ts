import { authApi } from '@dustline/core/api/auth';
import { eventsApi } from '@dustline/core/api/events';
import { scopesApi } from '@dustline/core/api/scopes';
import { travel } from '@dustline/core/geo/point';
import { oncomingDistanceM } from '@dustline/core/live/oncoming';
import { presenceOf } from '@dustline/core/live/presence';
import type { Sighting } from '@dustline/core/live/trail';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { apiClient } from '@dustline/dev/server/apiClient';
import {
  byId,
  connect,
  eventOf,
  groupOf,
  memberOf,
  signUpAll,
} from '../../backend/test/support/live';
import { convoyFixes } from '../../core/test/support/convoy';
import { at, ORIGIN } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { planAlong, subjectOf } from '../src/services/offline/packSubjects.service';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones, type LivePhone } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);
const NORTHWARD = { speedKmh: 50, headingDeg: 0 };

async function pair() {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [phone, mate] = await phonesOf(anna, biel);
  const seen = () => mate.positionOf(anna, group);
  return { phone, mate, both: [phone, mate], group, seen };
}

const relinked = (phone: LivePhone) =>
  until([phone], () => expect(phone.state('net').linked).toBe(true));

test('fixes alone drive a position every 5 s while moving', async () => {
  const { phone, mate, seen } = await pair();
  for (let second = 0; second <= 15; second++) {
    await phone.fixAt(at(0, second * 14), NORTHWARD);
    advanceClock(1000);
  }
  const times = phone.reports().map(({ sentAt }) => sentAt);
  expect(times.length).toBeGreaterThanOrEqual(4);
  expect(Math.min(...times.slice(1).map((time, i) => time - times[i]))).toBeGreaterThan(4500);
  await until([mate], () => expect(seen().lat).toBeCloseTo(phone.reports().at(-1).lat, 4));
});

test.each([3, -3])('phones whose clocks are %i hours out see each other live', async (hours) => {
  server.advanceClock(hours * HOUR_MS);
  try {
    const { phone, both, seen } = await pair();
    await phone.fixAt(ORIGIN, { t: server.context.now() });
    await until(both, () => expect(Math.abs(clock.now() - seen().ts)).toBeLessThan(MINUTE_MS));
  } finally {
    server.advanceClock(-hours * HOUR_MS);
  }
});

test('a fix that the system held back arrives as old as it is, and outlives a restart', async () => {
  const { phone, mate, both, seen } = await pair();
  await phone.fixAt(ORIGIN, { t: clock.now() - 3 * MINUTE_MS });
  await until(both, () => expect(presenceOf(seen().ts, clock.now())).toBe('silent'));
  advanceClock(10 * MINUTE_MS);
  await mate.tick();
  await mate.launch({ connected: false });
  expect(seen()).toMatchObject(ORIGIN);
  expect(presenceOf(seen().ts, clock.now())).toBe('hidden');
});

test('setting the clock back does not make an old position live, on either phone', async () => {
  const { phone, mate, both, seen } = await pair();
  await phone.fixAt(ORIGIN);
  await until(both, () => expect(seen()).toBeDefined());
  for (const each of both) each.goOffline();
  for (const stepMs of [5 * MINUTE_MS, -5 * MINUTE_MS]) {
    advanceClock(stepMs);
    await Promise.all([phone.tick(), mate.tick()]);
    expect(presenceOf(seen().ts, clock.now())).toBe('silent');
  }
  phone.network.setConnected(true);
  await until([phone], () => expect(phone.reports().at(-1).fixAgoS).toBeGreaterThan(290));
});

test('a socket that goes quiet is replaced, and tries never stop or get 10 s apart', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  const { openSocket } = phone.network;
  const tries: number[] = [];
  let second = 0;
  phone.network.openSocket = (_url, { onClose }) => {
    tries.push(second);
    queueMicrotask(onClose);
    return { send() {}, close() {} };
  };
  for (; second < 300; second++) {
    advanceClock(1000);
    await phone.tick();
  }
  expect(tries[0]).toBeLessThan(30);
  const waits = [...tries.slice(1), second].map((time, i) => time - tries[i]);
  expect(Math.max(...waits)).toBeLessThanOrEqual(10);
  expect(tries.length).toBeLessThan(65);

  phone.network.openSocket = openSocket;
  phone.goOffline();
  await phone.tick();
  phone.network.setConnected(true);
  await until([], () => expect(phone.state('net').linked).toBe(true));
});

test('a session that the server ends asks to sign in again, and then links again', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna'));
  await apiClient(server.url, phone.token!)(authApi.signOut);
  await until([phone], () => expect(phone.state('net').expired).toBe(true));
  expect(phone.state('net').linked).toBe(false);
  await phone.signIn(server, phone.rider.user.email);
  await relinked(phone);
});

test.each([true, false])(
  'with the warning %s, an oncoming mate is announced or not',
  async (warnOncoming) => {
    const [anna, biel] = [
      await server.signUp('Anna', { warnOncoming }),
      await server.signUp('Biel'),
    ];
    const group = await groupOf(anna, biel);
    const [phone] = await phonesOf(anna);
    const link = await connect(server, biel);
    await phone.fixAt(ORIGIN, NORTHWARD);
    link.report([group], { ...at(0, 400), headingDeg: 180 });
    await until([phone], () => {
      expect(phone.positionOf(biel, group)).toBeDefined();
      expect(phone.state('alerts').oncoming?.detail).toBe(warnOncoming ? 'Biel, 400 m' : undefined);
    });
    expect(phone.signalled('speak')).toEqual(warnOncoming ? ['Caution, oncoming rider'] : []);
  },
);

describe('a mate on hairpins, with no route and no trail', () => {
  const ride = (direction: number) =>
    [
      ...convoyFixes(practiceLine('hairpins'), [{ startM: 600 }, { startM: 1300, direction }], {
        seconds: 60,
        noise: 0,
      }),
    ].map((fixes) => fixes.map(({ sighting }) => sighting));
  const byCompass = ([a, b]: Sighting[]) => oncomingDistanceM([a], [b], a.t) !== null;

  const stallCalls = (phone: LivePhone) => (phone.httpFault = () => new Promise(() => {}));

  async function firstSight([mine, theirs]: Sighting[], prepare?: (phone: LivePhone) => unknown) {
    const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
    const group = await groupOf(anna, biel);
    const [phone] = await phonesOf(anna);
    await prepare?.(phone);
    const link = await connect(server, biel);
    const show = async (sighting: Sighting) => {
      await phone.fixAt(mine, { headingDeg: mine.headingDeg, speedKmh: mine.speedKmh });
      link.report([group], sighting);
      await until([phone], () =>
        expect(phone.positionOf(biel, group).headingDeg).toBe(Math.round(sighting.headingDeg!)),
      );
    };
    await show(theirs);
    return { phone, show };
  }

  async function onlyPack(phone: LivePhone) {
    const route = routeAlong(practiceLine('hairpins'));
    const { map, packs } = phone.session;
    await map.refreshRegion();
    const plan = planAlong(subjectOf(route), [route]);
    await packs.startPack({ ...plan, layers: [], bytes: 1e6, wifiOnly: false });
    expect(await packs.resumePacks()).toBe(true);
    stallCalls(phone);
  }

  test.each([
    ['the server', undefined],
    ['a pack', onlyPack],
  ])(
    'is no warning one leg up, and is one when coming down, by the roads of %s',
    async (_from, prepare) => {
      const [mine, legUp] = ride(1).find(byCompass)!;
      const { phone, show } = await firstSight([mine, legUp], prepare);
      advanceClock(1000);
      const headingDeg = (mine.headingDeg + 180) % 360;
      await show({ ...mine, ...travel(mine, mine.headingDeg, 50), headingDeg });
      await until([phone], () => expect(phone.state('alerts').oncoming.detail).toBe('Biel, 50 m'));
    },
  );

  test('is judged by the compass if the roads cannot be fetched', async () => {
    const { phone } = await firstSight(ride(-1).find(byCompass)!, stallCalls);
    advanceClock(2000);
    await until([phone], () => expect(phone.state('alerts').oncoming.title).toBe('Oncoming rider'));
  });
});

test('a community rider coming the other way is announced without a name', async () => {
  const [anna, stranger] = await Promise.all(
    ['Anna', 'Pau'].map((name) => server.signUp(name, { communityVisible: true })),
  );
  const [phone] = await phonesOf(anna);
  const link = await connect(server, stranger);
  for (const riddenM of [0, 70, 140, 210]) {
    advanceClock(5000);
    await phone.fixAt(at(0, riddenM), NORTHWARD);
    link.report([], { ...at(0, 800 - riddenM), headingDeg: 180, community: true });
    await link.settle();
  }
  await until([phone], () =>
    expect(phone.state('alerts').oncoming).toMatchObject({ detail: 'Keep to your side' }),
  );
  expect(phone.state('live').positions).toEqual({});
});

test('only the crew are told of a join while live, also if they had no signal', async () => {
  const [olga, sam, rita, snoop] = await signUpAll(server, 'Olga', 'Sam', 'Rita', 'Snoop');
  const event = await eventOf({ state: 'live' }, olga, sam, rita);
  await olga.call(eventsApi.setRole, { ...memberOf(event, sam), body: { role: 'sweeper' } });
  const phones = await phonesOf(olga, sam, rita);
  const [organizer, sweeper, member] = phones;
  const told = (phone: LivePhone, text: string) =>
    until(phones, () => expect(phone.notices).toContain(text));
  sweeper.network.setConnected(false);
  await snoop.call(eventsApi.join, byId(event));
  await told(organizer, 'Snoop joined Three passes.');
  await snoop.call(scopesApi.leave, byId(event));
  await told(organizer, 'Snoop joined Three passes and left again.');
  sweeper.network.setConnected(true);
  await told(sweeper, 'Snoop joined Three passes and left again.');
  expect(member.notices.join()).not.toContain('Snoop');
});

test('a quick message waits for signal, is spoken once, and expires', async () => {
  const { phone, mate, both, group } = await pair();
  await phone.fixAt(ORIGIN);
  phone.goOffline();
  phone.quick.sendQuickMessage(group.id, 'puncture');
  await phone.tick();
  await phone.launch();
  await until(both, () =>
    expect(mate.messages()).toMatchObject([{ kind: 'puncture', position: ORIGIN }]),
  );
  await until(both, () => expect(phone.notices.at(-1)).toBe('“Puncture” was sent.'));

  await relinked(await mate.launch());
  phone.quick.sendQuickMessage(group.id, 'all-ok');
  await until(both, () =>
    expect(mate.signalled('speak')).toEqual([
      'Message from Anna: Puncture',
      'Message from Anna: All OK',
    ]),
  );
  expect(phone.signalled('speak')).toEqual([]);
  advanceClock(30 * MINUTE_MS);
  await until(both, () => expect(mate.messages()).toEqual([]));
});

test('a rider who leaves takes their position and their messages with them', async () => {
  const { phone, mate, both, group, seen } = await pair();
  await phone.fixAt(ORIGIN);
  phone.quick.sendQuickMessage(group.id, 'need-fuel');
  await until(both, () => expect(seen() && mate.messages()).toHaveLength(1));
  await phone.rider.call(scopesApi.leave, byId(group));
  await until(both, () =>
    expect([seen(), mate.messages(), phone.tracking]).toEqual([undefined, [], false]),
  );
});
