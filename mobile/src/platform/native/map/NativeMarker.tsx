import { memo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { MarkerView } from '../../MarkerView';
import type { SceneMarker } from '../../mapScene';
import { fromLatLng, toLatLng } from './nativeCamera';

interface NativeMarkerProps {
  marker: SceneMarker;
  /** Apple Maps cannot turn a marker, so its view is turned by this much. */
  screenHeadingDeg: number;
  /** How far a finger may slip, at the present zoom, and still be holding rather than dragging. */
  slipM: () => number;
  onTouched: () => void;
  pressUnder: RefObject<((at: LatLon) => void) | undefined>;
}

export const NativeMarker = memo(function NativeMarker({
  marker,
  screenHeadingDeg,
  slipM,
  onTouched,
  pressUnder,
}: NativeMarkerProps): ReactElement {
  const { at, width, height, headingDeg, onPress, onLongPress, onDragEnd } = marker;
  const pickedUpAt = useRef<LatLon>(undefined);
  const [drops, setDrops] = useState(0);

  // Both maps begin a drag with a long press, and Google's marker jumps as it is picked up.
  const drop = (to: LatLon): void => {
    const moved = distanceM(pickedUpAt.current ?? to, to) > slipM();
    pickedUpAt.current = undefined;
    onTouched();
    setDrops(drops + 1);
    if (moved) onDragEnd?.(to);
    else onLongPress?.();
  };

  return (
    <Marker
      // A dropped marker stays where it fell until it is made anew.
      key={`${marker.look} ${drops}`}
      coordinate={toLatLng(at)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.zIndex}
      flat={headingDeg !== undefined}
      rotation={headingDeg}
      accessibilityLabel={marker.label}
      accessibilityRole={onPress ? 'button' : 'image'}
      draggable={onDragEnd !== undefined}
      onDrag={({ nativeEvent }) => (pickedUpAt.current ??= fromLatLng(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => drop(fromLatLng(nativeEvent.coordinate))}
      onPress={() => {
        onTouched();
        if (onPress) onPress();
        else pressUnder.current?.(at);
      }}
    >
      <View collapsable={false} style={{ width, height }}>
        <View
          style={Platform.OS === 'ios' && { transform: [{ rotate: `${screenHeadingDeg}deg` }] }}
        >
          <MarkerView marker={marker} />
        </View>
      </View>
    </Marker>
  );
});
