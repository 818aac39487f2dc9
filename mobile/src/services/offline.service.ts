import type { Feature } from './pulse.service';

export const offlineFeature: Feature = {}; // SLOT
