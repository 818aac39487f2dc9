import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import type { RideEvent, Role } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { ask } from '../../../components/kit/prompts';
import { useAction } from '../../../hooks/useAction';
import { useSession, type Session } from '../../../hooks/useSession';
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

const askToGoLive = (session: Session, { id }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: 'Go live now?',
    message:
      'Each rider is asked to share their position, and an SOS reaches them all. A live event cannot go back to scheduled.',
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

interface EventFooterProps {
  event: RideEvent;
  /** Absent for a rider who has not joined. */
  role?: Role;
  route?: Route;
}

/** The next thing to do in an event that has not ended. */
export function EventFooter({ event, role, route }: EventFooterProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const openCockpit = useCockpit();
  if (!role && event.entriesClosed) return <Banner text="The organizer has closed entries." />;
  if (!role) return <JoinButton event={event} />;
  if (event.state === 'live') {
    return (
      <Row gap="sm">
        {route && (
          <Button
            grow
            tone="secondary"
            icon="navigate"
            label="Navigate"
            onPress={() => openCockpit(session.guidance.startNavigation(route))}
          />
        )}
        <Button
          grow
          icon="map"
          label="Live map"
          onPress={() => navigation.navigate('LiveMap', { scopeId: event.id })}
        />
      </Row>
    );
  }
  if (role !== 'organizer')
    return (
      <Banner
        tone="success"
        text="You are in. You will be asked to share your position when it goes live."
      />
    );
  return event.state === 'draft' ? (
    <Button icon="megaphone" label="Publish" onPress={() => askToPublish(session, event)} />
  ) : (
    <Button icon="radio" label="Go live" onPress={() => askToGoLive(session, event)} />
  );
}
