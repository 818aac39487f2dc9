import { groupsApi } from '@dustline/core/api/groups';
import { toLatLon } from '@dustline/core/geo/point';
import { spots } from '@dustline/dev/region/practiceSpots';
import { SimulatedRider } from '@dustline/dev/riders/simulatedRider';
import { expect, test } from './support/fixtures';
import { openNewRoute } from './support/routes';

test('a ride outlives a restart and an edit, and shows nothing to the next rider', async ({
  riderPhone,
  server,
}) => {
  test.slow();
  const [ana, ben, cleo] = await Promise.all(
    ['Anabel', 'Benet', 'Cleo'].map((name) => server.signUp(name)),
  );
  const group = await ana.call(groupsApi.create, { body: { name: 'Gravel crew' } });
  const phone = await riderPhone(ana);
  const { page } = phone;
  const cue = page.getByRole('region', { name: 'Next cue' });
  const remaining = page.getByRole('group', { name: /^Remaining/ });
  const minimise = () => phone.tap('Ride options').then(() => phone.tap('Minimise'));
  async function handTo({ user }: typeof ana) {
    await phone.openTab('Profile');
    await phone.tap(/^Sign out/);
    await phone.tap('Sign out');
    await phone.signIn(user.email);
  }
  const line = await openNewRoute(phone, 'Secret valley', [spots.vallpols, spots.climbStart]);
  await SimulatedRider.join(server.url, ben, group, line, { atM: 700, speedKmh: 1 });
  await phone.place(toLatLon(line[0]));
  await phone.tap('Navigate');
  await phone.tap('Ride options');
  await phone.tap('Record');
  await phone.fastForward(line, { speedKmh: 50, toM: 600 });
  await expect(phone.button(/^Benet/)).toBeAttached();

  await page.reload();
  await expect(cue).toBeVisible();
  await expect(phone.text('Resuming navigation')).toBeHidden();
  await phone.tap('Resume');
  await phone.fastForward(line, { speedKmh: 50, fromM: 600, toM: 650 });
  await expect(cue).not.toContainText('Waiting for GPS');
  const beforeEdit = (await remaining.getAttribute('aria-label'))!;

  await minimise();
  await phone.openTab('Routes');
  await phone.tap(/^Secret valley/);
  await phone.tap('Edit');
  await phone.button('Waypoint 2').waitFor();
  await phone.showArea([spots.viewpoint]);
  await phone.tapMap(spots.viewpoint);
  await phone.button('Waypoint 3').waitFor();
  await phone.tap('Save');
  await phone.field('Route name').waitFor();
  await phone.tap('Save');
  await phone.openTab('Map');
  await phone.tap('Back to navigation');
  await phone.fastForward(line, { speedKmh: 50, fromM: 650, toM: 660 });
  await expect(page.getByRole('group', { name: /^Next waypoint: Waypoint 2/ })).toBeVisible();
  await expect(remaining).not.toHaveAttribute('aria-label', beforeEdit);

  await phone.ride(line, { speedKmh: 5, fromM: 660 });
  await minimise();
  await handTo(cleo);
  await expect(phone.button('Plan')).toBeVisible();
  await expect(phone.map().locator('[data-line]')).toHaveCount(0);
  await expect(phone.button('Resume').or(phone.button('Pause'))).toBeHidden();
  for (const tab of ['Map', 'Routes', 'Trips', 'Riders', 'Profile']) {
    await phone.openTab(tab);
    expect(await page.locator('#root').innerHTML()).not.toMatch(
      /Anabel|Benet|Gravel crew|Secret valley/,
    );
  }

  await handTo(ana);
  await expect(cue).toBeVisible();
  await expect(phone.button('Resume')).toBeVisible();
});
