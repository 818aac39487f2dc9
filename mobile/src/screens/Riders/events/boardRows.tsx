import type { ReactElement } from 'react';
import { isStillOut, needsAttention, type BoardEntry } from '@dustline/core/crew/board';
import { formatProgress } from '@dustline/core/crew/wording';
import { formatAge } from '@dustline/core/live/whereabouts';
import { AppText } from '../../../components/kit/AppText';
import { Badge } from '../../../components/kit/Badge';
import { Row } from '../../../components/kit/Layout';
import { QUICK_ICONS, STATUS_TAGS } from '../../../components/live/looks';
import { MemberRow } from '../../../components/live/MemberRow';
import { useRider } from '../../../hooks/useSession';
import { QUICK_LABELS } from '../../../stores/quickMessageStore';

const LOW_BATTERY_PCT = 20;

interface EntryRowProps {
  entry: BoardEntry;
  sweeperId?: string;
  showsOption: boolean;
  now: number;
  onPress?: () => void;
}

export function EntryRow({
  entry,
  sweeperId,
  showsOption,
  now,
  onPress,
}: EntryRowProps): ReactElement {
  const { id, units } = useRider();
  const { trouble, declared, finished, option } = entry;
  const batteryPct = entry.position?.batteryPct;
  const isLow = (batteryPct ?? 100) <= LOW_BATTERY_PCT;
  const status = formatProgress(entry, sweeperId === id ? 'you' : 'the sweeper', units);
  return (
    <MemberRow
      member={entry.member}
      position={entry.position}
      now={now}
      hidesGap={sweeperId === id && !!status && !entry.offRouteM}
      onPress={onPress}
    >
      <Row gap="xs" wrap>
        {showsOption && <Badge icon="git-branch" label={option.name} />}
        {declared === 'started' && !finished && <Badge {...STATUS_TAGS.started} />}
        {batteryPct !== undefined && (
          <Badge
            icon={isLow ? 'battery-dead' : 'battery-half'}
            color={isLow ? 'warning' : 'secondary'}
            label={`Battery ${batteryPct}%`}
          />
        )}
      </Row>
      {declared && declared !== 'started' && isStillOut(entry) && (
        <Badge icon="help-circle" color="warning" label={`Marked ${declared}, but still out`} />
      )}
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
