import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, opacity } from '../../../config/theme';

interface HoldRingProps {
  size: number;
  progress: number;
  children: ReactNode;
}

const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = { r: RADIUS, fill: 'none', stroke: colors.text, strokeWidth: 6 };

export function HoldRing({ size, progress, children }: HoldRingProps): ReactElement {
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} opacity={opacity.faint} />
        <Circle {...RING} strokeDasharray={[progress * LENGTH, LENGTH]} transform="rotate(-90)" />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
