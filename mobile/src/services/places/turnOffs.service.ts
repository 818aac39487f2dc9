import { routingApi, type TurnOff, type TurnOffQuestion } from '@dustline/core/api/routing';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type { RoutePoi } from '@dustline/core/route/corridor';
import { measureDetours } from '@dustline/core/route/detourLengths';
import type { Overnight } from '@dustline/core/schemas/overnight';
import type { Place, Poi, PoiKind } from '@dustline/core/schemas/place';
import { SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { BaseMap } from './map.service';
import type { PoiCache, TurnOffAnswer } from './poiCache.service';

/** On one bar of signal, saved places soon are worth more than fresh ones late. */
export const PATIENCE = { timeoutMs: 8 * SECOND_MS };

export interface OfflinePlaces {
  /** At least those that the rider's packs hold within reach of a line. They do not expire. */
  pois(kind: PoiKind, line: readonly LinePoint[], reachM: number): Promise<Poi[]>;
  overnights(line: readonly LinePoint[]): Promise<Overnight[]>;
  /** Whether the packs hold every one of a kind round a point. */
  holds(kind: PoiKind, centre: LatLon, radiusM: number): boolean;
  hasPlaces(): boolean;
  search(text: string, near?: LatLon): Promise<Place[]>;
  turnOffs(question: TurnOffQuestion): Promise<(TurnOff[] | undefined)[]>;
}

export interface PlacesNeeds extends Basics {
  map: BaseMap;
  offline: OfflinePlaces;
}

/** Measures detours by the server, the cache or a ride pack. */
export function createDetourMeasure({ runtime, net, map, offline }: PlacesNeeds, caches: PoiCache) {
  return async (kind: PoiKind, line: readonly LinePoint[], passes: RoutePoi[]) => {
    const cache = caches.turnOffs(kind);
    const regionVersion = map.store.getState().region?.version;
    const saved = await cache.load();
    const fresh: TurnOffAnswer[] = [];
    let hasFailed = false;

    const pois = await measureDetours(line, passes, async (body) => {
      const asked = { question: JSON.stringify(body), fetchedAt: runtime.now() };
      const known = saved.find(({ question }) => question === asked.question);
      if (regionVersion && known?.regionVersion === regionVersion) return known.turnOffs;
      // Each section tries anew. With no signal, that also frees the screen between a pack's searches.
      try {
        const turnOffs = await net.onlineApi(routingApi.turnOffs, { body }, PATIENCE);
        fresh.push({ ...asked, turnOffs, regionVersion });
        return turnOffs;
      } catch {
        hasFailed = true;
      }
      if (known) return known.turnOffs;
      const turnOffs = await offline.turnOffs(body);
      if (turnOffs.every((place) => place !== undefined)) fresh.push({ ...asked, turnOffs });
      return turnOffs;
    });
    if (fresh.length > 0) await cache.add(fresh);
    return { pois, fromCache: hasFailed };
  };
}
