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
  const box = { bounds, coverage: { ...coverage, rows: Array(2).fill([0, 4]) } };
  expect(viewFilledBy(box, screen)).toEqual({ centre: { lat: 42.1, lon: 1.2 }, zoom: 13 });
  expect(viewFilledBy(box, { width: 360, height: 640 }).zoom).toBe(12);
});

it('opens clear of a neighbour in the corner of its box', () => {
  expect(viewFilledBy({ bounds, coverage }, { width: 844, height: 390 })).toEqual({
    centre: { lat: 42.05, lon: 1.2 },
    zoom: 12,
  });
});

it('opens inside the larger of two countries that lie far apart', () => {
  const rows = [...Array(50).fill([0, 60]), ...Array(700).fill([]), ...Array(10).fill([700, 710])];
  const { centre, zoom } = viewFilledBy(
    {
      bounds: { south: -35, west: -70, north: 41, east: 1 },
      coverage: { south: -35, west: -70, cellDeg: 0.1, rows },
    },
    screen,
  );
  expect([centre.lat, centre.lon, zoom]).toEqual([expect.closeTo(-32.5, 0), -67, 8]);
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
