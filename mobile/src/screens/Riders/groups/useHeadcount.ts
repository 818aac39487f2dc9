import { useShallow } from 'zustand/react/shallow';
import { rollCall } from '@dustline/core/live/roster';
import type { Group, Membership } from '@dustline/core/schemas/scope';
import { countRiders } from '../../../components/riders/wording';
import { useNow } from '../../../hooks/useNow';
import { useFeature } from '../../../hooks/useSession';

/** The members who are known to be live, and a line such as "6 riders · 4 live". */
export function useHeadcount(group: Group): { live: Membership[]; summary: string } {
  const now = useNow();
  const linked = useFeature('net', (state) => state.linked);
  const live = useFeature(
    'live',
    useShallow(({ positions }) =>
      linked ? rollCall(group, positions, now).live.map(({ member }) => member) : [],
    ),
  );
  const summary =
    countRiders(group.members.length) + (live.length > 0 ? ` · ${live.length} live` : '');
  return { live, summary };
}
