import { has } from '@dustline/dev/checks/requirements';
import { expect, test } from './support/fixtures';
import { openNewRoute } from './support/routes';

test.skip(!has('shared data'), 'Needs the Andorra sources');
test.use({ region: 'andorra' });

const ORDINO = { lat: 42.5562, lon: 1.5332 };
const CANILLO = { lat: 42.5667, lon: 1.5996 };

test('a rider plans Ordino to Canillo, reads its chart, and navigates it to the end', async ({
  riderPhone,
}) => {
  const phone = await riderPhone('Meritxell');
  const line = await openNewRoute(phone, 'Coll d’Ordino', [ORDINO, CANILLO]);
  await expect(
    phone.page.getByRole('img', { name: /^Elevation chart, 1,\d+ m to [12],\d+ m/ }),
  ).toBeVisible();
  await phone.inspect('andorra-route-detail');

  await phone.place({ lat: line[0][0], lon: line[0][1] });
  await phone.tap('Navigate');
  await phone.button('End navigation').waitFor();
  await phone.fastForward(line, { speedKmh: 80, toM: 3000 });
  await phone.inspect('andorra-cockpit');
  await phone.fastForward(line, { speedKmh: 120, fromM: 3000 });
  await expect(phone.text(/arrived/i).first()).toBeVisible();
  expect((await phone.signals('speech')).join()).not.toMatch(/off route/i);
});
