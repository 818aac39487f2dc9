import { placesNear } from '@dustline/core/collection/landmarks';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { unknownM, type RoutePoi } from '@dustline/core/route/corridor';
import { POI_CORRIDOR_M, type Poi, type PoiKind } from '@dustline/core/schemas/place';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import type { Session } from '../../hooks/useSession';

const AT_START_M = 40;
const WORTH_SAYING_M = 100;

export interface PoiListing {
  rows: { poi: Poi; detail: string }[];
  /** Whether there is data for any of the area, so that an empty list means that there are none. */
  covered: boolean;
  /** The length of the route that has no data. */
  missingM: number;
  fromCache: boolean;
}

export async function listNearby(
  session: Session,
  centre: LatLon & { isRider: boolean },
  kind: PoiKind,
  units: Units,
): Promise<PoiListing> {
  const { pois, ...provenance } = await session.places.poisNear(centre, kind);
  const rides = centre.isRider ? await session.places.ridesFrom(centre, kind, pois) : undefined;
  const rows = pois.map((poi) => {
    const rideM = rides?.get(poi.id) ?? 0;
    const byRoad =
      rideM > poi.awayM + WORTH_SAYING_M ? ` · ${formatDistance(rideM, units)} by road` : '';
    return { poi, detail: `${formatDistance(poi.awayM, units)} away${byRoad}` };
  });
  return { rows, missingM: 0, ...provenance };
}

function describeDetour({ access, offsetM, thereM, backM }: RoutePoi, units: Units): string {
  const straight = `${formatDistance(offsetM, units)} in a straight line`;
  if (access === 'unknown') return `${straight}, detour not known`;
  if (access === 'none') return `${straight}, no road to it from here`;
  return thereM + backM > 0 ? `${formatDistance(thereM + backM, units)} detour` : 'on the route';
}

export async function listAlong(
  session: Session,
  line: readonly LinePoint[],
  kind: PoiKind,
  units: Units,
): Promise<PoiListing> {
  const landmarks = placesNear(line, await session.landmarkSearch.allLandmarks());
  const found = await session.places.poisAlong(line, kind, landmarks);
  const inCorridor = found.pois.filter(({ offsetM }) => offsetM <= POI_CORRIDOR_M);
  const rows = inCorridor.map((poi) => {
    const place = poi.atM < AT_START_M ? 'the start' : formatDistance(poi.atM, units);
    return { poi, detail: `At ${place} · ${describeDetour(poi, units)}` };
  });
  const missingM = unknownM(found);
  return {
    rows,
    missingM,
    covered: rows.length > 0 || missingM < found.lengthM,
    fromCache: found.fromCache,
  };
}
