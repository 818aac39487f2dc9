import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinePoint } from '@dustline/core/geo/point';
import { radius, sizes } from '../../config/theme';
import { fitLine } from './cameras';
import { RideMap, type RideMapProps } from './RideMap';

interface MapPreviewProps extends Pick<RideMapProps, 'lines' | 'markers'> {
  fit: readonly LinePoint[];
}

export function MapPreview({ fit, ...scene }: MapPreviewProps): ReactElement {
  const camera = useMemo(() => fitLine(fit), [fit]);
  return (
    <View style={styles.frame}>
      <RideMap preview camera={camera} {...scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.mapPreview,
    borderRadius: radius.panel,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
