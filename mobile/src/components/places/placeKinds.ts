import { distanceM, type LatLon } from '@dustline/core/geo/point';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance, formatHeight } from '@dustline/core/text/units';
import { LANDMARK_KINDS, type LandmarkKind } from '@dustline/core/landmarks/kinds';
import type { FoundPlace } from '../../stores/placeStore';
import type { IconName } from '../kit/Icon';

interface KindLook {
  label: string;
  icon: IconName;
  /** The title of one that has no name. */
  unnamed?: string;
}

const marked = (kind: LandmarkKind, icon: IconName, unnamed?: string): KindLook => ({
  label: LANDMARK_KINDS[kind].label,
  icon,
  unnamed,
});

export const PLACE_KINDS: Record<FoundPlace['kind'], KindLook> = {
  fuel: marked('fuel', 'fuel', 'Fuel station'),
  food: marked('food', 'restaurant', 'Place to eat'),
  camp: marked('camp', 'bonfire', 'Campsite'),
  lodging: marked('lodging', 'bed', 'Place to sleep'),
  water: marked('water', 'water', 'Drinking water'),
  repair: marked('repair', 'construct', 'Workshop'),
  shop: marked('shop', 'cart'),
  hospital: marked('hospital', 'medkit'),
  hazard: marked('hazard', 'warning'),
  ferry: marked('ferry', 'boat'),
  view: marked('view', 'camera'),
  information: marked('information', 'information'),
  other: marked('other', 'location'),
  city: { label: 'City', icon: 'business' },
  town: { label: 'Town', icon: 'business' },
  village: { label: 'Village', icon: 'home' },
  hamlet: { label: 'Hamlet', icon: 'home' },
  pass: { label: 'Pass', icon: 'trail-sign' },
  peak: { label: 'Peak', icon: 'triangle' },
  rider: { label: 'Rider', icon: 'person' },
  position: { label: 'Coordinates', icon: 'location' },
};

export const titleOf = ({ name, kind }: FoundPlace): string =>
  name ?? PLACE_KINDS[kind].unnamed ?? PLACE_KINDS[kind].label;

export const describePlace = (
  place: FoundPlace,
  origin: (LatLon & { isRider: boolean }) | undefined,
  units: Units,
): string =>
  [
    PLACE_KINDS[place.kind].label,
    place.ele !== undefined && `${formatHeight(place.ele, units)} high`,
    origin?.isRider && `${formatDistance(distanceM(origin, place), units)} away`,
  ]
    .filter(Boolean)
    .join(' · ');
