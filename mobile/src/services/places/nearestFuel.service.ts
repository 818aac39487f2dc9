import { Refusal } from '@dustline/core/api/errors';
import { MAX_ROUTED_PLACES, type Leg } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import { MAX_NEARBY_M, type Poi } from '@dustline/core/schemas/place';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { findNearest } from '../routing.service';
import { poisNear } from './place.service';

const nearestFirst = (pois: readonly Poi[], to: LatLon): Poi[] =>
  [...pois].sort((a, b) => distanceM(to, a) - distanceM(to, b));

/**
 * The station that is soonest reached, with the way there. Where no way is found it is the closest
 * in a straight line. `onRoute` stands in when no stations can be looked up.
 */
export async function findNearestFuel(
  from: LatLon,
  profile: RidingProfile,
  onRoute: readonly Poi[] = [],
): Promise<{ station: Poi; leg?: Leg }> {
  const { pois } = await poisNear(from, 'fuel', MAX_NEARBY_M).catch((error: unknown) => {
    if (onRoute.length === 0) throw error;
    return { pois: onRoute };
  });
  const stations = nearestFirst(pois, from).slice(0, MAX_ROUTED_PLACES);
  if (stations.length === 0) throw new Refusal('not_found', 'No fuel is known around here.');

  const places = stations.map(({ lat, lon }) => ({ lat, lon }));
  const leg = await findNearest({ from, places, profile }).catch(() => undefined);
  const end = leg?.geometry.at(-1);
  return { station: nearestFirst(stations, end ? toLatLon(end) : from)[0], leg };
}
