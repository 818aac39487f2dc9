import type { LineIndex } from '../geo/lineIndex';
import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { SECOND_MS } from '../time';
import { courseOn, roadOfRoute, roadOfTrail, type Road } from './course';
import type { Sighting, Trail } from './trail';

export const ONCOMING_RANGE_M = 500;
export const ONCOMING_REPEAT_MS = 60 * SECOND_MS;
const FRESH_MS = 10 * SECOND_MS;
const OPPOSED_DEG = 135;
const CLOSING_KMH = 10;
/** Below this a GPS heading is noise. */
const MOVING_KMH = 3;
/** Riders who come into range this soon after one another are one pack. */
const PACK_GAP_MS = 20 * SECOND_MS;

function headOn(a: Sighting, b: Sighting): boolean {
  if (a.headingDeg === null || b.headingDeg === null) return false;
  if (Math.min(a.speedKmh, b.speedKmh) < MOVING_KMH) return false;
  if (Math.abs(wrapDegrees(a.headingDeg - b.headingDeg)) < OPPOSED_DEG) return false;
  const bearing = bearingDeg(a, b);
  const closingKmh =
    a.speedKmh * Math.cos((a.headingDeg - bearing) * RADIANS) -
    b.speedKmh * Math.cos((b.headingDeg - bearing) * RADIANS);
  return closingKmh > CLOSING_KMH;
}

/** Both are on this road, and either ride it the same way or have already passed each other. */
function willNotMeet(road: Road, mine: Trail, theirs: Trail): boolean {
  const me = courseOn(road, mine);
  const them = me && courseOn(road, theirs);
  if (!me || !them) return false;
  return me.direction === them.direction || (them.place - me.place) * me.direction < 0;
}

/**
 * How far away the other rider is, if they are oncoming. On hairpins a mate one leg up also faces
 * the rider and closes in, so the route and both trails are asked whether the two can meet.
 */
export function oncomingDistanceM(
  mine: Trail,
  theirs: Trail,
  now: number,
  route?: LineIndex,
): number | null {
  const me = mine.at(-1);
  const them = theirs.at(-1);
  if (!me || !them || now - Math.min(me.t, them.t) >= FRESH_MS) return null;
  const apartM = distanceM(me, them);
  if (apartM > ONCOMING_RANGE_M || !headOn(me, them)) return null;
  const roads = [...(route ? [roadOfRoute(route)] : []), roadOfTrail(mine), roadOfTrail(theirs)];
  return roads.some((road) => willNotMeet(road, mine, theirs)) ? null : apartM;
}

/** When each rider was last counted as oncoming. */
export type OncomingLog = Readonly<Record<string, number>>;

/** Logs the riders who are oncoming now. Each warns once a minute, and a pack warns as one. */
export function logOncoming(
  log: OncomingLog,
  riderIds: readonly string[],
  now: number,
): { log: OncomingLog; warn: boolean } {
  const recent = Object.entries(log).filter(([, at]) => Math.abs(now - at) < ONCOMING_REPEAT_MS);
  const newcomers = riderIds.filter((id) => !recent.some(([known]) => known === id));
  return {
    log: Object.fromEntries([...recent, ...newcomers.map((id) => [id, now] as const)]),
    warn: newcomers.length > 0 && recent.every(([, at]) => Math.abs(now - at) > PACK_GAP_MS),
  };
}
