import type { Feature } from './pulse.service';

export const sosFeature: Feature = {}; // SLOT
