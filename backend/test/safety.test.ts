import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { groupsApi } from '@dustline/core/api/groups';
import { safetyApi } from '@dustline/core/api/safety';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { watchApi } from '@dustline/core/api/watch';
import { encodeLine } from '@dustline/core/geo/polyline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { Mail } from '@dustline/dev/server/inbox';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { ORIGIN } from '../../core/test/support/lines';
import { removeExpired } from '../src/services/housekeeping.service';
import { sendingMail } from '../src/services/outbox.service';
import { raisingAlarms } from '../src/services/safety.service';
import { addContact, answerMail, linkIn, mailsTo, newAddress } from './support/contacts';
import {
  byId,
  connect,
  eventOf,
  eventually,
  groupOf,
  memberOf,
  moveEvent,
  raiseSos,
  shortRoute,
  signUpAll,
  twoRiding,
} from './support/live';
import { testServer } from './support/server';

const server = testServer();
const route = {
  name: 'Ridge',
  color: '#06B6D4',
  distanceM: 900,
  polyline: encodeLine(shortRoute().geometry),
};

// Two more servers' chores, which race each other and the server's own.
let rivals: (() => Promise<void>)[][];
beforeAll(() => {
  rivals = [raisingAlarms, sendingMail].map((chore) => [1, 2].map(() => chore(server.context)));
});

async function doChores() {
  // The lock waits out a round that the server's own chore began before the last change.
  await server.context.db.rows(`SELECT pg_advisory_xact_lock(hashtext('contact_alerts'))`);
  for (const chores of rivals) await Promise.all(chores.map((chore) => chore()));
}

/** All that an address has been sent once nothing is left to send, which must be this many. */
async function mails(email: string, count: number) {
  await eventually(async () => {
    await doChores();
    expect(mailsTo(server.inbox, email).length).toBeGreaterThanOrEqual(count);
    expect(await server.context.db.rows('SELECT FROM outbox')).toEqual([]);
  });
  expect(mailsTo(server.inbox, email)).toHaveLength(count);
  return mailsTo(server.inbox, email);
}

const lastMail = async (email: string, count: number) => (await mails(email, count))[count - 1];

async function contactOf(rider: TestRider) {
  const email = newAddress();
  await addContact(rider, { email });
  await answerMail(await lastMail(email, 1), 'confirm');
  return email;
}

const stateOf = ({ token }: { token: string }, knownRouteId?: string) =>
  apiClient(server.url)(watchApi.state, { params: { token }, query: { knownRouteId } });
const stateIn = (mail: Mail) => stateOf({ token: linkIn(mail, 'watch').split('/').at(-1)! });
const openLink = (rider: TestRider, scope: { id: string }, body = {}) =>
  rider.call(watchApi.open, { ...byId(scope), body });
const statusOf = (rider: TestRider) => rider.call(safetyApi.status);

async function backBy(rider: TestRider, body = {}, id: string = randomUUID()) {
  await rider.call(safetyApi.setBackBy, { params: { id }, body: { dueInS: 3600, ...body } });
  return { id };
}

test('while nobody is in trouble and no mail waits, each chore only looks up one row', async () => {
  const lookUp = jest.fn(server.context.db.lookUp);
  const context: any = { ...server.context, db: { lookUp }, changes: undefined };
  for (const chore of [raisingAlarms, sendingMail]) await chore(context)();
  expect(lookUp).toHaveBeenCalledTimes(2);
});

describe('a watch link', () => {
  test('shows its rider alone, under their own switch', async () => {
    const { ana, group, anaLink, benLink } = await twoRiding(server);
    const link = await openLink(ana, group);
    benLink.report([group], { lat: 8 });
    anaLink.report([group], { batteryPct: 41 });
    await eventually(async () =>
      expect(await stateOf(link)).toMatchObject({ ...ORIGIN, batteryPct: 41, route: null }),
    );
    const answer = await (await fetch(`${server.url}/watch/${link.token}/state`)).text();
    expect(answer).not.toMatch(new RegExp(`Ben|${group.code}|${group.name}|${ana.user.id}|@`));

    expect(await openLink(ana, group, { route })).toMatchObject({ token: link.token });
    await openLink(ana, group);
    const shown = (await stateOf(link)).route!;
    expect(shown).toMatchObject(route);
    expect((await stateOf(link, shown.id)).route).not.toHaveProperty('polyline');

    await ana.call(scopesApi.setSharing, { ...byId(group), body: { sharing: false } });
    expect(await stateOf(link)).toMatchObject({
      status: 'not-sharing',
      lat: null,
      batteryPct: null,
    });
    const sos = await raiseSos(ana, { reason: 'crash' });
    expect(await stateOf(link)).toMatchObject({ ...ORIGIN, sos: { reason: 'crash' } });
    await ana.call(sosApi.resolve, byId(sos));
    expect(await stateOf(link)).toMatchObject({ lat: null, sos: null });
  });

  test('is kept from indexes, caches and other sites', async () => {
    const ana = await server.signUp('Ana');
    const { token } = await openLink(ana, await groupOf(ana));
    for (const path of [token, `${token}/state`]) {
      expect(
        Object.fromEntries((await fetch(`${server.url}/watch/${path}`)).headers),
      ).toMatchObject({
        'x-robots-tag': 'noindex, nofollow',
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
      });
    }
  });

  test('dies for good when it is revoked or expires, or its rider’s place goes', async () => {
    const [ana, ben, cai] = await signUpAll(server, 'Ana', 'Ben', 'Cai');
    const group = await groupOf(ben, ana, cai);
    const event = await eventOf({ state: 'live' }, ben, ana);
    const rejoin = async () => {
      await ana.call(scopesApi.leave, byId(group));
      await ana.call(groupsApi.join, { body: group });
    };
    const endings: [TestRider, { id: string }, () => unknown][] = [
      [ana, group, () => ana.call(watchApi.revoke, byId(group)).then(() => openLink(ana, group))],
      [ana, group, () => (server.advanceClock(DAY_MS), openLink(ana, group))],
      [ana, group, rejoin],
      [ana, group, () => ben.call(scopesApi.removeMember, memberOf(group, ana))],
      [ana, event, () => moveEvent(ben, event, 'ended')],
      [cai, group, () => cai.call(accountApi.remove)],
      [ben, group, () => ben.call(groupsApi.delete, byId(group))],
    ];
    const statuses = (token: string) =>
      Promise.all(
        ['', '/state'].map(
          async (end) => (await fetch(`${server.url}/watch/${token}${end}`)).status,
        ),
      );
    for (const [rider, scope, end] of endings) {
      const { token } = await openLink(rider, scope);
      expect(await statuses(token)).toEqual([200, 200]);
      await end();
      expect(await statuses(token)).toEqual([404, 404]);
    }
    expect(await statuses('%00')).toEqual([404, 404]);
  });
});

describe('a contact', () => {
  test('is one of three at most, with a number, an address or both', async () => {
    const ana = await server.signUp('Ana');
    await expect(addContact(ana, { phone: ' ', email: '' })).rejects.toThrow('or both');
    await expect(addContact(ana, { phone: '*21*123456#' })).rejects.toThrow('phone number');
    const id = randomUUID();
    for (const phone of ['600123456', '+44 (0)20 7946-0000']) await addContact(ana, { phone }, id);
    await addContact(ana, { phone: '\u202A+376 123 456\u202C' });
    const { contacts } = await addContact(ana, { phone: '(555) 010.2030' });
    expect(contacts.map(({ phone }) => phone)).toEqual([
      '+442079460000',
      '+376123456',
      '5550102030',
    ]);
    await expect(addContact(ana, { phone: '600123456' })).rejects.toThrow('Remove one first');
  });

  test('gets no alert until they confirm, which opening the link does not do', async () => {
    const ana = await server.signUp('<b>Ana</b> evil.example');
    const email = newAddress();
    await addContact(ana, { email });
    const request = await lastMail(email, 1);
    expect(request.subject + request.text).not.toContain('evil.example');
    const page = await fetch(`${linkIn(request, 'contact')}?answer=confirm`);
    expect(await page.text()).toContain('&lt;b&gt;Ana');
    await raiseSos(ana);
    await mails(email, 1);

    await answerMail(request, 'confirm');
    const alert = await lastMail(email, 2);
    expect((await statusOf(ana)).contacts).toMatchObject([
      { consent: 'confirmed', toldOf: ['sos'], mail: 'sent' },
    ]);

    await answerMail(alert, 'stop');
    server.advanceClock(HOUR_MS);
    await raiseSos(ana);
    await mails(email, 2);
    expect((await statusOf(ana)).contacts).toMatchObject([{ consent: 'declined', toldOf: [] }]);
    await expect(stateIn(alert)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is told of an SOS once, and of its end only when none is left open', async () => {
    const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
    const email = await contactOf(ana);
    const first = await raiseSos(ana, { reason: 'medical', lat: 42.5, lon: -1.25 });
    const alert = await lastMail(email, 2);
    expect(alert.subject).toBe('SOS from Ana');
    expect(alert.text).toMatch(/Medical.*42\.50000° N, 1\.25000° W.*does not contact emergency/s);
    const second = await raiseSos(ana, { lat: 42.6 });
    await ana.call(sosApi.resolve, byId(first));
    await mails(email, 2);
    expect(await stateIn(alert)).toMatchObject({ lat: 42.6 });

    await groupOf(ben, ana);
    await ben.call(sosApi.resolve, byId(second));
    expect((await lastMail(email, 3)).text).toMatch(/Ben.*closed the SOS.*Ana did not end it/);
    expect(await stateIn(alert)).toMatchObject({ status: 'over', lat: null, sos: null });
  });

  test('cannot be pestered, by new contacts, spellings or accounts', async () => {
    let pest = await server.signUp('Pest');
    const email = newAddress();
    const contact = { id: randomUUID() };
    const askAgain = () => pest.call(safetyApi.askContactAgain, byId(contact));
    await addContact(pest, { email }, contact.id);
    await expect(askAgain()).rejects.toThrow('last 10 minutes');
    await mails(email, 1);
    await pest.call(accountApi.remove);
    pest = await server.signIn(pest.user.email);
    await addContact(pest, { email }, contact.id);
    await mails(email, 1);
    for (const count of [2, 3]) {
      server.advanceClock(HOUR_MS);
      await askAgain();
      await mails(email, count);
    }
    server.advanceClock(HOUR_MS);
    await expect(askAgain()).rejects.toThrow('three times');
    const respelt = { email: email.replace('@', '+again@') };
    await expect(addContact(pest, respelt)).rejects.toThrow('three times');

    const [second, third, fourth] = await signUpAll(server, 'Two', 'Three', 'Four');
    for (const rider of [second, third]) await addContact(rider, { email });
    await expect(addContact(fourth, { email })).rejects.toThrow('too often');
    await answerMail(await lastMail(email, 5), 'stop-all');
    server.advanceClock(2 * DAY_MS);
    expect((await addContact(fourth, respelt)).contacts).toMatchObject([{ consent: 'declined' }]);
    await mails(respelt.email, 0);
  });

  test('who gets SOS after SOS is mailed less often, but never left untold', async () => {
    const ana = await server.signUp('Ana');
    const email = await contactOf(ana);
    for (let round = 1; round <= 6; round++) {
      const sos = await raiseSos(ana);
      await mails(email, 2 * round);
      await ana.call(sosApi.resolve, byId(sos));
      await mails(email, 2 * round + 1);
    }
    await raiseSos(ana);
    await mails(email, 13);
    server.advanceClock(15 * MINUTE_MS);
    await mails(email, 14);
  });

  test('is sent no link that a caller chose, and none that could not work', async () => {
    const ana = await server.signUp('Ana');
    const through = (headers: Record<string, string>) => ({
      ...ana,
      call: apiClient(server.url, ana.token, headers),
    });
    const email = newAddress();
    const fromAfar = through({ 'x-forwarded-for': '203.0.113.9' });
    await expect(addContact(fromAfar, { email })).rejects.toThrow('PUBLIC_URL');
    await addContact(through({ 'x-forwarded-host': 'other.example' }), { email });
    expect(new URL(linkIn(await lastMail(email, 1), 'contact')).origin).toBe(server.url);
  });

  test('who was removed loses the link, and one left waiting hears of a deleted account', async () => {
    const ana = await server.signUp('Ana');
    const [removed, kept] = [await contactOf(ana), await contactOf(ana)];
    await raiseSos(ana);
    const alert = await lastMail(removed, 2);
    await ana.call(safetyApi.removeContact, byId((await statusOf(ana)).contacts[0]));
    await expect(stateIn(alert)).rejects.toMatchObject({ code: 'not_found' });
    await ana.call(accountApi.remove);
    expect((await lastMail(kept, 3)).subject).toBe('Ana has deleted their Dustline account');
    await mails(removed, 2);
  });
});

describe('a time to be back by', () => {
  test('tells contacts and the group once when it passes, and again when the rider turns up', async () => {
    const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
    const email = await contactOf(ana);
    const days = 3;
    const plan = { scopeId: group.id, route, dueInS: days * 86_400, utcOffsetMin: 330 };
    const deadline = await backBy(ana, plan);
    anaLink.report([group], { lat: 42.5, lon: 1.5, batteryPct: 3 });
    await eventually(async () =>
      expect((await ana.call(accountApi.exportData)).lastPositions).toHaveLength(1),
    );
    server.advanceClock(days * DAY_MS - HOUR_MS);
    await removeExpired(server.context);
    await mails(email, 1);

    server.advanceClock(HOUR_MS);
    const alert = await lastMail(email, 2);
    expect(alert.subject).toBe('Ana is overdue');
    expect(alert.text).toMatch(/\(UTC\+5:30\).*42\.50000° N, 1\.50000° E.*3%.*Ridge, 900 m/s);
    expect(await stateIn(alert)).toMatchObject({ lat: 42.5, route, backBy: { overdue: true } });
    await benLink.take('safety');
    expect((await statusOf(ben)).overdueRiders).toMatchObject([
      { name: 'Ana', turnedUp: false, position: { lat: 42.5, batteryPct: 3 }, route },
    ]);
    // The first request again, as after a lost answer.
    await backBy(ana, { ...plan, dueInS: -60 }, deadline.id);
    await mails(email, 2);

    await Promise.all([1, 2].map(() => ana.call(safetyApi.checkIn, byId(deadline))));
    expect((await lastMail(email, 3)).subject).toBe('Ana has checked in');
    await benLink.take('safety');
    expect((await statusOf(ben)).overdueRiders).toMatchObject([
      { turnedUp: true, position: null, route: null },
    ]);
    expect(await stateIn(alert)).toMatchObject({ status: 'over', lat: null, route: null });
  });

  test('can be put off after it has passed, and then passes again', async () => {
    const ana = await server.signUp('Ana');
    const email = await contactOf(ana);
    const { id } = await backBy(ana, { route });
    server.advanceClock(HOUR_MS);
    expect((await lastMail(email, 2)).text).toContain('Their position is not known');
    await backBy(ana, { revision: 2 }, id);
    expect((await lastMail(email, 3)).text).toContain('has set a later time');
    server.advanceClock(HOUR_MS);
    expect((await lastMail(email, 4)).text).toContain('Planned route: Ridge');
  });

  test('that is put off with another group tells the first of that, and then only the second', async () => {
    const [ana, ben, cai] = await signUpAll(server, 'Ana', 'Ben', 'Cai');
    const [first, second] = [await groupOf(ben, ana), await groupOf(cai, ana)];
    const hears = (mate: TestRider, turnedUp: boolean) =>
      eventually(async () => {
        await doChores();
        expect((await statusOf(mate)).overdueRiders).toMatchObject([{ turnedUp }]);
      });
    const { id } = await backBy(ana, { scopeId: first.id });
    server.advanceClock(HOUR_MS);
    await hears(ben, false);
    await backBy(ana, { revision: 2, scopeId: second.id }, id);
    expect((await statusOf(cai)).overdueRiders).toEqual([]);
    server.advanceClock(HOUR_MS);
    await hears(cai, false);
    await hears(ben, true);
  });

  test('gives the last position of a dead phone whose event has ended since', async () => {
    const [ana, olga] = await signUpAll(server, 'Ana', 'Olga');
    const event = await eventOf({ state: 'live' }, olga, ana);
    const email = await contactOf(ana);
    const deadline = await backBy(ana, { scopeId: event.id });
    (await connect(server, ana)).report([event], { lat: 42.5, lon: 1.5 });
    const held = () => ana.call(accountApi.exportData);
    await eventually(async () => expect((await held()).lastPositions).toHaveLength(1));
    await moveEvent(olga, event, 'ended');
    server.advanceClock(HOUR_MS);
    const alert = await lastMail(email, 2);
    expect(alert.text).toContain('42.50000° N, 1.50000° E');
    expect(await stateIn(alert)).toMatchObject({ lat: 42.5 });
    expect((await statusOf(olga)).overdueRiders).toMatchObject([{ position: { lat: 42.5 } }]);

    await ana.call(safetyApi.checkIn, byId(deadline));
    expect(await held()).toMatchObject({
      lastPositions: [],
      backByTimes: [{ keptPosition: null }],
    });
  });

  test('is not undone or brought back by a request that was held up', async () => {
    const ana = await server.signUp('Ana');
    const { id } = await backBy(ana, { revision: 2, dueInS: 7200 });
    await backBy(ana, { revision: 1, dueInS: 60 }, id);
    await backBy(ana, { dueInS: -60 });
    expect((await statusOf(ana)).backBy).toMatchObject({ id, revision: 2 });
    const overtaken = { id: randomUUID() };
    for (const each of [{ id }, overtaken]) {
      await ana.call(safetyApi.checkIn, byId(each));
      await backBy(ana, { revision: 3 }, each.id);
    }
    expect((await statusOf(ana)).backBy).toBeNull();
  });

  test('shows a group no position but its own, and outlasts leaving it', async () => {
    const [ana, ben, cai] = await signUpAll(server, 'Ana', 'Ben', 'Cai');
    const [told, other] = [await groupOf(ben, ana), await groupOf(cai, ana)];
    const email = await contactOf(ana);
    (await connect(server, ana)).report([other]);
    await backBy(ana, { scopeId: told.id });
    await backBy(cai, { scopeId: told.id });
    server.advanceClock(HOUR_MS);
    const alert = await lastMail(email, 2);
    await eventually(async () => expect(await stateIn(alert)).toMatchObject(ORIGIN));
    expect((await statusOf(ben)).overdueRiders).toMatchObject([{ name: 'Ana', position: null }]);
    expect((await statusOf(cai)).overdueRiders).toEqual([]);

    await ana.call(scopesApi.leave, byId(told));
    expect((await statusOf(ben)).overdueRiders).toEqual([]);
    expect((await statusOf(ana)).backBy).toMatchObject({ overdue: true, scopeId: null });
    await mails(email, 2);
  });
});
