export interface LatLon {
  lat: number;
  lon: number;
}

/** A point of a line. An absent height is unknown, never zero. */
export type LinePoint = [lat: number, lon: number, ele?: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const toLatLon = (point: LinePoint): LatLon => ({ lat: point[0], lon: point[1] });
export const toLinePoint = ({ lat, lon }: LatLon): LinePoint => [lat, lon];

export const lineOf = (points: readonly (LatLon & { ele?: number })[]): LinePoint[] =>
  points.map(({ lat, lon, ele }) => (ele === undefined ? [lat, lon] : [lat, lon, ele]));

/** Brings a longitude, or a difference of angles, into -180…180. */
export const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export function haversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const sinLat = Math.sin(((lat2 - lat1) * RADIANS) / 2);
  const sinLon = Math.sin(((lon2 - lon1) * RADIANS) / 2);
  const chord =
    sinLat * sinLat + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const distanceM = (a: LatLon, b: LatLon): number => haversineM(a.lat, a.lon, b.lat, b.lon);

/** The compass bearing from `a` to `b`, 0…360. */
export function bearingDeg(a: LatLon, b: LatLon): number {
  const latA = a.lat * RADIANS;
  const latB = b.lat * RADIANS;
  const lonStep = (b.lon - a.lon) * RADIANS;
  const east = Math.sin(lonStep) * Math.cos(latB);
  const north =
    Math.cos(latA) * Math.sin(latB) - Math.sin(latA) * Math.cos(latB) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The point `metres` away from `from` on a compass bearing. */
export function travel(from: LatLon, headingDeg: number, metres: number): LatLon {
  const arc = metres / EARTH_RADIUS_M;
  const heading = headingDeg * RADIANS;
  const lat = from.lat * RADIANS;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
  const lonStep = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RADIANS, lon: wrapDegrees(from.lon + lonStep / RADIANS) };
}

/** The point a `fraction` of the way from `a` to `b`; it has a height only if both do. */
export function interpolate(a: LinePoint, b: LinePoint, fraction: number): LinePoint {
  const lat = a[0] + (b[0] - a[0]) * fraction;
  const lon = wrapDegrees(a[1] + wrapDegrees(b[1] - a[1]) * fraction);
  return a[2] === undefined || b[2] === undefined
    ? [lat, lon]
    : [lat, lon, a[2] + (b[2] - a[2]) * fraction];
}

interface SegmentProjection {
  fraction: number;
  offsetM: number;
}

/** Where on the segment `a`–`b` a point falls, and how far off it lies. */
export function projectOnSegment(point: LatLon, a: LinePoint, b: LinePoint): SegmentProjection {
  const lonScale = Math.cos(point.lat * RADIANS);
  const startX = wrapDegrees(a[1] - point.lon) * lonScale;
  const startY = a[0] - point.lat;
  const stepX = wrapDegrees(b[1] - a[1]) * lonScale;
  const stepY = b[0] - a[0];
  const lengthSquared = stepX * stepX + stepY * stepY;
  const along = lengthSquared === 0 ? 0 : -(startX * stepX + startY * stepY) / lengthSquared;
  const fraction = Math.max(0, Math.min(1, along));
  const x = startX + stepX * fraction;
  const y = startY + stepY * fraction;
  return { fraction, offsetM: Math.sqrt(x * x + y * y) * METRES_PER_DEGREE };
}
