import { distanceM, type LatLon } from '../geo/point';
import { SECOND_MS } from '../time';

/** Below this a rider counts as stopped, and a GPS heading is noise. */
export const MOVING_KMH = 3;
/** Below this a rider can turn round. */
export const CRAWL_KMH = 10;
/** A moving rider who is silent for longer has missed a report. */
export const GAP_MS = 12 * SECOND_MS;
export const SPACING_M = 15;
// At least 6 km, so that the head of a long convoy still has its tail on its trail.
const MAX_SIGHTINGS = 400;

/** Where a rider was, and how they were moving. */
export interface Sighting extends LatLon {
  /** Epoch milliseconds, by the clock of whoever keeps the trail. */
  t: number;
  headingDeg: number | null;
  speedKmh: number;
  /** The rider rode unseen since the sighting before, so the way between is unknown. */
  afterGap?: boolean;
  batteryPct?: number;
}

/** The way a rider came, oldest first. It ends with their latest sighting. */
export type Sightings = readonly Sighting[];

const isWorthKeeping = (sighting: Sighting, before: Sighting): boolean =>
  distanceM(before, sighting) >= SPACING_M ||
  (sighting.speedKmh < CRAWL_KMH && before.speedKmh >= CRAWL_KMH);

/** The latest sighting is replaced until it is worth keeping, so a lunch stop takes no room. */
export function extendTrail(trail: Sightings, sighting: Sighting): Sightings {
  const last = trail.length - 1;
  const settled = last < 1 || isWorthKeeping(trail[last], trail[last - 1]);
  const afterGap =
    last >= 0 && trail[last].speedKmh >= MOVING_KMH && sighting.t - trail[last].t > GAP_MS;
  const kept = settled ? trail.slice(1 - MAX_SIGHTINGS) : trail.slice(0, last);
  return [...kept, afterGap ? { ...sighting, afterGap } : sighting];
}
