import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { SessionBanner } from '../../components/account/SessionBanner';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { closeUp } from '../../components/map/cameras';
import { CoverageNotice } from '../../components/map/CoverageNotice';
import { LayerButton } from '../../components/map/LayerButton';
import { LocationBanner } from '../../components/map/LocationBanner';
import { MapOverlay, RecentrePill } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { useFollowCamera } from '../../components/map/useFollowCamera';
import { useRouteScene } from '../../components/map/useRouteScene';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { PoiButton } from '../../components/places/PoiButton';
import { useAddToRoute } from '../../components/places/useAddToRoute';
import { useOpenPlace } from '../../components/places/useOpenPlace';
import { WhereTo } from '../../components/places/WhereTo';
import { usePlaceMarkers } from '../../components/places/usePlaceMarkers';
import { PauseAndStop } from '../../components/recording/PauseAndStop';
import { RecordButton } from '../../components/recording/RecordButton';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { useTrackLines } from '../../components/recording/useTrackLines';
import { GroupButton } from '../../components/riders/GroupButton';
import { NewRouteBanner } from '../../components/riders/NewRouteBanner';
import { openForPlanning } from '../../components/route/draftQuestions';
import { QuickMessageButton } from '../../components/live/QuickMessageButton';
import { SosButton } from '../../components/live/SosButton';
import { useRiderMarkers } from '../../components/live/useRiderMarkers';
import { useActiveRoute } from '../../hooks/useRoutes';
import { useFeature, useSession } from '../../hooks/useSession';
import { ActiveRoutePanel, HideShownButton } from './ActiveRoutePanel';
import { useShownCollectionScene } from './useShownCollection';
import { foundPosition, type FoundPlace } from '../../stores/placeStore';

export function MapScreen(): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const route = useActiveRoute();
  const focus = useFeature('map', (state) => state.focus);
  const isFollowed = useFeature('guidance', (state) => state.routeId === route?.id);
  const isRecording = useFeature('recording', ({ recording }) => !!recording);
  const view = useFollowCamera();
  const { look } = view;
  useEffect(() => focus && look(focus), [focus, look]);

  const routeScene = useRouteScene(route);
  const collection = useShownCollectionScene();
  const track = useTrackLines();
  const places = usePlaceMarkers();
  const riders = useRiderMarkers();
  const lines = useMemo(
    () => [...collection.lines, ...routeScene.lines, ...track],
    [collection.lines, routeScene, track],
  );
  const markers = useMemo(
    () => [...collection.markers, ...routeScene.markers, ...places, ...riders],
    [collection.markers, routeScene, places, riders],
  );
  const openPlace = useOpenPlace();
  const placeActions = {
    onShow(place: FoundPlace) {
      look(closeUp(place));
      openPlace(place);
    },
    onAddWaypoint: useAddToRoute(),
  };

  return (
    <Column grow>
      <RideMap
        aboveTabs
        lines={lines}
        markers={markers}
        camera={view.camera}
        onPan={view.release}
        onPress={collection.onPress}
        onLongPress={(at) => openPlace(foundPosition(at))}
      />
      <MapOverlay
        aboveTabs
        header={<WhereTo line={route?.geometry} {...placeActions} />}
        notices={
          <>
            <AlertBanner />
            <OfflineIndicator />
            <SessionBanner />
            <LocationBanner />
            <NewRouteBanner
              routeId={route?.id}
              onSwitch={
                isFollowed ? session.guidance.startNavigation : session.activeRoute.setActiveRoute
              }
            />
            <CoverageNotice />
          </>
        }
        controls={
          <>
            <LayerButton>{isRecording && <HideShownButton captioned route={route} />}</LayerButton>
            <PoiButton line={route?.geometry} {...placeActions} />
            <GroupButton />
            <QuickMessageButton />
          </>
        }
        corner={<RecentrePill view={view} />}
      >
        <Row gap="sm">
          <Row grow gap="sm">
            <RecordButton />
            <PauseAndStop />
            <RoundButton
              captioned={!isRecording}
              icon="create"
              label="Plan"
              onPress={async () =>
                (await openForPlanning(session)) && navigation.navigate('Planner')
              }
            />
            {isRecording && <ActiveRoutePanel folded route={route} />}
          </Row>
          <SosButton />
        </Row>
        {!isRecording && <ActiveRoutePanel route={route} />}
        <RecordingBar />
      </MapOverlay>
    </Column>
  );
}
