import type { ReactElement } from 'react';
import { needsAttention, type BoardEntry } from '@dustline/core/crew/board';
import type { SosCase } from '@dustline/core/live/sos';
import { formatStanding } from '@dustline/core/text/standing';
import { sosTitle } from '@dustline/core/text/sos';
import { formatAge } from '@dustline/core/text/whereabouts';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { MemberRow } from '../../../components/live/MemberRow';
import { useRider } from '../../../stores/sessionStore';
import { showCase } from '../../../stores/sosStore';

interface EntryRowProps {
  entry: BoardEntry;
  sweeperId?: string;
  now: number;
  onPress?: () => void;
}

export function EntryRow({ entry, sweeperId, now, onPress }: EntryRowProps): ReactElement {
  const { id, units } = useRider();
  const standing = formatStanding(entry, sweeperId === id ? 'you' : 'the sweeper', units);
  return (
    <MemberRow bare member={entry.member} position={entry.position} now={now} onPress={onPress}>
      {standing && (
        <AppText variant="ride" color={needsAttention(entry) ? 'warning' : 'secondary'}>
          {standing}
        </AppText>
      )}
    </MemberRow>
  );
}

export function OpenAlerts({ alerts, now }: { alerts: SosCase[]; now: number }): ReactElement[] {
  return alerts.map((sos) => (
    <Banner
      key={sos.id}
      tone="error"
      text={`${sosTitle(sos)} is open, raised ${formatAge(now - sos.heldAt)}.`}
      action={{ label: 'Show', onPress: () => showCase(sos.id) }}
    />
  ));
}
