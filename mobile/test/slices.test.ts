import { toLinePoint } from '@dustline/core/geo/point';
import { SECOND_MS } from '@dustline/core/time';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { eventOf, moveEvent, signUpAll } from '../../backend/test/support/live';
import { at } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { edited } from './support/libraryPhone';
import { livePhones, type LivePhone } from './support/livePhone';

const server = phoneServer();
const phonesOf = livePhones(server);

/** Makes every step a whole slice, and keeps the work waiting there until it is let go. */
function holdWork({ session }: LivePhone) {
  let [slowNow, letGo] = [0, () => {}];
  const released = new Promise<void>((resolve) => (letGo = resolve));
  const pause = jest.fn(() => released);
  const now = () => (slowNow += SECOND_MS);
  jest.spyOn(session.runtime, 'briefPauses').mockReturnValue({ now, pause });
  return { pause, letGo };
}

test('while timers are stopped, a tick ends brief pauses', async () => {
  const [phone] = await phonesOf(await server.signUp('Ana'));
  let areStopped = false;
  const after: typeof clock.after = (ms, run) => (areStopped ? () => {} : clock.after(ms, run));
  await phone.launch({
    prepare: (adapters) => Object.assign(adapters, { clock: { ...clock, after } }),
  });
  areStopped = true;
  const { pause } = phone.session.runtime.briefPauses();
  const done = jest.fn();
  void pause().then(pause).then(done);
  await phone.tick(SECOND_MS - 1);
  expect(done).not.toHaveBeenCalled();
  await phone.tick(1);
  expect(done).toHaveBeenCalled();
});

test('an edit made while a long route is being written out is kept after it', async () => {
  const [phone] = await phonesOf(await server.signUp('Ana'));
  const { pause, letGo } = holdWork(phone);
  const route = sampleRoute('Long', 2500);
  const first = phone.library.saveItem(route);
  await until([phone], () => expect(pause).toHaveBeenCalled());
  const renamed = edited(route, { name: 'Renamed' });
  const second = phone.library.saveItem(renamed);
  letGo();
  await Promise.all([first, second]);
  await phone.launch({ connected: false });
  expect(await phone.library.loadItem('route', route.id)).toEqual(renamed);
});

test('no watch link is opened for a rider who signs out while its route is thinned', async () => {
  const [phone] = await phonesOf(await server.signUp('Ana'));
  const { pause, letGo } = holdWork(phone);
  const opening = phone.session.safety.openLink({ route: sampleRoute('Long') });
  await until([phone], () => expect(pause).toHaveBeenCalled());
  await phone.app.signOut();
  letGo();
  await expect(opening).rejects.toThrow();
});

test('an event that ends while its riders are followed leaves no gaps and no progress', async () => {
  const [olga, sam] = await signUpAll(server, 'Olga', 'Sam');
  const route = routeAlong([at(0, 0), at(0, 5000)].map(toLinePoint));
  const event = await eventOf({ state: 'live', route }, olga, sam);
  const phones = await phonesOf(olga, sam);
  const [phone] = phones;
  await until(phones, async () => {
    for (const [i, one] of phones.entries()) {
      one.sharing.setSharing([event.id], true);
      await one.fixAt(at(0, 1000 + 500 * i));
    }
    await phone.tick(SECOND_MS);
    expect(phone.state('gaps').aheadM[sam.user.id]).toBeDefined();
  });
  const routeId = phone.state('scopes').scopes[event.id].days[0].options[0].route.id;
  expect(phone.session.crew.progressOn(routeId)).not.toEqual({});

  const { pause, letGo } = holdWork(phone);
  await phone.tick(20 * SECOND_MS);
  // The crew's tick and the gaps' are both under way.
  expect(pause).toHaveBeenCalledTimes(2);
  await moveEvent(olga, event, 'ended');
  await until(phones, () => expect(phone.state('gaps').aheadM).toEqual({}));
  letGo();
  await phone.tick();
  expect(phone.state('gaps').aheadM).toEqual({});
  expect(phone.session.crew.progressOn(routeId)).toEqual({});
});
