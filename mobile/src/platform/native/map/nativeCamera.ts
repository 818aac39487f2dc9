import type { Camera, LatLng, Region } from 'react-native-maps';
import { RADIANS, type LatLon } from '@dustline/core/geo/point';
import {
  mercatorLat,
  mercatorLon,
  mercatorX,
  mercatorY,
  TILE_POINTS,
} from '@dustline/core/map/mercator';
import {
  CLOSEST_FIT_ZOOM,
  metresPerPointIn,
  type MapViewport,
  type SceneCamera,
} from '../../mapScene';

// MapKit looks down through a 30° vertical field of view.
const APPLE_HALF_VIEW = Math.tan(15 * RADIANS);

export interface MapSize {
  width: number;
  height: number;
}

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
export const fromLatLng = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

function centred(
  camera: SceneCamera,
  { width, height }: MapSize,
): Extract<SceneCamera, { centre: LatLon }> {
  if ('centre' in camera) return camera;
  const { bounds, padding } = camera;
  const [left, right] = [bounds.west, bounds.east].map(mercatorX);
  const [top, bottom] = [bounds.north, bounds.south].map(mercatorY);
  const worldPoints = Math.min(
    Math.max(width / 4, width - padding.left - padding.right) / (right - left),
    Math.max(height / 4, height - padding.top - padding.bottom) / (bottom - top),
    TILE_POINTS * 2 ** CLOSEST_FIT_ZOOM,
  );
  return {
    zoom: Math.log2(worldPoints / TILE_POINTS),
    centre: {
      lon: mercatorLon((left + right + (padding.right - padding.left) / worldPoints) / 2),
      lat: mercatorLat((top + bottom + (padding.bottom - padding.top) / worldPoints) / 2),
    },
  };
}

/** Google's camera reads `zoom` and Apple's `altitude`. Given neither, both keep their scale. */
export function nativeCamera(camera: SceneCamera, size: MapSize): Camera {
  const { centre, zoom, headingDeg = 0 } = centred(camera, size);
  const aim = { center: toLatLng(centre), heading: headingDeg, pitch: 0 };
  if (zoom === undefined) return aim;
  return {
    ...aim,
    zoom,
    altitude: (metresPerPointIn({ centre, zoom }) * size.height) / 2 / APPLE_HALF_VIEW,
  };
}

export const firstCamera = (camera: SceneCamera, size: MapSize): Camera =>
  nativeCamera({ zoom: CLOSEST_FIT_ZOOM, ...camera }, size);

/** A region spans the corners of the view, so it is wider when the map is turned. */
export function viewportOf(
  region: Region,
  { width, height }: MapSize,
  headingDeg: number,
): MapViewport {
  const turn = headingDeg * RADIANS;
  const spanPoints = width * Math.abs(Math.cos(turn)) + height * Math.abs(Math.sin(turn));
  const spanDeg = (region.longitudeDelta + 360) % 360 || 360;
  return {
    centre: fromLatLng(region),
    zoom: Math.log2((360 * spanPoints) / (TILE_POINTS * spanDeg)),
  };
}
