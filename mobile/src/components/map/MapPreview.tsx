import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { LinePoint } from '@dustline/core/geo/point';
import { colors, radius, sizes, space } from '../../config/theme';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { fitLine } from './cameras';
import { RideMap, type RideMapProps } from './RideMap';

interface MapPreviewProps extends Pick<RideMapProps, 'lines' | 'markers'> {
  title: string;
  fit: readonly LinePoint[];
}

/** What the FullMap screen shows. Markers hold views, which a screen's params must not. */
export const useEnlargedPreview = create<MapPreviewProps>(() => ({ title: '', fit: [] }));

export function MapPreview(props: MapPreviewProps): ReactElement {
  const { fit, lines, markers } = props;
  const navigation = useNavigation();
  const camera = useMemo(() => fitLine(fit), [fit]);
  const enlarge = (): void => {
    useEnlargedPreview.setState(props, true);
    navigation.navigate('FullMap');
  };
  return (
    <View>
      <View style={styles.frame}>
        <RideMap preview camera={camera} lines={lines} markers={markers} />
      </View>
      <Touchable label="Enlarge the map" onPress={enlarge} style={StyleSheet.absoluteFill}>
        <View style={styles.hint}>
          <Icon name="expand" size={sizes.smallIcon} />
        </View>
      </Touchable>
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
  hint: {
    alignSelf: 'flex-end',
    margin: space.sm,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.glass,
  },
});
