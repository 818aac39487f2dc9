import { cellAt } from '@dustline/core/map/cells';
import { extractCells, extractCorridor } from '@dustline/core/routing/extract';
import { readGraph } from '@dustline/core/routing/graph';
import { joinGraphs } from '@dustline/core/routing/join';
import { Router } from '@dustline/core/routing/router';
import { finish } from '@dustline/core/steps';
import { sketch } from './support/sketch';

// Far enough apart for each place to have a cell of its own.
const LADDER = `
  A B C D E F
    G H I J`;
const WAYS = { AB: {}, BC: {}, CD: {}, DE: {}, EF: {}, BGH: {}, HI: {}, IJE: {}, CH: {}, DI: {} };
const ladder = (ways = {}, extras = {}) =>
  sketch(LADDER, { ...WAYS, ...ways }, { ...extras, scaleM: 2500 });

const around = (map, names) =>
  readGraph(
    extractCells(
      map.graph,
      [...names].map((name) => cellAt(map.places[name])),
    ),
  );

function rideAcross(map, parts) {
  const router = new Router(finish(joinGraphs(parts)), { covers: () => true });
  return map.spell(router.leg({ from: map.places.A, to: map.places.F, profile: 'road' }).geometry);
}

test('a leg runs on from one extract into the next, but not over a gap', () => {
  const map = ladder();
  const empty = readGraph(extractCells(map.graph, [0]));
  expect(rideAcross(map, [around(map, 'BC'), empty, around(map, 'DE')])).toBe('ABCDEF');
  expect(() => rideAcross(map, [around(map, 'B'), around(map, 'E')])).toThrow('No way');
});

test('the corridor of a released pack joins a block', () => {
  const map = ladder();
  const corridor = readGraph(extractCorridor(map.graph, map.line('AB')));
  expect(rideAcross(map, [around(map, 'DE'), corridor])).toBe('ABCDEF');
});

test('a restriction over several ways holds across the edge of an extract', () => {
  const map = ladder({}, { restrictions: { 'AB BC CD DE EF': { restriction: 'no_straight_on' } } });
  expect(map.ride('A', 'F')).not.toBe('ABCDEF');
  expect(rideAcross(map, [around(map, 'CDEHI'), around(map, 'B')])).toBe(map.ride('A', 'F'));
});

test.each([
  ['a closure', { CD: { access: 'private' } }, {}],
  ['a banned turn', {}, { restrictions: { 'BC C CD': { restriction: 'no_straight_on' } } }],
])('%s in a newer extract holds where an older one overlaps it', (_, ways, extras) => {
  const [older, newer] = [ladder(), ladder(ways, extras)];
  expect(newer.ride('A', 'F')).not.toBe('ABCDEF');
  expect(rideAcross(newer, [around(newer, 'BCH'), around(older, 'BCDEHI')])).toBe(
    newer.ride('A', 'F'),
  );
});
