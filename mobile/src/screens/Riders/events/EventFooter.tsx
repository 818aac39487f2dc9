import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { chosenOption, isBetweenDays, presentDay } from '@dustline/core/rally/days';
import type { Membership, RideEvent, RouteOption } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { AppText, TightText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { Sheet } from '../../../components/kit/Sheet';
import { LineThumbnail } from '../../../components/route/LineThumbnail';
import { useAction } from '../../../hooks/useAction';
import { useSession, useUnits, type Session } from '../../../hooks/useSession';
import { useCockpit } from '../shared/useCockpit';

const askToPublish = (session: Session, { id, listed }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: 'Publish this event?',
    message: listed
      ? 'Every rider on Dustline can then see its route and meeting point, and join.'
      : 'It stays unlisted. Riders with its code can then join.',
    confirmLabel: 'Publish',
    onConfirm: () => session.scopeCalls.moveEvent(id, 'scheduled'),
  });

const askToGoLive = (session: Session, { id, days, dayIndex }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: days.length > 1 ? `Go live for day ${dayIndex + 1}?` : 'Go live now?',
    message:
      'Each rider is asked to share their position, and an SOS reaches them all. This cannot be undone.',
    confirmLabel: 'Go live',
    onConfirm: () => session.scopeCalls.moveEvent(id, 'live'),
  });

function JoinButton({ event }: { event: RideEvent }): ReactElement {
  const { joinEvent } = useSession().scopeCalls;
  const join = useAction(() => joinEvent(event.id));
  return (
    <>
      {join.error && <Banner tone="error" text={join.error} />}
      {event.state === 'live' && (
        <AppText color="secondary" centred>
          It is live, so joining shares your position with its riders.
        </AppText>
      )}
      <Button icon="enter" label="Join" busy={join.busy} onPress={join.run} />
    </>
  );
}

/** A rider who has yet to choose among the day's options is asked first. */
function NavigateButton({ event, member }: { event: RideEvent; member: Membership }): ReactElement {
  const { dayEntries, guidance, sharedRoutes } = useSession();
  const units = useUnits();
  const openCockpit = useCockpit();
  const [asking, setAsking] = useState(false);
  const day = presentDay(event);
  const own = day.options.length > 1 ? chosenOption(day, member) : day.options[0];
  const ride = ({ route }: RouteOption): unknown =>
    route &&
    openCockpit(
      sharedRoutes
        .loadSharedRoute(event.id, route.id)
        .then((whole) => guidance.startNavigation(whole)),
    );
  return (
    <>
      <Button
        grow
        tone="secondary"
        icon="navigate"
        label="Navigate"
        onPress={() => (own ? ride(own) : setAsking(true))}
      />
      {asking && (
        <Sheet title="Which route do you ride?" onClose={() => setAsking(false)}>
          {day.options.map((option) => (
            <ListRow
              key={option.id}
              title={option.name}
              detail={formatDistance(option.route?.distanceM ?? 0, units)}
              leading={
                option.route && (
                  <LineThumbnail polyline={option.route.thumbnail} color={option.route.color} />
                )
              }
              onPress={() => {
                setAsking(false);
                dayEntries.chooseOption(event.id, day.id, option.id);
                ride(option);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

interface EventFooterProps {
  event: RideEvent;
  /** Absent for a rider who has not joined. */
  member?: Membership;
}

/** The next thing to do in an event that has not ended. */
export function EventFooter({ event, member }: EventFooterProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  if (!member && event.entriesClosed) return <Banner text="The organizer has closed entries." />;
  if (!member && event.riderCount >= (event.maxRiders ?? Infinity))
    return <Banner text="This event is full." />;
  if (!member) return <JoinButton event={event} />;
  if (event.state === 'live') {
    return (
      <Row gap="sm">
        <NavigateButton event={event} member={member} />
        <Button
          grow
          icon="map"
          label="Live map"
          onPress={() => navigation.navigate('LiveMap', { scopeId: event.id })}
        />
      </Row>
    );
  }
  if (member.role !== 'organizer')
    return (
      <TightText>
        <Banner
          tone="success"
          text={
            isBetweenDays(event)
              ? `Sharing is off for the night. You will be asked again on day ${event.dayIndex + 1}.`
              : 'You are in. You will be asked to share your position when it goes live.'
          }
        />
      </TightText>
    );
  return event.state === 'draft' ? (
    <Button icon="megaphone" label="Publish" onPress={() => askToPublish(session, event)} />
  ) : (
    <Button icon="radio" label="Go live" onPress={() => askToGoLive(session, event)} />
  );
}
