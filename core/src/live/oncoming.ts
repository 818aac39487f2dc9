import type { LineIndex } from '../geo/lineIndex';
import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { MINUTE_MS, SECOND_MS } from '../time';
import {
  courseOn,
  courseOnOwnTrail,
  placeAlong,
  roadOfRoute,
  roadOfTrail,
  type Course,
} from './course';
import { MOVING_KMH, type Sighting, type Trail } from './trail';

export const ONCOMING_RANGE_M = 500;
export const ONCOMING_REPEAT_MS = 60 * SECOND_MS;
const FRESH_MS = 10 * SECOND_MS;
const OPPOSED_DEG = 135;
const CLOSING_KMH = 10;
const LONGEST_GAP_MS = 5 * MINUTE_MS;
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

/** Both are on one road, and either ride it the same way or have already passed each other. */
const willNotMeet = (a: Course | undefined, b: Course | undefined): boolean =>
  !!a && !!b && (a.direction === b.direction || (b.place - a.place) * a.direction < 0);

/** The follower lately rode into the stretch on which the leader had no signal. */
function followsThroughGap(follower: Trail, leader: Trail): boolean {
  return leader.some(({ afterGap, t }, i) => {
    if (!afterGap || i === 0) return false;
    const entry = placeAlong(roadOfTrail(follower), leader.slice(0, i));
    if (entry === undefined) return false;
    const sinceMs = follower[follower.length - 1].t - follower[Math.floor(entry)].t;
    return sinceMs < Math.min(2 * (t - leader[i - 1].t), LONGEST_GAP_MS);
  });
}

function follows(follower: Trail, leader: Trail): boolean {
  const ahead = courseOnOwnTrail(leader);
  if (willNotMeet(ahead, courseOn(roadOfTrail(leader), follower))) return true;
  return (
    ahead.direction === 1 &&
    followsThroughGap(follower, leader) &&
    courseOnOwnTrail(follower).direction === 1
  );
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
  const road = route && roadOfRoute(route);
  if (road && willNotMeet(courseOn(road, mine), courseOn(road, theirs))) return null;
  return follows(mine, theirs) || follows(theirs, mine) ? null : apartM;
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
