import { eventsApi } from '@dustline/core/api/events';
import { scopesApi } from '@dustline/core/api/scopes';
import { cumulativeM, lengthM, pointAt } from '@dustline/core/geo/line';
import { toLatLon } from '@dustline/core/geo/point';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { LiveClient } from '@dustline/dev/riders/liveClient';
import {
  byId,
  eventOf,
  memberOf,
  moveEvent,
  quickMessage,
  raiseSos,
  signUpAll,
} from '../backend/test/support/live';
import { routeAlong } from '../core/test/support/routes';
import { expect, test } from './support/fixtures';

const NAMES = ['Olga', 'Pau', 'Núria', 'Jordi', 'Ines', 'Tom', 'Greta', 'Luc'].flatMap((first) =>
  ['Serra', 'Vidal', 'Keller', 'Moreau', 'Rossi'].map((last) => `${first} ${last}`),
);

test('a 40-rider event goes live, and its crew and an SOS stand out on the map', async ({
  riderPhone,
  server,
}) => {
  const line = practiceLine('hairpins', 'toPass', 'fromPass');
  const placeOf = (i: number) =>
    toLatLon(pointAt(line, cumulativeM(line), lengthM(line) * (0.95 - i * 0.023)));
  const riders = await signUpAll(server, ...NAMES);
  const [olga, ...others] = riders;
  const event = await eventOf(
    { state: 'scheduled', name: 'Vallpols Spring Rally', route: routeAlong(line) },
    olga,
    ...others,
  );
  const phone = await riderPhone(riders[12]);
  await phone.place(placeOf(12));

  await moveEvent(olga, event, 'live');
  await expect(phone.text('Vallpols Spring Rally is live')).toBeVisible();
  await phone.inspect('event-goes-live');
  await phone.tap('Share');
  await expect(phone.text('Sharing with Vallpols Spring Rally')).toBeVisible();

  const links = await Promise.all(
    riders.map(async (rider, i) => {
      await rider.call(scopesApi.setSharing, { ...byId(event), body: { sharing: true } });
      const link = await new LiveClient(server.url).signIn(rider.token);
      const fixAgoS = i === 30 ? 240 : 0;
      link.send({
        type: 'position',
        ...placeOf(i),
        headingDeg: 0,
        speedKmh: 38,
        fixAgoS,
        scopeIds: [event.id],
      });
      return link;
    }),
  );
  for (const sweeper of [riders[12], riders[39]]) {
    await olga.call(eventsApi.setRole, { ...memberOf(event, sweeper), body: { role: 'sweeper' } });
  }
  await phone.tap('Sharing with Vallpols Spring Rally');
  const shownRiders = async () => {
    const counts = await phone.map().locator('[data-marker^=riders-]').allTextContents();
    const alone = await phone.map().locator('[data-marker^=rider-]').count();
    return {
      merged: counts.length > 0,
      total: counts.reduce((sum, count) => sum + Number(count), alone),
    };
  };
  await expect.poll(shownRiders).toEqual({ merged: true, total: 39 });
  for (const label of [
    'Olga Serra, Organizer',
    'Luc Rossi, Sweeper',
    'You, Sweeper',
    'Greta Serra, silent',
  ]) {
    await expect(phone.map().getByLabel(label)).toBeInViewport();
  }
  await expect(phone.button('Crew board')).toBeVisible();

  await raiseSos(riders[24], { ...placeOf(24), reason: 'breakdown' });
  await expect(phone.button('Close for Vallpols Spring Rally')).toBeAttached();
  await phone.tap('Put aside');
  await expect(phone.map().getByLabel('SOS from Ines Rossi')).toBeInViewport();
  await expect(phone.text('You are now a sweeper')).toBeHidden();
  await phone.inspect('live-map-40-riders');

  await phone.tap('39 of 40 live, 1 silent');
  await phone.inspect('live-map-riders');
  await phone.tap(/^Greta Serra, Last seen/);
  await expect(phone.map().getByLabel('Olga Serra')).not.toBeInViewport();
  await expect(phone.map().getByLabel('Greta Serra')).toBeInViewport();

  links[29].send(quickMessage(event, { position: placeOf(29) }));
  await expect(phone.map().getByLabel('Tom Rossi: Puncture')).toBeVisible();
  await expect.poll(() => phone.signals('speech')).toContain('Message from Tom Rossi: Puncture');
  await phone.inspect('live-map-message');
  await phone.tap('Quick message');
  await phone.inspect('quick-messages');
  await phone.tap('Regroup here');
  await expect(phone.text('“Regroup here” was sent.')).toBeVisible();

  await phone.page.setViewportSize({ width: 640, height: 360 });
  await phone.tap('Show everyone');
  const sos = (await phone.button('SOS').boundingBox())!;
  await expect(phone.map().getByLabel('Olga Serra')).toBeInViewport();
  await expect
    .poll(async () => (await phone.pixelOf(placeOf(20))).x)
    .toBeGreaterThan(sos.x + sos.width);
  await phone.button('Crew board').click({ trial: true });

  await phone.tap('Stop sharing');
  await expect(phone.text('This event cannot see you.')).toBeVisible();
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.tap('Show everyone');
  await phone.inspect('live-map-small');
  await phone.tap(/^38 of 40 live/);
  await expect(phone.text('An SOS cannot reach you with the screen off')).toBeVisible();
  await phone.inspect('live-map-not-sharing');
  await phone.page.getByRole('switch', { name: 'Share my position' }).click();
  await expect(phone.text('An SOS cannot reach you')).toBeHidden();

  await phone.setConnected(false);
  await expect(phone.text('sees where you are, once the server is in reach')).toBeVisible();
  await expect(phone.button('Not connected, Riders as last heard')).toBeAttached();
  await phone.setConnected(true);

  await moveEvent(olga, event, 'ended');
  await expect(phone.text('This event has ended')).toBeVisible();
  await expect(phone.button(/^SOS from Ines Rossi/)).toBeVisible();
});
