import { create } from 'zustand';
import type { MapLayer, RegionInfo } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import type { MapViewport, SceneCamera } from '../platform/mapScene';

interface MapState {
  layer: MapLayer;
  region?: RegionInfo;
  /** The route on the home map: one of the rider's own, or an event's. */
  activeRoute?: Route;
  /** What the last map that the rider could move was showing. */
  viewport?: MapViewport;
  /** Where the home map was last asked to look. */
  focus?: SceneCamera;
}

export const useMapStore = create<MapState>(() => ({ layer: 'street' }));

export const focusHomeMap = (focus: SceneCamera): void => useMapStore.setState({ focus });
