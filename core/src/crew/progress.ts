import type { LivePosition } from '../api/positionBatch';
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
import { canRideBetween, placeRider } from './placeRider';

/** Twice the navigator's limit, since a report does not say how good its fix was. */
export const OFF_ROUTE_M = 2 * ON_LINE_M;
const END_STRETCH_M = 2 * START_ZONE_M;
const OUT_AGAIN_M = 2000;
const SHARE_TO_FINISH = 0.75;
/** Whoever turns up farther on than this may as well have come the other way. */
const LONGEST_UNSEEN_SHARE = 0.6;

/** How far round an event's route one rider has come. Plain JSON, so that it can be stored. */
export interface RiderProgress {
  placement: Placement;
  /** When the last sighting was, and how far from the line. */
  last?: { t: number; offsetM: number };
  /** The part of the route ridden forwards, less what was ridden back. */
  forwardShare?: number;
  /** Has reached the finish by riding the route. */
  gotRound?: boolean;
  /** Got round, and has not gone out on the route again. */
  finished: boolean;
}

export type ProgressByRider = Readonly<Record<string, RiderProgress | undefined>>;

export const NOT_STARTED: RiderProgress = { placement: UNPLACED, finished: false };

/** The part of the route that lies between two placements, if a rider can have ridden it. */
function shareBetween({ lengthM }: PassFinder, before: Placement, after: Placement): number {
  const [from, to] = [before.guesses.at(0), after.guesses.at(0)];
  if (!from || !to || !canRideBetween(from, to)) return 0;
  const share = (to.atM - from.atM) / lengthM;
  return share <= LONGEST_UNSEEN_SHARE ? share : 0;
}

export function trackProgress(
  finder: PassFinder,
  before: RiderProgress,
  sighting: Sighting,
): RiderProgress {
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
  const atFinish = toFinishM <= START_ZONE_M && !isMidRoute;
  const reached = atFinish ? placedAt(finder.lengthM, seen) : placement;
  const { forwardShare: shareBefore = 0, gotRound = before.finished } = before;
  const forwardShare = Math.max(0, shareBefore + shareBetween(finder, before.placement, reached));
  if (atFinish) {
    const finished = gotRound || forwardShare >= SHARE_TO_FINISH;
    const progress = { placement, last, forwardShare, gotRound: finished, finished };
    return isLoop(finder)
      ? { ...progress, placement: placedAt(0, seen), forwardShare: 0 }
      : progress;
  }
  // A finisher who turns off near the finish is bound for a bed, and not for another lap.
  const isOutAgain =
    offsetM <= OFF_ROUTE_M
      ? toFinishM > END_STRETCH_M
      : placement.guesses.length > 0 &&
        distanceM(finder.pointAt(atM), finder.pointAt(finder.lengthM)) > OUT_AGAIN_M;
  return { placement, last, forwardShare, gotRound, finished: gotRound && !isOutAgain };
}

/** What is kept of a rider who stopped sharing: roughly how much they rode, and no position. */
export function withoutPosition(progress: RiderProgress): RiderProgress {
  if (!progress.last) return progress;
  const forwardShare = Math.floor((progress.forwardShare ?? 0) * 10) / 10;
  return { ...progress, placement: UNPLACED, last: undefined, forwardShare };
}

/** Brings these riders' progress up to their latest positions, and forgets all others. */
export function trackRiders(
  finder: PassFinder,
  known: ProgressByRider,
  userIds: readonly string[],
  positions: Readonly<Record<string, LivePosition | undefined>>,
): ProgressByRider {
  return Object.fromEntries(
    userIds.map((userId) => {
      const before = known[userId] ?? NOT_STARTED;
      const position = positions[userId];
      return [
        userId,
        position
          ? trackProgress(finder, before, { ...position, t: position.ts })
          : withoutPosition(before),
      ];
    }),
  );
}
