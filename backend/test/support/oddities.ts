import fc from 'fast-check';

const nested = (depth: number): unknown => (depth ? [nested(depth - 1)] : []);

const oddText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '🏍', '👩‍👩‍👧'.repeat(9), '\ud83c', 'x\udfcdy', '\u202eabc', 'ß İ ﷺ'],
    ...["'); --", '\\', '%', '$1', "a':* & !", '../..', '__proto__', 'a\r\nBcc: b@example.com'],
    ...['x'.repeat(3000), 'NaN', '1e999', '-0', '00000000-0000-0000-0000-000000000000'],
    ...['0000-01-01T00:00:00Z', '2999-12-31T23:59:59.999999999-23:59', '2027-02-30T00:00:00Z'],
  ),
  fc.string({ unit: 'binary' }),
);
const oddNumber = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 90, -90, 180, -180, 360, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324),
  fc.double({ min: -180, max: 180, noNaN: true }),
);
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(null, undefined, true, {}, [], nested(500), { length: 1e9 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The poles, both sides of the antimeridian, and antipodes. */
export const oddPlace = fc.record({
  lat: fc.constantFrom(90, -90, 89.99999, 0, 5e-324, 42.5, -42.5),
  lon: fc.constantFrom(180, -180, 179.99999, -179.99999, 0, 1.5, -178.5),
});

/** Like a sound value, but for one part at any depth. Most keep their type, so as to get further. */
export function spoilt(sound: any): fc.Arbitrary<any> {
  if (typeof sound === 'string') return fc.oneof(oddText, oddText, oddValue);
  if (typeof sound === 'number') return fc.oneof(oddNumber, oddNumber, oddValue);
  const keys = Object.keys(sound ?? {});
  if (keys.length === 0) return oddValue;
  const withChanges = (changes: object) =>
    Object.assign(Array.isArray(sound) ? [] : {}, sound, changes);
  return fc.oneof(
    ...keys.map((key) => spoilt(sound[key]).map((part) => withChanges({ [key]: part }))),
    ...('lat' in sound ? [oddPlace.map(withChanges)] : []),
    ...(Array.isArray(sound) ? [oddValue] : []),
  );
}
