import { Refusal } from '@dustline/core/api/errors';
import { toLinePoint } from '@dustline/core/geo/point';
import { moveStop, setLegProfile } from '@dustline/core/planner/edits';
import { EMPTY_GUIDE } from '@dustline/core/route/guide';
import type { Route } from '@dustline/core/schemas/route';
import { at } from '../../core/test/support/lines';
import { routeLines } from '../src/components/map/sceneLines';
import { planSummary, planWarning } from '../src/screens/Planner/planSummary';
import { phoneServer } from './support/headlessPhone';
import { phonesOfOneRider } from './support/libraryPhone';

const server = phoneServer();

const [START, BEND, END] = [at(0, 0), at(300, 400), at(0, 800)];
const FIXED_LINE = [START, BEND, END].map(toLinePoint);
const FIXED_LEG = { geometry: FIXED_LINE, distanceM: 1000, durationS: 60, guide: EMPTY_GUIDE };

async function plannerWithFakeRouter() {
  const [phone] = await phonesOfOneRider(server, 1);
  const router = jest
    .spyOn(server.context.region.roads, 'ask')
    .mockReset()
    .mockResolvedValue(FIXED_LEG);
  const { planner } = phone.session;
  planner.appendStop(START);
  planner.appendStop(END);
  await planner.settleLegs();
  const draft = () => phone.state('planner');
  const routeNames = () =>
    phone
      .state('library')
      .routes.map(({ name }: Route) => name)
      .sort();
  return { phone, planner, router, draft, routeNames };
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

test('Undo after a colour change takes back the colour and no waypoint', async () => {
  const { planner, draft } = await plannerWithFakeRouter();
  const color = '#FF9900';
  planner.changeDraft({ color });
  planner.undoEdit();
  expect([draft().color, draft().plan.stops.length]).toEqual([undefined, 2]);
  planner.redoEdit();
  expect(draft().color).toBe(color);
});

test('Save as new keeps the route that was edited, and one of no length is not saved', async () => {
  const { planner, routeNames } = await plannerWithFakeRouter();
  const route = await planner.saveDraft('Dog-leg');
  for (const name of ['Another', 'Dog-leg']) {
    planner.editRoute(route);
    await planner.saveDraftAsNew(name);
  }
  planner.startDraft({ mode: 'straight' });
  planner.appendStop(START);
  planner.appendStop(START);
  await expect(planner.saveDraft('Nowhere')).rejects.toThrow('no length');
  expect(routeNames()).toEqual(['Another', 'Dog-leg', 'Dog-leg (copy)']);
});

test('a place goes in on the way, and can be made the finish until the next edit', async () => {
  const { phone, planner, draft } = await plannerWithFakeRouter();
  const notice = () => phone.app.notices.store.getState().latest;
  const names = () => draft().plan.stops.map(({ name }: { name?: string }) => name);
  planner.visitPlace({ ...BEND, name: 'Pass' });
  expect(names()).toEqual([undefined, 'Pass', undefined]);
  notice().action.onPress();
  expect(names()).toEqual([undefined, undefined, 'Pass']);
  planner.visitPlace({ ...at(0, 400), name: 'Fuel' });
  planner.undoEdit();
  expect(notice()).toBeUndefined();
});

test.each([
  ['no_path', true],
  ['unavailable', undefined],
] as const)('a leg refused as %s is saved with noWay %s', async (code, noWay) => {
  const { planner, router } = await plannerWithFakeRouter();
  router.mockRejectedValue(new Refusal(code, 'No.'));
  planner.appendStop(BEND);
  const { waypoints } = await planner.saveDraft('Dead end');
  expect([waypoints[2].dashed, waypoints[2].noWay]).toEqual(['failed', noWay]);
});

test('a leg that stops short is linked by dashes, and the panel names its own profile', async () => {
  const { planner } = await plannerWithFakeRouter();
  const beyond = at(0, 1600);
  planner.editStops((stops) => setLegProfile(moveStop(stops, 1, beyond), 1, 'hard'));
  const route = await planner.saveDraft('Short');
  expect(routeLines(route, 12)).toContainEqual(
    expect.objectContaining({ points: [END, beyond].map(toLinePoint), dash: expect.any(Array) }),
  );
  expect(planWarning(route, 'km')).toBe('The way stops 800 m short of waypoint 2');
  expect(planSummary(route, 600)).toBe('Hard · about 10 min');
});

test('every Undo ends at sign-out', async () => {
  const [phone] = await phonesOfOneRider(server, 1);
  const { offerUndo, store } = phone.app.notices;
  for (const text of ['First', 'Second']) offerUndo(text, () => {});
  expect(store.getState().offers).toHaveLength(2);
  await phone.app.signOut();
  expect(store.getState().offers).toEqual([]);
});
