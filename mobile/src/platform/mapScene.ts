import type { ReactElement } from 'react';
import type { Bounds } from '@dustline/core/geo/bounds';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { metresPerPoint } from '@dustline/core/map/mercator';
import type { MapLayer } from '@dustline/core/schemas/region';

export interface SceneTiles {
  layer: MapLayer;
  /** With `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** The `FileStore` folder in which the map keeps what it fetches, as `z/x/y`. */
  cacheFolder: string;
  /** Fetch nothing, and enlarge a stored parent in place of a missing tile. */
  offline: boolean;
}

/** One stroke. Later ones are drawn on top, so an outline is a stroke of its own. */
export interface SceneLine {
  id: string;
  points: readonly LinePoint[];
  color: string;
  width: number;
  /** Dash and gap, in points. */
  dash?: readonly [number, number];
}

/** A view centred on a place. A canvas redraws a marker only when it is a new object. */
export interface SceneMarker {
  id: string;
  at: LatLon;
  label: string;
  view: ReactElement;
  /** Changes whenever `view` would look different, because Android draws a snapshot of it. */
  look: string;
  width: number;
  height: number;
  /** Turns the view so that its top points to this compass heading. */
  headingDeg?: number;
  zIndex?: number;
  onPress?: () => void;
  /** Held and let go without moving. */
  onLongPress?: () => void;
  onDragEnd?: (to: LatLon) => void;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Fitting a very short line goes no closer than this. */
export const CLOSEST_FIT_ZOOM = 16;

/** A canvas moves whenever it gets a new camera object. Zoom is that of the 256-point XYZ grid. */
export type SceneCamera =
  { centre: LatLon; zoom?: number; headingDeg?: number } | { bounds: Bounds; padding: Insets };

export interface MapScene {
  tiles: SceneTiles;
  lines: readonly SceneLine[];
  markers: readonly SceneMarker[];
  camera: SceneCamera;
}

export interface MapViewport {
  centre: LatLon;
  zoom: number;
}

export const metresPerPointIn = ({ centre, zoom }: MapViewport): number =>
  metresPerPoint(zoom, centre.lat);

/** A canvas fills its parent. */
export interface MapCanvasProps {
  scene: MapScene;
  interactive: boolean;
  /** Another screen is in front of it. */
  covered?: boolean;
  /** Darkens the tiles for the night, and leaves lines and markers bright. */
  dimmed?: boolean;
  onPress?: (at: LatLon) => void;
  onLongPress?: (at: LatLon) => void;
  /** The rider began to drag the map. */
  onPan?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}
