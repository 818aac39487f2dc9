import Flatbush from 'flatbush';
import { Refusal } from '../api/errors';
import { lineOf } from '../geo/point';
import { correctHeights } from '../route/heights';
import type { Swatch } from '../schemas/swatch';
import type { Landmark, Route } from '../schemas/route';
import { readGpx, shortened, type GpxLine, type GpxPoint } from './read';
import { waypointsOf } from './waypoints';

/** A route before it joins a rider's library. */
export type UnsavedRoute = Omit<Route, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

export interface GpxImport {
  name: string;
  routes: UnsavedRoute[];
  landmarks: Landmark[];
}

const MAX_LANDMARK_COPIES = 10_000;

export const leavesFirstPoint = (points: readonly GpxPoint[]): boolean =>
  points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon);

export function routeOf(line: GpxLine, fallback: Pick<Route, 'name' | 'color'>): UnsavedRoute {
  return correctHeights({
    kind: 'route' as const,
    name: line.name ?? fallback.name,
    color: line.color ?? fallback.color,
    profile: line.profile ?? 'offroad',
    waypoints: waypointsOf(line),
    geometry: lineOf(line.points),
    landmarks: [],
  });
}

/** Each line gets all the landmarks, except in a large collection, where the nearest gets each. */
function shareOut(landmarks: Landmark[], lines: GpxLine[]): Landmark[][] {
  if (landmarks.length * lines.length <= MAX_LANDMARK_COPIES) return lines.map(() => landmarks);
  const shares = lines.map((): Landmark[] => []);
  const shareOfPoint = lines.flatMap(({ points }, i) => points.map(() => shares[i]));
  const index = new Flatbush(shareOfPoint.length);
  for (const { points } of lines) for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  for (const landmark of landmarks)
    shareOfPoint[index.neighbors(landmark.lon, landmark.lat, 1)[0]].push(landmark);
  return shares;
}

/** Turns a file into routes, or throws a `Refusal`. It yields the fraction done as it goes. */
export function* importGpx(
  bytes: Uint8Array,
  fileName: string,
  defaultColor: Swatch,
): Generator<number, GpxImport> {
  const file = yield* readGpx(bytes);
  const { landmarks, color = defaultColor } = file;
  const drawn = file.lines.filter(({ points }) => leavesFirstPoint(points));
  const hasTrack = drawn.some(({ routePoints }) => routePoints.length === 0);
  const lines = drawn.filter(({ pointsIntoTrack }) => !(hasTrack && pointsIntoTrack));
  if (lines.length === 0 && landmarks.length === 0) {
    const hasPoints = file.lines.some(({ points }) => points.length > 0);
    const lack = hasPoints ? 'too few points to make a route' : 'no points';
    throw new Refusal('invalid_input', `This GPX file has ${lack}`);
  }
  const name =
    file.name ?? shortened(fileName.replace(/(\.gpx)?(\.xml)?$/i, ''), 60) ?? 'Imported route';
  const shares = shareOut(landmarks, lines);
  const routes = lines.map((line, i) => ({
    ...routeOf(line, { name, color }),
    landmarks: shares[i],
  }));
  return { name, routes, landmarks };
}
