import { spots } from '@dustline/dev/region/practiceSpots';
import { expect, test, type RiderPhone } from './support/fixtures';
import { planPoints, savePlan } from './support/routes';

const figure = (phone: RiderPhone, label: string) =>
  phone.page.getByRole('group', { name: `${label}:` });
const settled = (phone: RiderPhone) => expect(phone.text(/· about \d/)).toBeVisible();

async function drag(
  phone: RiderPhone,
  from: { x: number; y: number },
  to: { x: number; y: number },
) {
  await phone.page.mouse.move(from.x, from.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(to.x, to.y, { steps: 8 });
  await phone.page.mouse.up();
}

test('acceptance 1: a new rider sees the empty state in Routes', async ({ riderPhone }) => {
  const phone = await riderPhone('Ona');
  await phone.openTab('Routes');
  await expect(phone.text('No routes yet – plan or import one')).toBeVisible();
  await phone.inspect('routes-empty');
});

test('acceptance 2: three Straight points saved as "Ridge" are listed in their colour', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Pau');
  await planPoints(phone, [spots.vallpols, spots.viewpoint, spots.pass], {
    mode: 'Straight',
    colour: 'Orange',
  });
  await settled(phone);
  await expect(phone.lines('route')).not.toHaveAttribute('stroke-dasharray');
  await savePlan(phone, 'Ridge');
  const row = phone.button(/^Ridge, [1-9][\d.]+ km · [1-9][\d,]+ m up/);
  await expect(row.locator('polyline')).toHaveAttribute('stroke', '#FF9900');
  await phone.inspect('routes-list');

  const { x, y, width } = (await row.boundingBox())!;
  await drag(phone, { x: x + width - 20, y: y + 30 }, { x, y: y + 30 });
  await expect(phone.text('No routes yet')).toBeVisible();
  await phone.tap('Undo');
  await row.click();
  await phone.tap('Duplicate');
  await expect(phone.page.getByRole('heading', { name: 'Ridge (copy)' })).toBeVisible();

  // An edit that was left does not come back as a new route.
  await phone.tap('Edit');
  await phone.tap('Save');
  await expect(phone.button('Save as new')).toBeVisible();
  await phone.inspect('planner-save-edit');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Delete route');
  await phone.tap('Plan a route');
  await expect(phone.text('Tap the map to set the start')).toBeVisible();
});

test('acceptance 3: a Smart leg with no router is dashed and straight, and can be retried', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Roc');
  await phone.page.route('**/route/leg', (request) => request.abort());
  await planPoints(phone, [spots.vallpols, spots.viewpoint]);
  await expect(phone.text('A Smart leg is drawn straight. Cannot reach the server.')).toBeVisible();
  await expect(phone.lines('route')).toHaveAttribute('stroke-dasharray');
  await expect(phone.lines('route')).toHaveAttribute('d', /^M[^L]+L[^L]+$/);
  await phone.inspect('planner-failed-leg');

  await savePlan(phone, 'Lookout');
  await expect(phone.text('Has an unrouted leg')).toBeVisible();
  await phone.page.unrouteAll();
  await phone.tap(/^Lookout/);
  await phone.button('Retry').first().click();
  await settled(phone);
  await expect(phone.lines('route')).not.toHaveAttribute('stroke-dasharray');
  await expect(phone.lines('steep').first()).toBeAttached();
  await savePlan(phone, 'Lookout');
  await expect(phone.button(/^Lookout/)).toHaveCount(1);
  await expect(phone.text('Has an unrouted leg')).toBeHidden();
});

test('waypoints are dragged, bent, deleted and undone, and the draft survives a restart', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Laia');
  await phone.page.setViewportSize({ width: 360, height: 640 });
  const distance = figure(phone, 'Distance');
  await planPoints(phone, [spots.vallpols, spots.santGenis, spots.pass]);
  await settled(phone);
  const planned = await distance.innerText();
  await phone.inspect('planner');

  // The one leg that the drag touches is answered only after a cancelled save and an undo.
  const held: (() => Promise<void>)[] = [];
  await phone.page.route('**/route/leg', (request) => held.push(() => request.continue()));
  await drag(phone, await phone.pixelOf(spots.pass), await phone.pixelOf(spots.lakeside));
  await expect.poll(() => held.length).toBe(1);
  await phone.tap('Save');
  await phone.field('Route name').fill('Cancelled');
  await phone.tap('Save');
  await phone.tap('Cancel');
  await phone.tap('Undo');
  await Promise.all([phone.page.waitForResponse('**/route/leg'), held[0]()]);
  await phone.page.unrouteAll();
  await expect(distance).toHaveText(planned, { useInnerText: true });
  await phone.tap('Redo');
  await expect(distance).not.toHaveText(planned, { useInnerText: true });

  // The + has moved with its leg, and inserts where it is now.
  const plus = await phone.button('Insert a waypoint before 3').boundingBox();
  await phone.tap('Insert a waypoint before 3');
  await phone.tap('Done');
  expect(await phone.button('Waypoint 3').boundingBox()).toEqual(plus);
  await phone.tap('Undo');

  await phone.hold('Waypoint 3', 700);
  await expect(phone.button('Waypoint 3')).toBeHidden();
  await phone.tap('Waypoint 2');
  await phone.inspect('planner-waypoint');
  await phone.choose('Manual');
  await phone.tap('Bend');
  await phone.showArea([spots.viewpoint]);
  await phone.tapMap(spots.viewpoint);
  await phone.tap('Done');
  await settled(phone);
  const bent = await distance.innerText();
  await phone.tap('Profile, colour and more');
  await phone.inspect('planner-options');
  await phone.tap('Reverse');
  await settled(phone);

  await phone.page.reload();
  await phone.openTab('Routes');
  await phone.tap('Continue');
  await expect(phone.button('Bend 1 before waypoint 2')).toBeVisible();
  await expect(distance).toHaveText(bent, { useInnerText: true });
});
