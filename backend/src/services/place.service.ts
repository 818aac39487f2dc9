import type { LatLon } from '@dustline/core/geo/point';
import type { Place, Poi, PoiKind } from '@dustline/core/schemas/place';
import { searchIndex } from '@dustline/core/search/placeSearch';
import type { ServerContext } from '../config/context';
import { findPoisNear } from '../models/place.model';
import { findEntries } from '../models/placeSearch.model';

const MAX_NEARBY_POIS = 2000;

export const listPoisNear = (
  { db }: ServerContext,
  kind: PoiKind,
  centre: LatLon,
  radiusM: number,
): Promise<Poi[]> => findPoisNear(db, kind, centre, radiusM, MAX_NEARBY_POIS);

export function searchPlaces(
  { db }: ServerContext,
  text: string,
  { lat, lon }: Partial<LatLon>,
): Promise<Place[]> {
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  return searchIndex((terms, around) => findEntries(db, terms, around), text, near);
}
