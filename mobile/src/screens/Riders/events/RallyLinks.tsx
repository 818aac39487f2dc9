import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isCrew } from '@dustline/core/live/scopes';
import type { RideEvent, Role } from '@dustline/core/schemas/scope';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';

export function RallyLinks({ event, role }: { event: RideEvent; role: Role }): ReactElement | null {
  const navigation = useNavigation();
  const params = { eventId: event.id };
  const latest = event.announcements.at(-1);
  const isOver = event.state === 'ended';
  if (event.state === 'draft') return null;
  return (
    <Card gap="sm">
      {(isOver || event.dayIndex > 0) && (
        <ListRow
          icon="trophy"
          title="Results"
          detail="Who started, finished and retired"
          onPress={() => navigation.navigate('EventResults', params)}
        />
      )}
      {(latest || (isCrew(role) && !isOver)) && (
        <ListRow
          icon="megaphone"
          title="Announcements"
          detail={latest ? `${latest.senderName}: ${latest.text}` : 'Tell every rider something'}
          onPress={() => navigation.navigate('Announcements', params)}
        />
      )}
      {!isOver && (
        <ListRow
          icon="id-card"
          title="Your rider card"
          detail="Only the crew sees it"
          onPress={() => navigation.navigate('RiderCard', params)}
        />
      )}
    </Card>
  );
}
