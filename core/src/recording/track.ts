import { cumulativeM } from '../geo/line';
import { lineOf, METRES_PER_DEGREE, wrapDegrees, type LinePoint } from '../geo/point';
import { cleanHeights, heightsOf } from '../route/cleanHeights';
import { ascentOf, hasHeights, type LineFigures } from '../route/grade';
import { atHeight } from '../route/ownHeights';
import type { TrackPoint } from '../schemas/trip';
import { followsLoss } from './loss';

export const segmentStarts = (points: readonly TrackPoint[]): number[] =>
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
  return {
    profile: parts.flat(),
    ascentM: parts.reduce((sum, part) => sum + ascentOf(part), 0),
    hasElevation: parts.some(hasHeights),
  };
}
