import { groupsApi } from '@dustline/core/api/groups';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { toLatLon, travel } from '@dustline/core/geo/point';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { SimulatedRider } from '@dustline/dev/riders/simulatedRider';
import { expect, test, type RiderPhone } from './support/fixtures';
import { openNewRoute } from './support/routes';

const cue = (phone: RiderPhone) => phone.page.getByRole('region', { name: 'Next cue' });
const figure = (phone: RiderPhone, name: RegExp) => phone.page.getByRole('group', { name });

/** How much of the map between the cue and the rider is clear. */
async function clearAhead(phone: RiderPhone) {
  const card = (await cue(phone).boundingBox())!;
  const rider = (await phone.map().locator('[data-marker=self]').boundingBox())!;
  const y = card.y + card.height;
  return phone.clearShare({ ...card, y, height: rider.y - y });
}

test('acceptance 11: the steep-grade banner appears about 300 m ahead of a 15% climb', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Ana');
  const line = await openNewRoute(phone, 'Viewpoint', [spots.climbTurn, spots.viewpoint]);
  const footM = new LineIndex(line).nearest(spots.climbStart).atM;
  await phone.place(toLatLon(line[0]));
  await phone.tap('Navigate');
  const banner = phone.page.getByRole('alert').filter({ hasText: 'Steep climb' });

  await phone.fastForward(line, { speedKmh: 72, toM: footM - 380 });
  await expect(figure(phone, /^Next waypoint: Finish/)).toBeVisible();
  await expect(banner).toBeHidden();

  await phone.fastForward(line, { speedKmh: 72, fromM: footM - 380, toM: footM - 290 });
  await expect(banner).toContainText(/Steep climb in (2[5-9]0|300) m/);
  await expect(banner).toContainText(/1[56]% for 6\d0 m/);
  await phone.inspect('cockpit-steep');

  await phone.fastForward(line, { speedKmh: 108, fromM: footM - 290 });
  await expect(cue(phone)).toContainText('You have arrived');
  expect(await phone.signals('speech')).toContainEqual(
    expect.stringMatching(/^Steep climb in 300 metres/),
  );
  await phone.inspect('cockpit-arrived');
  await phone.tap('Done');
  await expect(phone.button('Navigate')).toBeVisible();
});

test('the cockpit guides a rider who records in a group, on a small phone', async ({
  riderPhone,
  server,
}) => {
  const ana = await server.signUp('Ana', { units: 'mi' });
  const group = await ana.call(groupsApi.create, { body: { name: 'Sunday gravel crew' } });
  const phone = await riderPhone(ana);
  const line = await openNewRoute(phone, 'Along the valley and up to the viewpoint for lunch', [
    spots.vallpols,
    spots.climbStart,
    spots.viewpoint,
  ]);
  const turnM = new LineIndex(line).nearest(spots.climbTurn).atM;
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await phone.tap(/^Cue sheet/);
  await expect(phone.text('Waypoint 2')).toBeVisible();
  await phone.inspect('cue-sheet');
  await phone.tap('Back');

  await phone.place(spots.masPerdut);
  await phone.tap('Navigate');
  await expect(phone.button('Nearest point')).toBeVisible();
  await phone.inspect('cockpit-far');
  await phone.tap('To the start');
  await expect(phone.lines('detour')).toBeAttached();
  await phone.place(toLatLon(line[0]));
  await expect(phone.lines('detour')).toHaveCount(0);
  await expect(figure(phone, /^Next fuel: \d/)).toBeVisible();

  const ben = await SimulatedRider.join(server.url, await server.signUp('Ben'), group, line, {
    atM: turnM - 250,
    speedKmh: 30,
  });
  await phone.tap('Ride options');
  await phone.tap('Record');
  await phone.ride(line, { speedKmh: 50, fromM: turnM - 550 });
  await expect(figure(phone, /^Speed: 31 mph/)).toBeVisible();
  await expect(cue(phone)).toContainText(/0\.[23] miTurn left/);
  await expect(phone.map()).not.toHaveAttribute('data-heading', '0');
  await expect(phone.button(/^Ben/)).toBeAttached();
  await phone.inspect('cockpit-upright');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  expect(await phone.clearShare()).toBeGreaterThanOrEqual(0.55);
  expect(await clearAhead(phone)).toBeGreaterThanOrEqual(0.65);
  await phone.tap('Ride options');
  await expect(phone.button('Nearest tarmac')).toBeInViewport({ ratio: 1 });
  await phone.page.setViewportSize({ width: 640, height: 360 });
  await expect(phone.button('Nearest tarmac').last()).toBeInViewport({ ratio: 1 });
  await expect(figure(phone, /^Arrival/)).toBeInViewport({ ratio: 1 });
  await phone.inspect('cockpit-landscape');
  await expect(phone.button('Nearest tarmac')).toHaveCount(1);
  await phone.tap('Nearest tarmac');
  await expect(phone.text('You are already on tarmac')).toBeVisible();
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.inspect('cockpit-news');
  await phone.tap('Ride options');
  await phone.inspect('cockpit-options');
  await phone.tap('North up');
  await expect(phone.map()).toHaveAttribute('data-heading', '0');

  const railTop = async () => (await phone.button('Ride options').boundingBox())?.y;
  const usualY = await railTop();
  for (const awayM of [10, 20, 30]) await phone.place(travel(spots.masPerdut, 0, awayM));
  await expect(cue(phone)).toContainText('Off route');
  expect(await railTop()).toBe(usualY);
  await phone.inspect('cockpit-off-route');
  // As short as an SOS strip leaves it in landscape.
  await phone.page.setViewportSize({ width: 640, height: 300 });
  ben.say('puncture');
  const message = phone.page.getByRole('alert').filter({ hasText: 'Puncture' });
  await expect(message).toBeInViewport({ ratio: 1 });
  await expect(message).toContainText(/, from Ben/);
  const columnX = (await cue(phone).boundingBox())!.x;
  await expect.poll(async () => (await message.boundingBox())?.x).toBe(columnX);
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.setConnected(false);
  await phone.tap('Way back to the route');
  await expect(cue(phone)).toContainText('No routing');
  await phone.inspect('cockpit-bearing');
  expect(await phone.collisions()).toEqual([]);
  await phone.tap('Ride options');
  await phone.tap('Minimise');
  await phone.button('Plan').waitFor();
  await phone.showArea([spots.vallpols]);
  await expect(phone.button('Re-centre')).toBeVisible();
  await phone.inspect('map-with-everything');
  expect(await phone.collisions()).toEqual([]);
  await phone.setConnected(true);
  await phone.tap('Re-centre');
  await phone.fastForward(line, { speedKmh: 60, fromM: turnM + 300, toM: turnM + 500 });
  await expect.poll(() => phone.clearShare()).toBeGreaterThanOrEqual(0.65);
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.tap('Back to navigation');
  await expect(figure(phone, /^Next waypoint/)).toBeVisible();
  await expect.poll(() => clearAhead(phone)).toBeGreaterThanOrEqual(0.65);

  await phone.tap('Lock the screen');
  await phone.button('Pause').click({ force: true });
  await phone.tap('Hold to unlock');
  await expect(phone.button('Pause')).toBeVisible();
  await expect(phone.button('Ride options')).toBeHidden();
  await phone.inspect('cockpit-locked');
  await phone.hold('Hold to unlock', 1300);
  await phone.tap('Lock the screen');
  await phone.hold('SOS', 3400);
  await expect(phone.text('This does not contact emergency services')).toBeVisible();
});

test('a route with no elevation says so, and waits for location', async ({ riderPhone }) => {
  const phone = await riderPhone('Ana');
  const points = [0, 2000].map((northM) => travel(spots.outside, 0, northM));
  const track = points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('');
  await phone.page.evaluate(
    (gpx) => dustline.openFile('plain.gpx', gpx),
    `<gpx version="1.1"><trk><name>Plain</name><trkseg>${track}</trkseg></trk></gpx>`,
  );
  await phone.tap('View');
  await phone.tap('Navigate');
  await expect(cue(phone)).toContainText('Waiting for GPS');
  await expect(phone.text('No elevation, so no steep warnings')).toBeVisible();

  await phone.page.evaluate(() => dustline.setLocationAccess('blocked'));
  await phone.inspect('cockpit-waiting');
  await phone.page.setViewportSize({ width: 640, height: 300 });
  await phone.button('Zoom in').click({ trial: true });
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.tap('Allow location');
  await phone.place(points[0]);
  await expect(figure(phone, /^Remaining: 2.0 km/)).toBeVisible();
  await expect(cue(phone)).toContainText('Follow the line');
  await phone.showArea(points);
  await phone.inspect('cockpit-panned');
  await phone.tap('Re-centre');
  await phone.tap('Ride options');
  await phone.tap('Cue sheet');
  await expect(phone.text('+2.0 km')).toBeVisible();
  await phone.tap('Back');
  await phone.page.reload();
  await phone.tap('End navigation');
  await expect(phone.text('Hold the button to end navigation')).toBeVisible();
  await phone.hold('End navigation', 1300);
  await expect(phone.button('Navigate')).toBeVisible();
});

test('a ride with no route is worked by a remote while touch is locked', async ({ riderPhone }) => {
  const phone = await riderPhone('Ona');
  const line = practiceLine('climb');
  const press = async (...keys: string[]) => {
    for (const key of keys) await phone.page.keyboard.press(key);
  };
  const scale = phone.page.getByRole('img', { name: /^Scale/ });
  await phone.tap('Where to?');
  await phone.tap(/^Just ride/);
  await phone.tap('Lock the screen');
  await phone.fastForward(line, { speedKmh: 36, toM: 1210 });
  await expect(figure(phone, /^Trip: 1.2 km/)).toBeVisible();
  await expect(figure(phone, /^Altitude: \d/)).toBeVisible();
  await phone.inspect('cockpit-no-route');

  const before = await scale.textContent();
  await press('Minus', 'KeyM');
  await expect(scale).not.toHaveText(before!);
  await expect(phone.text('Spot marked')).toBeVisible();
  await press('Enter');
  for (const below of ['Nearest fuel', 'Nearest tarmac', 'Back along my track']) {
    await phone.button(below).waitFor();
    await press('ArrowDown');
  }
  await phone.button('Record').waitFor();
  await press('Enter');
  await expect(figure(phone, /^Remaining: 1.2 km/)).toBeVisible();
});
