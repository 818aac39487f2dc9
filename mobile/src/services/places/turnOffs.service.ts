import { routingApi, type TurnOff, type TurnOffQuestion } from '@dustline/core/api/routing';
import type { LinePoint } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { packReaches } from '@dustline/core/offline/centreline';
import type { RoutePoi } from '@dustline/core/route/corridor';
import { measureDetours } from '@dustline/core/route/detourLengths';
import type { PoiKind } from '@dustline/core/schemas/place';
import { useMapStore } from '../../stores/mapStore';
import { usePackStore } from '../../stores/packStore';
import { api } from '../api.service';
import { packCentreline } from '../offline/packList.service';
import { routeInPacks } from '../offline/packRoads.service';
import { requireServer } from '../offline/reach.service';
import { turnOffCache, type TurnOffAnswer } from './poiCache.service';

type DetourMeasure = (
  line: readonly LinePoint[],
  passes: RoutePoi[],
) => Promise<{ pois: RoutePoi[]; fromCache: boolean }>;

/** Each place's turn-offs, from the pack that reaches most of the places, or else the next. */
async function turnOffsInPacks(question: TurnOffQuestion): Promise<(TurnOff[] | undefined)[]> {
  const polyline = decodeLine(question.polyline);
  const reaches = usePackStore.getState().packs.map((pack) => ({
    pack,
    reached: question.places.filter((place) => packReaches(packCentreline(pack), place)),
  }));
  const found = new Map<object, TurnOff[]>();
  for (const { pack, reached } of reaches.sort((a, b) => b.reached.length - a.reached.length)) {
    const places = reached.filter((place) => !found.has(place));
    if (places.length === 0) continue;
    const request = { ...question, polyline, places };
    const answer = await routeInPacks([pack], (router) => router.turnOffs(request)).catch(() => []);
    answer.forEach((turnOffs, i) => found.set(places[i], turnOffs));
  }
  return question.places.map((place) => found.get(place));
}

/** Measures detours for the rider who is signed in now: by the server, the cache or a ride pack. */
export function detourMeasure(kind: PoiKind, patience: { timeoutMs: number }): DetourMeasure {
  const cache = turnOffCache(kind);
  return async (line, passes) => {
    const regionVersion = useMapStore.getState().region?.version;
    const saved = await cache.load();
    const fresh: TurnOffAnswer[] = [];
    let hasFailed = false;

    const pois = await measureDetours(line, passes, async (body) => {
      const asked = { question: JSON.stringify(body), fetchedAt: Date.now() };
      const known = saved.find(({ question }) => question === asked.question);
      if (regionVersion && known?.regionVersion === regionVersion) return known.turnOffs;
      // Each section tries anew. With no signal, that also frees the screen between a pack's searches.
      try {
        await requireServer();
        const turnOffs = await api(routingApi.turnOffs, { body }, patience);
        fresh.push({ ...asked, turnOffs, regionVersion });
        return turnOffs;
      } catch {
        hasFailed = true;
      }
      if (known) return known.turnOffs;
      const turnOffs = await turnOffsInPacks(body);
      if (turnOffs.every((place) => place !== undefined)) fresh.push({ ...asked, turnOffs });
      return turnOffs;
    });
    if (fresh.length > 0) await cache.add(fresh);
    return { pois, fromCache: hasFailed };
  };
}
