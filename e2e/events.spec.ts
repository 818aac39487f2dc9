import { eventsApi } from '@dustline/core/api/events';
import { lengthM } from '@dustline/core/geo/line';
import { routeToGpx } from '@dustline/core/gpx/export';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { startConvoy } from '@dustline/dev/riders/convoy';
import { LiveClient } from '@dustline/dev/riders/liveClient';
import { byId, eventOf, memberOf } from '../backend/test/support/live';
import { routeAlong } from '../core/test/support/routes';
import type { BrowserPhone } from './support/browserPhone';
import { expect, test } from './support/fixtures';

async function openEvents(phone: BrowserPhone) {
  await phone.openTab('Riders');
  await phone.choose('Events');
}

test('acceptance 8: a sweeper’s marker shows the badge on all devices', async ({ riderPhone }) => {
  const phones = await Promise.all(
    ['Olga Vidal', 'Sam Keller', 'Pia Rossi'].map((name) => riderPhone(name)),
  );
  const [olga, sam, pia] = phones;
  await pia.page.setViewportSize({ width: 360, height: 640 });
  await Promise.all([
    olga.place(spots.climbEnd),
    sam.place(spots.climbTurn),
    pia.place(spots.climbStart),
  ]);

  await openEvents(olga);
  await olga.tap('Create event');
  await olga.field('Event name').fill('Sunrise Climb');
  await olga.tap('Back');
  await olga.tap('Keep editing');
  await olga.page.getByLabel('Start time').fill('2020-05-01T07:30');
  await olga.tap('Save draft');
  await expect(olga.text('Choose the route to ride')).toBeVisible();
  await expect(olga.text('This time has passed')).toBeVisible();
  await olga.page.getByLabel('Start time').fill('2099-05-01T07:30');
  const gpx = routeToGpx(routeAlong(practiceLine('toClimb', 'climb'), { name: 'Viewpoint' }));
  await olga.page.evaluate((text) => dustline.openFile('Viewpoint.gpx', text), gpx);
  await olga.tap('Choose a route');
  await olga.tap(/^Viewpoint/);
  await olga.tap(/^At the start of the route/);
  await olga.showArea([spots.vallpols]);
  await olga.tapMap(spots.vallpols);
  await olga.inspect('meeting-picker');
  await olga.tap('Meet here');
  await expect(olga.text(/west of the start/)).toBeVisible();
  await olga.inspect('event-editor');
  await olga.tap('Save draft');
  await olga.tap('Publish');
  await olga.tap('Publish');
  await olga.button('Go live').waitFor();

  await openEvents(sam);
  await sam.tap(/^Sunrise Climb, Fri 1 May 2099, 07:30/);
  await expect(sam.text('Olga Vidal')).toBeVisible();
  await expect(sam.map().getByLabel('Meeting point')).toBeInViewport();
  await sam.inspect('event-preview');
  await sam.tap('Join');
  await expect(sam.text('You are in.')).toBeVisible();

  await olga.tap('Go live');
  await olga.tap('Go live');
  await Promise.all([olga.tap('Share'), sam.tap('Share'), openEvents(pia)]);
  await pia.button(/^Sunrise Climb/).waitFor();
  await pia.inspect('events-small');
  await pia.tap(/^Sunrise Climb/);
  await expect(pia.text('joining shares your position')).toBeVisible();
  await pia.tap('Join');
  await Promise.all([sam.tap('Live map'), pia.tap('Live map')]);

  await olga.tap('Edit event');
  await olga.page.getByRole('switch', { name: 'Sam Keller' }).click();
  await olga.tap('Save');
  await olga.button('Live map').waitFor();
  await olga.inspect('event-live');
  await olga.tap('Live map');
  for (const phone of phones) {
    await expect(
      phone.map().getByLabel(phone === sam ? 'You, Sweeper' : 'Sam Keller, Sweeper'),
    ).toContainText('Sweeper');
  }
});

test('the crew board finds who needs help, and ending lists who is still out', async ({
  riderPhone,
  server,
}) => {
  const up = practiceLine('toHairpins', 'hairpins', 'toPass');
  const line = [...up, ...[...up].reverse()];
  const olga = await riderPhone('Olga Vidal');
  const lost = await server.signUp('Maximiliane Oberhuber-Berg');
  const event = await eventOf(
    { state: 'live', name: 'Up and Down', route: routeAlong(line) },
    olga.rider,
    lost,
  );
  await olga.tap('Not now');

  // The first two pass each other on one stretch of road, 3 km apart along the route.
  const [[sweeper], [slow], [strayed]] = await Promise.all(
    [{ atM: lengthM(up) + 1500 }, { atM: lengthM(up) - 1500 }, { atM: 300, asideM: 600 }].map(
      (riding) => startConvoy(server, event, line, { count: 1, speedKmh: 6, ...riding }),
    ),
  );
  await olga.rider.call(eventsApi.setRole, {
    ...memberOf(event, sweeper.account),
    body: { role: 'sweeper' },
  });
  const lastReport = { ...spots.hairpinsFoot, headingDeg: 40, speedKmh: 50, fixAgoS: 720 };
  (await new LiveClient(server.url).signIn(lost.token)).send({
    type: 'position',
    ...lastReport,
    scopeIds: [event.id],
  });

  await openEvents(olga);
  await olga.tap(/^Up and Down/);
  await expect(olga.text('3 riders to check')).toBeVisible();
  await olga.tap(/^Crew board/);
  const listed = (name: string) => olga.page.getByRole('group', { name }).getByRole('button');
  await expect(listed('More than 2.0 km behind')).toContainText(slow.account.user.displayName);
  await expect(listed('More than 2.0 km behind')).toContainText('3.0 km behind the sweeper');
  await expect(listed('Off route')).toContainText(strayed.account.user.displayName);
  await expect(listed('Silent')).toContainText(/Last seen 1\d min ago/);
  await olga.inspect('crew-board');

  await olga.page.setViewportSize({ width: 360, height: 640 });
  await listed('Silent').click();
  await olga.inspect('crew-board-rider');
  await olga.tap('Show on map');
  await expect(olga.map().getByLabel(/^Maximiliane.*silent/)).toBeInViewport();
  await olga.tap('Back');

  await slow.raiseSos('breakdown');
  await olga.tap('Put aside');
  await olga.tap('End event');
  await expect(olga.text('4 riders still out')).toBeVisible();
  await expect(olga.text(`SOS from ${slow.account.user.displayName} is open`)).toBeVisible();
  await olga.inspect('end-event');
  await olga.tap('End event');
  await expect(olga.text('This event has ended')).toBeVisible();
  for (const rider of [sweeper, slow, strayed]) rider.goSilent();
});

test('an unlisted event is joined by code, and its changed route rides with no signal', async ({
  riderPhone,
  server,
}) => {
  const olga = await server.signUp('Olga Vidal');
  const event = await eventOf({ state: 'scheduled', name: 'Friends Only', listed: false }, olga);
  const sam = await riderPhone('Sam Keller');
  await openEvents(sam);
  await expect(sam.page.getByRole('progressbar')).toBeHidden();
  await expect(sam.text('Friends Only')).toBeHidden();
  await sam.tap('Join by code');
  await sam.field('6-character code').fill(`Open dustline://join/event/${event.code}`);
  await sam.tap('Join');
  await expect(sam.text('You are in.')).toBeVisible();

  await sam.tap('Navigate');
  await sam.button('End navigation').waitFor();
  const route = routeAlong(practiceLine('climb'), { name: 'Plan B', color: '#FF9900' });
  await olga.call(eventsApi.edit, { ...byId(event), body: { route } });
  await expect(sam.text('The route of Friends Only has changed.')).toBeVisible();
  await sam.inspect('cockpit-new-route');
  await sam.tap('Switch');
  await expect(sam.lines('route').first()).toHaveAttribute('stroke', route.color);
  await expect(sam.button('Switch')).toBeHidden();
  await sam.hold('End navigation', 1300);
  await sam.tap('Export GPX');
  const [download] = await Promise.all([sam.page.waitForEvent('download'), sam.tap(/^As a route/)]);
  expect(download.suggestedFilename()).toBe('Plan B.gpx');

  await sam.setConnected(false);
  await sam.page.reload();
  await openEvents(sam);
  await sam.inspect('events-offline');
  await sam.tap(/^Friends Only/);
  await sam.inspect('event-offline');
  await sam.tap('Navigate');
  await sam.tap('Ride options');
  await sam.tap('Minimise');

  await olga.call(eventsApi.cancel, byId(event));
  await sam.setConnected(true);
  await expect(sam.text('Friends Only was cancelled.')).toBeVisible();
  await sam.tap('Leave event');
  await sam.tap('Leave');
  await expect(sam.button('Create event')).toBeVisible();
  await expect(sam.button(/^Friends Only/)).toBeHidden();
});
