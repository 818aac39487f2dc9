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

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'ink' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={sizes.smallIcon} color={color} />}
            <AppText variant="chip" color={color} tight>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    backgroundColor: colors.raised,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  chosen: { backgroundColor: colors.accent },
});
