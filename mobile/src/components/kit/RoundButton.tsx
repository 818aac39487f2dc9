import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  active?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  /** For headers and panels. The full size is for gloves, over the map. */
  small?: boolean;
  /** Widens the circle to a pill that shows the label. */
  captioned?: boolean;
}

export function RoundButton({
  icon,
  active,
  small,
  captioned,
  ...props
}: RoundButtonProps): ReactElement {
  const color = active ? 'ink' : 'text';
  return (
    <Touchable
      {...props}
      style={[
        styles.circle,
        small && styles.small,
        active && styles.active,
        captioned && styles.pill,
      ]}
    >
      <Icon name={icon} color={color} />
      {captioned && (
        <AppText variant="row" color={color} numberOfLines={1} style={styles.caption}>
          {props.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: sizes.control,
    height: sizes.control,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.glass,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: {
    minWidth: sizes.touch,
    height: sizes.touch,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  active: { backgroundColor: colors.accent },
  pill: { flexShrink: 1, paddingLeft: space.md, paddingRight: space.lg, gap: space.sm },
  caption: { flexShrink: 1 },
});
