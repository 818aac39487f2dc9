import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@dustline/core/api/errors';
import { cumulativeM, sliceLine } from '@dustline/core/geo/line';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type { Place, Poi, PoiKind } from '@dustline/core/schemas/place';
import { nameWords } from '@dustline/core/search/nameWords';
import type { RegionPlace } from '@dustline/region/places/findPlaces';
import type { ServerContext } from '../config/context';
import {
  findPlacesNamed,
  findPoisAlong,
  findPoisNear,
  hasPlacesOf,
  replacePlaces,
  tryLockPlaces,
  type SearchablePlace,
} from '../models/place.model';

const MAX_NEARBY_POIS = 2000;
const MAX_CORRIDOR_POIS = 20_000;
const MAX_SEARCH_RESULTS = 20;
const PIECE_M = 5000;
const MAX_PIECES = 1000;
const MAX_CORRIDOR_KM = 50_000;
const LOCK_RETRY_MS = 100;

const searchable = ({ otherNames, ...place }: RegionPlace): SearchablePlace => ({
  ...place,
  plainName: nameWords(place.name ?? '').join(' '),
  words: [place.name ?? '', ...otherNames].flatMap((name) => [
    ...nameWords(name),
    // Riders type both "d'Ordino" and "dOrdino", "McDonald's" and "mcdonalds".
    ...nameWords(name.replace(/\p{P}/gu, '')),
  ]),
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

export async function listPoisAlong(
  { db }: ServerContext,
  kind: PoiKind,
  line: LinePoint[],
  radiusM: number,
): Promise<Poi[]> {
  const distances = cumulativeM(line);
  const lengthM = distances[line.length - 1];
  if (lengthM > MAX_CORRIDOR_KM * 1000) {
    throw new Refusal('too_large', 'This line is too long. Ask about it in parts.');
  }
  const count = Math.min(MAX_PIECES, Math.floor(lengthM / PIECE_M) + 1);
  const pieces = Array.from({ length: count }, (_, i) =>
    sliceLine(line, distances, (i / count) * lengthM, ((i + 1) / count) * lengthM),
  );
  const pois = await findPoisAlong(db, kind, pieces, radiusM, MAX_CORRIDOR_POIS + 1);
  // A list cut short would read as a stretch with nothing on it.
  if (pois.length > MAX_CORRIDOR_POIS) {
    throw new Refusal('too_large', 'Too many places lie along this line. Ask for a shorter one.');
  }
  return pois;
}

export async function searchPlaces(
  { db }: ServerContext,
  text: string,
  near: Partial<LatLon>,
): Promise<Place[]> {
  const words = nameWords(text);
  return words.length > 0 ? findPlacesNamed(db, words, near, MAX_SEARCH_RESULTS) : [];
}
