import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactElement } from 'react';
import { colors, fonts, radius, sizes, space, typography } from '@dustline/mobile/src/config/theme';
import type { DateTimeInputProps } from '@dustline/mobile/src/platform/phone';

export function DateTimeInput({
  label,
  value,
  dateOnly,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={dateOnly ? 'date' : 'datetime-local'}
      aria-label={label}
      value={format(value, dateOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={style}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  height: sizes.control,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colors.handle}`,
  borderRadius: radius.field,
  background: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  font: `${typography.ride.fontSize}px ${fonts.medium}`,
};
