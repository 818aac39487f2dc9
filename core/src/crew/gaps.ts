import type { LatLon } from '../geo/point';
import type { PlacedRider } from '../live/roster';
import type { Sighting } from '../live/trail';
import { placeOf } from '../navigation/placement';
import { SECOND_MS } from '../time';
import { OFF_ROUTE_M, type ProgressByRider, type RiderProgress } from './progress';
import { SAME_TRACK_M, type RiddenTrack } from './riddenTrack';

export const ALONGSIDE_M = 50;
const REPORT_LAG_MS = 7 * SECOND_MS;

/** Where a mate is, by road. */
export interface Gap extends PlacedRider {
  /** Negative behind the rider, and absent where the way between them is unknown. */
  aheadM?: number;
  /** They have left the route, and `aheadM` is where. */
  offRoute?: boolean;
}

/** What gaps are measured along. Both hold the rider too. */
export interface Ways {
  route?: { lengthM: number; progress: ProgressByRider };
  tracks: ReadonlyMap<string, RiddenTrack>;
}

const isOnRoute = ({ finished, last }: RiderProgress): boolean =>
  finished || (!!last && last.offsetM <= OFF_ROUTE_M);

function routePlace({ route }: Ways, userId: string): { atM: number; isOn: boolean } | undefined {
  const progress = route?.progress[userId];
  if (!progress) return undefined;
  const atM = progress.finished ? route.lengthM : placeOf(progress.placement);
  return atM === undefined ? undefined : { atM, isOn: isOnRoute(progress) };
}

/** A mate behind is on the rider's track, and the rider is on the track of a mate ahead. */
function alongTracks(
  { tracks }: Ways,
  riderId: string,
  here: LatLon,
  { position }: PlacedRider,
): number | undefined {
  const onOwn = tracks.get(riderId)?.place(position);
  if (onOwn && onOwn.offsetM <= SAME_TRACK_M) return onOwn.aheadM;
  const onTheirs = tracks.get(position.userId)?.place(here);
  return onTheirs && onTheirs.offsetM < (onOwn?.offsetM ?? Infinity)
    ? -onTheirs.aheadM
    : onOwn?.aheadM;
}

/** How far both have ridden since the mate's report, which would else put a mate just ahead behind. */
const lagM = (here: Sighting, { position }: PlacedRider): number =>
  ((Math.min(here.speedKmh, position.speedKmh) / 3.6) *
    Math.min(REPORT_LAG_MS, Math.max(0, here.t - position.ts))) /
  SECOND_MS;

/** In riding order, from the leader to the tail, and then those who cannot be placed. */
export function measureGaps(
  mates: readonly PlacedRider[],
  riderId: string,
  here: Sighting,
  ways: Ways,
): Gap[] {
  const own = routePlace(ways, riderId);
  const gaps = mates.map((mate): Gap => {
    const theirs = routePlace(ways, mate.member.userId);
    if (own?.isOn && theirs?.isOn)
      return { ...mate, aheadM: theirs.atM - own.atM + lagM(here, mate) };
    const aheadM = alongTracks(ways, riderId, here, mate);
    if (aheadM !== undefined) return { ...mate, aheadM: aheadM + lagM(here, mate) };
    return own?.isOn && theirs ? { ...mate, aheadM: theirs.atM - own.atM, offRoute: true } : mate;
  });
  return gaps.sort(inRidingOrder);
}

export const inRidingOrder = (a: { aheadM?: number }, b: { aheadM?: number }): number =>
  (b.aheadM ?? -Number.MAX_VALUE) - (a.aheadM ?? -Number.MAX_VALUE);
