import type { Feature } from './pulse.service';

export const placeFeature: Feature = {}; // SLOT
