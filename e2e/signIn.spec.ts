import { routeToGpx } from '@dustline/core/gpx/export';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { expect, test } from './support/fixtures';

test('a new rider signs in by mailed code, sets up, and accepts the safety note once', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.field('Email').fill('not an address');
  await phone.tap('Send code');
  await expect(phone.text('Enter an email address like')).toBeVisible();
  await phone.page.evaluate(
    (gpx) => dustline.openFile('Ridge.gpx', gpx),
    routeToGpx(sampleRoute('Ridge')),
  );
  await expect(phone.text('Sign in to import “Ridge.gpx”')).toBeVisible();
  await phone.inspect('sign-in');
  await phone.page.reload();

  const email = `new-${Date.now()}@example.com`;
  await phone.field('Email').fill(` ${email.toUpperCase()} `);
  await phone.tap('Send code');
  await phone.field('6-digit code').waitFor();
  const code = server.inbox.latestCode(email);
  await phone.field('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.text('That code is wrong or has expired')).toBeVisible();
  await phone.inspect('sign-in-code');
  await phone.field('6-digit code').fill(code);

  await phone.tap('Continue');
  await expect(phone.text('Use at least 2 characters')).toBeVisible();
  await phone.field('Display name').fill('Marta');
  await phone.inspect('profile-setup');
  await phone.tap('Continue');
  await expect(phone.text('does not replace your judgement')).toBeVisible();
  await phone.inspect('safety-note');
  await phone.tap('I understand');
  await expect(phone.text('Imported “Ridge”')).toBeVisible();

  await phone.page.reload();
  await expect(phone.map()).toBeVisible();
});

test('without location the map says so, and stays usable', async ({ riderPhone }) => {
  const phone = await riderPhone('Nil');
  await phone.page.evaluate(() => dustline.setLocationAccess('askable'));
  await phone.place({ lat: 42.55, lon: 1.55 });
  await expect(phone.page.getByLabel('Your position')).toBeHidden();
  await phone.inspect('map-no-permission');
  await phone.tap('Allow location');
  await expect(phone.page.getByLabel('Your position')).toBeVisible();
});
