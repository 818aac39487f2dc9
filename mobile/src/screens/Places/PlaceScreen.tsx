import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boundsAround, boundsOf } from '@dustline/core/geo/bounds';
import { toLinePoint } from '@dustline/core/geo/point';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { useAppFrame } from '../../components/kit/AppFrame';
import { AppText } from '../../components/kit/AppText';
import { Column } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { FailureBanner, Skeleton } from '../../components/kit/States';
import { SosButton } from '../../components/live/SosButton';
import { useRiderMarkers } from '../../components/live/useRiderMarkers';
import { LayerButton } from '../../components/map/LayerButton';
import { LocationBanner } from '../../components/map/LocationBanner';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines, routeLines } from '../../components/map/sceneLines';
import { useRouteScene } from '../../components/map/useRouteScene';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { usePlaceMarkers } from '../../components/places/usePlaceMarkers';
import { colors, sizes } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useHeight } from '../../hooks/useHeight';
import { useActiveRoute } from '../../hooks/useRoutes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { foundLandmark, isSameSpot } from '../../stores/placeStore';
import { AvoidButton } from './AvoidButton';
import { PlaceCard } from './PlaceCard';
import { useWays } from './useWays';
import { WayChoice } from './WayChoice';

const SURROUNDINGS_M = 800;
const CARD_SHARE = 0.55;

/** A place on the map, with the ways there and its card. */
export function PlaceScreen({ navigation, route: { params } }: ScreenProps<'Place'>): ReactElement {
  const { notices } = useSession();
  const { defaultColor, gradeThresholdPct } = useRider();
  const saved = useFeature('library', ({ places }) =>
    places.find((one) => isSameSpot(one, params.place)),
  );
  const place = useMemo(
    () =>
      saved && params.place.kind !== 'rider'
        ? { ...params.place, ...foundLandmark(saved) }
        : params.place,
    [params.place, saved],
  );
  const { ways, chosen, choose, isOnRoute, whyOne, start, loading, error, remedy, retry } =
    useWays(place);
  const go = useAction(() =>
    start(navigation.isFocused).then((started) => {
      if (!started) return;
      navigation.goBack();
      navigation.navigate('Navigation', undefined, { pop: true });
    }, notices.showFailure),
  );

  const shown = useRouteScene(useActiveRoute());
  const lines = useMemo(() => {
    const others = (ways ?? []).filter((way) => way !== chosen);
    return [
      ...(chosen ? [] : shown.lines),
      ...outlinedLines(
        others.map(({ style, line }) => ({ id: `way-${style}`, points: line.geometry })),
        colors.secondary,
        'track',
      ),
      ...(chosen ? routeLines({ ...chosen.line, color: defaultColor }, gradeThresholdPct) : []),
    ];
  }, [ways, chosen, shown, defaultColor, gradeThresholdPct]);
  const pins = usePlaceMarkers(place.kind === 'rider' ? undefined : place);
  const riders = useRiderMarkers();
  const markers = useMemo(() => [...pins, ...riders], [pins, riders]);

  const { top, bottom, left } = useSafeAreaInsets();
  const { width, height } = useAppFrame();
  // Opened from a cockpit that lies on its side, the card stands beside the map.
  const isLandscape = width > height;
  const [cardHeight, measureCard] = useHeight();
  const camera = useMemo(
    () => ({
      bounds: ways
        ? boundsOf([toLinePoint(params.place)].concat(...ways.map(({ line }) => line.geometry)))
        : boundsAround(params.place, SURROUNDINGS_M),
      padding: {
        top: top + 2 * sizes.control,
        right: sizes.control,
        bottom: bottom + (isLandscape ? 0 : cardHeight) + sizes.control,
        left: left + (isLandscape ? sizes.cockpitColumn : 0) + sizes.control,
      },
    }),
    [ways, params.place, top, bottom, left, cardHeight, isLandscape],
  );
  const room = isLandscape
    ? { width: sizes.cockpitColumn, maxHeight: height - top - bottom - 2 * sizes.control }
    : { maxHeight: height * CARD_SHARE };

  return (
    <>
      <RideMap lines={lines} markers={markers} camera={camera} />
      <MapOverlay
        header={
          <>
            <RoundButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
            <LayerButton />
            {!isOnRoute && <AvoidButton />}
            <Column grow />
            <SosButton />
          </>
        }
        notices={
          <>
            <AlertBanner />
            <OfflineIndicator />
            <LocationBanner />
          </>
        }
      >
        <Column onLayout={measureCard} style={room}>
          <PlaceCard place={place} saved={saved} go={go}>
            {loading && <Skeleton rows={1} />}
            {error ? (
              <>
                <FailureBanner error={error} remedy={remedy} retry={retry} />
                <AppText variant="caption">Go points straight at it until a way is found.</AppText>
              </>
            ) : null}
            {ways && chosen && (
              <WayChoice ways={ways} chosen={chosen} onChange={choose} whyOne={whyOne} />
            )}
          </PlaceCard>
        </Column>
      </MapOverlay>
    </>
  );
}
