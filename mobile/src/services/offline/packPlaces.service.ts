import { placeApi } from '@dustline/core/api/places';
import type { TurnOff } from '@dustline/core/api/routing';
import { decodeLine, encodeLine } from '@dustline/core/geo/polyline';
import { packReaches } from '@dustline/core/offline/centreline';
import { corridorPieces } from '@dustline/core/route/corridor';
import { NEARBY_M, poiKindSchema, type PoiKind } from '@dustline/core/schemas/place';
import type { Pack } from '../../stores/packStore';
import type { Basics } from '../basics';
import type { PoiArea } from '../places/poiCache.service';
import type { OfflinePlaces } from '../places/turnOffs.service';
import type { Document } from '../storage/storage.service';
import { packCentreline, packFolder, type PackList } from './packList.service';
import type { PackRoads } from './packRoads.service';

export interface PackPlaces extends OfflinePlaces {
  download(pack: Pack, regionVersion: string, signal: AbortSignal): Promise<void>;
}

export function createPackPlaces(
  needs: Basics & { packList: PackList; packRoads: PackRoads },
): PackPlaces {
  const { runtime, net, storage, packList, packRoads } = needs;
  const storedAreas = (pack: Pack, kind: PoiKind): Document<PoiArea[]> =>
    storage.document(`${packFolder(pack)}/${kind}`);

  return {
    async download(pack, regionVersion, signal) {
      const polylines = corridorPieces(packCentreline(pack)).map(encodeLine);
      for (const kind of poiKindSchema.options) {
        const areas: PoiArea[] = [];
        for (const polyline of polylines) {
          const query = { kind, polyline, radius: NEARBY_M };
          const pois = await net.api(placeApi.corridor, { query }, { signal });
          areas.push({
            polyline,
            radiusM: NEARBY_M,
            pois,
            fetchedAt: runtime.now(),
            regionVersion,
          });
        }
        await storedAreas(pack, kind).save(areas);
      }
    },
    async areas(kind) {
      const loads = packList.packs().map((pack) => storedAreas(pack, kind).load());
      return (await Promise.all(loads)).flatMap((areas) => areas ?? []);
    },
    // From the pack that reaches most of the places, or else the next.
    async turnOffs(question) {
      const polyline = decodeLine(question.polyline);
      const reaches = packList.packs().map((pack) => ({
        pack,
        reached: question.places.filter((place) => packReaches(packCentreline(pack), place)),
      }));
      const found = new Map<object, TurnOff[]>();
      for (const { pack, reached } of reaches.sort((a, b) => b.reached.length - a.reached.length)) {
        const places = reached.filter((place) => !found.has(place));
        if (places.length === 0) continue;
        const answer = await packRoads
          .open(pack)
          .then((roads) => roads?.router.turnOffs({ ...question, polyline, places }))
          .catch(() => []);
        answer?.forEach((turnOffs, i) => found.set(places[i], turnOffs));
      }
      return question.places.map((place) => found.get(place));
    },
  };
}
