import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  amountOf,
  dayAmountSchema,
  lengthOf,
  steppedLength,
} from '@dustline/core/collection/dayLength';
import type { DayLength } from '@dustline/core/collection/days';
import { AppText } from '../../components/kit/AppText';
import { Chips } from '../../components/kit/Chips';
import { ask } from '../../components/kit/prompts';
import { Stepper } from '../../components/kit/Stepper';
import { Touchable } from '../../components/kit/Touchable';
import { sizes } from '../../config/theme';
import { useSession, useUnits } from '../../hooks/useSession';

const MEASURES = [
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Riding time' },
] as const;

interface DayLengthPickerProps {
  length: DayLength;
  onChange: (length: DayLength) => void;
  onMeasure: (measure: 'distance' | 'time') => void;
}

export function DayLengthPicker({
  length,
  onChange,
  onMeasure,
}: DayLengthPickerProps): ReactElement {
  const session = useSession();
  const units = useUnits();
  const measure = 'distanceM' in length ? 'distance' : 'time';
  const unit = measure === 'time' ? 'h' : units;
  const amount = amountOf(length, units);
  const type = (): Promise<boolean> =>
    ask(session, {
      title: 'Length of a day',
      confirmLabel: 'Set',
      field: {
        label: `${{ h: 'Hours', km: 'Kilometres', mi: 'Miles' }[unit]} a day`,
        schema: dayAmountSchema,
        initial: String(amount),
        keyboardType: 'decimal-pad',
      },
      onConfirm: (text) => onChange(lengthOf(measure, Number(text), units)),
    });
  return (
    <>
      <Chips
        label="Measure a day"
        options={MEASURES}
        value={measure}
        onChange={(chosen) => chosen !== measure && onMeasure(chosen)}
      />
      <Stepper
        less={{ label: 'Shorter days', onPress: () => onChange(steppedLength(length, -1, units)) }}
        more={{ label: 'Longer days', onPress: () => onChange(steppedLength(length, 1, units)) }}
      >
        <Touchable label={`${amount} ${unit} a day`} onPress={type} style={styles.amount}>
          <AppText variant="figure" color="highlight" centred>
            {amount}
            <AppText variant="row" color="secondary" tight>{` ${unit} a day`}</AppText>
          </AppText>
        </Touchable>
      </Stepper>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
