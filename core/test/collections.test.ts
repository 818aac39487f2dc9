import {
  earlierEdition,
  isUntouched,
  orderAfterUpdate,
  pairTracks,
  updateTrack,
} from '../src/collection/edition';
import { listLibrary, withEnds } from '../src/collection/listing';
import { nextRoute } from '../src/collection/next';
import { withPackedGuide } from '../src/collection/reverse';
import { toLinePoint } from '../src/geo/point';
import { mergeMembers, withRouteIds } from '../src/library/members';
import { digestFields } from '../src/library/merge';
import { routeSummary } from '../src/library/summary';
import { EMPTY_GUIDE, WRONG_WAY_NOTE } from '../src/route/guide';
import { mayMatchBetter } from '../src/route/offMap';
import { at, ORIGIN } from './support/lines';
import { routeAlong } from './support/routes';

const route = (name, fromKm, toKm, changes = {}) =>
  routeAlong([at(0, fromKm * 1000), at(0, toKm * 1000)].map(toLinePoint), {
    id: name,
    name,
    ...changes,
  });
const tracks = (...names) => names.map((name) => ({ name, routeId: name, digests: {} }));

describe('a newer edition', () => {
  const trail = { edition: { name: 'E', tracks: tracks('E-01_20250512', 'E-02_20240101') } };
  const tour = { edition: { name: 'Alps', tracks: tracks('Day 1', 'Day 2') } };

  it.each([
    ['E (1)', ['E-01_20260101', 'E-02_20240101', 'E-03_20260101'], trail],
    ['Spain', ['E-01 2026-01-01', 'E-02 1.3.2026'], trail],
    ['Alps v2', ['Day 1', 'Day 2'], tour],
    ['Pyrenees', ['Day 1', 'Day 2'], undefined],
    ['E', ['F-01_20250512', 'F-02_20240101'], undefined],
  ])('is told from another file: %s %j', (name, trackNames, expected) => {
    expect(earlierEdition([{}, trail, tour], { name, trackNames })).toBe(expected);
  });

  it('pairs equal names first, and each track once', () => {
    const earlier = tracks('Log 2025-05-12', 'Log 2025-05-13');
    const paired = pairTracks(earlier, ['Log 2025-05-13', 'Log 2025-05-12', 'Log 2025-05-14']);
    expect(paired).toEqual([earlier[1], earlier[0], undefined]);
  });

  const first = route('E-01_2025', 0, 10);
  const fresh = route('E-01_2026', 0, 12);
  const update = (held, next = fresh) =>
    updateTrack(held, digestFields(first), next, digestFields(next));

  it('takes the new line under the rider’s own name and colour', () => {
    expect(update(first).route).toMatchObject({ id: first.id, name: fresh.name });
    const held = { ...first, name: 'To the coast', color: '#FF9900' as const };
    expect(update(held).route).toMatchObject({
      id: first.id,
      name: held.name,
      color: held.color,
      geometry: fresh.geometry,
    });
    expect(isUntouched(held, { ...tracks('')[0], digests: digestFields(first) })).toBe(false);
  });

  it('keeps a line that the rider changed, and adds the new one only if that changed too', () => {
    const held = route(first.name, 1, 10);
    expect(update(held, first)).toEqual({});
    expect(update(held)).toEqual({ route: fresh, beside: true });
  });

  it('follows the file’s order until the rider has made their own', () => {
    const order = (...lists) => (orderAfterUpdate as any)(...lists.map((l) => [...l])).join('');
    expect(order('abXc', 'abc', 'baNc')).toBe('bXaNc');
    expect(order('cbXa', 'abc', 'baNc')).toBe('cbXaN');
  });
});

it('keeps the moves of two phones, also of a route that is moved out and back', () => {
  const base = withRouteIds({ routeIds: [...'abcd'] }, [...'abc']);
  const one = withRouteIds(base, [...'acd']);
  const other = withRouteIds(base, [...'cbaX']);
  expect(mergeMembers(one, other).routeIds.join('')).toBe('caXd');
  expect(mergeMembers(other, one).routeIds.join('')).toBe('acdX');
});

describe('the library', () => {
  const routes = [
    route('Day 10', 0, 5),
    route('Day 2', 5, 30),
    route('Còll de Cabús', 100, 140, { updatedAt: '2027-01-08T10:00:00.000Z' }),
    route('Zigzag', 60, 61, { updatedAt: '2027-01-09T10:00:00.000Z' }),
  ].map(routeSummary);
  const tour = { ...routes[0], id: 'tour', name: 'Tour', routeIds: ['Day 10', 'gone', 'Day 2'] };
  const list = (order, query = '') =>
    listLibrary(routes, [tour], { query, order, here: at(500, 120_000) })
      .map((entry: any) => entry.route?.name ?? `[${entry.routes.map(({ name }) => name)}]`)
      .join(' ');

  it('sorts a collection as one, and its routes within it', () => {
    expect(['recent', 'name', 'length', 'nearest'].map((order) => list(order))).toEqual([
      'Zigzag Còll de Cabús [Day 10,Day 2]',
      'Còll de Cabús [Day 2,Day 10] Zigzag',
      'Còll de Cabús [Day 2,Day 10] Zigzag',
      'Còll de Cabús Zigzag [Day 2,Day 10]',
    ]);
  });

  it('searches without accents, inside collections too', () => {
    expect(['CABUS coll', 'day 2', 'tour', '%'].map((query) => list('recent', query))).toEqual([
      'Còll de Cabús',
      '[Day 2]',
      '[Day 10,Day 2]',
      '',
    ]);
  });
});

it('offers the next section of the main line, or the one before when riding in reverse', () => {
  const routes = [
    route('1', 0, 100),
    route('bypass', 40, 60),
    route('2', 100, 200),
    route('link', 20, 30),
    route('island', 300, 350),
  ].map((one) => withEnds(routeSummary(one)));
  expect(['1', '2', 'island'].map((id) => nextRoute(routes, id)?.id)).toEqual([
    '2',
    'island',
    undefined,
  ]);
  expect(nextRoute(routes, '2', true)?.id).toBe('1');
});

it('matches a line again only on another map that reaches where it had no way', () => {
  const surfaces = [{ fromM: 200_000, toM: 300_000, surface: 'off-map', durationS: 1 }];
  const guide = { ...EMPTY_GUIDE, surfaces, mapVersion: 'small' };
  const { offMap } = routeSummary(route('Abroad', 0, 300, { guide }));
  const region = (version, rowCount) => ({
    version,
    coverage: { south: ORIGIN.lat, west: 1, cellDeg: 1, rows: Array(rowCount).fill([0, 1]) },
  });
  expect(mayMatchBetter(offMap, region('refreshed', 1))).toBe(false);
  expect(mayMatchBetter(offMap, region('grown', 2))).toBe(true);
  expect(mayMatchBetter(offMap, region('small-restyled', 2))).toBe(false);
});

test('a pack that holds part of a reversed line adds its cues, and the rest stay', () => {
  const beyond = { atM: 9000, turn: 'left' };
  const roundabout = { atM: 500, turn: 'roundabout', exit: 3, aroundM: 90 };
  const ford = { atM: 8000, kind: 'ford' };
  const oneWay = { atM: 700, kind: 'closed', note: WRONG_WAY_NOTE };
  const surfaces = [{ fromM: 0, toM: 9500, surface: 'gravel', durationS: 900 }];
  const mirrored = { cues: [{ atM: 590, turn: 'right' }, beyond], surfaces, cautions: [ford] };
  const packed = { cues: [roundabout], surfaces: [], cautions: [oneWay] };
  const guide = withPackedGuide(mirrored, packed);
  expect(guide).toEqual({
    cues: [roundabout, beyond],
    surfaces,
    cautions: [oneWay, ford],
    partial: true,
  });
  expect(withPackedGuide(guide, packed)).toEqual(guide);
});
