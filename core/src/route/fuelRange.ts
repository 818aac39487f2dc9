import { unknownM, type RoutePoi, type RoutePois } from './corridor';

/** A stretch of a route with no known fuel. */
export interface FuelGap {
  fromM: number;
  toM: number;
  /** The last station before it; absent at the route's start. */
  from?: RoutePoi;
  /** The station that ends it; absent at the route's end. */
  to?: RoutePoi;
  /** Some of it has no data, so it may hold fuel after all. */
  uncertain: boolean;
}

/** The whole route from start to end, cut at every station. There is always at least one. */
export function fuelGaps(fuel: RoutePois): FuelGap[] {
  return [undefined, ...fuel.pois].map((from, i) => {
    const to = fuel.pois.at(i);
    const fromM = from?.atM ?? 0;
    const toM = to?.atM ?? fuel.lengthM;
    return { fromM, toM, from, to, uncertain: unknownM(fuel, fromM, toM) > 0 };
  });
}

export const longestGap = (gaps: readonly FuelGap[]): FuelGap =>
  gaps.reduce((longest, gap) =>
    gap.toM - gap.fromM > longest.toM - longest.fromM ? gap : longest,
  );

/** A rider who has set no range is never warned. */
export const exceedsRange = ({ fromM, toM }: FuelGap, tankRangeKm: number | null): boolean =>
  tankRangeKm !== null && toM - fromM > tankRangeKm * 1000;
