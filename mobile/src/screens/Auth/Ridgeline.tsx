import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/kit/AppText';
import { Column } from '../../components/kit/Layout';
import { Wordmark } from '../../components/kit/Wordmark';
import { colors, opacity, sizes, space } from '../../config/theme';

const FAR_RANGE = 'M0 118l38-34 26 18 52-62 40 44 22-14 34 26 56-70 44 52 26-16 62 58v120H0z';
const NEAR_RANGE = 'M0 176l56-42 44 20 62-40 38 10 62-56 58 62 30-10 50 44v76H0z';
const FOOTHILLS = 'M0 214q90-34 190-6t210-14v47H0z';
const SWITCHBACKS =
  'M70 236c60-8 190-12 196-30s-118-14-112-32 140-8 140-26-84-10-78-24 44-10 46-34';

/** The welcome picture: a pass at dusk, under the wordmark. */
export function Ridgeline(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.ink, colors.accentWash, colors.accent]}
      locations={[0, 0.6, 1]}
      style={styles.sky}
    >
      <Column gap="sm" style={styles.words}>
        <Wordmark size={sizes.touch} />
        <AppText variant="ride" color="secondary" centred>
          Road and dirt, with or without signal.
        </AppText>
      </Column>
      <View aria-hidden style={styles.ranges}>
        <Svg width="100%" height="100%" viewBox="0 0 400 240" preserveAspectRatio="xMidYMax slice">
          <Path d={FAR_RANGE} fill={colors.raised} />
          <Path d={NEAR_RANGE} fill={colors.card} />
          <Path d={FOOTHILLS} fill={colors.ink} />
          <Path
            d={SWITCHBACKS}
            fill="none"
            stroke={colors.highlight}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Circle cx={262} cy={90} r={14} fill={colors.live} opacity={opacity.faint} />
          <Circle cx={262} cy={90} r={6} fill={colors.live} />
        </Svg>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, marginHorizontal: -space.gutter },
  words: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.gutter },
  ranges: { width: '100%', aspectRatio: 400 / 220, marginBottom: -1 },
});
