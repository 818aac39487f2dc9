import { randomUUID } from 'node:crypto';
import type { LinePoint } from '@dustline/core/geo/point';
import { measureLine } from '@dustline/core/route/grade';
import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';

const STARTED_AT = '2026-06-01T08:00:00.000Z';

/** Unrounded, like a GPS's own numbers, so that it compresses as poorly as a real line. */
const windingLine = (pointCount: number): LinePoint[] =>
  Array.from({ length: pointCount }, (_, i) => [
    42.5 + i / 9001 + Math.sin(i / 7) / 3000,
    1.5 + Math.sin(i / 31) / 400,
    1200 + Math.sin(i / 97) * 90,
  ]);

export function sampleRoute(name: string, pointCount = 5): Route {
  const geometry = windingLine(pointCount);
  return {
    kind: 'route',
    id: randomUUID(),
    ownerId: randomUUID(),
    name,
    color: '#06B6D4',
    profile: 'offroad',
    waypoints: [0, pointCount - 1].map((index) => ({
      lat: geometry[index][0],
      lon: geometry[index][1],
      legMode: 'manual',
      exact: true,
      index,
    })),
    geometry,
    landmarks: [],
    guide: { cues: [], surfaces: [], cautions: [] },
    ownHeights: { places: '', heights: [], matched: true },
    ...measureLine(geometry),
    createdAt: STARTED_AT,
    updatedAt: STARTED_AT,
  };
}

/** A point a second. */
export function sampleTrip(name: string, pointCount = 5): Trip {
  const line = windingLine(pointCount);
  const timeAt = (second: number): number => Date.parse(STARTED_AT) + second * 1000;
  return {
    kind: 'trip',
    id: randomUUID(),
    ownerId: randomUUID(),
    name,
    startedAt: STARTED_AT,
    endedAt: new Date(timeAt(pointCount)).toISOString(),
    state: 'saved',
    distanceM: measureLine(line).distanceM,
    movingTimeS: pointCount,
    maxSpeedKmh: 70,
    updatedAt: STARTED_AT,
    points: line.map(([lat, lon, ele], i) => ({
      lat,
      lon,
      ele,
      t: timeAt(i),
      speedKmh: 50 + Math.sin(i) * 20,
      accuracyM: 5,
    })),
  };
}
