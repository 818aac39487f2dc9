import { METRES_PER_DEGREE, RADIANS, type LatLon, type LinePoint } from './point';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Of a line, or of its points from `first` up to `end`. */
export function boundsOf(line: readonly LinePoint[], first = 0, end = line.length): Bounds {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = first; i < end; i++) {
    const lat = line[i][0];
    const lon = line[i][1];
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  }
  return { south, west, north, east };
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

export const overlaps = (a: Bounds, b: Bounds): boolean =>
  a.south < b.north &&
  a.north > b.south &&
  [0, 360, -360].some((turn) => a.west + turn < b.east && a.east + turn > b.west);

export const contains = ({ south, west, north, east }: Bounds, { lat, lon }: LatLon): boolean =>
  lat >= south && lat <= north && lon >= west && lon <= east;
