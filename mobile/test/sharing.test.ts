import { authApi } from '@dustline/core/api/auth';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { findPositionsOf } from '../../backend/src/models/position.model';
import {
  byId,
  eventOf,
  groupOf,
  moveEvent,
  shortRoute,
  signUpAll,
} from '../../backend/test/support/live';
import { at, ORIGIN } from '../../core/test/support/lines';
import { advanceClock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { livePhones } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);

async function sharingRider() {
  const anna = await server.signUp('Anna');
  await groupOf(anna);
  const [phone] = await phonesOf(anna);
  await phone.fixAt(ORIGIN);
  return phone;
}

test('joining a group turns sharing on, says so, and asks for notifications', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const { code } = await groupOf(anna);
  const [phone] = await phonesOf(biel);
  await phone.fixAt(ORIGIN);
  expect([phone.reports(), phone.signals, phone.tracking]).toEqual([[], [], false]);
  await biel.call(groupsApi.join, { body: { code } });
  await until([phone], () => expect([phone.reports().length, phone.tracking]).toEqual([1, true]));
  expect(phone.notices).toEqual(['Sunday crew can now see where you are.']);
  expect(phone.signalled('allowNotifications')).toHaveLength(1);
});

test('a stop made with no signal holds at once, through a restart, and reaches the others', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [phone, mate] = await phonesOf(anna, biel);
  await phone.fixAt(ORIGIN);
  await until([phone, mate], () => expect(mate.positionOf(anna, group)).toMatchObject(ORIGIN));
  phone.goOffline();
  phone.sharing.stopAllSharing();
  await until([phone], () => expect(phone.tracking).toBe(false));

  phone.httpFault = ({ method }) => (method === 'put' ? 'request lost' : 'none');
  await phone.launch();
  await until([phone], () => expect(phone.state('net').linked).toBe(true));
  await phone.fixAt(at(0, 500));
  expect(phone.reports()).toHaveLength(1);
  phone.httpFault = () => 'none';
  advanceClock(10_000);
  await until([phone, mate], () => expect(mate.positionOf(anna, group)).toBeUndefined());
});

test('an event that goes live asks, shares only on a yes, and stops when it ends', async () => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const event = await eventOf({ state: 'scheduled' }, olga, biel);
  const [phone] = await phonesOf(biel);
  await phone.fixAt(ORIGIN, { speedKmh: 50 });
  await moveEvent(olga, event, 'live');
  await until([phone], () =>
    expect(phone.signalled('notify')).toMatchObject([{ title: 'Three passes is live' }]),
  );
  expect([phone.reports(), phone.tracking]).toEqual([[], false]);
  const banner = () => phone.state('alerts').message?.detail;
  expect(banner()).toBe('Stop to share your position');
  phone.sharing.startSharing(event.id);
  expect(banner()).toBeUndefined();
  await until([phone], () => expect(phone.positionOf(biel, event)).toMatchObject(ORIGIN));
  await moveEvent(olga, event, 'ended');
  await until([phone], () => expect(phone.tracking).toBe(false));
  expect(phone.notices.at(-1)).toBe('Three passes has ended. Sharing with it has stopped.');
  expect(phone.positionOf(biel, event)).toBeUndefined();
});

test('a rider who was away hears of a new route, and then has it with no signal', async () => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const event = await eventOf({ state: 'scheduled' }, olga, biel);
  const [phone] = await phonesOf(biel);
  const routeFiles = () =>
    [...phone.disk.keys()].filter((path) => /shared-routes.*json/.test(path));
  await until([phone], () => expect(routeFiles()).toHaveLength(1));
  phone.kill();
  const { routeId } = await olga.call(eventsApi.edit, {
    ...byId(event),
    body: { route: shortRoute('Plan B') },
  });
  await phone.launch();
  await until([phone], () => expect(routeFiles()).toEqual([expect.stringContaining(routeId!)]));
  expect(phone.notices).toEqual(['The route of Three passes has changed.']);

  await phone.launch({ connected: false });
  expect(phone.state('scopes').scopes[event.id]).toMatchObject({ routeId });
  const { loadSharedRoute } = phone.session.sharedRoutes;
  expect(await loadSharedRoute(event.id, routeId)).toMatchObject({ name: 'Plan B' });
});

test('a shared route is announced and kept, and its copy goes only once a new one is there', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [phone] = await phonesOf(biel);
  const route = shortRoute('Ridge');
  const share = async (changes = {}) =>
    (
      await anna.call(groupsApi.shareRoute, {
        ...byId(group),
        body: { route: { ...route, ...changes } },
      })
    ).routes[0].id;
  const { loadRoute } = phone.session.routes;
  const { readEarlierCopy, fetchSharedRoutes } = phone.session.sharedRoutes;
  const firstId = await share();
  await until([phone], async () => expect(await loadRoute(firstId)).toBeDefined());
  expect(await share()).toBe(firstId);

  phone.httpFault = ({ url }) => (url.includes('/routes/') ? 'request lost' : 'none');
  await share({ name: 'Ridge, short' });
  const lastId = await share({ name: 'Ridge, long' });
  await until([phone], () =>
    expect(phone.notices.at(-1)).toBe('Anna changed the route “Ridge, long” in Sunday crew.'),
  );
  expect(phone.notices).toContain('Anna shared the route “Ridge” in Sunday crew.');
  expect(await fetchSharedRoutes()).toBe(false);
  expect(await readEarlierCopy(lastId)).toMatchObject({ name: 'Ridge' });

  phone.httpFault = () => 'none';
  await until([phone], async () => expect(await fetchSharedRoutes()).toBe(true));
  expect([await loadRoute(firstId), (await loadRoute(lastId)).name]).toEqual([
    undefined,
    'Ridge, long',
  ]);
});

test('a message goes to the group that rides nearby, and says when it has no position', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  await groupOf(anna);
  const today = await groupOf(biel, anna);
  await groupOf(anna);
  const both = await phonesOf(anna, biel);
  const [phone, mate] = both;
  phone.quick.sendQuickMessage(today.id, 'regroup');
  expect([phone.notices.at(-1), phone.messages()]).toEqual([
    expect.stringContaining('not sent'),
    [],
  ]);
  phone.quick.sendQuickMessage(today.id, 'puncture');
  await until(both, () => expect(phone.notices.at(-1)).toContain('sent without your position'));

  await Promise.all([phone.fixAt(ORIGIN), mate.fixAt(at(0, 800))]);
  await until(both, () => expect(phone.session.sharing.currentScope().id).toBe(today.id));
});

test('signing out removes the last position, unless another phone is on the bike', async () => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const group = await groupOf(anna, biel);
  const [phone, mate] = await phonesOf(anna, biel);
  const stored = () => findPositionsOf(server.context.db, anna.user.id);
  await phone.fixAt(ORIGIN, { speedKmh: 50 });
  await until([phone, mate], async () =>
    expect(mate.positionOf(anna, group) && (await stored())).toHaveLength(1),
  );
  await anna.call(authApi.signOut);
  expect(await stored()).toHaveLength(1);
  await phone.app.signOut();
  await until([mate], async () =>
    expect([mate.positionOf(anna, group), await stored()]).toEqual([undefined, []]),
  );
});

test('the community keeps the GPS on from moving off until an hour after, and never at home', async () => {
  const [phone] = await phonesOf(await server.signUp('Anna', { communityVisible: true }));
  const tracksAfter = async (minutes: number, northM: number, speedKmh = 0) => {
    advanceClock(minutes * MINUTE_MS);
    await phone.fixAt(at(0, northM), { speedKmh });
    await phone.launch();
    return phone.tracking;
  };
  expect(await tracksAfter(0, 0)).toBe(false);
  expect(await tracksAfter(600, 20, 15)).toBe(false);
  expect(await tracksAfter(1, 400, 40)).toBe(true);
  expect(await tracksAfter(50, 400)).toBe(true);
  expect(await tracksAfter(11, 400)).toBe(false);
  expect(await tracksAfter(1, 900, 40)).toBe(true);
  phone.sharing.stopAllSharing();
  await until([phone], () => expect(phone.tracking).toBe(false));
});

describe('six hours', () => {
  test('at one spot end sharing, with a notice', async () => {
    const phone = await sharingRider();
    advanceClock(6 * HOUR_MS - MINUTE_MS);
    await phone.fixAt(at(60, 0));
    expect(phone.sharedNames()).toEqual(['Sunday crew']);
    advanceClock(MINUTE_MS);
    await until([phone], () => expect([phone.sharedNames(), phone.tracking]).toEqual([[], false]));
    expect(phone.signalled('notify')).toMatchObject([{ title: 'Sharing has stopped' }]);
  });

  test('with the app closed end it before home is sent', async () => {
    const phone = await sharingRider();
    phone.kill();
    advanceClock(30 * HOUR_MS);
    await phone.launch();
    await phone.fixAt(at(90_000, 0));
    await until([phone], () => expect(phone.state('net').linked).toBe(true));
    expect([phone.sharedNames(), phone.reports().length]).toEqual([[], 1]);
  });

  test('of riding do not', async () => {
    const phone = await sharingRider();
    for (let hour = 1; hour <= 9; hour++) {
      advanceClock(HOUR_MS);
      await phone.fixAt(at(hour * 1000, 0));
    }
    expect(phone.sharedNames()).toEqual(['Sunday crew']);
  });

  test('on a phone left at home do not end the ride’s, and a stop made there is told', async () => {
    const anna = await server.signUp('Anna');
    const group = await groupOf(anna);
    const [atHome, onBike] = await phonesOf(anna, anna);
    await atHome.fixAt(ORIGIN);
    await until([atHome], () => expect(atHome.positionOf(anna, group)).toBeDefined());
    advanceClock(5 * HOUR_MS);
    await onBike.fixAt(at(0, 50_000), { speedKmh: 60 });
    await until([atHome, onBike], () => expect(atHome.positionOf(anna, group).speedKmh).toBe(60));
    advanceClock(MINUTE_MS);
    await onBike.fixAt(at(0, 51_000));
    advanceClock(2 * HOUR_MS);
    await atHome.fixAt(ORIGIN);
    expect(atHome.sharedNames()).toEqual(['Sunday crew']);

    atHome.sharing.stopAllSharing();
    await until([atHome, onBike], () =>
      expect(onBike.signalled('notify')).toMatchObject([
        { body: expect.stringMatching(/another phone/) },
      ]),
    );
  });

  test('with an open SOS do not', async () => {
    const phone = await sharingRider();
    await phone.sos.raiseSos();
    advanceClock(9 * HOUR_MS);
    await phone.fixAt(ORIGIN);
    expect(phone.sharedNames()).toEqual(['Sunday crew']);
  });
});

test('word that sharing has stopped goes as soon as the rider shares again', async () => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const event = await eventOf({ state: 'live' }, olga, biel);
  const [phone] = await phonesOf(biel);
  const offers = () => phone.session.notices.store.getState().offers.map(({ text }) => text);
  phone.sharing.startSharing(event.id);
  phone.sharing.stopAllSharing();
  expect(offers()).toEqual(['You have stopped sharing your position.']);
  phone.sharing.startSharing(event.id);
  expect(offers()).toEqual([]);
});
