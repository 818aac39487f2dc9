import { MINUTE_MS } from '@dustline/core/time';
import { at } from '../../core/test/support/lines';
import { advanceClock, clock } from './support/clock';
import { seededApp } from './support/seededApp';

const fixAt = (t: number, northM = 0) => ({ t, ...at(0, northM), accuracyM: 5 });

async function listening() {
  const { app, session } = await seededApp();
  const heard: any[] = [];
  session.position.onFixes((fixes) => heard.push(...fixes));
  return { app, heard, ...session };
}

test('every fix of a batch comes with its own age and motion, and is on the trail', async () => {
  const { app, heard, position } = await listening();
  const agesS = [5, 4, 3, 2, 1, 0];
  await app.receiveFixes(agesS.map((ageS) => fixAt(clock.now() - ageS * 1000, -20 * ageS)));
  expect(heard.map(({ takenAt }) => (clock.now() - takenAt) / 1000)).toEqual(agesS);
  expect(heard[5].motion).toMatchObject({ speedKmh: expect.closeTo(72, 0), headingDeg: 0 });
  expect(position.ownTrail()).toHaveLength(6);
  expect(position.ownSighting()!.speedKmh).toBe(heard[5].motion.speedKmh);
});

test.each([40, -40, 7200])(
  'with no signal and the phone’s clock %i s ahead of the GPS, fixes are fresh until they stop',
  async (aheadS) => {
    const { app, position } = await listening();
    for (const northM of [0, 10]) {
      advanceClock(1000);
      await app.receiveFixes([fixAt(clock.now() - aheadS * 1000, northM)]);
    }
    expect([position.freshFix()?.takenAt, position.ownSighting()!.t]).toEqual([
      clock.now(),
      clock.now(),
    ]);
    advanceClock(MINUTE_MS);
    expect(position.freshFix()).toBeUndefined();
  },
);

test('a backlog that the system hands over fix by fix stays as old as it is', async () => {
  const { app, position } = await listening();
  for (const ageS of [300, 299, 298]) await app.receiveFixes([fixAt(clock.now() - ageS * 1000)]);
  expect([position.freshFix(), clock.now() - position.ownSighting()!.t]).toEqual([
    undefined,
    298_000,
  ]);
});

test('fixes carry on when the phone’s clock is set back by minutes', async () => {
  const { app, heard, position } = await listening();
  const now = clock.now();
  const earlier = now - 10 * MINUTE_MS;
  await app.receiveFixes([fixAt(now)]);
  await app.receiveFixes([fixAt(earlier)]);
  advanceClock(earlier - now);
  await app.receiveFixes([fixAt(earlier), fixAt(earlier)]);
  expect(heard).toMatchObject([fixAt(now), fixAt(earlier)]);
  expect(position.store.getState().fix?.t).toBe(earlier);
});

test('the location task ends although a tick is still waiting for the network', async () => {
  const { app, runtime } = await listening();
  const tick = jest.fn(() => new Promise<void>(() => {}));
  runtime.add({ tick });
  await app.receiveFixes([fixAt(5)]);
  expect(tick).toHaveBeenCalled();
});

test('“Dustline stopped” stays minutes ahead while the task runs, and goes when it ends', async () => {
  const { app, device, session } = await seededApp();
  async function minutesAhead(afterMs = 0) {
    advanceClock(afterMs);
    if (afterMs) await app.receiveFixes([fixAt(clock.now())]);
    await new Promise(setImmediate);
    return [...device.reminders.values()].map(({ at }) => (at! - clock.now()) / MINUTE_MS);
  }
  expect(await minutesAhead()).toEqual([]);
  for (const end of [() => session.position.needTracking('test', false), app.signOut]) {
    await session.position.needTracking('test', true);
    expect(await minutesAhead()).toEqual([3]);
    expect(device.reminders.get('stopped')!.title).toBe('Dustline stopped');
    expect([await minutesAhead(30_000), await minutesAhead(30_000)]).toEqual([[2.5], [3]]);
    await end();
    expect(await minutesAhead()).toEqual([]);
  }
});
