import type { Feature } from './pulse.service';

export const liveFeature: Feature = {}; // SLOT
