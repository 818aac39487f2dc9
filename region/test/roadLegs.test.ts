import { lengthM } from '@dustline/core/geo/line';
import { distanceM, travel } from '@dustline/core/geo/point';
import { measureLine } from '@dustline/core/route/grade';
import { readGraph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { ORIGIN } from '../../core/test/support/lines';
import type { Tags } from '../src/sources';
import { sketch } from './support/sketch';

const refusal = (code: string) => expect.objectContaining({ code });

describe('snapping', () => {
  const map = sketch(
    `
    A 1 2 B 3 4 C                        Y  Z
                              9
    S T   D     E`,
    { BC: { oneway: 'yes' }, AB: {}, CEDB: {}, ST: {}, YZ: {} },
  );

  test('a point on a junction leaves and arrives by any of its ways', () => {
    expect([map.ride('B', 'A'), map.ride('A', 'B'), map.ride('E', 'C')]).toEqual([
      'BA',
      'AB',
      'EC',
    ]);
  });

  test('two points on one edge are joined along it, or round the block against a one-way', () => {
    expect([map.ride('1', '2'), map.ride('2', '1'), map.ride('3', '4')]).toEqual([
      '12',
      '21',
      '34',
    ]);
    expect(map.ride('4', '3')).toBe('4CEDB3');
  });

  test.each(['1', '3', 'A', 'B', 'C'])('a leg from %s to itself has two points', (place) => {
    expect(map.ride(place, place)).toBe(place + place);
    expect(map.leg(place, place)).toMatchObject({ distanceM: 0, durationS: 0 });
  });

  test('a point on an isolated scrap moves to the network, unless both are on it', () => {
    expect([map.ride('S', 'B'), map.ride('B', 'T'), map.ride('S', 'T')]).toEqual([
      'AB',
      'B1',
      'ST',
    ]);
  });

  test('each failure has its own reason', () => {
    expect(() => map.leg('A', 'Z')).toThrow(refusal('no_path'));
    expect(() => map.leg('A', '9')).toThrow(refusal('no_way_nearby'));
    expect(() =>
      map.router.leg({ from: { lat: 90, lon: 180 }, to: ORIGIN, profile: 'road' }),
    ).toThrow(refusal('outside_region'));
  });

  test('a point is not moved across a fjord to the network on its other shore', () => {
    const fjord = sketch('A       B\nC       D', { AB: {}, CD: {} }, { scaleM: 1500 });
    const from = travel(fjord.places.A, 180, 600);
    expect(() => fjord.router.leg({ from, to: fjord.places.D, profile: 'road' })).toThrow(
      refusal('no_path'),
    );
  });

  test('a scrap is told from the network without searching all of that', () => {
    const router = new Router(map.graph, { covers: () => true, maxSteps: 0 });
    expect(() => router.leg({ from: map.places.A, to: map.places.Z, profile: 'road' })).toThrow(
      refusal('no_path'),
    );
  });

  test('a leg to a place just past a locked gate stops at the gate', () => {
    const farm = sketch(
      'A    G  B',
      { AGB: {} },
      { nodes: { G: { barrier: 'gate', locked: 'yes' } } },
    );
    expect(farm.ride('A', 'B')).toBe('AG');
  });

  test('a map with no ways has none nearby', () => {
    expect(() => sketch('A B', {}).leg('A', 'B')).toThrow(refusal('no_way_nearby'));
  });

  test('a graph that is cut off or of another version is refused', () => {
    expect(() => readGraph(map.bytes.slice(0, -8))).toThrow('cut off');
    expect(() => readGraph(map.bytes.slice(0, 3))).toThrow('cut off');
    expect(() => readGraph(new Uint32Array(map.bytes).with(1, 99).buffer)).toThrow(
      'another version',
    );
  });
});

describe('cues', () => {
  const calls = (map: ReturnType<typeof sketch>, from: string, to: string) =>
    map
      .leg(from, to)
      .guide.cues.map(({ turn, exit, road }) => [turn, exit, road].filter(Boolean).join(' '));

  test('a turn has its place and its road, and riding past a side road has no cue', () => {
    const map = sketch(
      `
          D
      A   B   C
          E`,
      {
        ABC: { highway: 'primary', ref: 'N-1', name: 'Main' },
        DB: { name: 'Mill Lane', ref: '52' },
        BE: {},
      },
    );
    expect(map.leg('A', 'D').guide.cues).toEqual([
      { atM: expect.closeTo(400, 0), turn: 'left', road: 'Mill Lane' },
    ]);
    expect(calls(map, 'E', 'C')).toEqual(['right N-1']);
    expect(calls(map, 'A', 'C')).toEqual([]);
    expect(calls(map, 'E', 'D')).toEqual([]);
  });

  test('a hairpin is not a turn, even with a track at its tip; taking that track is', () => {
    const pass = { highway: 'secondary', ref: 'V-2' };
    const map = sketch('C\nA    B   T', { AB: pass, BC: pass, BT: { highway: 'track' } });
    expect(calls(map, 'A', 'C')).toEqual([]);
    expect(calls(map, 'A', 'T')).toEqual(['straight']);
  });

  test('a fork is called even when its other branch is closed', () => {
    const fork = (left: Tags) =>
      sketch('          L\nA    B\n          R', {
        AB: { highway: 'track' },
        BL: { highway: 'track', ...left },
        BR: { highway: 'track' },
      });
    expect(calls(fork({}), 'A', 'L')).toEqual(['keep-left']);
    expect(calls(fork({ access: 'private' }), 'A', 'R')).toEqual(['keep-right']);
  });

  test('a staggered crossing is one junction', () => {
    const map = sketch(
      'A     B\n      C     D\n\n\n      S',
      { AB: {}, BCS: {}, CD: {} },
      { scaleM: 6 },
    );
    expect(calls(map, 'A', 'D')).toEqual([]);
  });

  test('a roundabout is ridden its own way round, counting only the ways out', () => {
    const roundabout = (south: Tags) =>
      sketch(
        `
            N

            n
        W  w e  E
            s

            S`,
        {
          wsenw: { junction: 'roundabout' },
          Ww: {},
          Ss: south,
          Ee: {},
          Nn: { name: 'North Road' },
        },
        { scaleM: 20 },
      );
    expect(roundabout({}).ride('W', 'N')).toBe('WwsenN');
    expect(calls(roundabout({}), 'W', 'N')).toEqual(['roundabout 3 North Road']);
    expect(calls(roundabout({ oneway: 'yes' }), 'W', 'N')).toEqual(['roundabout 2 North Road']);
  });
});

test('surface spans cover a leg from end to end and add up to its riding time', () => {
  const map = sketch('A  B  C  D', {
    AB: {},
    BC: { highway: 'track', tracktype: 'grade2' },
    CD: { highway: 'track' },
  });
  const { guide, geometry, distanceM: legM, durationS } = map.leg('A', 'D');
  expect(
    guide.surfaces.map((span) => [span.surface, Math.round(span.toM), Math.round(span.durationS)]),
  ).toEqual([
    ['paved', 300, 27],
    ['gravel', 600, 36],
    ['unknown', 900, 43],
  ]);
  expect(legM).toBeCloseTo(lengthM(geometry), 0);
  expect(durationS).toBeCloseTo(106, 0);
});

describe('the quickest way', () => {
  const ways = (map: ReturnType<typeof sketch>, profile: 'offroad' | 'hard') =>
    [false, true].map((quickest) =>
      map.spell(
        map.router.leg({ from: map.places.A, to: map.places.B, profile, quickest }).geometry,
      ),
    );
  const withShortCut = (AB: Tags, ACDB: Tags) => sketch('A         B\nC         D', { AB, ACDB });

  test('does not seek dirt', () => {
    const map = withShortCut({}, { highway: 'track', surface: 'gravel' });
    expect(ways(map, 'offroad')).toEqual(['ACDB', 'AB']);
  });

  test('does not shun a town', () => {
    const map = withShortCut({ highway: 'residential' }, { maxspeed: '30' });
    expect(ways(map, 'offroad')).toEqual(['ACDB', 'AB']);
  });

  test('takes rough ground only on a bike that is fit for it', () => {
    const map = withShortCut({ highway: 'track', tracktype: 'grade5' }, { maxspeed: '15' });
    expect([ways(map, 'offroad')[1], ways(map, 'hard')[1]]).toEqual(['ACDB', 'AB']);
  });
});

describe('the nearest tarmac', () => {
  const gravel = { highway: 'track', surface: 'gravel' };
  const map = sketch(
    `
    P G 1 A B   Q

    2

    R           S`,
    { PRSQ: {}, PGA: gravel, AB: { bridge: 'yes' }, BQ: gravel },
    { nodes: { G: { barrier: 'gate', access: 'private' } }, scaleM: 200 },
  );
  const wayOut = (from: string) =>
    map.spell(map.router.tarmac({ from: map.places[from], profile: 'offroad' }).geometry);

  test('is neither behind a closed gate nor a lone paved bridge', () =>
    expect(wayOut('1')).toBe('1ABQ'));
  test('is no ride at all for a rider on it', () => expect(wayOut('2')).toBe('22'));
});

describe('heights', () => {
  const overGround = (
    ways: Record<string, Tags>,
    heightOf: (eastM: number) => number | undefined,
  ) =>
    sketch('A         B         C         D\n\n          E', ways, {
      heightAt: (_lat, lon) => heightOf(distanceM(ORIGIN, { ...ORIGIN, lon })),
    });
  const ramp = (fromM: number, toM: number, gradePct: number) => (eastM: number) =>
    1000 + ((Math.min(toM, Math.max(fromM, eastM)) - fromM) * gradePct) / 100;
  const figures = (map: ReturnType<typeof sketch>) => measureLine(map.leg('A', 'D').geometry);

  test.each([
    ['tunnel', 1],
    ['bridge', -1],
  ])('a %s runs level whatever the ground does', (kind, sign) => {
    const ground = (eastM: number) => 1000 + sign * Math.max(0, 490 - Math.abs(eastM - 1500));
    expect(figures(overGround({ AB: {}, BC: { [kind]: 'yes' }, CD: {} }, ground)).maxGradePct).toBe(
      0,
    );
  });

  test('noise adds neither a steep stretch nor ascent to a main road', () => {
    const map = overGround(
      { ABCD: { highway: 'primary' } },
      (eastM) => 1000 + 9 * Math.sin(eastM / 30),
    );
    expect(figures(map).maxGradePct).toBeLessThan(4);
    expect(figures(map).ascentM).toBeLessThan(5);
  });

  test('a 15% climb on a main road and a 150 m pitch of 20% on a track stay steep', () => {
    expect(
      figures(overGround({ ABCD: { highway: 'primary' } }, ramp(800, 1200, 15))).maxGradePct,
    ).toBeGreaterThan(13);
    expect(
      figures(overGround({ ABCD: { highway: 'track' } }, ramp(1400, 1550, 20))).maxGradePct,
    ).toBeGreaterThan(18);
  });

  test('ways of different classes agree where they meet', () => {
    const map = overGround(
      { ABCD: { highway: 'primary' }, BE: { highway: 'track' } },
      ramp(1000, 1100, 30),
    );
    expect(map.leg('E', 'B').geometry.at(-1)).toEqual(map.leg('A', 'B').geometry.at(-1));
  });

  test('where the terrain ends, heights are unknown and the rest are true', () => {
    const { geometry } = overGround({ ABCD: {} }, (eastM) => (eastM < 1500 ? 1000 : undefined)).leg(
      'A',
      'D',
    );
    expect(new Set(geometry.map((point) => point[2]))).toEqual(new Set([1000, undefined]));
  });
});
