import { createStore, type StoreApi } from 'zustand';
import type { MapLayer, RegionInfo } from '@dustline/core/schemas/region';
import type { MapViewport, SceneCamera } from '../platform/mapScene';

export interface MapState {
  layer: MapLayer;
  region?: RegionInfo;
  /** What the last map that the rider could move was showing. */
  viewport?: MapViewport;
  /** Where the home map was last asked to look. */
  focus?: SceneCamera;
}

export const createMapStore = (): StoreApi<MapState> => createStore(() => ({ layer: 'street' }));
