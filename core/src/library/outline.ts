import { evenlySpaced } from '../geo/line';
import { toLinePoint, type LinePoint } from '../geo/point';
import { encodeLine } from '../geo/polyline';
import { heightsDue } from '../route/ownHeights';
import type { ItemKind, LibraryItem } from '../schemas/library';
import type { Route } from '../schemas/route';
import type { Trip } from '../schemas/trip';

const THUMBNAIL_POINTS = 48;

export interface RouteOutline extends Omit<
  Route,
  'geometry' | 'ownHeights' | 'waypoints' | 'landmarks' | 'guide'
> {
  thumbnail: string;
  hasGuide: boolean;
  hasFailedLeg: boolean;
  /** Absent from an outline that was stored before heights were corrected. */
  heightsDue?: ReturnType<typeof heightsDue>;
}

export interface TripOutline extends Omit<Trip, 'points'> {
  thumbnail: string;
}

/** A few points of a line, as a polyline that only the rows in view need to decode. */
export function thumbnailOf(line: readonly LinePoint[]): string {
  return encodeLine(line.length > THUMBNAIL_POINTS ? evenlySpaced(line, THUMBNAIL_POINTS) : line);
}

export const kindOf = (item: LibraryItem): ItemKind => ('points' in item ? 'trip' : 'route');

/** What a list needs of an item, whatever its size. */
export function outlineOf(item: LibraryItem): RouteOutline | TripOutline {
  if ('points' in item) {
    const { points, ...figures } = item;
    return { ...figures, thumbnail: thumbnailOf(points.map(toLinePoint)) };
  }
  const { geometry, waypoints, landmarks: _landmarks, ownHeights: _own, guide, ...figures } = item;
  return {
    ...figures,
    thumbnail: thumbnailOf(geometry),
    hasGuide: guide !== undefined && !guide.partial,
    hasFailedLeg: waypoints.some(({ dashed }) => dashed === 'failed'),
    heightsDue: heightsDue(item),
  };
}
