import { tankRangeTextSchema } from '../src/text/tankRange';

test.each([
  ['250', 'km', 250],
  [' 1,200 km', 'km', 1200],
  ['1.200', 'km', 1200],
  ['250,5', 'km', 250.5],
  ['100', 'mi', 160.9344],
  ['100 Miles', 'km', 160.9344],
] as const)('a tank range typed as "%s" in %s is %d km', (text, units, km) => {
  expect(tankRangeTextSchema(units).parse(text)).toBeCloseTo(km, 6);
});

test('a blank clears the range, and anything else is refused in the rider’s units', () => {
  expect(tankRangeTextSchema('mi').parse(' ')).toBeNull();
  for (const text of ['18', '933', '-100', 'far', '1e2']) {
    expect(() => tankRangeTextSchema('mi').parse(text)).toThrow('from 19 to 932 mi');
  }
});
