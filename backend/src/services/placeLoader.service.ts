import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@dustline/core/api/errors';
import { indexWords, type SearchEntry } from '@dustline/core/search/terms';
import { SECOND_MS } from '@dustline/core/time';
import type { RegionPlace } from '@dustline/region/places/findPlaces';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import { hasPlacesOf, replacePlaces, tryLockPlaces } from '../models/place.model';
import { startsOf } from '../models/placeSearch.model';

const LOCK_RETRY_MS = 100;
const FAILURE_RETRY_MS = 10 * SECOND_MS;
/** About a second's work. A restart must not keep an SOS waiting for more. */
const MAX_BYTES_BEFORE_SERVING = 1e6;
/** A start is common if one place in `every` shows it this often. A wrong guess costs only time. */
const COMMON = { every: 17, times: 40 };

type Needs = Pick<ServerContext, 'db' | 'region' | 'logger'>;

export interface PlaceLoader {
  /** Until then the table may lack a country, which would read as one with no fuel. */
  refuseUnlessLoaded(): void;
  close(): Promise<void>;
}

const searchable = ({ otherNames, ...place }: RegionPlace): SearchEntry => ({
  ...place,
  words: indexWords([place.name ?? '', ...otherNames]),
});

async function findCommonStarts({ readPlaces }: Needs['region']): Promise<Set<string>> {
  const counts = new Map<string, number>();
  const common = new Set<string>();
  let read = 0;
  for await (const places of readPlaces()) {
    for (const place of places.filter(() => read++ % COMMON.every === 0)) {
      for (const start of startsOf(searchable(place), counts)) {
        const count = (counts.get(start) ?? 0) + 1;
        counts.set(start, count);
        if (count === COMMON.times) common.add(start);
      }
    }
  }
  return common;
}

/** Copies the pack's places into the database, unless this version of them is there already. */
export async function loadRegionPlaces({ db, region }: Needs, signal?: AbortSignal): Promise<void> {
  async function* batches(): AsyncGenerator<SearchEntry[]> {
    for await (const places of region.readPlaces()) {
      signal?.throwIfAborted();
      yield places.map(searchable);
    }
  }
  await db.transaction(async (tx) => {
    // Another server may need longer for a large region than one query is allowed to wait.
    while (!(await tryLockPlaces(tx))) await sleep(LOCK_RETRY_MS, undefined, { signal });
    if (await hasPlacesOf(tx, region.info.version)) return;
    await replacePlaces(tx, region.info.version, batches(), await findCommonStarts(region));
  });
}

/** Loads a small region's places at once, and a large one's while the server runs. */
export async function startPlaceLoader(needs: Needs): Promise<PlaceLoader> {
  const { db, region, logger } = needs;
  if (region.placeBytes <= MAX_BYTES_BEFORE_SERVING) await loadRegionPlaces(needs);
  let isLoaded = await hasPlacesOf(db, region.info.version);
  const closing = new AbortController();
  const { signal } = closing;

  async function keepTrying(): Promise<void> {
    while (!isLoaded && !signal.aborted) {
      try {
        await loadRegionPlaces(needs, signal);
        isLoaded = true;
        logger.info('places loaded');
      } catch (error) {
        if (!signal.aborted) logger.error('places not loaded', loggable(error));
        await sleep(FAILURE_RETRY_MS, undefined, { signal }).catch(() => {});
      }
    }
  }
  const loading = keepTrying();

  return {
    refuseUnlessLoaded() {
      if (isLoaded) return;
      throw new Refusal('unavailable', 'The server is loading its places. Try again in a minute.');
    },
    close() {
      closing.abort();
      return loading;
    },
  };
}
