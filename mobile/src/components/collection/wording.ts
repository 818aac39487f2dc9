import { totalM } from '@dustline/core/collection/listing';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';

export const countOf = (count: number, thing: string): string =>
  `${count} ${thing}${count === 1 ? '' : 's'}`;

/** Such as "12 days · 2,140 km". */
export const describeCollection = (
  { days }: { days?: boolean },
  routes: readonly { distanceM: number }[],
  units: Units,
): string =>
  routes.length === 0
    ? 'Empty'
    : `${countOf(routes.length, days ? 'day' : 'route')} · ${formatDistance(totalM(routes), units)}`;
