import { spots } from '@dustline/dev/region/practiceSpots';
import { expect, test, type RiderPhone } from './support/fixtures';
import { openNewRoute } from './support/routes';

const tilesOf = (phone: RiderPhone, layer: string) =>
  phone.map().locator(`.tiles-${layer} .leaflet-tile-loaded`);

test('acceptance 6: the base map changes with the layer, and the route stays drawn', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Marta');
  await openNewRoute(phone, 'Over the pass', [spots.santGenis, spots.pass]);
  await phone.tap('Show on map');
  await expect(tilesOf(phone, 'street').first()).toBeVisible();
  await phone.inspect('layer-street');

  for (const [before, name] of [
    ['street', 'Topo'],
    ['topo', 'Satellite'],
  ]) {
    const layer = name.toLowerCase();
    await phone.tap('Map layers');
    await phone.choose(name);
    await expect(tilesOf(phone, layer).first()).toBeVisible();
    await expect(tilesOf(phone, before)).toHaveCount(0);
    await expect(phone.lines('route').first()).toBeVisible();
    await phone.inspect(`layer-${layer}`);
  }

  await phone.tap('Map layers');
  await expect(phone.page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  await expect(phone.page.getByRole('dialog').locator('img[src*="/tiles/"]')).toHaveCount(3);
  await phone.inspect('layer-picker');
});

test('the rider is told what the region lacks, and where it ends', async ({
  riderPhone,
  server,
}) => {
  const { region } = server.context;
  const { info } = region;
  region.info = { ...info, hasElevation: false, hasImagery: false };
  try {
    const phone = await riderPhone('Joan');
    await phone.page.setViewportSize({ width: 360, height: 640 });
    await phone.showArea([spots.outside]);
    await expect(phone.text('No detailed map here')).toBeVisible();
    await phone.inspect('no-detailed-map');
    await phone.showArea([spots.vallpols]);
    await expect(phone.text('No detailed map here')).toBeHidden();

    await phone.tap('Map layers');
    await expect(phone.text('No elevation in this region')).toBeVisible();
    await expect(phone.text('No imagery in this region')).toBeVisible();
    await phone.setConnected(false);
    await expect(phone.text('only what this phone has stored')).toBeVisible();
    await phone.inspect('layer-picker-lacking');
  } finally {
    region.info = info;
  }
});
