import type { LatLon, LinePoint } from '@dustline/core/geo/point';

type Found = LatLon & { name?: string };

export function PoiButton(_props: {
  small?: boolean;
  line?: readonly LinePoint[];
  onShow: (place: Found) => void;
  onAddWaypoint?: (place: Found) => void;
}): null {
  return null; // SLOT
}
