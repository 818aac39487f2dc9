import { Refusal } from '../api/errors';
import { cumulativeM } from '../geo/line';
import { METRES_PER_DEGREE, wrapDegrees, type LinePoint } from '../geo/point';
import { hasLength, lineOf, routeOf, type UnsavedRoute } from '../gpx/import';
import { thinTrip } from '../gpx/thin';
import { cleanHeights, heightsOf } from '../route/cleanHeights';
import { measureLine, type LineFigures } from '../route/grade';
import { atHeight } from '../route/ownHeights';
import type { Swatch } from '../route/swatches';
import type { TrackPoint, Trip } from '../schemas/trip';
import { followsLoss } from './loss';

const segmentStarts = (points: readonly TrackPoint[]): number[] =>
  points.flatMap(({ afterGap }, index) =>
    afterGap || index === 0 || followsLoss(points, index) ? index : [],
  );

/** The stretches of a track that neither a pause nor a loss of GPS breaks. */
export const trackSegments = (points: readonly TrackPoint[]): TrackPoint[][] =>
  segmentStarts(points).map((start, i, starts) => points.slice(start, starts[i + 1]));

interface TrackHeights extends Pick<LineFigures, 'ascentM' | 'hasElevation'> {
  /** The track laid straight, with its gaps closed. */
  profile: LinePoint[];
}

/** A track's cleaned heights over the distance ridden. What was gained across a gap is no ascent. */
export function trackHeights(points: readonly TrackPoint[]): TrackHeights {
  const starts = points.flatMap(({ afterGap }, index) => (afterGap || index === 0 ? index : []));
  let riddenM = 0;
  const parts = starts.map((start, part) => {
    const line = lineOf(points.slice(start, starts[part + 1]));
    const distances = cumulativeM(line);
    const heights = cleanHeights(distances, heightsOf(line));
    const startM = riddenM;
    riddenM += distances[line.length - 1];
    return line.map((_, i) =>
      atHeight([0, wrapDegrees((startM + distances[i]) / METRES_PER_DEGREE)], heights[i]),
    );
  });
  const figures = parts.map(measureLine);
  return {
    profile: parts.flat(),
    ascentM: figures.reduce((sum, { ascentM }) => sum + ascentM, 0),
    hasElevation: figures.some(({ hasElevation }) => hasElevation),
  };
}

/** A route along a trip's track, without the repeated points of its stops. */
export function tripAsRoute(trip: Trip, color: Swatch): UnsavedRoute {
  const points = thinTrip(trip).points.filter(
    (point, i, all) => i === 0 || hasLength([all[i - 1], point]),
  );
  if (points.length < 2) throw new Refusal('invalid_input', 'This trip is too short for a route');
  return routeOf(
    { points, segmentStarts: new Set(segmentStarts(points)), routePoints: [], ownWaypoints: [] },
    { name: trip.name, color },
  );
}
