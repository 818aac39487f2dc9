import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { unknownM } from '@dustline/core/route/corridor';
import type { Poi, PoiKind } from '@dustline/core/schemas/place';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import { poisAlong, poisNear } from '../../services/places/place.service';

/** A forecourt lies about this far from the middle of its road. */
const ROADSIDE_M = 40;

export interface PoiListing {
  rows: { poi: Poi; detail: string }[];
  /** Whether there is data for any of the area, so that an empty list means that there are none. */
  covered: boolean;
  /** The length of the route that has no data. */
  missingM: number;
  fromCache: boolean;
}

export async function listNearby(centre: LatLon, kind: PoiKind, units: Units): Promise<PoiListing> {
  const { pois, ...provenance } = await poisNear(centre, kind);
  const rows = pois.map((poi) => ({ poi, detail: `${formatDistance(poi.awayM, units)} away` }));
  return { rows, missingM: 0, ...provenance };
}

export async function listAlong(
  line: readonly LinePoint[],
  kind: PoiKind,
  units: Units,
): Promise<PoiListing> {
  const found = await poisAlong(line, kind);
  const rows = found.pois.map((poi) => {
    const offset =
      poi.offsetM < ROADSIDE_M ? 'on the route' : `${formatDistance(poi.offsetM, units)} off route`;
    const place = poi.atM < ROADSIDE_M ? 'the start' : formatDistance(poi.atM, units);
    return { poi, detail: `At ${place} · ${offset}` };
  });
  const missingM = unknownM(found);
  return { rows, missingM, covered: missingM < found.lengthM, fromCache: found.fromCache };
}
