import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Layout';

export function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.md, height: space.md, borderRadius: radius.round },
});
