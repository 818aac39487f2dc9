import type { Coverage } from '../schemas/region';
import { RADIANS, type LatLon } from './point';

/** Whether a region has map data at a point. Its bounding box would also claim its neighbours. */
export function covers({ south, west, cellDeg, rows }: Coverage, { lat, lon }: LatLon): boolean {
  const edges = rows[Math.floor((lat - south) / cellDeg)] ?? [];
  const column = (lon - west) / cellDeg;
  return edges.findIndex((edge) => edge > column) % 2 === 1;
}

/** The middle of the covered cell nearest to a point. A region may be countries that lie far apart. */
export function nearestCovered({ south, west, cellDeg, rows }: Coverage, point: LatLon): LatLon {
  const ownColumn = Math.floor((point.lon - west) / cellDeg);
  const lonScale = Math.cos(point.lat * RADIANS);
  let nearest = point;
  let leastDeg = Infinity;
  rows.forEach((edges, row) => {
    for (let i = 0; i < edges.length; i += 2) {
      const column = Math.max(edges[i], Math.min(edges[i + 1] - 1, ownColumn));
      const lat = south + (row + 0.5) * cellDeg;
      const lon = west + (column + 0.5) * cellDeg;
      const gapDeg = Math.hypot(lat - point.lat, (lon - point.lon) * lonScale);
      if (gapDeg < leastDeg) [nearest, leastDeg] = [{ lat, lon }, gapDeg];
    }
  });
  return nearest;
}
