import { useMemo, type ReactElement } from 'react';
import { thumbnailOf } from '@dustline/core/library/summary';
import { Badge } from '../../components/kit/Badge';
import { PackBadge } from '../../components/offline/PackBadge';
import { PackCard } from '../../components/offline/PackCard';
import { LineThumbnail } from '../../components/route/LineThumbnail';
import { useFeature } from '../../hooks/useSession';
import { packCentreline } from '../../services/offline/packList.service';
import type { Pack } from '../../stores/packStore';

function useHasRoute(routeId: string): boolean {
  const isIt = ({ id }: { id: string }): boolean => id === routeId;
  const isOwn = useFeature('library', ({ routes }) => routes.some(isIt));
  const isShared = useFeature('scopes', ({ scopes }) =>
    Object.values(scopes).some((scope) =>
      scope.type === 'event' ? scope.routeId === routeId : scope.routes.some(isIt),
    ),
  );
  return isOwn || isShared;
}

export function StoredPack({ pack }: { pack: Pack }): ReactElement {
  const { id, name, color } = pack.route;
  const thumbnail = useMemo(() => thumbnailOf(packCentreline(pack)), [pack]);
  const hasRoute = useHasRoute(id);
  const badges = (
    <>
      <PackBadge pack={pack} />
      {!hasRoute && <Badge icon="unlink" label="Its route is gone" />}
    </>
  );
  const leading = <LineThumbnail polyline={thumbnail} color={color} />;
  return <PackCard pack={pack} heading={{ title: name, leading, children: badges }} />;
}
