import type { SceneMarker } from '../../platform/mapScene';

const NONE: SceneMarker[] = [];

export const usePlaceMarkers = (): SceneMarker[] => NONE; // SLOT
