import { distanceM, type LatLon } from '../geo/point';
import type { Pass, PassFinder } from './passes';
import { RIVAL_REACH_M } from './placement';

// A line may be this much longer than the crow's flight, and still be the same stretch of it.
const WINDING = 2;
const WINDING_SLACK_M = 500;
/** Passes this close together are on one road. */
export const SAME_ROAD_M = 20;
export const SAME_PLACE_M = 150;
const RIDDEN_SLACK_M = 300;
/** A rider who is this much nearer to another part of the line has gone there on purpose. */
const USUAL_LOYALTY_M = 3000;

/** The places that a rider may be returning to: where they left the line, then any earlier one. */
export type LeftAt = readonly number[];

const gapM = (leftAt: LeftAt, { atM }: Pass): number =>
  Math.min(...leftAt.map((leftM) => Math.abs(atM - leftM)));

/** How much line lies between the rider's place and a pass, beyond what the ground explains. */
function leapM(finder: PassFinder, leftAt: LeftAt, { atM }: Pass): number {
  const point = finder.pointAt(atM);
  const leapsM = leftAt.map(
    (leftM) => Math.abs(atM - leftM) - WINDING * distanceM(finder.pointAt(leftM), point),
  );
  return Math.max(0, Math.min(...leapsM) - WINDING_SLACK_M);
}

/** Whether a rider who was at `atM` is on this pass just by having ridden on, or back. */
export const isSameStretch = (finder: PassFinder, atM: number, pass: Pass): boolean =>
  Math.abs(pass.atM - atM) <= WINDING_SLACK_M || leapM(finder, [atM], pass) === 0;

/** The times that the line takes the road at `atM` in the other direction, in riding order. */
export function oppositePasses(finder: PassFinder, atM: number): Pass[] {
  const isMirrored = (pass: Pass, byM: number): boolean =>
    distanceM(finder.pointAt(atM + byM), finder.pointAt(pass.atM - byM)) <= SAME_ROAD_M;
  return finder
    .near(finder.pointAt(atM), SAME_ROAD_M)
    .filter((pass) => isMirrored(pass, SAME_PLACE_M) && isMirrored(pass, -SAME_PLACE_M));
}

/** Whether the line takes the same road at a time nearer to the rider's own. */
const hasNearerTwin = (finder: PassFinder, leftAt: LeftAt, pass: Pass, all: Pass[]): boolean =>
  all.some(
    (other) =>
      Math.abs(other.offsetM - pass.offsetM) <= SAME_ROAD_M &&
      gapM(leftAt, other) + SAME_PLACE_M < gapM(leftAt, pass) &&
      distanceM(finder.pointAt(other.atM), finder.pointAt(pass.atM)) <= SAME_ROAD_M,
  );

/**
 * Where a rider who left the line should take it up: the nearest place on their own pass, unless
 * another is nearer by more than `loyaltyM`. What they have not ridden is preferred.
 */
export function ownPass(
  finder: PassFinder,
  leftAt: LeftAt,
  from: LatLon,
  loyaltyM = USUAL_LOYALTY_M,
): Pass {
  const [lastM] = leftAt;
  const costM = (pass: Pass): number =>
    pass.offsetM +
    Math.min(loyaltyM, leapM(finder, leftAt, pass)) +
    (pass.atM < lastM - RIDDEN_SLACK_M ? Math.min(pass.offsetM / 2, RIDDEN_SLACK_M) : 0);
  const left = { atM: lastM, offsetM: distanceM(from, finder.pointAt(lastM)) };
  const passes = finder.near(
    from,
    Math.min(left.offsetM, costM(finder.nearest(from))) + SAME_ROAD_M,
  );
  const best = [...passes, left]
    .map((pass) => ({ pass, costM: costM(pass) }))
    .sort((a, b) => a.costM - b.costM)
    .find(({ pass }) => !hasNearerTwin(finder, leftAt, pass, passes));
  return best?.pass ?? left;
}

/** Of the passes beside a rider, those that they can be put on without changing their pass. */
export function ownPasses(finder: PassFinder, leftAt: LeftAt, at: LatLon): Pass[] {
  const passes = finder.near(at, RIVAL_REACH_M);
  if (passes.length === 0) return passes;
  const mostM = leapM(finder, leftAt, ownPass(finder, leftAt, at)) + RIVAL_REACH_M;
  return passes.filter(
    (pass) => leapM(finder, leftAt, pass) <= mostM && !hasNearerTwin(finder, leftAt, pass, passes),
  );
}
