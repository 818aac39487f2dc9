import { groupsApi } from '@dustline/core/api/groups';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { scopesApi } from '@dustline/core/api/scopes';
import { routeAlong } from '../core/test/support/routes';
import { expect, test } from './support/fixtures';

test('acceptance 7: a rider joins by code, and each sees the other within 10 s', async ({
  riderPhone,
}) => {
  const [ana, ben] = await Promise.all([
    riderPhone('Ana Serra'),
    riderPhone('Benedikt Oberhuber-Lindqvist', { units: 'mi', vehicle: 'KTM 890' }),
  ]);
  await ben.page.setViewportSize({ width: 360, height: 640 });
  await ana.place(spots.vallpols);
  await ben.place(spots.climbTurn);

  await ana.tap('Group');
  await expect(ana.text('Ride together')).toBeVisible();
  await ana.inspect('groups-empty');
  await ana.tap('Create group');
  await ana.field('Group name').fill('Dust Devils');
  await ana.tap('Create');
  await ana.tap('Invite');
  const code = await ana.text(/^[A-Z0-9]{6}$/).innerText();
  await ana.inspect('invite');
  await ana.tap('Share');
  expect(await ana.signals('share')).toEqual([expect.stringContaining(`/join/group/${code}`)]);
  await ana.tap('Done');
  await ana.tap('Live map');

  await ben.openTab('Riders');
  await ben.tap('Join by code');
  await ben.field('6-character code').fill('000000');
  await ben.tap('Join');
  await expect(ben.text('No group has this code')).toBeVisible();
  await ben.field('6-character code').fill(`${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await ben.tap('Join');
  await Promise.all([
    ben.tap('Live map'),
    expect(ana.map().getByLabel('Benedikt')).toBeVisible({ timeout: 10_000 }),
    expect(ben.map().getByLabel('Ana Serra')).toBeVisible({ timeout: 10_000 }),
  ]);

  await test.step('a shared route is saved, and shared back', async () => {
    const [{ id }] = (await ana.rider.call(scopesApi.mine)).groups;
    const route = routeAlong(practiceLine('climb'), { name: 'Viewpoint' });
    await ana.rider.call(groupsApi.shareRoute, { params: { id }, body: { route } });
    await ben.tap('Back');
    await ben.inspect('group-small');
    await ben.tap(/^Viewpoint, 1.0 mi · from Ana Serra/);
    await ben.tap('Save to my routes');
    await expect(ben.text('Saved to your routes')).toBeVisible();
    await ben.inspect('shared-route');
    await ben.tap('Back');
    await expect(ben.button('Delete group')).toBeHidden();
    await ben.tap('Back');
    await ben.inspect('groups-small');
    await ben.openTab('Routes');
    await ben.tap(/^Viewpoint/);
    await ben.tap('Share with a group');
    await ben.tap('Dust Devils, 2 riders');
    await ana.tap('Back');
    await expect(ana.button(/^Viewpoint, .* from Benedikt/)).toBeVisible();
  });

  await test.step('with no signal, the group shows as last seen', async () => {
    await ben.setConnected(false);
    await ben.page.reload();
    await ben.openTab('Riders');
    await ben.tap(/^Dust Devils/);
    await expect(ben.text('You are offline')).toBeVisible();
    await expect(ben.button(/^Ana Serra/)).toBeVisible();
    await ben.setConnected(true);
  });

  await test.step('the owner removes a member, replaces the code and deletes the group', async () => {
    await ben.tap(/^Viewpoint, .* from Ana/);
    await ana.inspect('group');
    await ana.tap(/^Benedikt/);
    await ana.inspect('member');
    await ana.tap('Remove from group');
    await ana.tap('Remove');
    await expect(ben.text('You are no longer in this group')).toBeVisible();
    await ana.tap('Replace code');
    await ana.tap('Replace');
    await expect(ana.text(/^[A-Z0-9]{6}$/)).not.toHaveText(code);
    await ana.tap('Done');
    await ana.tap('Delete group');
    await ana.tap('Delete');
    await expect(ana.text('Ride together')).toBeVisible();
  });
});
