import type { Feature } from './pulse.service';

export const libraryFeature: Feature = {}; // SLOT
