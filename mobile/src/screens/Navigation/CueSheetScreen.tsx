import { useMemo, type ReactElement } from 'react';
import { buildCourse, withFuel } from '@dustline/core/navigation/course';
import { leadingLine } from '@dustline/core/navigation/journey';
import type { Route } from '@dustline/core/schemas/route';
import { Column } from '../../components/kit/Layout';
import { pageContent, Screen } from '../../components/kit/Screen';
import { Awaited, EmptyState } from '../../components/kit/States';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useLoaded } from '../../hooks/useLoaded';
import { useFollowedRoute, useStoredRoute } from '../../hooks/useRoutes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { CueList } from './CueList';

function RouteCues({ route }: { route: Route }): ReactElement {
  const { poisAlong } = useSession().places;
  const rider = useRider();
  const landmarks = useLandmarks(route);
  const fuel = useLoaded(`${route.updatedAt} ${landmarks.length}`, () =>
    poisAlong(route.geometry, 'fuel', landmarks),
  ).value;
  const bare = useMemo(
    () => buildCourse({ ...route, landmarks }, rider),
    [route, landmarks, rider],
  );
  const course = fuel ? withFuel(bare, fuel, rider.tankRangeKm) : bare;
  return <CueList name={route.name} course={course} hasGuide={!!route.guide} />;
}

function SavedCues({ routeId }: { routeId: string }): ReactElement {
  const { value: route, ...load } = useStoredRoute(routeId);
  if (route) return <RouteCues route={route} />;
  return (
    <Column style={pageContent}>
      <Awaited gone={{ icon: 'trash', title: 'This route was deleted' }} {...load} />
    </Column>
  );
}

function CuesAhead(): ReactElement {
  const { journey } = useFeature('guidance');
  const route = useFollowedRoute();
  const line = journey && leadingLine(journey);
  if (!line) {
    return (
      <Column style={pageContent}>
        <EmptyState
          icon="compass"
          title="No cues"
          detail="With no way to follow, ride by the bearing and distance."
        />
      </Column>
    );
  }
  return (
    <CueList
      name={journey.detour ? `To ${journey.detour.to.name}` : (route?.name ?? '')}
      course={line.course}
      hasGuide={!!(journey.detour ?? route?.guide)}
      fromM={line.state.progressM}
    />
  );
}

export function CueSheetScreen({ route: { params } }: ScreenProps<'CueSheet'>): ReactElement {
  return (
    <Screen title="Cue sheet" scrolls={false}>
      {params.routeId ? <SavedCues routeId={params.routeId} /> : <CuesAhead />}
    </Screen>
  );
}
