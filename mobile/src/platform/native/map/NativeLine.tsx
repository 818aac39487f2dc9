import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { SceneLine } from '../../mapScene';

interface NativeLineProps {
  line: SceneLine;
  zIndex: number;
}

export const NativeLine = memo(function NativeLine({
  line,
  zIndex,
}: NativeLineProps): ReactElement {
  // Android measures dashes in pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={line.points.map(([latitude, longitude]) => ({ latitude, longitude }))}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap={line.dash ? 'butt' : 'round'}
      lineDashPattern={line.dash?.map((length) => length * dashScale)}
      zIndex={zIndex}
    />
  );
});
