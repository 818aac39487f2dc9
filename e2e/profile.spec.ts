import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { authApi } from '@dustline/core/api/auth';
import { expect, test } from './support/fixtures';

test('settings changed offline reach the server, and an ended session is renewed', async ({
  riderPhone,
  server,
}) => {
  const phone = await riderPhone('Marta Soler', { vehicle: 'Ténéré 700', communityVisible: true });
  await phone.openTab('Profile');
  await expect(phone.text('Everything is synced')).toBeVisible();
  await phone.inspect('profile');

  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.setConnected(false);
  await phone.choose('Miles');
  await phone.choose('Alerts only');
  await phone.tap(/^Default route colour/);
  await phone.choose('Orange');
  await phone.tap('Close');
  await phone.tap(/^Tank range/);
  await phone.field('Range (mi)').fill('5');
  await phone.tap('Save');
  await expect(phone.text('from 19 to 932 mi')).toBeVisible();
  await phone.field('Range (mi)').fill('200');
  await phone.tap('Save');
  await expect(phone.button('Tank range, 200 mi')).toBeVisible();
  await phone.inspect('profile-settings');
  for (let pct = 12; pct > 8; pct--) await phone.tap('Lower the threshold');
  await expect(phone.button('Lower the threshold')).toBeDisabled();
  await phone.page.getByRole('switch', { name: 'Visible to nearby riders' }).click();
  await phone.inspect('profile-warnings');

  const displayName = 'Maria-Montserrat Puigdemasa Wu';
  await phone.tap('Edit profile');
  await phone.field('Display name').fill(displayName);
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.inspect('profile-edit');
  await phone.tap('Save');
  await expect(phone.text('7 changes to sync')).toBeVisible();

  const { id, email } = phone.rider.user;
  await server.context.db.rows('DELETE FROM sessions WHERE user_id = $1', [id]);
  await phone.setConnected(true);
  await phone.button('Sign in').scrollIntoViewIfNeeded();
  await phone.inspect('profile-session-ended');
  await phone.tap('Sign in');
  await phone.inspect('sign-in-again');
  await phone.tap('Send code');
  await phone.field('6-digit code').waitFor();
  await phone.field('6-digit code').fill(server.inbox.latestCode(email));
  await expect(phone.text('Everything is synced')).toBeVisible();
  expect(await (await server.signIn(email)).call(authApi.me)).toMatchObject({
    displayName,
    units: 'mi',
    voice: 'alerts',
    defaultColor: '#FF9900',
    tankRangeKm: expect.closeTo(321.87),
    gradeThresholdPct: 8,
    communityVisible: false,
  });

  await phone.setConnected(false);
  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await expect(phone.field('Email')).toBeVisible();
});

test('a rider reads About, exports, and deletes the account on both phones', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Nil');
  const second = await riderPhone(phone.rider);
  await phone.openTab('Profile');
  await phone.tap(/^About/);
  await expect(phone.text('does not replace your judgement')).toBeVisible();
  await phone.text('Practice Valley').first().scrollIntoViewIfNeeded();
  await phone.inspect('about');
  await phone.tap('Back');

  const download = phone.page.waitForEvent('download');
  await phone.tap(/^Export all my data/);
  expect(unzipSync(await readFile(await (await download).path()))).toHaveProperty(['account.json']);

  await phone.tap('Delete account');
  await phone.inspect('delete-account');
  await phone.tap('Delete');
  await expect(phone.field('Email')).toBeVisible();
  await expect(phone.rider.call(authApi.me)).rejects.toThrow('Sign in');

  await second.page.reload();
  await second.tap('Sign in');
  await second.tap('Send code');
  await expect(second.text('no longer has this account')).toBeVisible();
  await second.inspect('account-deleted');
  await second.tap('Remove from this phone');
  await second.tap('Remove');
  await expect(second.field('Email')).toBeVisible();
});

test('a phone that holds an earlier account’s rides asks before removing them', async ({
  riderPhone,
  server,
}) => {
  const phone = await riderPhone('Back again');
  const { id, email } = phone.rider.user;
  await server.context.db.rows('DELETE FROM users WHERE id = $1', [id]);
  const { call } = await server.signIn(email);
  await call(authApi.updateMe, { body: { displayName: 'Back again', safetyAccepted: true } });
  await phone.page.evaluate(() => localStorage.removeItem('signed-in-rider'));
  await phone.page.reload();
  await phone.signIn(email);
  await expect(phone.text('Keep your earlier rides?')).toBeVisible();
  await phone.inspect('earlier-account');
  await phone.tap('Keep');
  await expect(phone.map()).toBeVisible();
});
