import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { Avoidable, RouteOptions } from '@dustline/core/schemas/routeOptions';
import { ToggleChips, type ChipOption } from '../kit/Chips';

export const AVOID_CHOICES: ChipOption<Avoidable>[] = [
  { value: 'toll', label: 'Avoid tolls' },
  { value: 'motorway', label: 'Avoid motorways' },
  { value: 'ferry', label: 'Avoid ferries' },
];
const CHOICES: ChipOption<Avoidable | 'bends'>[] = [
  { value: 'bends', label: 'More bends' },
  ...AVOID_CHOICES,
];

const chosenOf = ({ bends, avoid = [] }: RouteOptions): (Avoidable | 'bends')[] =>
  bends ? ['bends', ...avoid] : avoid;

export const formatRideDate = (date: string): string => format(parseISO(date), 'EEE d MMM yyyy');

export const optionsSummary = (options: RouteOptions = {}): string =>
  [
    ...(options.date ? [`For ${formatRideDate(options.date)}`] : []),
    ...CHOICES.filter(({ value }) => chosenOf(options).includes(value)).map(({ label }) => label),
  ].join(' · ');

interface RoadChoicesProps {
  options: RouteOptions;
  onChange: (options: Pick<RouteOptions, 'bends' | 'avoid'>) => void;
}

export function RoadChoices({ options, onChange }: RoadChoicesProps): ReactElement {
  return (
    <ToggleChips
      label="Roads"
      options={CHOICES}
      values={chosenOf(options)}
      onChange={(chosen) =>
        onChange({
          bends: chosen.includes('bends'),
          avoid: chosen.filter((one) => one !== 'bends'),
        })
      }
    />
  );
}
