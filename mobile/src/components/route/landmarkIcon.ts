import { landmarkKind } from '@dustline/core/landmarks/kinds';
import type { Landmark } from '@dustline/core/schemas/route';
import type { IconName } from '../kit/Icon';
import { PLACE_KINDS } from '../places/placeKinds';

export const landmarkIcon = (landmark: Landmark): IconName =>
  PLACE_KINDS[landmarkKind(landmark)].icon;
