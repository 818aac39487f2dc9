import { evenlySpaced } from '../geo/line';
import { toLinePoint, type LinePoint } from '../geo/point';
import { encodeLine } from '../geo/polyline';
import { offMapOf, type OffMap } from '../route/offMap';
import { heightsDue } from '../route/ownHeights';
import type { Collection } from '../schemas/collection';
import type { Route } from '../schemas/route';
import type { Trip } from '../schemas/trip';

const THUMBNAIL_POINTS = 48;
/** Enough to space those evenly. Measuring all of a long line would hold up its save. */
const MEASURED_POINTS = 1000;

export interface RouteSummary extends Omit<
  Route,
  'geometry' | 'ownHeights' | 'waypoints' | 'landmarks' | 'guide'
> {
  thumbnail: string;
  hasGuide: boolean;
  hasFailedLeg: boolean;
  /** Absent from a summary that was stored before heights were corrected. */
  heightsDue?: ReturnType<typeof heightsDue>;
  offMap?: OffMap;
  /** Absent from a summary that was stored before waypoints could be searched. */
  hasLandmarks?: boolean;
}

export interface TripSummary extends Omit<Trip, 'points'> {
  thumbnail: string;
}

export type CollectionSummary = Omit<Collection, 'landmarks' | 'moves'>;

/** A few points of a line, as a polyline that only the rows in view need to decode. */
export function thumbnailOf(line: readonly LinePoint[]): string {
  if (line.length <= THUMBNAIL_POINTS) return encodeLine(line);
  const count = Math.min(line.length, MEASURED_POINTS);
  const some = Array.from(
    { length: count },
    (_, i) => line[Math.round((i * (line.length - 1)) / (count - 1))],
  );
  return encodeLine(evenlySpaced(some, THUMBNAIL_POINTS));
}

export function routeSummary(route: Route): RouteSummary {
  const { geometry, waypoints, landmarks, ownHeights: _own, guide, ...figures } = route;
  return {
    ...figures,
    thumbnail: thumbnailOf(geometry),
    hasGuide: guide !== undefined && !guide.partial,
    hasFailedLeg: waypoints.some(({ dashed }) => dashed === 'failed'),
    heightsDue: heightsDue(route),
    offMap: offMapOf(route),
    hasLandmarks: landmarks.length > 0,
  };
}

export const tripSummary = ({ points, ...figures }: Trip): TripSummary => ({
  ...figures,
  thumbnail: thumbnailOf(points.map(toLinePoint)),
});
