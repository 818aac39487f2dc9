import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, sizes, space, textScale, typography } from '../../config/theme';
import { usePhone } from '../../hooks/useApp';
import { Labelled } from './Labelled';

interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Lets the sheet around it make room for the keyboard. */
  inSheet?: boolean;
  /** Large and letter-spaced, for a sign-in or invite code. */
  code?: boolean;
}

export function Field({ label, error, inSheet, code, ...props }: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { SheetTextInput } = usePhone();
  const Input = inSheet ? SheetTextInput : TextInput;
  return (
    <Labelled label={label} error={error}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={textScale.roomy}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          code && styles.code,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
        {...props}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.handle,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.ride.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, paddingVertical: space.lg, textAlignVertical: 'top' },
  code: {
    fontFamily: fonts.heavy,
    fontSize: typography.figure.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.error },
});
