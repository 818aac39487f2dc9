import { indexOfLine } from '../geo/lineIndex';
import { distanceM, METRES_PER_DEGREE, type LatLon, type LinePoint } from '../geo/point';
import { landmarkKind } from '../landmarks/kinds';
import { POI_CORRIDOR_M, type Poi, type PoiKind } from '../schemas/place';
import type { Landmark } from '../schemas/route';
import { mapInSteps, type Steps } from '../steps';
import { distinctStops, unmeasured, type RoutePoi } from './corridor';

/** A trail's authors mark the pump in the village below, as well as those beside the track. */
export const MARKED_REACH_M = 5000;
const SAME_POI_M = 150;
/** How much longer than the straight line a ride is reckoned, where no roads are known. */
const WINDING = 1.5;

type MarkedPoi = Poi & { landmark: Landmark };

/** The landmarks of one kind, as if the map had them. */
export const markedPois = (landmarks: readonly Landmark[], kind: PoiKind): MarkedPoi[] =>
  landmarks
    .filter((landmark) => landmarkKind(landmark) === kind)
    .map((landmark) => {
      const { lat, lon, name } = landmark;
      return { id: `marked:${lat},${lon}`, kind, lat, lon, name, landmark };
    });

/** The places that are none of some others. A file and the map seldom agree to the metre. */
export function apartFrom<Place extends LatLon>(
  places: Place[],
  others: readonly LatLon[],
): Place[] {
  const isSame = (a: LatLon, b: LatLon): boolean =>
    Math.abs(a.lat - b.lat) * METRES_PER_DEGREE < SAME_POI_M && distanceM(a, b) < SAME_POI_M;
  return places.filter((place) => !others.some((other) => isSame(place, other)));
}

/** Where a line passes marked places, ready for `measureDetours`. */
export function* markedPasses(line: readonly LinePoint[], marked: MarkedPoi[]): Steps<RoutePoi[]> {
  const passesOf = (poi: MarkedPoi): RoutePoi[] => {
    const close = indexOfLine(line).near(poi, POI_CORRIDOR_M);
    const places = close.length > 0 ? close : indexOfLine(line).near(poi, MARKED_REACH_M);
    return distinctStops(places, ({ offsetM }) => offsetM).map((at) => unmeasured(poi, at));
  };
  return (yield* mapInSteps(marked, passesOf, 10)).flat().sort((a, b) => a.atM - b.atM);
}

/**
 * Whoever marked a place has ridden to it, so it counts where its roads are not known. A map that
 * knows them and finds no way overrules that, unless the place is right beside the line.
 */
export function takenOnTrust(pass: RoutePoi): RoutePoi {
  const { landmark, access, offsetM } = pass;
  if (!landmark || access === 'road' || (access === 'none' && offsetM > SAME_POI_M)) return pass;
  const rideM = Math.round(WINDING * offsetM);
  return { ...pass, access: 'road', thereM: rideM, backM: rideM };
}
