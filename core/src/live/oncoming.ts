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
import { willMeetOnHairpins } from './hairpins';
import { MOVING_KMH, type Sighting, type Trail } from './trail';

export const ONCOMING_RANGE_M = 500;
export const ONCOMING_REPEAT_MS = 60 * SECOND_MS;
const FRESH_MS = 10 * SECOND_MS;
const OPPOSED_DEG = 135;
const CLOSING_KMH = 10;
/** Riders this close may be on the two legs of one bend. */
const BEND_M = 120;
const LONGEST_GAP_MS = 5 * MINUTE_MS;
/** Riders who come into range this soon after one another are one pack. */
const PACK_GAP_MS = 20 * SECOND_MS;

function headOn(a: Sighting, b: Sighting): boolean {
  if (a.headingDeg === null || b.headingDeg === null) return false;
  if (Math.abs(wrapDegrees(a.headingDeg - b.headingDeg)) < OPPOSED_DEG) return false;
  const bearing = bearingDeg(a, b);
  const closingKmh =
    a.speedKmh * Math.cos((a.headingDeg - bearing) * RADIANS) -
    b.speedKmh * Math.cos((b.headingDeg - bearing) * RADIANS);
  return closingKmh > CLOSING_KMH;
}

/** Unknown unless both are on the road. They meet if they ride it towards each other. */
const willMeet = (a: Course | undefined, b: Course | undefined): boolean | undefined =>
  a && b && a.direction !== b.direction && (b.place - a.place) * a.direction >= 0;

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

function willMeetOnTrail(leader: Trail, follower: Trail): boolean | undefined {
  const ahead = courseOnOwnTrail(leader);
  const verdict = willMeet(ahead, courseOn(roadOfTrail(leader), follower));
  if (verdict === false || ahead.direction === -1) return verdict;
  const isBehind =
    followsThroughGap(follower, leader) && courseOnOwnTrail(follower).direction === 1;
  return isBehind ? false : verdict;
}

/**
 * How far away the other rider is, if they are oncoming. Hairpins fool the compass both ways: a
 * mate one leg up faces the rider and closes in, while two who will meet in the bend ride towards
 * it side by side. So the route and both trails are asked, then the riders' latest bends, and
 * headings decide where none of them knows.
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
  if (apartM > ONCOMING_RANGE_M || Math.min(me.speedKmh, them.speedKmh) < MOVING_KMH) return null;
  const facing = headOn(me, them);
  if (!facing && (apartM > BEND_M || me.speedKmh + them.speedKmh <= CLOSING_KMH)) return null;
  const road = route && roadOfRoute(route);
  const witnesses = [
    () => road && willMeet(courseOn(road, mine), courseOn(road, theirs)),
    () => willMeetOnTrail(theirs, mine),
    () => willMeetOnTrail(mine, theirs),
  ];
  let meeting: boolean | undefined;
  for (const ask of witnesses) {
    meeting = ask() ?? meeting;
    if (meeting === false) return null;
  }
  return (meeting ?? willMeetOnHairpins(mine, theirs) ?? facing) ? apartM : null;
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
