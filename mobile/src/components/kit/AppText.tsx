import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textScale, typography, type ColorName } from '../../config/theme';

const IsTight = createContext(false);

/** Limits how far the text inside grows, where more would bury the map or break a row. */
export function TightText({ children }: { children: ReactNode }): ReactElement {
  return <IsTight value>{children}</IsTight>;
}

const USUAL_COLORS: Partial<Record<string, ColorName>> = { caption: 'secondary', label: 'quiet' };

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centred?: boolean;
  /** As inside `TightText`. */
  tight?: boolean;
}

export function AppText({
  variant = 'body',
  color = USUAL_COLORS[variant] ?? 'text',
  centred,
  tight,
  style,
  ...props
}: AppTextProps): ReactElement {
  const type = typography[variant];
  const isTight = use(IsTight) || tight || type.fontSize > typography.section.fontSize;
  const isHuge = type.fontSize >= typography.rideFigure.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={textScale[isHuge ? 'none' : isTight ? 'tight' : 'roomy']}
      style={[styles.within, type, { color: colors[color] }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A long word breaks, and does not push its neighbours off the screen.
  within: { minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
