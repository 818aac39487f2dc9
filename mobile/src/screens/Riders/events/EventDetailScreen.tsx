import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Column, Row } from '../../../components/kit/Layout';
import { RoundButton } from '../../../components/kit/RoundButton';
import { Screen, Section } from '../../../components/kit/Screen';
import { AwaitedScreen } from '../../../components/kit/States';
import { PackOffer } from '../../../components/offline/PackOffer';
import { showInvite } from '../../../components/riders/InviteDialog';
import { SharingSwitch } from '../../../components/live/SharingSwitch';
import { PutAwayAlerts } from '../../../components/live/OpenAlerts';
import { SosReachNotice } from '../../../components/live/SosReachNotice';
import { useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { MemberList } from '../shared/MemberList';
import { GoneScreen, LastSeenBanner } from '../shared/states';
import { useFetched } from '../shared/useFetched';
import { CrewBoardRow } from './CrewBoardRow';
import { EventActions } from './EventActions';
import { EventDayPlan } from './EventDayPlan';
import { EventFooter } from './EventFooter';
import { EventBadges } from './EventRow';
import { RallyLinks } from './RallyLinks';
import { StatusControls } from './StatusControls';
import { useEvent } from './useEvent';
import { Visitors } from './Visitors';

function EventPage({ event }: { event: RideEvent }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const riderId = useRider().id;
  const member = memberOf(event, riderId);
  const role = member?.role;
  const { id, state } = event;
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
    <Screen title={event.name} footer={!isOver && <EventFooter event={event} member={member} />}>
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
      {member && <StatusControls event={event} member={member} />}
      {role && <RallyLinks event={event} role={role} />}
      {role && !isOver && <PackOffer subject={{ kind: 'event', id, name: event.name }} />}
      {!!event.description && (
        <AppText color="secondary" selectable>
          {event.description}
        </AppText>
      )}
      <EventDayPlan event={event} />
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
  return <AwaitedScreen title="Event" {...load} />;
}

export function EventDetailScreen({ route: { params } }: ScreenProps<'EventDetail'>): ReactElement {
  const joined = useEvent(params.eventId);
  // Each state opens at the top of the page, which is where it shows.
  if (joined) return <EventPage key={joined.state} event={joined} />;
  return <EventPreview key={params.eventId} id={params.eventId} />;
}
