import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, sizes, space, textScale, typography } from '../../config/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

/** Narrows the list under it as the rider types. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Row gap="sm" style={styles.capsule}>
      <Icon name="search" size={sizes.smallIcon} color="quiet" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={textScale.roomy}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value ? (
        <Touchable label="Clear the search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" size={sizes.smallIcon} color="secondary" />
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  input: {
    ...typography.ride,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.text,
    outlineWidth: 0,
  },
  clear: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
