import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { colors } from '../../config/theme';
import type { DateTimeInputProps } from '../phone';

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const picker = { value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  // Android has no picker for both at once. Each of its two keeps the other's part of the value.
  return (
    <Row role="group" aria-label={label} gap="sm">
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          mode="datetime"
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      ) : (
        <>
          <Button
            grow
            tone="secondary"
            icon="calendar"
            label={format(value, 'EEE d MMM')}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
          />
          <Button
            grow
            tone="secondary"
            icon="time"
            label={format(value, 'HH:mm')}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time' })}
          />
        </>
      )}
    </Row>
  );
}
