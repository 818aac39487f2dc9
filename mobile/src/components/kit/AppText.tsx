import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...props
}: AppTextProps): ReactElement {
  const type = typography[variant];
  return (
    <Text
      // Text that is already large grows less with the system's setting.
      maxFontSizeMultiplier={type.fontSize > typography.section.fontSize ? 1.15 : 1.4}
      style={[type, { color: colors[color] }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
