import { LineIndex } from '../src/geo/lineIndex';
import { hairpinPass, rideConvoy } from './support/convoy';

const pass = hairpinPass();
const forty = Array.from({ length: 40 }, (_, i) => ({ startM: 1200 + i * 100 }));

describe.each([
  ['a route', new LineIndex(pass)],
  ['no route', undefined],
])('on 12 hairpins, with %s', (_, route) => {
  test('40 riders in convoy raise no alert', () => {
    expect(rideConvoy(pass, forty, { seconds: 850, route }).flat()).toEqual([]);
  });

  test('nor do they when each is out of signal a quarter of the time', () => {
    const patchy = forty
      .filter((_, i) => i % 2)
      .map((plan, i) => ({
        ...plan,
        heard: (second: number) => second < 10 || (second + i * 37) % 200 > 50,
      }));
    expect(rideConvoy(pass, patchy, { seconds: 850, seed: 2, route }).flat()).toEqual([]);
  });
});
