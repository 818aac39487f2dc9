import { useState, type ReactElement } from 'react';
import { entryOf, presentDay } from '@dustline/core/rally/days';
import type { Scope } from '@dustline/core/schemas/scope';
import { Badge } from '../../../components/kit/Badge';
import { Card } from '../../../components/kit/Layout';
import { STATUS_TAGS } from '../../../components/live/looks';
import { MemberRow } from '../../../components/live/MemberRow';
import { useRoster } from '../../../components/live/useRoster';
import { useNow } from '../../../hooks/useNow';
import { FoldedList } from './FoldedList';
import { MemberSheet } from './MemberSheet';

/** Silent riders come first, and stay listed after they have left the map. */
export function MemberList({ scope }: { scope: Scope }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const now = useNow();
  const { silent, live, unseen } = useRoster(scope, now);
  return (
    <Card>
      <FoldedList>
        {[...silent, ...live, ...unseen.map((member) => ({ member }))].map((rider) => {
          const { userId } = rider.member;
          const status = scope.type === 'event' && entryOf(presentDay(scope), rider.member)?.status;
          return (
            <MemberRow key={userId} {...rider} now={now} onPress={() => setChosenId(userId)}>
              {status && <Badge {...STATUS_TAGS[status]} />}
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
