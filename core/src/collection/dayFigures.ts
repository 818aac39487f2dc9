import type { RoutePois } from '../route/corridor';
import { fuelGaps, mayHideFuel, type FuelGap } from '../route/fuelRange';
import {
  DIRT_SURFACES,
  EMPTY_GUIDE,
  joinGuides,
  shiftGuide,
  sliceGuide,
  surfaceReport,
  type ReportedSurface,
} from '../route/guide';
import type { Guide } from '../schemas/guide';
import type { Route } from '../schemas/route';

const UNMAPPED: ReportedSurface[] = ['unknown', 'off-map'];

export interface DayFigures {
  distanceM: number;
  durationS: number;
  /** From 0 to 1. Absent if the map knows less than half of the day. */
  dirtShare?: number;
  /** Absent until the fuel along the line is known. */
  withoutFuel?: {
    longestM: number;
    /** From pump to pump, where that is longer because it runs through a night. */
    overnightM?: number;
    uncertain: boolean;
  };
}

/** The fuel along several lines, as if they were one. */
export function joinFuel(parts: readonly RoutePois[]): RoutePois {
  const joined: RoutePois = { lengthM: 0, pois: [], unknown: [] };
  for (const { lengthM, pois, unknown } of parts) {
    const startM = joined.lengthM;
    for (const poi of pois) joined.pois.push({ ...poi, atM: startM + poi.atM });
    for (const { fromM, toM } of unknown)
      joined.unknown.push({ fromM: startM + fromM, toM: startM + toM });
    joined.lengthM += lengthM;
  }
  return joined;
}

function riddenWithin(gap: FuelGap, fromM: number, toM: number): number {
  const beforeM = gap.fromM < fromM ? fromM - gap.fromM + (gap.from?.backM ?? 0) : 0;
  const afterM = gap.toM > toM ? gap.toM - toM + (gap.to?.thereM ?? 0) : 0;
  return gap.rideM - beforeM - afterM;
}

/** The figures of the days that end at `endsM` along one line. */
export function dayFigures(guide: Guide, endsM: readonly number[], fuel?: RoutePois): DayFigures[] {
  const gaps = fuel && fuelGaps(fuel);
  return endsM.map((toM, day) => {
    const fromM = endsM[day - 1] ?? 0;
    const distanceM = toM - fromM;
    const { shares, durationS } = surfaceReport(sliceGuide(guide, fromM, toM), distanceM);
    const shareOf = (surfaces: ReportedSurface[]): number =>
      shares.reduce((sum, one) => sum + (surfaces.includes(one.surface) ? one.lengthM : 0), 0) /
      distanceM;
    const dirtShare = shareOf(UNMAPPED) > 0.5 ? undefined : shareOf(DIRT_SURFACES);
    if (!gaps) return { distanceM, durationS, dirtShare };

    const ridden = gaps.filter((gap) => gap.toM > fromM + 1 && gap.fromM < toM - 1);
    const longestM = Math.max(0, ...ridden.map((gap) => riddenWithin(gap, fromM, toM)));
    const wholeM = Math.max(0, ...ridden.map(({ rideM }) => rideM));
    const withoutFuel = {
      longestM,
      overnightM: wholeM > 1.05 * longestM ? wholeM : undefined,
      uncertain: mayHideFuel(fuel, fromM, toM),
    };
    return { distanceM, durationS, dirtShare, withoutFuel };
  });
}

/** The same for days that are routes of their own. */
export function figuresOfDays(
  days: readonly Pick<Route, 'guide' | 'distanceM'>[],
  fuel?: RoutePois,
): DayFigures[] {
  let endM = 0;
  const endsM = days.map(({ distanceM }) => (endM += distanceM));
  const guides = days.map(({ guide = EMPTY_GUIDE }, day) => shiftGuide(guide, endsM[day - 1] ?? 0));
  return dayFigures(joinGuides(guides), endsM, fuel);
}
