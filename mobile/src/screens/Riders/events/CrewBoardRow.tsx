import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { needsAttention } from '@dustline/core/crew/board';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { Badge } from '../../../components/kit/Badge';
import { Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { countRiders } from '../../../components/riders/wording';
import { useCrewBoard } from './useCrewBoard';

export function CrewBoardRow({ event }: { event: RideEvent }): ReactElement {
  const navigation = useNavigation();
  const { entries, alerts } = useCrewBoard(event);
  const toCheck = entries.filter(needsAttention).length;
  return (
    <ListRow
      icon="clipboard"
      title="Crew board"
      detail="Who is behind, off route, stopped or silent"
      onPress={() => navigation.navigate('CrewBoard', { eventId: event.id })}
    >
      <Row gap="xs" wrap>
        {alerts.length > 0 && (
          <Badge icon="alert-circle" color="error" label={`${alerts.length} SOS`} />
        )}
        {toCheck > 0 && (
          <Badge icon="warning" color="warning" label={`${countRiders(toCheck)} to check`} />
        )}
      </Row>
    </ListRow>
  );
}
