import type { Feature } from './pulse.service';

export const recordingFeature: Feature = {}; // SLOT
