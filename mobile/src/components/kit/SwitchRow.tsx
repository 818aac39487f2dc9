import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'leading' | 'bare'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be worked with gloves. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>
            {value && <Icon name="checkmark" size={sizes.smallIcon} color="ink" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.control,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
