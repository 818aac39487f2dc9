import { distanceM, type LatLon } from '../geo/point';

const SPACING_M = 15;
// At least 6 km, so that the head of a long convoy still has its tail on its trail.
const MAX_SIGHTINGS = 400;

/** Where a rider was, and how they were moving. */
export interface Sighting extends LatLon {
  /** Epoch milliseconds, by the clock of whoever keeps the trail. */
  t: number;
  headingDeg: number | null;
  speedKmh: number;
}

/** The way a rider came, oldest first. It ends with their latest sighting. */
export type Trail = readonly Sighting[];

/** The latest sighting is replaced until it is far enough on, so a lunch stop takes no room. */
export function extendTrail(trail: Trail, sighting: Sighting): Trail {
  const last = trail.length - 1;
  const settled = last < 1 || distanceM(trail[last - 1], trail[last]) >= SPACING_M;
  return [...(settled ? trail.slice(1 - MAX_SIGHTINGS) : trail.slice(0, last)), sighting];
}
