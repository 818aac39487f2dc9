import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { colors, markerLayers, radius, space } from '../../config/theme';
import type {
  MapCanvasProps,
  MapScene,
  MapViewport,
  SceneCamera,
  SceneMarker,
} from '../../platform/mapScene';
import { phone } from '../../platform/phone';
import { useMapStore } from '../../stores/mapStore';
import { AppText } from '../kit/AppText';
import { useOwnMarker } from './useOwnMarker';
import { useSceneTiles } from './useSceneTiles';

// Each marker is a native view, and a file may bring thousands of waypoints.
const MAX_FIXED_MARKERS = 150;
const WHOLE_WORLD: SceneCamera = { centre: { lat: 30, lon: 0 }, zoom: 2 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Every rider, and as many of the other markers as fit, nearest first. */
function limitMarkers(
  markers: readonly SceneMarker[],
  centre: LatLon | undefined,
): readonly SceneMarker[] {
  const fixed = markers.filter(({ zIndex = 0 }) => zIndex < markerLayers.rider);
  if (fixed.length <= MAX_FIXED_MARKERS) return markers;
  const ranked = fixed.map((marker) => ({
    marker,
    awayM: distanceM(marker.at, centre ?? fixed[0].at),
  }));
  const dropped = new Set(
    ranked
      .sort((a, b) => a.awayM - b.awayM)
      .slice(MAX_FIXED_MARKERS)
      .map(({ marker }) => marker),
  );
  return markers.filter((marker) => !dropped.has(marker));
}

interface RideMapProps
  extends Partial<Omit<MapScene, 'tiles'>>, Pick<MapCanvasProps, 'onPress' | 'onPan'> {
  /** A picture inside a page: it does not move, and leaves the rider out. */
  preview?: boolean;
  /** A tab bar below the map already clears the home indicator. */
  aboveTabs?: boolean;
}

/** The chosen layer, the rider and the data credit, under whatever a screen adds. */
export function RideMap({
  lines = [],
  markers = [],
  camera,
  preview,
  aboveTabs,
  ...handlers
}: RideMapProps): ReactElement {
  const { MapCanvas } = phone();
  const tiles = useSceneTiles();
  const region = useMapStore((state) => state.region);
  const live = useIsFocused() && !preview;
  const own = useOwnMarker(live);
  const insets = useSafeAreaInsets();
  const [centre, setCentre] = useState<LatLon>();
  const overview = useMemo(
    () => (region ? { bounds: region.bounds, padding: NO_PADDING } : WHOLE_WORLD),
    [region],
  );
  const shown = useMemo(() => limitMarkers(markers, centre), [markers, centre]);

  const onViewportChange = (viewport: MapViewport): void => {
    if (markers.length > MAX_FIXED_MARKERS) setCentre(viewport.centre);
    if (live) useMapStore.setState({ viewport });
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <MapCanvas
        scene={{ tiles, lines, markers: own ? [...shown, own] : shown, camera: camera ?? overview }}
        interactive={!preview}
        onViewportChange={onViewportChange}
        {...handlers}
      />
      {region && (
        <View style={[styles.credit, { bottom: preview || aboveTabs ? 0 : insets.bottom }]}>
          <AppText variant="credit" color="secondary" numberOfLines={1} allowFontScaling={false}>
            {region.credits.map}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.mapBackdrop },
  credit: {
    position: 'absolute',
    left: space.gutter,
    maxWidth: '88%',
    marginBottom: space.hair,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
});
