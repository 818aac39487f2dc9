import { bearingDeg, wrapDegrees } from '../geo/point';
import { presenceOf } from '../live/presence';
import { MOVING_KMH, type Sighting } from '../live/trail';
import type { PassFinder } from '../navigation/passes';
import { locate, type Placement } from '../navigation/placement';
import { SECOND_MS } from '../time';

type Guess = Placement['guesses'][number];

const BRISK_MPS = 25;
const SLACK_M = 200;
const TANGENT_M = 10;
const OPPOSED_DEG = 120;
// On the scale of the tracker's own costs.
const COST = { ridingOnUnseen: 1, againstHeading: 10, hopeless: 9 };

export const canRideBetween = (from: Guess, to: Guess): boolean =>
  Math.abs(to.atM - from.atM) <=
  SLACK_M + (BRISK_MPS * Math.abs(to.seen.t - from.seen.t)) / SECOND_MS;

const rodeOnUnseen = (from: Guess | undefined, to: Guess): boolean =>
  !!from && to.direction > 0 && to.atM > from.atM && presenceOf(from.seen.t, to.seen.t) !== 'live';

function opposesHeading(finder: PassFinder, { atM, direction }: Guess, seen: Sighting): boolean {
  if (seen.headingDeg === null || seen.speedKmh < MOVING_KMH) return false;
  const stepM = direction * TANGENT_M;
  const lineDeg = bearingDeg(finder.pointAt(atM - stepM), finder.pointAt(atM + stepM));
  return Math.abs(wrapDegrees(seen.headingDeg - lineDeg)) > OPPOSED_DEG;
}

/**
 * The navigator's tracker, for a rider who is watched from afar. One report may be all there is, so
 * its heading counts. And one who turns back early is not moved to the homeward pass of an
 * out-and-back, as their own navigator would have it: they are falling behind the sweeper.
 */
export function placeRider(finder: PassFinder, before: Placement, seen: Sighting): Placement {
  const placement = locate(finder, before, seen);
  if (placement.offsetM === undefined) return placement;
  const fresh = placement.guesses.filter((guess) => guess.seen.t === seen.t);
  const reachable = fresh.filter((guess) =>
    before.guesses.some((from) => canRideBetween(from, guess)),
  );
  const guesses = (reachable.length > 0 ? reachable : fresh)
    .map((guess) => ({
      ...guess,
      cost:
        Math.min(
          guess.cost,
          rodeOnUnseen(before.guesses[0], guess) ? COST.ridingOnUnseen : Infinity,
        ) + (opposesHeading(finder, guess, seen) ? COST.againstHeading : 0),
    }))
    .sort((a, b) => a.cost - b.cost);
  return {
    ...placement,
    guesses: guesses
      .map((guess) => ({ ...guess, cost: guess.cost - guesses[0].cost }))
      .filter(({ cost }) => cost < COST.hopeless),
  };
}
