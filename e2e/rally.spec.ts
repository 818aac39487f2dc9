import { readFile } from 'node:fs/promises';
import { eventsApi } from '@dustline/core/api/events';
import { rallyApi } from '@dustline/core/api/rally';
import { scopesApi } from '@dustline/core/api/scopes';
import { lengthM } from '@dustline/core/geo/line';
import { toLatLon } from '@dustline/core/geo/point';
import { routeToGpx } from '@dustline/core/gpx/export';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { startConvoy } from '@dustline/dev/riders/convoy';
import { byId, memberOf, onDay } from '../backend/test/support/live';
import { routeAlong } from '../core/test/support/routes';
import { expect, test } from './support/fixtures';

const LINES = {
  Valley: practiceLine('toClimb', 'climb'),
  Pass: practiceLine('toHairpins', 'hairpins', 'toPass'),
  Home: practiceLine('fromPass'),
};

test('a two-day event with two options runs with 60 simulated riders', async ({
  riderPhone,
  server,
}) => {
  test.setTimeout(480_000);
  const [olga, sam] = await Promise.all([riderPhone('Olga Vidal'), riderPhone('=Sam Keller')]);
  const listed = (name: string) => olga.page.getByRole('group', { name, exact: true });

  await test.step('the organizer plans it', async () => {
    await olga.openTab('Riders');
    await olga.choose('Events');
    await olga.tap('Create event');
    for (const [name, line] of Object.entries(LINES)) {
      const file = [`${name}.gpx`, routeToGpx(routeAlong(line, { name }))] as const;
      await olga.page.evaluate((both) => dustline.openFile(...both), file);
    }
    await olga.field('Event name').fill('Two Valleys');
    await olga.tap('Choose a route');
    await olga.tap(/^Valley/);
    await olga.tap(/^More for a rally/);
    await olga.tap('Add a route option');
    await olga.tap(/^Pass/);
    await olga.field('Name of option 1').fill('Easy');
    await olga.field('Name of option 2').fill('Hard');
    await olga.inspect('rally-editor-options');
    await olga.field('Name of the meeting place').fill('Café del Pont');
    await olga.tap('Add a day');
    await olga.tap('Choose a route');
    await olga.tap(/^Home/);
    await olga.field('Description').fill('Gravel and one high pass.\nBring a tent.');
    await olga.field('Most riders, crew included').fill('62');
    await olga.inspect('rally-editor-details');
    await olga.tap('Save draft');
    await olga.tap('Publish');
    await olga.tap('Publish');
    await olga.button('Go live').waitFor();
  });
  const [event] = (await olga.rider.call(scopesApi.mine)).events;
  const sharing = async () =>
    (await olga.rider.call(eventsApi.read, byId(event))).members.filter((member) => member.sharing)
      .length;

  await test.step('a rider joins, chooses an option and gives a card', async () => {
    await sam.page.setViewportSize({ width: 360, height: 640 });
    await sam.openTab('Riders');
    await sam.choose('Events');
    await sam.tap(/^Two Valleys/);
    await expect(sam.text('Café del Pont')).toBeVisible();
    await sam.inspect('rally-preview');
    await sam.tap('Join');
    await sam.tap(/^Your rider card/);
    await sam.field('Your phone number').fill('none');
    await sam.tap('Give to the crew');
    await expect(sam.text('Check “Your phone number”.')).toBeInViewport();
    await sam.field('Your phone number').fill('+376 612 345');
    await sam.field('Medical note').fill('Allergic to penicillin');
    await sam.inspect('rider-card');
    await sam.tap('Give to the crew');
    await sam.page.getByRole('radio', { name: /^Hard/ }).click();
    await sam.tap('Choose Hard');
    await expect(sam.text('You ride Hard.')).toBeVisible();
    await sam.inspect('rally-options');
  });

  const passM = lengthM(LINES.Pass);
  const easy = await startConvoy(server, event, LINES.Valley, {
    count: 30,
    atM: 300,
    gapM: 20,
    speedKmh: 5,
  });
  const hard = await startConvoy(server, event, LINES.Pass, {
    count: 30,
    atM: passM - 3000,
    gapM: 50,
    speedKmh: 5,
  });
  const [sweeper, slow] = hard;
  const simulated = [...easy, ...hard];
  const say = (day: number, status: 'started' | 'finished', riders = simulated) =>
    Promise.all(
      riders.map(({ account }) =>
        account.call(rallyApi.setStatus, { ...onDay(event, day, account), body: { status } }),
      ),
    );

  await test.step('on day 1 the board judges each rider on their own option', async () => {
    const late = await server.signUp('Late');
    await expect(late.call(eventsApi.join, byId(event))).rejects.toThrow('full, with 62 riders');
    const body = { optionId: event.days[0].options[1].id };
    await Promise.all(
      hard.map(({ account }) => account.call(rallyApi.chooseOption, { ...onDay(event), body })),
    );
    await olga.rider.call(eventsApi.setRole, {
      ...memberOf(event, sweeper.account),
      body: { role: 'sweeper' },
    });
    await say(0, 'started');
    await sam.place(toLatLon(LINES.Pass.at(-20)!));
    await olga.tap('Go live');
    await olga.tap('Go live');
    await Promise.all([olga.tap('Not now'), sam.tap('Share')]);
    await sam.tap('Check in');
    await sam.inspect('rally-live');
    await expect.poll(sharing).toBe(61);

    await olga.tap(/^Crew board/);
    await expect(listed('Out: 61')).toBeVisible();
    await expect(listed('To check: 0')).toBeVisible();
    slow.ride({ atM: 200, batteryPct: 12 });
    const { displayName } = slow.account.user;
    await expect
      .poll(() => olga.signals('speech'), { timeout: 120_000 })
      .toContain(`Crew board. ${displayName} has fallen behind the sweeper.`);
    await expect(listed('More than 2.0 km behind').getByRole('button')).toHaveText([
      new RegExp(`${displayName}.*Hard.*Battery 12%`),
    ]);
    await olga.inspect('rally-board');
  });

  await test.step('the cockpit shows the tail, and an announcement waits for signal', async () => {
    await sam.tap('Navigate');
    await expect(sam.text(/^Tail \d.\d km behind/)).toBeVisible();
    await sam.inspect('rally-cockpit');
    await sam.setConnected(false);
    await olga.tap('Back');
    await olga.tap(/^Announcements/);
    await olga.field('Say to every rider').fill('The ford is closed. Use the bridge.');
    await olga.tap('Announce');
    await olga.tap('Reached 60 of 61');
    await expect(olga.text('Not yet · 1')).toBeVisible();
    await olga.inspect('announcement-reach');
    await olga.tap('Close');
    await sam.setConnected(true);
    await expect
      .poll(async () => (await sam.signals('speech')).join())
      .toContain('from Olga Vidal: The ford is closed.');
    await sam.inspect('announcement-cockpit');
    expect(await sam.text('The ford is closed.').count()).toBeLessThan(2);
    await expect(olga.button('Reached 61 of 61')).toBeVisible();
    await olga.inspect('announcements');
    await olga.tap('Back');
  });

  await test.step('with no signal the crew calls a rider and retires them', async () => {
    await olga.setConnected(false);
    await olga.tap(/^=Sam Keller/);
    await expect(olga.text('Allergic to penicillin')).toBeVisible();
    await olga.tap(/^Call =Sam Keller/);
    expect(await olga.signals('dialler')).toEqual(['+376612345']);
    await olga.tap('Retired, safe');
    await expect(olga.text('Not sent yet')).toBeVisible();
    await olga.inspect('rider-card-crew');
    await olga.tap('Close');
    await olga.setConnected(true);
    await expect(sam.text('marked you as retired and safe')).toBeVisible();
  });

  await test.step('ending the day calls the roll, and stops sharing for the night', async () => {
    await say(
      0,
      'finished',
      simulated.filter((rider) => rider !== slow),
    );
    await olga.tap('End day 1');
    await expect(olga.text('1 rider still out')).toBeVisible();
    await olga.inspect('roll-call');
    await olga.tap('End day 1');
    await expect(
      sam.text('Day 1 of Two Valleys has ended. Sharing with it has stopped.'),
    ).toBeVisible();
    expect(await sharing()).toBe(0);
    await expect(olga.text('Day 2 of 2')).toBeVisible();
    await olga.inspect('rally-night');
  });

  await test.step('day 2 asks again, and ends in results', async () => {
    for (const rider of simulated) rider.ride({ atM: 500 }, LINES.Home);
    await olga.tap('Go live');
    await olga.tap('Go live');
    await Promise.all([olga.tap('Not now'), sam.tap('Not now')]);
    await olga.tap(/^Crew board/);
    await expect(olga.text('On the route · 60')).toBeVisible();
    await say(1, 'finished');
    await olga.tap('End event');
    await olga.tap('End event');
    await olga.tap('Results');
    await expect(listed('Finished: 60')).toBeVisible();
    await olga.choose('Day 1');
    for (const figure of ['Started: 61', 'Finished: 59', 'Retired: 1'])
      await expect(listed(figure)).toBeVisible();
    await olga.inspect('results');

    const [download] = await Promise.all([
      olga.page.waitForEvent('download'),
      olga.tap('Export CSV'),
    ]);
    const rows = (await readFile(await download.path(), 'utf8')).split('\r\n');
    expect(rows).toHaveLength(1 + 2 * 62);
    expect(rows).toContain(`1,"'=Sam Keller","Hard","Retired"`);
  });
  for (const rider of simulated) rider.goSilent();
});
