import { authApi } from '@dustline/core/api/auth';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { deliveryOf } from '@dustline/core/live/sos';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { apiClient } from '@dustline/dev/server/apiClient';
import {
  byId,
  eventOf,
  groupOf,
  memberOf,
  moveEvent,
  raiseSos,
  signUpAll,
} from '../../backend/test/support/live';
import { at, ORIGIN } from '../../core/test/support/lines';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);

async function pair() {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [sender, mate] = await phonesOf(anna, biel);
  return { sender, mate, both: [sender, mate], group };
}

test('an alert is not delivered until another phone has it, and rings until it is touched', async () => {
  const { sender, mate, both } = await pair();
  const delivery = () => deliveryOf(sender.cases()[0]);
  await sender.fixAt(ORIGIN);
  advanceClock(5 * MINUTE_MS);
  for (const phone of both) phone.goOffline();
  await sender.sos.raiseSos();
  expect(delivery()).toBe('on-phone');

  await sender.launch();
  await until(both, () => expect(delivery()).toBe('on-server'));
  mate.network.setConnected(true);
  await until(both, () => expect(delivery()).toBe('delivered'));
  const [{ id, place }] = mate.cases();
  expect(place).toMatchObject(ORIGIN);
  expect((clock.now() - place!.t) / MINUTE_MS).toBeCloseTo(5, 0);
  expect(mate.signalled('notify')).toMatchObject([{ title: 'SOS from Anna', urgent: true }]);
  expect(mate.signalled('speak')).toEqual(['Emergency. SOS from Anna.']);
  expect(mate.signalled('startAlarm')).toHaveLength(1);

  await sender.sos.giveSosReason(id, 'crash');
  await mate.sos.acknowledgeSos(id);
  expect(mate.signalled('stopAlarm')).toHaveLength(1);
  await until(both, () =>
    expect([delivery(), mate.cases()[0].reason]).toEqual(['acknowledged', 'crash']),
  );
  await sender.sos.resolveSos(id);
  await until(both, () => expect(both.flatMap((phone) => phone.cases())).toEqual([]));
  expect(mate.notices.at(-1)).toBe('Anna has resolved their SOS.');
  expect(sender.state('alerts').sos).toBeUndefined();
});

test('with no fix and sharing off it goes anyway, and the position follows', async () => {
  const { sender, mate, both, group } = await pair();
  sender.sharing.setSharing([group.id], false);
  await sender.sos.raiseSos();
  await until(both, () => expect(mate.cases()).toMatchObject([{ place: undefined }]));
  expect(sender.tracking).toBe(true);
  await sender.fixAt(at(0, 80));
  advanceClock(10_000);
  await until(both, () => expect(mate.cases()[0].place).toMatchObject(at(0, 80)));
  expect(sender.reports()).toEqual([]);
});

test('it gets through a network that carries no sockets', async () => {
  const { sender, mate, both } = await pair();
  for (const phone of both) phone.socketFault = () => 'stalled';
  await sender.sos.raiseSos();
  advanceClock(2000);
  await until(both, () => expect(deliveryOf(sender.cases()[0])).toBe('on-server'));
  advanceClock(30_000);
  await until(both, async () =>
    expect(await sender.rider.call(sosApi.open)).toMatchObject([{ receivedCount: 1 }]),
  );
  advanceClock(10_000);
  await until(both, () => expect(deliveryOf(sender.cases()[0])).toBe('delivered'));
  expect(mate.state('net').linked).toBe(false);
});

test('a full disk does not stop it, even with a session to renew first', async () => {
  const { sender, mate, both } = await pair();
  await apiClient(server.url, sender.token!)(authApi.signOut);
  sender.fillDisk();
  await sender.sos.raiseSos();
  await sender.signIn(server, sender.rider.user.email);
  await until(both, () => expect(mate.cases()).toHaveLength(1));
  sender.kill();
  expect(sender.reportedErrors.splice(0)).not.toEqual([]);
});

test('one that found the disk full is written as soon as there is room', async () => {
  const { sender, mate, both } = await pair();
  sender.goOffline();
  const makeRoom = sender.fillDisk();
  await sender.sos.raiseSos();
  makeRoom();
  await sender.tick();
  await sender.launch();
  await until(both, () => expect(mate.cases()).toHaveLength(1));
  expect(sender.reportedErrors.splice(0)).not.toEqual([]);
});

test('a hold is not lost in an alert that was resolved without the rider hearing', async () => {
  const { sender, mate, both } = await pair();
  await sender.sos.raiseSos();
  await until(both, () =>
    expect(sender.cases().map((sos) => deliveryOf(sos))).toEqual(['delivered']),
  );
  sender.goOffline();
  await sender.rider.call(sosApi.resolve, byId(sender.cases()[0]));
  await until([mate], () => expect(mate.cases()).toEqual([]));
  await sender.sos.raiseSos();
  await sender.launch();
  await until(both, () => expect(mate.cases()).toHaveLength(1));
  expect(sender.signalled('notify')).toEqual([]);
});

test('one that the server lost is raised again, also for those who had it', async () => {
  const { sender, mate, both } = await pair();
  await sender.sos.raiseSos();
  await sender.sos.giveSosReason(sender.cases()[0].id, 'crash');
  await until(both, () => expect(mate.cases()).toMatchObject([{ reason: 'crash' }]));
  await until(both, () => expect(sender.cases()).toMatchObject([{ alert: { reason: 'crash' } }]));
  sender.kill();
  await server.context.db.rows('DELETE FROM sos_alerts');
  await mate.launch();
  await until([mate], () => expect(mate.cases()).toEqual([]));
  await sender.launch();
  await until(both, () => expect(mate.cases()).toMatchObject([{ reason: 'crash' }]));
});

test('a rider on the way keeps a bearing with no signal, and follows a sender who moves', async () => {
  const { sender, mate, both } = await pair();
  const instruction = () => mate.state('guidance').outlook.instruction;
  await sender.fixAt(at(0, 900));
  await sender.sos.raiseSos();
  await until(both, () => expect(mate.cases()).toHaveLength(1));
  mate.goOffline();
  await mate.fixAt(ORIGIN);
  await mate.session.rescue.rideToSos(mate.cases()[0]);
  expect(instruction()).toMatchObject({ kind: 'direct', inM: expect.closeTo(900, 0) });

  await mate.launch();
  advanceClock(MINUTE_MS);
  await sender.fixAt(at(400, 900));
  await until(both, () =>
    expect(mate.state('guidance').journey.detour.to).toMatchObject({
      ...at(400, 900),
      name: 'Anna',
    }),
  );
});

test('holding again is the same alert, unless it is much later', async () => {
  const { sender, mate, both } = await pair();
  await Promise.all([sender.sos.raiseSos(), sender.sos.raiseSos()]);
  await until(both, () =>
    expect(sender.cases().map((sos) => deliveryOf(sos))).toEqual(['delivered']),
  );
  advanceClock(30 * MINUTE_MS);
  await sender.sos.raiseSos();
  await until(both, () => {
    expect(mate.signalled('notify').filter(({ urgent }) => urgent)).toHaveLength(2);
    expect(mate.cases()).toHaveLength(1);
  });
});

test('one that is taken back before there is signal wakes nobody', async () => {
  const { sender, mate, both } = await pair();
  sender.goOffline();
  await sender.sos.raiseSos();
  await sender.sos.resolveSos(sender.cases()[0].id);
  await sender.launch();
  await until(both, () => expect(sender.cases()).toEqual([]));
  expect(mate.signalled('startAlarm')).toEqual([]);
});

test('it reaches an event that ended while it waited, and the organizer can resolve it', async () => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const event = await eventOf({ state: 'live' }, olga, biel);
  const [sender] = await phonesOf(biel);
  sender.goOffline();
  await sender.sos.raiseSos();
  advanceClock(20 * MINUTE_MS);
  await moveEvent(olga, event, 'ended');
  advanceClock(20 * MINUTE_MS);
  sender.network.setConnected(true);
  await until([sender], async () => expect(await olga.call(sosApi.open)).toHaveLength(1));
  await olga.call(sosApi.resolve, byId(sender.cases()[0]));
  await until([sender], () => expect(sender.cases()).toEqual([]));
  expect(sender.signalled('notify')).toContainEqual(expect.objectContaining({ title: 'SOS over' }));
});

test('holding again after the event has ended leaves its riders their alert', async () => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const event = await eventOf({ state: 'live' }, olga, biel);
  const [sender] = await phonesOf(biel);
  await sender.sos.raiseSos();
  await until([sender], () =>
    expect(sender.cases().map((sos) => deliveryOf(sos))).toEqual(['on-server']),
  );
  await moveEvent(olga, event, 'ended');
  advanceClock(30 * MINUTE_MS);
  await sender.sos.raiseSos();
  await until([sender], () =>
    expect(sender.cases().map((sos) => deliveryOf(sos))).toContain('nobody'),
  );
  expect(await olga.call(sosApi.open)).toHaveLength(1);
  await sender.sos.resolveSos(sender.cases()[1].id);
  await until([sender], async () => expect(await biel.call(sosApi.open)).toEqual([]));
});

test('its ages stay true when the returning signal sets the clock back', async () => {
  const [sender] = await phonesOf(await server.signUp('Anna'));
  sender.goOffline();
  await sender.fixAt(ORIGIN);
  await sender.sos.raiseSos();
  advanceClock(40 * MINUTE_MS);
  await sender.tick();
  advanceClock(-HOUR_MS);
  sender.network.setConnected(true);
  await until([sender], () => expect(sender.cases()[0].alert).toBeDefined());
  const { heldAgoS, fixAgoS } = sender.cases()[0].alert!;
  advanceClock(HOUR_MS);
  expect([heldAgoS, fixAgoS!].map((seconds) => Math.round(seconds / 60))).toEqual([40, 40]);
});

test('a rider who is removed loses the alert, and its siren stops', async () => {
  const { sender, mate, both, group } = await pair();
  await raiseSos(sender.rider);
  await until(both, () => expect(mate.cases()).toHaveLength(1));
  await sender.rider.call(scopesApi.removeMember, memberOf(group, mate.rider));
  await until(both, () => expect(mate.cases()).toEqual([]));
  expect(mate.signalled('stopAlarm')).toHaveLength(1);
});

test('the next rider on the phone finds nothing of the last', async () => {
  const { sender, mate, both, group } = await pair();
  await sender.fixAt(ORIGIN);
  await sender.sos.raiseSos();
  await until(both, () =>
    expect(mate.cases().length && mate.positionOf(sender.rider, group)).toBeTruthy(),
  );
  await mate.app.signOut();
  expect(mate.signalled('stopAlarm')).toHaveLength(1);
  await mate.signIn(server, (await server.signUp('Carla')).user.email);
  await until(both, () =>
    expect([mate.state('net').linked, mate.state('live').positions]).toEqual([true, {}]),
  );
  expect([mate.cases(), mate.state('scopes').scopes, mate.tracking]).toEqual([[], {}, false]);
  expect(mate.signalled('dismissAllNotifications')).toHaveLength(1);
});

test('one raised alone says so, goes to a group that is joined later, and leaves it with its rider', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const both = await phonesOf(anna, biel);
  const [sender, mate] = both;
  sender.goOffline();
  await sender.sos.raiseSos();
  expect(deliveryOf(sender.cases()[0], { isAlone: true })).toBe('nobody');
  sender.network.setConnected(true);
  await until(both, () => expect(sender.cases()[0].alert).toBeDefined());
  const group = await groupOf(biel, anna);
  await until(both, () => expect(deliveryOf(sender.cases()[0])).toBe('delivered'));

  await anna.call(scopesApi.leave, byId(group));
  advanceClock(MINUTE_MS);
  await sender.fixAt(at(0, 700));
  await until(both, () => {
    expect(sender.cases()[0].alert).toMatchObject({ ...at(0, 700), receiverCount: 0 });
    expect(mate.notices).toContain('SOS from Anna no longer reaches you.');
  });
  const kept = () => mate.state('sos').cases;
  await mate.tick();
  expect(kept()).toMatchObject([{ place: undefined }]);
  advanceClock(HOUR_MS);
  await mate.tick();
  expect(kept()).toEqual([]);
});

test('one whose phone is destroyed spares newcomers the siren, and lets sharing stop', async () => {
  const [anna, biel, carla] = await signUpAll(server, 'Anna', 'Biel', 'Carla');
  const { code } = await groupOf(biel, anna);
  const both = await phonesOf(biel, carla);
  const [owner, newcomer] = both;
  const { id } = await raiseSos(anna);
  await until(both, () => expect(owner.cases()).toHaveLength(1));
  advanceClock(7 * HOUR_MS);
  await carla.call(groupsApi.join, { body: { code } });
  await until(both, () => expect(newcomer.cases()).toMatchObject([{ aside: true }]));
  expect([newcomer.signalled('startAlarm'), owner.sharedNames()]).toEqual([[], []]);

  newcomer.sos.putSosAway(id);
  await owner.sos.acknowledgeSos(id);
  await until(both, () =>
    expect(newcomer.cases()).toMatchObject([{ putAway: true, alert: { state: 'acknowledged' } }]),
  );
  await owner.sos.resolveSos(id);
  await until(both, () => expect(both.flatMap((phone) => phone.cases())).toEqual([]));
});

test('holding again calls back a crew that closed it', async () => {
  const [anna, olga, biel] = await signUpAll(server, 'Anna', 'Olga', 'Biel');
  await Promise.all([eventOf({ state: 'live' }, olga, anna), groupOf(biel, anna)]);
  const [sender] = await phonesOf(anna);
  await sender.sos.raiseSos();
  await until([sender], () => olga.call(sosApi.resolve, byId(sender.cases()[0])));
  await until([sender], () => expect(sender.notices.join()).toContain('closed for Three passes'));
  await sender.sos.raiseSos();
  await until([sender], async () => expect(await olga.call(sosApi.open)).toHaveLength(1));
});

test('a queued one goes while the library and the recording are still opening', async () => {
  const { sender, mate } = await pair();
  sender.goOffline();
  await sender.sos.raiseSos();

  void sender.launch({
    prepare({ files, network }) {
      files.readText = () => new Promise(() => {});
      network.setConnected(true);
    },
  });
  await until([mate], () => expect(mate.cases()).toHaveLength(1));
});

test('a queued one that cannot be read is kept, stops no new one, and goes once it can', async () => {
  const { sender, mate, both } = await pair();
  sender.goOffline();
  await sender.sos.raiseSos();
  const [{ id }] = sender.cases();
  const key = sender.session.storage.pathOf('sos');
  const queued = sender.values.get(key)!;

  sender.values.set(key, '{"form');
  await sender.launch();
  await sender.sos.raiseSos();
  await sender.launch();
  await until(both, () => expect(both.map((phone) => phone.cases().length)).toEqual([1, 1]));
  expect(sender.values.get(key)).toBe('{"form');

  sender.values.set(key, queued);
  await until(both, () => expect(mate.signalled('notify').map((shown) => shown.id)).toContain(id));
  expect(sender.reportedErrors.splice(0)).toHaveLength(2);
});

test.each(['socket', 'HTTP'])(
  'one with a later release’s reason still rings, by %s',
  async (way) => {
    const { sender, mate } = await pair();
    mate.kill();
    const { id } = await raiseSos(sender.rider);
    const { db } = server.context;
    await db.rows('ALTER TABLE sos_alerts DROP CONSTRAINT IF EXISTS sos_alerts_reason_check');
    await db.rows(`UPDATE sos_alerts SET reason = 'wildfire' WHERE id = $1`, [id]);

    if (way === 'HTTP') mate.socketFault = () => 'stalled';
    await mate.launch();
    await mate.tick(10_000);
    await until([mate], () => expect(mate.cases()).toMatchObject([{ id, reason: null }]));
    expect(mate.signalled('startAlarm')).toHaveLength(1);
  },
);
