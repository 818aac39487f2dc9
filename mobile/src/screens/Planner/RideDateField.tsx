import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { localDate } from '@dustline/core/text/dates';
import { Button } from '../../components/kit/Button';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { usePhone } from '../../hooks/useApp';

interface RideDateFieldProps {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function RideDateField({ date, onChange }: RideDateFieldProps): ReactElement {
  const { clock, DateTimeInput } = usePhone();
  return (
    <>
      <SwitchRow
        bare
        title="Ride date"
        detail={
          date
            ? 'Keeps to ways that are open that day.'
            : 'With none, seasonal closures are only marked.'
        }
        value={!!date}
        onChange={(isOn) => onChange(isOn ? localDate(clock.now()) : undefined)}
      />
      {date && (
        <DateTimeInput
          dateOnly
          label="Day of the ride"
          value={parseISO(date)}
          onChange={(day) => onChange(localDate(day.getTime()))}
          renderOpener={(opener) => <Button grow tone="secondary" {...opener} />}
        />
      )}
    </>
  );
}
