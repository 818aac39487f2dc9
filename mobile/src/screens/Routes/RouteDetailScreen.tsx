import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { SyncBadge } from '../../components/account/SyncBadge';
import { Button } from '../../components/kit/Button';
import { Card, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { AwaitedScreen } from '../../components/kit/States';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { RidePackCard } from '../../components/offline/RidePackCard';
import { FuelRangeCard } from '../../components/places/FuelRangeCard';
import { ExportRouteRow } from '../../components/recording/ExportRouteRow';
import { ShareRouteRow } from '../../components/riders/ShareRouteRow';
import { openForEditing } from '../../components/route/draftQuestions';
import { FailedLegsBanner } from '../../components/route/FailedLegsBanner';
import { optionsSummary } from '../../components/route/RoadChoices';
import { RouteOverview } from '../../components/route/RouteOverview';
import { useStoredRoute } from '../../hooks/useRoutes';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { deleteWithUndo } from './routeActions';
import { RouteToolRows } from './RouteToolRows';

function RouteDetail({ route }: { route: Route }): ReactElement {
  const navigation = useNavigation<ScreenProps<'RouteDetail'>['navigation']>();
  const session = useSession();
  useEffect(
    () => void session.planner.fillDrawnLegs(route).catch(session.notices.showFailure),
    [route, session],
  );

  const edit = async (opensOptions = false): Promise<boolean> => {
    if (!(await openForEditing(session, route))) return false;
    navigation.navigate('Planner', { opensOptions });
    return true;
  };
  const navigate = async (start = session.guidance.startNavigation): Promise<void> => {
    await start(route);
    navigation.popTo('Tabs', { screen: 'Map' });
    navigation.navigate('Navigation');
  };
  const showOnMap = (): void => {
    void session.activeRoute.setActiveRoute(route);
    session.map.focusHomeMap(fitLine(route.geometry, CONTROLS_PADDING));
    navigation.popTo('Tabs', { screen: 'Map' });
  };
  const duplicate = async (): Promise<void> => {
    const copy = await session.library.saveCopy(session.landmarks.withLandmarks(route), ' (copy)');
    navigation.replace('RouteDetail', { routeId: copy.id });
    session.notices.showNotice('This is the new copy.', { tone: 'success' });
  };
  const remove = (): void => {
    navigation.goBack();
    deleteWithUndo(session, route).catch(session.notices.showFailure);
  };

  return (
    <Screen
      title={route.name}
      footer={
        <Row gap="sm">
          <Button tone="secondary" icon="create" label="Edit" onPress={edit} />
          <Button
            grow
            icon="navigate"
            label="Navigate"
            onPress={() => navigate().catch(session.notices.showFailure)}
          />
        </Row>
      }
    >
      <FailedLegsBanner
        legs={route.waypoints}
        onRetry={async () => (await edit()) && session.planner.retryFailedLegs()}
      />
      <RouteOverview route={route} />
      <RidePackCard route={route} />
      <FuelRangeCard route={route} />
      <Card gap="sm">
        <ListRow
          icon="swap-horizontal"
          title="Ride in reverse"
          onPress={() => navigate(session.onward.rideInReverse).catch(session.notices.showFailure)}
        />
        <ListRow icon="map" title="Show on map" onPress={showOnMap} />
        <ListRow
          icon="list"
          title="Cue sheet"
          onPress={() => navigation.navigate('CueSheet', { routeId: route.id })}
        />
        {route.waypoints.some(({ legMode }, i) => i > 0 && legMode === 'smart') && (
          <ListRow
            icon="calendar"
            title="Ride date and roads"
            detail={optionsSummary(route.options)}
            onPress={() => edit(true)}
          />
        )}
        <ExportRouteRow route={route} />
        <ShareRouteRow route={route} />
      </Card>
      <Card gap="sm">
        <RouteToolRows route={route} />
        <ListRow
          icon="copy"
          title="Duplicate"
          onPress={() => duplicate().catch(session.notices.showFailure)}
        />
        <ListRow danger icon="trash" title="Delete route" onPress={remove} />
      </Card>
      <SyncBadge id={route.id} />
    </Screen>
  );
}

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>): ReactElement {
  const { value: route, ...load } = useStoredRoute(params.routeId);
  if (route) return <RouteDetail route={route} />;
  const gone = { icon: 'trash', title: 'This route was deleted' } as const;
  return <AwaitedScreen title="Route" gone={gone} {...load} />;
}
