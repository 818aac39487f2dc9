import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { type NearbyRider } from '@dustline/core/api/community';
import { distanceMeasure } from '@dustline/core/text/units';
import { formatAge } from '@dustline/core/live/whereabouts';
import { SECOND_MS } from '@dustline/core/time';
import { Avatar } from '../../../components/kit/Avatar';
import { Badge } from '../../../components/kit/Badge';
import { Button } from '../../../components/kit/Button';
import { Dialog } from '../../../components/kit/Dialog';
import { Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { ask } from '../../../components/kit/prompts';
import { sizes } from '../../../config/theme';
import { useUnits, type Session } from '../../../hooks/useSession';

export function SightingBadges({ rider }: { rider: NearbyRider }): ReactElement {
  const { value, unit } = distanceMeasure(rider.roughDistanceM, useUnits());
  return (
    <Row gap="xs" wrap>
      <Badge label={`About ${Math.round(Number(value))} ${unit}`} />
      <Badge
        color={rider.lastSeenAgoS === 0 ? 'live' : 'secondary'}
        label={`Seen ${formatAge(rider.lastSeenAgoS * SECOND_MS)}`}
      />
    </Row>
  );
}

const askToBlock = (session: Session, { id, displayName }: NearbyRider): Promise<boolean> =>
  ask(session, {
    title: `Block ${displayName}?`,
    message:
      'You stop seeing each other in the community, and they are not told. Groups, events and SOS are not affected.',
    confirmLabel: 'Block',
    danger: true,
    onConfirm: () => session.community.setBlocked(id, true),
  });

export async function showCommunityRider(
  session: Session,
  rider: NearbyRider,
  onBlocked: () => void,
): Promise<void> {
  const blocking = await session.dialogs.showDialog<boolean>((close) => (
    <Dialog title={rider.displayName}>
      <ListRow
        leading={<Avatar name={rider.displayName} size={sizes.emblem} />}
        title={rider.vehicle || 'No vehicle given'}
        detail={`On Dustline since ${format(parseISO(rider.memberSince), 'MMMM yyyy')}`}
      />
      <SightingBadges rider={rider} />
      <Row gap="sm">
        <Button grow tone="plainDanger" icon="ban" label="Block" onPress={() => close(true)} />
        <Button grow tone="secondary" label="Close" onPress={close} />
      </Row>
    </Dialog>
  ));
  if (blocking && (await askToBlock(session, rider))) onBlocked();
}
