import type { Locator } from '@playwright/test';
import { sosApi } from '@dustline/core/api/sos';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { eventOf, groupOf, moveEvent, raiseSos, signUpAll } from '../backend/test/support/live';
import { routeAlong } from '../core/test/support/routes';
import type { BrowserPhone } from './support/browserPhone';
import { expect, test } from './support/fixtures';

const DISCLAIMER = 'This does not contact emergency services';
const sosPage = ({ page }: BrowserPhone) => page.getByRole('alertdialog');

test('acceptance 9: B and C get A’s SOS with its position, and B acknowledges it', async ({
  riderPhone,
  server,
}) => {
  const [anna, biel, carla] = await signUpAll(
    server,
    'Anna Puigdomènech i Vilarrubla',
    'Biel',
    'Carla',
  );
  await groupOf(anna, biel, carla);
  const [a, b, c] = await Promise.all([anna, biel, carla].map((rider) => riderPhone(rider)));
  await c.page.setViewportSize({ width: 360, height: 640 });
  await Promise.all([a.place(spots.hairpinsTop), b.place(spots.hairpinsFoot), c.place(spots.pass)]);

  await a.hold('SOS', 1000);
  expect(await anna.call(sosApi.open)).toEqual([]);
  await expect(sosPage(a)).toBeHidden();
  await a.hold('SOS', 3200);
  await expect(sosPage(a)).toContainText('Received by 2 of 2');
  await a.choose('Crash');
  for (const receiver of [b, c]) {
    for (const text of [
      'SOS from Anna',
      'Crash',
      ...formatHemispheres(spots.hairpinsTop),
      DISCLAIMER,
    ]) {
      await expect(sosPage(receiver)).toContainText(text);
    }
    expect((await receiver.signals('alarm'))[0]).toBe('on');
    expect(await receiver.signals('notification')).toEqual([
      expect.stringContaining('SOS from Anna'),
    ]);
  }
  await b.inspect('sos-received');

  await b.tap('Acknowledge');
  await expect(sosPage(a)).toContainText(/Acknowledged.*By Biel/);
  expect(await anna.call(sosApi.open)).toMatchObject([{ state: 'acknowledged' }]);
  await expect(sosPage(c)).toContainText('Acknowledged by Biel');
  await a.inspect('sos-acknowledged');
  await c.inspect('sos-received-small');

  await b.tap('Navigate to');
  await expect(b.button(/^SOS from Anna.*m north/)).toBeVisible();
  await expect(b.lines('detour').first()).toBeAttached();
  await b.inspect('sos-riding-there');

  await a.tap('Resolve SOS');
  await a.inspect('sos-resolve');
  await a.tap('Yes, I am safe');
  await expect(sosPage(c)).toBeHidden();
  await expect(b.button(/^SOS from Anna/)).toHaveCount(0);

  // A rider who cannot hold the button gets there by taps.
  for (const button of ['SOS', 'Send SOS now', 'Yes, send']) await c.tap(button);
  await expect(sosPage(a)).toContainText('SOS from Carla');
});

test('acceptance 10: an SOS raised offline is delivered once the connection returns', async ({
  riderPhone,
  server,
}) => {
  const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
  const [a, b] = await Promise.all([riderPhone(anna), riderPhone(biel)]);
  await a.page.setViewportSize({ width: 360, height: 640 });
  await a.place(spots.ford);
  await expect(a.button('SOS')).toContainText('No riders');
  await a.tap('SOS');
  await expect(sosPage(a)).toContainText('Nobody would receive it');
  await expect(sosPage(a)).toContainText(DISCLAIMER);
  await a.inspect('sos-alone');
  await a.tap('Close');

  await groupOf(anna, biel);
  await expect(a.button('SOS')).not.toContainText('No riders');
  await a.setConnected(false);
  await a.hold('SOS', 3200);
  await expect(sosPage(a)).toContainText(/Not delivered yet.*The server does not have it/);
  await a.inspect('sos-not-delivered');
  await a.tap('Call 112');
  await a.tap('Write a text');
  expect(await a.signals('dialler')).toEqual(['112']);
  expect((await a.signals('text')).join()).toMatch(/SOS from Anna at \d\d:\d\d.* N, .* https:/);
  await a.page.reload();
  await expect(sosPage(a)).toContainText('Not delivered yet');
  await a.tap('Put aside');
  await expect(a.button('Your SOS, Not delivered yet')).toBeVisible();
  await expect(sosPage(b)).toBeHidden();
  await a.inspect('sos-aside');

  await a.setConnected(true);
  await expect(sosPage(b)).toContainText(formatHemispheres(spots.ford)[0]);
  await expect(a.button('Your SOS, Delivered')).toBeVisible();

  await b.setConnected(false);
  await b.place(spots.pass);
  await b.tap('Navigate to');
  await expect(b.page.getByRole('region', { name: 'Next cue' })).toContainText(/km.*Anna/);
  await b.inspect('sos-bearing');
});

test('nothing that opens over the cockpit blocks SOS or the next turn, or takes a tap through the lock', async ({
  riderPhone,
  server,
}) => {
  const [olga, biel] = await signUpAll(server, 'Olga', 'Biel');
  const line = practiceLine('toHairpins', 'hairpins');
  const event = await eventOf({ state: 'scheduled', route: routeAlong(line) }, olga, biel);
  const phone = await riderPhone(biel);
  const { page } = phone;
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openTab('Riders');
  await phone.choose('Events');
  for (const button of [/^Three passes/, 'Navigate']) await phone.tap(button);
  await phone.ride(line, { speedKmh: 40 });
  const expectClearOfCue = async (overlay: Locator) => {
    const cue = (await page.getByLabel('Next cue').boundingBox())!;
    expect((await overlay.boundingBox())!.y).toBeGreaterThanOrEqual(cue.y + cue.height);
    await phone.button('SOS').click({ trial: true });
  };

  await phone.tap('Ride options');
  await phone.inspect('over-cockpit-sheet');
  await expectClearOfCue(page.getByRole('dialog'));
  await phone.tap('Close');

  await moveEvent(olga, event, 'live');
  await expect(phone.text('Stop to share your position')).toBeVisible();
  await expect(phone.button('Not now')).toBeHidden();
  await phone.tap('Lock the screen');
  await phone.ride(line, { speedKmh: 1 });
  await raiseSos(olga);
  await phone.tap('Acknowledge');
  await expectClearOfCue(sosPage(phone));
  await phone.inspect('over-cockpit-sos');
  await expect(sosPage(phone)).toContainText('Nobody has acknowledged it yet');
  await phone.hold('Put aside', 1500);
  await expect(phone.button('Not now')).toBeHidden();

  await phone.hold('Hold to unlock', 1500);
  await expectClearOfCue(page.getByRole('dialog', { name: 'Three passes is live' }));
  await phone.inspect('over-cockpit-dialog');
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(phone.button('SOS')).toBeInViewport();
  await expect(phone.button('Share')).toBeInViewport({ ratio: 1 });
  await phone.hold('SOS', 3200);
  await expect(sosPage(phone)).toContainText('Your SOS');
});
