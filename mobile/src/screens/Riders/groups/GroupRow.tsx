import type { ReactElement } from 'react';
import type { Group } from '@dustline/core/schemas/scope';
import { Badge } from '../../../components/kit/Badge';
import { Column, Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { AvatarPile } from '../../../components/riders/AvatarPile';
import { useIsSharing } from '../../../hooks/useScopes';
import { useHeadcount } from './useHeadcount';

export function GroupRow({ group, onPress }: { group: Group; onPress: () => void }): ReactElement {
  const { live, summary } = useHeadcount(group);
  const sharing = useIsSharing(group.id);
  return (
    <ListRow icon="people" title={group.name} detail={summary} onPress={onPress}>
      <Row gap="lg" wrap>
        <AvatarPile members={group.members} live={live} />
        {sharing && (
          <Column>
            <Badge icon="radio" color="live" label="Sharing" />
          </Column>
        )}
      </Row>
    </ListRow>
  );
}
