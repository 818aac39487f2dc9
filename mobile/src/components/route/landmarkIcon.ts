import { landmarkKind, type LandmarkKind } from '@dustline/core/landmarks/kinds';
import type { Landmark } from '@dustline/core/schemas/route';
import type { IconName } from '../kit/Icon';

const ICONS: Record<LandmarkKind, IconName> = {
  hazard: 'warning',
  fuel: 'fuel',
  camp: 'bonfire',
  lodging: 'bed',
  food: 'restaurant',
  water: 'water',
  repair: 'construct',
  shop: 'cart',
  hospital: 'medkit',
  ferry: 'boat',
  view: 'camera',
  information: 'information',
  other: 'location',
};

export const landmarkIcon = (landmark: Landmark): IconName => ICONS[landmarkKind(landmark)];
