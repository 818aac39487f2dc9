import { ridingProfileSchema } from '@dustline/core/schemas/route';
import type { Tags } from '../src/sources';
import { sketch } from './support/sketch';

const PROFILES = ridingProfileSchema.options;
const SHORT = 'ABXCD';
const LONG = 'ABEFCD';

/** A short way through X, and a long way round. */
const shortcut = (way: Tags, node: Tags = {}) =>
  sketch(
    `
    A B X C D



      E   F`,
    { AB: {}, BXC: way, CD: {}, BEFC: {} },
    { nodes: { X: node } },
  );

describe('access', () => {
  test.each<[Tags, string]>([
    [{ access: 'no' }, LONG],
    [{ access: 'private' }, LONG],
    [{ motor_vehicle: 'agricultural' }, LONG],
    [{ vehicle: 'forestry' }, LONG],
    [{ motor_vehicle: 'agricultural; forestry' }, LONG],
    [{ access: 'yes', motor_vehicle: 'yes', motorcycle: 'no' }, LONG],
    [{ access: 'no', 'access:conditional': 'yes @ (Jun-Sep)' }, LONG],
    [{ 'motor_vehicle:forward': 'no' }, LONG],
    [{ access: 'destination' }, LONG],
    [{ smoothness: 'impassable' }, LONG],
    [{ vehicle: 'yes', motor_vehicle: 'forestry' }, LONG],
    [{ motor_vehicle: 'forestry;destination' }, LONG],
    [{ highway: 'construction', construction: 'track' }, LONG],
    [{ area: 'yes' }, LONG],
    [{ service: 'emergency_access' }, LONG],
    [{ access: 'no', vehicle: 'yes' }, SHORT],
    [{ motor_vehicle: 'private', motorcycle: 'permissive' }, SHORT],
    [{ motorcar: 'no', foot: 'no' }, SHORT],
    [{ access: 'unknown' }, SHORT],
  ])('a gravel track with %j gives %s on every profile', (tags, expected) => {
    const map = shortcut({ highway: 'track', surface: 'gravel', ...tags });
    for (const profile of PROFILES) {
      expect(map.ride('A', 'D', profile)).toBe(profile === 'road' ? LONG : expected);
    }
  });

  test.each<[Tags, string]>([
    [{ barrier: 'gate', access: 'private' }, LONG],
    [{ barrier: 'gate', locked: 'yes' }, LONG],
    [{ barrier: 'lift_gate', access: 'yes', motor_vehicle: 'no' }, LONG],
    [{ barrier: 'gate', access: 'destination' }, LONG],
    [{ barrier: 'bollard' }, LONG],
    [{ barrier: 'bollard', motorcycle: 'yes' }, SHORT],
    [{ barrier: 'gate', access: 'no', motorcycle: 'yes' }, SHORT],
    [{ barrier: 'gate' }, SHORT],
    [{ barrier: 'cattle_grid' }, SHORT],
    [{ barrier: 'cattle_grid;block' }, LONG],
    [{ barrier: 'stones' }, LONG],
    [{ access: 'private' }, LONG],
    [{ amenity: 'parking', access: 'private' }, SHORT],
    [{ highway: 'crossing', motor_vehicle: 'no' }, SHORT],
  ])('a node with %j gives %s on every profile', (tags, expected) => {
    const map = shortcut({}, tags);
    for (const profile of PROFILES) expect(map.ride('A', 'D', profile)).toBe(expected);
  });

  test.each<[Tags, string]>([
    [{ highway: 'path' }, LONG],
    [{ highway: 'path', access: 'yes' }, LONG],
    [{ highway: 'steps', motorcycle: 'yes' }, LONG],
    [{ highway: 'path', motor_vehicle: 'yes', motorcycle: 'no' }, LONG],
    [{ highway: 'path', motorcycle: 'designated' }, SHORT],
    [{ highway: 'bridleway', motor_vehicle: 'yes' }, SHORT],
  ])('%j gives %s on trail, and is never taken on hard', (tags, expected) => {
    expect(shortcut(tags).ride('A', 'D', 'trail')).toBe(expected);
    expect(shortcut(tags).ride('A', 'D', 'hard')).toBe(LONG);
  });

  test('a destination way is ridden to or from a place on it, but not from end to end', () => {
    const map = shortcut({ motor_vehicle: 'destination' });
    expect(map.ride('A', 'X')).toBe('ABX');
    expect(map.ride('X', 'D')).toBe('XCD');
    expect(map.ride('B', 'C')).toBe('BEFC');
  });

  test('road takes a long rough track before it rides through a destination way', () => {
    const map = sketch(
      'A B C D\n\n  E F',
      {
        AB: {},
        BC: { access: 'destination' },
        CD: {},
        BEFC: { highway: 'track', tracktype: 'grade5' },
      },
      { scaleM: 2000 },
    );
    expect(map.ride('A', 'D', 'road')).toBe(LONG);
  });

  test('a locked gate on a junction is passed from no side', () => {
    const map = sketch(
      'A B C\n  D',
      { ABC: {}, BD: {}, ADC: {} },
      { nodes: { B: { barrier: 'gate', locked: 'yes' } } },
    );
    expect([map.ride('A', 'C'), map.ride('C', 'A')]).toEqual(['ADC', 'CDA']);
  });

  test.each<[Tags, string, string]>([
    [{ oneway: 'yes' }, SHORT, 'DCFEBA'],
    [{ oneway: '-1' }, LONG, 'DCXBA'],
    [{ highway: 'motorway' }, SHORT, 'DCFEBA'],
    [{ highway: 'motorway_link' }, SHORT, 'DCFEBA'],
    [{ highway: 'motorway_link', oneway: 'no' }, SHORT, 'DCXBA'],
    [{ oneway: 'no', 'oneway:motorcycle': '-1' }, LONG, 'DCXBA'],
    [{ oneway: 'yes', 'oneway:motorcycle': 'no' }, SHORT, 'DCXBA'],
  ])('%j gives %s out and %s back', (tags, out, back) => {
    expect([shortcut(tags).ride('A', 'D'), shortcut(tags).ride('D', 'A')]).toEqual([out, back]);
  });
});

describe('profiles', () => {
  test.each<[Tags, string, string[]]>([
    [{ surface: 'gravel' }, 'gravel', ['offroad', 'hard', 'trail']],
    [{ tracktype: 'grade3', surface: 'dirt' }, 'gravel', ['offroad', 'hard', 'trail']],
    [{}, 'unknown', ['offroad', 'hard', 'trail']],
    [{ tracktype: 'grade5' }, 'rough', ['hard', 'trail']],
    [{ surface: 'gravel', smoothness: 'horrible' }, 'rough', ['hard', 'trail']],
  ])('a track with %j is %s, and worth a detour to %j', (tags, surface, seekers) => {
    const map = sketch(
      `
      A         B

        C     D`,
      { AB: { highway: 'secondary' }, ACDB: { highway: 'track', ...tags } },
      { scaleM: 500 },
    );
    expect(PROFILES.filter((profile) => map.ride('A', 'B', profile) === 'ACDB')).toEqual(seekers);
    expect(map.leg('A', 'B', 'hard').guide.surfaces).toMatchObject([{ surface }]);
  });

  test('no profile rides three times as far for dirt', () => {
    const map = sketch(
      'A B\n\nC D',
      { AB: { highway: 'primary' }, ACDB: { highway: 'track', surface: 'gravel' } },
      { scaleM: 1000 },
    );
    for (const profile of PROFILES) expect(map.ride('A', 'B', profile)).toBe('AB');
  });
});

describe('turn restrictions', () => {
  const town = (restrictions: Record<string, Tags>) =>
    sketch(
      `
      A B C D  E

        F   G  H

            I`,
      { AB: {}, BC: {}, CD: {}, DEHG: {}, FB: { oneway: 'yes' }, DG: {}, GI: {} },
      { restrictions },
    );
  const DIRECT = 'ABCDGI';
  const ROUND = 'ABCDEHGI';

  test.each<[string, Tags, string]>([
    ['CD D DG', { restriction: 'no_right_turn' }, ROUND],
    ['CD D DEHG', { restriction: 'only_straight_on' }, ROUND],
    ['CD D DG', { 'restriction:motorcycle': 'no_right_turn' }, ROUND],
    ['CD D DG', { 'restriction:conditional': 'no_right_turn @ (07:00-09:00)' }, ROUND],
    ['CD D DG', { restriction: 'no_right_turn', except: 'bicycle' }, ROUND],
    ['CD D DG', { restriction: 'no_right_turn', except: 'psv; motorcycle' }, DIRECT],
    ['CD D DG', { restriction: 'no_right_turn_on_red' }, DIRECT],
    ['CD D DG', { restriction: 'no_right_turn', 'restriction:motorcycle': 'none' }, DIRECT],
    ['CD D DG', { restriction: 'no_entry', 'restriction:vehicle:conditional': 'none @ Su' }, ROUND],
    ['CD D DG', { 'restriction:hgv': 'no_right_turn' }, DIRECT],
    ['AB D DG', { restriction: 'no_right_turn' }, DIRECT],
    ['CD D XY', { restriction: 'only_straight_on' }, DIRECT],
  ])('%s with %j gives %s', (members, tags, expected) => {
    expect(town({ [members]: tags }).ride('A', 'I')).toBe(expected);
  });

  test.each([
    ['AB BC CD DG', 'no_right_turn'],
    ['AB BC CD DEHG', 'only_straight_on'],
  ])('%s (%s) binds only the riders who come by its first way', (members, restriction) => {
    const map = town({ [members]: { restriction } });
    expect(map.ride('A', 'I')).toBe(ROUND);
    expect(map.ride('F', 'I')).toBe('FBCDGI');
    expect(map.ride('I', 'A')).toBe('IGDCBA');
  });

  test('a banned turn with no way round is made after turning at a dead end', () => {
    const restrictions = { 'AB B BD': { restriction: 'no_right_turn' } };
    const map = sketch('A B C\n  D', { AB: {}, BC: {}, BD: {} }, { restrictions });
    expect(map.ride('A', 'D')).toBe('ABCBD');
    expect(map.leg('A', 'D').guide.cues).toMatchObject([{ turn: 'u-turn' }, { turn: 'left' }]);
  });

  test('a restriction that begins inside another still holds', () => {
    const map = town({
      'AB BC CD DG GI': { restriction: 'no_straight_on' },
      'BC CD DEHG': { restriction: 'no_straight_on' },
    });
    expect(map.ride('A', 'I')).toBe('ABCDGHEDGI');
  });
});

describe('ferries', () => {
  const strait = (tags: Tags) =>
    sketch('A B M C D', { AB: {}, BC: { route: 'ferry', ...tags }, CD: {} }, { scaleM: 1000 });

  test('one that carries vehicles is taken with a caution, but no leg ends at sea', () => {
    const map = strait({ motorcar: 'yes' });
    for (const profile of PROFILES) expect(map.ride('A', 'D', profile)).toBe('ABCD');
    expect(map.leg('A', 'D').guide.cautions).toEqual([
      { kind: 'ferry', atM: expect.closeTo(2000, -1), lengthM: expect.closeTo(4000, -1) },
    ]);
    expect(() => map.leg('A', 'M')).toThrow('No road or track');
  });

  test.each<Tags>([{}, { motor_vehicle: 'yes', motorcycle: 'no' }])('one with %j is not', (tags) =>
    expect(() => strait(tags).leg('A', 'D')).toThrow('No way that is open'),
  );
});

describe('cautions', () => {
  test.each<[Tags, Tags]>([
    [{ 'motor_vehicle:conditional': 'no @ (weight > 3.5)' }, {}],
    [{ 'toll:hgv': 'yes' }, {}],
    [
      { toll: 'yes', 'toll:motorcycle': 'no' },
      { barrier: 'toll_booth', 'toll:motorcycle': 'no' },
    ],
  ])('a way with %j and a node with %j do not concern a motorcycle', (way, node) => {
    expect(shortcut(way, node).leg('A', 'D').guide.cautions).toEqual([]);
  });

  test.each<[Tags, Tags, object]>([
    [{}, { barrier: 'gate' }, { kind: 'gate', atM: 400 }],
    [{}, { ford: 'yes' }, { kind: 'ford', atM: 400 }],
    [{}, { highway: 'ford' }, { kind: 'ford', atM: 400 }],
    [{ ford: 'yes' }, { ford: 'yes' }, { kind: 'ford', atM: 200, lengthM: 400 }],
    [{ toll: 'yes' }, { barrier: 'toll_booth' }, { kind: 'toll', atM: 200, lengthM: 400 }],
    [{}, { barrier: 'toll_booth' }, { kind: 'toll', atM: 400 }],
    [{ motor_vehicle: 'permit' }, {}, { kind: 'permit', atM: 200, lengthM: 400 }],
    [
      { seasonal: 'summer' },
      {},
      { kind: 'seasonal', atM: 200, lengthM: 400, note: 'Open in summer' },
    ],
    [
      { 'motor_vehicle:conditional': 'no @ (Nov-May)' },
      {},
      { kind: 'seasonal', atM: 200, lengthM: 400, note: 'Closed Nov to May' },
    ],
  ])('a way with %j and a node with %j are passed with %j', (way, node, caution) => {
    const { cautions } = shortcut(way, node).leg('A', 'D').guide;
    expect(
      cautions.map(({ atM, lengthM, ...rest }) => ({
        ...rest,
        atM: Math.round(atM),
        lengthM: lengthM && Math.round(lengthM),
      })),
    ).toEqual([caution]);
  });
});
