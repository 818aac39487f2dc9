import { readFile } from 'node:fs/promises';
import { toLatLon } from '@dustline/core/geo/point';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { expect, test } from './support/fixtures';

const line = practiceLine('climb');

test('acceptance 5: a 1 km walk survives a reload, and exports as a trk', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Marta');
  const { page } = phone;
  await phone.place(toLatLon(line[0]));
  await phone.tap('Record');
  await expect(phone.text(/^Recording$/)).toBeVisible();
  await phone.fastForward(line, { speedKmh: 6, toM: 600 });
  await expect(phone.lines('track')).toHaveCount(1);
  await phone.inspect('recording');

  await page.reload();
  await expect(phone.text('Paused')).toBeVisible();
  await expect(page.getByLabel(/^Distance: (590|600) m/)).toBeVisible();
  await expect(phone.lines('track')).toHaveCount(1);
  await phone.tap('Resume');
  await phone.button('Pause').waitFor();
  await phone.fastForward(line, { speedKmh: 6, fromM: 600, toM: 1000 });
  await phone.tap('Stop');

  await phone.field('Trip name').fill(' ');
  await expect(phone.text('This cannot be empty')).toBeVisible();
  await phone.field('Trip name').fill('Up to the viewpoint');
  await phone.inspect('trip-save');
  await phone.tap('Save');
  const download = page.waitForEvent('download');
  await phone.tap('Export GPX');
  await expect(page.getByRole('group', { name: /^Distance: (990 m|1\.0 km)/ })).toBeVisible();
  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx).toMatch(/<trk>\s<name>Up to the viewpoint<\/name>\s<trkseg>.*<ele>.*<time>/s);
  await phone.inspect('trip-detail');

  await phone.tap('Rename');
  await phone.field('Trip name').fill('Evening walk');
  await phone.tap('Save');
  await expect(page.getByRole('heading', { name: 'Evening walk' })).toBeVisible();
  await phone.tap('Save as route');
  await phone.tap('Save');
  await expect(phone.button('Navigate')).toBeVisible();
  await phone.tap('Back');
  await phone.button('Rename').waitFor();
  await phone.tap('Back');
  await phone.openTab('Trips');
  await phone.inspect('trips');
  await phone.tap(/^Evening walk/);
  await phone.tap('Delete trip');
  await phone.tap('Delete');
  await expect(phone.text('No trips yet')).toBeVisible();
  await phone.inspect('trips-empty');
});

test('the bar tells of trouble, and discarding asks first', async ({ riderPhone }) => {
  const phone = await riderPhone('Hank', { units: 'mi' });
  const { page } = phone;
  await page.setViewportSize({ width: 360, height: 640 });
  await page.evaluate(() => dustline.setLocationAccess('approximate'));
  await phone.place(toLatLon(line[0]));
  await phone.tap('Record');
  await expect(phone.text('Needs precise location')).toBeVisible();
  await phone.inspect('recording-approximate');
  await phone.tap('Stop');
  await expect(phone.text('Nothing was recorded')).toBeVisible();
  await phone.inspect('trip-save-empty');
  await page.evaluate(() => dustline.setLocationAccess('precise'));
  await phone.tap('Resume');

  await phone.button('Pause').waitFor();
  await page.evaluate(() => dustline.setFreeBytes(0));
  await phone.fastForward(line, { speedKmh: 60, toM: 800 });
  await expect(phone.text('Storage full')).toBeVisible();
  await phone.inspect('recording-storage-full');
  await page.evaluate(() => dustline.setFreeBytes(8e9));
  await expect(phone.text(/^Recording$/)).toBeVisible();

  await phone.tap('Pause');
  await phone.button('Resume').waitFor();
  await phone.fastForward(line, { speedKmh: 60, fromM: 800, toM: 1200 });
  await expect(phone.text('Recording is paused')).toBeVisible();
  await phone.inspect('recording-paused');

  await phone.tap('Stop');
  await phone.tap('Discard');
  await phone.tap('Keep');
  await page.reload();
  await phone.tap('Review');
  await expect(page.getByLabel('Distance: 0.5 mi')).toBeVisible();
  await phone.inspect('trip-save-small');
  await phone.tap('Discard');
  await phone.tap('Discard trip');
  await expect(phone.button('Record')).toBeVisible();
});
