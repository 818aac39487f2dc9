import { segmentAt } from '../geo/line';
import { secondsLeft } from '../navigation/timetable';
import { distinctStops } from '../route/corridor';
import { OVERNIGHT_M, type Overnight } from '../schemas/overnight';
import { SWATCHES, type Swatch } from '../schemas/swatch';
import { mapInSteps, type Steps } from '../steps';
import { cutPlace, type Trail } from './trail';

export const SHORTEST_DAY_M = 200;
/** Shares of a day's length: what it may run over to save a day, and stray to reach a bed. */
const OVERRUN = 0.1;
const LEEWAY = 0.2;
const SHIFT = 0.1;
/** What each kind counts against an end, as a share of a day. A village may have no bed. */
const DOUBT: Record<Overnight['kind'], number> = {
  camp: 0,
  lodging: 0,
  city: 0.05,
  town: 0.05,
  village: 0.15,
};

export type DayLength = { distanceM: number } | { durationS: number };

export interface DayEnd {
  atM: number;
  /** Absent where nothing is known nearby. */
  place?: Overnight & { offsetM: number };
}

/** Neighbouring parts differ in colour, so that a map shows where one ends. */
export const partColor = (first: Swatch, index: number): Swatch =>
  SWATCHES[(SWATCHES.indexOf(first) + 3 * index) % SWATCHES.length];

function passesOf({ line }: Trail, place: Overnight): Required<DayEnd>[] {
  const nearestM = line.offsetWithin(place, OVERNIGHT_M);
  if (nearestM === undefined) return [];
  // A winding line comes in range again and again. Only a pass as near as the best is one.
  const near = line.near(place, Math.min(OVERNIGHT_M, 1.5 * nearestM + 100));
  return distinctStops(near, ({ offsetM }) => offsetM).map(({ atM, offsetM }) => ({
    atM,
    place: { ...place, offsetM },
  }));
}

/** Each time that the trail passes one of the places, in riding order. */
export function* overnightsAlong(
  trail: Trail,
  places: readonly Overnight[],
): Steps<Required<DayEnd>[]> {
  const passes = yield* mapInSteps(places, (place) => passesOf(trail, place), 1);
  return passes.flat().sort((a, b) => a.atM - b.atM);
}

/** Metres or seconds from the start to a place, and back. */
function scaleOf(
  { timetable }: Trail,
  length: DayLength,
): { wanted: number; upTo(atM: number): number; placeAt(amount: number): number } {
  if ('distanceM' in length)
    return { wanted: length.distanceM, upTo: (atM) => atM, placeAt: (metres) => metres };
  const { atM, seconds } = timetable;
  return {
    wanted: length.durationS,
    upTo: (toM) => secondsLeft(timetable, 0) - secondsLeft(timetable, toM),
    placeAt(amount) {
      const i = segmentAt(seconds, amount);
      const fraction = (amount - seconds[i]) / (seconds[i + 1] - seconds[i] || 1);
      return atM[i] + (atM[i + 1] - atM[i]) * fraction;
    },
  };
}

export function countDays(trail: Trail, length: DayLength): number {
  const { wanted, upTo } = scaleOf(trail, length);
  const days = upTo(trail.line.lengthM) / wanted;
  const fewer = Math.floor(days);
  return Math.max(1, days <= fewer * (1 + OVERRUN) && days - fewer < 0.5 ? fewer : fewer + 1);
}

/**
 * Where each day but the last ends. The days are about even, so that the last is no stub, and each
 * ends at somewhere to sleep if there is such a place near its end.
 */
export function proposeDayEnds(
  trail: Trail,
  length: DayLength,
  overnights: readonly Required<DayEnd>[],
): DayEnd[] {
  const { upTo, placeAt } = scaleOf(trail, length);
  const total = upTo(trail.line.lengthM);
  const bedsM = overnights.map(({ atM }) => atM);
  const ends: DayEnd[] = [];
  for (let left = countDays(trail, length); left > 1; left--) {
    const startM = ends.at(-1)?.atM ?? 0;
    const day = (total - upTo(startM)) / left;
    const ideal = upTo(startM) + day;
    const dayM = placeAt(ideal) - startM;
    let best = { end: { atM: placeAt(ideal) } as DayEnd, cost: Infinity };
    const [first, last] = [-LEEWAY, LEEWAY].map((by) =>
      segmentAt(bedsM, placeAt(ideal + by * day)),
    );
    for (const end of overnights.slice(first, last + 2)) {
      const stray = Math.abs(upTo(end.atM) - ideal) / day;
      const cost = stray + DOUBT[end.place.kind] + (4 * end.place.offsetM) / dayM;
      if (stray <= LEEWAY && cost < best.cost) best = { end, cost };
    }
    ends.push({ ...best.end, atM: cutPlace(trail, best.end.atM) });
  }
  return ends;
}

const roomFor = (
  trail: Trail,
  ends: readonly DayEnd[],
  day: number,
): { fromM: number; toM: number } => ({
  fromM: (ends[day - 1]?.atM ?? 0) + SHORTEST_DAY_M,
  toM: (ends[day + 1]?.atM ?? trail.line.lengthM) - SHORTEST_DAY_M,
});

/** A day's end at the first of some cuts that lies between its neighbours, if any does. */
export function dayEndAt(
  trail: Trail,
  ends: readonly DayEnd[],
  day: number,
  cutsM: readonly number[],
  overnights: readonly Required<DayEnd>[],
): DayEnd | undefined {
  const { fromM, toM } = roomFor(trail, ends, day);
  const atM = cutsM.find((cutM) => cutM >= fromM && cutM <= toM);
  if (atM === undefined) return undefined;
  const [place] = overnights
    .map((end) => ({ ...end.place, offsetM: Math.hypot(end.place.offsetM, end.atM - atM) }))
    .filter(({ offsetM }) => offsetM <= OVERNIGHT_M)
    .sort((a, b) => a.offsetM - b.offsetM);
  return { atM, place };
}

/** A day's end at the next place to sleep, earlier (-1) or later (1), or else a step that way. */
export function shiftedDayEnd(
  trail: Trail,
  ends: readonly DayEnd[],
  day: number,
  way: -1 | 1,
  overnights: readonly Required<DayEnd>[],
): DayEnd | undefined {
  const { fromM, toM } = roomFor(trail, ends, day);
  const { atM } = ends[day];
  const stepM = (SHIFT * trail.line.lengthM) / (ends.length + 1);
  const aheadM = (end: DayEnd): number => (end.atM - atM) * way;
  const near = overnights.filter((end) => aheadM(end) > 0 && aheadM(end) <= 2 * stepM);
  return [...near.sort((a, b) => aheadM(a) - aheadM(b)), { atM: atM + way * stepM }]
    .map((end) => ({ ...end, atM: cutPlace(trail, end.atM) }))
    .find((end) => aheadM(end) >= stepM / 10 && end.atM >= fromM && end.atM <= toM);
}
