import { spots } from '@dustline/dev/region/practiceSpots';
import { expect, test, type RiderPhone } from './support/fixtures';
import { planPoints, savePlan } from './support/routes';

const rowsOf = (phone: RiderPhone, name: string) =>
  phone.page.getByRole('button', { name: new RegExp(`^${name}`) });

test('two phones edit offline: both versions are kept, and a deletion stays', async ({
  riderPhone,
}) => {
  const first = await riderPhone('Marta');
  await first.setConnected(false);
  await planPoints(first, [spots.vallpols, spots.santGenis], { mode: 'Straight' });
  await savePlan(first, 'Ridge');
  await expect(first.text('Not synced yet')).toBeVisible();
  await first.inspect('routes-unsynced');
  await first.setConnected(true);
  await expect(first.text('Not synced yet')).toBeHidden();

  const second = await riderPhone(first.rider);
  for (const [phone, name, onTo] of [
    [first, 'North', spots.viewpoint],
    [second, 'South', spots.southRidge],
  ] as const) {
    await phone.openTab('Routes');
    await rowsOf(phone, 'Ridge').click();
    await phone.setConnected(false);
    await phone.tap('Edit');
    await phone.button('Waypoint 2').waitFor();
    await phone.showArea([onTo]);
    await phone.tapMap(onTo);
    await phone.button('Waypoint 3').waitFor();
    await savePlan(phone, name);
  }
  for (const phone of [first, second]) {
    await expect(phone.text('Not synced yet')).toBeVisible();
    await phone.setConnected(true);
    await expect(phone.text('Not synced yet')).toHaveCount(0);
  }
  await expect(second.text('Two phones changed the same route')).toBeVisible();
  await second.inspect('routes-conflict');

  await rowsOf(second, 'North').click();
  await second.tap(/^Delete/);
  await second.openTab('Profile');
  await expect(second.text('Everything is synced')).toBeVisible();
  await first.page.reload();
  await first.openTab('Routes');
  await expect(rowsOf(first, 'South \\(other version\\)')).toHaveCount(1);
  await expect(rowsOf(first, 'North')).toHaveCount(0);
});
