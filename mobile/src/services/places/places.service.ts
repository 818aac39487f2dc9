import { isPassing, Refusal } from '@dustline/core/api/errors';
import { placeApi } from '@dustline/core/api/places';
import { MAX_ROUTED_PLACES } from '@dustline/core/api/routing';
import { covers } from '@dustline/core/geo/coverage';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { distanceM, toLinePoint, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { decodeLine, encodeLine } from '@dustline/core/geo/polyline';
import {
  corridorPieces,
  PIECE_RADIUS_M,
  placeAlong,
  unknownM,
  unmeasured,
} from '@dustline/core/route/corridor';
import {
  NEARBY_M,
  POI_CORRIDOR_M,
  type Place,
  type Poi,
  type PoiKind,
} from '@dustline/core/schemas/place';
import type { Coverage, RegionInfo } from '@dustline/core/schemas/region';
import { createPlaceStore, nearestMarks, type FoundPlace } from '../../stores/placeStore';
import { finishInSlices } from '../runtime/inSlices';
import { withMarkedPois, type FoundPois } from './markedPois.service';
import { createPoiCache, type PoiArea } from './poiCache.service';
import { createDetourMeasure, PATIENCE, type PlacesNeeds } from './turnOffs.service';

interface NearbyPois {
  /** Nearest first. */
  pois: (Poi & { awayM: number })[];
  /** Whether the region has data at the centre, so that an empty list means that there are none. */
  covered: boolean;
  fromCache: boolean;
}

interface Gathered {
  areas: PoiArea[];
  packed?: Poi[];
  coverage: Coverage;
  failure?: unknown;
}

export type Places = ReturnType<typeof createPlaces>;

/** Each POI once, as the newest area has it. */
function poisOf({ areas, packed = [] }: Gathered): Poi[] {
  const oldestFirst = [...packed, ...areas.flatMap(({ pois }) => pois).reverse()];
  return [...new Map(oldestFirst.map((poi) => [poi.id, poi])).values()];
}

/** Tells whether one of the areas holds the whole width of a corridor at a point. */
function corridorTest(areas: PoiArea[]): (point: LatLon) => boolean {
  const reaches = areas.map(({ polyline, radiusM }) => {
    const line = decodeLine(polyline);
    // An index needs a segment, and the area round a point has none.
    return { index: new LineIndex([line[0], ...line]), slackM: radiusM - POI_CORRIDOR_M };
  });
  return (point) => reaches.some(({ index, slackM }) => index.near(point, slackM).length > 0);
}

/** A look-up of POIs fails only if its call does and nothing saved can stand in. */
export function createPlaces(needs: PlacesNeeds) {
  const { runtime, map, offline } = needs;
  const { onlineApi, requireServer } = needs.net;
  const store = createPlaceStore();
  const caches = createPoiCache(needs);
  const measure = createDetourMeasure(needs, caches);

  /** Gets the area round each line. After a failed call, gives every area that the phone has. */
  async function gather(
    kind: PoiKind,
    lines: LinePoint[][],
    radiusM: number,
    ask: (polyline: string) => Promise<Poi[]>,
  ): Promise<Gathered> {
    const cache = caches.areas(kind);
    const { version, coverage }: RegionInfo =
      map.store.getState().region ?? (await requireServer().then(() => map.refreshRegion()));
    const saved = await cache.load();
    const wanted = new Set(lines.map(encodeLine));
    const reused = saved.filter(
      (area) =>
        area.regionVersion === version && area.radiusM >= radiusM && wanted.has(area.polyline),
    );
    for (const { polyline } of reused) wanted.delete(polyline);

    const fresh: PoiArea[] = [];
    try {
      for (const polyline of wanted) {
        const pois = await ask(polyline);
        fresh.push({ polyline, radiusM, pois, fetchedAt: runtime.now(), regionVersion: version });
      }
      return { areas: [...fresh, ...reused], coverage };
    } catch (failure) {
      const packed = await offline.pois(kind, lines.flat(), radiusM);
      return { areas: [...fresh, ...saved], packed, coverage, failure };
    } finally {
      if (fresh.length > 0) await cache.add(fresh);
    }
  }

  async function mappedAlong(line: readonly LinePoint[], kind: PoiKind): Promise<FoundPois> {
    const ask = (polyline: string): Promise<Poi[]> =>
      onlineApi(placeApi.corridor, { query: { kind, polyline, radius: PIECE_RADIUS_M } }, PATIENCE);
    const pieces = await finishInSlices(runtime, corridorPieces.inSteps(line));
    const gathered = await gather(kind, pieces, PIECE_RADIUS_M, ask);
    const { areas, coverage, failure } = gathered;
    const wasAsked = failure ? corridorTest(areas) : () => true;
    const isKnown = (at: LatLon): boolean =>
      covers(coverage, at) && (wasAsked(at) || offline.holds(kind, at, POI_CORRIDOR_M));
    const found = await finishInSlices(runtime, placeAlong(line, poisOf(gathered), isKnown));
    if (failure && found.pois.length === 0 && unknownM(found) >= found.lengthM) throw failure;
    const { pois, fromCache } = await measure(kind, line, found.pois);
    return { ...found, pois, fromCache: fromCache || !!failure };
  }

  return {
    store,
    /** The POIs within 1 km of a line, and the `landmarks` of their kind, with their detours. */
    poisAlong: withMarkedPois(mappedAlong, measure, needs),
    async poisNear({ lat, lon }: LatLon, kind: PoiKind, radiusM = NEARBY_M): Promise<NearbyPois> {
      const centre = { lat, lon };
      const ask = (): Promise<Poi[]> =>
        onlineApi(placeApi.nearby, { query: { kind, ...centre, radius: radiusM } }, PATIENCE);
      const gathered = await gather(kind, [[toLinePoint(centre)]], radiusM, ask);
      const { coverage, failure } = gathered;
      const pois = poisOf(gathered)
        .map((poi) => ({ ...poi, awayM: distanceM(centre, poi) }))
        .filter(({ awayM }) => awayM <= radiusM)
        .sort((a, b) => a.awayM - b.awayM);
      if (failure && pois.length === 0 && !offline.holds(kind, centre, radiusM)) throw failure;
      return { pois, covered: covers(coverage, centre), fromCache: !!failure };
    },
    /** How far the first of some POIs are by road, by their ids, as far as that can be found out. */
    async ridesFrom(from: LatLon, kind: PoiKind, pois: Poi[]): Promise<Map<string, number>> {
      const passes = pois
        .slice(0, MAX_ROUTED_PLACES)
        .map((poi) => unmeasured(poi, { atM: 0, offsetM: distanceM(from, poi) }));
      const here = toLinePoint(from);
      const found = await measure(kind, [here, here], passes);
      return new Map(found.pois.map(({ id, thereM }) => [id, thereM]));
    },
    async searchPlaces(q: string, near?: LatLon): Promise<Place[]> {
      try {
        const query = { q, lat: near?.lat, lon: near?.lon };
        return await onlineApi(placeApi.search, { query }, PATIENCE);
      } catch (failure) {
        if (!isPassing(failure) || !offline.hasPlaces()) throw failure;
        const found = await offline.search(q, near);
        if (found.length > 0) return found;
        throw new Refusal(
          'unavailable',
          'Nothing in your packs has this name. Searching further needs the server.',
        );
      }
    },
    /** Marks a place on the map, and the nearest of those that were listed with it. */
    markPlace: (chosen: FoundPlace, listed: readonly FoundPlace[] = []) =>
      store.setState({ marked: nearestMarks(chosen, listed) }),
    clearPlaceMarks: () => store.setState({ marked: [] }),
  };
}
