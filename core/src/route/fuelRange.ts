import { unknownM, type RoutePoi, type RoutePois } from './corridor';

const IN_SIGHT_M = 150;

/** A stretch of a route with no known fuel. */
export interface FuelGap {
  fromM: number;
  toM: number;
  /** From pump to pump, with the rides off the route at both ends. */
  rideM: number;
  /** The last station before it; absent at the route's start. */
  from?: RoutePoi;
  /** The station that ends it; absent at the route's end. */
  to?: RoutePoi;
  /** It may hold fuel after all. */
  uncertain: boolean;
}

export const isRoadside = ({ thereM }: Pick<RoutePoi, 'thereM'>): boolean => thereM <= IN_SIGHT_M;

/** How far a rider has come on reaching a station's pumps. */
const reachedM = ({ atM, thereM }: RoutePoi): number => atM + thereM;
/** The place on the route from which a tank filled at a station lasts its whole range. */
const fullM = ({ atM, backM }: RoutePoi): number => atM - backM;

/**
 * The stations to count on, in riding order. Left out is one that no road is known to lead to, and
 * one so far off that another is reached sooner and still leaves more in the tank.
 */
export function fuelStops({ pois }: RoutePois): RoutePoi[] {
  const stations = pois.filter(({ access }) => access === 'road');
  const stops: RoutePoi[] = [];
  for (const station of stations.sort((a, b) => reachedM(a) - reachedM(b))) {
    const last = stops.at(-1);
    if (!last || fullM(station) > fullM(last)) stops.push(station);
  }
  return stops;
}

/** Whether a part of a route has no data, or a station whose roads are not known. */
export const mayHideFuel = (fuel: RoutePois, fromM = 0, toM = Infinity): boolean =>
  unknownM(fuel, fromM, toM) > 0 ||
  fuel.pois.some(({ access, atM }) => access === 'unknown' && atM >= fromM && atM <= toM);

/** The whole route from start to end, cut at every stop. There is always at least one. */
export function fuelGaps(fuel: RoutePois): FuelGap[] {
  const stops = fuelStops(fuel).filter((stop) => reachedM(stop) <= fuel.lengthM);
  return [undefined, ...stops].map((from, i) => {
    const to = stops.at(i);
    const fromM = from?.atM ?? 0;
    const toM = Math.max(fromM, to?.atM ?? fuel.lengthM);
    const rideM = (to ? reachedM(to) : fuel.lengthM) - (from ? fullM(from) : 0);
    return { fromM, toM, rideM, from, to, uncertain: mayHideFuel(fuel, fromM, toM) };
  });
}

export const longestGap = (gaps: readonly FuelGap[]): FuelGap =>
  gaps.reduce((longest, gap) => (gap.rideM > longest.rideM ? gap : longest));

/** A rider who has set no range is never warned. */
export const exceedsRange = ({ rideM }: FuelGap, tankRangeKm: number | null): boolean =>
  tankRangeKm !== null && rideM > tankRangeKm * 1000;
