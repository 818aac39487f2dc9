import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { toLatLon, type LatLon } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import { presentOption } from '@dustline/core/rally/days';
import type { Scope } from '@dustline/core/schemas/scope';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { Banner } from '../../components/kit/Banner';
import { FailureBanner } from '../../components/kit/States';
import { Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { LayerButton } from '../../components/map/LayerButton';
import { LocationBanner } from '../../components/map/LocationBanner';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { useRouteScene } from '../../components/map/useRouteScene';
import { QuickMessageButton } from '../../components/live/QuickMessageButton';
import { SharingIndicator } from '../../components/live/SharingIndicator';
import { SosButton } from '../../components/live/SosButton';
import { useRiderMarkers } from '../../components/live/useRiderMarkers';
import { useActiveRoute } from '../../hooks/useRoutes';
import { useIsSharing, useSharedScopes } from '../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import { useEvent } from '../Riders/events/useEvent';
import { useSharedRoute } from '../Riders/shared/useSharedRoute';
import { RiderFinder } from './RiderFinder';
import { useRidersCamera } from './useRidersCamera';

interface LiveMapProps {
  scope: Scope;
  /** The rider to open on. */
  riderId?: string;
}

export function LiveMap({ scope, riderId }: LiveMapProps): ReactElement {
  const { startSharing } = useSession().sharing;
  const navigation = useNavigation();
  const [soughtId, setSoughtId] = useState(riderId);
  const sought = useFeature('live', ({ positions }) =>
    soughtId ? positions[scope.id]?.[soughtId] : undefined,
  );
  const fix = useFeature('position', (state) => state.fix);
  const sharing = useIsSharing(scope.id);
  const unsent = useFeature('sharing', (state) => scope.id in state.unsent);
  const sharesHereOnly = useSharedScopes().length === 1 && sharing;

  const event = useEvent(scope.id);
  const ownId = useRider().id;
  const eventRoute = event && presentOption(event, soughtId ?? ownId).route;
  const ownRoute = useActiveRoute();
  const loaded = useSharedRoute(scope.id, eventRoute?.id ?? null);
  const routeScene = useRouteScene(eventRoute ? loaded.value : ownRoute);
  const riders = useRiderMarkers(scope.id, soughtId);
  const markers = useMemo(() => [...routeScene.markers, ...riders], [routeScene, riders]);

  const company: LatLon[] = riders
    .flatMap((marker) => ('places' in marker ? marker.places : marker.at))
    .filter((at) => at !== fix);
  const scenery =
    company.length > 0 ? company : decodeLine(eventRoute?.thumbnail ?? '').map(toLatLon);
  const view = useRidersCamera(sought ? [sought] : scenery.concat(fix ?? []));
  const { fit } = view;
  const seek = useCallback(
    (userId?: string) => {
      setSoughtId(userId);
      fit();
    },
    [fit],
  );

  return (
    <>
      <RideMap
        lines={routeScene.lines}
        markers={markers}
        camera={view.camera}
        onPan={view.release}
      />
      <MapOverlay
        header={
          <MapHeader title={sharesHereOnly ? undefined : scope.name}>
            {sharesHereOnly && <SharingIndicator look="title" />}
          </MapHeader>
        }
        notices={
          <>
            <AlertBanner />
            {!sharing && (
              <Banner
                text={`This ${scope.type} ${unsent ? 'may still see your last position' : 'cannot see you'}.`}
                action={{ label: 'Share', onPress: () => startSharing(scope.id) }}
              />
            )}
            {!sharesHereOnly && <SharingIndicator />}
            <FailureBanner tone="error" {...loaded} text="The route did not load." />
          </>
        }
        controls={
          <>
            <LayerButton />
            <RoundButton
              icon="scan"
              label="Show everyone"
              active={view.fitting && !sought}
              onPress={() => seek()}
            />
            <QuickMessageButton scopeId={scope.id} />
            {isCrew(memberOf(scope, ownId)?.role) && (
              <RoundButton
                icon="clipboard"
                label="Crew board"
                onPress={() => navigation.navigate('CrewBoard', { eventId: scope.id })}
              />
            )}
          </>
        }
      >
        <LocationBanner />
        <Row gap="sm">
          <RiderFinder scope={scope} onFind={seek} />
          <SosButton />
        </Row>
      </MapOverlay>
    </>
  );
}
