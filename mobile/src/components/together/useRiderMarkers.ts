import type { SceneMarker } from '../../platform/mapScene';

const NONE: SceneMarker[] = [];

export const useRiderMarkers = (): SceneMarker[] => NONE; // SLOT
