import type { Feature } from './pulse.service';

export const plannerFeature: Feature = {}; // SLOT
