import { isInView, viewFilledBy } from '../src/map/regionView';

const screen = { width: 390, height: 844 };
const bounds = { south: 42, west: 1, north: 42.2, east: 1.4 };
/** An L: the north-east quarter of its box is another country. */
const coverage = {
  south: 42,
  west: 1,
  cellDeg: 0.1,
  rows: [
    [0, 4],
    [0, 2],
  ],
};

it('opens close enough for the region to fill the screen', () => {
  expect(viewFilledBy({ bounds, coverage }, screen).zoom).toBe(13);
  expect(viewFilledBy({ bounds, coverage }, { width: 360, height: 640 }).zoom).toBe(12);
});

it.each([
  ['beside its box, from far out', 42.05, 1.5, 10, true],
  ['beside its box, close up', 42.05, 1.5, 14, false],
  ['just past its edge, close up', 41.99, 1.2, 14, true],
  ['south of it', 41.9, 1.2, 14, false],
  ['in the empty corner of its box', 42.17, 1.35, 14, false],
])('tells whether the region shows from %s', (_, lat, lon, zoom, shows) => {
  expect(isInView(coverage, { centre: { lat, lon }, zoom }, screen)).toBe(shows);
});
