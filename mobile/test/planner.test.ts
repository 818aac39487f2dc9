import { toLinePoint } from '@dustline/core/geo/point';
import { moveStop } from '@dustline/core/planner/edits';
import { EMPTY_GUIDE } from '@dustline/core/route/guide';
import { testServer } from '../../backend/test/support/server';
import { at } from '../../core/test/support/lines';
import type * as Planner from '../src/services/planner/planner.service';
import { phonesOfOneRider } from './support/libraryPhone';

const server = testServer();

const [START, BEND, END] = [at(0, 0), at(300, 400), at(0, 800)];
const FIXED_LINE = [START, BEND, END].map(toLinePoint);
const FIXED_LEG = { geometry: FIXED_LINE, distanceM: 1000, durationS: 60, guide: EMPTY_GUIDE };

async function plannerWithFakeRouter() {
  const [phone] = await phonesOfOneRider(server, 1);
  const router = jest
    .spyOn(server.context.region.roads, 'ask')
    .mockReset()
    .mockResolvedValue(FIXED_LEG);
  const planner = phone.app<typeof Planner>('planner.service');
  planner.appendStop(START);
  planner.appendStop(END);
  await phone.app('legShapes.service').settleLegs();
  return { planner, router };
}

test('a Smart leg is saved with the line that the router gave', async () => {
  const { planner } = await plannerWithFakeRouter();
  const route = await planner.saveDraft('Dog-leg');
  expect(route).toMatchObject({ geometry: FIXED_LINE, hasElevation: false });
  expect(route.distanceM).toBeCloseTo(1000, 0);
});

test('undoing a move brings the earlier leg back, whatever the router would say now', async () => {
  const { planner, router } = await plannerWithFakeRouter();
  router.mockResolvedValue({ ...FIXED_LEG, geometry: FIXED_LINE.slice(0, 2) });
  planner.editStops((stops) => moveStop(stops, 1, BEND));
  planner.undoEdit();
  expect((await planner.saveDraft('Dog-leg')).geometry).toEqual(FIXED_LINE);
});
