import { expect } from '@playwright/test';
import { routingApi } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import type { RiderPhone } from './fixtures';

/** Opens the planner from the map and taps these points. */
export async function planPoints(
  phone: RiderPhone,
  points: LatLon[],
  { mode = 'Smart', profile = 'Road', colour = 'Cyan' } = {},
) {
  await phone.openTab('Map');
  await phone.tap('Plan');
  await phone.choose(mode);
  await phone.tap('Profile, colour and more');
  await phone.choose(profile);
  await phone.choose(colour);
  await phone.tap('Close');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  for (const [index, point] of points.entries()) {
    await phone.showArea([point]);
    await phone.tapMap(point);
    await phone.button(`Waypoint ${index + 1}`).waitFor();
  }
  await phone.showArea(points);
}

export async function savePlan(phone: RiderPhone, name: string) {
  await phone.tap('Save');
  await phone.field('Route name').fill(name);
  await phone.tap('Save');
  await phone.page.getByRole('heading', { name: 'Routes' }).waitFor();
}

/** Plans and saves a Smart road route, leaves its Route Detail open, and returns its line. */
export async function openNewRoute(phone: RiderPhone, name: string, points: LatLon[]) {
  await planPoints(phone, points);
  await savePlan(phone, name);
  await phone.page.getByRole('button', { name }).click();
  await phone.button('Show on map').waitFor();
  const legs = points
    .slice(1)
    .map((to, i) =>
      phone.rider.call(routingApi.leg, { body: { from: points[i], to, profile: 'road' } }),
    );
  return (await Promise.all(legs)).flatMap(({ geometry }) => geometry);
}
