import { safetyApi } from '@dustline/core/api/safety';
import { scopesApi } from '@dustline/core/api/scopes';
import { isUnheard } from '@dustline/core/live/backBy';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { confirmedContact, mailsTo } from '../../backend/test/support/contacts';
import {
  eventOf,
  groupOf,
  moveEvent,
  shortRoute,
  signUpAll,
} from '../../backend/test/support/live';
import { ORIGIN } from '../../core/test/support/lines';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones, type LivePhone } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);

const planOf = (phone: LivePhone) => phone.state('safety').backBy;
const heard = (phone: LivePhone) =>
  until([phone], () => expect(planOf(phone) && isUnheard(planOf(phone))).toBeFalsy());
const onServer = async ({ rider }: LivePhone) => (await rider.call(safetyApi.status)).backBy;
const titlesOf = (phone: LivePhone) => phone.signalled('notify').map(({ title }: any) => title);

test('a lone rider’s link comes with a group of their own, under the same Stop', async () => {
  const [phone] = await phonesOf(await server.signUp('Ana'));
  const { openLink, urlOf } = phone.session.safety;
  phone.httpFault = ({ url }) => (url.endsWith('/groups') ? 'answer lost' : 'none');
  await expect(openLink({})).rejects.toThrow();
  phone.httpFault = () => 'none';
  const url = urlOf(await openLink({}));
  const shows = (fields: object) =>
    until([phone], async () =>
      expect(await (await fetch(`${url}/state`)).json()).toMatchObject({ data: fields }),
    );
  expect((await phone.rider.call(scopesApi.mine)).groups).toHaveLength(1);
  expect(phone.sharedNames()).toEqual(['My followers']);
  await phone.fixAt(ORIGIN);
  await shows({ ...ORIGIN, batteryPct: 80 });
  phone.sharing.stopAllSharing();
  await shows({ lat: null });
});

test('with no signal the phone reminds, takes one tap, and says that the server has not heard', async () => {
  const [phone] = await phonesOf(await server.signUp('Ana'));
  const dueAt = clock.now() + HOUR_MS;
  phone.session.backBy.setBackBy({ dueAt });
  await heard(phone);
  await phone.tick();
  expect([...phone.reminders.values()].filter(({ about }) => about).map(({ at }) => at)).toEqual([
    dueAt - 15 * MINUTE_MS,
    dueAt,
  ]);

  await phone.launch({ connected: false });
  await phone.tick(45 * MINUTE_MS);
  const [shown] = [...phone.reminders.values()].filter(({ at }) => !at);
  expect(shown.title).toMatch(/^Due back at/);
  for (let taps = 0; taps < 2; taps++)
    phone.answerReminder!({ about: shown.about!, button: 'extend' });
  await until([phone], () => expect(titlesOf(phone)).toContain('Not heard yet'));
  expect(planOf(phone)).toMatchObject({ dueAt: dueAt + HOUR_MS, heard: { dueAt } });

  await phone.launch();
  await heard(phone);
  expect(phone.signalled('notify').at(-1)).toMatchObject({
    body: expect.stringMatching(/^The server has heard/),
  });
  expect((await onServer(phone))!.dueInS / 60).toBeCloseTo(75, 0);

  phone.session.backBy.checkIn();
  await until([phone], () =>
    expect([planOf(phone), phone.reminders.size, phone.tracking]).toEqual([undefined, 0, false]),
  );
  expect(await onServer(phone)).toBeNull();
});

test('a wrong clock and a lost answer change nothing, and a second phone can check in', async () => {
  const ana = await server.signUp('Ana');
  const [phone, tablet] = await phonesOf(ana, ana);
  const now = () => clock.now() - 30 * HOUR_MS;
  await phone.launch({ prepare: (adapters: any) => (adapters.clock = { ...clock, now }) } as never);
  let answersToLose = 2;
  phone.httpFault = ({ url }) =>
    /back-by/.test(url) && answersToLose-- > 0 ? 'answer lost' : 'none';
  phone.session.backBy.setBackBy({ dueAt: now() + HOUR_MS });
  await heard(phone);
  await until([tablet], () => expect(planOf(tablet)).toBeDefined());
  expect(Math.abs(planOf(tablet).dueAt - clock.now() - HOUR_MS)).toBeLessThan(MINUTE_MS);

  tablet.session.backBy.checkIn();
  await until([phone, tablet], () =>
    expect([planOf(phone), phone.reminders.size]).toEqual([undefined, 0]),
  );
});

test('a rider who lies still keeps sharing, and their group hears once each way', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id: scopeId } = await groupOf(ana, ben);
  const [late, mate] = await phonesOf(ana, ben);
  await late.fixAt(ORIGIN);
  late.session.backBy.setBackBy({ dueAt: clock.now() + 8 * HOUR_MS, scopeId, route: shortRoute() });
  await heard(late);
  await until([late, mate], () => expect(mate.positionOf(ana, { id: scopeId })).toBeDefined());

  const ofAna = () => titlesOf(mate).filter((title) => title.startsWith('Ana'));
  advanceClock(8 * HOUR_MS);
  await until([late, mate], () => expect(ofAna()).toEqual(['Ana is overdue']));
  expect(late.sharedNames()).toEqual(['Sunday crew']);
  await mate.launch();
  await mate.session.safety.syncSafety();
  expect(mate.state('safety').overdueRiders).toMatchObject([
    { place: ORIGIN, route: { name: 'Ridge' } },
  ]);

  late.session.backBy.checkIn();
  await until([late, mate], () => expect(ofAna()).toEqual(['Ana is overdue', 'Ana has turned up']));
});

test('a mate whose network carries no sockets hears too, and loses the position at Stop', async () => {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const { id: scopeId } = await groupOf(ana, ben);
  const [late, mate] = await phonesOf(ana, ben);
  await late.fixAt(ORIGIN);
  late.session.backBy.setBackBy({ dueAt: clock.now() + HOUR_MS, scopeId });
  await heard(late);
  mate.socketFault = () => 'stalled';
  advanceClock(HOUR_MS);
  const holds = (place: object | undefined) =>
    until([late, mate], () => {
      advanceClock(10_000);
      expect(mate.state('safety').overdueRiders).toMatchObject([{ place }]);
    });
  await holds(ORIGIN);
  late.sharing.stopAllSharing();
  await holds(undefined);
  expect(titlesOf(mate).filter((title) => title.startsWith('Ana'))).toEqual(['Ana is overdue']);
});

test('times that are set and checked in with no signal alarm nobody, and a text needs none', async () => {
  const ana = await server.signUp('Ana');
  const email = await confirmedContact(server.inbox, ana, { phone: '+376 123 456' });
  const [phone] = await phonesOf(ana);
  phone.session.backBy.setBackBy({ dueAt: clock.now() + 9 * HOUR_MS });
  await heard(phone);
  await phone.tick();
  await phone.launch({ connected: false });
  await phone.session.outsideHelp.textContacts({ heldAt: clock.now(), reason: null });
  expect(phone.signals).toContainEqual([
    'text',
    ['+376123456'],
    expect.stringMatching(/^SOS from Ana/),
  ]);

  phone.session.backBy.checkIn();
  phone.session.backBy.setBackBy({ dueAt: clock.now() + HOUR_MS });
  await phone.tick(2 * HOUR_MS);
  phone.session.backBy.checkIn();
  phone.network.setConnected(true);
  await heard(phone);
  expect([await onServer(phone), mailsTo(server.inbox, email).length]).toEqual([null, 1]);
});

test('a rider whose event ends before they are home is warned, and can share again', async () => {
  const [olga, ana] = await signUpAll(server, 'Olga', 'Ana');
  const event = await eventOf({ state: 'live' }, olga, ana);
  const [phone] = await phonesOf(ana);
  phone.session.backBy.setBackBy({ dueAt: clock.now() + HOUR_MS, scopeId: event.id });
  await heard(phone);
  await moveEvent(olga, event, 'ended');
  await until([phone], () => expect(titlesOf(phone)).toContain('Sharing is off'));
  phone.session.backBy.shareAgain();
  await heard(phone);
  expect(phone.sharedNames()).toEqual(['My followers']);
});
