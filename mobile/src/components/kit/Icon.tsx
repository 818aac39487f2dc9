import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes, type ColorName } from '../../config/theme';

export type IconName = keyof typeof Ionicons.glyphMap | 'fuel';

// Ionicons has no fuel pump.
const FUEL_PUMP =
  'M6 2.5h6.5a2 2 0 0 1 2 2V11h1a2.5 2.5 0 0 1 2.5 2.5v3.7a.8.8 0 0 0 1.6 0V10h-1.8V7.2L16 5.4l1.2-1.2 4.1 4v9a2.5 2.5 0 0 1-5 0v-3.7a.8.8 0 0 0-.8-.8h-1v6.8h1v2H3v-2h1v-15a2 2 0 0 1 2-2zM6.5 5v4.5H12V5z';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {name === 'fuel' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={FUEL_PUMP} fill={colors[color]} fillRule="evenodd" />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
