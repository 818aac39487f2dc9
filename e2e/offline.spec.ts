import { groupsApi } from '@dustline/core/api/groups';
import { libraryApi } from '@dustline/core/api/library';
import { lengthM } from '@dustline/core/geo/line';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { toLatLon } from '@dustline/core/geo/point';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { expect, test, type RiderPhone } from './support/fixtures';
import { openNewRoute, savePlan } from './support/routes';

const DOWNLOAD = { timeout: 90_000 };

const tiles = (phone: RiderPhone, filter = '') => phone.map().locator(`.leaflet-tile${filter}`);

async function expectWholeMap(phone: RiderPhone) {
  await expect(tiles(phone).first()).toBeAttached();
  await expect(tiles(phone, ':not([data-source=stored], [data-source=enlarged])')).toHaveCount(0);
}

test(
  'a whole ride with no server, on a ride pack',
  { tag: '@offline' },
  async ({ riderPhone, server }) => {
    test.slow();
    const rider = await server.signUp('Marta');
    await rider.call(groupsApi.create, { body: { name: 'Sunday gravel crew' } });
    const phone = await riderPhone(rider);
    const { page } = phone;
    const line = await openNewRoute(phone, 'Viewpoint', [spots.vallpols, spots.viewpoint]);
    await phone.tap(/^Download for offline/);
    await phone.button(/^Download about [\d.]+ MB/).waitFor();
    await phone.inspect('pack-sheet');
    await phone.tap(/^Download about/);
    await expect(phone.text('Ready offline')).toBeVisible(DOWNLOAD);

    await phone.place(toLatLon(line[0]));
    await phone.setConnected(false);
    const leaked: string[] = [];
    page.on(
      'request',
      (request) => request.url().startsWith(server.url) && leaked.push(request.url()),
    );
    await page.reload();
    await expect(phone.text(/^Offline$/)).toBeVisible();
    await expectWholeMap(phone);
    await phone.inspect('offline-start');
    await phone.openTab('Riders');
    await expect(phone.button(/^Sunday gravel crew/)).toBeVisible();
    await phone.inspect('offline-riders');
    await phone.openTab('Routes');
    await expect(phone.text('Ready offline')).toBeVisible();
    await phone.tap(/^Viewpoint/);
    await expect(phone.text('Longest stretch without fuel')).toBeVisible();
    await phone.tap('Navigate');
    await phone.tap('Ride options');
    await phone.tap('Record');
    await phone.button('Pause').waitFor();

    const ride = async (startM: number, endM: number) => {
      for (let fromM = startM; fromM < endM; fromM += 400) {
        await phone.fastForward(line, { speedKmh: 108, fromM, toM: Math.min(endM, fromM + 400) });
        await expectWholeMap(phone);
      }
    };
    const cue = page.getByRole('region', { name: 'Next cue' });
    const turnM = new LineIndex(line).nearest(spots.climbTurn).atM;
    await ride(0, turnM);
    await phone.tap('Ride options');
    await phone.tap('Nearest fuel');
    await expect(phone.lines('detour')).toBeAttached();
    await expect(page.getByRole('dialog')).toBeHidden();
    await phone.tap('Ride options');
    await phone.tap('Cancel the detour');
    await expect(phone.lines('detour')).toHaveCount(0);

    const wrongRoad = practiceLine('toTunnel');
    await phone.fastForward(wrongRoad, { speedKmh: 108, toM: 1200 });
    await phone.tap('Way back to the route');
    await expect(phone.lines('detour')).toBeAttached();
    await expect(cue).not.toContainText('No routing');
    await expectWholeMap(phone);
    await phone.inspect('offline-way-back');
    await phone.fastForward([...wrongRoad].reverse(), {
      speedKmh: 108,
      fromM: lengthM(wrongRoad) - 1200,
    });
    await ride(turnM, lengthM(line));
    await expect(cue).toContainText('You have arrived');
    await phone.tap('Done');

    await phone.tap('Fuel and food');
    await phone.choose('Along route (1 km corridor)');
    await expect(page.getByRole('listitem')).toHaveText([/del Pont/, /Benzinera Vallpols/]);
    await phone.choose('Food');
    await expect(page.getByRole('listitem').first()).not.toContainText('Benzinera');
    await phone.tap('Close');
    await phone.tap('Stop');
    await phone.tap('Save');
    await expect(phone.button('Export GPX')).toBeVisible();
    expect(leaked).toEqual([]);

    await phone.setConnected(true);
    await expect
      .poll(async () => (await rider.call(libraryApi.changes, { query: {} })).versions)
      .toContainEqual(expect.objectContaining({ kind: 'trip' }));
  },
);

test(
  'viewed maps stay, and a pack pauses, resumes and is managed in Storage',
  { tag: '@offline' },
  async ({ riderPhone }) => {
    test.slow();
    const phone = await riderPhone('Hank', { units: 'mi' });
    const { page } = phone;
    await phone.showArea([spots.santGenis]);
    await expect(tiles(phone, '[data-source=fetched]').first()).toBeAttached();
    await expect(tiles(phone, ':not([data-source])')).toHaveCount(0);
    await phone.setConnected(false);
    await expectWholeMap(phone);
    await phone.setConnected(true);

    const name = 'Along the valley and up to the viewpoint for lunch';
    await openNewRoute(phone, name, [spots.vallpols, spots.viewpoint]);
    await page.setViewportSize({ width: 360, height: 640 });
    await page.evaluate(() => dustline.setFreeBytes(50e6));
    await phone.tap(/^Download for offline/);
    await phone.tap(/^Download about/);
    await expect(phone.text('kept for recording')).toBeVisible();
    await phone.inspect('pack-disk-full');

    await page.evaluate(() => dustline.setFreeBytes(8e9));
    await page.route('**/pack/tiles', (call) =>
      call.request().postData()?.includes('street/14/') ? call.abort() : call.continue(),
    );
    await phone.tap(/^Download about/);
    await expect(phone.text(/^Paused · \d+%/)).toBeVisible(DOWNLOAD);
    await phone.setConnected(false);
    await phone.text('It will resume by itself').scrollIntoViewIfNeeded();
    await phone.inspect('pack-paused');
    await page.unrouteAll();
    await phone.setConnected(true);
    await expect(phone.text('Ready offline')).toBeVisible(DOWNLOAD);
    await phone.inspect('pack-ready');

    await phone.setConnected(false);
    await phone.tap('Edit');
    await phone.button('Waypoint 2').waitFor();
    await phone.showArea([spots.tunnelWest]);
    await phone.tapMap(spots.tunnelWest);
    await phone.button('Waypoint 3').waitFor();
    await savePlan(phone, name);
    await expect(phone.text('Pack out of date')).toBeVisible();
    await expect(phone.text('Has an unrouted leg')).toBeHidden();
    await phone.tap(/^Along the valley/);
    await phone.button('Update pack').scrollIntoViewIfNeeded();
    await phone.inspect('pack-out-of-date');
    await phone.tap('Update pack');
    await expect(page.getByRole('dialog')).toContainText('Cannot reach the server');
    await phone.inspect('pack-sheet-offline');
    await phone.tap('Close');

    await phone.tap('Delete route');
    await phone.openTab('Profile');
    await phone.tap(/^Storage/);
    await expect(phone.text('Its route is gone')).toBeVisible();
    await expect(page.getByRole('group', { name: /^Viewed: \d\.\d MB/ })).toBeVisible();
    await phone.inspect('storage');
    await phone.tap('Clear viewed maps');
    await phone.tap('Clear');
    await expect(page.getByRole('group', { name: 'Viewed: 0 MB' })).toBeVisible();
    await expect(phone.text('Pack out of date')).toBeVisible();
    await phone.tap('Delete pack');
    await phone.tap('Delete');
    await expect(phone.text('No ride packs yet')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Packs: 0 MB' })).toBeVisible();
    await phone.inspect('storage-empty');
  },
);

test(
  'an area waits for Wi-Fi, and then shows as covered',
  { tag: '@offline' },
  async ({ riderPhone }) => {
    const phone = await riderPhone('Marta');
    const { page } = phone;
    await page.evaluate(() => dustline.setWifi(false));
    await phone.showArea([spots.vallpols]);
    await phone.tap('Map layers');
    await phone.tap(/^Download an area/);
    await phone.button('North-west corner').waitFor();
    await phone.showArea([spots.vallpols]);
    await phone.tap('Box this view');
    await phone.inspect('area-box');
    await phone.tap('See the size');
    await page.getByRole('textbox', { name: 'Name' }).fill('Vallpols');
    await page.getByRole('switch', { name: 'Only on Wi-Fi' }).click();
    await phone.tap(/^Download [\d.]+ MB on Wi-Fi/);
    await expect(phone.text('Waiting for Wi-Fi')).toBeVisible();
    await phone.inspect('area-waiting');
    await page.evaluate(() => dustline.setWifi(true));
    await expect(phone.text('Ready offline')).toBeVisible(DOWNLOAD);
    await phone.tap('Back');
    await phone.tap('Map layers');
    await page.getByRole('switch', { name: /^Show what is covered/ }).click();
    await expect(phone.lines('covered').first()).toBeAttached();
  },
);
