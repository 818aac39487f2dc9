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
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { CELL_ZOOM } from '@dustline/core/map/cells';
import { PARENT_ZOOMS } from '@dustline/core/offline/packShape';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@dustline/core/schemas/region';
import { motion, sizes, space } from '../../../config/theme';
import {
  metresPerPointIn,
  type MapCanvasProps,
  type MapViewport,
  type SceneMarker,
  type SceneTiles,
} from '../../mapScene';
import { plainPathOf } from '../files';
import { firstCamera, fromLatLng, nativeCamera, viewportOf, type MapSize } from './nativeCamera';
import { NativeLines } from './NativeLines';
import { NativeMarker } from './NativeMarker';
import { NightShade } from './NightShade';

// iOS can follow a marker's press with a press on the map that is not marked as such.
const MARKER_ECHO_MS = 500;

/** Android seeks a stored tile only so far out from the zoom shown, and past that draws nothing. */
const closestZoom = ({ offline }: SceneTiles): number =>
  (offline ? CELL_ZOOM : MAX_TILE_ZOOM) + PARENT_ZOOMS;

/** The marker in front of those that take a press within `reachM` of a place. */
const pressableAt = (
  markers: readonly SceneMarker[],
  place: LatLon,
  reachM: number,
): SceneMarker | undefined =>
  markers
    .filter(({ at, onPress }) => onPress && distanceM(at, place) <= reachM)
    .sort((a, b) => (b.zIndex ?? 0) - (a.zIndex ?? 0))[0];

function SizedMap({
  scene,
  size,
  interactive,
  covered,
  dimmed,
  onPress,
  onLongPress,
  onPan,
  onViewportChange,
}: MapCanvasProps & { size: MapSize }): ReactElement | null {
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
    () => (viewport.current ? metresPerPointIn(viewport.current) * space.sm : 0),
    [],
  );
  const onTouched = useCallback(() => void (markerTouchedAt.current = Date.now()), []);
  // A marker takes every press, even the rider's own arrow, which lies where routes often start.
  const pressUnder = useRef<(at: LatLon) => void>(undefined);
  useEffect(() => {
    pressUnder.current = (at) => {
      const reachM = viewport.current ? (metresPerPointIn(viewport.current) * sizes.touch) / 2 : 0;
      const marker = pressableAt(markers, at, reachM);
      if (marker) marker.onPress?.();
      else onPress?.({ lat: at.lat, lon: at.lon });
    };
  });

  // In whole degrees, so that the shade is seldom made anew.
  const shaded =
    dimmed && 'centre' in camera
      ? { lat: Math.round(camera.centre.lat), lon: Math.round(camera.centre.lon) }
      : undefined;

  // Android never draws on a map that left the screen before it was ready.
  if (covered && !ready) return null;
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialCamera={initialCamera}
      maxZoomLevel={Platform.OS === 'android' ? closestZoom(tiles) : undefined}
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
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => {
        viewport.current = viewportOf(region, size, mapHeadingDeg);
        onViewportChange?.(viewport.current);
      }}
    >
      {/* iOS stacks overlays as they are added, so new tiles must come with new lines over them. */}
      <Fragment
        key={[tiles.urlTemplate, cachePath, tiles.offline, shaded?.lat, shaded?.lon].join()}
      >
        <UrlTile
          urlTemplate={tiles.urlTemplate}
          tileCachePath={cachePath}
          offlineMode={tiles.offline}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={MAX_TILE_ZOOM}
          shouldReplaceMapContent
          zIndex={-1}
        />
        {shaded && <NightShade {...shaded} />}
        <NativeLines lines={lines} />
      </Fragment>
      {markers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          screenHeadingDeg={marker.headingDeg === undefined ? 0 : marker.headingDeg - mapHeadingDeg}
          slipM={slipM}
          onTouched={onTouched}
          pressUnder={pressUnder}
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
