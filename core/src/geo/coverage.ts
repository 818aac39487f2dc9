import type { Coverage } from '../schemas/region';
import type { LatLon } from './point';

/** Whether a region has map data at a point. Its bounding box would also claim its neighbours. */
export function covers({ south, west, cellDeg, rows }: Coverage, { lat, lon }: LatLon): boolean {
  const edges = rows[Math.floor((lat - south) / cellDeg)] ?? [];
  const column = (lon - west) / cellDeg;
  return edges.findIndex((edge) => edge > column) % 2 === 1;
}
