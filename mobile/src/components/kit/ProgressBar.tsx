import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.bar}>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.round, backgroundColor: colors.raised, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.accent },
});
