import type { ReactElement } from 'react';
import { memberOf } from '@dustline/core/live/scopes';
import { isBetweenDays } from '@dustline/core/rally/days';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { Badge } from '../../../components/kit/Badge';
import { Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { useOpenScope } from '../../../components/riders/useOpenScope';
import { countRiders, formatStart, stateTagOf } from '../../../components/riders/wording';
import { LineThumbnail } from '../../../components/route/LineThumbnail';
import { ROLE_TAGS } from '../../../components/live/looks';
import { useRider } from '../../../hooks/useSession';

export function EventBadges({ event }: { event: RideEvent }): ReactElement {
  const role = ROLE_TAGS[memberOf(event, useRider().id)?.role ?? 'member'];
  const { days, dayIndex, riderCount, maxRiders } = event;
  const isUnderWay = event.state === 'live' || isBetweenDays(event);
  return (
    <Row gap="xs" wrap>
      <Badge {...stateTagOf(event)} />
      {role && <Badge {...role} />}
      {days.length > 1 && (
        <Badge
          icon="calendar"
          label={isUnderWay ? `Day ${dayIndex + 1} of ${days.length}` : `${days.length} days`}
        />
      )}
      <Badge
        icon="people"
        label={maxRiders ? `${riderCount} of ${countRiders(maxRiders)}` : countRiders(riderCount)}
      />
      {!event.listed && <Badge icon="eye-off" label="Unlisted" />}
      {event.entriesClosed && event.state !== 'ended' && (
        <Badge icon="lock-closed" label="Entries closed" />
      )}
    </Row>
  );
}

export function EventRow({ event }: { event: RideEvent }): ReactElement {
  const open = useOpenScope();
  const { units } = useRider();
  const { name, route, startAt } = event;
  return (
    <ListRow
      title={name}
      detail={formatStart(startAt) + (route ? ` · ${formatDistance(route.distanceM, units)}` : '')}
      icon={route ? undefined : 'flag'}
      leading={route && <LineThumbnail polyline={route.thumbnail} color={route.color} />}
      onPress={() => open(event)}
    >
      <EventBadges event={event} />
    </ListRow>
  );
}
