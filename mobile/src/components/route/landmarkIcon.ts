import type { Landmark } from '@dustline/core/schemas/route';
import type { IconName } from '../kit/Icon';

const ICON_BY_WORD: [RegExp, IconName][] = [
  [/\b(gas|fuel|petrol)/i, 'fuel'],
  [/\b(danger|hazard|warning|caution|skull)/i, 'warning'],
  [/\bcamp/i, 'bonfire'],
  [/\b(lodg|hotel|motel|hostel)/i, 'bed'],
  [/\b(restaurant|food|cafe|lunch)/i, 'restaurant'],
  [/\b(water|ford)/i, 'water'],
  [/\b(scenic|view)/i, 'camera'],
];

/** Files name their symbols freely, so the icon goes by the words. */
export const landmarkIcon = ({ symbol = '', name = '' }: Landmark): IconName =>
  ICON_BY_WORD.find(([words]) => words.test(`${symbol} ${name}`))?.[1] ?? 'location';
