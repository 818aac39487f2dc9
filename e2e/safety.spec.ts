import { accountApi } from '@dustline/core/api/account';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { HOUR_MS, MINUTE_MS } from '@dustline/core/time';
import { spots } from '@dustline/dev/region/practiceSpots';
import { linkIn, mailsTo, newAddress, nthMail } from '../backend/test/support/contacts';
import { BrowserPhone } from './support/browserPhone';
import { expect, test } from './support/fixtures';
import { openNewRoute } from './support/routes';

test('a phone dies, its time passes over a restart, and the contact’s mail opens the last position', async ({
  riderPhone,
  server,
  page,
}) => {
  const phone = await riderPhone('Anna');
  const home = new BrowserPhone(page, server);
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const email = newAddress();
  await phone.place(spots.vallpols);
  await openNewRoute(phone, 'Over the pass', [spots.vallpols, spots.pass]);
  await phone.tap('Back');

  await phone.openTab('Profile');
  await phone.tap(/^Emergency contacts/);
  await phone.tap('Add a contact');
  await phone.field('Name').fill('Marta');
  await phone.field('Email address').fill(email);
  await phone.tap('Save');
  await page.goto(linkIn(await nthMail(server.inbox, email, 1), 'contact'));
  await home.inspect('contact-page');
  await expect(phone.text('Not confirmed yet')).toBeVisible();
  await home.tap('Yes, send me their alerts');
  await expect(phone.text('Gets alerts by mail')).toBeVisible();
  await phone.inspect('contacts');
  await phone.tap('Back');

  await phone.tap(/^Back by/);
  await phone.choose('2 h');
  await phone.page.getByRole('switch', { name: /^Give my planned route/ }).click();
  await phone.tap(/^Over the pass/);
  await phone.tap(/^Set /);
  await expect(phone.text('The server has this time')).toBeVisible();
  await phone.inspect('back-by');
  await phone.place(spots.hairpinsTop);
  await phone.page.reload();
  await expect
    .poll(async () => (await phone.rider.call(accountApi.exportData)).lastPositions)
    .toMatchObject([spots.hairpinsTop]);

  await phone.page.goto('about:blank');
  await server.restart(3 * HOUR_MS);
  server.advanceClock(MINUTE_MS);
  const alarm = await nthMail(server.inbox, email, 2);
  const coordinates = formatHemispheres(spots.hairpinsTop).join(', ');
  expect(alarm.text).toContain(coordinates);
  await page.goto(linkIn(alarm, 'watch'));
  for (const words of ['Overdue', coordinates, /^3 h \d+ min ago/, '64%', 'Over the pass']) {
    await expect(home.text(words)).toBeVisible();
  }
  await expect(page.locator('.rider')).toBeInViewport();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await home.inspect('watch-overdue');

  await phone.page.goto('/');
  await phone.tap('I am back');
  await expect(home.text('Alert ended')).toBeVisible();
  await expect(home.text(coordinates)).toBeHidden();
  await nthMail(server.inbox, email, 3);
  expect(mailsTo(server.inbox, email).slice(1)).toMatchObject([
    { subject: 'Anna is overdue' },
    { subject: 'Anna has checked in' },
  ]);
  expect([...origins]).toEqual([server.url]);
});
