import { boundsAround } from '../geo/bounds';
import type { LineIndex } from '../geo/lineIndex';
import {
  bearingDeg,
  distanceM,
  projectOnSegment,
  toLatLon,
  toLinePoint,
  wrapDegrees,
  type LatLon,
} from '../geo/point';
import { CRAWL_KMH, type Sightings } from './trail';

const REACH_M = 45;
/** Mean offsets: up to which a rider is on a road, and up to which two passes are one road. */
const ON_ROAD_M = 25;
const ON_TRAIL_M = 8;
const STRETCH_M = 100;

interface Passage {
  /** Grows along the road. */
  place: number;
  offsetM: number;
  headingDeg: number;
}

/** A road that is known from a route or a trail: it lists where it passes near a point. */
type Road = (point: LatLon) => Passage[];

/** Where a rider is on a road, and which way they are riding it. */
export interface RiderMotion {
  place: number;
  direction: 1 | -1;
}

export const roadOfRoute =
  (route: LineIndex): Road =>
  (point) =>
    route.near(point, REACH_M).map(({ atM, offsetM, segment }) => ({
      place: atM,
      offsetM,
      headingDeg: bearingDeg(toLatLon(route.line[segment]), toLatLon(route.line[segment + 1])),
    }));

export const roadOfTrail =
  (trail: Sightings): Road =>
  (point) => {
    const { south, west, north, east } = boundsAround(point, REACH_M);
    const passages: Passage[] = [];
    for (let i = 1; i < trail.length; i++) {
      const from = trail[i - 1];
      const to = trail[i];
      if (to.afterGap) continue;
      if (Math.max(from.lat, to.lat) < south || Math.min(from.lat, to.lat) > north) continue;
      if (Math.max(from.lon, to.lon) < west || Math.min(from.lon, to.lon) > east) continue;
      const { fraction, offsetM } = projectOnSegment(point, toLinePoint(from), toLinePoint(to));
      if (offsetM > REACH_M) continue;
      passages.push({ place: i - 1 + fraction, offsetM, headingDeg: bearingDeg(from, to) });
    }
    return passages;
  };

/** It begins after any crawl, since that is where a rider can have turned round. */
function latestStretch(trail: Sightings): Sightings {
  let first = trail.length - 1;
  for (let lengthM = 0; first > 0 && lengthM < STRETCH_M; first--) {
    if (trail[first - 1].speedKmh < CRAWL_KMH) break;
    lengthM += distanceM(trail[first - 1], trail[first]);
  }
  return trail.slice(first);
}

function fit(road: Road, stretch: Sightings, direction: 1 | -1): RiderMotion & { offsetM: number } {
  let place = NaN;
  let sumM = 0;
  for (const sighting of stretch) {
    let nearestM = REACH_M;
    for (const passage of road(sighting)) {
      const turn = wrapDegrees(passage.headingDeg - (sighting.headingDeg ?? NaN));
      if (passage.offsetM > nearestM || (90 - Math.abs(turn)) * direction < 0) continue;
      nearestM = passage.offsetM;
      place = passage.place;
    }
    sumM += nearestM;
  }
  return { place, direction, offsetM: sumM / stretch.length };
}

/** Fits the end of a trail to a road. One point could belong to the next leg of a hairpin. */
export function motionOn(road: Road, trail: Sightings): RiderMotion | undefined {
  const stretch = latestStretch(trail);
  const [best, other] = [fit(road, stretch, 1), fit(road, stretch, -1)].sort(
    (a, b) => a.offsetM - b.offsetM,
  );
  if (best.offsetM > ON_ROAD_M) return undefined;
  // Where the road doubles back on itself, everyone is placed on its first pass.
  return other.offsetM <= ON_TRAIL_M && other.place < best.place ? other : best;
}

/** Where the end of a trail lies on a road, if it runs the road's own way. */
export function placeOnRoad(road: Road, trail: Sightings): number | undefined {
  const { place, offsetM } = fit(road, latestStretch(trail), 1);
  return offsetM <= ON_ROAD_M ? place : undefined;
}

/** Riders are at the end of their own trail, unless they have turned back along it. */
export function motionOnOwnTrail(trail: Sightings): RiderMotion {
  const back = fit(roadOfTrail(trail), latestStretch(trail), -1);
  return back.offsetM <= ON_TRAIL_M ? back : { place: trail.length, direction: 1 };
}
