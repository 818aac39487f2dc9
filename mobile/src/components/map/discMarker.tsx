import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '../../config/theme';
import type { SceneMarker } from '../../platform/mapScene';
import { AppText } from '../kit/AppText';
import { Icon, type IconName } from '../kit/Icon';

interface Disc {
  text?: string;
  icon?: IconName;
  ground?: ColorName;
  ink?: ColorName;
  size?: number;
}

/** A round marker with a number or an icon, inside a target large enough for a thumb. */
export function discMarker(
  marker: Omit<SceneMarker, 'view' | 'look' | 'width' | 'height'>,
  { text, icon, ground = 'ink', ink = 'text', size = sizes.avatar }: Disc,
): SceneMarker {
  const target = Math.max(size, sizes.touch);
  const disc = {
    minWidth: size,
    height: size,
    backgroundColor: colors[ground],
    borderColor: colors[ink],
  };
  return {
    ...marker,
    width: target,
    height: target,
    look: [text, icon, ground, ink, size].join(),
    view: (
      <View style={[styles.centre, { width: target, height: target }]}>
        <View style={[styles.centre, styles.disc, disc]}>
          {icon && <Icon name={icon} size={size / 2 + space.hair} color={ink} />}
          {text ? (
            <AppText variant="chip" color={ink} allowFontScaling={false}>
              {text}
            </AppText>
          ) : null}
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.round, borderWidth: space.hair },
});
