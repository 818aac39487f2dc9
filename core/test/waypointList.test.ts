import { newStop, reorderStops } from '../src/planner/edits';
import type { Stop } from '../src/planner/plan';
import { suggestName } from '../src/planner/suggestedName';

const at = (lat: number, name?: string) => newStop({ lat, lon: 1.5, name }, 'manual');
const imported: Stop[] = [42.1, 42.2, 42.3, 42.4].map((lat, i, lats) => ({
  ...at(lat),
  exact: i > 0 ? { geometry: [lats[i - 1], lat].map((end) => [end, 1.5]) } : undefined,
}));

it('keeps the line of each leg that still joins the same waypoints', () => {
  const moved = reorderStops(imported, [0, 1, 3, 2]);
  expect(
    moved.map(({ exact, legMode }) => exact?.geometry.map(([lat]) => lat) ?? legMode).slice(1),
  ).toEqual([[42.1, 42.2], 'smart', [42.4, 42.3]]);
});

it.each([
  [[at(42.1), at(42.3, 'The pass')], 'Ordino to The pass'],
  [[at(42.1), at(42.3, 'The pass'), at(42.1)], 'Ordino loop by The pass'],
  [[at(42.1), at(42.3)], 'Ordino route'],
  [[at(42.2), at(42.3)], ''],
])('suggests a name from the ends: %#', async (stops, name) => {
  expect(await suggestName(stops, async () => [at(42.101, 'Ordino')])).toBe(name);
});
