import { cueWording } from '../src/screens/Navigation/cueWording';

const cueAt = (kind: 'approaching' | 'off-route', inM: number) =>
  cueWording({ kind, inM, bearingDeg: 0, to: { lat: 42, lon: 1 } }, {} as any, 'metric');

test('a rider who has reached the line is not told that it lies 0 m away', () => {
  expect(cueAt('off-route', 80)).toMatchObject({
    title: 'Off route',
    detail: 'The route is north',
  });
  expect(cueAt('approaching', 80)).toMatchObject({ title: 'Head north' });
  for (const kind of ['approaching', 'off-route'] as const)
    expect(cueAt(kind, 2)).toEqual({ title: 'At the route', detail: 'Ride along it' });
});
