import type { ReactElement } from 'react';
import type { RouteSummary } from '@dustline/core/library/summary';
import { formatDistance } from '@dustline/core/text/units';
import { ListRow } from '../../components/kit/ListRow';
import { LineThumbnail } from '../../components/route/LineThumbnail';
import { useUnits } from '../../hooks/useSession';

/** A route inside a row that has buttons of its own. */
export function RouteHeading({ route }: { route: RouteSummary }): ReactElement {
  return (
    <ListRow
      bare
      title={route.name}
      detail={formatDistance(route.distanceM, useUnits())}
      leading={<LineThumbnail polyline={route.thumbnail} color={route.color} />}
    />
  );
}
