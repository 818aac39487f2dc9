import type { LegMode, RidingProfile } from '@dustline/core/schemas/route';
import type { ChipOption } from '../../components/kit/Chips';

export const LEG_MODES: ChipOption<LegMode>[] = [
  { value: 'manual', label: 'Manual' },
  { value: 'smart', label: 'Smart' },
  { value: 'straight', label: 'Straight' },
];

export const PROFILE_CHOICES: (ChipOption<RidingProfile> & { detail: string })[] = [
  { value: 'road', label: 'Road', detail: 'Keeps to paved roads where it can.' },
  {
    value: 'offroad',
    label: 'Off-road',
    detail: 'Prefers gravel and firm tracks that a loaded big bike can ride.',
  },
  { value: 'hard', label: 'Hard', detail: 'Also seeks out rough tracks.' },
  {
    value: 'trail',
    label: 'Trail',
    detail: 'Also takes narrow paths, where motorcycles are expressly allowed.',
  },
];
