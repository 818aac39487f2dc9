import type { Bounds } from '../geo/bounds';
import { METRES_PER_DEGREE, RADIANS, type LatLon } from '../geo/point';

const MAX_LATITUDE = 85.0511;

/** A tile is shown this wide, whatever its pixels. Styles are in these points. */
export const TILE_POINTS = 256;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator, with the world spanning 0…1 from west to east and from north to south. */
export const mercatorX = (lon: number): number => lon / 360 + 0.5;

export function mercatorY(lat: number): number {
  const shown = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return 0.5 - Math.atanh(Math.sin(shown * RADIANS)) / (2 * Math.PI);
}

export const mercatorLon = (x: number): number => (x - 0.5) * 360;

export const mercatorLat = (y: number): number =>
  Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

export function tileAt({ lat, lon }: LatLon, z: number): TileAddress {
  const x = mercatorX(lon);
  return { z, x: Math.floor((x - Math.floor(x)) * 2 ** z), y: Math.floor(mercatorY(lat) * 2 ** z) };
}

export const tileBounds = ({ z, x, y }: TileAddress): Bounds => ({
  south: mercatorLat((y + 1) / 2 ** z),
  west: mercatorLon(x / 2 ** z),
  north: mercatorLat(y / 2 ** z),
  east: mercatorLon((x + 1) / 2 ** z),
});

export const metresPerPoint = (zoom: number, lat: number): number =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS)) / (TILE_POINTS * 2 ** zoom);
