import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import type { DateTimeInputProps } from '../phone';

export function DateTimeInput({
  label,
  value,
  dateOnly,
  onChange,
  renderOpener,
}: DateTimeInputProps): ReactElement {
  const picker = { value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  // Android has no picker for both at once. Each of its two keeps the other's part of the value.
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          mode={dateOnly ? 'date' : 'datetime'}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      ) : (
        <>
          {renderOpener({
            icon: 'calendar',
            label: format(value, 'EEE d MMM'),
            onPress: () => DateTimePickerAndroid.open({ ...picker, mode: 'date' }),
          })}
          {!dateOnly &&
            renderOpener({
              icon: 'time',
              label: format(value, 'HH:mm'),
              onPress: () => DateTimePickerAndroid.open({ ...picker, mode: 'time' }),
            })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
