import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps extends Omit<ChipOption<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress: () => void;
}

function Chip({ role, label, icon, disabled, chosen, onPress }: ChipProps): ReactElement {
  const color = chosen ? 'ink' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={sizes.smallIcon} color={color} />}
      <AppText variant="chip" color={color} centred tight numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="radio"
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface ToggleChipsProps<Value> extends Pick<ChipsProps<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any number of a few. */
export function ToggleChips<Value extends string>({
  label,
  options,
  values,
  onChange,
}: ToggleChipsProps<Value>): ReactElement {
  return (
    <Row role="group" aria-label={label} gap="sm" wrap>
      {options.map(({ value, ...option }) => {
        const chosen = values.includes(value);
        return (
          <Chip
            key={value}
            {...option}
            role="checkbox"
            icon={chosen ? 'checkbox' : 'square-outline'}
            chosen={chosen}
            onPress={() =>
              onChange(chosen ? values.filter((other) => other !== value) : [...values, value])
            }
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.raised,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1, paddingVertical: space.xs },
  chosen: { backgroundColor: colors.accent },
});
