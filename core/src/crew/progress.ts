import { distanceM } from '../geo/point';
import type { Sighting } from '../live/trail';
import type { PassFinder } from '../navigation/passes';
import {
  isLoop,
  ON_LINE_M,
  placedAt,
  placeOf,
  START_ZONE_M,
  UNPLACED,
  type Placement,
} from '../navigation/placement';
import { SECOND_MS } from '../time';
import { placeRider } from './placeRider';

/** Twice the navigator's limit, since a report does not say how good its fix was. */
export const OFF_ROUTE_M = 2 * ON_LINE_M;
const END_STRETCH_M = 2 * START_ZONE_M;
const WELL_OUT_M = 5000;
const OUT_AGAIN_M = 2000;

/** How far round an event's route one rider has come. Plain JSON, so that it can be stored. */
export interface Progress {
  placement: Placement;
  /** When the last sighting was, and how far from the line. */
  last?: { t: number; offsetM: number };
  /** Has been seen far from both ends, which tells a loop's finish from its start. */
  beenOut: boolean;
  finished: boolean;
}

export const NOT_STARTED: Progress = { placement: UNPLACED, beenOut: false, finished: false };

export function trackProgress(finder: PassFinder, before: Progress, sighting: Sighting): Progress {
  // Each reconnection brings the last report again, timed a little differently.
  if (before.last && Math.abs(sighting.t - before.last.t) < SECOND_MS / 2) return before;

  const { atM: nearestM, offsetM } = finder.nearest(sighting);
  const isBeside = offsetM > ON_LINE_M && offsetM <= OFF_ROUTE_M;
  const seen = isBeside ? { ...sighting, ...finder.pointAt(nearestM) } : sighting;
  const placement = placeRider(finder, before.placement, seen);
  const last = { t: seen.t, offsetM };

  const atM = placeOf(placement) ?? 0;
  const fromEndsM = Math.min(atM, finder.lengthM - atM);
  const toFinishM = distanceM(seen, finder.pointAt(finder.lengthM));
  const isMidRoute =
    fromEndsM > END_STRETCH_M && distanceM(seen, finder.pointAt(atM)) <= END_STRETCH_M;
  if (toFinishM <= START_ZONE_M && !isMidRoute) {
    const loops = isLoop(finder);
    const finished = !loops || before.beenOut || before.finished;
    return { placement: loops ? placedAt(0, seen) : placement, last, beenOut: false, finished };
  }
  const followsLine = offsetM <= OFF_ROUTE_M && placement.guesses[0]?.direction > 0;
  return {
    placement,
    last,
    beenOut: before.beenOut || fromEndsM >= Math.min(WELL_OUT_M, finder.lengthM / 4),
    finished: before.finished && !(followsLine && toFinishM > OUT_AGAIN_M),
  };
}

/** What is kept of a rider who stopped sharing: whether they got round, and no position. */
export const withoutPosition = (progress: Progress): Progress =>
  progress.last ? { ...progress, placement: UNPLACED, last: undefined } : progress;
