import type { SceneLine } from '../../platform/mapScene';

const NONE: SceneLine[] = [];

export const useTrackLines = (): SceneLine[] => NONE; // SLOT
