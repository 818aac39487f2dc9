import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  primary: { ground: 'accent', text: 'ink' },
  secondary: { ground: 'raised', text: 'text' },
  danger: { ground: 'sos', text: 'text' },
  plain: { ground: undefined, text: 'highlight' },
  plainDanger: { ground: undefined, text: 'error' },
} satisfies Record<string, { ground?: ColorName; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const { ground, text } = TONES[tone];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={sizes.smallIcon} color={text} />
      )}
      <AppText variant="row" color={text} centred tight style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radius.field,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flex: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1, paddingVertical: space.xs },
});
