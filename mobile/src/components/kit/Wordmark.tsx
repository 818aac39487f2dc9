import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_MARK } from '../../config/brand';
import { colors, fonts } from '../../config/theme';
import { Row } from './Layout';

export function Wordmark({ size }: { size: number }): ReactElement {
  const markSize = size * 1.4;
  return (
    <Row accessible role="img" aria-label="Dustline" gap="sm">
      <Svg width={markSize} height={markSize} viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}>
        <Path
          d={BRAND_MARK.peaks}
          fill={BRAND_MARK.palette.peaks}
          stroke={BRAND_MARK.palette.peaks}
          strokeWidth={BRAND_MARK.trailWidth}
          strokeLinejoin="round"
        />
        <Path
          d={BRAND_MARK.trail}
          fill="none"
          stroke={BRAND_MARK.palette.trail}
          strokeWidth={BRAND_MARK.trailWidth}
          strokeLinecap="round"
        />
        <Circle {...BRAND_MARK.rider} fill={BRAND_MARK.palette.rider} />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.word, { fontSize: size, letterSpacing: -size / 24 }]}
      >
        Dust<Text style={styles.line}>line</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  word: { fontFamily: fonts.heavy, color: colors.text },
  line: { color: colors.highlight },
});
