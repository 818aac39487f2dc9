import type { ReactElement } from 'react';
import { successorOf } from '@dustline/core/live/sharedRoutes';
import { Button } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { Screen } from '../../../components/kit/Screen';
import { Awaited, FailureBanner } from '../../../components/kit/States';
import { RidePackCard } from '../../../components/offline/RidePackCard';
import { FuelRangeCard } from '../../../components/places/FuelRangeCard';
import { RouteOverview } from '../../../components/route/RouteOverview';
import { useLoaded } from '../../../hooks/useLoaded';
import { useScope } from '../../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { KeepRouteRows } from '../shared/KeepRouteRows';
import { GoneScreen, OUT_OF_GROUP } from '../shared/states';
import { askToUnshare } from '../shared/unshareQuestion';
import { useCockpit } from '../shared/useCockpit';
import { useSharedRoute } from '../shared/useSharedRoute';

export function SharedRouteScreen({
  route: { params },
  navigation,
}: ScreenProps<'SharedRoute'>): ReactElement {
  const session = useSession();
  const { groupId } = params;
  const routeId =
    useFeature('scopes', (state) => successorOf(params.routeId, state)?.route.id) ?? params.routeId;
  const openCockpit = useCockpit();
  const riderId = useRider().id;
  const group = useScope(groupId);
  const { value: latest, ...load } = useSharedRoute(groupId, routeId);
  const earlier = useLoaded(routeId, () => session.sharedRoutes.readEarlierCopy(routeId)).value;
  const route = latest ?? (load.error ? earlier : undefined);
  const shared = group?.type === 'group' && group.routes.find(({ id }) => id === routeId);
  if (!shared)
    return <GoneScreen title="Route" why={group ? 'This route was removed' : OUT_OF_GROUP} />;

  const remove = (): Promise<boolean> =>
    askToUnshare(session, group, () =>
      session.scopeCalls.unshareRoute(groupId, routeId).then(() => navigation.goBack()),
    );
  return (
    <Screen
      title={shared.name}
      footer={
        route && (
          <Button
            icon="navigate"
            label="Navigate"
            onPress={() => openCockpit(session.guidance.startNavigation(route))}
          />
        )
      }
    >
      {route ? (
        <>
          {!latest && (
            <FailureBanner
              tone="warning"
              {...load}
              text="This route has changed, and the new one did not load. This is your earlier copy."
            />
          )}
          <RouteOverview route={route} />
          <FuelRangeCard route={route} />
          <RidePackCard route={route} />
          <Card gap="sm">
            <KeepRouteRows route={route} />
            {[group.ownerId, shared.ownerId].includes(riderId) && (
              <ListRow danger icon="trash" title="Remove from group" onPress={remove} />
            )}
          </Card>
        </>
      ) : (
        <Awaited {...load} />
      )}
    </Screen>
  );
}
