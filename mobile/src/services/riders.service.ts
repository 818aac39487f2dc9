import type { Feature } from './pulse.service';

export const ridersFeature: Feature = {}; // SLOT
