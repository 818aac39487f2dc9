import type { Leg } from '@dustline/core/api/routing';
import { describeWith } from '../../core/test/support/needs';
import { stretchFinder } from './support/sourceWays';
import { totalM, testRegion } from './support/realRegion';

describeWith('shared data')('Iceland', () => {
  const iceland = testRegion('iceland');

  test('hard puts 30% of its distance on tracks, offroad 15% and road under 1%', () => {
    const tracks = stretchFinder(iceland.ways, ({ highway }) => highway === 'track');
    const share = (legs: Leg[]) =>
      totalM(legs.flatMap(({ geometry }) => tracks(geometry))) /
      totalM(legs.flatMap(({ guide }) => guide.surfaces));
    expect(share(iceland.legs.hard)).toBeGreaterThanOrEqual(0.3);
    expect(share(iceland.legs.offroad)).toBeGreaterThanOrEqual(0.15);
    expect(share(iceland.legs.road)).toBeLessThan(0.01);
  });
});
