import { covers } from '../geo/coverage';
import { distancesAlong, pointAt } from '../geo/line';
import { toLatLon } from '../geo/point';
import { decodeLine, encodeLine } from '../geo/polyline';
import type { RegionInfo } from '../schemas/region';
import type { Route } from '../schemas/route';

/** A shorter stretch is a lay-by or a receiver's wandering. */
const SHORTEST_M = 200;
const STEP_M = 1000;
const MAX_PLACES = 64;

/** Where a line found no way when it was matched, and which map that was. */
export interface OffMap {
  /** An encoded polyline. */
  places: string;
  mapVersion?: string;
}

export function offMapOf({
  geometry,
  guide,
}: Pick<Route, 'geometry' | 'guide'>): OffMap | undefined {
  const spans = (guide?.surfaces ?? [])
    .map(({ surface, fromM, toM }) => ({ surface, fromM, lengthM: toM - fromM }))
    .filter(({ surface, lengthM }) => surface === 'off-map' && lengthM >= SHORTEST_M)
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, MAX_PLACES);
  if (spans.length === 0) return undefined;
  const distances = distancesAlong(geometry);
  const stepM = Math.max(STEP_M, spans.reduce((sum, span) => sum + span.lengthM, 0) / MAX_PLACES);
  const places = spans.flatMap(({ fromM, lengthM }) => {
    const steps = Math.ceil(lengthM / stepM);
    return Array.from({ length: steps + 1 }, (_, i) =>
      pointAt(geometry, distances, fromM + (lengthM * i) / steps),
    );
  });
  return { places: encodeLine(places), mapVersion: guide?.mapVersion };
}

/** Whether a region is another map than the line was matched to, and reaches where that had none. */
export const mayMatchBetter = (
  offMap: OffMap | undefined,
  { version, coverage }: Pick<RegionInfo, 'version' | 'coverage'>,
): boolean =>
  !!offMap &&
  // After the dash comes the style of its tiles, which changes no way.
  offMap.mapVersion !== version.split('-')[0] &&
  decodeLine(offMap.places).some((place) => covers(coverage, toLatLon(place)));
