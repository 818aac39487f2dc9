import { useState, type ReactElement } from 'react';
import { rollCall } from '@dustline/core/live/roster';
import type { Scope } from '@dustline/core/schemas/scope';
import { Badge } from '../../../components/kit/Badge';
import { Card } from '../../../components/kit/Layout';
import { MemberRow } from '../../../components/live/MemberRow';
import { useNow } from '../../../hooks/useNow';
import { useFeature } from '../../../hooks/useSession';
import { FoldedList } from './FoldedList';
import { MemberSheet } from './MemberSheet';

/** Silent riders come first, and stay listed after they have left the map. */
export function MemberList({ scope }: { scope: Scope }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const now = useNow();
  const positions = useFeature('live', (state) => state.positions);
  const { silent, live, unseen } = rollCall(scope, positions, now);
  return (
    <Card>
      <FoldedList>
        {[...silent, ...live, ...unseen.map((member) => ({ member }))].map((rider) => {
          const { userId } = rider.member;
          return (
            <MemberRow key={userId} {...rider} now={now} bare onPress={() => setChosenId(userId)}>
              {scope.type === 'group' && scope.ownerId === userId && (
                <Badge icon="key" label="Owner" />
              )}
            </MemberRow>
          );
        })}
      </FoldedList>
      <MemberSheet scope={scope} userId={chosenId} onClose={() => setChosenId(undefined)} />
    </Card>
  );
}
