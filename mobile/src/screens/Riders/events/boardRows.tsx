import type { ReactElement } from 'react';
import { needsAttention, type BoardEntry } from '@dustline/core/crew/board';
import { formatProgress } from '@dustline/core/crew/wording';
import { formatAge } from '@dustline/core/live/whereabouts';
import { AppText } from '../../../components/kit/AppText';
import { Badge } from '../../../components/kit/Badge';
import { QUICK_ICONS } from '../../../components/live/looks';
import { MemberRow } from '../../../components/live/MemberRow';
import { useRider } from '../../../hooks/useSession';
import { QUICK_LABELS } from '../../../stores/quickMessageStore';

interface EntryRowProps {
  entry: BoardEntry;
  sweeperId?: string;
  now: number;
  onPress?: () => void;
}

export function EntryRow({ entry, sweeperId, now, onPress }: EntryRowProps): ReactElement {
  const { id, units } = useRider();
  const { trouble } = entry;
  const status = formatProgress(entry, sweeperId === id ? 'you' : 'the sweeper', units);
  return (
    <MemberRow bare member={entry.member} position={entry.position} now={now} onPress={onPress}>
      {trouble && (
        <Badge
          icon={QUICK_ICONS[trouble.kind]}
          color="warning"
          label={`${QUICK_LABELS[trouble.kind]}, ${formatAge(now - trouble.tappedAt)}`}
        />
      )}
      {status && (
        <AppText variant="ride" color={needsAttention(entry) ? 'warning' : 'secondary'}>
          {status}
        </AppText>
      )}
    </MemberRow>
  );
}
