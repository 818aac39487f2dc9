import type { ReactElement } from 'react';
import { entryOf, isCheckInOpen, presentDay } from '@dustline/core/rally/days';
import type { Membership, RideEvent, RiderStatus } from '@dustline/core/schemas/scope';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Column, Row } from '../../../components/kit/Layout';
import { STATUS_TAGS } from '../../../components/live/looks';
import { useNow } from '../../../hooks/useNow';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';

/** Checks a rider in and ends their day, for the rider or the crew. Each step can be taken back. */
export function StatusControls({
  event,
  member,
}: {
  event: RideEvent;
  member: Membership;
}): ReactElement | null {
  const { setStatus } = useSession().dayEntries;
  const now = useNow();
  const { userId } = member;
  const isOwn = useRider().id === userId;
  const isUnsent = useFeature('dayEntries', ({ unsent }) =>
    unsent.some(
      (change) =>
        change.eventId === event.id && change.userId === userId && 'status' in change.fields,
    ),
  );
  if (!isCheckInOpen(event, now)) return null;
  const status = entryOf(presentDay(event), member)?.status;
  const set = (next: RiderStatus | null) => (): void => setStatus(event, userId, next);
  return (
    <Column gap="sm">
      {status ? (
        <Banner
          tone="success"
          text={`${STATUS_TAGS[status].label}.${isUnsent ? ' Not sent yet: it goes once there is signal.' : ''}`}
          action={{ label: 'Undo', onPress: set(status === 'started' ? null : 'started') }}
        />
      ) : (
        <Button
          tone="secondary"
          icon="checkmark-circle"
          label="Check in"
          onPress={set('started')}
        />
      )}
      {event.state === 'live' && (status === 'started' || (!status && !isOwn)) && (
        <Row gap="sm">
          {(['retired', 'finished'] as const).map((end) => (
            <Button
              key={end}
              grow
              tone="secondary"
              icon={STATUS_TAGS[end].icon}
              label={STATUS_TAGS[end].label}
              onPress={set(end)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
