import { communityApi } from '@dustline/core/api/community';
import { scopesApi } from '@dustline/core/api/scopes';
import { travel } from '@dustline/core/geo/point';
import { spots } from '@dustline/dev/region/practiceSpots';
import { groupOf } from '../backend/test/support/live';
import { expect, test } from './support/fixtures';

test('a join link outlives a restart during sign-in, and asks before it joins', async ({
  newPhone,
  server,
}) => {
  const [owner, guest] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const { code } = await groupOf(owner);
  const phone = await newPhone();
  await phone.page.goto(`/join/group/${code}`);
  await phone.field('Email').fill(guest.user.email);
  await phone.page.goto('/');
  await phone.signIn(guest.user.email);

  await expect(phone.text('Everyone in the group will see where you are')).toBeVisible();
  await phone.inspect('join-link');
  expect((await guest.call(scopesApi.mine)).groups).toEqual([]);
  await phone.tap('Join');
  await expect(phone.page.getByRole('heading', { name: 'Sunday crew' })).toBeVisible();

  await phone.tap('Leave group');
  await phone.tap('Leave');
  await phone.button('Group').waitFor();
  await phone.page.reload();
  await phone.tap('Group');
  await expect(phone.text('Ride together')).toBeVisible();
});

test('a rider is hidden until they opt in, and a block hides both ways', async ({
  riderPhone,
  server,
}) => {
  const here = spots.outside;
  const noor = await server.signUp('Noor Ferrari', {
    vehicle: 'Yamaha Ténéré 700',
    communityVisible: true,
  });
  const seenByNoor = async () =>
    (await noor.call(communityApi.nearby, { body: travel(here, 0, 7500) })).map(
      ({ displayName }) => displayName,
    );
  await seenByNoor();
  const phone = await riderPhone('Cleo');
  await phone.place(here);
  await phone.openTab('Riders');
  await phone.choose('Community');
  await expect(phone.text('You are hidden')).toBeVisible();
  await phone.inspect('community-hidden');
  await phone.tap('Look without being seen');
  await expect(phone.button('Noor Ferrari, Yamaha Ténéré 700')).toContainText('Seen just now');
  expect(await seenByNoor()).toEqual([]);

  await phone.page.getByRole('switch', { name: 'Visible to nearby riders' }).click();
  await expect.poll(seenByNoor).toEqual(['Cleo']);
  await phone.inspect('community');
  await phone.tap(/^Noor Ferrari/);
  await expect(phone.text('About 10 km')).toBeVisible();
  await phone.inspect('community-card');
  await phone.tap('Block');
  await phone.tap('Block');
  await expect(phone.text('Nobody nearby')).toBeVisible();
  expect(await seenByNoor()).toEqual([]);

  await phone.setConnected(false);
  await phone.tap('Blocked riders');
  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.button('Retry')).toBeVisible();
  await phone.setConnected(true);
  await phone.button('Unblock').waitFor();
  await phone.inspect('blocked-riders');
  await phone.tap('Unblock');
  await expect(phone.text('Nobody is blocked')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^Noor Ferrari/)).toBeVisible();
});
