import type { LivePosition } from '../api/positionBatch';
import type { PositionReport } from '../api/socket';
import { distanceM, type LatLon } from '../geo/point';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { Sighting } from './trail';

/** How long the last position of a rider who went silent is kept. */
export const POSITION_LIFETIME_MS = 48 * HOUR_MS;

/** Wide enough for GPS drift, and for a rider who walks round the bike. */
const SPOT_RADIUS_M = 50;
/** A connection that stalls for longer is cut, so a longer delay is a mistake of the phone's. */
const LONGEST_DELAY_MS = MINUTE_MS;

/** The one position that a server holds of a rider in a scope. */
export interface HeldPosition extends LivePosition {
  /** Where the rider was at `stillSince`. */
  spot: LatLon;
  /** The session of the phone that last reported riding. */
  ridingSessionId?: string;
}

/** A phone's report, timed by the clock of the server that it reached at `now`. */
export function sightingOf(report: PositionReport, now: number): Sighting {
  const { lat, lon, headingDeg, speedKmh, batteryPct, fixAgoS, sentAt = now } = report;
  const delayMs = now - sentAt > LONGEST_DELAY_MS ? 0 : Math.max(0, now - sentAt);
  const t = Math.round(now - delayMs - fixAgoS * SECOND_MS);
  return { lat, lon, headingDeg, speedKmh, batteryPct, t };
}

export function holdPosition(
  { userId, scopeId }: Pick<LivePosition, 'userId' | 'scopeId'>,
  sighting: Sighting,
  previous: HeldPosition | undefined,
): HeldPosition {
  const { lat, lon, headingDeg, speedKmh, batteryPct, t: ts } = sighting;
  const { spot, stillSince } =
    previous && distanceM(previous.spot, sighting) <= SPOT_RADIUS_M
      ? previous
      : { spot: { lat, lon }, stillSince: ts };
  return { userId, scopeId, lat, lon, headingDeg, speedKmh, ts, stillSince, spot, batteryPct };
}
