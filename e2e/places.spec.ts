import { spots } from '@dustline/dev/region/practiceSpots';
import { expect, test, type RiderPhone } from './support/fixtures';
import { openNewRoute } from './support/routes';

const rowsOf = (phone: RiderPhone) => phone.page.getByRole('dialog').getByRole('listitem');

test('acceptance 12: fuel along the route lists only stations within 1 km of it', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Ana');
  await phone.place(spots.vallpols);
  await openNewRoute(phone, 'Valley', [spots.vallpols, spots.santGenis]);
  await phone.tap('Show on map');
  await phone.tap('Fuel and food');

  // The cooperative is 1.3 km from the route, and the station by the bridge 840 m.
  await phone.choose('Nearby (5 km)');
  await expect(rowsOf(phone)).toHaveText([
    /Benzinera Vallpols370 m away/,
    /del Pont/,
    /Cooperativa/,
  ]);
  await phone.choose('Along route (1 km corridor)');
  await expect(rowsOf(phone)).toHaveText([
    /Benzinera del Pont.*At the start · 2.4 km detour/,
    /Benzinera Vallpols.*At 3\d0 m · on the route/,
    /Estació Sant Genís.*At 8.1 km/,
  ]);
  await phone.inspect('poi-along-route');

  await rowsOf(phone).last().getByRole('button', { name: 'Show on map' }).click();
  await expect(phone.button('Estació Sant Genís')).toBeInViewport();
  await phone.inspect('poi-on-map');
  await phone.tap('Back');

  await phone.setConnected(false);
  await phone.place(spots.vallpolsEast);
  await phone.tap('Fuel and food');
  await phone.choose('Food');
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.inspect('poi-offline');
  await phone.choose('Fuel');
  await phone.choose('Nearby (5 km)');
  await expect(phone.text('Showing saved places')).toBeVisible();
  await expect(rowsOf(phone)).toHaveCount(3);
  await phone.inspect('poi-saved');

  await phone.setConnected(true);
  await rowsOf(phone).first().getByRole('button', { name: 'Add as waypoint' }).click();
  await expect(phone.button(/^Waypoint 3/)).toBeAttached();
});

test('search finds names and coordinates, and no data is not taken for no fuel', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Ben', { units: 'mi' });
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.place(spots.aiguaclara);
  await phone.tap('Where to?');
  await expect(phone.field('Name or coordinates')).toBeFocused();
  await expect(phone.button('Close')).toBeInViewport();
  await phone.inspect('search-empty');
  await phone.field('Name or coordinates').pressSequentially('SANT GENIS');
  await expect(phone.button(/^Estació Sant Genís, Fuel/)).toBeVisible();
  await phone.inspect('search-results');
  await phone.tap(/^Sant Genís, Town · 3.9 mi away/);
  await phone.tap('Back');
  await expect(phone.button('Sant Genís')).toBeInViewport();

  await phone.tap('Where to?');
  await phone.field('Name or coordinates').fill('N 42° 33.000’ E 001° 33.600’');
  await phone.tap(/^42.55000, 1.56000, Coordinates/);
  await phone.tap('Back');
  await expect(phone.button('42.55000, 1.56000')).toBeInViewport();

  await phone.tap('Fuel and food');
  await expect(phone.text('No fuel here')).toBeVisible();
  await phone.choose('Food');
  await expect(rowsOf(phone)).toHaveText([/Bar del Coll/, /La Truita/]);
  await phone.inspect('poi-food');
  await phone.tap('Close');
  await phone.place(spots.outside);
  await phone.tap('Fuel and food');
  await expect(phone.text('No data for this area')).toBeVisible();
  await phone.inspect('poi-no-data');
  await phone.choose('Around the map');
  await phone.choose('Food');
  await expect(phone.text('By distance from the middle of the map')).toBeVisible();
});

test('a camp is found and saved, and guidance to it takes three taps', async ({ riderPhone }) => {
  const phone = await riderPhone('Dara');
  await phone.place(spots.vallpolsEast);
  await phone.tap('Where to?');
  await phone.field('Name or coordinates').fill('camping');
  await phone.tap(/^Càmping de l’Estany, Camp/);
  await expect(phone.text('Hours: Apr-Oct 08:00-22:00')).toBeVisible();
  await phone.tap('Save');
  await phone.field('Note (optional)').fill('Hot showers');
  await phone.inspect('place-save');
  await phone.tap('Save');
  await expect(phone.text('Hot showers')).toBeVisible();
  await phone.tap('Back');

  await phone.place(spots.vallpolsEast);
  await phone.tap('Where to?');
  await phone.tap(/^Càmping de l’Estany, Camp/);
  await phone.tap('Go');
  await phone.tap('Mark this spot');
  await expect(phone.text('Spot marked')).toBeVisible();
  await expect(phone.lines('route').first()).toBeAttached();
});

test('Route Detail warns of a stretch longer than the tank range', async ({ riderPhone }) => {
  const phone = await riderPhone('Cleo', { tankRangeKm: 30 });
  await openNewRoute(phone, 'Lake and back', [
    spots.santGenisWest,
    spots.lakeside,
    spots.hairpinsFoot,
  ]);
  await expect(phone.text(/Longest stretch without fuel: 33\.\d km/)).toBeVisible();
  await expect(phone.text('From Estació Sant Genís to the finish')).toBeVisible();
  await phone.text(/exceeds your 30.0 km tank range/).scrollIntoViewIfNeeded();
  await phone.inspect('fuel-range');
});
