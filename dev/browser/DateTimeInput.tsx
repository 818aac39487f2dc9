import { format } from 'date-fns/format';
import type { CSSProperties, ReactElement } from 'react';
import { colors, fonts, radius, sizes, space, typography } from '@dustline/mobile/src/config/theme';
import type { DateTimeInputProps } from '@dustline/mobile/src/platform/phone';

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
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
