import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TightText } from '../../components/kit/AppText';
import { Column } from '../../components/kit/Layout';
import { useNoticePlace } from '../../components/kit/useNoticePlace';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { sizes, space } from '../../config/theme';
import { usePhone } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useHeight } from '../../hooks/useHeight';
import { useIsNavigating, useIsRiding } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { useScreenNeeds } from '../../hooks/useOverlays';
import { CockpitMap } from './CockpitMap';
import { CuePanel } from './CuePanel';
import { GapLine } from './GapLine';
import { FOOT_HEIGHT, MapControls } from './MapControls';
import { RideAlert } from './RideAlert';
import { RideFigures } from './RideFigures';
import { RideNotices } from './RideNotices';
import { FreeRidePanel } from './FreeRidePanel';
import { ScaleBar } from './ScaleBar';
import { useCockpitView } from './useCockpitView';

const ignore = (): void => {};

/** The cockpit. Panels stand above and below the open map, or to its left in landscape. */
export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>): ReactElement {
  const phone = usePhone();
  const isNavigating = useIsNavigating();
  const isRiding = useIsRiding();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [screen, setScreen] = useState<LayoutRectangle>();
  const [opening, setOpening] = useState<LayoutRectangle>();
  const view = useCockpitView();
  const [locked, setLocked] = useState(false);

  useEffect(() => phone.display.keepAwake('navigation'), [phone]);
  useEffect(() => phone.display.allowLandscape(), [phone]);
  useEffect(() => {
    if (!isRiding && isFocused) navigation.goBack();
  }, [isRiding, isFocused, navigation]);
  useEffect(() => navigation.setOptions({ gestureEnabled: !locked }), [locked, navigation]);
  useBackButton(locked ? ignore : undefined);

  const isLandscape = !!screen && screen.width > screen.height;
  const compact = !!screen && screen.height - insets.top - insets.bottom < sizes.shortCockpit;
  const { x = 0, y = 0 } = opening ?? {};
  useScreenNeeds({ locked, top: isLandscape ? 0 : y, left: isLandscape ? x : 0 });
  const edges = {
    paddingTop: insets.top + space.sm,
    paddingRight: insets.right + space.sm,
    paddingBottom: insets.bottom + space.gutter,
    paddingLeft: insets.left + space.sm,
  };
  const [figuresHeight, measureFigures] = useHeight();
  // Over the figures, where they hide neither the cue nor the road ahead.
  useNoticePlace({
    minHeight: figuresHeight,
    bottom: edges.paddingBottom,
    left: edges.paddingLeft,
    right: isLandscape
      ? screen.width - edges.paddingLeft - sizes.cockpitColumn
      : edges.paddingRight,
  });
  const [offersHeight, measureOffers] = useHeight();
  // An alert that would be scrolled out of sight lies there too.
  const isCrowded = !!opening && opening.height - FOOT_HEIGHT - offersHeight < sizes.alert;
  const gauges = (
    <Column gap="xs">
      {!compact && <RecordingBar compact />}
      <Column onLayout={measureFigures}>
        <RideFigures compact={compact} />
        {isCrowded && <RideAlert fills />}
      </Column>
    </Column>
  );
  // A screen that is covered by another may be laid out with no size.
  const keepShown = (keep: (layout: LayoutRectangle) => void, layout: LayoutRectangle): void => {
    if (layout.width > 0) keep(layout);
  };

  return (
    <TightText>
      <CockpitMap screen={screen} opening={opening} view={view} />
      <ScaleBar />
      <Column
        gap="sm"
        onLayout={({ nativeEvent }) => keepShown(setScreen, nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, edges, isLandscape && styles.landscape]}
      >
        <Column gap="xs" style={isLandscape && styles.side}>
          <Column gap="xs">
            {isNavigating ? <CuePanel compact={compact} /> : isRiding && <FreeRidePanel />}
            <GapLine />
          </Column>
          {isLandscape && gauges}
        </Column>
        <Column
          grow
          onLayout={({ nativeEvent }) => keepShown(setOpening, nativeEvent.layout)}
          style={styles.opening}
        >
          <MapControls
            locked={locked}
            height={opening?.height}
            onLock={(isLocked) => {
              setLocked(isLocked);
              view.follow();
            }}
            view={view}
          >
            <RideNotices
              locked={locked}
              showsAlert={!isCrowded}
              offersHeight={offersHeight}
              onOffersLayout={measureOffers}
            />
          </MapControls>
        </Column>
        {!isLandscape && gauges}
        {locked && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />}
      </Column>
    </TightText>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  side: { width: sizes.cockpitColumn, justifyContent: 'space-between' },
  // Above the touch lock's shield, which is how SOS keeps working.
  opening: { zIndex: 1, minHeight: 0 },
});
