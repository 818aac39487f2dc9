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
  type RoutePois,
} from '@dustline/core/route/corridor';
import {
  POI_CORRIDOR_M,
  NEARBY_M,
  type Place,
  type Poi,
  type PoiKind,
} from '@dustline/core/schemas/place';
import type { Coverage, RegionInfo } from '@dustline/core/schemas/region';
import { SECOND_MS } from '@dustline/core/time';
import { useMapStore } from '../../stores/mapStore';
import { clearPlaceMarks } from '../../stores/placeStore';
import { api } from '../api.service';
import { refreshRegion } from '../map.service';
import { packedAreas } from '../offline/packPlaces.service';
import { requireServer } from '../offline/reach.service';
import { detourMeasure } from './turnOffs.service';
import { poiCache, type PoiArea } from './poiCache.service';
import type { Feature } from '../pulse.service';

/** On one bar of signal, saved places soon are worth more than fresh ones late. */
const PATIENCE = { timeoutMs: 8 * SECOND_MS };

interface Provenance {
  /** The call failed, so these come from what the phone had saved. */
  fromCache: boolean;
}

interface NearbyPois {
  /** Nearest first. */
  pois: (Poi & { awayM: number })[];
  /** Whether the region has data at the centre, so that an empty list means that there are none. */
  covered: boolean;
}

interface Gathered {
  areas: PoiArea[];
  coverage: Coverage;
  failure?: unknown;
}

/** Gets the area round each line. After a failed call, gives every area that the phone has. */
async function gather(
  kind: PoiKind,
  lines: LinePoint[][],
  radiusM: number,
  ask: (polyline: string) => Promise<Poi[]>,
): Promise<Gathered> {
  const cache = poiCache(kind);
  const { version, coverage }: RegionInfo =
    useMapStore.getState().region ?? (await requireServer().then(() => refreshRegion()));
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
      await requireServer();
      const pois = await ask(polyline);
      fresh.push({ polyline, radiusM, pois, fetchedAt: Date.now(), regionVersion: version });
    }
    return { areas: [...fresh, ...reused], coverage };
  } catch (failure) {
    const areas = [...fresh, ...saved, ...(await packedAreas(kind))];
    return { areas: areas.sort((a, b) => b.fetchedAt - a.fetchedAt), coverage, failure };
  } finally {
    if (fresh.length > 0) await cache.add(fresh);
  }
}

/** Each POI once, as the newest area has it. */
function poisOf(areas: PoiArea[]): Poi[] {
  const oldestFirst = areas.flatMap(({ pois }) => pois).reverse();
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

/**
 * The POIs within 1 km of a line, with their detours. Fails only if the call does and nothing saved
 * can stand in.
 */
export async function poisAlong(
  line: readonly LinePoint[],
  kind: PoiKind,
): Promise<RoutePois & Provenance> {
  const ask = (polyline: string): Promise<Poi[]> =>
    api(placeApi.corridor, { query: { kind, polyline, radius: PIECE_RADIUS_M } }, PATIENCE);
  const measure = detourMeasure(kind, PATIENCE);
  const { areas, coverage, failure } = await gather(
    kind,
    corridorPieces(line),
    PIECE_RADIUS_M,
    ask,
  );
  const wasAsked = failure ? corridorTest(areas) : () => true;
  const found = placeAlong(line, poisOf(areas), (at) => covers(coverage, at) && wasAsked(at));
  if (failure && found.pois.length === 0 && unknownM(found) >= found.lengthM) throw failure;
  const { pois, fromCache } = await measure(line, found.pois);
  return { ...found, pois, fromCache: fromCache || !!failure };
}

/** The POIs round a point. Fails only if the call does and nothing saved can stand in. */
export async function poisNear(
  { lat, lon }: LatLon,
  kind: PoiKind,
  radiusM = NEARBY_M,
): Promise<NearbyPois & Provenance> {
  const centre = { lat, lon };
  const ask = (): Promise<Poi[]> =>
    api(placeApi.nearby, { query: { kind, ...centre, radius: radiusM } }, PATIENCE);
  const { areas, coverage, failure } = await gather(kind, [[toLinePoint(centre)]], radiusM, ask);
  const pois = poisOf(areas)
    .map((poi) => ({ ...poi, awayM: distanceM(centre, poi) }))
    .filter(({ awayM }) => awayM <= radiusM)
    .sort((a, b) => a.awayM - b.awayM);
  if (failure && pois.length === 0) throw failure;
  return { pois, covered: covers(coverage, centre), fromCache: !!failure };
}

/** How far the first of some POIs are by road, by their ids, as far as that can be found out. */
export async function ridesFrom(
  from: LatLon,
  kind: PoiKind,
  pois: Poi[],
): Promise<Map<string, number>> {
  const passes = pois
    .slice(0, MAX_ROUTED_PLACES)
    .map((poi) => unmeasured(poi, { atM: 0, offsetM: distanceM(from, poi) }));
  const here = toLinePoint(from);
  const found = await detourMeasure(kind, PATIENCE)([here, here], passes);
  return new Map(found.pois.map(({ id, thereM }) => [id, thereM]));
}

export const searchPlaces = (q: string, near?: LatLon): Promise<Place[]> =>
  requireServer().then(() =>
    api(placeApi.search, { query: { q, lat: near?.lat, lon: near?.lon } }),
  );

export const placeFeature: Feature = { close: clearPlaceMarks };
