import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { Banner } from '../../../components/kit/Banner';
import { Card, Column, Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { RoundButton } from '../../../components/kit/RoundButton';
import { Screen, Section } from '../../../components/kit/Screen';
import { RidePackCard } from '../../../components/offline/RidePackCard';
import { FuelRangeCard } from '../../../components/places/FuelRangeCard';
import { showInvite } from '../../../components/riders/InviteDialog';
import { formatStart } from '../../../components/riders/wording';
import { RouteOverview } from '../../../components/route/RouteOverview';
import { SharingSwitch } from '../../../components/live/SharingSwitch';
import { PutAwayAlerts } from '../../../components/live/OpenAlerts';
import { SosReachNotice } from '../../../components/live/SosReachNotice';
import { useScope } from '../../../hooks/useScopes';
import { useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { KeepRouteRows } from '../shared/KeepRouteRows';
import { MemberList } from '../shared/MemberList';
import { Awaited, GoneScreen, LastSeenBanner } from '../shared/states';
import { useCockpit } from '../shared/useCockpit';
import { useFetched } from '../shared/useFetched';
import { useSharedRoute } from '../shared/useSharedRoute';
import { CrewBoardRow } from './CrewBoardRow';
import { EventActions } from './EventActions';
import { EventFooter } from './EventFooter';
import { EventBadges } from './EventRow';
import { meetingMarker } from './meetingMarker';
import { Visitors } from './Visitors';

function EventPage({ event }: { event: RideEvent }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const openCockpit = useCockpit();
  const role = memberOf(event, useRider().id)?.role;
  const { value: route, ...routeLoad } = useSharedRoute(event.id, event.routeId);
  const { id, state, meetLat: lat, meetLon: lon } = event;
  const meeting = { lat, lon, name: 'Meeting point' };
  const markers = useMemo(() => [meetingMarker({ lat, lon })], [lat, lon]);
  const isOver = state === 'ended';
  const actions = role && !isOver && (
    <>
      {state !== 'draft' && (
        <RoundButton
          small
          icon="person-add"
          label="Invite"
          onPress={() => showInvite(session, event)}
        />
      )}
      {role === 'organizer' && (
        <RoundButton
          small
          icon="create"
          label="Edit event"
          onPress={() => navigation.navigate('EventEditor', { eventId: id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={event.name}
      footer={!isOver && <EventFooter event={event} role={role} route={route} />}
    >
      <Row gap="sm">
        <Column grow>
          <EventBadges event={event} />
        </Column>
        {actions}
      </Row>
      <LastSeenBanner />
      {state === 'draft' && (
        <Banner text="Only you can see this draft. Publish it to let riders join." />
      )}
      {event.endReason === 'organizer-left' && (
        <Banner text="This event ended when its organizer left Dustline." />
      )}
      {role && <SharingSwitch scope={event} />}
      {role && <PutAwayAlerts scope={event} />}
      {role && <SosReachNotice scope={event} />}
      {isCrew(role) && state === 'live' && <CrewBoardRow event={event} />}
      {role && route && !isOver && <RidePackCard route={route} />}
      <Card gap="sm">
        <ListRow
          bare
          icon="calendar"
          title={formatStart(event.startAt)}
          detail="Start, in this phone’s time zone"
        />
        {event.organizerName && (
          <ListRow bare icon="star" title={event.organizerName} detail="Organizer" />
        )}
        <ListRow
          bare
          icon="location"
          title="Meeting point"
          detail={formatHemispheres(meeting).join(', ')}
          trailing={
            <RoundButton
              small
              icon="navigate"
              label="Navigate to the meeting point"
              onPress={() => openCockpit(session.guidance.navigateTo(meeting))}
            />
          }
        />
      </Card>
      {event.route && (
        <Section title={event.route.name}>
          {route ? (
            <>
              <RouteOverview route={route} markers={markers} />
              <FuelRangeCard route={route} />
            </>
          ) : (
            <Awaited {...routeLoad} />
          )}
          {role && route && (
            <Card gap="sm">
              {state !== 'live' && (
                <ListRow
                  bare
                  icon="navigate"
                  title="Navigate"
                  onPress={() => openCockpit(session.guidance.startNavigation(route))}
                />
              )}
              <KeepRouteRows route={route} />
            </Card>
          )}
        </Section>
      )}
      {role && (
        <>
          <Section title="Riders">
            <MemberList scope={event} />
          </Section>
          <Visitors event={event} role={role} />
          <Section title="Manage">
            <EventActions event={event} role={role} />
          </Section>
        </>
      )}
    </Screen>
  );
}

/** A listed event, as a rider who has not joined sees it. */
function EventPreview({ id }: { id: string }): ReactElement {
  const { readEvent } = useSession().scopeCalls;
  const { value: event, ...load } = useFetched(() => readEvent(id));
  if (event) return <EventPage event={event} />;
  if (event === null) return <GoneScreen title="Event" why="This event is no longer open to you" />;
  return (
    <Screen title="Event">
      <Awaited {...load} />
    </Screen>
  );
}

export function EventDetailScreen({ route: { params } }: ScreenProps<'EventDetail'>): ReactElement {
  const joined = useScope(params.eventId);
  // Each state opens at the top of the page, which is where it shows.
  if (joined?.type === 'event') return <EventPage key={joined.state} event={joined} />;
  return <EventPreview key={params.eventId} id={params.eventId} />;
}
