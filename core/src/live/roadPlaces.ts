import { bearingDeg, projectOnSegment, toLatLon, wrapDegrees, type LinePoint } from '../geo/point';
import { edgeLengthM, isLawful } from '../routing/arcs';
import { UNITS_PER_DEGREE } from '../routing/graph';
import { chunksAround } from '../routing/snap';
import { isFootpath, type RoadMap } from './roadMap';
import type { Sighting } from './trail';

const REACH_M = 30;
const MAX_TURN_DEG = 65;
/** The usual errors of a fix against the map. A misfit is the sum of their squared multiples. */
const ERROR_M = 7;
const ERROR_DEG = 20;
const LESSER_CLASS_MISFIT = 1;
const UNLAWFUL_MISFIT = 5;
/** A place that fits this much worse than the best is ruled out. */
const DOUBT_MISFIT = 2.5;
const MAX_PLACES = 3;

/** Where on the map a rider may be. The arc runs the way that they are riding. */
export interface RoadPlace {
  arc: number;
  alongM: number;
  misfit: number;
}

/** Likeliest first. Each segment is tried, as the nearest may be a hairpin's other leg. */
export function roadPlacesOf(roads: RoadMap, sighting: Sighting): RoadPlace[] {
  if (sighting.headingDeg === null) return [];
  const { pointLat, pointLon, pointAtM, chunkEdge, chunkPoint } = roads;
  const pointOf = (i: number): LinePoint => [
    pointLat[i] / UNITS_PER_DEGREE,
    pointLon[i] / UNITS_PER_DEGREE,
  ];
  const byArc = new Map<number, RoadPlace>();
  for (const chunk of chunksAround(roads, sighting, REACH_M)) {
    const edge = chunkEdge[chunk];
    if (isFootpath(roads, 2 * edge)) continue;
    const last =
      chunkEdge[chunk + 1] === edge ? chunkPoint[chunk + 1] : roads.edgeFirstPoint[edge + 1] - 1;
    for (let i = chunkPoint[chunk]; i < last; i++) {
      const [from, to] = [pointOf(i), pointOf(i + 1)];
      const { fraction, offsetM } = projectOnSegment(sighting, from, to);
      if (offsetM > REACH_M) continue;
      const wayDeg = bearingDeg(toLatLon(from), toLatLon(to));
      const offDeg = Math.abs(wrapDegrees(sighting.headingDeg - wayDeg));
      const turnDeg = Math.min(offDeg, 180 - offDeg);
      const arc = 2 * edge + (offDeg > 90 ? 1 : 0);
      const misfit =
        (offsetM / ERROR_M) ** 2 +
        (turnDeg / ERROR_DEG) ** 2 +
        roads.edgeClass[edge] * LESSER_CLASS_MISFIT +
        (isLawful(roads, arc) ? 0 : UNLAWFUL_MISFIT);
      if (turnDeg > MAX_TURN_DEG || misfit >= (byArc.get(arc)?.misfit ?? Infinity)) continue;
      const atM = pointAtM[i] + (pointAtM[i + 1] - pointAtM[i]) * fraction;
      byArc.set(arc, { arc, alongM: arc & 1 ? edgeLengthM(roads, edge) - atM : atM, misfit });
    }
  }
  const places = [...byArc.values()].sort((a, b) => a.misfit - b.misfit);
  // A drive or a track beside the road casts no doubt on a rider who fits the road better.
  const isRival = ({ arc, misfit }: RoadPlace): boolean =>
    misfit <= places[0].misfit + DOUBT_MISFIT &&
    roads.edgeClass[arc >> 1] <= roads.edgeClass[places[0].arc >> 1];
  return places.filter(isRival).slice(0, MAX_PLACES);
}
