import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { viewFilledBy } from '@dustline/core/map/regionView';
import { colors, radius, space } from '../../config/theme';
import { useFeature, useSession } from '../../hooks/useSession';
import type { MapCanvasProps, MapViewport, SceneCamera } from '../../platform/mapScene';
import { useAppFrame } from '../kit/AppFrame';
import { AppText } from '../kit/AppText';
import { useCoverageLines } from '../offline/useCoverageLines';
import type { MapMarker } from './clusters';
import type { MapLine } from './sceneLines';
import { useClusterZoom } from './useClusterZoom';
import { useOwnMarker } from './useOwnMarker';
import { useSceneDetail } from './useSceneDetail';
import { useSceneTiles } from './useSceneTiles';

const WHOLE_WORLD: SceneCamera = { centre: { lat: 30, lon: 0 }, zoom: 2 };

export interface RideMapProps extends Pick<
  MapCanvasProps,
  'dimmed' | 'onPress' | 'onLongPress' | 'onPan'
> {
  /** From the bottom up. Whatever lies above a line that changes is drawn again with it. */
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  camera?: SceneCamera;
  /** A picture inside a page: it does not move, and leaves the rider out. */
  preview?: boolean;
  /** A tab bar below the map already clears the home indicator. */
  aboveTabs?: boolean;
  /** Outlines what packs cover, whether or not the rider has asked for that. */
  showsCoverage?: boolean;
}

function LayeredMap({
  lines: ownLines,
  markers: allMarkers = [],
  camera: chosenCamera,
  preview,
  aboveTabs,
  showsCoverage,
  ...canvas
}: RideMapProps & { covered: boolean }): ReactElement {
  const session = useSession();
  const { MapCanvas } = session.phone;
  const { tiles, lookAt } = useSceneTiles(canvas.covered);
  const region = useFeature('map', (state) => state.region);
  const live = !canvas.covered && !preview;
  const own = useOwnMarker(live);
  const insets = useSafeAreaInsets();
  const [screen] = useState(useAppFrame());
  const firstCamera = useMemo(
    () => chosenCamera ?? (region ? viewFilledBy(region, screen) : WHOLE_WORLD),
    [chosenCamera, region, screen],
  );
  const { camera, zoomTo } = useClusterZoom(firstCamera, canvas.onPan);
  const coverage = useCoverageLines(preview ? false : showsCoverage);
  const allLines = useMemo(() => [...coverage, ...(ownLines ?? [])], [coverage, ownLines]);
  const { lines, markers, follow } = useSceneDetail(allLines, allMarkers, camera, zoomTo, preview);

  const onViewportChange = (viewport: MapViewport): void => {
    follow(viewport);
    lookAt(viewport.centre);
    if (live) session.map.store.setState({ viewport });
  };
  const edges = { left: insets.left, bottom: aboveTabs ? 0 : insets.bottom };

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <MapCanvas
        scene={{ tiles, lines, markers: own ? [...markers, own] : markers, camera }}
        interactive={!preview}
        onViewportChange={onViewportChange}
        {...canvas}
      />
      {!preview && <View style={[styles.statusBarShade, { height: insets.top }]} />}
      {region && (
        <View style={[styles.credit, !preview && edges]}>
          <AppText variant="credit" color="secondary" numberOfLines={1} allowFontScaling={false}>
            {region.credits.map}
          </AppText>
        </View>
      )}
    </View>
  );
}

const RestingMap = memo(LayeredMap, (before, next) => before.covered && next.covered);

/**
 * The chosen layer, the rider and the data credit, under whatever a screen adds. While another
 * screen covers it, it stays as it was.
 */
export function RideMap(props: RideMapProps): ReactElement {
  return <RestingMap {...props} covered={!useIsFocused()} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.mapBackdrop },
  // The clock and battery are white, and the map is bright.
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '88%',
    marginLeft: space.gutter,
    marginBottom: space.hair,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
});
