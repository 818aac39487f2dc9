import { distanceM } from '@dustline/core/geo/point';
import { ORIGIN } from '../../core/test/support/lines';
import { sketch } from './support/sketch';

/** A track straight up a slope, and a road that winds up it. */
const onSlope = (gradePct: number, direct = { highway: 'track' }) =>
  sketch(
    `A    B${'\n'.repeat(12)}  C`,
    { AB: direct, ACB: {} },
    { heightAt: (_lat, lon) => (distanceM(ORIGIN, { ...ORIGIN, lon }) * gradePct) / 100 },
  );

test.each([
  [20, 'offroad', 'AB'],
  [32, 'offroad', 'ACB'],
  [32, 'hard', 'AB'],
  [39, 'offroad', 'ACB'],
  [39, 'hard', 'ACB'],
] as const)('up or down a track of %i%%, %s rides %s', (gradePct, profile, way) => {
  expect(onSlope(gradePct).ride('A', 'B', profile)).toBe(way);
  expect(onSlope(gradePct).ride('B', 'A', profile)).toHaveLength(way.length);
});

test('a paved street is ridden however steep the terrain makes it', () => {
  expect(onSlope(39, { highway: 'residential' }).ride('A', 'B', 'offroad')).toBe('AB');
});
