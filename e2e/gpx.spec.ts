import { readFile } from 'node:fs/promises';
import type { LinePoint } from '@dustline/core/geo/point';
import { publishedTrail } from '@dustline/dev/files/publishedTrail';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import type { BrowserPhone } from './support/browserPhone';
import { expect, test } from './support/fixtures';

const trk = (name: string, ...segments: LinePoint[][]) => {
  const points = segments.map((line) =>
    line.map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join(''),
  );
  return `<trk><name>${name}</name><trkseg>${points.join('</trkseg><trkseg>')}</trkseg></trk>`;
};
const wpt = (name: keyof typeof spots) =>
  `<wpt lat="${spots[name].lat}" lon="${spots[name].lon}"><name>${name}</name></wpt>`;

async function pick(phone: BrowserPhone, name: string, text: string) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Import GPX').first().click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

const openFromAnotherApp = (phone: BrowserPhone, content: string) =>
  phone.page.evaluate((text) => dustline.openFile('Sunday.gpx', text), `<gpx>${content}</gpx>`);

test('acceptance 4: two tracks become two routes, and a text file is refused', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Marta');
  await phone.openTab('Routes');
  await pick(phone, 'notes.gpx', 'Meet at nine');
  await expect(phone.text('Not a valid GPX file')).toBeVisible();
  await expect(phone.text('No routes yet')).toBeVisible();

  const valley = trk('007', practiceLine('vallpols'), practiceLine('toTunnel'));
  await pick(
    phone,
    'tour.bin',
    `<gpx>${wpt('fuelVallpols')}${valley}${trk('Climb', practiceLine('climb'))}</gpx>`,
  );
  await expect(phone.text('Imported 2 routes')).toBeVisible();
  await expect(phone.button(/^Climb, /)).toBeVisible();
  await phone.inspect('import-done');
  await phone.tap(/^007, /);
  await expect(phone.lines('route')).toHaveCount(3);
  await expect(phone.lines('route-1')).toHaveAttribute('stroke-dasharray');
  await expect(phone.page.getByRole('img', { name: /^Elevation chart/ })).toBeVisible();
  await phone.inspect('imported-route');
  await phone.tap('Enlarge the map');
  await expect(phone.button('SOS')).toBeVisible();
  await expect(phone.lines('route')).toHaveCount(3);
  await phone.inspect('full-map');
  await phone.tap('Back');

  await phone.tap('Export GPX');
  await phone.inspect('export-route');
  const download = phone.page.waitForEvent('download');
  await phone.tap(/^As a route/);
  expect((await download).suggestedFilename()).toBe('007.gpx');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/fuelVallpols.*\n<rte>/);
});

test('a file from another app is imported, and bare waypoints offer a route', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Pau');
  const long = Array.from({ length: 50_000 }, (_, i): LinePoint => [
    60 + i / 1e4,
    8 + Math.sin(i / 3000),
  ]);
  const progress = phone.page.waitForFunction(() =>
    document.querySelector('[role=dialog] [role=progressbar]'),
  );
  await openFromAnotherApp(phone, trk('Long way', long));
  await progress;
  await phone.tap('View');
  await expect(phone.page.getByRole('heading', { name: 'Long way' })).toBeVisible();

  await openFromAnotherApp(phone, wpt('vallpols') + wpt('santGenis'));
  await expect(phone.text('This file has only waypoints')).toBeVisible();
  await phone.inspect('import-waypoints');
  await phone.tap('Plan route');
  await expect(phone.page.getByRole('group', { name: /^Distance: (8|9|10)\.\d km/ })).toBeVisible();
});

test('a large file is split by its ticked tracks, and its waypoints are found in search', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Nil');
  const trail = publishedTrail({ points: 51_000, waypoints: 1500 });
  await phone.openTab('Routes');
  await pick(phone, 'E.gpx', trail);
  await expect(phone.text(/has 51,000 points, and one import takes 50,000/)).toBeVisible();
  await phone.inspect('import-large');
  await phone.tap('Back');
  await expect(phone.text('No routes yet')).toBeVisible();

  await pick(phone, 'E.gpx', trail);
  await phone.tap('Tick none');
  await phone.page.getByRole('switch', { name: /^XYZ_E-01/ }).click();
  await phone.tap('Import 1 track');
  await phone.tap(/^XYZ_E-01/);
  await phone.tap('Cue sheet');
  await expect(phone.text('DANGER washout · Keep to the left')).toBeVisible();
  await phone.inspect('cue-sheet-hazard');
  await phone.tap('Back');
  await phone.tap('Edit');
  await phone.tap('Search');
  await phone.page.getByLabel('Name or coordinates').fill('washout');
  await phone.tap(/^DANGER washout, Hazard/);
});

test('a pasted directions link opens in the planner with all its stops', async ({ riderPhone }) => {
  const phone = await riderPhone('Ona');
  const stops = [spots.vallpols, spots.santGenis, spots.pass].map(
    ({ lat, lon }) => `${lat},${lon}`,
  );
  await phone.tap(/^Where to/);
  await phone.page
    .getByLabel('Name or coordinates')
    .fill(`https://www.google.com/maps/dir/${stops.join('/')}/Home`);
  await expect(phone.text(/no position for “Home”/)).toBeVisible();
  await phone.inspect('directions-link');
  await phone.tap(/^Plan a route through 3 stops/);
  await expect(phone.page.getByRole('group', { name: /^Distance: \d\d\.\d km/ })).toBeVisible();
});
