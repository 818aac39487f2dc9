import { spots } from '@dustline/dev/region/practiceSpots';
import { expect, test } from './support/fixtures';

test('four taps ride a fresh loop, and two more go round a block on it', async ({ riderPhone }) => {
  const phone = await riderPhone('Núria');
  // On a wide window the app stands in a phone frame.
  await phone.page.setViewportSize({ width: 1440, height: 900 });
  await phone.place(spots.climbTurn);
  await phone.tap('Where to?');
  await phone.tap(/^Make a loop/);
  await expect(phone.button('Find loops')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('SOS')).toBeInViewport({ ratio: 1 });
  await phone.tap('Find loops');
  await expect(phone.page.getByRole('group', { name: /^Dirt: \d\d %/ })).toBeVisible();
  await phone.inspect('loop-maker');
  await phone.tap('Ride');

  await phone.tap('Ride options');
  await phone.tap('1 km');
  await expect(phone.lines('detour').first()).toBeAttached();
});
