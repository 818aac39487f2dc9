import type { ReactElement } from 'react';
import { isCrew } from '@dustline/core/live/scopes';
import type { RideEvent, Role } from '@dustline/core/schemas/scope';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { Section } from '../../../components/kit/Screen';
import { formatStart } from '../../../components/riders/wording';
import { useSession, type Session } from '../../../hooks/useSession';
import { FoldedList } from '../shared/FoldedList';

const askToKeepOut = (
  session: Session,
  eventId: string,
  userId: string,
  name: string,
): Promise<boolean> =>
  ask(session, {
    title: `Keep ${name} out?`,
    message:
      'While they were in, they could see your riders’ positions. They will not be able to join again with the same email address.',
    confirmLabel: 'Keep out',
    danger: true,
    onConfirm: () => session.scopeCalls.removeMember(eventId, userId),
  });

/** Shows the crew who joined while the event was live, and has left. */
export function Visitors({ event, role }: { event: RideEvent; role: Role }): ReactElement | null {
  const session = useSession();
  if (!isCrew(role) || !event.visitors?.length) return null;
  const canKeepOut = role === 'organizer' && event.state === 'live';
  return (
    <Section title="Joined and left">
      <FoldedList>
        {event.visitors.map(({ userId, displayName, joinedAt }) => {
          const name = userId ? displayName || 'Unnamed rider' : 'Deleted account';
          return (
            <ListRow
              key={userId ?? joinedAt}
              icon="eye"
              title={name}
              detail={`Joined ${formatStart(joinedAt)}`}
              onPress={
                canKeepOut && userId
                  ? () => askToKeepOut(session, event.id, userId, name)
                  : undefined
              }
            />
          );
        })}
      </FoldedList>
    </Section>
  );
}
