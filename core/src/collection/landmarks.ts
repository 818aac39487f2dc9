import { boundsAround, boundsOf, contains } from '../geo/bounds';
import { distancesAlong, pointAt } from '../geo/line';
import { LineIndex } from '../geo/lineIndex';
import type { LatLon, LinePoint } from '../geo/point';
import { memoize, memoizeSteps } from '../memoize';
import type { Landmark, Route } from '../schemas/route';
import { finish, mapInSteps, type Steps } from '../steps';

/** A trail's authors mark fuel and beds that are worth a ride of this far. */
const LANDMARK_REACH_M = 10_000;
const COARSE_STEP_M = 1000;
const PLACES_AT_ONCE = 100;

const surroundingsOf = memoizeSteps(function* (line: readonly LinePoint[]) {
  const { south, west, north, east } = boundsOf(line);
  const poleward = Math.max(-south, north);
  const box = {
    south: boundsAround({ lat: south, lon: 0 }, LANDMARK_REACH_M).south,
    north: boundsAround({ lat: north, lon: 0 }, LANDMARK_REACH_M).north,
    west: boundsAround({ lat: poleward, lon: west }, LANDMARK_REACH_M).west,
    east: boundsAround({ lat: poleward, lon: east }, LANDMARK_REACH_M).east,
  };
  const distances = yield* distancesAlong.inSteps(line);
  const length = Math.ceil(distances[line.length - 1] / COARSE_STEP_M) + 2;
  const points = Array.from({ length }, (_, i) => pointAt(line, distances, i * COARSE_STEP_M));
  return { box, coarse: new LineIndex(points) };
});

/** The places within reach of a line, give or take half a kilometre. */
export function* placesNearInSteps<Place extends LatLon>(
  line: readonly LinePoint[],
  places: readonly Place[],
): Steps<Place[]> {
  if (places.length === 0) return [];
  const { box, coarse } = yield* surroundingsOf.inSteps(line);
  const isNear = yield* mapInSteps(
    places,
    (place) => contains(box, place) && coarse.near(place, LANDMARK_REACH_M, 1).length > 0,
    PLACES_AT_ONCE,
  );
  return places.filter((_, i) => isNear[i]);
}

export const placesNear = <Place extends LatLon>(
  line: readonly LinePoint[],
  places: readonly Place[],
): Place[] => finish(placesNearInSteps(line, places));

const keyOf = memoize(({ lat, lon, name, symbol, note }: Landmark) =>
  [lat, lon, name, symbol, note].join(),
);

export const distinctLandmarks = (landmarks: readonly Landmark[]): Landmark[] => [
  ...new Map(landmarks.map((landmark) => [keyOf(landmark), landmark])).values(),
];

export function landmarksBesides(landmarks: Landmark[], known: readonly Landmark[]): Landmark[] {
  const keys = new Set(known.map(keyOf));
  return keys.size === 0 ? landmarks : landmarks.filter((one) => !keys.has(keyOf(one)));
}

/** A route's own landmarks, and those of some others that lie along it. */
export function* landmarksAlongInSteps(
  { geometry, landmarks }: Pick<Route, 'geometry' | 'landmarks'>,
  others: readonly Landmark[],
): Steps<Landmark[]> {
  const near = yield* placesNearInSteps(geometry, others);
  return near.length === 0 ? landmarks : distinctLandmarks([...landmarks, ...near]);
}

export const landmarksAlong = (...given: Parameters<typeof landmarksAlongInSteps>): Landmark[] =>
  finish(landmarksAlongInSteps(...given));
