import { Router } from '@dustline/core/routing/router';
import { loopNotes } from '@dustline/core/planner/loops';
import { repeatedShare, surfaceShare } from './support/loopFigures';
import { sketch } from './support/sketch';

const GRAVEL = { highway: 'track', surface: 'gravel' };

/** Squares of 2 km round S, which lies between l and m. The southern half is gravel. */
const country = (changes = {}, extras = {}) =>
  sketch(
    `
    a b c d e

    f g h i j

    k lSm n o

    p q r s t

    u v w x y`,
    {
      ...Object.fromEntries(
        'abcde fghij klmno afk bgl chm din ejo'.split(' ').map((way) => [way, {}]),
      ),
      ...Object.fromEntries(
        'pqrst uvwxy kpu lqv mrw nsx oty'.split(' ').map((way) => [way, GRAVEL]),
      ),
      ...changes,
    },
    { scaleM: 1000, ...extras },
  );
const loopsOf = (map, request = {}) =>
  map.router.loops({ from: map.places.S, distanceM: 16_000, profile: 'road', ...request });
const spelt = (map, request = {}) =>
  loopsOf(map, request).map(({ geometry }) => map.spell(geometry));

test('three different loops of the length asked for come home without repeating a road', () => {
  const map = country();
  const loops = loopsOf(map);
  expect(new Set(spelt(map).map((loop) => [...loop].sort().join(''))).size).toBe(3);
  for (const { geometry, distanceM, repeatedM } of loops) {
    expect(map.spell(geometry)).toMatch(/^S[a-y]+S$/);
    expect(distanceM / 16_000).toBeCloseTo(1, 1);
    expect([repeatedM, repeatedShare(geometry)]).toEqual([0, 0]);
  }
});

test('hours serve in place of a distance', () => {
  const [loop] = loopsOf(country(), { distanceM: undefined, durationS: 1800 });
  expect(loop.durationS / 1800).toBeCloseTo(1, 1);
});

test('the profile decides between tarmac and dirt', () => {
  expect(surfaceShare(loopsOf(country())[0], 'gravel')).toBe(0);
  expect(surfaceShare(loopsOf(country(), { profile: 'offroad' })[0], 'gravel')).toBeGreaterThan(
    0.7,
  );
});

test('a heading puts the loop on that side', () => {
  expect(spelt(country(), { headingDeg: 90 })[0]).toMatch(/^[^afkpu]*[ejoty][^afkpu]*$/);
  expect(spelt(country(), { headingDeg: 270 })[0]).toMatch(/^[^ejoty]*[afkpu][^ejoty]*$/);
});

test('the same request gives the same loops, in a pack too, and other seeds give others', () => {
  const map = country();
  const pack = map.packed('ko');
  expect(spelt({ ...map, router: new Router(pack, { covers: () => true }) })).toEqual(spelt(map));
  expect(loopsOf(map)).toEqual(loopsOf(map));
  expect(new Set([1, 2, 3, 4].flatMap((seed) => spelt(map, { seed }))).size).toBeGreaterThan(3);
});

test('loops obey one-ways, turn bans, gates, closures and avoidances', () => {
  const map = country(
    {
      fghij: { oneway: 'yes' },
      afk: { 'access:conditional': 'no @ (Nov-Apr)' },
      ejo: { toll: 'yes' },
      oty: { ...GRAVEL, access: 'destination' },
    },
    {
      nodes: { r: { barrier: 'gate', locked: 'yes' } },
      restrictions: { 'bgl b abcde': { restriction: 'no_right_turn' } },
    },
  );
  const loops = ['road', 'offroad'].flatMap((profile) =>
    [12, 16, 20, 28].flatMap((km) =>
      spelt(map, { profile, distanceM: km * 1000, date: '2027-02-01', avoid: ['toll'] }),
    ),
  );
  expect(loops.length).toBeGreaterThan(10);
  for (const loop of loops)
    expect(loop).not.toMatch(/gf|hg|ih|ji|af|fa|fk|kf|ej|je|jo|oj|ot|to|ty|yt|r|gbc/);
});

describe('in a valley', () => {
  const valley = (ways) =>
    sketch(
      `
                b   c

      S   k     a   d

          x
          yz`,
      ways,
      { scaleM: 500 },
    );

  test('the only road in is ridden twice, and counted', () => {
    const map = valley({ Ska: {}, abcda: {} });
    const [loop, ...others] = loopsOf(map);
    expect(map.spell(loop.geometry)).toMatch(/^Ska(bcd|dcb)akS$/);
    expect(loop.repeatedM / 5000).toBeCloseTo(1, 1);
    expect(others).toEqual([]);
  });

  test('each way in which the loop falls short is said, and a good one needs no words', () => {
    const notesOf = (map, asked) => {
      const loops = loopsOf(map, asked);
      return loopNotes(loops[0], loops, asked, 'km');
    };
    expect(
      notesOf(valley({ Ska: {}, abcda: {} }), {
        distanceM: 20_000,
        profile: 'offroad',
        headingDeg: 270,
      }),
    ).toEqual([
      '4.0 km shorter than you asked: few roads join up here.',
      '5.0 km is ridden twice, for want of another good road.',
      'There is little lawful dirt within reach of a loop like this.',
      'It lies in another direction than you chose.',
    ]);
    expect(notesOf(country(), { distanceM: 16_000, profile: 'offroad', headingDeg: 180 })).toEqual(
      [],
    );
  });

  test('a wrong length is not blamed on the roads while another loop has the right one', () => {
    const asked = { distanceM: 16_000, profile: 'offroad' } as any;
    const [fitting] = loopsOf(country(), asked);
    const longer = { ...fitting, distanceM: 18_000 };
    expect(loopNotes(longer, [fitting, longer], asked, 'km')).toEqual([
      '2.0 km longer than you asked.',
    ]);
  });

  test('no spur makes up the length', () => {
    const map = valley({ Ska: {}, abcda: {}, kx: {}, xyzx: {} });
    expect(spelt(map, { distanceM: 19_700 })).toEqual([expect.not.stringContaining('x')]);
  });

  test('there and back is no loop', () => {
    expect(loopsOf(valley({ Ska: {}, abcd: {} }))).toEqual([]);
  });
});
