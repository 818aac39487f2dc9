import { enrichmentFeature } from './library/enrichment.service';
import { guidanceFeature } from './guidance/guidance.service';
import { libraryFeature } from './library/library.service';
import { liveFeature } from './live/live.service';
import { locationFeature } from './location.service';
import { mapFeature } from './map.service';
import { offlineFeature } from './offline/offline.service';
import { placeFeature } from './places/place.service';
import { plannerFeature } from './planner/planner.service';
import type { Feature } from './pulse.service';
import { recordingFeature } from './recording/recording.service';
import { ridersFeature } from './riders/riders.service';
import { crewFeature } from './riders/crew.service';
import { sosFeature } from './live/sos.service';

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
