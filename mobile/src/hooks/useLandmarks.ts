import type { Landmark, Route } from '@dustline/core/schemas/route';
import { useFeature } from './useSession';

const NO_LANDMARKS: Landmark[] = [];

/** The marked places along a route, kept current. */
export const useLandmarks = (route: Route | undefined): Landmark[] =>
  useFeature('landmarks', ({ landmarksOf }) => (route ? landmarksOf(route) : NO_LANDMARKS));
