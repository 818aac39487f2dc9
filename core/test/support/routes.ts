import { randomUUID } from 'node:crypto';
import { toLatLon, type LinePoint } from '../../src/geo/point';
import { measureLine } from '../../src/route/grade';
import type { Route } from '../../src/schemas/route';

/** A route of one exact leg. */
export const routeAlong = (geometry: LinePoint[], changes: Partial<Route> = {}): Route => ({
  kind: 'route',
  id: randomUUID(),
  ownerId: randomUUID(),
  name: 'Test route',
  color: '#06B6D4',
  profile: 'offroad',
  waypoints: [0, geometry.length - 1].map((index) => ({
    ...toLatLon(geometry[index]),
    index,
    legMode: 'manual',
    exact: index > 0,
  })),
  geometry,
  landmarks: [],
  ...measureLine(geometry),
  createdAt: '2027-01-07T10:00:00.000Z',
  updatedAt: '2027-01-07T10:00:00.000Z',
  ...changes,
});
