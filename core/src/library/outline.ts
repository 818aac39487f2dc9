import { cumulativeM, pointAt } from '../geo/line';
import { toLinePoint, type LinePoint } from '../geo/point';
import type { ItemKind, LibraryItem } from '../schemas/library';
import type { Route } from '../schemas/route';
import type { Trip } from '../schemas/trip';

const THUMBNAIL_POINTS = 48;

export interface RouteOutline extends Omit<
  Route,
  'geometry' | 'waypoints' | 'landmarks' | 'guide'
> {
  thumbnail: LinePoint[];
  hasGuide: boolean;
  hasFailedLeg: boolean;
}

export interface TripOutline extends Omit<Trip, 'points'> {
  thumbnail: LinePoint[];
}

const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

function thumbnailOf(line: LinePoint[]): LinePoint[] {
  const distances = cumulativeM(line);
  const stepM = distances[line.length - 1] / (THUMBNAIL_POINTS - 1);
  const points =
    line.length <= THUMBNAIL_POINTS
      ? line
      : Array.from({ length: THUMBNAIL_POINTS }, (_, i) => pointAt(line, distances, i * stepM));
  return points.map(([lat, lon]) => [toMetre(lat), toMetre(lon)]);
}

export const kindOf = (item: LibraryItem): ItemKind => ('points' in item ? 'trip' : 'route');

/** What a list needs of an item, whatever its size. */
export function outlineOf(item: LibraryItem): RouteOutline | TripOutline {
  if ('points' in item) {
    const { points, ...figures } = item;
    return { ...figures, thumbnail: thumbnailOf(points.map(toLinePoint)) };
  }
  const { geometry, waypoints, landmarks: _landmarks, guide, ...figures } = item;
  return {
    ...figures,
    thumbnail: thumbnailOf(geometry),
    hasGuide: guide !== undefined,
    hasFailedLeg: waypoints.some(({ dashed }) => dashed === 'failed'),
  };
}
