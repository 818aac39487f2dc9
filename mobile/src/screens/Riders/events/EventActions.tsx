import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isBetweenDays, isLastDay } from '@dustline/core/rally/days';
import type { RideEvent, Role } from '@dustline/core/schemas/scope';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { useSession, type Session } from '../../../hooks/useSession';
import { ReplaceCodeRow } from '../shared/ReplaceCodeRow';
import { askToEnd, endingLabel } from './EndEventDialog';

const askToLeave = (session: Session, { id, name, state }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: `Leave ${name}?`,
    message:
      state === 'live'
        ? 'The crew stops looking out for you, and your SOS no longer reaches its riders.'
        : undefined,
    confirmLabel: 'Leave',
    danger: true,
    onConfirm: () => session.scopeCalls.leaveScope(id),
  });

const askToDelete = (session: Session, { id }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: 'Delete this draft?',
    confirmLabel: 'Delete',
    danger: true,
    onConfirm: () => session.scopeCalls.cancelEvent(id),
  });

const askToCloseEntries = (session: Session, { id }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: 'Close entries?',
    message:
      'Nobody else can join, even with the code, until you open them again. Its riders stay in.',
    confirmLabel: 'Close entries',
    onConfirm: () => session.scopeCalls.setEntriesClosed(id, true),
  });

const askToOpenEntries = (session: Session, { id, listed }: RideEvent): Promise<boolean> =>
  ask(session, {
    title: 'Open entries?',
    message: `${listed ? 'Every rider on Dustline' : 'Anyone with the code'} can join, and see your riders’ positions while the event is live.`,
    confirmLabel: 'Open entries',
    onConfirm: () => session.scopeCalls.setEntriesClosed(id, false),
  });

export function EventActions({ event, role }: { event: RideEvent; role: Role }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const goBackIf = (gone: boolean): unknown => gone && navigation.goBack();
  if (role !== 'organizer' || event.state === 'ended') {
    return (
      <ListRow
        danger
        icon="exit"
        title="Leave event"
        onPress={() => askToLeave(session, event).then(goBackIf)}
      />
    );
  }
  if (event.state === 'draft') {
    return (
      <ListRow
        danger
        icon="trash"
        title="Delete draft"
        onPress={() => askToDelete(session, event).then(goBackIf)}
      />
    );
  }
  return (
    <Card gap="sm">
      <ListRow
        icon={event.entriesClosed ? 'lock-open' : 'lock-closed'}
        title={event.entriesClosed ? 'Open entries' : 'Close entries'}
        onPress={() => (event.entriesClosed ? askToOpenEntries : askToCloseEntries)(session, event)}
      />
      <ReplaceCodeRow scope={event} />
      {event.state === 'live' && !isLastDay(event) && (
        <ListRow
          icon="moon"
          title={endingLabel(event, 'day')}
          onPress={() => askToEnd(session, event, 'day')}
        />
      )}
      {(event.state === 'live' || isBetweenDays(event)) && (
        <ListRow icon="flag" title="End event" onPress={() => askToEnd(session, event, 'finish')} />
      )}
      <ListRow
        danger
        icon="close-circle"
        title="Cancel event"
        onPress={() => askToEnd(session, event, 'cancel')}
      />
    </Card>
  );
}
