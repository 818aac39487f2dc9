import type { TurnOff } from '../api/routing';
import { pointAt } from '../geo/line';
import { indexOfLine, type LineIndex } from '../geo/lineIndex';
import { toLatLon, type LatLon, type LinePoint } from '../geo/point';
import { simplifyLineInSteps } from '../geo/simplify';
import { memoizeSteps } from '../memoize';
import { POI_CORRIDOR_M, type Poi } from '../schemas/place';
import type { Landmark } from '../schemas/route';
import { mapInSteps, type Steps } from '../steps';

const THINNING_M = 80;
/** A corridor this wide round the thinned pieces holds the whole corridor of the exact line. */
export const PIECE_RADIUS_M = POI_CORRIDOR_M + THINNING_M + 20;
// Even at their longest, this many encoded points fit the 8 kB that proxies allow an address.
const PIECE_POINTS = 200;
const PROBE_STEP_M = 250;
const MAX_PROBES = 4000;
const SAME_JUNCTION_M = 300;

/** Two ways to a place are one chance to stop, unless riding on is longer than going there and back. */
export const isSameStop = (apartM: number, longerRideM: number): boolean =>
  Math.abs(apartM) <= 2 * longerRideM + SAME_JUNCTION_M;

/** A POI where a route passes it. */
export interface RoutePoi extends Poi, TurnOff {
  /** In a straight line. */
  offsetM: number;
  /** Unless a road leads there, `atM` is where the route comes nearest, and the rides are 0. */
  access: 'road' | 'none' | 'unknown';
  /** Set where a rider or a file marked the place, and the map lacks it. */
  landmark?: Landmark;
}

export interface RoutePois {
  lengthM: number;
  /** In riding order. A place that the route comes back to is listed each time. */
  pois: RoutePoi[];
  /** Where there is no data, so that the lack of a POI means nothing. */
  unknown: { fromM: number; toM: number }[];
}

/** A line of any length, thinned and cut into pieces that are small enough to ask about. */
export const corridorPieces = memoizeSteps(function* (
  line: readonly LinePoint[],
): Steps<LinePoint[][]> {
  const thinned = yield* simplifyLineInSteps(line, THINNING_M);
  const pieces: LinePoint[][] = [];
  for (let first = 0; first < thinned.length - 1; first += PIECE_POINTS - 1) {
    pieces.push(thinned.slice(first, first + PIECE_POINTS));
  }
  return pieces;
});

/** Of the points from which a line could be left for one place, the best of each pass. */
export function distinctStops<Stop extends { atM: number }>(
  stops: Stop[],
  awayM: (stop: Stop) => number,
): Stop[] {
  const kept: Stop[] = [];
  for (const stop of stops.sort((a, b) => awayM(a) - awayM(b))) {
    if (!kept.some(({ atM }) => isSameStop(stop.atM - atM, awayM(stop)))) kept.push(stop);
  }
  return kept;
}

export const unmeasured = (
  poi: Poi,
  { atM, offsetM }: Pick<RoutePoi, 'atM' | 'offsetM'>,
): RoutePoi => ({ ...poi, atM, offsetM, thereM: 0, backM: 0, access: 'unknown' });

const passesOf = (index: LineIndex, poi: Poi): RoutePoi[] =>
  distinctStops(index.near(poi, POI_CORRIDOR_M), ({ offsetM }) => offsetM).map((at) =>
    unmeasured(poi, at),
  );

function unknownStretches(
  { line, distances, lengthM }: LineIndex,
  hasData: (point: LatLon) => boolean,
): RoutePois['unknown'] {
  const stretches: RoutePois['unknown'] = [];
  const probes = Math.min(MAX_PROBES, Math.floor(lengthM / PROBE_STEP_M) + 1);
  for (let probe = 0; probe < probes; probe++) {
    const fromM = (probe / probes) * lengthM;
    const toM = ((probe + 1) / probes) * lengthM;
    if (hasData(toLatLon(pointAt(line, distances, (fromM + toM) / 2)))) continue;
    const last = stretches.at(-1);
    if (last?.toM === fromM) last.toM = toM;
    else stretches.push({ fromM, toM });
  }
  return stretches;
}

/** Places the candidates in a line's corridor where it comes nearest, ready for `measureDetours`. */
export function* placeAlong(
  line: readonly LinePoint[],
  candidates: readonly Poi[],
  hasData: (point: LatLon) => boolean,
): Steps<RoutePois> {
  const index = yield* indexOfLine.inSteps(line);
  const passes = yield* mapInSteps(candidates, (poi) => passesOf(index, poi), 10);
  yield;
  return {
    lengthM: index.lengthM,
    pois: passes.flat().sort((a, b) => a.atM - b.atM),
    unknown: unknownStretches(index, hasData),
  };
}

/** How much of a route, or of a part of it, has no data. */
export const unknownM = ({ unknown }: RoutePois, fromM = 0, toM = Infinity): number =>
  unknown.reduce(
    (sum, part) => sum + Math.max(0, Math.min(toM, part.toM) - Math.max(fromM, part.fromM)),
    0,
  );
