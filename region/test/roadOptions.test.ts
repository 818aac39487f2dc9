import { toLatLon } from '@dustline/core/geo/point';
import { dayNumberOf } from '@dustline/core/routing/calendar';
import { readGraph, writeGraph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { daysOfCondition, HOLDS, localityOf } from '../src/roads/conditions';
import type { Tags } from '../src/sources';
import { sketch } from './support/sketch';

const SHORT = 'ABXCD';
const LONG = 'ABEFCD';

/** A short way through X, and a long way round. P and Q lie on the short way, and are no nodes. */
const shortcut = (way: Tags, node: Tags = {}) =>
  sketch(
    `
    A B P X Q C D



      E       F`,
    { AB: {}, BXC: way, CD: {}, BEFC: {} },
    { nodes: { X: node } },
  );
const asWayAndGate = (tags: Tags) => [shortcut(tags), shortcut({}, { barrier: 'gate', ...tags })];
const closed = (condition: string) => ({ 'access:conditional': `no @ ${condition}` });
const SUMMER_ONLY = { motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (Jun 01-Oct 31)' };
const notesOf = ({ guide }) =>
  guide.cautions.filter(({ kind }) => kind !== 'gate').map(({ note }) => note);

describe('a ride date', () => {
  test.each<[Tags, string, string | undefined]>([
    [closed('(Nov 01-May 15)'), '2027-07-01', '2027-02-01'],
    [closed('(Nov 01-May 15)'), '2028-05-16', '2028-05-15'],
    [closed('(Nov 01-May 15)'), '2061-10-31', '2061-11-01'],
    [closed('week 48-15'), '2027-06-17', '2027-01-12'],
    [{ 'motorcycle:conditional': 'no @ (Sa,Su,PH)' }, '2027-06-16', '2027-06-20'],
    [{ 'motorcycle:conditional': 'destination @ (Su,SH)' }, '2027-06-16', '2027-06-20'],
    [SUMMER_ONLY, '2027-08-01', '2027-03-01'],
    [SUMMER_ONLY, '2027-10-31', undefined],
    [
      { access: 'no', 'access:conditional': 'yes @ (Jun-Sep 07:00-19:00)' },
      '2027-08-01',
      '2027-05-01',
    ],
    [closed('(1 Nov - 15 May)'), '2027-07-01', '2027-02-01'],
    [closed('(Nov-May 15)'), '2027-05-16', '2027-11-01'],
    [closed('Jul 31 - Oct'), '2027-07-30', '2027-10-31'],
    [closed('(2045-03-01 - 2045-06-30)'), '2045-07-01', '2045-06-30'],
    [closed('(2045 Mar 1-2045 Jun 30)'), '2073-04-01', '2045-04-01'],
    [closed('(Nov-Apr); yes @ (Sa; Su)'), '2027-02-07', '2027-02-08'],
    [closed('(Nov-Apr AND weight < 3.5)'), '2027-07-01', '2027-02-01'],
    [closed('winter'), '2027-07-01', '2027-02-01'],
    [{ seasonal: 'summer' }, '2027-07-01', '2027-02-01'],
  ])('%j is ridden on %s and avoided on %s', (tags, ridden, avoided) => {
    for (const map of asWayAndGate(tags)) {
      expect(map.ride('A', 'D', 'road', { date: ridden })).toBe(SHORT);
      expect(map.ride('A', 'D', 'road', { date: avoided })).toBe(LONG);
    }
  });

  test.each<[Tags, string | undefined, string[]]>([
    [{ 'vehicle:conditional': 'no @ (2019 Mar 1-2019 Jun 30)' }, '2027-04-01', []],
    [{ 'vehicle:conditional': 'no @ (2019 Mar 1-2019 Jun 30)' }, undefined, []],
    [closed('(2025 Mar 1-2025 Jun 30 07:00-17:00)'), undefined, []],
    [closed('(Nov 01-May 15)'), '2027-07-01', []],
    [closed('(Nov 01-May 15)'), undefined, ['Closed Nov 1 to May 15']],
    [closed('(22:00-06:00)'), '2027-02-01', ['Closed 22:00 to 06:00']],
    [closed('snow'), '2027-02-01', ['Closed in snow']],
    [closed('(Nov-Apr AND wet)'), '2027-02-01', ['Closed Nov to Apr when wet']],
    [closed('(Nov-Apr AND weight > 3.5)'), '2027-02-01', []],
    [closed('(Sa,Su,PH)'), undefined, ['Closed Saturday, Sunday, public holidays']],
    [{ ...closed('(Nov-Apr)'), motorcycle: 'yes' }, '2027-02-01', ['Closed Nov to Apr']],
    [{ 'access:conditional': 'ask the farmer' }, '2027-02-01', ['Closed at times']],
    [SUMMER_ONLY, '2027-08-01', []],
  ])('%j is ridden on %s with the cautions %j', (tags, date, notes) => {
    for (const map of asWayAndGate(tags)) {
      const leg = map.leg('A', 'D', 'road', { date });
      expect([map.spell(leg.geometry), notesOf(leg)]).toEqual([SHORT, notes]);
    }
  });

  test.each<Tags>([
    { ...SUMMER_ONLY, motorcycle: 'no' },
    { highway: 'footway', 'access:conditional': 'yes @ (Jun-Oct)' },
    { motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (06:00-10:00)' },
    { motor_vehicle: 'no', 'motor_vehicle:conditional': 'delivery @ (Jun-Oct)' },
    { access: 'no', 'access:conditional': 'yes @ dry' },
  ])('%j stays closed in summer', (tags) => {
    expect(shortcut(tags).ride('A', 'D', 'trail', { date: '2027-08-01' })).toBe(LONG);
  });

  test('public holidays are those of the country', () => {
    const days = daysOfCondition('Sa,Su,PH', localityOf('PH', { lat: 48, lon: 8 }));
    const holds = ['2028-10-03', '2028-10-04'].map((date) => days[dayNumberOf(date)]);
    expect(holds).toEqual([HOLDS.allDay, HOLDS.atTimes]);
  });

  test('a closed gate can be ridden up to, and the ways to fuel heed it too', () => {
    const map = shortcut({}, { barrier: 'gate', ...closed('(Nov-Apr)') });
    const request = { from: map.places.A, profile: 'road', date: '2027-02-01' } as const;
    expect(map.ride('A', 'P', 'road', request)).toBe('ABP');
    const { geometry } = map.router.nearest({ ...request, places: [map.places.Q, map.places.F] });
    expect(map.spell(geometry)).toBe('ABEF');
  });

  test('a pack knows the seasons, and one of format 1 still routes without them', () => {
    const map = shortcut(SUMMER_ONLY);
    const pack = map.packed('AD');
    const request = { from: map.places.A, to: map.places.D, profile: 'road', bends: true } as const;
    const ride = (graph, date) =>
      map.spell(new Router(graph, { covers: () => true }).leg({ ...request, date }).geometry);
    expect([ride(pack, '2027-08-01'), ride(pack, '2027-03-01')]).toEqual([SHORT, LONG]);
    expect(ride(readGraph(writeGraph(pack, 1)), '2027-08-01')).toBe(LONG);
  });
});

describe('avoidances', () => {
  test.each<[string, Tags, Tags]>([
    ['toll', { toll: 'yes' }, {}],
    ['toll', {}, { barrier: 'toll_booth' }],
    ['motorway', { highway: 'motorway' }, {}],
  ])('avoiding %s goes round %j %j, and avoiding the others does not', (kind, way, node) => {
    const others = ['toll', 'motorway', 'ferry'].filter((other) => other !== kind);
    expect(shortcut(way, node).ride('A', 'D', 'road', { avoid: [kind] })).toBe(LONG);
    expect(shortcut(way, node).ride('A', 'D', 'road', { avoid: others })).toBe(SHORT);
  });

  test('a ferry is avoided by hours of road, but still reaches an island', () => {
    const ferry = { route: 'ferry', motor_vehicle: 'yes' };
    const drawing = `A B C D I J${'\n'.repeat(120)}  E F`;
    const map = sketch(
      drawing,
      { AB: {}, BC: ferry, CD: {}, BEFC: {}, DI: ferry, IJ: {} },
      { scaleM: 500 },
    );
    expect(map.ride('A', 'J')).toBe('ABCDIJ');
    expect(map.ride('A', 'J', 'road', { avoid: ['ferry'] })).toBe('ABEFCDIJ');
  });
});

describe('more bends', () => {
  const valley = (winding: Tags) =>
    sketch(
      `
         cd  gh  kl  op
        b  ef  ij  mn  q
      AB                CD`,
      { ABCD: { highway: 'secondary' }, BbcdefghijklmnopqC: winding },
    ).ride('A', 'D', 'road', { bends: true });

  test('takes a winding country road that is twice as slow', () => {
    expect(valley({ highway: 'tertiary' })).toBe('ABbcdefghijklmnopqCD');
  });

  test.each<Tags>([
    { highway: 'residential' },
    { highway: 'tertiary', sidewalk: 'both' },
    { highway: 'tertiary', lit: 'yes', maxspeed: '50' },
  ])('has no use for the corners of %j', (tags) => expect(valley(tags)).toBe('ABCD'));
});

describe('a blocked spot', () => {
  const map = shortcut({});
  const blocked = [map.places.X];

  test.each([
    ['A', 'D', LONG],
    ['P', 'D', 'PBEFCD'],
    ['P', 'Q', 'PBEFCQ'],
    ['Q', 'P', 'QCFEBP'],
    ['A', 'P', 'ABP'],
  ])('from %s to %s is ridden as %s', (from, to, expected) => {
    expect(map.ride(from, to, 'road', { blocked })).toBe(expected);
  });

  test('in a one-way street is gone round from its mouth, but a motorway is not walked back', () => {
    expect(shortcut({ oneway: 'yes' }).ride('P', 'D', 'road', { blocked })).toBe('BEFCD');
    expect(() => shortcut({ highway: 'motorway' }).leg('P', 'D', 'road', { blocked })).toThrow(
      'No open way',
    );
  });

  test('with no way round is refused', () => {
    const spots = map.line('XE').map(toLatLon);
    expect(() => map.leg('P', 'D', 'road', { blocked: spots })).toThrow(
      'No open way round the block',
    );
  });
});
