import type { Feature } from './pulse.service';

export const guidanceFeature: Feature = {}; // SLOT
