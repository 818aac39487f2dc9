import { METRES_PER_DEGREE, RADIANS, type LatLon, type LinePoint } from './point';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function boundsOf(line: readonly LinePoint[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const point of line) {
    bounds.south = Math.min(bounds.south, point[0]);
    bounds.north = Math.max(bounds.north, point[0]);
    bounds.west = Math.min(bounds.west, point[1]);
    bounds.east = Math.max(bounds.east, point[1]);
  }
  return bounds;
}

export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lonSpan = Math.min(180, latSpan / Math.cos(lat * RADIANS));
  return { south: lat - latSpan, west: lon - lonSpan, north: lat + latSpan, east: lon + lonSpan };
}

export const centreOf = ({ south, west, north, east }: Bounds): LatLon => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const contains = ({ south, west, north, east }: Bounds, { lat, lon }: LatLon): boolean =>
  lat >= south && lat <= north && lon >= west && lon <= east;
