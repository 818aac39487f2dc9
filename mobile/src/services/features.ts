import { enrichmentFeature } from './enrichment.service';
import { guidanceFeature } from './guidance.service';
import { libraryFeature } from './library.service';
import { liveFeature } from './live.service';
import { locationFeature } from './location.service';
import { mapFeature } from './map.service';
import { offlineFeature } from './offline.service';
import { placeFeature } from './place.service';
import { plannerFeature } from './planner.service';
import type { Feature } from './pulse.service';
import { recordingFeature } from './recording.service';
import { ridersFeature } from './riders.service';
import { crewFeature } from './riders/crew.service';
import { sosFeature } from './sos.service';

/** In opening order. Location is last, so that it finds out who still needs the running task. */
export const FEATURES: readonly Feature[] = [
  mapFeature,
  libraryFeature,
  offlineFeature,
  placeFeature,
  plannerFeature,
  enrichmentFeature,
  recordingFeature,
  guidanceFeature,
  ridersFeature,
  liveFeature,
  crewFeature,
  sosFeature,
  locationFeature,
];
