import type { LineIndex } from '../geo/lineIndex';
import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { MINUTE_MS, SECOND_MS } from '../time';
import { willMeetOnHairpins } from './hairpins';
import {
  motionOn,
  motionOnOwnTrail,
  placeOnRoad,
  roadOfRoute,
  roadOfTrail,
  type RiderMotion,
} from './riderMotion';
import { mayBeOnOneWay, roadsBetween } from './roadBetween';
import type { RoadMap } from './roadMap';
import { MOVING_KMH, type Sighting, type Sightings } from './trail';

export const ONCOMING_RANGE_M = 500;
export const ONCOMING_REPEAT_MS = 60 * SECOND_MS;
export const FRESH_MS = 10 * SECOND_MS;
const OPPOSED_DEG = 135;
const CLOSING_KMH = 10;
/** Riders this close may be on the two legs of one bend. */
const BEND_M = 120;
/** By road: how near riders who do not face each other are warned, and those who do. */
const ROUND_BEND_M = 300;
const FACING_BY_ROAD_M = 700;
/** Faster riders are warned from further round the bend, so as to get this much notice. */
const NOTICE_S = 12;
/** Riders who point this nearly at each other are on one road, or on its two carriageways. */
const DEAD_AHEAD_DEG = 1;
const DIVIDED_ROAD_DEG = 25;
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
const willMeet = (a: RiderMotion | undefined, b: RiderMotion | undefined): boolean | undefined =>
  a && b && a.direction !== b.direction && (b.place - a.place) * a.direction >= 0;

/** The follower lately rode into the stretch on which the leader had no signal. */
function followsThroughGap(follower: Sightings, leader: Sightings): boolean {
  return leader.some(({ afterGap, t }, i) => {
    if (!afterGap || i === 0) return false;
    const entry = placeOnRoad(roadOfTrail(follower), leader.slice(0, i));
    if (entry === undefined) return false;
    const sinceMs = follower[follower.length - 1].t - follower[Math.floor(entry)].t;
    return sinceMs < Math.min(2 * (t - leader[i - 1].t), LONGEST_GAP_MS);
  });
}

function willMeetOnTrail(leader: Sightings, follower: Sightings): boolean | undefined {
  const ahead = motionOnOwnTrail(leader);
  const verdict = willMeet(ahead, motionOn(roadOfTrail(leader), follower));
  if (verdict === false || ahead.direction === -1) return verdict;
  const isBehind =
    followsThroughGap(follower, leader) && motionOnOwnTrail(follower).direction === 1;
  return isBehind ? false : verdict;
}

const asideDeg = (from: Sighting, to: Sighting): number =>
  Math.abs(wrapDegrees((from.headingDeg ?? NaN) - bearingDeg(from, to)));

export const pointAtEachOther = (a: Sighting, b: Sighting, withinDeg = DEAD_AHEAD_DEG): boolean =>
  Math.max(asideDeg(a, b), asideDeg(b, a)) <= withinDeg;

const roundBendM = (a: Sighting, b: Sighting): number =>
  Math.max(ROUND_BEND_M, ((a.speedKmh + b.speedKmh) / 3.6) * NOTICE_S);

/** While a rider could be on either leg of a hairpin it says no, and the next position decides. */
function willMeetOnMap(roads: RoadMap, a: Sighting, b: Sighting): boolean | undefined {
  const isDivided = mayBeOnOneWay(roads, a) && mayBeOnOneWay(roads, b);
  if (isDivided && pointAtEachOther(a, b, DIVIDED_ROAD_DEG)) return undefined;
  const between = roadsBetween(roads, a, b);
  if (between.length === 0) return undefined;
  // Two legs of one road may point straight at each other too.
  if (between.every(({ isClosing, turnsOff }) => !isClosing && !turnsOff)) return false;
  if (pointAtEachOther(a, b)) return undefined;
  const facing = headOn(a, b);
  return between.every(
    ({ isClosing, lengthM, turnsOff }) =>
      isClosing &&
      lengthM <= FACING_BY_ROAD_M &&
      (facing || (!turnsOff && lengthM <= roundBendM(a, b))),
  );
}

/**
 * How far away the other rider is, if they are oncoming. Hairpins fool the compass both ways: a
 * mate one leg up faces the rider and closes in, while two who will meet in the bend ride towards
 * it side by side. So for two who are not on the route the map decides. Otherwise the route and both
 * trails are asked, then the riders' latest bends, and headings decide where none of them knows.
 */
export function oncomingDistanceM(
  mine: Sightings,
  theirs: Sightings,
  now: number,
  { route, roads }: { route?: LineIndex; roads?: RoadMap } = {},
): number | null {
  const me = mine.at(-1);
  const them = theirs.at(-1);
  if (!me || !them || now - Math.min(me.t, them.t) >= FRESH_MS) return null;
  const apartM = distanceM(me, them);
  if (apartM > ONCOMING_RANGE_M || Math.min(me.speedKmh, them.speedKmh) < MOVING_KMH) return null;
  if (me.speedKmh + them.speedKmh <= CLOSING_KMH) return null;
  const facing = headOn(me, them);
  if (!facing && apartM > roundBendM(me, them)) return null;
  const mapped = roads && willMeetOnMap(roads, me, them);
  if (!facing && !mapped && apartM > BEND_M) return null;
  const road = route && roadOfRoute(route);
  let meeting = road && willMeet(motionOn(road, mine), motionOn(road, theirs));
  if (meeting === undefined && mapped !== undefined) return mapped ? apartM : null;
  if (meeting !== false) meeting = willMeetOnTrail(theirs, mine) ?? meeting;
  if (meeting !== false) meeting = willMeetOnTrail(mine, theirs) ?? meeting;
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
