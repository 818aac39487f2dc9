import type { FoundPlace } from '../../stores/placeStore';
import type { IconName } from '../kit/Icon';

export const PLACE_KINDS: Record<FoundPlace['kind'], { label: string; icon: IconName }> = {
  fuel: { label: 'Fuel', icon: 'fuel' },
  food: { label: 'Food', icon: 'restaurant' },
  city: { label: 'City', icon: 'business' },
  town: { label: 'Town', icon: 'business' },
  village: { label: 'Village', icon: 'home' },
  hamlet: { label: 'Hamlet', icon: 'home' },
  pass: { label: 'Pass', icon: 'trail-sign' },
  peak: { label: 'Peak', icon: 'triangle' },
  position: { label: 'Coordinates', icon: 'location' },
};

/** Only fuel and food can lack a name. */
export const titleOf = ({ name, kind }: FoundPlace): string =>
  name ?? (kind === 'fuel' ? 'Fuel station' : 'Place to eat');
