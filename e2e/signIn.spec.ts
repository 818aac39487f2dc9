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
  const code = Number(server.inbox.latestCode(email));
  for (let tries = 1; tries <= 5; tries++) {
    await phone.field('6-digit code').fill('1');
    await expect(phone.text('That code')).toBeHidden();
    await phone.field('6-digit code').fill(String((code + tries) % 1e6).padStart(6, '0'));
    await expect(phone.text(tries < 5 ? 'That code is wrong' : 'Five wrong tries')).toBeVisible();
  }
  await expect(phone.field('Long code')).toBeEmpty();
  await phone.inspect('sign-in-code-used-up');
  await phone.tap('Send again');
  await expect(phone.field('6-digit code')).toBeEmpty();
  await expect(phone.text('That code')).toBeHidden();
  await phone.inspect('sign-in-code');
  await phone.field('6-digit code').fill(server.inbox.latestCode(email));

  await phone.tap('Continue');
  await expect(phone.text('Use at least 2 characters')).toBeVisible();
  await phone.field('Display name').fill('Marta');
  await phone.inspect('profile-setup');
  // With the clock stopped, the second tap is part of a double tap however slow the machine is.
  const { x, y } = (await phone.button('Continue').boundingBox())!;
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.page.mouse.click(x + 40, y + 20);
  await phone.button('I understand').waitFor({ state: 'attached' });
  await phone.page.mouse.click(x + 44, y + 24);
  await phone.page.clock.resume();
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

  // A sheet that is closed the moment that it appears must not stay over the map.
  const closed = await phone.page.evaluateHandle(() => ({
    done: new Promise<void>((resolve) => {
      new MutationObserver((_, observer) => {
        const close = document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]');
        if (!close) return;
        observer.disconnect();
        close.click();
        resolve();
      }).observe(document.body, { childList: true, subtree: true });
    }),
  }));
  await phone.tap('Map layers');
  await closed.evaluate(({ done }) => done);
  await expect(phone.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});
