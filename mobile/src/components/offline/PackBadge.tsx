import type { ReactElement } from 'react';
import { useRoutePack } from '../../hooks/useRoutes';
import { type Pack } from '../../stores/packStore';
import { Badge } from '../kit/Badge';
import { usePackStatus } from './usePackStatus';

export function PackBadge({ pack }: { pack: Pack }): ReactElement {
  const { label, icon, color } = usePackStatus(pack);
  return <Badge label={label} icon={icon} color={color} />;
}

export function RoutePackBadge({ routeId }: { routeId: string }): ReactElement | undefined {
  const pack = useRoutePack(routeId);
  return pack && <PackBadge pack={pack} />;
}
