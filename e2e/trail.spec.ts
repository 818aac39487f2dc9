import { publishedTrail } from '@dustline/dev/files/publishedTrail';
import { importGpxBytes } from '@dustline/dev/commands/gpxFiles';
import { expect, test } from './support/fixtures';

test('a rider imports a country’s trail, makes days, and rides on with no signal', async ({
  riderPhone,
}) => {
  test.slow();
  const phone = await riderPhone('Marta');
  const buffer = Buffer.from(publishedTrail());
  await phone.openTab('Routes');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Import GPX');
  await (await chooser).setFiles({ name: 'Spain.gpx', mimeType: 'text/plain', buffer });
  await phone.tap('Import 29 tracks');

  await phone.button('Make days').waitFor();
  await expect(phone.page.getByRole('group', { name: 'Routes: 29' })).toBeVisible();
  // A long track is drawn in pieces, whose ids all hold its own.
  const drawnTracks = () =>
    phone
      .lines('collection')
      .evaluateAll((lines) => new Set(lines.map((line) => line.dataset.line!.split('-')[1])).size);
  await expect.poll(drawnTracks, { timeout: 60_000 }).toBe(29);
  await phone.inspect('trail-collection');
  await phone.tap('Make days');
  // The other four are alternatives.
  await phone.button(/^25 of 29 routes/).waitFor();
  await phone.inspect('trail-make-days');
  await phone.tap(/^Save \d+ days$/);
  await phone.button('Ride day 1').waitFor();

  await phone.setConnected(false);
  await phone.page.reload();
  await phone.openTab('Routes');
  await phone.tap(/^Spain in days, /);
  await phone
    .text(/km without (known )?fuel/)
    .first()
    .waitFor();
  await phone.inspect('trail-days');
  const dayOne = await phone.button(/^Day 1 to /).getAttribute('aria-label');
  const dayOneM = 1000 * Number(/, (\d+) km/.exec(dayOne!)![1]);
  const line = importGpxBytes(buffer, 'Spain.gpx').routes[0].geometry;
  await phone.place({ lat: line[0][0], lon: line[0][1] });
  await phone.tap('Ride day 1');
  await phone.button('End navigation').waitFor();
  await expect(phone.text(/offline/i).first()).toBeVisible();
  await phone.fastForward(line, { speedKmh: 60, toM: 700 });
  await expect
    .poll(async () => (await phone.signals('speech')).join())
    .toMatch(/washout.*Keep to the left/i);

  await phone.fastForward(line, { speedKmh: 120, fromM: 700, toM: dayOneM + 600 });
  await phone.button(/^Ride Day 2 to /).waitFor();
  await phone.inspect('trail-next-day');
  await phone.tap(/^Ride Day 2 to /);
  await phone.fastForward(line, { speedKmh: 60, fromM: dayOneM + 600, toM: dayOneM + 2000 });
  await expect(phone.text(/arrived|off route/i)).toHaveCount(0);
  await phone.hold('End navigation', 1500);
  await expect(phone.button(/^Show all of Day 2 to /)).toBeVisible();
});
