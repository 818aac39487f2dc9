import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { EventState, RideEvent } from '@dustline/core/schemas/scope';
import type { Tag } from '../live/looks';

export const countRiders = (count: number): string =>
  `${count} ${count === 1 ? 'rider' : 'riders'}`;

export const formatStart = (startAt: string): string =>
  format(startAt, isThisYear(startAt) ? 'EEE d MMM, HH:mm' : 'EEE d MMM yyyy, HH:mm');

const STATE_TAGS: Record<EventState, Tag> = {
  draft: { label: 'Draft', icon: 'create', color: 'secondary' },
  scheduled: { label: 'Scheduled', icon: 'calendar', color: 'highlight' },
  live: { label: 'Live', icon: 'radio', color: 'live' },
  ended: { label: 'Ended', icon: 'flag', color: 'secondary' },
};

export const stateTagOf = ({ state, endReason }: RideEvent): Tag =>
  endReason === 'cancelled'
    ? { label: 'Cancelled', icon: 'close-circle', color: 'error' }
    : STATE_TAGS[state];
