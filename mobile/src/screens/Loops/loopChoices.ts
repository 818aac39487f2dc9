import { compassPoint } from '@dustline/core/navigation/phrases';
import type { Units } from '@dustline/core/schemas/user';
import { formatDuration } from '@dustline/core/text/units';
import type { ChipOption } from '../../components/kit/Chips';
import type { LoopWishes } from '../../stores/loopStore';
import { PROFILE_CHOICES } from '../Planner/choices';

export const MEASURES: ChipOption<LoopWishes['by']>[] = [
  { value: 'time', label: 'Riding time' },
  { value: 'distance', label: 'Distance' },
];

export const STEPS = {
  durationS: [0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10].map((hours) => hours * 3600),
  distance: [10, 20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 400, 500],
};

export const HEADINGS: ChipOption<number | 'any'>[] = [
  { value: 'any', label: 'Any way' },
  { value: 0, label: 'N' },
  { value: 90, label: 'E' },
  { value: 180, label: 'S' },
  { value: 270, label: 'W' },
];

export const wishedLength = ({ by, durationS, distance }: LoopWishes, units: Units): string =>
  by === 'time' ? formatDuration(durationS).replace(' 0 min', '') : `${distance} ${units}`;

export const wishesSummary = (wishes: LoopWishes, units: Units): string =>
  [
    wishedLength(wishes, units),
    PROFILE_CHOICES.find(({ value }) => value === wishes.profile)?.label,
    wishes.headingDeg !== undefined && compassPoint(wishes.headingDeg),
  ]
    .filter(Boolean)
    .join(' · ');
