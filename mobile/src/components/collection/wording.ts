import { totalM } from '@dustline/core/collection/listing';
import type { Units } from '@dustline/core/schemas/user';
import { formatCount } from '@dustline/core/text/count';
import { formatDistance } from '@dustline/core/text/units';

/** Such as "12 days · 2,140 km". */
export const describeCollection = (
  { days }: { days?: boolean },
  routes: readonly { distanceM: number }[],
  units: Units,
): string =>
  routes.length === 0
    ? 'Empty'
    : `${formatCount(routes.length, days ? 'day' : 'route')} · ${formatDistance(totalM(routes), units)}`;
