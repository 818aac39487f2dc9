import { eventsApi } from '@dustline/core/api/events';
import { toLinePoint, type LatLon } from '@dustline/core/geo/point';
import { MINUTE_MS } from '@dustline/core/time';
import { byId, eventOf, memberOf, moveEvent, signUpAll } from '../../backend/test/support/live';
import { at } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { advanceClock, clock } from './support/clock';
import { phoneServer, until } from './support/headlessPhone';
import { LivePhone } from './support/livePhone';

const server = phoneServer();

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
    advanceClock(MINUTE_MS / 2);
    await sweeper.tick();
  };
  const storedProgress = () =>
    JSON.stringify([...sweeper.disk].filter(([path]) => path.includes('crew-progress')));

  await reach(loop[0], loop[0], loop[0]);
  await reach(at(0, 1000), loop[2], loop[0]);
  await reach(at(0, 3000), loop[4], loop[0]);
  await olga.call(eventsApi.setRole, { ...memberOf(event, riders[0]), body: { role: 'sweeper' } });
  await until(phones, () => expect(sweeper.notices.join()).toContain('You are now a sweeper'));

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
