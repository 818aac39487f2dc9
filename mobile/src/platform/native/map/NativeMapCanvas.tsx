import {
  Fragment,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@dustline/core/schemas/region';
import { motion, space } from '../../../config/theme';
import type { MapCanvasProps, MapViewport, SceneLine } from '../../mapScene';
import { plainPathOf } from '../files';
import {
  firstCamera,
  fromLatLng,
  metresPerPoint,
  nativeCamera,
  viewportOf,
  type MapSize,
} from './nativeCamera';
import { NativeLine } from './NativeLine';
import { NativeMarker } from './NativeMarker';

// iOS can follow a marker's press with a press on the map that is not marked as such.
const MARKER_ECHO_MS = 500;

const serials = new WeakMap<SceneLine, number>();
let lastSerial = 0;

/** iOS lifts a changed line to the top, so it is made anew, and so is every line above it. */
function stacked(lines: readonly SceneLine[]): ReactElement[] {
  let newestBelow = 0;
  return lines.map((line, position) => {
    const serial = serials.get(line) ?? ++lastSerial;
    serials.set(line, serial);
    newestBelow = Math.max(newestBelow, serial);
    return <NativeLine key={`${line.id} ${newestBelow}`} line={line} zIndex={position + 1} />;
  });
}

function SizedMap({
  scene,
  size,
  interactive,
  onPress,
  onPan,
  onViewportChange,
}: MapCanvasProps & { size: MapSize }): ReactElement {
  const { tiles, lines, markers, camera } = scene;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => firstCamera(camera, size));
  const viewport = useRef<MapViewport>(undefined);
  const markerTouchedAt = useRef(0);
  const [ready, setReady] = useState(false);
  const cachePath = useMemo(() => plainPathOf(tiles.cacheFolder), [tiles.cacheFolder]);
  const mapHeadingDeg = ('centre' in camera && camera.headingDeg) || 0;

  useEffect(() => {
    if (ready)
      map.current?.animateCamera(nativeCamera(camera, size), { duration: motion.cameraMs });
  }, [ready, camera, size]);

  const slipM = useCallback(
    () => (viewport.current ? metresPerPoint(viewport.current) * space.sm : 0),
    [],
  );
  const onTouched = useCallback(() => void (markerTouchedAt.current = Date.now()), []);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialCamera={initialCamera}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={mapHeadingDeg !== 0}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onPan}
      onPress={({ nativeEvent }) => {
        if (
          nativeEvent.action === 'marker-press' ||
          Date.now() - markerTouchedAt.current < MARKER_ECHO_MS
        )
          return;
        onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
      onRegionChangeComplete={(region) => {
        viewport.current = viewportOf(region, size, mapHeadingDeg);
        onViewportChange?.(viewport.current);
      }}
    >
      {/* iOS stacks overlays as they are added, so new tiles must come with new lines over them. */}
      <Fragment key={[tiles.urlTemplate, cachePath, tiles.offline].join()}>
        <UrlTile
          urlTemplate={tiles.urlTemplate}
          tileCachePath={cachePath}
          offlineMode={tiles.offline}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={MAX_TILE_ZOOM}
          shouldReplaceMapContent
          zIndex={-1}
        />
        {stacked(lines)}
      </Fragment>
      {markers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          screenHeadingDeg={marker.headingDeg === undefined ? 0 : marker.headingDeg - mapHeadingDeg}
          slipM={slipM}
          onTouched={onTouched}
        />
      ))}
    </MapView>
  );
}

/** Draws a scene with react-native-maps, once it knows the size that its camera must fit. */
export function NativeMapCanvas(props: MapCanvasProps): ReactElement {
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}
