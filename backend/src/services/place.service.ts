import { setTimeout as sleep } from 'node:timers/promises';
import type { LatLon } from '@dustline/core/geo/point';
import type { Place, Poi, PoiKind } from '@dustline/core/schemas/place';
import { searchIndex } from '@dustline/core/search/placeSearch';
import { indexWords, type SearchEntry } from '@dustline/core/search/terms';
import type { RegionPlace } from '@dustline/region/places/findPlaces';
import type { ServerContext } from '../config/context';
import { findPoisNear, hasPlacesOf, replacePlaces, tryLockPlaces } from '../models/place.model';
import { findEntries } from '../models/placeSearch.model';

const MAX_NEARBY_POIS = 2000;
const LOCK_RETRY_MS = 100;

const searchable = ({ otherNames, ...place }: RegionPlace): SearchEntry => ({
  ...place,
  words: indexWords([place.name ?? '', ...otherNames]),
});

/** Copies the pack's places into the database, unless this version of them is there already. */
export async function loadRegionPlaces({ db, region }: ServerContext): Promise<void> {
  await db.transaction(async (tx) => {
    // Another server may need longer for a large region than one query is allowed to wait.
    while (!(await tryLockPlaces(tx))) await sleep(LOCK_RETRY_MS);
    if (await hasPlacesOf(tx, region.info.version)) return;
    await replacePlaces(tx, region.info.version, (await region.readPlaces()).map(searchable));
  });
}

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
