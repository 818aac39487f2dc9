import { placeApi } from '@dustline/core/api/places';
import { encodeLine } from '@dustline/core/geo/polyline';
import { corridorPieces } from '@dustline/core/route/corridor';
import { NEARBY_M, poiKindSchema, type PoiKind } from '@dustline/core/schemas/place';
import { phone } from '../../platform/phone';
import { usePackStore, type Pack } from '../../stores/packStore';
import { api } from '../api.service';
import type { PoiArea } from '../places/poiCache.service';
import { storedDocument, type Stored } from '../storage.service';
import { packFolder, packCentreline } from './packList.service';

const storedAreas = (pack: Pack, kind: PoiKind): Stored<PoiArea[]> =>
  storedDocument(`${packFolder(pack)}/${kind}`);

export async function downloadPlaces(
  pack: Pack,
  regionVersion: string,
  signal: AbortSignal,
): Promise<void> {
  const polylines = corridorPieces(packCentreline(pack)).map(encodeLine);
  for (const kind of poiKindSchema.options) {
    const areas: PoiArea[] = [];
    for (const polyline of polylines) {
      const query = { kind, polyline, radius: NEARBY_M };
      const pois = await api(placeApi.corridor, { query }, { signal });
      areas.push({ polyline, radiusM: NEARBY_M, pois, fetchedAt: Date.now(), regionVersion });
    }
    await storedAreas(pack, kind).save(areas);
  }
}

/** What the rider's packs hold. Unlike the cache's, these areas do not expire. */
export async function packedAreas(kind: PoiKind): Promise<PoiArea[]> {
  const loads = usePackStore
    .getState()
    .packs.map((pack) => storedAreas(pack, kind).load().catch(phone().reportError));
  return (await Promise.all(loads)).flatMap((areas) => areas ?? []);
}
